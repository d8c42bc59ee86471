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


def _hash_bytes(data: bytes) -> str:
    return hashlib.blake2b(data, digest_size=8).hexdigest()


def create_content_hasher(index: ScheduleIndex) -> Callable[[LiveDisplayContent], str]:
    """Return a hash function for contents built from `index`, whose shared parts it hashes only once."""
    match_hash = _hash_bytes(to_json(index.next_match))
    team_hashes = {number: _hash_bytes(to_json(team)) for number, team in index.teams.items()}

    def hash_content(content: LiveDisplayContent) -> str:
        teams_hash = "".join([team_hashes[team.number] for team in content.teams])
        return _hash_bytes(f"{match_hash}{teams_hash}{content.more_team_count}".encode())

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
    # Data this old means that polling has stopped, as it does when an event leaves a final unplayed.
    if phase is LiveDisplayPhase.ENDED or now - data_as_of > MAX_IDLE_DURATION:
        return _plan_end(update_token), DisplayProgress(None, None, False, None, None)

    if update_token is None:
        start_pushes, started_progress = _plan_start(device, content_hash, data_as_of)
        if start_pushes and phase is LiveDisplayPhase.QUEUING and not progress.has_display_started:
            return start_pushes, started_progress
        return [], progress

    activity_token, started_at, has_started, sent_hash, updated_at = progress
    if started_at and now - started_at >= RENEWAL_AGE:
        start_pushes, started_progress = _plan_start(device, content_hash, data_as_of)
        return start_pushes + _plan_end(update_token), started_progress
    if content_hash == sent_hash and updated_at and data_as_of - updated_at < HEARTBEAT_INTERVAL:
        return [], progress
    updated_progress = DisplayProgress(activity_token, started_at, has_started, content_hash, data_as_of)
    return [DisplayPush(LiveDisplayEvent.UPDATE, update_token)], updated_progress


def _plan_start(
    device: DisplayDevice, content_hash: str, data_as_of: datetime
) -> tuple[list[DisplayPush], DisplayProgress]:
    start_token = device.push_to_start_token if device.platform == Platform.IOS else device.push_token
    pushes = [DisplayPush(LiveDisplayEvent.START, start_token)] if start_token else []
    # The token of an activity that a push started arrives with the app's next registration.
    return pushes, DisplayProgress(None, None, True, content_hash, data_as_of)


def _plan_end(update_token: str | None) -> list[DisplayPush]:
    return [DisplayPush(LiveDisplayEvent.END, update_token)] if update_token else []
