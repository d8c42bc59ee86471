"""This process's copies of the snapshots that its clients read."""

from collections.abc import Awaitable, Callable, Iterable
from dataclasses import dataclass
from datetime import UTC, datetime, timedelta

from sqlalchemy import select

from queueside.clock import Clock
from queueside.database import SessionFactory
from queueside.events.models import Event
from queueside.prepared_body import PreparedBody
from queueside.schedule.schemas import Schedule

RECENT_READ_WINDOW = timedelta(minutes=2)
EVICTION_AGE = timedelta(hours=1)

ChangeListener = Callable[[Schedule, Schedule], Awaitable[None]]


@dataclass(frozen=True)
class Snapshot:
    schedule: Schedule
    body: PreparedBody
    data_as_of: datetime


class SnapshotCache:
    """`on_change` receives the previous and the current schedule, once per version."""

    def __init__(self, sessions: SessionFactory, clock: Clock, on_change: ChangeListener) -> None:
        self._sessions = sessions
        self._clock = clock
        self._on_change = on_change
        self._read_times: dict[str, datetime] = {}
        self._snapshots: dict[str, Snapshot] = {}

    def get_snapshot(self, event_key: str) -> Snapshot | None:
        return self._snapshots.get(event_key)

    def get_keys(self) -> list[str]:
        return list(self._read_times)

    def get_recently_read_keys(self) -> list[str]:
        return [event_key for event_key in self._read_times if self.is_recently_read(event_key)]

    def is_recently_read(self, event_key: str) -> bool:
        read_time = self._read_times.get(event_key)
        return read_time is not None and self._clock() - read_time <= RECENT_READ_WINDOW

    def mark_read(self, event_key: str) -> None:
        """Keep `event_key` polled and cached. It must be a stored event, which bounds the cache."""
        self._read_times[event_key] = self._clock()

    def evict_idle_events(self) -> None:
        cutoff = self._clock() - EVICTION_AGE
        for event_key in [key for key, read_time in self._read_times.items() if read_time < cutoff]:
            del self._read_times[event_key]
            self._snapshots.pop(event_key, None)

    async def reload_snapshots(self, event_keys: Iterable[str]) -> None:
        """Read those of `event_keys` that this process caches from the database."""
        cached_keys = [event_key for event_key in event_keys if event_key in self._read_times]
        if not cached_keys:
            return
        query = select(Event.key, Event.version, Event.schedule_json, Event.data_as_of)
        async with self._sessions() as session:
            rows = (await session.execute(query.where(Event.key.in_(cached_keys)))).all()
        for event_key, version, schedule_json, data_as_of in rows:
            if schedule_json and data_as_of:
                cached = self._snapshots.get(event_key)
                if cached and cached.schedule.version == version:
                    await self.store_snapshot(cached.schedule, data_as_of)
                else:
                    await self.store_snapshot(Schedule.model_validate_json(schedule_json), data_as_of)

    async def store_snapshot(self, schedule: Schedule, data_as_of: datetime) -> None:
        """Store `schedule` unless it is older than the cached one, since concurrent reloads can reorder."""
        event_key = schedule.event_key
        cached = self._snapshots.get(event_key)
        if event_key not in self._read_times:
            return
        if cached and (schedule.version, data_as_of) <= (cached.schedule.version, cached.data_as_of):
            return
        header = data_as_of.astimezone(UTC).isoformat(timespec="milliseconds").replace("+00:00", "Z")
        body = (
            cached.body if cached and cached.schedule.version == schedule.version else PreparedBody(schedule)
        )
        body.set_extra_headers({"x-data-as-of": header})
        self._snapshots[event_key] = Snapshot(schedule, body, data_as_of)
        if cached and cached.schedule.version != schedule.version:
            await self._on_change(cached.schedule, schedule)
