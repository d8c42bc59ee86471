"""The transaction that turns a source response, polled or delivered by webhook, into a snapshot."""

import logging
from datetime import timedelta

from sqlalchemy import func, select

from queueside.clock import Clock
from queueside.database import SessionFactory
from queueside.events.models import Event
from queueside.push.alert_outbox import queue_alerts
from queueside.queue_source.protocol import QueueSourceError, SourceEventStatus
from queueside.schedule.change_rules import find_status_changes, is_new_version
from queueside.schedule.schemas import CALLED_STATUSES, ItemStatus, Schedule
from queueside.schedule.snapshot_cache import SnapshotCache
from queueside.schedule.status_rules import build_schedule

logger = logging.getLogger(__name__)

SNAPSHOT_CHANNEL = "snapshot"
MAX_CLOCK_SKEW = timedelta(minutes=10)
ACTIVE_STATUSES = CALLED_STATUSES | {ItemStatus.QUEUING_SOON}


class SnapshotWriter:
    def __init__(
        self, sessions: SessionFactory, cache: SnapshotCache, clock: Clock, *, has_gateway: bool
    ) -> None:
        self._has_gateway = has_gateway
        self._sessions = sessions
        self._cache = cache
        self._clock = clock

    async def apply_status(self, status: SourceEventStatus) -> None:
        """Store `status`, queue its alerts and notify every process. Ignore an event that is not stored."""
        if status.data_as_of > self._clock() + MAX_CLOCK_SKEW:
            # Stored, it would make every correct response look older.
            raise QueueSourceError(f"The response time {status.data_as_of} is ahead of this server's clock")
        candidate = build_schedule(status)

        async with self._sessions.begin() as session:
            # FOR NO KEY UPDATE, so that registrations, which reference the row, do not wait for it.
            event = await session.get(Event, status.event_key, with_for_update={"key_share": True})
            if event is None:
                return
            if event.data_as_of and status.data_as_of < event.data_as_of:
                logger.info("Ignored a response for %r from %s as older", event.key, status.data_as_of)
                return
            stored = Schedule.model_validate_json(event.schedule_json) if event.schedule_json else None
            schedule = select_schedule(stored, candidate)
            if schedule is not stored:
                event.schedule_json = schedule.model_dump_json()
                event.version = schedule.version
                event.has_active_match = any(item.status in ACTIVE_STATUSES for item in schedule.items)
                if stored is None or find_status_changes(stored, schedule):
                    event.status_changed_at = self._clock()
                if self._has_gateway:
                    await queue_alerts(await session.connection(), stored, schedule, self._clock())
            event.data_as_of = status.data_as_of
            await session.execute(select(func.pg_notify(SNAPSHOT_CHANNEL, event.key)))

        await self._cache.store_snapshot(schedule, status.data_as_of)


def select_schedule(stored: Schedule | None, candidate: Schedule) -> Schedule:
    if stored is None:
        return candidate
    if not is_new_version(stored, candidate):
        return stored
    # Two different responses can share a millisecond, and the version must still increase.
    return candidate.model_copy(update={"version": max(candidate.version, stored.version + 1)})
