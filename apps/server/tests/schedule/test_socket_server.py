import pytest
import websockets

from dev.server_runners import deliver_webhook, run_server_task, wait_until
from queueside.schedule import socket_server
from tests.support.factories import EVENT_KEY, SCHEDULE_PATH, STATUS_PATH, build_announcement, build_event
from tests.support.socket_client import open_socket


@pytest.fixture
async def url(server):
    async with run_server_task(server.app) as server_url:
        yield server_url


async def call_match(server, event, label="Qualification 35"):
    event.set_status(label, "Now queuing")
    await deliver_webhook(server.client, event, server.services.clock())


async def test_one_status_event_lists_every_change_of_a_snapshot(server, url, event, clock):
    async with open_socket(url) as socket:
        event.set_status("Qualification 33", "On field")
        clock.advance(seconds=5)

        assert await socket.receive() == (
            "status",
            {
                "eventKey": EVENT_KEY,
                "version": (await server.get_json(SCHEDULE_PATH))["version"],
                "changes": [
                    {"matchId": "qualification-32", "oldStatus": "onField", "newStatus": "finished"},
                    {"matchId": "qualification-33", "oldStatus": "onDeck", "newStatus": "onField"},
                ],
            },
        )


async def test_new_announcement_is_emitted(server, url, event, clock):
    async with open_socket(url) as socket:
        event.announcements.append(build_announcement("a1", "Driver meeting", clock()))
        await deliver_webhook(server.client, event, clock())

        name, payload = await socket.receive()

    assert (name, payload["id"], payload["text"]) == ("announcement", "a1", "Driver meeting")


async def test_change_stored_by_another_process_is_emitted(url, create_server, event):
    async with open_socket(url) as socket:
        await call_match(await create_server(), event)

        assert (await socket.receive())[1]["changes"][0]["matchId"] == "qualification-35"


async def test_every_batch_of_subscribers_is_reached(server, url, event, monkeypatch):
    monkeypatch.setattr(socket_server, "BROADCAST_BATCH_SIZE", 2)
    async with open_socket(url) as first, open_socket(url) as second, open_socket(url) as third:
        await call_match(server, event)

        assert [(await socket.receive())[0] for socket in (first, second, third)] == ["status"] * 3


async def test_oversized_message_closes_the_connection(url):
    async with open_socket(url) as socket:
        await socket.client.emit("subscribe", "x" * 17_000)

        await wait_until(lambda: not socket.client.connected)


async def test_new_subscription_replaces_the_previous_one(server, url, nexus, event):
    other_event = nexus.events["other"] = build_event("other")
    async with open_socket(url) as socket:
        await socket.subscribe("other")
        await call_match(server, event)
        await call_match(server, other_event)

        assert (await socket.receive())[1]["eventKey"] == "other"


async def test_malformed_messages_leave_the_subscription_in_place(server, url, event):
    async with open_socket(url) as socket:
        for payload in (None, 7, "2027test", {"eventKey": ["x"]}, {"eventKey": "x" * 500}, (1, 2, 3)):
            await socket.client.call("subscribe", payload)
        await socket.client.emit("unknown", {})
        await call_match(server, event)

        assert (await socket.receive())[0] == "status"


@pytest.mark.parametrize("frame", ["", "garbage", "42{", "42[]", "42[{}]", "49", "459-[]", b"\xff"])
async def test_malformed_frame_is_ignored(url, frame, caplog):
    async with websockets.connect(
        f"ws{url[4:]}/socket.io/?EIO=4&transport=websocket", proxy=None
    ) as connection:
        await connection.recv()
        await connection.send("40")
        await connection.recv()

        await connection.send(frame)
        await connection.send('421["subscribe"]')

        assert await connection.recv() == "431[]"
    assert not [record for record in caplog.records if record.levelname == "ERROR"]


async def test_any_origin_can_connect(url):
    async with open_socket(url, headers={"Origin": "http://localhost:8081"}) as socket:
        assert socket.client.connected


async def test_subscriber_keeps_the_event_polled_without_reads(server, url, nexus):
    async with open_socket(url):
        await server.advance(minutes=10)

        await wait_until(lambda: nexus.count_requests(STATUS_PATH) == 2)


async def test_closed_socket_leaves_no_state(server, url):
    socketio_server = server.services.sockets.server
    async with open_socket(url, "2027none"):
        pass

    await wait_until(lambda: not socketio_server.eio.sockets)

    assert (socketio_server.manager.rooms, socketio_server.environ) == ({}, {})
