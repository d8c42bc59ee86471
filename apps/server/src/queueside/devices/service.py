"""The storage of device registrations."""

from datetime import datetime
from uuid import UUID

from sqlalchemy import ColumnElement, delete, func, select
from sqlalchemy.ext.asyncio import AsyncSession

from queueside.clock import Clock
from queueside.database import SessionFactory
from queueside.devices.models import Device
from queueside.devices.schemas import DeviceRegistration, Platform, RegistrationResult
from queueside.errors import SourceUnavailableError
from queueside.events.service import EventService
from queueside.push.live_display_lifecycle import RENEWAL_AGE
from queueside.push.live_display_service import find_running_display
from queueside.push.models import RecordedAlert
from queueside.push.schemas import AlertType
from queueside.push.services import PushServices
from queueside.schedule.service import ScheduleService


class DeviceService:
    def __init__(
        self,
        event_service: EventService,
        schedule_service: ScheduleService,
        push: PushServices | None,
        sessions: SessionFactory,
        clock: Clock,
    ) -> None:
        self._event_service = event_service
        self._schedule_service = schedule_service
        self._push = push
        self._sessions = sessions
        self._clock = clock

    async def register_device(self, registration: DeviceRegistration) -> RegistrationResult:
        try:
            # Alerts are differences between snapshots, so the device needs a current one to start from.
            await self._schedule_service.get_snapshot(registration.event_key)
        except SourceUnavailableError:
            await self._event_service.ensure_stored(registration.event_key)

        device_id, push_token = registration.device_id, registration.push_token
        async with self._sessions.begin() as session:
            # Row locks cannot serialize two requests for a row that does not exist yet.
            lock_ids = [func.hashtextextended(name, 0) for name in (str(device_id), push_token) if name]
            await session.execute(select(*map(func.pg_advisory_xact_lock, lock_ids)))
            if push_token:
                await delete_device(session, (Device.push_token == push_token) & (Device.id != device_id))
            previous = await session.get(Device, device_id, with_for_update=True)
            running_display = find_running_display(previous)
            await session.merge(build_device(registration, previous, self._clock()))

        if self._push:
            if running_display and not registration.prefs.live_activity:
                self._push.live_displays.end_display(running_display)
            self._push.register_device(registration)
        return RegistrationResult(push_available=self._push is not None and self._push.is_available())

    async def unregister_device(self, device_id: UUID) -> None:
        async with self._sessions.begin() as session:
            running_display = find_running_display(await delete_device(session, Device.id == device_id))
        if self._push and running_display:
            self._push.live_displays.end_display(running_display)


async def delete_device(session: AsyncSession, condition: ColumnElement[bool]) -> Device | None:
    """Delete and return the one device that meets `condition`. The dispatcher drops its queued alerts."""
    device = await session.scalar(delete(Device).where(condition).returning(Device))
    if device:
        await session.execute(delete(RecordedAlert).where(RecordedAlert.device_id == device.id))
    return device


def build_device(registration: DeviceRegistration, previous: Device | None, now: datetime) -> Device:
    prefs = registration.prefs.model_dump()
    is_display_enabled = registration.prefs.live_activity
    # The app starts the display itself. Only on iOS does the registration show whether it has.
    reports_display = (
        registration.platform is Platform.ANDROID
        or registration.live_activity_token is not None
        or registration.live_activity_started_at is not None
    )
    had_display = (
        previous is not None and previous.event_key == registration.event_key and previous.has_display_started
    )
    return Device(
        id=registration.device_id,
        event_key=registration.event_key,
        platform=registration.platform.value,
        apns_environment=registration.apns_environment and registration.apns_environment.value,
        push_token=registration.push_token,
        live_activity_token=registration.live_activity_token,
        push_to_start_token=registration.push_to_start_token,
        followed=sorted(set(registration.followed)),
        primary_team=registration.primary_team,
        alerted_teams=sorted(set(registration.followed) - set(registration.muted_teams)),
        alert_types=[alert_type.value for alert_type in AlertType if prefs[alert_type]],
        is_display_enabled=is_display_enabled,
        live_activity_started_at=get_activity_start(registration, previous, now),
        has_display_started=is_display_enabled and (reports_display or had_display),
        display_content_hash=None,
        display_updated_at=None,
    )


def get_activity_start(
    registration: DeviceRegistration, previous: Device | None, now: datetime
) -> datetime | None:
    """Without a reported start, an activity is as old as the first registration of its token."""
    if registration.platform is Platform.ANDROID or registration.live_activity_token is None:
        return None
    if registration.live_activity_started_at:
        # The phone's clock can be wrong by any amount.
        return min(max(registration.live_activity_started_at, now - RENEWAL_AGE), now)
    if previous and previous.live_activity_token == registration.live_activity_token:
        return previous.live_activity_started_at
    return now
