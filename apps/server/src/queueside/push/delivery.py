"""One attempt at a gateway call, and the handling of its failure."""

import asyncio
import logging
from collections import Counter
from collections.abc import Awaitable, Callable
from datetime import timedelta

from sqlalchemy import ARRAY, Text, any_, literal, select, update
from sqlalchemy.ext.asyncio import AsyncEngine

from queueside.devices.models import Device
from queueside.push.gateway import InvalidTokenError

logger = logging.getLogger(__name__)

GatewayCall = Callable[[], Awaitable[None]]

# Three attempts that all time out, with the two delays between them, take 18 s.
CALL_TIMEOUT_SECONDS = 5
RETRY_DELAYS = (timedelta(seconds=1), timedelta(seconds=2))
MAX_CONCURRENT_CALL_COUNT = 1000


class DeliveryFailures:
    """Collects failures, so that thousands of them cost one log line and one transaction."""

    def __init__(self, engine: AsyncEngine) -> None:
        self._engine = engine
        self._invalid_tokens: set[str] = set()
        self._error_counts: Counter[str] = Counter()

    def record(self, error: Exception, token_value: str | None) -> None:
        # Only the type is kept: an adapter's message can quote the token, as an APNs URL does.
        self._error_counts[type(error).__name__] += 1
        if token_value and isinstance(error, InvalidTokenError):
            self._invalid_tokens.add(token_value)

    async def flush(self) -> None:
        if self._error_counts:
            logger.warning("Push gateway calls failed: %s", dict(self._error_counts))
            self._error_counts.clear()
        if token_values := list(self._invalid_tokens):
            async with self._engine.begin() as connection:
                for column in (Device.push_token, Device.live_activity_token, Device.push_to_start_token):
                    is_invalid = column == any_(literal(token_values, ARRAY(Text)))
                    # Waiting for a row could deadlock with a fan-out. The next call reports a skipped token.
                    device_ids = select(Device.id).where(is_invalid).with_for_update(skip_locked=True)
                    await connection.execute(
                        update(Device).where(Device.id.in_(device_ids)).values({column: None})
                    )
            self._invalid_tokens.difference_update(token_values)


async def attempt_call(
    call: GatewayCall, token_value: str | None, failure_count: int, failures: DeliveryFailures
) -> timedelta | None:
    """Return the delay before the next attempt, or None if the call was accepted or is to be dropped."""
    try:
        async with asyncio.timeout(CALL_TIMEOUT_SECONDS):
            await call()
    except Exception as error:
        failures.record(error, token_value)
        if not isinstance(error, InvalidTokenError) and failure_count < len(RETRY_DELAYS):
            return RETRY_DELAYS[failure_count]
    return None
