"""What every entry point does to start a server process."""

import gc
import logging
import signal
from contextlib import AbstractAsyncContextManager, aclosing
from typing import TypeVar

import uvicorn
from pydantic import SecretStr, ValidationError
from pydantic_settings import BaseSettings
from sqlalchemy import NullPool, create_engine, inspect
from starlette.types import ASGIApp

from queueside.database import (
    CONNECTION_PARAMETERS,
    DATABASE_ERRORS,
    Base,
    build_engine_url,
    describe_database_error,
)
from queueside.queue_source.nexus_client import NexusClient
from queueside.schedule.socket_server import MAX_MESSAGE_BYTES
from queueside.settings import Settings

SettingsT = TypeVar("SettingsT", bound=BaseSettings)

# Longer than the app's 15 s poll interval, so that a phone keeps one connection.
KEEP_ALIVE_SECONDS = 65
REQUEST_DRAIN_TIMEOUT_SECONDS = 5
# At the default of 700, collections during a broadcast traverse every socket and triple its duration.
GC_ALLOCATION_THRESHOLD = 50_000


def load_settings(settings_type: type[SettingsT]) -> SettingsT:
    """Exit with one line that names each missing or invalid setting."""
    try:
        return settings_type()
    except ValidationError as error:
        problems = (
            f"{str(detail['loc'][0]).upper()}: {'not set' if detail['type'] == 'missing' else detail['msg']}"
            for detail in error.errors()
        )
        raise SystemExit("; ".join(problems)) from None


def check_database(database_url: str) -> None:
    """Exit with one line if the database is unreachable or lacks a table."""
    engine = create_engine(
        build_engine_url(database_url), connect_args=CONNECTION_PARAMETERS, poolclass=NullPool
    )
    try:
        missing_tables = set(Base.metadata.tables) - set(inspect(engine).get_table_names())
    except DATABASE_ERRORS as error:
        raise SystemExit(f"DATABASE_URL: {describe_database_error(error)}") from None
    if missing_tables:
        raise SystemExit("DATABASE_URL: the database is not migrated; run `alembic upgrade head`")


def configure_logging() -> None:
    logging.basicConfig(level=logging.INFO, format="%(asctime)s %(levelname)s %(name)s: %(message)s")
    logging.getLogger("httpx").setLevel(logging.WARNING)
    logging.getLogger("apscheduler").setLevel(logging.ERROR)
    # At INFO, Uvicorn logs the address of every WebSocket client.
    logging.getLogger("uvicorn.error").setLevel(logging.WARNING)


def open_nexus_client(settings: Settings, api_key: SecretStr) -> AbstractAsyncContextManager[NexusClient]:
    return aclosing(NexusClient(str(settings.nexus_base_url), api_key.get_secret_value()))


def build_server_config(app: ASGIApp, host: str, port: int) -> uvicorn.Config:
    return uvicorn.Config(
        app,
        host=host,
        port=port,
        http="httptools",
        ws="websockets-sansio",
        ws_max_size=MAX_MESSAGE_BYTES,
        ws_per_message_deflate=False,
        # Socket.IO has its own ping.
        ws_ping_interval=None,
        lifespan="on",
        log_config=None,
        # An access log would hold client addresses and device ids.
        access_log=False,
        server_header=False,
        timeout_keep_alive=KEEP_ALIVE_SECONDS,
        timeout_graceful_shutdown=REQUEST_DRAIN_TIMEOUT_SECONDS,
    )


async def serve_app(app: ASGIApp, host: str, port: int) -> None:
    """Serve until SIGINT or SIGTERM, then drain and return."""
    gc.set_threshold(GC_ALLOCATION_THRESHOLD)
    server = uvicorn.Server(build_server_config(app, host, port))
    # Uvicorn raises the signal again after draining, and the default handlers would make that a failed exit.
    for signal_number in (signal.SIGINT, signal.SIGTERM):
        signal.signal(signal_number, server.handle_exit)
    logging.getLogger(__name__).info("Starting on http://%s:%d", host, port)
    await server.serve()
