"""Creation, migration and removal of databases, for the dev entry, checks, tests and benchmarks."""

import os
import uuid
from collections.abc import Iterator
from contextlib import contextmanager
from pathlib import Path

from alembic import command
from alembic.config import Config
from sqlalchemy import Connection, NullPool, create_engine, make_url, text

from queueside.database import DATABASE_ERRORS, build_engine_url, describe_database_error

SERVER_DIRECTORY = Path(__file__).resolve().parent.parent
DEFAULT_SERVER_URL = "postgresql://localhost/postgres"


def build_alembic_config(database_url: str) -> Config:
    return Config(SERVER_DIRECTORY / "alembic.ini", attributes={"database_url": database_url})


def migrate_database(database_url: str) -> None:
    command.upgrade(build_alembic_config(database_url), "head")


@contextmanager
def connect_to_server(database_url: str) -> Iterator[Connection]:
    """Connect to the maintenance database on the server of `database_url`, or exit with one line."""
    url = build_engine_url(database_url).set(database="postgres")
    try:
        with create_engine(url, isolation_level="AUTOCOMMIT", poolclass=NullPool).connect() as connection:
            yield connection
    except DATABASE_ERRORS as error:
        raise SystemExit(f"DATABASE_URL: {describe_database_error(error)}") from None


def get_database_name(database_url: str) -> str:
    name = make_url(database_url).database
    if not name:
        raise SystemExit("DATABASE_URL: the URL names no database")
    return name


def create_database_if_missing(database_url: str) -> None:
    name = get_database_name(database_url)
    with connect_to_server(database_url) as connection:
        if not connection.scalar(text("SELECT 1 FROM pg_database WHERE datname = :name"), {"name": name}):
            connection.exec_driver_sql(
                f"CREATE DATABASE {connection.dialect.identifier_preparer.quote(name)}"
            )


def drop_database(database_url: str) -> None:
    with connect_to_server(database_url) as connection:
        quoted_name = connection.dialect.identifier_preparer.quote(get_database_name(database_url))
        connection.exec_driver_sql(f"DROP DATABASE IF EXISTS {quoted_name} WITH (FORCE)")


@contextmanager
def create_temporary_database(purpose: str) -> Iterator[str]:
    """Yield the URL of a new, migrated database on the `DATABASE_URL` server, and drop it afterwards."""
    server_url = make_url(os.environ.get("DATABASE_URL") or DEFAULT_SERVER_URL)
    name = f"queueside_{purpose}_{uuid.uuid4().hex[:12]}"
    database_url = server_url.set(database=name).render_as_string(hide_password=False)
    create_database_if_missing(database_url)
    try:
        migrate_database(database_url)
        yield database_url
    finally:
        drop_database(database_url)
