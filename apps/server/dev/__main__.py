"""The dev entry: `python -m dev`. It creates and migrates its database, and hands in the stand-ins."""

from contextlib import AbstractAsyncContextManager, nullcontext

import uvloop
from pydantic import Field
from starlette.middleware.cors import CORSMiddleware

from dev.databases import create_database_if_missing, migrate_database
from dev.fake_push_gateway import FakePushGateway
from dev.fixture_queue_source import FixtureQueueSource
from queueside.app import create_app
from queueside.process import configure_logging, load_settings, open_nexus_client, serve_app
from queueside.queue_source.protocol import QueueSource
from queueside.settings import HeaderSecret, Settings


class DevSettings(Settings):
    database_url: str = Field(default="postgresql://localhost/queueside_dev", repr=False)
    nexus_api_key: HeaderSecret | None = None
    # Every interface, so that a phone on the same network can connect.
    host: str = "0.0.0.0"


def open_queue_source(settings: DevSettings) -> AbstractAsyncContextManager[QueueSource]:
    if settings.nexus_api_key:
        return open_nexus_client(settings, settings.nexus_api_key)
    return nullcontext(FixtureQueueSource())


async def main() -> None:
    settings = load_settings(DevSettings)
    create_database_if_missing(settings.database_url)
    migrate_database(settings.database_url)
    configure_logging()
    # The gateway delivers nothing, so a developer's phone must be told to raise its own alerts.
    push_gateway = FakePushGateway(is_available=False)
    async with open_queue_source(settings) as queue_source:
        # The browser preview is served from another origin. The app on a phone needs no CORS.
        app = CORSMiddleware(
            create_app(settings, queue_source, push_gateway),
            allow_origins=["*"],
            allow_methods=["*"],
            allow_headers=["*"],
            expose_headers=["ETag", "X-Data-As-Of", "Retry-After"],
        )
        await serve_app(app, settings.host, settings.port)


if __name__ == "__main__":
    uvloop.run(main())
