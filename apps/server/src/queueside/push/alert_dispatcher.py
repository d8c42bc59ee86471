"""The draining of the alert outbox.

A row is leased, sent and then deleted. If the lease expires between the last two steps, because the process
crashed or could not reach the database, another process repeats that alert with the same idempotency key.
No sequence loses one.
"""

from datetime import datetime, timedelta
from functools import lru_cache, partial

from sqlalchemy import delete, select, update

from queueside.background_tasks import BackgroundTasks
from queueside.clock import Clock
from queueside.database import SessionFactory, bind_rows
from queueside.devices.models import Device
from queueside.push.delivery import (
    CALL_TIMEOUT_SECONDS,
    MAX_CONCURRENT_CALL_COUNT,
    DeliveryFailures,
    attempt_call,
)
from queueside.push.gateway import PushGateway
from queueside.push.models import OutboxAlert
from queueside.push.schemas import AlertPayload, PushToken

LEASE_DURATION = timedelta(seconds=CALL_TIMEOUT_SECONDS + 3)
CAPACITY_WAIT_SECONDS = 0.1


@lru_cache(maxsize=256)
def parse_payload(payload_json: str) -> AlertPayload:
    return AlertPayload.model_validate_json(payload_json)


class AlertDispatcher:
    def __init__(
        self, gateway: PushGateway, failures: DeliveryFailures, sessions: SessionFactory, clock: Clock
    ) -> None:
        self.tasks = BackgroundTasks("Alert send")
        self._gateway = gateway
        self._failures = failures
        self._sessions = sessions
        self._clock = clock
        # The next attempt of each attempted row, by id. None means that the row is to be deleted.
        self._outcomes: dict[int, datetime | None] = {}

    async def dispatch_due_alerts(self) -> None:
        """Start a task for each due alert, so that a slow token delays no other."""
        while True:
            await self.record_outcomes()
            capacity = MAX_CONCURRENT_CALL_COUNT - len(self.tasks)
            if await self._start_sends(capacity) < capacity:
                return
            await self.tasks.wait_for_all(CAPACITY_WAIT_SECONDS)

    async def record_outcomes(self) -> None:
        """Outcomes stay in memory until committed, so this process repeats no alert after an outage."""
        outcomes = dict(self._outcomes)
        if not outcomes:
            return
        async with self._sessions.begin() as session:
            if rows := [(alert_id,) for alert_id, retry_at in outcomes.items() if retry_at is None]:
                finished = bind_rows([OutboxAlert.id], rows)
                await session.execute(delete(OutboxAlert).where(OutboxAlert.id == finished.c.id))
            if retry_rows := [(alert_id, retry_at) for alert_id, retry_at in outcomes.items() if retry_at]:
                failed = bind_rows([OutboxAlert.id, OutboxAlert.due_at], retry_rows)
                await session.execute(
                    update(OutboxAlert)
                    .where(OutboxAlert.id == failed.c.id)
                    .values(due_at=failed.c.due_at, failure_count=OutboxAlert.failure_count + 1)
                )
        for alert_id in outcomes:
            del self._outcomes[alert_id]

    async def _start_sends(self, max_count: int) -> int:
        """Lease at most `max_count` due rows and return their count."""
        now = self._clock()
        due_ids = select(OutboxAlert.id).where(OutboxAlert.due_at <= now).order_by(OutboxAlert.id)
        due = due_ids.limit(max_count).with_for_update(skip_locked=True).cte()
        leased = (
            update(OutboxAlert)
            .where(OutboxAlert.id == due.c.id)
            .values(due_at=now + LEASE_DURATION)
            .returning(
                OutboxAlert.id, OutboxAlert.device_id, OutboxAlert.payload_json, OutboxAlert.failure_count
            )
            .cte()
        )
        query = select(
            leased.c.id,
            leased.c.payload_json,
            leased.c.failure_count,
            Device.event_key,
            Device.platform,
            Device.push_token,
            Device.apns_environment,
        ).outerjoin_from(leased, Device, Device.id == leased.c.device_id)
        async with self._sessions.begin() as session:
            rows = (await session.execute(query.order_by(leased.c.id))).all()

        for alert_id, payload_json, failure_count, event_key, platform, push_token, apns_environment in rows:
            payload = parse_payload(payload_json)
            if str(alert_id) in self.tasks or alert_id in self._outcomes:
                continue
            if push_token and event_key == payload.event_key and payload.expires_at > now:
                token = PushToken(platform=platform, value=push_token, apns_environment=apns_environment)
                self.tasks.start(str(alert_id), self._send_alert(alert_id, token, payload, failure_count))
            else:
                self._outcomes[alert_id] = None
        return len(rows)

    async def _send_alert(
        self, alert_id: int, token: PushToken, payload: AlertPayload, failure_count: int
    ) -> None:
        call = partial(self._gateway.send, token, payload)
        retry_delay = await attempt_call(call, token.value, failure_count, self._failures)
        self._outcomes[alert_id] = self._clock() + retry_delay if retry_delay else None
