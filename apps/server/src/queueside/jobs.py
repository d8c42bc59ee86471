"""The periodic jobs. Every process runs all of them."""

import asyncio
from collections.abc import AsyncIterator, Awaitable, Callable
from contextlib import asynccontextmanager
from datetime import UTC, datetime, timedelta
from functools import partial
from typing import NamedTuple

from apscheduler.schedulers.asyncio import AsyncIOScheduler

from queueside.background_tasks import log_failure
from queueside.push.services import PushServices
from queueside.retention import delete_expired_data
from queueside.schedule.snapshot_listener import listen_for_snapshots
from queueside.services import Services

DRAIN_TIMEOUT_SECONDS = 5


class Job(NamedTuple):
    name: str
    interval: timedelta
    run: Callable[[], Awaitable[None]]


def list_jobs(services: Services) -> list[Job]:
    return [
        Job("Cache maintenance", timedelta(seconds=15), partial(maintain_caches, services)),
        Job("End date update", timedelta(hours=1), services.events.update_end_dates),
        Job("Poll claim", timedelta(seconds=0.2), services.poller.start_due_polls),
        Job("Retention", timedelta(hours=1), partial(delete_expired_data, services.sessions, services.clock)),
        *(list_push_jobs(services.push) if services.push else []),
    ]


def list_push_jobs(push: PushServices) -> list[Job]:
    return [
        Job("Alert dispatch", timedelta(seconds=0.1), push.alert_dispatcher.dispatch_due_alerts),
        Job("Live display pass", timedelta(seconds=0.2), push.live_displays.update_due_events),
        Job("Push retry", timedelta(seconds=0.5), push.call_queue.start_due_calls),
        Job("Push failure handling", timedelta(seconds=1), push.failures.flush),
    ]


async def maintain_caches(services: Services) -> None:
    cache = services.snapshot_cache
    for event_key in cache.get_keys():
        if services.sockets.has_subscribers(event_key):
            cache.mark_read(event_key)
    # This covers a LISTEN connection that has died unnoticed. When it raises, nothing is evicted, because
    # memory then holds the only readable copy.
    await cache.reload(cache.get_keys())
    cache.evict_idle_events()
    services.pits.evict_idle_events()


async def run_job(job: Job) -> None:
    with log_failure(job.name):
        await job.run()


async def drain_tasks(services: Services) -> None:
    """Let the running polls and sends finish. The outbox keeps the alerts that were not sent."""
    if push := services.push:
        task_sets = [services.poller.tasks, push.alert_dispatcher.tasks, push.call_queue.tasks]
    else:
        task_sets = [services.poller.tasks]
    await asyncio.gather(*(tasks.drain(DRAIN_TIMEOUT_SECONDS) for tasks in task_sets))
    if push:
        with log_failure("Alert dispatch"):
            await push.alert_dispatcher.record_outcomes()


@asynccontextmanager
async def run_background_jobs(services: Services) -> AsyncIterator[None]:
    # By default APScheduler drops a run that is more than a second late.
    scheduler = AsyncIOScheduler(timezone=UTC, job_defaults={"misfire_grace_time": None, "coalesce": True})
    for job in list_jobs(services):
        scheduler.add_job(
            run_job, "interval", [job], seconds=job.interval.total_seconds(), next_run_time=datetime.now(UTC)
        )
    listener = asyncio.create_task(
        listen_for_snapshots(services.settings.database_url, services.snapshot_cache)
    )
    scheduler.start()
    try:
        yield
    finally:
        scheduler.pause()
        await drain_tasks(services)
        scheduler.shutdown()
        listener.cancel()
        await asyncio.wait([listener])
        await services.engine.dispose()
