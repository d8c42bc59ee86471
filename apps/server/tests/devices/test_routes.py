import asyncio
import logging

import pytest

from dev.fake_push_gateway import Failure, FakePushGateway
from queueside.devices.models import Device
from queueside.push.models import RecordedAlert
from tests.support.factories import STATUS_PATH, build_event, build_registration, get_device_id, respond_with


async def call_q35(server, event):
    event.set_status("Qualification 35", "Now queuing")
    await server.poll()


@pytest.mark.parametrize(
    ("push_gateway", "expected"),
    [(FakePushGateway(), True), (FakePushGateway(is_available=False), False), (None, False)],
)
async def test_response_says_only_whether_push_is_available(create_server, push_gateway, expected):
    server = await create_server(push_gateway)

    assert await server.register() == {"pushAvailable": expected}


async def test_gateway_receives_the_registration(server, gateway):
    await server.register()
    await server.run_jobs()

    assert [device.push_token for device in gateway.registrations] == ["phone"]


async def test_registration_is_replaced_as_a_whole(server, event, gateway):
    await server.register(mutedTeams=[1234])
    await server.register()

    await call_q35(server, event)

    assert len(gateway.alerts["phone"]) == 1


async def test_changing_event_stops_the_old_events_alerts(server, nexus, event, gateway):
    nexus.events["other"] = build_event("other")
    await server.register()
    await server.register(eventKey="other")

    await call_q35(server, event)

    assert gateway.alerts == {}


async def test_changing_event_drops_a_pending_retry(server, nexus, event, gateway):
    nexus.events["other"] = build_event("other")
    await server.register()
    gateway.fail_next_calls("phone", Failure.REFUSAL)
    await call_q35(server, event)

    await server.register(eventKey="other")
    await server.poll()

    assert gateway.alerts == {}


async def test_same_token_under_a_new_device_id_replaces_the_old_registration(server, event, gateway):
    await server.register("before-reinstall", pushToken="phone")
    await server.register("after-reinstall", pushToken="phone")

    await call_q35(server, event)

    assert (await server.count_rows(Device), len(gateway.alerts["phone"])) == (1, 1)


async def test_concurrent_registrations_of_one_token_leave_one_device(server):
    await asyncio.gather(*(server.register(f"install-{index % 4}", pushToken="phone") for index in range(12)))

    assert await server.count_rows(Device) == 1


async def test_devices_without_a_token_do_not_replace_each_other(server):
    await server.register("first", pushToken=None)
    await server.register("second", pushToken=None)

    assert await server.count_rows(Device) == 2


async def test_deletion_removes_the_device_and_its_deduplication_keys(server, event):
    await server.register()
    await call_q35(server, event)

    response = await server.client.delete(f"/devices/{get_device_id('phone')}")

    assert response.status_code == 204
    assert (await server.count_rows(Device), await server.count_rows(RecordedAlert)) == (0, 0)


async def test_deleting_an_unknown_device_succeeds(server):
    assert (await server.client.delete(f"/devices/{get_device_id('unknown')}")).status_code == 204


async def test_registration_for_an_unknown_event_is_404(server):
    response = await server.client.post("/devices", json=build_registration(eventKey="2027none"))

    assert (response.status_code, await server.count_rows(Device)) == (404, 0)


async def test_registration_succeeds_while_the_events_status_is_unavailable(server, nexus):
    nexus.overrides[STATUS_PATH] = respond_with(500)

    assert await server.register() == {"pushAvailable": True}


@pytest.mark.parametrize(
    ("fields", "expected_text"),
    [
        ({"followed": list(range(1, 102))}, "followed"),
        ({"followed": [0]}, "followed.0"),
        ({"followed": [100_000]}, "followed.0"),
        ({"primaryTeam": 254}, "primaryTeam 254 is not in followed"),
        ({"pushToken": "secret\x00"}, "pushToken"),
        ({"deviceId": "secret"}, "deviceId"),
    ],
)
async def test_invalid_registration_names_the_field_but_not_its_value(server, fields, expected_text):
    response = await server.client.post("/devices", json=build_registration(**fields))

    assert response.status_code == 422
    assert expected_text in response.json()["message"]
    assert "secret" not in response.text


async def test_registration_beyond_the_rate_limit_is_429_until_the_next_minute(create_server, clock):
    server = await create_server(registrations_per_minute=1)
    await server.register()
    clock.advance(seconds=20)

    response = await server.client.post("/devices", json=build_registration())

    assert (response.status_code, response.headers["Retry-After"]) == (429, "40")
    clock.advance(seconds=40)
    assert await server.register() == {"pushAvailable": True}


async def test_log_holds_no_token_or_device_id(server, event, gateway, caplog):
    caplog.set_level(logging.DEBUG, "queueside")
    await server.register("secret-token")
    gateway.fail_next_calls("secret-token", Failure.REFUSAL)

    await call_q35(server, event)

    assert "ConnectionRefusedError" in caplog.text
    assert "secret-token" not in caplog.text
    assert get_device_id("secret-token") not in caplog.text
