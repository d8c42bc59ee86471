"""The alert tables.

Neither has a foreign key to `devices`: it would lock thousands of device rows in each snapshot's
transaction, and fail that transaction whenever one of the devices is being deleted.
"""

from datetime import datetime
from uuid import UUID

from sqlalchemy import BigInteger, Identity
from sqlalchemy.orm import Mapped, mapped_column

from queueside.database import Base

NO_TEAM = 0


class RecordedAlert(Base):
    """A deduplication key. `team` is `NO_TEAM` for an event-wide alert."""

    __tablename__ = "recorded_alerts"

    device_id: Mapped[UUID] = mapped_column(primary_key=True)
    event_key: Mapped[str] = mapped_column(primary_key=True)
    item_id: Mapped[str] = mapped_column(primary_key=True)
    team: Mapped[int] = mapped_column(primary_key=True)
    type: Mapped[str] = mapped_column(primary_key=True)


class OutboxAlert(Base):
    """A notification that is not yet accepted. While it is being sent, `due_at` is the end of the lease."""

    __tablename__ = "alert_outbox"

    id: Mapped[int] = mapped_column(BigInteger, Identity(), primary_key=True)
    device_id: Mapped[UUID]
    payload_json: Mapped[str]
    failure_count: Mapped[int] = mapped_column(server_default="0")
    due_at: Mapped[datetime]
