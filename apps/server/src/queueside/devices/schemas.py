"""A device's registration for alerts and the live display."""

from enum import StrEnum
from typing import Annotated, Self
from uuid import UUID

from pydantic import AwareDatetime, Field, StringConstraints, model_validator

from queueside.api_model import ApiModel
from queueside.events.schemas import EventKey
from queueside.schedule.schemas import TeamNumber

MAX_FOLLOWED_TEAM_COUNT = 100

TokenValue = Annotated[str, StringConstraints(min_length=1, max_length=1024, pattern=r"^[!-~]+$")]
TeamNumberList = Annotated[list[TeamNumber], Field(max_length=MAX_FOLLOWED_TEAM_COUNT)]


class Platform(StrEnum):
    IOS = "ios"
    ANDROID = "android"


class ApnsEnvironment(StrEnum):
    SANDBOX = "sandbox"
    PRODUCTION = "production"


class AlertPrefs(ApiModel):
    called_to_queue: bool
    on_field: bool
    lunch: bool
    alliance_selection: bool
    announcements: bool
    live_activity: bool


class DeviceRegistration(ApiModel):
    """The complete state of one device. Each request replaces the previous registration."""

    device_id: UUID = Field(repr=False)
    platform: Platform
    push_token: TokenValue | None = Field(repr=False, description="The APNs or FCM device token.")
    live_activity_token: TokenValue | None = Field(
        repr=False, description="iOS: the token of the running Live Activity."
    )
    event_key: EventKey
    followed: TeamNumberList
    prefs: AlertPrefs
    primary_team: TeamNumber | None = Field(
        default=None, description="The user's own team. It must be in `followed`."
    )
    muted_teams: TeamNumberList = Field(
        default_factory=list, description="Followed teams that raise no alert."
    )
    push_to_start_token: TokenValue | None = Field(
        default=None, repr=False, description="iOS: the token that starts a Live Activity remotely."
    )
    apns_environment: ApnsEnvironment | None = Field(
        default=None, description="iOS: the APNs environment that issued the tokens."
    )
    live_activity_started_at: AwareDatetime | None = Field(
        default=None, description="iOS: when the running activity started, even if it has no token yet."
    )

    @model_validator(mode="after")
    def check_primary_team(self) -> Self:
        if self.primary_team is not None and self.primary_team not in self.followed:
            raise ValueError(f"primaryTeam {self.primary_team} is not in followed")
        return self


class RegistrationResult(ApiModel):
    push_available: bool
