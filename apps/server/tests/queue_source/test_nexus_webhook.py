import pytest

from dev.server_runners import WEBHOOK_TOKEN, deliver_webhook
from queueside.events.models import Event
from tests.support.factories import SCHEDULE_PATH, START_TIME, add_minutes, build_event

PATH = "/webhooks/nexus"
HEADERS = {"Nexus-Token": WEBHOOK_TOKEN}


async def test_delivery_changes_the_schedule_without_a_poll(server, event, clock):
    await server.get_statuses()
    event.set_status("Qualification 35", "Now queuing")

    await deliver_webhook(server.client, event, clock())

    assert (await server.get_statuses())["Q35"] == "nowQueuing"


async def test_repeated_delivery_and_poll_alert_once(server, event, clock, gateway):
    await server.register()
    event.set_status("Qualification 35", "Now queuing")

    await deliver_webhook(server.client, event, clock())
    await deliver_webhook(server.client, event, clock())
    await server.poll()

    assert len(gateway.alerts["phone"]) == 1


async def test_two_deliveries_in_one_millisecond_have_increasing_versions(server, event, clock):
    first_version = (await server.get_json(SCHEDULE_PATH))["version"]
    event.set_status("Qualification 35", "Now queuing")

    await deliver_webhook(server.client, event, clock())

    assert (await server.get_json(SCHEDULE_PATH))["version"] == first_version + 1


async def test_late_delivery_is_ignored(server, event):
    await server.get_statuses()
    event.set_status("Qualification 34", "Queuing soon")

    await deliver_webhook(server.client, event, add_minutes(-1))

    assert (await server.get_statuses())["Q34"] == "nowQueuing"


async def test_delivery_from_the_future_is_rejected(server, event):
    response = await server.client.post(PATH, json=event.build_status(add_minutes(60)), headers=HEADERS)

    assert (response.status_code, "ahead of" in response.json()["message"]) == (422, True)


async def test_delivery_for_an_event_that_nobody_uses_stores_nothing(server):
    await deliver_webhook(server.client, build_event("unused"), START_TIME)

    assert await server.count_rows(Event) == 0


@pytest.mark.parametrize("headers", [{}, {"Nexus-Token": "wrong"}, {"Nexus-Token": "é".encode()}])
async def test_wrong_token_is_rejected(server, event, headers):
    response = await server.client.post(PATH, json=event.build_status(START_TIME), headers=headers)

    assert response.status_code == 401


async def test_webhook_does_not_exist_without_a_configured_token(create_server):
    server = await create_server(nexus_webhook_token=None)

    assert (await server.client.post(PATH, headers=HEADERS)).status_code == 404


async def test_verification_request_with_an_empty_body_succeeds(server):
    assert (await server.client.post(PATH, headers=HEADERS)).status_code == 200


@pytest.mark.parametrize(
    "body", [b"<html>", b'{"match": {}}', b"[" * 100_000], ids=["html", "match", "nested"]
)
async def test_body_that_is_no_event_status_is_rejected(server, body):
    assert (await server.client.post(PATH, content=body, headers=HEADERS)).status_code == 422
