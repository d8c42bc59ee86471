"""The production entry as real processes, on the real clock."""

import asyncio

import pytest

from dev.server_runners import build_environment, run_server_process, wait_until
from queueside.clock import get_current_time
from queueside.push.models import OutboxAlert
from tests.support.factories import build_event, build_registration
from tests.support.socket_client import open_socket


@pytest.fixture
def clock():
    return get_current_time


@pytest.fixture
def event():
    return build_event(now=get_current_time())


@pytest.fixture
def alert_log(tmp_path):
    path = tmp_path / "alerts.log"
    path.touch()
    return path


@pytest.fixture
def run_process(database_url, nexus, alert_log):
    environment = build_environment(database_url, nexus.base_url) | {
        "POLL_INTERVAL_SECONDS": "0.2",
        "PUSH_GATEWAY": "tests.support.file_gateway:FileGateway",
        "ALERT_LOG_PATH": str(alert_log),
    }
    return lambda latency_seconds: run_server_process(
        environment | {"SEND_LATENCY_SECONDS": str(latency_seconds)}
    )


async def start_sending_q35(server_process, event, alert_log):
    (await server_process.client.post("/devices", json=build_registration())).raise_for_status()
    event.set_status("Qualification 35", "Now queuing")
    await wait_until(lambda: "started qualification-35" in alert_log.read_text())


def list_sent_alerts(alert_log):
    return sorted(line.removeprefix("sent ") for line in alert_log.read_text().splitlines() if "sent" in line)


async def test_other_process_takes_over_polls_and_alerts_after_sigkill(run_process, event, alert_log):
    async with run_process(latency_seconds=60) as first:
        await start_sending_q35(first, event, alert_log)
        first.process.kill()
    event.set_status("Qualification 36", "Now queuing")

    async with run_process(latency_seconds=0):
        await wait_until(lambda: len(list_sent_alerts(alert_log)) >= 2)

    assert list_sent_alerts(alert_log) == ["qualification-35", "qualification-36"]


async def test_sigterm_finishes_sends_and_exits_with_code_0(run_process, server, event, alert_log, capfd):
    async with run_process(latency_seconds=1) as process, open_socket(process.url):
        await start_sending_q35(process, event, alert_log)

        process.process.terminate()

        assert await asyncio.wait_for(process.process.wait(), timeout=20) == 0
    assert (list_sent_alerts(alert_log), await server.count_rows(OutboxAlert)) == (["qualification-35"], 0)
    assert "Traceback" not in capfd.readouterr().err
