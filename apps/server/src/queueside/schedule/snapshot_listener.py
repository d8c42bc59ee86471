"""The LISTEN connection through which a process learns of the snapshots that any process stores."""

import asyncio

import psycopg

from queueside.background_tasks import run_logging_failure
from queueside.database import CONNECTION_PARAMETERS, build_libpq_url
from queueside.schedule.snapshot_cache import SnapshotCache
from queueside.schedule.snapshot_writer import SNAPSHOT_CHANNEL

RECONNECT_DELAY_SECONDS = 0.5


async def listen_for_snapshots(database_url: str, cache: SnapshotCache) -> None:
    """Run until cancelled, reconnecting after any failure."""
    while True:
        await run_logging_failure("LISTEN", reload_notified_snapshots(database_url, cache))
        await asyncio.sleep(RECONNECT_DELAY_SECONDS)


async def reload_notified_snapshots(database_url: str, cache: SnapshotCache) -> None:
    async with await psycopg.AsyncConnection.connect(
        build_libpq_url(database_url), autocommit=True, **CONNECTION_PARAMETERS
    ) as connection:
        await connection.execute(f"LISTEN {SNAPSHOT_CHANNEL}")
        # Notifications that were sent while no connection listened are lost.
        await cache.reload_snapshots(cache.get_keys())
        async for notification in connection.notifies():
            await cache.reload_snapshots([notification.payload])
