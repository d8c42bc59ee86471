"""The fan-out of live display states to an event's devices."""

import asyncio
from collections.abc import Callable
from datetime import datetime, timedelta
from functools import partial
from typing import NamedTuple
from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncEngine

from queueside.clock import Clock
from queueside.devices.models import Device
from queueside.push.call_queue import GatewayCallQueue
from queueside.push.gateway import PushGateway
from queueside.push.live_display_lifecycle import (
    DisplayDevice,
    DisplayProgress,
    create_content_hasher,
    get_update_token,
    plan_pushes,
)
from queueside.push.live_display_rules import ScheduleIndex, build_content, build_state, index_schedule
from queueside.push.live_display_statements import (
    CLAIM_DUE_EVENT,
    LOCK_DEVICES,
    PROGRESS_ROWS,
    UPDATE_PROGRESS,
)
from queueside.push.schemas import LiveDisplayContent, LiveDisplayEvent, LiveDisplayState, PushToken
from queueside.schedule.schemas import Schedule

# A pass without a new version finds the heartbeats, renewals and new registrations that are due.
MAX_PASS_INTERVAL = timedelta(seconds=30)
# Small enough that one batch holds neither the event loop nor its row locks for long.
BATCH_SIZE = 500
# Device ids are random, so the halves are of equal size. One is computed while the other waits for
# PostgreSQL.
ID_RANGES = [(UUID(int=0), UUID(int=2**127 - 1)), (UUID(int=2**127), UUID(int=2**128 - 1))]
EMPTY_CONTENT = LiveDisplayContent(match=None, teams=[], more_team_count=0)


class DisplayPass(NamedTuple):
    event_key: str
    schedule_index: ScheduleIndex
    hash_content: Callable[[LiveDisplayContent], str]
    data_as_of: datetime


class RunningDisplay(NamedTuple):
    event_key: str
    token: PushToken


def find_running_display(device: Device | None) -> RunningDisplay | None:
    if device is None or not device.is_display_enabled:
        return None
    progress = DisplayProgress(*(getattr(device, name) for name in DisplayProgress._fields))
    token_value = get_update_token(
        DisplayDevice(device.platform, device.push_token, device.push_to_start_token, progress)
    )
    if token_value is None:
        return None
    token = PushToken(platform=device.platform, value=token_value, apns_environment=device.apns_environment)
    return RunningDisplay(device.event_key, token)


class LiveDisplayService:
    def __init__(
        self, gateway: PushGateway, call_queue: GatewayCallQueue, engine: AsyncEngine, clock: Clock
    ) -> None:
        self._gateway = gateway
        self._call_queue = call_queue
        self._engine = engine
        self._clock = clock

    async def update_due_events(self) -> None:
        while claimed_event := await self._claim_due_event():
            schedule, data_as_of = claimed_event
            index = index_schedule(schedule, self._clock())
            display_pass = DisplayPass(schedule.event_key, index, create_content_hasher(index), data_as_of)
            await asyncio.gather(*(self._update_range(display_pass, *id_range) for id_range in ID_RANGES))

    def end_display(self, display: RunningDisplay) -> None:
        self._submit_state(
            display.token, build_state(LiveDisplayEvent.END, display.event_key, EMPTY_CONTENT, self._clock())
        )

    def _submit_state(self, token: PushToken, state: LiveDisplayState) -> None:
        call = partial(self._gateway.update_live_activity, token, state)
        self._call_queue.submit(f"display:{token.value}", token.value, call)

    async def _claim_due_event(self) -> tuple[Schedule, datetime] | None:
        now = self._clock()
        parameters = {"now": now, "pass_cutoff": now - MAX_PASS_INTERVAL}
        async with self._engine.begin() as connection:
            row = (await connection.execute(CLAIM_DUE_EVENT, parameters)).first()
        return (Schedule.model_validate_json(row.schedule_json), row.data_as_of) if row else None

    async def _update_range(self, display_pass: DisplayPass, first_id: UUID, last_id: UUID) -> None:
        next_id: UUID | None = first_id
        while next_id:
            next_id = await self._update_batch(display_pass, next_id, last_id)

    async def _update_batch(self, display_pass: DisplayPass, first_id: UUID, last_id: UUID) -> UUID | None:
        """Update the devices from `first_id` on, and return the first id of the next batch, if any.

        Progress is committed before the pushes are sent, so that no activity is started twice. A crash in
        between loses one update, which the next change or heartbeat replaces.
        """
        event_key, index, hash_content, data_as_of = display_pass
        now = self._clock()
        parameters = {
            "event_key": event_key,
            "first_id": first_id,
            "last_id": last_id,
            "max_count": BATCH_SIZE + 1,
        }
        states: list[tuple[PushToken, LiveDisplayState]] = []
        progress_rows = []
        async with self._engine.begin() as connection:
            rows = (await connection.execute(LOCK_DEVICES, parameters)).all()
            for device_id, followed, primary_team, apns_environment, *columns in rows[:BATCH_SIZE]:
                platform, push_token, push_to_start_token, *progress_values = columns
                device = DisplayDevice(
                    platform, push_token, push_to_start_token, DisplayProgress(*progress_values)
                )
                content = build_content(index, followed, primary_team)
                pushes, progress = plan_pushes(device, index.phase, hash_content(content), data_as_of, now)
                if progress != device.progress:
                    progress_rows.append((device_id, *progress))
                for event, token_value in pushes:
                    token = PushToken(platform=platform, value=token_value, apns_environment=apns_environment)
                    states.append((token, build_state(event, event_key, content, data_as_of)))
            if progress_rows:
                await connection.execute(UPDATE_PROGRESS, PROGRESS_ROWS.bind_rows(progress_rows))

        for token, state in states:
            self._submit_state(token, state)
        return rows[BATCH_SIZE].id if len(rows) > BATCH_SIZE else None
