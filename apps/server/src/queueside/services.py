"""The wiring of one process's services. Constructing them opens no connection and starts no task."""

from datetime import timedelta

from sqlalchemy.ext.asyncio import async_sessionmaker

from queueside.clock import Clock, get_current_time
from queueside.database import create_database_engine
from queueside.devices.rate_limiter import RateLimiter
from queueside.devices.service import DeviceService
from queueside.events.service import EventService
from queueside.pits.service import PitService
from queueside.push.gateway import PushGateway
from queueside.push.services import PushServices
from queueside.queue_source.protocol import QueueSource
from queueside.schedule.poller import Poller
from queueside.schedule.service import ScheduleService
from queueside.schedule.snapshot_cache import SnapshotCache
from queueside.schedule.snapshot_writer import SnapshotWriter
from queueside.schedule.socket_server import SocketServer
from queueside.settings import Settings


class Services:
    def __init__(
        self,
        settings: Settings,
        queue_source: QueueSource,
        push_gateway: PushGateway | None,
        clock: Clock = get_current_time,
    ) -> None:
        self.settings = settings
        self.clock = clock
        self.engine = create_database_engine(settings.database_url)
        self.sessions = sessions = async_sessionmaker(self.engine, expire_on_commit=False)
        self.push = PushServices(push_gateway, self.engine, clock) if push_gateway else None

        self.events = EventService(queue_source, sessions, clock)
        self.sockets = SocketServer()
        self.snapshot_cache = cache = SnapshotCache(sessions, clock, on_change=self.sockets.broadcast_changes)
        self.snapshot_writer = SnapshotWriter(sessions, cache, clock, has_gateway=self.push is not None)
        poll_interval = timedelta(seconds=settings.poll_interval_seconds)
        self.poller = Poller(queue_source, sessions, self.snapshot_writer, cache, poll_interval, clock)
        self.schedules = ScheduleService(self.events, cache, self.poller, sessions)
        self.sockets.accept_subscriptions(self.schedules.get_snapshot)

        self.pits = PitService(queue_source, self.events, self.schedules, clock)
        self.devices = DeviceService(self.events, self.schedules, self.push, sessions, clock)
        self.registration_limiter = RateLimiter(settings.registrations_per_minute, clock)
