import asyncio

import pytest

from tests.support.factories import EVENT_KEY, SCHEDULE_PATH, respond_never, respond_with


async def test_events_are_listed_with_their_dates(server):
    assert await server.get_json("/events") == {
        "events": [
            {
                "key": EVENT_KEY,
                "name": f"Event {EVENT_KEY}",
                "startDate": "2027-03-11T18:00:00Z",
                "endDate": "2027-03-14T18:00:00Z",
            }
        ]
    }


async def test_concurrent_readers_share_one_source_request(server, nexus):
    await asyncio.gather(*(server.get_json("/events") for _ in range(20)))

    assert nexus.count_requests("/events") == 1


async def test_list_is_refreshed_after_five_minutes(server, nexus, clock):
    await server.get_json("/events")
    nexus.events.clear()
    clock.advance(minutes=5)

    assert await server.get_json("/events") == {"events": []}


@pytest.mark.parametrize("handler", [respond_with(500), respond_never], ids=["error", "hang"])
async def test_last_good_list_is_served_while_the_source_fails(server, nexus, clock, handler):
    expected = await server.get_json("/events")
    nexus.overrides["*"] = handler
    clock.advance(minutes=5)

    assert await server.get_json("/events") == expected


async def test_list_is_unavailable_when_the_source_has_never_answered(server, nexus):
    nexus.overrides["*"] = respond_with(500)

    response = await server.client.get("/events")

    assert (response.status_code, response.json()["code"]) == (503, "source_unavailable")


async def test_readers_cannot_hasten_the_retry_of_a_failed_list(server, nexus):
    nexus.overrides["*"] = respond_with(500)

    for _ in range(5):
        await server.client.get("/events")

    assert nexus.count_requests("/events") == 1


@pytest.mark.parametrize("key", ["2027none", "%00", "x" * 500], ids=["unlisted", "nul", "long"])
@pytest.mark.parametrize("resource", ["schedule", "teams", "pit-map"])
async def test_unknown_event_is_404_without_a_source_request_for_it(server, nexus, key, resource):
    response = await server.client.get(f"/events/{key}/{resource}")

    assert (response.status_code, response.json()["code"]) == (404, "event_not_found")
    assert set(nexus.request_times) <= {"/events"}


async def test_stored_event_stays_readable_after_it_leaves_the_list(server, create_server, nexus, clock):
    expected = await server.get_json(SCHEDULE_PATH)
    nexus.events.clear()
    clock.advance(days=3)

    assert await (await create_server()).get_json(SCHEDULE_PATH) == expected
