"""The schedule as clients receive it, over HTTP and Socket.IO."""

from enum import StrEnum
from typing import Annotated

from pydantic import AwareDatetime, Field

from queueside.api_model import ApiModel
from queueside.events.schemas import EventKey

TeamNumber = Annotated[int, Field(ge=1, le=99_999)]


class ItemKind(StrEnum):
    MATCH = "match"
    LUNCH = "lunch"
    ALLIANCE_SELECTION = "allianceSelection"
    BREAK = "break"
    END_OF_DAY = "endOfDay"


class ItemStatus(StrEnum):
    SCHEDULED = "scheduled"
    QUEUING_SOON = "queuingSoon"
    NOW_QUEUING = "nowQueuing"
    ON_DECK = "onDeck"
    ON_FIELD = "onField"
    IN_PROGRESS = "inProgress"
    FINISHED = "finished"


CALLED_STATUSES = frozenset({ItemStatus.NOW_QUEUING, ItemStatus.ON_DECK, ItemStatus.ON_FIELD})


class AnnouncementKind(StrEnum):
    ANNOUNCEMENT = "announcement"
    PARTS_REQUEST = "partsRequest"


class ScheduleItem(ApiModel):
    """A match or a break. Teams are in station order, and null is an empty station.

    `replayOf` is the label of the original match.
    """

    id: str
    event_key: str
    kind: ItemKind
    label: str
    short_label: str
    red_teams: list[int | None]
    blue_teams: list[int | None]
    status: ItemStatus
    est_queue_time: AwareDatetime | None
    est_on_deck_time: AwareDatetime | None
    est_on_field_time: AwareDatetime | None
    est_start_time: AwareDatetime | None
    est_end_time: AwareDatetime | None
    scheduled_start_time: AwareDatetime | None
    replay_of: str | None


class Announcement(ApiModel):
    id: str
    event_key: str
    kind: AnnouncementKind
    text: str
    team_number: int | None
    posted_at: AwareDatetime


class Schedule(ApiModel):
    event_key: str
    version: int
    items: list[ScheduleItem]
    announcements: list[Announcement]


class StatusChange(ApiModel):
    match_id: str
    old_status: ItemStatus
    new_status: ItemStatus


class StatusMessage(ApiModel):
    """The payload of the Socket.IO `status` event."""

    event_key: str
    version: int
    changes: list[StatusChange]


class SubscribeMessage(ApiModel):
    """The payload of the Socket.IO `subscribe` event."""

    event_key: EventKey
