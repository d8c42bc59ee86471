"""Alerts through the routes, the poller, PostgreSQL and the fake gateway."""

import asyncio

import pytest

from dev.nexus_stand_in import build_match
from dev.server_runners import deliver_webhook
from queueside.push.models import OutboxAlert
from tests.support.factories import add_minutes, build_announcement


@pytest.fixture
def set_status(server, event):
    async def set_status_and_poll(match_number, status):
        event.set_status(f"Qualification {match_number}", status)
        await server.poll()

    return set_status_and_poll


def list_alerts(gateway):
    return [(alert.type, alert.item_id, alert.teams) for alert in gateway.alerts["phone"]]


async def test_acceptance_5_called_team_gets_one_alert_and_none_on_the_next_poll(server, gateway, set_status):
    """acceptance 5: the app is closed, so only the registration keeps the event polled."""
    await server.register()
    await server.advance(minutes=3)

    await set_status(35, "Now queuing")
    await server.poll()

    [alert] = gateway.alerts["phone"]
    assert (alert.title, alert.body) == ("1234: time to queue", "Qualification 35 · red bumpers, station 2")


async def test_reversal_and_restart_do_not_repeat_an_alert(server, create_server, event, gateway, set_status):
    await server.register()
    await set_status(35, "Now queuing")
    await set_status(35, "Queuing soon")

    event.set_status("Qualification 35", "Now queuing")
    await (await create_server()).poll()

    assert list_alerts(gateway) == [("calledToQueue", "qualification-35", [1234])]


async def test_change_during_a_restart_is_alerted(server, create_server, event, gateway):
    await server.register()

    event.set_status("Qualification 35", "Now queuing")
    await (await create_server()).poll()

    assert len(gateway.alerts["phone"]) == 1


async def test_skipped_now_queuing_still_sends_called_alert(server, gateway, set_status):
    await server.register()

    await set_status(36, "On deck")

    assert list_alerts(gateway) == [("calledToQueue", "qualification-36", [1234])]


@pytest.mark.parametrize(
    ("enabled", "expected_type"),
    [(["calledToQueue", "onField"], "onField"), (["calledToQueue"], "calledToQueue")],
)
async def test_jump_to_the_field_sends_one_alert(server, gateway, set_status, enabled, expected_type):
    await server.register(enabled=enabled)

    for status in ("On field", "On deck", "On field"):
        await set_status(35, status)

    assert list_alerts(gateway) == [(expected_type, "qualification-35", [1234])]


async def test_two_followed_teams_in_one_match_share_one_alert(server, gateway, set_status):
    await server.register(followed=[1234, 3504])

    await set_status(35, "Now queuing")

    assert list_alerts(gateway) == [("calledToQueue", "qualification-35", [1234, 3504])]


async def test_team_added_to_a_called_match_is_alerted(server, event, gateway):
    await server.register()

    event.get_match("Qualification 34")["redTeams"][0] = "1234"
    await server.poll()

    assert list_alerts(gateway) == [("calledToQueue", "qualification-34", [1234])]


async def test_replay_of_a_played_match_is_a_new_alert(server, event, gateway, set_status):
    await server.register()
    await set_status(35, "On field")

    replay = build_match("Qualification 35 Replay", add_minutes(20), "Now queuing", redTeams=["1234"])
    event.matches.insert(5, replay)
    await server.poll()

    assert [alert.item_id for alert in gateway.alerts["phone"]] == [
        "qualification-35",
        "qualification-35-replay",
    ]


@pytest.mark.parametrize(
    "fields",
    [{"enabled": ["onField"]}, {"mutedTeams": [1234]}, {"followed": [254]}, {"pushToken": None}],
    ids=["preference off", "muted", "not followed", "no token"],
)
async def test_device_that_did_not_ask_gets_no_alert(server, gateway, set_status, fields):
    await server.register(**fields)

    await set_status(35, "Now queuing")

    assert gateway.attempt_counts == {}


async def test_first_snapshot_sends_nothing(server, event, gateway):
    event.set_status("Qualification 35", "Now queuing")

    await server.register()
    await server.poll()

    assert gateway.alerts == {}


@pytest.mark.parametrize(
    ("label", "alert_type"), [("Lunch", "lunch"), ("Alliance selection", "allianceSelection")]
)
async def test_break_alerts_when_it_starts(server, event, gateway, label, alert_type):
    event.get_match("Qualification 34")["breakAfter"] = label
    event.set_status("Qualification 34", "On field")
    await server.register(enabled=[alert_type], followed=[])

    await server.advance(minutes=20)
    assert gateway.alerts == {}
    await server.advance(minutes=1)
    assert list_alerts(gateway) == [(alert_type, "break-after-qualification-34", [])]


async def test_announcement_text_reaches_the_gateway_unchanged(server, event, gateway, clock):
    text = "Bring 1/2\" bolts 🔩 to {pit admin}'); --\x00"
    await server.register(enabled=["announcements"])

    event.announcements.append(build_announcement("a1", text, clock()))
    await server.poll()

    assert [alert.body for alert in gateway.alerts["phone"]] == [text]


async def test_two_processes_send_each_alert_once(server, create_server, event, gateway, clock):
    names = [f"phone-{index}" for index in range(20)]
    for name in names:
        await server.register(name)
    event.set_status("Qualification 35", "Now queuing")
    await deliver_webhook(server.client, event, clock())

    await asyncio.gather(server.run_jobs(), (await create_server()).run_jobs())

    assert gateway.attempt_counts == dict.fromkeys(names, 1)


async def test_server_without_a_gateway_queues_nothing(create_server, event):
    server = await create_server(gateway=None)
    await server.register()

    event.set_status("Qualification 35", "Now queuing")
    await server.poll()

    assert await server.count_rows(OutboxAlert) == 0
