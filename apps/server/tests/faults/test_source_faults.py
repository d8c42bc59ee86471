import json

import pytest

from dev.nexus_stand_in import API_KEY
from dev.server_runners import wait_until
from tests.support.factories import (
    SCHEDULE_PATH,
    STATUS_PATH,
    add_minutes,
    build_announcement,
    build_event,
    build_status,
    respond_never,
    respond_with,
)

faults = pytest.mark.parametrize(
    ("handler", "expected_cause"),
    [
        pytest.param(respond_with(429), "HTTP 429", id="429"),
        pytest.param(respond_with(500), "HTTP 500", id="500"),
        pytest.param(respond_with(403, text=API_KEY), "HTTP 403", id="403"),
        pytest.param(respond_with(404), "HTTP 404", id="404"),
        pytest.param(respond_with(text="<html>Maintenance</html>"), "not JSON", id="html"),
        pytest.param(respond_with(text="{}"), "Not an event status", id="other json"),
        pytest.param(respond_with(text=json.dumps(build_status(now=add_minutes(-1)))), "older", id="older"),
        pytest.param(respond_with(text=json.dumps(build_status(now=add_minutes(60)))), "ahead", id="future"),
    ],
)


@faults
async def test_bad_response_keeps_the_snapshot_and_its_age_and_is_logged(
    server, nexus, caplog, handler, expected_cause
):
    caplog.set_level("INFO", "queueside")
    expected = await server.client.get(SCHEDULE_PATH)
    nexus.overrides[STATUS_PATH] = handler

    await server.poll()

    response = await server.client.get(SCHEDULE_PATH)
    assert (response.json(), response.headers["X-Data-As-Of"]) == (
        expected.json(),
        expected.headers["X-Data-As-Of"],
    )
    assert expected_cause in caplog.text
    assert API_KEY not in caplog.text


@faults
async def test_polling_continues_after_a_bad_response(server, nexus, event, handler, expected_cause):
    await server.get_statuses()
    nexus.overrides[STATUS_PATH] = handler
    await server.poll()

    nexus.overrides.clear()
    event.set_status("Qualification 35", "Now queuing")
    await server.poll()

    assert (await server.get_statuses())["Q35"] == "nowQueuing"


async def test_event_that_hangs_delays_no_other(server, nexus, clock):
    nexus.events["other"] = build_event("other")
    await server.get_json(SCHEDULE_PATH)
    await server.get_json("/events/other/schedule")
    nexus.overrides[STATUS_PATH] = respond_never
    poller = server.services.poller

    for _ in range(3):
        clock.advance(seconds=5)
        await poller.start_due_polls()
        await wait_until(lambda: "other" not in poller.tasks)

    assert (nexus.count_requests(STATUS_PATH), nexus.count_requests("/event/other")) == (2, 4)


async def test_recovery_from_a_40_minute_outage_sends_only_current_alerts(
    server, nexus, event, gateway, clock
):
    await server.register(
        enabled=["calledToQueue", "onField", "lunch", "announcements"], followed=[1234, 3901]
    )
    nexus.overrides["*"] = respond_with(500)
    await server.advance(minutes=40)
    for number in range(33, 38):
        event.set_status(f"Qualification {number}", "On field")
    event.set_status("Qualification 39", "Now queuing")
    event.get_match("Qualification 34")["breakAfter"] = "Lunch"
    event.announcements.append(build_announcement("a1", "Posted during the outage", add_minutes(5)))

    nexus.overrides.clear()
    await server.poll()

    assert [(alert.type, alert.item_id) for alert in gateway.alerts["phone"]] == [
        ("calledToQueue", "qualification-39")
    ]
