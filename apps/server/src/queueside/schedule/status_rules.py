"""The derivation of a schedule from a source response, whose `data_as_of` is the current time.

The source has no finished or scheduled status: a played match stays on the field, and every future
match is queuing soon.
"""

from collections import Counter
from datetime import UTC, datetime, timedelta

from queueside.queue_source.protocol import SourceBreak, SourceEventStatus, SourceMatch, SourceMatchStatus
from queueside.schedule.labels import build_match_id, build_short_label, get_phase, is_optional_match
from queueside.schedule.schemas import ItemKind, ItemStatus, Schedule, ScheduleItem

QUEUING_SOON_WINDOW = timedelta(minutes=20)
ON_FIELD_TIMEOUT = timedelta(minutes=20)
# No later match supersedes the one before a break or at the end of a phase, so it times out sooner.
ON_FIELD_TIMEOUT_BEFORE_BREAK = timedelta(minutes=5)
ABANDONMENT_TIMEOUT = timedelta(hours=2)
EPOCH = datetime(1970, 1, 1, tzinfo=UTC)


def build_schedule(source: SourceEventStatus) -> Schedule:
    matches = source.matches
    on_field_index = find_last_index(matches, {SourceMatchStatus.ON_FIELD})
    last_called_index = find_last_index(matches, set(SourceMatchStatus) - {SourceMatchStatus.QUEUING_SOON})
    abandoned_indexes = find_abandoned_indexes(matches, last_called_index, source.data_as_of)
    items = []
    for index, (match, match_id) in enumerate(zip(matches, build_unique_ids(matches), strict=True)):
        next_match = matches[index + 1] if index + 1 < len(matches) else None
        if index < on_field_index or index in abandoned_indexes:
            status = ItemStatus.FINISHED
        elif index == on_field_index:
            status = derive_on_field_status(match, next_match, source.data_as_of)
        else:
            status = derive_upcoming_status(match, source.data_as_of)
        items.append(build_match_item(source.event_key, match_id, match, status))
        if match.break_after:
            is_over = index < last_called_index or index in abandoned_indexes
            break_status = ItemStatus.FINISHED if is_over else derive_break_status(status)
            items.append(build_break_item(items[-1], match.break_after, break_status, match, next_match))

    announcements = {announcement.id: announcement for announcement in source.announcements}
    return Schedule(
        event_key=source.event_key,
        version=(source.data_as_of - EPOCH) // timedelta(milliseconds=1),
        items=items,
        announcements=sorted(announcements.values(), key=lambda a: (a.posted_at, a.id), reverse=True),
    )


def find_last_index(matches: list[SourceMatch], statuses: set[SourceMatchStatus]) -> int:
    return max((index for index, match in enumerate(matches) if match.status in statuses), default=-1)


def find_abandoned_indexes(matches: list[SourceMatch], last_called_index: int, now: datetime) -> set[int]:
    """Return the uncalled optional matches that a later phase has superseded, or that a stall has left."""
    if last_called_index < 0:
        return set()
    current_phase = get_phase(matches[last_called_index].label)
    superseded_indexes = {
        index
        for index, match in enumerate(matches[:last_called_index])
        if match.status is SourceMatchStatus.QUEUING_SOON
        and is_optional_match(match.label)
        and get_phase(match.label) != current_phase
    }
    return superseded_indexes.union(list_stalled_indexes(matches, last_called_index, now))


def list_stalled_indexes(matches: list[SourceMatch], last_called_index: int, now: datetime) -> list[int]:
    """Return the optional matches that come next that day, if the first is overdue long after the last start.

    An overdue estimate moves with the current time, so it does not show how long it has been overdue.
    """
    indexes = []
    for index in range(last_called_index + 1, len(matches)):
        if is_last_of_day(matches[index - 1]) or not is_optional_match(matches[index].label):
            break
        indexes.append(index)
    start_time = get_start_time(matches[last_called_index])
    queue_time = matches[indexes[0]].times.estimated_queue if indexes else None
    is_stalled = start_time and queue_time and now - start_time >= ABANDONMENT_TIMEOUT and queue_time <= now
    return indexes if is_stalled else []


def is_last_of_day(match: SourceMatch) -> bool:
    return match.break_after is not None and match.break_after.kind is ItemKind.END_OF_DAY


def build_unique_ids(matches: list[SourceMatch]) -> list[str]:
    """The source does not guarantee unique labels, so a repeated label gets its occurrence as a suffix."""
    label_counts: Counter[str] = Counter()
    match_ids = []
    for match in matches:
        label_counts[match.label] += 1
        occurrence = label_counts[match.label]
        match_ids.append(build_match_id(match.label) + (f"_{occurrence}" if occurrence > 1 else ""))
    return match_ids


def get_start_time(match: SourceMatch) -> datetime | None:
    times = match.times
    return times.actual_start or times.estimated_start or times.actual_on_field or times.estimated_on_field


def derive_on_field_status(match: SourceMatch, next_match: SourceMatch | None, now: datetime) -> ItemStatus:
    is_last_of_phase = next_match is None or get_phase(next_match.label) != get_phase(match.label)
    timeout = ON_FIELD_TIMEOUT_BEFORE_BREAK if match.break_after or is_last_of_phase else ON_FIELD_TIMEOUT
    start_time = get_start_time(match)
    if match.times.actual_commit or (start_time and now - start_time >= timeout):
        return ItemStatus.FINISHED
    return ItemStatus.ON_FIELD


def derive_upcoming_status(match: SourceMatch, now: datetime) -> ItemStatus:
    if match.status is SourceMatchStatus.ON_DECK:
        return ItemStatus.ON_DECK
    if match.status is SourceMatchStatus.NOW_QUEUING:
        return ItemStatus.NOW_QUEUING
    queue_time = match.times.estimated_queue
    if queue_time and queue_time - now <= QUEUING_SOON_WINDOW:
        return ItemStatus.QUEUING_SOON
    return ItemStatus.SCHEDULED


def derive_break_status(preceding_status: ItemStatus) -> ItemStatus:
    return ItemStatus.IN_PROGRESS if preceding_status is ItemStatus.FINISHED else ItemStatus.SCHEDULED


def truncate_to_seconds(instant: datetime | None) -> datetime | None:
    """The milliseconds of an estimate mean nothing and do not compress."""
    return instant and instant.replace(microsecond=0)


def build_match_item(event_key: str, match_id: str, match: SourceMatch, status: ItemStatus) -> ScheduleItem:
    times = match.times
    return ScheduleItem(
        id=match_id,
        event_key=event_key,
        kind=ItemKind.MATCH,
        label=match.label,
        short_label=build_short_label(match.label),
        red_teams=match.red_teams,
        blue_teams=match.blue_teams,
        status=status,
        est_queue_time=truncate_to_seconds(times.estimated_queue),
        est_on_deck_time=truncate_to_seconds(times.estimated_on_deck),
        est_on_field_time=truncate_to_seconds(times.estimated_on_field),
        est_start_time=truncate_to_seconds(times.actual_start or times.estimated_start),
        est_end_time=None,
        scheduled_start_time=truncate_to_seconds(times.scheduled_start),
        replay_of=match.replay_of,
    )


def build_break_item(
    preceding_item: ScheduleItem,
    source_break: SourceBreak,
    status: ItemStatus,
    preceding_match: SourceMatch,
    next_match: SourceMatch | None,
) -> ScheduleItem:
    """A break starts when the preceding match finishes and ends when the next one queues."""
    match_start_time = get_start_time(preceding_match)
    start_time = preceding_match.times.actual_commit or (
        match_start_time and match_start_time + ON_FIELD_TIMEOUT_BEFORE_BREAK
    )
    end_time = next_match.times.estimated_queue if next_match else None
    if start_time and end_time and end_time < start_time:
        end_time = None
    return ScheduleItem(
        id=f"break-after-{preceding_item.id}",
        event_key=preceding_item.event_key,
        kind=source_break.kind,
        label=source_break.label,
        short_label=source_break.label,
        red_teams=[],
        blue_teams=[],
        status=status,
        est_queue_time=None,
        est_on_deck_time=None,
        est_on_field_time=None,
        est_start_time=truncate_to_seconds(start_time),
        est_end_time=truncate_to_seconds(end_time),
        scheduled_start_time=None,
        replay_of=None,
    )
