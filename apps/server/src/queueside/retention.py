"""The deletion of data that belongs to ended events."""

from datetime import timedelta

from sqlalchemy import delete, select

from queueside.clock import Clock
from queueside.database import SessionFactory
from queueside.devices.models import Device
from queueside.events.models import Event
from queueside.push.models import OutboxAlert, RecordedAlert

# One day short of the promised seven, which leaves time for an outage.
DEVICE_RETENTION = timedelta(days=6)
SCHEDULE_RETENTION = timedelta(days=90)
# Every alert has expired by then. Only a server whose gateway was removed still has such rows.
OUTBOX_RETENTION = timedelta(hours=1)


async def delete_expired_data(sessions: SessionFactory, clock: Clock) -> None:
    now = clock()
    ended_keys = select(Event.key).where(Event.end_date <= now - DEVICE_RETENTION)
    for statement in (
        delete(Device).where(Device.event_key.in_(ended_keys)),
        delete(RecordedAlert).where(RecordedAlert.event_key.in_(ended_keys)),
        delete(OutboxAlert).where(OutboxAlert.due_at <= now - OUTBOX_RETENTION),
        delete(Event).where(Event.end_date <= now - SCHEDULE_RETENTION),
    ):
        async with sessions.begin() as session:
            await session.execute(statement)
