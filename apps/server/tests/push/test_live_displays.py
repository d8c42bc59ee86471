"""Live display pushes through the routes, the poller, PostgreSQL and the fake gateway."""

from datetime import timedelta

import pytest

from dev.fake_push_gateway import Failure
from dev.nexus_stand_in import build_match
from dev.server_runners import deliver_webhook, wait_until
from queueside.push import live_display_service
from tests.support.factories import START_TIME, add_minutes, get_device_id, respond_with

ANDROID = {"platform": "android", "pushToken": "activity", "liveActivityToken": None}
both_platforms = pytest.mark.parametrize("platform_fields", [{}, ANDROID], ids=["ios", "android"])


@pytest.fixture
def register(server):
    """Registers a device whose running display is reached through the token `activity`."""

    async def register_display(name="phone", **fields):
        await server.register(name, **{"enabled": ["liveActivity"], "liveActivityToken": "activity"} | fields)
        await server.run_jobs()

    return register_display


def list_events(gateway, token_value="activity"):
    return [state.event for state in gateway.states[token_value]]


def schedule_next_match_for_tomorrow(event):
    event.get_match("Qualification 32")["breakAfter"] = "End of day"
    event.matches[2:] = [build_match("Qualification 33", add_minutes(15 * 60), redTeams=["1234"])]


@both_platforms
async def test_acceptance_6_display_shows_the_new_match_and_its_countdown(
    server, event, gateway, register, platform_fields
):
    """acceptance 6: the app is closed, so only the registration keeps the event polled."""
    await register(**platform_fields)
    await server.advance(minutes=3)

    event.set_status("Qualification 33", "On field")
    await server.poll()

    content = gateway.states["activity"][-1].content
    assert (content.match.label, content.match.status) == ("Q33", "onField")
    assert content.match.countdown_target == add_minutes(8)
    assert [(team.number, team.queue_time) for team in content.teams] == [(1234, add_minutes(4))]


async def test_change_that_the_display_does_not_show_sends_nothing(server, event, gateway, register):
    await register()

    event.set_status("Qualification 34", "On deck")
    await server.poll()

    assert list_events(gateway) == ["update"]


async def test_call_of_a_followed_team_is_pushed(server, event, gateway, register):
    await register()

    event.set_status("Qualification 35", "Now queuing")
    await server.poll()

    assert [state.content.teams[0].match.status for state in gateway.states["activity"]] == [
        "queuingSoon",
        "nowQueuing",
    ]


async def test_stale_date_moves_every_five_minutes(server, gateway, register):
    await register(followed=[])

    for _ in range(10):
        await server.advance(minutes=1)

    assert [state.stale_at for state in gateway.states["activity"]] == [add_minutes(m) for m in (15, 20, 25)]


async def test_stale_date_stays_while_the_source_is_down(server, nexus, gateway, register):
    await register()
    nexus.overrides["*"] = respond_with(500)

    await server.advance(minutes=10)

    assert [state.stale_at for state in gateway.states["activity"]] == [add_minutes(15)]


async def test_display_ends_when_its_data_is_over_four_hours_old(server, nexus, gateway, register):
    await register(**ANDROID)
    nexus.overrides["*"] = respond_with(404)

    await server.advance(hours=4, minutes=1)
    await server.advance(minutes=1)

    assert list_events(gateway) == ["update", "end"]


async def test_second_process_does_not_repeat_an_update(create_server, gateway, register):
    await register()

    await (await create_server()).advance(minutes=1)

    assert list_events(gateway) == ["update"]


async def test_state_is_under_4_kb_with_100_followed_teams(event, gateway, register):
    teams = list(range(99_900, 100_000))
    event.matches += [
        build_match(f"{team}".ljust(100, "x"), add_minutes(90), redTeams=[str(team)]) for team in teams
    ]

    await register(followed=teams, primaryTeam=teams[-1])

    [state] = gateway.states["activity"]
    assert (state.content.teams[0].number, state.content.more_team_count) == (teams[-1], 97)
    assert len(state.model_dump_json().encode()) < 2048


@both_platforms
async def test_turning_the_display_off_ends_it_once(server, event, gateway, register, platform_fields):
    await register(**platform_fields)

    await register(**platform_fields | {"enabled": ["lunch"], "liveActivityToken": None})
    event.set_status("Qualification 33", "On field")
    await server.poll()

    assert list_events(gateway) == ["update", "end"]


async def test_deleting_the_device_ends_its_display(server, gateway, register):
    await register()

    await server.client.delete(f"/devices/{get_device_id('phone')}")
    await server.run_jobs()

    assert list_events(gateway) == ["update", "end"]


@both_platforms
async def test_display_ends_once_when_no_match_is_unfinished(
    server, event, gateway, register, platform_fields
):
    del event.matches[2:]
    await register(**platform_fields)

    await server.advance(minutes=5)
    await server.advance(minutes=5)

    assert list_events(gateway) == ["update", "end"]


async def test_display_ends_with_tomorrows_time_at_the_end_of_the_day(server, event, gateway, register):
    schedule_next_match_for_tomorrow(event)
    await register()

    await server.advance(minutes=5)

    state = gateway.states["activity"][-1]
    assert (state.event, state.content.match.countdown_target) == ("end", add_minutes(15 * 60))


@pytest.mark.parametrize("platform_fields", [{"pushToStartToken": "start"}, ANDROID | {"pushToken": "start"}])
async def test_display_starts_again_when_a_match_is_queuing_soon(
    server, event, gateway, register, platform_fields
):
    schedule_next_match_for_tomorrow(event)
    await register(**platform_fields)
    await server.advance(minutes=5)

    await server.advance(hours=14)
    assert "start" not in list_events(gateway, "start")
    await server.advance(minutes=15)
    await server.advance(minutes=1)
    assert list_events(gateway, "start").count("start") == 1


async def test_activity_that_the_app_just_started_is_not_started_again(gateway, register):
    await register(
        liveActivityToken=None, pushToStartToken="start", liveActivityStartedAt=START_TIME.isoformat()
    )

    assert gateway.states == {}


async def test_dismissed_activity_is_not_started_again_that_day(server, event, gateway, register):
    gateway.fail_next_calls("activity", Failure.INVALID_TOKEN)
    await register(pushToStartToken="start")

    event.set_status("Qualification 33", "On field")
    await server.poll()

    assert gateway.attempt_counts == {"activity": 1}


@pytest.mark.parametrize(("start_token", "expected_starts"), [("start", ["start"]), (None, [])])
async def test_activity_is_replaced_before_the_8_hour_limit(
    server, gateway, register, start_token, expected_starts
):
    started_at = START_TIME - timedelta(hours=7, minutes=29)
    await register(pushToStartToken=start_token, liveActivityStartedAt=started_at.isoformat())

    await server.advance(minutes=1)
    await server.advance(minutes=1)

    assert (list_events(gateway), list_events(gateway, "start")) == (["update", "end"], expected_starts)


@pytest.mark.parametrize(("failure_count", "expected_events"), [(2, ["update"]), (3, [])])
async def test_refused_update_is_retried_twice(server, gateway, register, failure_count, expected_events):
    gateway.fail_next_calls("activity", *[Failure.REFUSAL] * failure_count)
    await register()

    for seconds in (1, 2, 10):
        await server.advance(seconds=seconds)

    assert (gateway.attempt_counts["activity"], list_events(gateway)) == (3, expected_events)


async def test_newer_state_replaces_a_pending_retry(server, event, gateway, clock, register):
    gateway.fail_next_calls("activity", Failure.REFUSAL)
    await register()

    event.set_status("Qualification 33", "On field")
    await deliver_webhook(server.client, event, clock())
    await server.poll()

    assert [state.content.match.label for state in gateway.states["activity"]] == ["Q33"]


async def test_slow_token_delays_no_other_display(server, event, gateway, clock, register):
    await server.register("slow", enabled=["liveActivity"], liveActivityToken="slow")
    await register()
    gateway.fail_next_calls("slow", Failure.TIMEOUT)

    for count, label in enumerate(["Qualification 33", "Qualification 34"], start=2):
        event.set_status(label, "On field")
        await deliver_webhook(server.client, event, clock())
        await server.services.push.live_displays.update_due_events()
        await wait_until(lambda count=count: len(gateway.states["activity"]) == count)

    assert len(gateway.states["slow"]) == 1


async def test_update_waits_until_due_alerts_are_being_sent(server, event, gateway, clock, register):
    await register(enabled=["liveActivity", "calledToQueue"])
    event.set_status("Qualification 35", "Now queuing")
    await deliver_webhook(server.client, event, clock())
    push = server.services.push

    await push.live_displays.update_due_events()
    assert len(push.call_queue.tasks) == 0
    await server.run_jobs()
    assert list_events(gateway) == ["update", "update"]


async def test_every_batch_of_devices_is_updated(server, gateway, monkeypatch):
    monkeypatch.setattr(live_display_service, "BATCH_SIZE", 2)
    tokens = [f"activity-{index}" for index in range(5)]
    for token in tokens:
        await server.register(token, enabled=["liveActivity"], liveActivityToken=token)

    await server.run_jobs()

    assert gateway.attempt_counts == dict.fromkeys(tokens, 1)
