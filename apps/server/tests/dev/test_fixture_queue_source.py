from datetime import UTC, datetime, timedelta

import pytest

from dev.demo_fixture import find_status, load_demo_fixture
from dev.fixture_queue_source import FIXTURE_EVENT_KEY, FixtureQueueSource
from queueside.pits.schemas import InspectionStatus
from queueside.queue_source.protocol import QueueSourceError
from queueside.schedule.schemas import ItemKind, ItemStatus
from queueside.schedule.status_rules import build_schedule

START_TIME = datetime(2027, 3, 12, 10, 0, tzinfo=UTC)
FIXTURE = load_demo_fixture()


class FixturePlayer:
    def __init__(self):
        self.minute = 0
        self.source = FixtureQueueSource(lambda: START_TIME + timedelta(minutes=self.minute))

    async def fetch_schedule(self, minute):
        self.minute = minute
        return build_schedule(await self.source.fetch_event_status(FIXTURE_EVENT_KEY))


@pytest.fixture
def player():
    return FixturePlayer()


def list_fixture_statuses(minute):
    timelines = {}
    for match in FIXTURE.matches:
        if match.listed_at <= minute:
            timelines[match.id] = match.statuses
        if match.break_after:
            timelines[f"break-after-{match.id}"] = match.break_after.statuses
    return [(key, find_status(value, minute) or ItemStatus.SCHEDULED) for key, value in timelines.items()]


async def test_status_rules_agree_with_the_fixture_over_the_whole_timeline(player):
    for minute in [half_minutes / 2 for half_minutes in range(FIXTURE.end_at * 2)]:
        schedule = await player.fetch_schedule(minute)

        actual_statuses = [(item.id, item.status) for item in schedule.items]
        assert actual_statuses == list_fixture_statuses(minute), f"minute {minute}"


async def test_label_rules_agree_with_the_fixture(player):
    schedule = await player.fetch_schedule(FIXTURE.end_at - 1)

    short_labels = [item.short_label for item in schedule.items if item.kind is ItemKind.MATCH]
    assert short_labels == [match.short_label for match in FIXTURE.matches]


async def test_a_playoff_match_has_no_teams_or_times_until_it_is_decided(player):
    final = (await player.fetch_schedule(0)).items[-1]

    assert (final.red_teams, final.blue_teams, final.est_start_time) == ([], [], None)


async def test_an_announcement_appears_when_it_is_posted(player):
    earlier = await player.fetch_schedule(9)
    later = await player.fetch_schedule(10)

    assert later.announcements[1:] == earlier.announcements
    assert later.announcements[0].posted_at == START_TIME + timedelta(minutes=10)


async def test_the_event_repeats_with_current_times_after_its_end(player):
    minute = 7 * FIXTURE.end_at

    schedule = await player.fetch_schedule(minute)

    on_field_match = next(item for item in schedule.items if item.status is ItemStatus.ON_FIELD)
    assert on_field_match.label == "Qualification 7"
    assert on_field_match.est_start_time == START_TIME + timedelta(minutes=minute - 3)


async def test_the_event_is_still_in_progress_a_week_later(player):
    player.minute = 7 * 24 * 60

    [event] = await player.source.fetch_events()

    assert event.start_date < START_TIME + timedelta(days=7) < event.end_date


async def test_every_team_has_a_pit_address(player):
    addresses = await player.source.fetch_pit_addresses(FIXTURE_EVENT_KEY)

    assert sorted(addresses) == await player.source.fetch_team_numbers(FIXTURE_EVENT_KEY)


async def test_the_event_starts_with_every_inspection_status(player):
    inspections = await player.source.fetch_inspections(FIXTURE_EVENT_KEY)

    assert {inspection.status for inspection in inspections.values()} == set(InspectionStatus)


async def test_a_team_moves_up_the_inspection_queue(player):
    earlier = await player.source.fetch_inspections(FIXTURE_EVENT_KEY)
    player.minute = 5
    later = await player.source.fetch_inspections(FIXTURE_EVENT_KEY)

    assert (earlier[8092].queue_position, later[8092].queue_position) == (2, 1)


async def test_the_status_of_another_event_is_an_error(player):
    with pytest.raises(QueueSourceError, match="no event '2027lake'"):
        await player.source.fetch_event_status("2027lake")
