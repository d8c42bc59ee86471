"""Reads of an event's snapshot."""

import asyncio
from contextlib import suppress

from sqlalchemy import select

from queueside.database import DATABASE_ERRORS, SessionFactory
from queueside.errors import SourceUnavailableError
from queueside.events.models import Event
from queueside.events.service import EventService
from queueside.queue_source.cached_resource import REFRESH_WAIT_SECONDS
from queueside.queue_source.protocol import SOURCE_TIMEOUT_SECONDS
from queueside.schedule.poller import Poller
from queueside.schedule.snapshot_cache import Snapshot, SnapshotCache

FIRST_POLL_CHECK_INTERVAL_SECONDS = 0.05


class ScheduleService:
    def __init__(
        self, event_service: EventService, cache: SnapshotCache, poller: Poller, sessions: SessionFactory
    ) -> None:
        self._event_service = event_service
        self._cache = cache
        self._poller = poller
        self._sessions = sessions
        self._loads: dict[str, asyncio.Task[Snapshot]] = {}

    def read_current_snapshot(self, event_key: str) -> Snapshot | None:
        """Return the snapshot from memory, unless it is absent or the event's polling has lapsed."""
        if not self._cache.is_recently_read(event_key):
            return None
        self._cache.mark_read(event_key)
        return self._cache.get_snapshot(event_key)

    async def get_snapshot(self, event_key: str) -> Snapshot:
        """Concurrent callers that find no current snapshot share one load."""
        if snapshot := self.read_current_snapshot(event_key):
            return snapshot
        if event_key not in self._loads:
            self._loads[event_key] = asyncio.create_task(self._load_snapshot(event_key))
        return await asyncio.shield(self._loads[event_key])

    async def _load_snapshot(self, event_key: str) -> Snapshot:
        try:
            await self._resume_polling(event_key)
        except DATABASE_ERRORS:
            if self._cache.get_snapshot(event_key) is None:
                raise
            self._cache.mark_read(event_key)
        finally:
            del self._loads[event_key]
        snapshot = self._cache.get_snapshot(event_key)
        if snapshot is None:
            raise SourceUnavailableError
        return snapshot

    async def _resume_polling(self, event_key: str) -> None:
        await self._event_service.ensure_stored(event_key)
        self._cache.mark_read(event_key)
        await self._cache.reload_snapshots([event_key])
        await self._poller.start_due_polls()
        await self._poller.tasks.wait_for_key(event_key, REFRESH_WAIT_SECONDS)
        if self._cache.get_snapshot(event_key) is None:
            await self._wait_for_first_poll(event_key)

    async def _wait_for_first_poll(self, event_key: str) -> None:
        """Watch the event's row, since the poll can be running in another process."""
        is_pending = select(Event.key).where(
            Event.key == event_key, Event.version.is_(None), Event.failure_count == 0
        )
        with suppress(TimeoutError):
            async with asyncio.timeout(SOURCE_TIMEOUT_SECONDS):
                while True:
                    async with self._sessions() as session:
                        if not await session.scalar(is_pending):
                            break
                    await asyncio.sleep(FIRST_POLL_CHECK_INTERVAL_SECONDS)
        await self._cache.reload_snapshots([event_key])
