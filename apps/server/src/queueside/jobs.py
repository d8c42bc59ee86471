"""The periodic jobs. Every process runs all of them."""

import asyncio
from collections.abc import AsyncIterator, Awaitable, Callable
from contextlib import asynccontextmanager
from datetime import UTC, datetime, timedelta
from functools import partial
from typing import NamedTuple

from apscheduler.schedulers.asyncio import AsyncIOScheduler

from queueside.background_tasks import BackgroundTasks, run_logging_failure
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
        Job("Live display pass", timedelta(seconds=0.1), push.live_displays.update_due_events),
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
    await cache.reload_snapshots(cache.get_keys())
    cache.evict_idle_events()
    services.pits.evict_idle_events()


def list_task_sets(services: Services) -> list[BackgroundTasks]:
    """Return the sets that hold the tasks that jobs start."""
    push = services.push
    return [services.poller.tasks, *([push.alert_dispatcher.tasks, push.call_queue.tasks] if push else [])]


@asynccontextmanager
async def run_background_jobs(services: Services) -> AsyncIterator[None]:
    # The runs are tracked here because APScheduler's shutdown cancels a running job without waiting.
    job_runs = BackgroundTasks("Job")

    async def start_job(job: Job) -> None:
        if job.name not in job_runs:
            job_runs.start(job.name, run_logging_failure(job.name, job.run()))

    # By default APScheduler drops a run that is more than a second late.
    scheduler = AsyncIOScheduler(timezone=UTC, job_defaults={"misfire_grace_time": None, "coalesce": True})
    for job in list_jobs(services):
        seconds = job.interval.total_seconds()
        scheduler.add_job(start_job, "interval", [job], seconds=seconds, next_run_time=datetime.now(UTC))
    listener = asyncio.create_task(
        listen_for_snapshots(services.settings.database_url, services.snapshot_cache)
    )
    scheduler.start()
    try:
        yield
    finally:
        scheduler.pause()
        listener.cancel()
        await asyncio.wait([listener])
        scheduler.shutdown()
        await job_runs.drain(DRAIN_TIMEOUT_SECONDS)
        await asyncio.gather(*(tasks.drain(DRAIN_TIMEOUT_SECONDS) for tasks in list_task_sets(services)))
        if services.push:
            await run_logging_failure("Alert dispatch", services.push.alert_dispatcher.record_outcomes())
        await services.engine.dispose()
