import gc

from queueside.pits.service import EventPits
from tests.support.factories import EVENT_KEY


def count_event_pits():
    gc.collect()
    return sum(type(instance) is EventPits for instance in gc.get_objects())


async def test_idle_event_is_evicted_after_an_hour(server):
    initial_count = count_event_pits()
    await server.get_json(f"/events/{EVENT_KEY}/teams")

    await server.advance(minutes=61)

    cache = server.services.snapshot_cache
    assert (cache.get_keys(), cache.get_snapshot(EVENT_KEY), count_event_pits()) == ([], None, initial_count)


async def test_unknown_keys_are_not_remembered(server):
    initial_count = count_event_pits()

    for resource in ("schedule", "teams", "pit-map"):
        await server.client.get(f"/events/unknown-{resource}/{resource}")

    assert (server.services.snapshot_cache.get_keys(), count_event_pits()) == ([], initial_count)
