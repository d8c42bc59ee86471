"""The stored state of an event that a client has asked for."""

from datetime import datetime

from sqlalchemy import BigInteger
from sqlalchemy.orm import Mapped, mapped_column

from queueside.database import Base


class Event(Base):
    __tablename__ = "events"

    key: Mapped[str] = mapped_column(primary_key=True)
    end_date: Mapped[datetime]

    # The snapshot. The nullable columns are set together, by the first good source response.
    schedule_json: Mapped[str | None]
    version: Mapped[int | None] = mapped_column(BigInteger)
    data_as_of: Mapped[datetime | None]
    status_changed_at: Mapped[datetime | None]
    has_active_match: Mapped[bool] = mapped_column(default=False)

    # The poll schedule, which all processes share.
    poll_started_at: Mapped[datetime | None]
    failure_count: Mapped[int] = mapped_column(default=0)
    retry_at: Mapped[datetime | None]

    # The last pass over the event's live displays, which all processes share.
    display_version: Mapped[int | None] = mapped_column(BigInteger)
    display_pass_at: Mapped[datetime | None]
