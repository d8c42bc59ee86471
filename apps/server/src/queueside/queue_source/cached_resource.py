"""An in-memory copy of one source resource."""

import asyncio
import logging
from collections.abc import Awaitable, Callable
from datetime import timedelta
from typing import Generic, TypeVar

from queueside.clock import Clock
from queueside.queue_source.protocol import QueueSourceError

logger = logging.getLogger(__name__)

ValueT = TypeVar("ValueT")

RETRY_DELAY = timedelta(seconds=15)
REFRESH_WAIT_SECONDS = 1


class CachedResource(Generic[ValueT]):
    """Calls `fetch` at most once per `max_age`, however many callers ask, and keeps the last good value.

    `revision` counts the successful fetches, so `value` is still the initial one while it is 0.
    """

    def __init__(
        self, fetch: Callable[[], Awaitable[ValueT]], initial_value: ValueT, max_age: timedelta, clock: Clock
    ) -> None:
        self.value = initial_value
        self.revision = 0
        self._fetch = fetch
        self._max_age = max_age
        self._clock = clock
        self._next_fetch_at = clock()
        self._fetch_task: asyncio.Task[None] | None = None

    def is_due(self) -> bool:
        """Stays true while a fetch is running."""
        return self._clock() >= self._next_fetch_at

    async def refresh_if_due(self) -> None:
        """Wait for the first value without limit, and for a later one only briefly."""
        if self._fetch_task is None and self.is_due():
            self._fetch_task = asyncio.create_task(self._refresh_value())
        if self._fetch_task:
            await asyncio.wait([self._fetch_task], timeout=REFRESH_WAIT_SECONDS if self.revision else None)

    async def _refresh_value(self) -> None:
        delay = RETRY_DELAY
        try:
            self.value = await self._fetch()
            self.revision += 1
            delay = self._max_age
        except QueueSourceError as error:
            logger.warning("Source request failed: %s", error)
            delay = max(RETRY_DELAY, error.retry_after or RETRY_DELAY)
        finally:
            self._next_fetch_at = self._clock() + delay
            self._fetch_task = None
