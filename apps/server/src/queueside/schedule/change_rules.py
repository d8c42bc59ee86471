"""The comparison of two schedules of one event."""

from datetime import timedelta

from queueside.schedule.schemas import Announcement, ItemStatus, Schedule, StatusChange

# Each version costs every phone a download, so a change in estimates alone waits for one of these.
ESTIMATE_JUMP_INTERVAL = timedelta(seconds=60)
ESTIMATE_DRIFT_INTERVAL = timedelta(seconds=90)
ESTIMATE_FIELDS = {
    "est_queue_time",
    "est_on_deck_time",
    "est_on_field_time",
    "est_start_time",
    "est_end_time",
}


def is_new_version(stored: Schedule, candidate: Schedule) -> bool:
    if stored.announcements != candidate.announcements:
        return True
    if stored.items == candidate.items:
        return False
    if dump_items_without_estimates(stored) != dump_items_without_estimates(candidate):
        return True
    interval = ESTIMATE_JUMP_INTERVAL if has_estimate_jump(stored, candidate) else ESTIMATE_DRIFT_INTERVAL
    return timedelta(milliseconds=candidate.version - stored.version) >= interval


def has_estimate_jump(stored: Schedule, candidate: Schedule) -> bool:
    """While the field waits, estimates drift by the time that passes. A jump is a larger move."""
    estimate_pairs = (
        (getattr(old_item, name), getattr(new_item, name))
        for old_item, new_item in zip(stored.items, candidate.items, strict=True)
        for name in ESTIMATE_FIELDS
    )
    return any(old and new and abs(new - old) >= ESTIMATE_DRIFT_INTERVAL for old, new in estimate_pairs)


def dump_items_without_estimates(schedule: Schedule) -> list[dict[str, object]]:
    return [item.model_dump(exclude=ESTIMATE_FIELDS) for item in schedule.items]


def find_status_changes(previous: Schedule, current: Schedule) -> list[StatusChange]:
    """An item that `previous` lacks counts as having been scheduled."""
    previous_statuses = {item.id: item.status for item in previous.items}
    return [
        StatusChange(match_id=item.id, old_status=old_status, new_status=item.status)
        for item in current.items
        if (old_status := previous_statuses.get(item.id, ItemStatus.SCHEDULED)) != item.status
    ]


def find_new_announcements(previous: Schedule, current: Schedule) -> list[Announcement]:
    previous_ids = {announcement.id for announcement in previous.announcements}
    return [announcement for announcement in current.announcements if announcement.id not in previous_ids]
