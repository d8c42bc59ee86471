"""A per-address request limit, counted in this process's memory."""

import math
from collections import Counter
from datetime import timedelta

from queueside.clock import Clock
from queueside.errors import ApiError

WINDOW = timedelta(minutes=1)


class RateLimiter:
    """All addresses share one fixed window, so none is remembered for longer than a minute of traffic."""

    def __init__(self, max_requests_per_minute: int, clock: Clock) -> None:
        self._max_request_count = max_requests_per_minute
        self._clock = clock
        self._window_end = clock()
        self._request_counts: Counter[str] = Counter()

    def count_request(self, address: str) -> None:
        """Raise `ApiError` with status 429 once `address` has exceeded the limit."""
        now = self._clock()
        if now >= self._window_end:
            self._window_end = now + WINDOW
            self._request_counts.clear()
        self._request_counts[address] += 1
        if self._request_counts[address] > self._max_request_count:
            retry_after_seconds = math.ceil((self._window_end - now).total_seconds())
            message = f"This address has exceeded {self._max_request_count} registrations per minute."
            raise ApiError(429, "rate_limited", message, {"Retry-After": str(retry_after_seconds)})
