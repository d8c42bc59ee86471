"""Conversion of Nexus's event list and event status to the neutral models."""

from typing import Literal

from pydantic import TypeAdapter

from queueside.events.schemas import EventKey, EventSummary
from queueside.queue_source.nexus_fields import (
    OBJECT_ADAPTER,
    Identifier,
    Lenient,
    NexusModel,
    Text,
    Timestamp,
    parse_document,
    parse_elements,
    parse_entries,
)
from queueside.queue_source.protocol import (
    QueueSourceError,
    SourceBreak,
    SourceEventStatus,
    SourceMatch,
    SourceMatchStatus,
    SourceMatchTimes,
)
from queueside.schedule.schemas import Announcement, AnnouncementKind, ItemKind, TeamNumber

MATCH_STATUSES = {
    "Queuing soon": SourceMatchStatus.QUEUING_SOON,
    "Now queuing": SourceMatchStatus.NOW_QUEUING,
    "On deck": SourceMatchStatus.ON_DECK,
    "On field": SourceMatchStatus.ON_FIELD,
}
BREAK_KINDS = {
    "Lunch": ItemKind.LUNCH,
    "Alliance selection": ItemKind.ALLIANCE_SELECTION,
    "End of day": ItemKind.END_OF_DAY,
}


class NexusEvent(NexusModel):
    name: Text
    start: Timestamp
    end: Timestamp


class NexusMatchTimes(NexusModel):
    scheduled_start_time: Lenient[Timestamp] = None
    estimated_queue_time: Lenient[Timestamp] = None
    estimated_on_deck_time: Lenient[Timestamp] = None
    estimated_on_field_time: Lenient[Timestamp] = None
    estimated_start_time: Lenient[Timestamp] = None
    actual_on_field_time: Lenient[Timestamp] = None
    actual_start_time: Lenient[Timestamp] = None
    actual_commit_time: Lenient[Timestamp] = None


class NexusMatch(NexusModel):
    label: Identifier
    status: Lenient[Literal["Queuing soon", "Now queuing", "On deck", "On field"]] = None
    red_teams: Lenient[list[Lenient[TeamNumber]]] = None
    blue_teams: Lenient[list[Lenient[TeamNumber]]] = None
    times: Lenient[NexusMatchTimes] = None
    break_after: Lenient[Identifier] = None
    replay_of: Lenient[Identifier] = None


class NexusAnnouncement(NexusModel):
    id: Identifier
    announcement: Text
    posted_time: Timestamp


class NexusPartsRequest(NexusModel):
    id: Identifier
    parts: Text
    requested_by_team: Lenient[TeamNumber] = None
    posted_time: Timestamp


class NexusEventStatus(NexusModel):
    event_key: EventKey
    data_as_of_time: Timestamp
    matches: list[object]
    announcements: Lenient[list[object]] = None
    parts_requests: Lenient[list[object]] = None


EVENT_ADAPTER = TypeAdapter(tuple[EventKey, NexusEvent])
EVENT_STATUS_ADAPTER = TypeAdapter(NexusEventStatus)
MATCH_ADAPTER = TypeAdapter(NexusMatch)
ANNOUNCEMENT_ADAPTER = TypeAdapter(NexusAnnouncement)
PARTS_REQUEST_ADAPTER = TypeAdapter(NexusPartsRequest)


def parse_events(document: object) -> list[EventSummary]:
    entries = parse_document(OBJECT_ADAPTER, document, "an event list")
    events = parse_entries(EVENT_ADAPTER, entries, "event")
    if entries and not events:
        raise QueueSourceError(f"Not an event list: all {len(entries)} entries are malformed")
    return [
        EventSummary(key=key, name=event.name, start_date=event.start, end_date=event.end)
        for key, event in events.items()
    ]


def parse_event_status(document: object) -> SourceEventStatus:
    status = parse_document(EVENT_STATUS_ADAPTER, document, "an event status")
    matches = [convert_match(match) for match in parse_elements(MATCH_ADAPTER, status.matches, "match")]
    if status.matches and not matches:
        raise QueueSourceError(f"Not an event status: all {len(status.matches)} matches are malformed")
    return SourceEventStatus(
        event_key=status.event_key,
        data_as_of=status.data_as_of_time,
        matches=matches,
        announcements=convert_announcements(status) + convert_parts_requests(status),
    )


def convert_match(match: NexusMatch) -> SourceMatch:
    times = match.times or NexusMatchTimes()
    break_label = match.break_after
    return SourceMatch(
        label=match.label,
        # An unknown status counts as uncalled: the match stays listed and raises no alert.
        status=MATCH_STATUSES[match.status or "Queuing soon"],
        red_teams=match.red_teams or [],
        blue_teams=match.blue_teams or [],
        times=SourceMatchTimes(
            scheduled_start=times.scheduled_start_time,
            estimated_queue=times.estimated_queue_time,
            estimated_on_deck=times.estimated_on_deck_time,
            estimated_on_field=times.estimated_on_field_time,
            estimated_start=times.estimated_start_time,
            actual_on_field=times.actual_on_field_time,
            actual_start=times.actual_start_time,
            actual_commit=times.actual_commit_time,
        ),
        break_after=SourceBreak(BREAK_KINDS.get(break_label, ItemKind.BREAK), break_label)
        if break_label
        else None,
        replay_of=match.replay_of,
    )


def convert_announcements(status: NexusEventStatus) -> list[Announcement]:
    return [
        Announcement(
            id=entry.id,
            event_key=status.event_key,
            kind=AnnouncementKind.ANNOUNCEMENT,
            text=entry.announcement,
            team_number=None,
            posted_at=entry.posted_time,
        )
        for entry in parse_elements(ANNOUNCEMENT_ADAPTER, status.announcements or [], "announcement")
    ]


def convert_parts_requests(status: NexusEventStatus) -> list[Announcement]:
    return [
        Announcement(
            id=entry.id,
            event_key=status.event_key,
            kind=AnnouncementKind.PARTS_REQUEST,
            text=entry.parts,
            team_number=entry.requested_by_team,
            posted_at=entry.posted_time,
        )
        for entry in parse_elements(PARTS_REQUEST_ADAPTER, status.parts_requests or [], "parts request")
    ]
