import pytest
from sqlalchemy import select

from dev.fake_push_gateway import Failure
from dev.server_runners import deliver_webhook, wait_until
from queueside.devices.models import Device
from queueside.push import alert_dispatcher, delivery
from queueside.push.gateway import InvalidTokenError
from queueside.push.models import OutboxAlert


@pytest.fixture
def queue_alert(server, event, clock):
    async def call_match(label="Qualification 35"):
        event.set_status(label, "Now queuing")
        await deliver_webhook(server.client, event, clock())

    return call_match


async def run_retries(server):
    for seconds in (0, 1, 2, 10):
        await server.advance(seconds=seconds)


@pytest.mark.parametrize("failure", [Failure.REFUSAL, Failure.TIMEOUT])
async def test_failed_send_is_retried_twice(server, gateway, queue_alert, failure, monkeypatch):
    monkeypatch.setattr(delivery, "CALL_TIMEOUT_SECONDS", 0.05)
    await server.register()
    gateway.fail_next_calls("phone", failure, failure)

    await queue_alert()
    await run_retries(server)

    assert (gateway.attempt_counts["phone"], len(gateway.alerts["phone"])) == (3, 1)


async def test_third_failure_drops_the_alert_but_not_the_next_one(server, gateway, queue_alert):
    await server.register()
    gateway.fail_next_calls("phone", *[Failure.REFUSAL] * 3)
    await queue_alert()
    await run_retries(server)

    await queue_alert("Qualification 36")
    await server.run_jobs()

    assert [alert.item_id for alert in gateway.alerts["phone"]] == ["qualification-36"]
    assert await server.count_rows(OutboxAlert) == 0


async def test_invalid_token_is_cleared_and_not_retried(server, gateway, queue_alert):
    await server.register()
    gateway.fail_next_calls("phone", Failure.INVALID_TOKEN)
    await queue_alert()
    await run_retries(server)

    await queue_alert("Qualification 36")
    await server.run_jobs()

    assert gateway.attempt_counts["phone"] == 1


async def test_clearing_invalid_tokens_does_not_wait_for_a_locked_device(server):
    failures = server.services.push.failures
    for token_value in ("locked", "unlocked"):
        await server.register(token_value)
        failures.record(InvalidTokenError(), token_value)

    async with server.services.sessions.begin() as session:
        await session.execute(select(Device.id).where(Device.push_token == "locked").with_for_update())
        await failures.flush()

        assert set(await session.scalars(select(Device.push_token))) == {"locked", None}


async def test_retry_goes_to_the_devices_new_token(server, gateway, queue_alert):
    await server.register()
    gateway.fail_next_calls("phone", Failure.REFUSAL)
    await queue_alert()
    await server.run_jobs()

    await server.register(pushToken="new-token")
    await server.advance(seconds=1)

    assert list(gateway.alerts) == ["new-token"]


async def test_slow_token_delays_no_other_alert(server, gateway, queue_alert):
    await server.register("slow")
    await server.register("fast")
    gateway.fail_next_calls("slow", Failure.TIMEOUT)
    dispatcher = server.services.push.alert_dispatcher

    for label in ("Qualification 35", "Qualification 36"):
        await queue_alert(label)
        await dispatcher.dispatch_due_alerts()
    await wait_until(lambda: len(gateway.alerts["fast"]) == 2)

    assert len(dispatcher.tasks) == 1


async def test_one_run_sends_more_alerts_than_can_be_in_flight(server, gateway, queue_alert, monkeypatch):
    monkeypatch.setattr(alert_dispatcher, "MAX_CONCURRENT_CALL_COUNT", 2)
    for index in range(5):
        await server.register(f"phone-{index}")

    await queue_alert()
    await server.run_jobs()

    assert gateway.attempt_counts.total() == len(gateway.alerts) == 5


async def test_alert_of_a_crashed_process_is_sent_when_its_lease_ends(
    server, create_server, gateway, queue_alert
):
    await server.register()
    gateway.fail_next_calls("phone", Failure.TIMEOUT)
    await queue_alert()
    await server.services.push.alert_dispatcher.dispatch_due_alerts()
    await wait_until(lambda: gateway.attempt_counts["phone"])
    other_server = await create_server()

    await other_server.advance(seconds=7)
    assert gateway.alerts == {}
    await other_server.advance(seconds=1)
    assert len(gateway.alerts["phone"]) == 1


async def test_crash_between_sending_and_recording_repeats_the_idempotency_key(
    server, create_server, gateway, queue_alert
):
    await server.register()
    await queue_alert()
    await server.services.push.alert_dispatcher.dispatch_due_alerts()
    await wait_until(lambda: gateway.alerts["phone"])

    await (await create_server()).advance(seconds=8)

    first, second = gateway.alerts["phone"]
    assert first.idempotency_key == second.idempotency_key


async def test_alert_that_expired_in_the_outbox_is_dropped(server, gateway, queue_alert):
    await server.register()
    await queue_alert()

    await server.advance(minutes=6)

    assert (gateway.alerts, await server.count_rows(OutboxAlert)) == ({}, 0)
