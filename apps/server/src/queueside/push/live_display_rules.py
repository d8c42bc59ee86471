"""What the lock screen shows, and when it starts and ends.

Call `index_schedule` once per snapshot and `build_content` once per device.

The app has a TypeScript twin of these rules. Both run tests/push/rule_cases.json.
"""

from collections.abc import Iterable, Sequence
from dataclasses import dataclass
from datetime import datetime, timedelta
from enum import StrEnum

from queueside.push.schemas import (
    LiveDisplayContent,
    LiveDisplayEvent,
    LiveDisplayMatch,
    LiveDisplayState,
    LiveDisplayTeam,
)
from queueside.push.stations import get_stations
from queueside.schedule.schemas import ItemKind, ItemStatus, Schedule, ScheduleItem

MAX_DISPLAYED_TEAM_COUNT = 3
STALE_AFTER = timedelta(minutes=15)
# Not every event marks the end of its day, so a longer wait for the next match also counts as one.
MAX_IDLE_DURATION = timedelta(hours=4)
# The end-of-day break lasts until the morning's first call. Within this time of the first start it ends no
# display, so that an estimate that slips out of "queuing soon" does not end the one just started.
DAY_START_LEAD_TIME = timedelta(hours=1)


class LiveDisplayPhase(StrEnum):
    QUEUING = "queuing"
    """A match is queuing soon or beyond: update a running display, and start one that is not running."""
    IDLE = "idle"
    """A break within the day: update a running display, and start none remotely."""
    ENDED = "ended"
    """No match is unfinished, or the day is over: end a running display."""


@dataclass(frozen=True)
class ScheduleIndex:
    """The part of the display that all devices share. `teams` and `team_ranks` are keyed by team number."""

    phase: LiveDisplayPhase
    next_match: LiveDisplayMatch | None
    teams: dict[int, LiveDisplayTeam]
    team_ranks: dict[int, int]


def find_next_match(items: Sequence[ScheduleItem]) -> ScheduleItem | None:
    """Return the match on the field, or else the first unfinished match."""
    matches = _list_unfinished_matches(items)
    return next(
        (match for match in matches if match.status is ItemStatus.ON_FIELD), next(iter(matches), None)
    )


def get_phase(items: Sequence[ScheduleItem], now: datetime) -> LiveDisplayPhase:
    matches = _list_unfinished_matches(items)
    if not matches:
        return LiveDisplayPhase.ENDED
    if any(match.status is not ItemStatus.SCHEDULED for match in matches):
        return LiveDisplayPhase.QUEUING
    start_time = matches[0].est_start_time
    is_day_over = any(
        item.kind is ItemKind.END_OF_DAY and item.status is ItemStatus.IN_PROGRESS for item in items
    )
    max_wait = DAY_START_LEAD_TIME if is_day_over else MAX_IDLE_DURATION
    has_ended = start_time - now > max_wait if start_time else is_day_over
    return LiveDisplayPhase.ENDED if has_ended else LiveDisplayPhase.IDLE


def index_schedule(schedule: Schedule, now: datetime) -> ScheduleIndex:
    teams: dict[int, LiveDisplayTeam] = {}
    for match in _list_unfinished_matches(schedule.items):
        for number, station in get_stations(match).items():
            if number not in teams:
                teams[number] = LiveDisplayTeam(
                    number=number,
                    match=_summarize_match(match),
                    alliance=station.alliance,
                    station=station.number,
                    queue_time=match.est_queue_time,
                )
    next_match = find_next_match(schedule.items)
    return ScheduleIndex(
        phase=get_phase(schedule.items, now),
        next_match=_summarize_match(next_match) if next_match else None,
        teams=teams,
        team_ranks={number: rank for rank, number in enumerate(teams)},
    )


def build_content(
    index: ScheduleIndex, followed: Iterable[int], primary_team: int | None
) -> LiveDisplayContent:
    """List `primary_team` first, then the other `followed` teams in the order in which they play."""
    numbers = sorted(index.teams.keys() & followed, key=index.team_ranks.__getitem__)
    if primary_team in numbers:
        numbers.remove(primary_team)
        numbers.insert(0, primary_team)
    teams = [index.teams[number] for number in numbers[:MAX_DISPLAYED_TEAM_COUNT]]
    return LiveDisplayContent(match=index.next_match, teams=teams, more_team_count=len(numbers) - len(teams))


def build_state(
    event: LiveDisplayEvent, event_key: str, content: LiveDisplayContent, data_as_of: datetime
) -> LiveDisplayState:
    """`data_as_of` is the instant of the last good source response."""
    return LiveDisplayState(
        event=event,
        event_key=event_key,
        content=content,
        updated_at=data_as_of,
        stale_at=data_as_of + STALE_AFTER,
    )


def _list_unfinished_matches(items: Sequence[ScheduleItem]) -> list[ScheduleItem]:
    return [item for item in items if item.kind is ItemKind.MATCH and item.status is not ItemStatus.FINISHED]


def _summarize_match(match: ScheduleItem) -> LiveDisplayMatch:
    return LiveDisplayMatch(
        id=match.id, label=match.short_label, status=match.status, countdown_target=match.est_start_time
    )
