import asyncio
from contextlib import aclosing
from datetime import timedelta

import pytest
from aiohttp import web

from dev.nexus_stand_in import API_KEY
from dev.server_runners import find_free_port
from queueside.queue_source.nexus_client import NexusClient, parse_retry_after
from queueside.queue_source.protocol import QueueSourceError
from tests.support.factories import EVENT_KEY, START_TIME, build_event, respond_never, respond_with


@pytest.fixture
async def nexus_client(nexus):
    async with aclosing(NexusClient(nexus.base_url, API_KEY)) as client:
        yield client


async def respond_with_trickle(request):
    response = web.StreamResponse()
    await response.prepare(request)
    while True:
        await response.write(b" ")
        await asyncio.sleep(0.01)


@pytest.mark.parametrize("handler", [respond_never, respond_with_trickle])
async def test_timeout_covers_the_whole_call(nexus, handler):
    nexus.overrides["*"] = handler

    async with aclosing(NexusClient(nexus.base_url, API_KEY, timeout_seconds=0.1)) as client:
        with pytest.raises(QueueSourceError, match=r"timeout after 0\.1 s"):
            await client.fetch_event_status(EVENT_KEY)


async def test_refused_connection_is_a_source_error():
    async with aclosing(NexusClient(f"http://127.0.0.1:{find_free_port()}", API_KEY)) as client:
        with pytest.raises(QueueSourceError, match="ConnectError"):
            await client.fetch_events()


async def test_error_never_quotes_a_response_that_echoes_the_api_key(nexus, nexus_client):
    nexus.overrides["*"] = respond_with(403, text=f"Invalid key {API_KEY}")

    with pytest.raises(QueueSourceError) as error:
        await nexus_client.fetch_events()

    assert str(error.value) == "GET /events: HTTP 403 (check NEXUS_API_KEY)"


async def test_missing_event_list_is_empty(nexus, nexus_client):
    nexus.events.clear()

    assert await nexus_client.fetch_events() == []


async def test_event_key_is_one_path_segment(nexus, nexus_client):
    nexus.events["off season/2?"] = build_event("off season/2?")

    assert (await nexus_client.fetch_event_status("off season/2?")).event_key == "off season/2?"


async def test_response_for_another_event_is_rejected(nexus, nexus_client):
    nexus.overrides["*"] = respond_with(
        body=web.json_response(build_event("other").build_status(START_TIME)).body
    )

    with pytest.raises(QueueSourceError, match="for event 'other'"):
        await nexus_client.fetch_event_status(EVENT_KEY)


@pytest.mark.parametrize(
    ("header", "expected"),
    [
        ("120", timedelta(minutes=2)),
        ("9" * 400, timedelta(hours=1)),
        ("Fri, 01 Jan 2100 00:00:00 GMT", timedelta(hours=1)),
        ("later", None),
        ("", None),
    ],
)
def test_retry_after_is_seconds_or_a_date_and_at_most_an_hour(header, expected):
    assert parse_retry_after(header) == expected
