import asyncio

import pytest

from dev.nexus_stand_in import to_epoch_ms
from tests.support.factories import EVENT_KEY, SCHEDULE_PATH, START_TIME, STATUS_PATH, respond_with


async def get_version(server):
    return (await server.get_json(SCHEDULE_PATH))["version"]


async def test_first_read_returns_the_derived_schedule(server):
    schedule = await server.get_json(SCHEDULE_PATH)

    assert (schedule["eventKey"], schedule["version"]) == (EVENT_KEY, to_epoch_ms(START_TIME))
    assert schedule["items"][4] == {
        "id": "qualification-35",
        "eventKey": EVENT_KEY,
        "kind": "match",
        "label": "Qualification 35",
        "shortLabel": "Q35",
        "redTeams": [3501, 1234, 3503],
        "blueTeams": [3504, 3505, 3506],
        "status": "queuingSoon",
        "estQueueTime": "2027-03-12T18:04:00Z",
        "estOnDeckTime": "2027-03-12T18:12:00Z",
        "estOnFieldTime": "2027-03-12T18:20:00Z",
        "estStartTime": "2027-03-12T18:24:00Z",
        "estEndTime": None,
        "scheduledStartTime": None,
        "replayOf": None,
    }


async def test_acceptance_3_status_change_is_served_after_the_next_poll(server, event):
    """Server side of acceptance 3."""
    await server.get_statuses()
    event.set_status("Qualification 35", "Now queuing")

    await server.poll()

    assert (await server.get_statuses())["Q35"] == "nowQueuing"


async def test_unchanged_schedule_is_304_with_the_new_data_age(server):
    etag = (await server.client.get(SCHEDULE_PATH)).headers["ETag"]
    await server.poll()

    response = await server.client.get(SCHEDULE_PATH, headers={"If-None-Match": etag})

    assert (response.status_code, response.headers["X-Data-As-Of"]) == (304, "2027-03-12T18:00:05.000Z")


async def test_changed_schedule_does_not_match_the_old_etag(server, event):
    etag = (await server.client.get(SCHEDULE_PATH)).headers["ETag"]
    event.set_status("Qualification 35", "Now queuing")
    await server.poll()

    assert (await server.client.get(SCHEDULE_PATH, headers={"If-None-Match": etag})).status_code == 200


async def test_every_process_serves_the_same_etag(server, create_server):
    first, second = [await each.client.get(SCHEDULE_PATH) for each in (server, await create_server())]

    assert first.headers["ETag"] == second.headers["ETag"]


@pytest.mark.parametrize(
    ("accepted", "expected"),
    [("br, gzip", "gzip"), ("gzip;q=0.5", "gzip"), ("gzip;q=0", None), ("identity", None)],
)
async def test_body_is_compressed_only_when_the_client_accepts_it(server, accepted, expected):
    response = await server.client.get(SCHEDULE_PATH, headers={"Accept-Encoding": accepted})

    assert (response.headers.get("Content-Encoding"), response.json()["eventKey"]) == (expected, EVENT_KEY)


@pytest.mark.parametrize(
    ("delay_seconds", "expected_wait_seconds"), [(300, 60), (20, 90)], ids=["jump", "drift"]
)
async def test_change_in_estimates_alone_waits(server, event, delay_seconds, expected_wait_seconds):
    first_version = await get_version(server)
    event.get_match("Qualification 40")["times"]["estimatedStartTime"] += delay_seconds * 1000

    await server.advance(seconds=expected_wait_seconds - 5)
    assert await get_version(server) == first_version
    await server.advance(seconds=5)
    assert await get_version(server) == first_version + expected_wait_seconds * 1000


async def test_team_substitution_is_a_new_version_at_once(server, event):
    first_version = await get_version(server)
    event.get_match("Qualification 40")["redTeams"][0] = "1234"

    await server.poll()

    assert await get_version(server) > first_version


async def test_concurrent_first_reads_in_two_processes_share_one_source_request(server, create_server, nexus):
    servers = [server, await create_server()] * 10

    await asyncio.gather(*(each.get_json(SCHEDULE_PATH) for each in servers))

    assert nexus.count_requests(STATUS_PATH) == 1


async def test_first_read_after_an_idle_period_is_current(server, event):
    await server.get_statuses()
    await server.advance(minutes=10)
    event.set_status("Qualification 35", "Now queuing")

    assert (await server.get_statuses())["Q35"] == "nowQueuing"


async def test_schedule_is_unavailable_when_the_source_fails_and_nothing_is_stored(server, nexus):
    nexus.overrides[STATUS_PATH] = respond_with(500)

    response = await server.client.get(SCHEDULE_PATH)

    assert (response.status_code, response.json()["code"]) == (503, "source_unavailable")


async def test_stored_schedule_is_served_after_a_restart_while_the_source_fails(
    server, create_server, nexus, clock
):
    expected = await server.get_json(SCHEDULE_PATH)
    nexus.overrides["*"] = respond_with(500)
    clock.advance(minutes=10)

    assert await (await create_server()).get_json(SCHEDULE_PATH) == expected
