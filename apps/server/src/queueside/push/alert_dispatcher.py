"""The draining of the alert outbox.

A row is leased, sent and then deleted. If the lease expires between the last two steps, because the process
crashed or could not reach the database, another process repeats that alert with the same idempotency key.
No sequence loses one.
"""

from datetime import datetime, timedelta
from functools import lru_cache, partial

from sqlalchemy.ext.asyncio import AsyncEngine

from queueside.background_tasks import BackgroundTasks
from queueside.clock import Clock
from queueside.push.alert_statements import (
    DELETE_FINISHED_ALERTS,
    FINISHED_ROWS,
    LEASE_DUE_ALERTS,
    RETRY_ROWS,
    SCHEDULE_RETRIES,
)
from queueside.push.delivery import (
    CALL_TIMEOUT_SECONDS,
    MAX_CONCURRENT_CALL_COUNT,
    DeliveryFailures,
    attempt_call,
)
from queueside.push.gateway import PushGateway
from queueside.push.schemas import AlertPayload, PushToken

LEASE_DURATION = timedelta(seconds=CALL_TIMEOUT_SECONDS + 3)
# The next batch is leased while this one is in flight.
LEASE_BATCH_SIZE = MAX_CONCURRENT_CALL_COUNT // 2
CAPACITY_WAIT_SECONDS = 0.02


@lru_cache(maxsize=256)
def parse_payload(payload_json: str) -> AlertPayload:
    return AlertPayload.model_validate_json(payload_json)


class AlertDispatcher:
    def __init__(
        self, gateway: PushGateway, failures: DeliveryFailures, engine: AsyncEngine, clock: Clock
    ) -> None:
        self.tasks = BackgroundTasks("Alert send")
        self._gateway = gateway
        self._failures = failures
        self._engine = engine
        self._clock = clock
        # The next attempt of each attempted row, by id. None means that the row is to be deleted.
        self._outcomes: dict[int, datetime | None] = {}

    async def dispatch_due_alerts(self) -> None:
        """Start a task for each due alert, so that a slow token delays no other."""
        while True:
            await self.record_outcomes()
            batch_size = min(LEASE_BATCH_SIZE, MAX_CONCURRENT_CALL_COUNT - len(self.tasks))
            if batch_size == 0:
                await self.tasks.wait_for_all(CAPACITY_WAIT_SECONDS)
            elif await self._start_sends(batch_size) < batch_size:
                return

    async def record_outcomes(self) -> None:
        """Outcomes stay in memory until committed, so this process repeats no alert after an outage."""
        outcomes = dict(self._outcomes)
        if not outcomes:
            return
        async with self._engine.begin() as connection:
            if rows := [(alert_id,) for alert_id, retry_at in outcomes.items() if retry_at is None]:
                await connection.execute(DELETE_FINISHED_ALERTS, FINISHED_ROWS.bind_rows(rows))
            if retry_rows := [(alert_id, retry_at) for alert_id, retry_at in outcomes.items() if retry_at]:
                await connection.execute(SCHEDULE_RETRIES, RETRY_ROWS.bind_rows(retry_rows))
        for alert_id in outcomes:
            del self._outcomes[alert_id]

    async def _start_sends(self, max_count: int) -> int:
        """Lease at most `max_count` due rows and return their count."""
        now = self._clock()
        parameters = {"now": now, "lease_end": now + LEASE_DURATION, "max_count": max_count}
        async with self._engine.begin() as connection:
            rows = (await connection.execute(LEASE_DUE_ALERTS, parameters)).all()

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
