"""The PostgreSQL engine and the base class of the ORM models."""

from collections.abc import Iterable, Sequence
from datetime import datetime
from typing import Any, ClassVar

import psycopg
from pydantic_core import to_json
from sqlalchemy import (
    JSON,
    URL,
    DateTime,
    MetaData,
    Text,
    bindparam,
    cast,
    column,
    exc,
    func,
    make_url,
)
from sqlalchemy.ext.asyncio import AsyncEngine, AsyncSession, async_sessionmaker, create_async_engine
from sqlalchemy.orm import DeclarativeBase, InstrumentedAttribute

SessionFactory = async_sessionmaker[AsyncSession]

DATABASE_ERRORS = (exc.DBAPIError, exc.TimeoutError, psycopg.Error)

# The timeouts release the row locks of a frozen process and detect a peer that vanished without a reset.
CONNECTION_PARAMETERS: dict[str, Any] = {
    "application_name": "queueside",
    "connect_timeout": 5,
    "keepalives_idle": 10,
    "keepalives_interval": 5,
    "tcp_user_timeout": 15_000,
    "options": "-c timezone=UTC -c statement_timeout=15s -c idle_in_transaction_session_timeout=5s",
}


class Base(DeclarativeBase):
    metadata = MetaData(
        naming_convention={
            "ix": "ix_%(table_name)s_%(column_0_N_name)s",
            "uq": "uq_%(table_name)s_%(column_0_N_name)s",
            "fk": "fk_%(table_name)s_%(column_0_name)s",
            "pk": "pk_%(table_name)s",
        }
    )
    type_annotation_map: ClassVar = {datetime: DateTime(timezone=True), str: Text}


def build_engine_url(database_url: str) -> URL:
    return make_url(database_url).set(drivername="postgresql+psycopg")


def build_libpq_url(database_url: str) -> str:
    """Replace the scheme as text, because SQLAlchemy renders a space in a password unescaped."""
    return "postgresql://" + database_url.partition("://")[2]


def create_database_engine(database_url: str) -> AsyncEngine:
    return create_async_engine(
        build_engine_url(database_url),
        connect_args=CONNECTION_PARAMETERS,
        pool_size=10,
        max_overflow=0,
        pool_timeout=5,
        pool_pre_ping=True,
        hide_parameters=True,
    )


def describe_database_error(error: BaseException) -> str:
    """Return the first line only, because PostgreSQL's DETAIL line can quote a token or a device id."""
    return str(error).partition("\n")[0]


class RowsParameter:
    """A parameter that a statement reads as `table`, with the names and types of `columns`.

    Its thousands of rows are bound as one JSON document, because psycopg encodes arrays in Python and several
    times slower.
    """

    def __init__(self, columns: Sequence[InstrumentedAttribute[Any]]) -> None:
        self._names = [attribute.key for attribute in columns]
        self.table = (
            func.json_to_recordset(cast(bindparam("rows", type_=Text), JSON))
            .table_valued(*(column(attribute.key, attribute.type) for attribute in columns))
            .render_derived(with_types=True)
        )

    def bind_rows(self, rows: Iterable[Sequence[object]]) -> dict[str, str]:
        return {"rows": to_json([dict(zip(self._names, row, strict=True)) for row in rows]).decode()}
