"""Run `alembic check` on a temporary database: `python -m dev.check_migrations`."""

from alembic import command

from dev.databases import build_alembic_config, create_temporary_database

if __name__ == "__main__":
    with create_temporary_database("check") as database_url:
        command.check(build_alembic_config(database_url))
