"""Which alerts a schedule change causes, and their text.

Call `find_due_keys` once per snapshot and `select_keys` once per device. Record the selected keys,
and pass those that were new to `build_alerts`, whose result is the same for all devices with equal keys.

The app has a TypeScript twin of these rules. Both run tests/push/rule_cases.json.
"""

from collections.abc import Container, Iterable, Sequence
from datetime import datetime, timedelta
from typing import NamedTuple

from queueside.push.schemas import AlertPayload, AlertType
from queueside.push.stations import Station, get_stations
from queueside.schedule.schemas import AnnouncementKind, ItemKind, ItemStatus, Schedule, ScheduleItem

MAX_ANNOUNCEMENT_AGE = timedelta(minutes=10)
MAX_ANNOUNCEMENT_LENGTH = 240
MATCH_ALERT_LIFETIME = timedelta(minutes=5)
EVENT_ALERT_LIFETIME = timedelta(minutes=30)
STATION_COUNT = 3

# Polls and events skip stages, so each later stage implies the earlier alert.
MATCH_ALERT_TYPES = {
    ItemStatus.NOW_QUEUING: [AlertType.CALLED_TO_QUEUE],
    ItemStatus.ON_DECK: [AlertType.CALLED_TO_QUEUE],
    ItemStatus.ON_FIELD: [AlertType.CALLED_TO_QUEUE, AlertType.ON_FIELD],
}
BREAK_ALERT_TYPES = {
    ItemKind.LUNCH: AlertType.LUNCH,
    ItemKind.ALLIANCE_SELECTION: AlertType.ALLIANCE_SELECTION,
}


class AlertKey(NamedTuple):
    """With the device and the event, the deduplication key. `team` is None for an event-wide alert."""

    type: AlertType
    item_id: str
    team: int | None


def find_due_keys(previous: Schedule | None, current: Schedule, now: datetime) -> list[AlertKey]:
    """Return the keys that hold in `current` and did not in `previous`; none for a first snapshot."""
    if previous is None:
        return []
    previous_keys = set(_list_active_keys(previous, now))
    return [key for key in _list_active_keys(current, now) if key not in previous_keys]


def select_keys(
    keys: Iterable[AlertKey], enabled_types: Container[str], alerted_teams: Container[int]
) -> tuple[AlertKey, ...]:
    """Return one device's share of `keys`. `alerted_teams` are its followed teams that are not muted."""
    return tuple(
        key for key in keys if key.type in enabled_types and (key.team is None or key.team in alerted_teams)
    )


def build_alerts(keys: Sequence[AlertKey], schedule: Schedule, now: datetime) -> list[AlertPayload]:
    """Return one notification per item and type. A team's `onField` key supersedes its call."""
    teams_by_alert: dict[tuple[AlertType, str], list[int]] = {}
    for key in keys:
        if key.type is AlertType.CALLED_TO_QUEUE and key._replace(type=AlertType.ON_FIELD) in keys:
            continue
        teams = teams_by_alert.setdefault((key.type, key.item_id), [])
        if key.team is not None:
            teams.append(key.team)
    return [
        _build_alert(alert_type, item_id, sorted(teams), schedule, now)
        for (alert_type, item_id), teams in teams_by_alert.items()
    ]


def _list_active_keys(schedule: Schedule, now: datetime) -> list[AlertKey]:
    keys = [key for item in schedule.items for key in _list_item_keys(item)]
    return keys + [
        AlertKey(AlertType.ANNOUNCEMENTS, announcement.id, None)
        for announcement in schedule.announcements
        if announcement.kind is AnnouncementKind.ANNOUNCEMENT
        and now - announcement.posted_at <= MAX_ANNOUNCEMENT_AGE
    ]


def _list_item_keys(item: ScheduleItem) -> list[AlertKey]:
    if item.kind in BREAK_ALERT_TYPES and item.status is ItemStatus.IN_PROGRESS:
        return [AlertKey(BREAK_ALERT_TYPES[item.kind], item.id, None)]
    return [
        AlertKey(alert_type, item.id, team)
        for alert_type in MATCH_ALERT_TYPES.get(item.status, [])
        for team in get_stations(item)
    ]


def _build_alert(
    alert_type: AlertType, item_id: str, teams: list[int], schedule: Schedule, now: datetime
) -> AlertPayload:
    title, body = _format_text(alert_type, item_id, teams, schedule)
    # A team is in one notification per item and type, so the first team identifies the notification.
    key_parts = [schedule.event_key, item_id, *teams[:1], alert_type]
    return AlertPayload(
        type=alert_type,
        title=title,
        body=body,
        event_key=schedule.event_key,
        item_id=item_id,
        teams=teams,
        idempotency_key=":".join(map(str, key_parts)),
        expires_at=now + (MATCH_ALERT_LIFETIME if teams else EVENT_ALERT_LIFETIME),
    )


def _format_text(
    alert_type: AlertType, item_id: str, teams: list[int], schedule: Schedule
) -> tuple[str, str]:
    match alert_type:
        case AlertType.LUNCH:
            return "Lunch has started", "Queuing is paused until after the break."
        case AlertType.ALLIANCE_SELECTION:
            return "Alliance selection is starting", "Send your team representative to the field."
        case AlertType.ANNOUNCEMENTS:
            text = next(entry.text for entry in schedule.announcements if entry.id == item_id)
            is_too_long = len(text) > MAX_ANNOUNCEMENT_LENGTH
            return "Event announcement", f"{text[:MAX_ANNOUNCEMENT_LENGTH]}…" if is_too_long else text
        case AlertType.CALLED_TO_QUEUE | AlertType.ON_FIELD:
            match = next(item for item in schedule.items if item.id == item_id)
            return _format_match_title(alert_type, match, teams), _format_match_body(match, teams)


def _format_match_title(alert_type: AlertType, match: ScheduleItem, teams: list[int]) -> str:
    *other_teams, last_team = map(str, teams)
    names = f"{', '.join(other_teams)} and {last_team}" if other_teams else last_team
    if alert_type is AlertType.ON_FIELD:
        return f"{names}: on the field"
    return f"{names}: {'go to the field now' if match.status is ItemStatus.ON_FIELD else 'time to queue'}"


def _format_match_body(match: ScheduleItem, teams: list[int]) -> str:
    stations = get_stations(match)
    if len(teams) == 1:
        return f"{match.label} · {_format_station(stations[teams[0]])}"
    return "\n".join([match.label, *(f"{team} · {_format_station(stations[team])}" for team in teams)])


def _format_station(station: Station) -> str:
    position = f"station {station.number}" if station.number <= STATION_COUNT else "backup"
    return f"{station.alliance} bumpers, {position}"
