"""Alembic's environment. It migrates the `DATABASE_URL` database unless the caller names another."""

from alembic import context
from sqlalchemy import NullPool, create_engine

import queueside.services  # noqa: F401  (imports every ORM model)
from queueside.database import DATABASE_ERRORS, Base, build_engine_url, describe_database_error
from queueside.process import load_settings
from queueside.settings import DatabaseSettings

database_url = context.config.attributes.get("database_url") or load_settings(DatabaseSettings).database_url

try:
    connection = create_engine(build_engine_url(database_url), poolclass=NullPool).connect()
except DATABASE_ERRORS as error:
    raise SystemExit(f"DATABASE_URL: {describe_database_error(error)}") from None

with connection:
    context.configure(connection=connection, target_metadata=Base.metadata)
    with context.begin_transaction():
        context.run_migrations()
