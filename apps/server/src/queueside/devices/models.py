"""The stored registration of a device."""

from datetime import datetime
from uuid import UUID

from sqlalchemy import ForeignKey, Integer, Text
from sqlalchemy.dialects.postgresql import ARRAY
from sqlalchemy.orm import Mapped, mapped_column

from queueside.database import Base
from queueside.events.models import Event


class Device(Base):
    __tablename__ = "devices"

    id: Mapped[UUID] = mapped_column(primary_key=True)
    event_key: Mapped[str] = mapped_column(ForeignKey(Event.key), index=True)
    platform: Mapped[str]
    apns_environment: Mapped[str | None]
    push_token: Mapped[str | None] = mapped_column(unique=True)
    push_to_start_token: Mapped[str | None]
    followed: Mapped[list[int]] = mapped_column(ARRAY(Integer))
    primary_team: Mapped[int | None]

    # `alerted_teams` are the followed teams that are not muted.
    alerted_teams: Mapped[list[int]] = mapped_column(ARRAY(Integer))
    alert_types: Mapped[list[str]] = mapped_column(ARRAY(Text))
    is_display_enabled: Mapped[bool]

    # The fields of `DisplayProgress`.
    live_activity_token: Mapped[str | None]
    live_activity_started_at: Mapped[datetime | None]
    has_display_started: Mapped[bool]
    display_content_hash: Mapped[str | None]
    display_updated_at: Mapped[datetime | None]
