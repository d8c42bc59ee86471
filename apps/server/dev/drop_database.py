"""Drop the `DATABASE_URL` database if it exists: `python -m dev.drop_database`."""

from dev.databases import drop_database
from queueside.process import load_settings
from queueside.settings import DatabaseSettings

if __name__ == "__main__":
    drop_database(load_settings(DatabaseSettings).database_url)
