from contextlib import AsyncExitStack

import pytest
from sqlalchemy import NullPool, create_engine

from dev.databases import create_temporary_database
from dev.fake_clock import FakeClock
from dev.fake_push_gateway import FakePushGateway
from dev.nexus_stand_in import NexusStandIn
from queueside.database import Base, build_engine_url
from tests.support.factories import START_TIME, build_event
from tests.support.harness import open_server


@pytest.fixture(scope="session")
def migrated_database_url():
    with create_temporary_database("test") as url:
        yield url


@pytest.fixture
def database_url(migrated_database_url):
    with create_engine(build_engine_url(migrated_database_url), poolclass=NullPool).begin() as connection:
        for table in reversed(Base.metadata.sorted_tables):
            connection.execute(table.delete())
    return migrated_database_url


@pytest.fixture
def clock():
    return FakeClock(START_TIME)


@pytest.fixture
def event():
    return build_event()


@pytest.fixture
async def nexus(clock, event):
    async with NexusStandIn(clock, event).serve() as stand_in:
        yield stand_in


@pytest.fixture
def gateway():
    return FakePushGateway()


@pytest.fixture
async def create_server(database_url, nexus, gateway, clock):
    """Each call returns a server with its own memory, like a second process or a restarted one."""
    async with AsyncExitStack() as stack:

        async def create(gateway=gateway, **setting_values):
            return await stack.enter_async_context(
                open_server(database_url, nexus, gateway, clock, **setting_values)
            )

        yield create


@pytest.fixture
async def server(create_server):
    return await create_server()
