"""A server whose clock and jobs the test drives, on the real database and the Nexus stand-in."""

from contextlib import aclosing, asynccontextmanager

import httpx
from sqlalchemy import func, select

from dev.nexus_stand_in import API_KEY
from dev.server_runners import WEBHOOK_TOKEN
from queueside.app import create_asgi_app
from queueside.jobs import list_jobs, list_task_sets
from queueside.queue_source.nexus_client import NexusClient
from queueside.services import Services
from queueside.settings import Settings
from tests.support.factories import SCHEDULE_PATH, build_registration

TASK_TIMEOUT_SECONDS = 20
POLL_INTERVAL_SECONDS = 5


class ServerHarness:
    def __init__(self, services):
        self.services = services
        self.app = create_asgi_app(services)
        self.client = httpx.AsyncClient(transport=httpx.ASGITransport(self.app), base_url="http://server")

    async def run_jobs(self):
        """Run every job once, and wait for the tasks that it starts."""
        for job in list_jobs(self.services):
            await job.run()
            for tasks in list_task_sets(self.services):
                await tasks.wait_for_all(TASK_TIMEOUT_SECONDS)
        if push := self.services.push:
            await push.alert_dispatcher.record_outcomes()

    async def advance(self, **duration):
        self.services.clock.advance(**duration)
        await self.run_jobs()

    async def poll(self):
        await self.advance(seconds=POLL_INTERVAL_SECONDS)

    async def get_json(self, path):
        return (await self.client.get(path)).raise_for_status().json()

    async def get_statuses(self):
        return {item["shortLabel"]: item["status"] for item in (await self.get_json(SCHEDULE_PATH))["items"]}

    async def register(self, *arguments, **fields):
        response = await self.client.post("/devices", json=build_registration(*arguments, **fields))
        return response.raise_for_status().json()

    async def count_rows(self, model):
        async with self.services.sessions() as session:
            return await session.scalar(select(func.count()).select_from(model))


@asynccontextmanager
async def open_server(database_url, nexus, gateway, clock, **setting_values):
    defaults = {"nexus_webhook_token": WEBHOOK_TOKEN, "poll_interval_seconds": POLL_INTERVAL_SECONDS}
    settings = Settings(database_url=database_url, **defaults | setting_values)
    async with aclosing(NexusClient(nexus.base_url, API_KEY)) as queue_source:
        services = Services(settings, queue_source, gateway, clock)
        try:
            yield ServerHarness(services)
        finally:
            for tasks in list_task_sets(services):
                await tasks.drain(0)
            await services.engine.dispose()
