"""Which pushes bring one device's live display up to date."""

import hashlib
from collections.abc import Callable
from datetime import datetime, timedelta
from typing import NamedTuple

from pydantic_core import to_json

from queueside.devices.schemas import Platform
from queueside.push.live_display_rules import MAX_IDLE_DURATION, LiveDisplayPhase, ScheduleIndex
from queueside.push.schemas import LiveDisplayContent, LiveDisplayEvent

HEARTBEAT_INTERVAL = timedelta(minutes=5)
# iOS freezes a Live Activity after 8 hours.
RENEWAL_AGE = timedelta(hours=7, minutes=30)


class DisplayProgress(NamedTuple):
    """What the server knows of one display.

    `has_display_started` is reset only when the phase is `ENDED`, so a display that the user dismissed
    is not started again that day. The last two fields describe the latest push.
    """

    live_activity_token: str | None
    live_activity_started_at: datetime | None
    has_display_started: bool
    display_content_hash: str | None
    display_updated_at: datetime | None


class DisplayDevice(NamedTuple):
    platform: str
    push_token: str | None
    push_to_start_token: str | None
    progress: DisplayProgress


class DisplayPush(NamedTuple):
    event: LiveDisplayEvent
    token_value: str


def create_content_hasher(index: ScheduleIndex) -> Callable[[LiveDisplayContent], str]:
    """Return a hash function for contents built from `index`, whose shared parts it serializes only once."""
    match_json = to_json(index.next_match)
    team_jsons = {number: to_json(team) for number, team in index.teams.items()}

    def hash_content(content: LiveDisplayContent) -> str:
        parts = [
            match_json,
            *(team_jsons[team.number] for team in content.teams),
            b"%d" % content.more_team_count,
        ]
        return hashlib.blake2b(b"".join(parts), digest_size=8).hexdigest()

    return hash_content


def get_update_token(device: DisplayDevice) -> str | None:
    """Return the token that reaches the running display, or None if none is known to run."""
    if device.platform == Platform.IOS:
        return device.progress.live_activity_token
    return device.push_token if device.progress.has_display_started else None


def plan_pushes(
    device: DisplayDevice, phase: LiveDisplayPhase, content_hash: str, data_as_of: datetime, now: datetime
) -> tuple[list[DisplayPush], DisplayProgress]:
    """Return the pushes to send, and the device's progress once they are sent."""
    progress = device.progress
    if progress.display_updated_at and progress.display_updated_at > data_as_of:
        # Another process has already sent a newer snapshot.
        return [], progress

    update_token = get_update_token(device)
    end_pushes = [DisplayPush(LiveDisplayEvent.END, update_token)] if update_token else []
    # Data this old means that polling has stopped, as it does when an event leaves a final unplayed.
    if phase is LiveDisplayPhase.ENDED or now - data_as_of > MAX_IDLE_DURATION:
        return end_pushes, DisplayProgress(None, None, False, None, None)

    start_token = device.push_to_start_token if device.platform == Platform.IOS else device.push_token
    start_pushes = [DisplayPush(LiveDisplayEvent.START, start_token)] if start_token else []
    # The token of an activity that a push started arrives with the app's next registration.
    started_progress = DisplayProgress(None, None, True, content_hash, data_as_of)
    if update_token is None:
        if start_pushes and phase is LiveDisplayPhase.QUEUING and not progress.has_display_started:
            return start_pushes, started_progress
        return [], progress
    if progress.live_activity_started_at and now - progress.live_activity_started_at >= RENEWAL_AGE:
        return start_pushes + end_pushes, started_progress

    is_recent = progress.display_updated_at and data_as_of - progress.display_updated_at < HEARTBEAT_INTERVAL
    if is_recent and content_hash == progress.display_content_hash:
        return [], progress
    updated_progress = progress._replace(display_content_hash=content_hash, display_updated_at=data_as_of)
    return [DisplayPush(LiveDisplayEvent.UPDATE, update_token)], updated_progress
