"""Polling of the source. Processes share the work by claiming an event's row before each poll."""

import logging
from datetime import datetime, timedelta

from sqlalchemy import ColumnElement, case, exists, or_, select, update

from queueside.background_tasks import BackgroundTasks
from queueside.clock import Clock
from queueside.database import SessionFactory
from queueside.devices.models import Device
from queueside.events.models import Event
from queueside.queue_source.protocol import QueueSource, QueueSourceError
from queueside.schedule.snapshot_cache import SnapshotCache
from queueside.schedule.snapshot_writer import SnapshotWriter

logger = logging.getLogger(__name__)

IDLE_POLL_INTERVAL = timedelta(seconds=60)
MAX_BACKOFF = timedelta(seconds=30)
MAX_BACKOFF_EXPONENT = 10
OVER_AFTER_END_DATE = timedelta(hours=12)
OVER_AFTER_STATUS_CHANGE = timedelta(hours=2)


class Poller:
    def __init__(
        self,
        source: QueueSource,
        sessions: SessionFactory,
        writer: SnapshotWriter,
        cache: SnapshotCache,
        interval: timedelta,
        clock: Clock,
    ) -> None:
        self.tasks = BackgroundTasks("Poll")
        self._source = source
        self._sessions = sessions
        self._writer = writer
        self._cache = cache
        self._interval = interval
        self._clock = clock

    async def start_due_polls(self) -> None:
        """Claim the due events and poll each in its own task, so that a slow one delays no other."""
        now = self._clock()
        due_keys = (
            select(Event.key)
            .where(self._build_due_condition(now), Event.key.not_in(self.tasks.get_keys()))
            .with_for_update(key_share=True, skip_locked=True)
        )
        claim = update(Event).where(Event.key.in_(due_keys)).values(poll_started_at=now)
        async with self._sessions.begin() as session:
            claimed_rows = (await session.execute(claim.returning(Event.key, Event.failure_count))).all()
        for event_key, failure_count in claimed_rows:
            self.tasks.start(event_key, self._poll_event(event_key, failure_count))

    def _build_due_condition(self, now: datetime) -> ColumnElement[bool]:
        is_read = Event.key.in_(self._cache.get_recently_read_keys())
        is_not_over = or_(
            Event.end_date > now - OVER_AFTER_END_DATE,
            Event.status_changed_at > now - OVER_AFTER_STATUS_CHANGE,
            Event.status_changed_at.is_(None),
        )
        cutoff = case(
            (is_read | Event.has_active_match, now - self._interval), else_=now - IDLE_POLL_INTERVAL
        )
        return (
            (is_read | exists().where(Device.event_key == Event.key))
            & is_not_over
            & (Event.poll_started_at.is_(None) | (Event.poll_started_at <= cutoff))
            & (Event.retry_at.is_(None) | (Event.retry_at <= now))
        )

    async def _poll_event(self, event_key: str, failure_count: int) -> None:
        try:
            await self._writer.apply_status(await self._source.fetch_event_status(event_key))
        except QueueSourceError as error:
            backoff = min(self._interval * 2 ** min(failure_count, MAX_BACKOFF_EXPONENT), MAX_BACKOFF)
            delay = max(backoff, error.retry_after or backoff)
            logger.warning("Poll of %r failed, retry in %g s: %s", event_key, delay.total_seconds(), error)
            await self._record_outcome(event_key, failure_count + 1, self._clock() + delay)
        else:
            if failure_count:
                logger.info("Poll of %r succeeded after %d failures", event_key, failure_count)
                await self._record_outcome(event_key, 0, None)

    async def _record_outcome(self, event_key: str, failure_count: int, retry_at: datetime | None) -> None:
        async with self._sessions.begin() as session:
            await session.execute(
                update(Event)
                .where(Event.key == event_key)
                .values(failure_count=failure_count, retry_at=retry_at)
            )
