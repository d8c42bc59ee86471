"""Gateway calls of which only the latest matters. They are retried from memory, not through the outbox."""

import asyncio
from dataclasses import dataclass
from datetime import datetime

from queueside.background_tasks import BackgroundTasks
from queueside.clock import Clock
from queueside.push.delivery import MAX_CONCURRENT_CALL_COUNT, DeliveryFailures, GatewayCall, attempt_call


@dataclass
class PendingCall:
    token_value: str | None
    call: GatewayCall
    due_at: datetime
    failure_count: int = 0


class GatewayCallQueue:
    """Runs the calls of one key one at a time. A new call replaces the key's waiting call or retry."""

    def __init__(self, failures: DeliveryFailures, clock: Clock) -> None:
        self.tasks = BackgroundTasks("Gateway call")
        self._failures = failures
        self._clock = clock
        self._pending_calls: dict[str, PendingCall] = {}
        self._semaphore = asyncio.Semaphore(MAX_CONCURRENT_CALL_COUNT)

    def submit(self, key: str, token_value: str | None, call: GatewayCall) -> None:
        self._pending_calls[key] = PendingCall(token_value, call, self._clock())
        self._start_attempt(key)

    async def start_due_calls(self) -> None:
        now = self._clock()
        for key, pending in self._pending_calls.items():
            if pending.due_at <= now:
                self._start_attempt(key)

    def _start_attempt(self, key: str) -> None:
        if key not in self.tasks:
            self.tasks.start(key, self._run_attempt(key))

    async def _run_attempt(self, key: str) -> None:
        async with self._semaphore:
            pending = self._pending_calls[key]
            delay = await attempt_call(
                pending.call, pending.token_value, pending.failure_count, self._failures
            )
        if delay:
            pending.failure_count += 1
            pending.due_at = self._clock() + delay
        elif self._pending_calls[key] is pending:
            del self._pending_calls[key]
