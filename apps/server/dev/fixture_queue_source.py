"""A queuing source that plays the app's demo event, so that development needs no API key."""

from dataclasses import dataclass
from datetime import datetime, timedelta

from dev.demo_fixture import FixtureMatch, find_status, load_demo_fixture
from queueside.clock import Clock, get_current_time
from queueside.events.schemas import EventSummary
from queueside.pits.schemas import InspectionStatus, PitMap
from queueside.queue_source.protocol import (
    QueueSourceError,
    SourceBreak,
    SourceEventStatus,
    SourceInspection,
    SourceMatch,
    SourceMatchStatus,
    SourceMatchTimes,
)
from queueside.schedule.schemas import Announcement, ItemStatus

FIXTURE_EVENT_KEY = "fixture"
MINUTE = timedelta(minutes=1)
SOURCE_STATUSES: dict[ItemStatus | None, SourceMatchStatus] = {
    ItemStatus.NOW_QUEUING: SourceMatchStatus.NOW_QUEUING,
    ItemStatus.ON_DECK: SourceMatchStatus.ON_DECK,
    ItemStatus.ON_FIELD: SourceMatchStatus.ON_FIELD,
    ItemStatus.FINISHED: SourceMatchStatus.ON_FIELD,
}


@dataclass(frozen=True)
class Playback:
    """The current `minute` of the run of the fixture that began at `origin`."""

    origin: datetime
    minute: int

    def get_instant(self, minute: int | None) -> datetime | None:
        return None if minute is None else self.origin + minute * MINUTE


class FixtureQueueSource:
    """Starts the event on construction and repeats it after its end.

    It runs at real speed, because the status rules and the app compare its times with the real clock.
    """

    def __init__(self, clock: Clock = get_current_time) -> None:
        self._clock = clock
        self._started_at = clock()
        self._fixture = load_demo_fixture()

    async def fetch_events(self) -> list[EventSummary]:
        event = EventSummary(
            key=FIXTURE_EVENT_KEY,
            name=f"{self._fixture.name} (dev server)",
            start_date=self._started_at,
            end_date=self._clock() + timedelta(days=1),
        )
        return [event]

    async def fetch_event_status(self, event_key: str) -> SourceEventStatus:
        playback = self._get_playback(event_key)
        matches = [match for match in self._fixture.matches if match.listed_at <= playback.minute]
        announcements = [
            Announcement(
                **entry.model_dump(by_alias=False, exclude={"posted_at"}),
                event_key=event_key,
                posted_at=playback.origin + entry.posted_at * MINUTE,
            )
            for entry in self._fixture.announcements
            if entry.posted_at <= playback.minute
        ]
        return SourceEventStatus(
            event_key=event_key,
            data_as_of=self._clock(),
            matches=[convert_match(match, playback) for match in matches],
            announcements=announcements,
        )

    async def fetch_team_numbers(self, event_key: str) -> list[int]:
        return [team.number for team in self._fixture.teams]

    async def fetch_pit_addresses(self, event_key: str) -> dict[int, str]:
        return {pit.team_number: pit.address for pit in self._fixture.pit_map.pits if pit.team_number}

    async def fetch_pit_map(self, event_key: str) -> PitMap:
        return self._fixture.pit_map

    async def fetch_inspections(self, event_key: str) -> dict[int, SourceInspection]:
        minute = self._get_playback(event_key).minute
        teams = self._fixture.teams
        statuses = {team.number: find_status(team.inspection, minute) for team in teams}
        queued_teams = [team for team in teams if statuses[team.number] is InspectionStatus.QUEUED]
        queued_teams.sort(key=lambda team: team.inspection[InspectionStatus.QUEUED])
        positions = {team.number: position for position, team in enumerate(queued_teams, start=1)}
        return {
            number: SourceInspection(
                inspected=status in {InspectionStatus.COMPLETE, InspectionStatus.REINSPECTION},
                status=status or InspectionStatus.NOT_STARTED,
                queue_position=positions.get(number),
            )
            for number, status in statuses.items()
        }

    def _get_playback(self, event_key: str) -> Playback:
        # The database may hold events from a run against another source.
        if event_key != FIXTURE_EVENT_KEY:
            raise QueueSourceError(f"The fixture has no event {event_key!r}, only {FIXTURE_EVENT_KEY!r}")
        now = self._clock()
        elapsed = (now - self._started_at) % (self._fixture.end_at * MINUTE)
        return Playback(origin=now - elapsed, minute=elapsed // MINUTE)


def convert_match(match: FixtureMatch, playback: Playback) -> SourceMatch:
    is_red_decided = playback.minute >= match.decided_at.red
    is_blue_decided = playback.minute >= match.decided_at.blue
    status = find_status(match.statuses, playback.minute)
    fixture_break = match.break_after
    return SourceMatch(
        label=match.label,
        status=SOURCE_STATUSES.get(status, SourceMatchStatus.QUEUING_SOON),
        red_teams=match.red_teams if is_red_decided else [],
        blue_teams=match.blue_teams if is_blue_decided else [],
        times=convert_times(match, playback) if is_red_decided and is_blue_decided else SourceMatchTimes(),
        break_after=SourceBreak(fixture_break.kind, fixture_break.label) if fixture_break else None,
        replay_of=match.replay_of,
    )


def convert_times(match: FixtureMatch, playback: Playback) -> SourceMatchTimes:
    finish_minute = match.statuses[ItemStatus.FINISHED]
    return SourceMatchTimes(
        scheduled_start=playback.get_instant(match.scheduled_start_at),
        estimated_queue=playback.get_instant(match.statuses[ItemStatus.NOW_QUEUING]),
        estimated_on_deck=playback.get_instant(match.statuses[ItemStatus.ON_DECK]),
        estimated_on_field=playback.get_instant(match.statuses[ItemStatus.ON_FIELD]),
        estimated_start=playback.get_instant(match.start_at),
        actual_commit=playback.get_instant(finish_minute) if finish_minute <= playback.minute else None,
    )
