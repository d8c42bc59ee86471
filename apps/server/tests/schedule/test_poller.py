import asyncio
from datetime import timedelta

from tests.support.factories import SCHEDULE_PATH, STATUS_PATH, respond_with


async def count_polls(server, nexus, step_count, step_seconds):
    initial_count = nexus.count_requests(STATUS_PATH)
    for _ in range(step_count):
        await server.advance(seconds=step_seconds)
    return nexus.count_requests(STATUS_PATH) - initial_count


async def test_listed_event_that_nobody_uses_is_not_polled(server, nexus):
    await server.get_json("/events")

    assert await count_polls(server, nexus, 2, 60) == 0


async def test_recently_read_event_is_polled_once_per_interval(server, nexus):
    await server.get_json(SCHEDULE_PATH)

    assert await count_polls(server, nexus, 6, 2.5) == 3


async def test_reads_cause_no_extra_polls(server, nexus):
    for _ in range(20):
        await server.get_json(SCHEDULE_PATH)

    assert nexus.count_requests(STATUS_PATH) == 1


async def test_polling_stops_two_minutes_after_the_last_read(server, nexus):
    await server.get_json(SCHEDULE_PATH)

    assert await count_polls(server, nexus, 5, 60) == 2


async def test_registration_keeps_an_active_event_at_the_full_rate(server, nexus):
    await server.register()
    await server.advance(minutes=3)

    assert await count_polls(server, nexus, 3, 5) == 3


async def test_registered_event_without_an_active_match_is_polled_once_a_minute(server, nexus, event):
    event.matches.clear()
    await server.register()
    await server.advance(minutes=3)

    assert await count_polls(server, nexus, 8, 15) == 2


async def test_two_processes_share_each_poll(server, create_server, nexus, clock):
    other_server = await create_server()
    await server.register()
    clock.advance(seconds=5)

    await asyncio.gather(server.run_jobs(), other_server.run_jobs())

    assert nexus.count_requests(STATUS_PATH) == 2


async def test_failures_double_the_delay_up_to_30_seconds(server, nexus):
    await server.register()
    nexus.overrides[STATUS_PATH] = respond_with(500)

    poll_counts = [await count_polls(server, nexus, 1, 5) for _ in range(14)]

    assert [5 * index for index, count in enumerate(poll_counts) if count] == [0, 5, 15, 35, 65]


async def test_success_resets_the_delay(server, nexus):
    await server.register()
    nexus.overrides[STATUS_PATH] = respond_with(500)
    await count_polls(server, nexus, 3, 30)
    nexus.overrides.clear()
    await server.advance(seconds=30)

    assert await count_polls(server, nexus, 2, 5) == 2


async def test_retry_after_is_honored(server, nexus):
    await server.register()
    nexus.overrides[STATUS_PATH] = respond_with(429, headers={"Retry-After": "120"})
    await server.poll()

    assert await count_polls(server, nexus, 1, 119) == 0
    assert await count_polls(server, nexus, 1, 1) == 1


async def test_event_is_over_12_hours_after_its_end(server, nexus, event, clock):
    await server.register()
    await server.advance(days=1)
    clock.now = event.end_date

    assert await count_polls(server, nexus, 3, 5 * 3600) == 2


async def test_event_that_runs_late_is_polled_while_its_statuses_change(server, nexus, event, clock):
    await server.register()
    clock.now = event.end_date + timedelta(hours=11, minutes=30)
    await server.run_jobs()

    assert await count_polls(server, nexus, 1, 3600) == 1


async def test_extended_event_is_polled_until_its_new_end(server, nexus, event):
    await server.register()
    await server.advance(days=1)
    event.end_date += timedelta(days=1)

    assert await count_polls(server, nexus, 1, 2 * 24 * 3600) == 1
