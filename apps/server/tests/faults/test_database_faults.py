import pytest
from psycopg.conninfo import conninfo_to_dict
from sqlalchemy import make_url, text
from sqlalchemy.exc import OperationalError

from dev.server_runners import deliver_webhook, run_server_task, wait_until
from dev.tcp_proxy import TcpProxy
from queueside import background_tasks
from queueside.database import build_libpq_url
from tests.support.factories import EVENT_KEY, SCHEDULE_PATH, build_registration
from tests.support.harness import open_server
from tests.support.socket_client import open_socket


@pytest.fixture
async def proxy(database_url, monkeypatch):
    monkeypatch.setattr(background_tasks, "next_log_times", {})
    target = make_url(database_url)
    database_proxy = TcpProxy(target.host or "localhost", target.port or 5432)
    await database_proxy.start()
    yield database_proxy
    database_proxy.stop()


@pytest.fixture
async def server(database_url, proxy, nexus, gateway, clock):
    url = make_url(database_url).set(host="127.0.0.1", port=proxy.port).render_as_string(hide_password=False)
    async with open_server(url, nexus, gateway, clock) as proxied_server:
        yield proxied_server


@pytest.mark.parametrize("path", ["/events", SCHEDULE_PATH, f"/events/{EVENT_KEY}/teams"])
async def test_reads_continue_from_memory_without_the_database(server, proxy, clock, path):
    expected = await server.get_json(path)

    proxy.stop()
    clock.advance(minutes=10)

    assert await server.get_json(path) == expected


async def test_process_is_live_but_not_ready_without_the_database(server, proxy):
    assert (await server.client.get("/health/ready")).status_code == 200

    proxy.stop()

    assert (await server.client.get("/health/ready")).status_code == 503
    assert (await server.client.get("/health/live")).status_code == 200


async def test_registration_is_503_without_the_database(server, proxy):
    proxy.stop()

    response = await server.client.post("/devices", json=build_registration())

    assert (response.status_code, response.json()["code"]) == (503, "database_unavailable")


async def test_webhook_succeeds_without_the_database_so_that_nexus_keeps_it_enabled(
    server, proxy, event, clock, caplog
):
    proxy.stop()

    await deliver_webhook(server.client, event, clock())

    assert "Dropped a webhook delivery" in caplog.text


async def test_polling_recovers_and_alerts_what_changed_during_the_outage(
    server, proxy, event, gateway, clock, caplog
):
    await server.register()
    async with run_server_task(server.app):
        proxy.stop()
        event.set_status("Qualification 35", "Now queuing")
        clock.advance(seconds=5)
        await wait_until(lambda: "Poll claim failed" in caplog.text)

        await proxy.start()
        await wait_until(lambda: gateway.alerts)

    assert len(gateway.alerts["phone"]) == 1


async def test_change_stored_while_listen_was_down_is_emitted(server, create_server, proxy, event, clock):
    async with run_server_task(server.app) as url, open_socket(url) as socket:
        proxy.stop()
        event.set_status("Qualification 35", "Now queuing")
        await deliver_webhook((await create_server()).client, event, clock())

        await proxy.start()

        assert (await socket.receive())[1]["changes"][0]["newStatus"] == "nowQueuing"


async def test_listen_recovers_after_its_backend_is_terminated(server, create_server, event, clock):
    other_server = await create_server()
    listeners = "FROM pg_stat_activity WHERE datname = current_database() AND query LIKE 'LISTEN%'"

    async def query_listener(column):
        async with other_server.services.sessions() as session:
            return await session.scalar(text(f"SELECT {column} {listeners} ORDER BY backend_start DESC"))

    async with run_server_task(server.app) as url, open_socket(url) as socket:
        await wait_until(lambda: query_listener("pg_terminate_backend(pid, 5000)"))
        await wait_until(lambda: query_listener("pid"))
        event.set_status("Qualification 35", "Now queuing")
        await deliver_webhook(other_server.client, event, clock())

        assert (await socket.receive())[0] == "status"


async def test_alert_sent_just_before_an_outage_is_not_repeated_after_it(
    server, proxy, event, gateway, clock
):
    dispatcher = server.services.push.alert_dispatcher
    await server.register()
    event.set_status("Qualification 35", "Now queuing")
    await deliver_webhook(server.client, event, clock())
    await dispatcher.dispatch_due_alerts()
    proxy.stop()
    await wait_until(lambda: gateway.alerts)
    with pytest.raises(OperationalError):
        await dispatcher.dispatch_due_alerts()

    await proxy.start()
    await server.advance(minutes=1)

    assert len(gateway.alerts["phone"]) == 1


def test_listen_url_keeps_an_escaped_space_in_the_password():
    url = build_libpq_url("postgresql+psycopg://queueside:two%20words@localhost/queueside")

    assert conninfo_to_dict(url)["password"] == "two words"
