"""The app's demo files. Every time in them is a number of minutes from the start. See docs/demo.md."""

import json
from collections.abc import Mapping
from pathlib import Path
from typing import Any, TypeVar

from queueside.api_model import ApiModel
from queueside.pits.schemas import InspectionStatus, PitMap
from queueside.schedule.schemas import AnnouncementKind, ItemKind, ItemStatus

FIXTURE_DIRECTORY = Path(__file__).parents[2] / "mobile" / "assets" / "demo"

Status = TypeVar("Status")


class FixtureBreak(ApiModel):
    kind: ItemKind
    label: str
    statuses: dict[ItemStatus, int]


class DecisionMinutes(ApiModel):
    red: int = 0
    blue: int = 0


class FixtureMatch(ApiModel):
    id: str
    label: str
    short_label: str
    red_teams: list[int | None]
    blue_teams: list[int | None]
    replay_of: str | None = None
    listed_at: int = 0
    decided_at: DecisionMinutes = DecisionMinutes()
    scheduled_start_at: int | None = None
    start_at: int
    statuses: dict[ItemStatus, int]
    break_after: FixtureBreak | None = None


class FixtureAnnouncement(ApiModel):
    id: str
    kind: AnnouncementKind
    text: str
    team_number: int | None
    posted_at: int


class FixtureTeam(ApiModel):
    number: int
    inspection: dict[InspectionStatus, int]


class DemoFixture(ApiModel):
    name: str
    end_at: int
    announcements: list[FixtureAnnouncement]
    matches: list[FixtureMatch]
    teams: list[FixtureTeam]
    pit_map: PitMap


def load_demo_fixture() -> DemoFixture:
    documents: dict[str, Any] = {
        path.stem: json.loads(path.read_bytes()) for path in FIXTURE_DIRECTORY.glob("*.json")
    }
    for pit in documents["pitMap"]["pits"]:
        pit["id"] = pit["address"]
    return DemoFixture.model_validate(documents.pop("event") | documents)


def find_status(statuses: Mapping[Status, int], minute: int) -> Status | None:
    """Return the latest status that starts at or before `minute`."""
    started = [status for status, start_minute in statuses.items() if start_minute <= minute]
    return max(started, key=lambda status: statuses[status], default=None)
