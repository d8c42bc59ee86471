"""The comparison of two schedules of one event."""

from queueside.schedule.schemas import Announcement, ItemStatus, Schedule, StatusChange

MIN_ESTIMATE_VERSION_INTERVAL_MS = 60_000
ESTIMATE_FIELDS = {
    "est_queue_time",
    "est_on_deck_time",
    "est_on_field_time",
    "est_start_time",
    "est_end_time",
}


def is_new_version(stored: Schedule, candidate: Schedule) -> bool:
    """Estimates drift on every poll and each version costs every phone a download, so they are throttled."""
    if stored.announcements != candidate.announcements:
        return True
    if stored.items == candidate.items:
        return False
    if candidate.version - stored.version >= MIN_ESTIMATE_VERSION_INTERVAL_MS:
        return True
    return dump_items_without_estimates(stored) != dump_items_without_estimates(candidate)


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
