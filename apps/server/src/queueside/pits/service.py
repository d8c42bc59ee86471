"""The team list and pit map of each event, cached in memory."""

import asyncio
from collections.abc import Iterable
from datetime import timedelta
from functools import partial
from typing import Any

from queueside.clock import Clock
from queueside.database import DATABASE_ERRORS
from queueside.errors import ApiError, SourceUnavailableError
from queueside.events.service import EventNotFoundError, EventService
from queueside.pits.schemas import PitMap
from queueside.pits.team_rules import assign_teams_to_pits, build_team_list
from queueside.prepared_body import PreparedBody
from queueside.queue_source.cached_resource import CachedResource
from queueside.queue_source.protocol import QueueSource, SourceInspection
from queueside.schedule.schemas import Schedule
from queueside.schedule.service import ScheduleService
from queueside.schedule.snapshot_cache import EVICTION_AGE

PIT_DATA_MAX_AGE = timedelta(minutes=5)
# Nexus itself caches inspection statuses for about two minutes.
INSPECTION_MAX_AGE = timedelta(minutes=2)


async def refresh_due_resources(resources: Iterable[CachedResource[Any]]) -> None:
    await asyncio.gather(*(resource.refresh_if_due() for resource in resources if resource.is_due()))


class EventPits:
    """One event's source resources, and the bodies built from their current revisions."""

    def __init__(self, source: QueueSource, event_key: str, clock: Clock) -> None:
        self.read_time = clock()
        self._team_numbers = CachedResource[list[int]](
            partial(source.fetch_team_numbers, event_key), [], PIT_DATA_MAX_AGE, clock
        )
        self._addresses = CachedResource[dict[int, str]](
            partial(source.fetch_pit_addresses, event_key), {}, PIT_DATA_MAX_AGE, clock
        )
        self._map = CachedResource[PitMap | None](
            partial(source.fetch_pit_map, event_key), None, PIT_DATA_MAX_AGE, clock
        )
        self._inspections = CachedResource[dict[int, SourceInspection] | None](
            partial(source.fetch_inspections, event_key), None, INSPECTION_MAX_AGE, clock
        )
        self._resources = (self._team_numbers, self._addresses, self._map, self._inspections)
        self._teams_bodies: dict[tuple[int, ...], PreparedBody] = {}
        self._map_bodies: dict[tuple[int, ...], PreparedBody] = {}

    async def refresh_team_resources(self) -> None:
        await refresh_due_resources(self._resources)

    async def refresh_map_resources(self) -> None:
        await refresh_due_resources([self._map, self._addresses])

    def has_data(self) -> bool:
        return any(resource.value for resource in self._resources)

    def get_teams_body(self, schedule: Schedule | None) -> PreparedBody:
        # A list without the addresses would replace the complete one that a phone has saved.
        if not self._addresses.revision:
            raise SourceUnavailableError
        revisions = [resource.revision for resource in self._resources]
        cache_key = (*revisions, schedule.version if schedule else 0)
        if cache_key not in self._teams_bodies:
            team_list = build_team_list(
                self._team_numbers.value,
                self._addresses.value,
                self._map.value,
                self._inspections.value,
                schedule.items if schedule else [],
            )
            self._teams_bodies = {cache_key: PreparedBody(team_list)}
        return self._teams_bodies[cache_key]

    def get_map_body(self) -> PreparedBody:
        if not self._map.revision:
            raise SourceUnavailableError
        if self._map.value is None:
            raise ApiError(404, "pit_map_not_found", "The event has no pit map.")
        cache_key = (self._map.revision, self._addresses.revision)
        if cache_key not in self._map_bodies:
            pit_map = assign_teams_to_pits(self._map.value, self._addresses.value)
            self._map_bodies = {cache_key: PreparedBody(pit_map)}
        return self._map_bodies[cache_key]


class PitService:
    def __init__(
        self,
        source: QueueSource,
        event_service: EventService,
        schedule_service: ScheduleService,
        clock: Clock,
    ) -> None:
        self._source = source
        self._event_service = event_service
        self._schedule_service = schedule_service
        self._clock = clock
        self._pits_by_event: dict[str, EventPits] = {}

    async def get_teams_body(self, event_key: str) -> PreparedBody:
        event_pits = await self._load_event_pits(event_key)
        await event_pits.refresh_team_resources()
        # The source reports every resource of an ended event as absent.
        if (
            not event_pits.has_data()
            and event_key not in (await self._event_service.get_listing()).events_by_key
        ):
            raise EventNotFoundError
        try:
            schedule = (await self._schedule_service.get_snapshot(event_key)).schedule
        except (SourceUnavailableError, *DATABASE_ERRORS):
            schedule = None
        return event_pits.get_teams_body(schedule)

    async def get_map_body(self, event_key: str) -> PreparedBody:
        event_pits = await self._load_event_pits(event_key)
        await event_pits.refresh_map_resources()
        return event_pits.get_map_body()

    def evict_idle_events(self) -> None:
        cutoff = self._clock() - EVICTION_AGE
        self._pits_by_event = {
            key: pits for key, pits in self._pits_by_event.items() if pits.read_time >= cutoff
        }

    async def _load_event_pits(self, event_key: str) -> EventPits:
        event_pits = self._pits_by_event.get(event_key)
        if event_pits is None:
            await self._event_service.ensure_stored(event_key)
            event_pits = self._pits_by_event.setdefault(
                event_key, EventPits(self._source, event_key, self._clock)
            )
        event_pits.read_time = self._clock()
        return event_pits
