"""The interface to a queuing data provider, and its provider-neutral models."""

from dataclasses import dataclass, field
from datetime import datetime, timedelta
from enum import Enum, auto
from typing import Protocol

from queueside.events.schemas import EventSummary
from queueside.pits.schemas import InspectionStatus, PitMap
from queueside.schedule.schemas import Announcement, ItemKind

SOURCE_TIMEOUT_SECONDS = 10


class QueueSourceError(Exception):
    """A failed source call. `retry_after` is the delay that the source asked for, if any."""

    def __init__(self, message: str, retry_after: timedelta | None = None) -> None:
        super().__init__(message)
        self.retry_after = retry_after


class SourceMatchStatus(Enum):
    """A played match stays `ON_FIELD`, and every uncalled match is `QUEUING_SOON`."""

    QUEUING_SOON = auto()
    NOW_QUEUING = auto()
    ON_DECK = auto()
    ON_FIELD = auto()


@dataclass(frozen=True, kw_only=True)
class SourceMatchTimes:
    scheduled_start: datetime | None = None
    estimated_queue: datetime | None = None
    estimated_on_deck: datetime | None = None
    estimated_on_field: datetime | None = None
    estimated_start: datetime | None = None
    actual_on_field: datetime | None = None
    actual_start: datetime | None = None
    actual_commit: datetime | None = None


@dataclass(frozen=True)
class SourceBreak:
    """A break that follows a match. `kind` is never `ItemKind.MATCH`."""

    kind: ItemKind
    label: str


@dataclass(frozen=True, kw_only=True)
class SourceMatch:
    """`label` identifies the match. Teams are in station order, and None is an empty station."""

    label: str
    status: SourceMatchStatus
    red_teams: list[int | None] = field(default_factory=list)
    blue_teams: list[int | None] = field(default_factory=list)
    times: SourceMatchTimes = SourceMatchTimes()
    break_after: SourceBreak | None = None
    replay_of: str | None = None


@dataclass(frozen=True, kw_only=True)
class SourceEventStatus:
    """An event at the instant `data_as_of`, with `matches` in play order."""

    event_key: str
    data_as_of: datetime
    matches: list[SourceMatch]
    announcements: list[Announcement] = field(default_factory=list)


@dataclass(frozen=True, kw_only=True)
class SourceInspection:
    """`inspected` refers to the initial inspection, so it stays true during a reinspection."""

    inspected: bool
    status: InspectionStatus | None = None
    queue_position: int | None = None


class QueueSource(Protocol):
    """Every method raises `QueueSourceError` when the source fails."""

    async def fetch_events(self) -> list[EventSummary]: ...

    async def fetch_event_status(self, event_key: str) -> SourceEventStatus: ...

    async def fetch_team_numbers(self, event_key: str) -> list[int]: ...

    async def fetch_pit_addresses(self, event_key: str) -> dict[int, str]:
        """Return the pit address of each team number that has one."""

    async def fetch_pit_map(self, event_key: str) -> PitMap | None:
        """Return None when the event has no map."""

    async def fetch_inspections(self, event_key: str) -> dict[int, SourceInspection] | None:
        """Return the inspection of each team number, or None when the event does not track inspection."""
