"""The wiring of one process's services."""

from datetime import timedelta

from sqlalchemy.ext.asyncio import async_sessionmaker

from queueside.clock import Clock, get_current_time
from queueside.database import create_database_engine
from queueside.events.service import EventService
from queueside.pits.service import PitService
from queueside.push.gateway import PushGateway
from queueside.queue_source.protocol import QueueSource
from queueside.schedule.poller import Poller
from queueside.schedule.service import ScheduleService
from queueside.schedule.snapshot_cache import SnapshotCache
from queueside.schedule.snapshot_writer import SnapshotWriter
from queueside.schedule.socket_server import SocketServer
from queueside.settings import Settings


class Services:
    """Constructing the services opens no connection and starts no task."""

    def __init__(
        self,
        settings: Settings,
        queue_source: QueueSource,
        push_gateway: PushGateway | None,
        clock: Clock = get_current_time,
    ) -> None:
        self.settings = settings
        self.engine = create_database_engine(settings.database_url)
        self.sessions = sessions = async_sessionmaker(self.engine, expire_on_commit=False)

        self.events = EventService(queue_source, sessions, clock)
        self.sockets = SocketServer()
        self.snapshot_cache = SnapshotCache(sessions, clock, on_change=self.sockets.broadcast_changes)
        self.snapshot_writer = SnapshotWriter(sessions, self.snapshot_cache, clock)
        poll_interval = timedelta(seconds=settings.poll_interval_seconds)
        self.poller = Poller(
            queue_source, sessions, self.snapshot_writer, self.snapshot_cache, poll_interval, clock
        )
        self.schedules = ScheduleService(self.events, self.snapshot_cache, self.poller, sessions)
        self.sockets.accept_subscriptions(self.schedules.get_snapshot)
        self.pits = PitService(queue_source, self.events, self.schedules, clock)
