"""What the server hands to the push gateway, and the app decodes."""

from enum import StrEnum
from typing import Literal

from pydantic import AwareDatetime, Field

from queueside.api_model import ApiModel
from queueside.devices.schemas import ApnsEnvironment, Platform
from queueside.schedule.schemas import ItemStatus

Alliance = Literal["red", "blue"]


class PushToken(ApiModel):
    """An APNs or FCM token. `value` is left out of `repr`, so that it cannot reach a log."""

    platform: Platform
    value: str = Field(repr=False)
    apns_environment: ApnsEnvironment | None = None


class AlertType(StrEnum):
    """Each value is also the JSON key of the preference that enables it."""

    CALLED_TO_QUEUE = "calledToQueue"
    ON_FIELD = "onField"
    LUNCH = "lunch"
    ALLIANCE_SELECTION = "allianceSelection"
    ANNOUNCEMENTS = "announcements"


class AlertPayload(ApiModel):
    """One notification. `item_id` is the id of a schedule item or an announcement."""

    type: AlertType
    title: str
    body: str
    event_key: str
    item_id: str
    teams: list[int]
    idempotency_key: str
    expires_at: AwareDatetime


class LiveDisplayEvent(StrEnum):
    START = "start"
    UPDATE = "update"
    END = "end"


class LiveDisplayMatch(ApiModel):
    """The match on the field, or the next one. `countdown_target` is its estimated start."""

    id: str
    label: str
    status: ItemStatus
    countdown_target: AwareDatetime | None


class LiveDisplayTeam(ApiModel):
    """A followed team and its next unfinished match. `station` counts from 1."""

    number: int
    match: LiveDisplayMatch
    alliance: Alliance
    station: int
    queue_time: AwareDatetime | None


class LiveDisplayContent(ApiModel):
    """What the display shows. `more_team_count` counts teams with a match that `teams` omits."""

    match: LiveDisplayMatch | None
    teams: list[LiveDisplayTeam]
    more_team_count: int


class LiveDisplayState(ApiModel):
    """One lock screen update. A phone keeps its old layout until relaunch, so never rename a field."""

    event: LiveDisplayEvent
    event_key: str
    content: LiveDisplayContent
    updated_at: AwareDatetime
    stale_at: AwareDatetime
