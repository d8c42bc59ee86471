"""The source of the current time, which tests replace."""

from collections.abc import Callable
from datetime import UTC, datetime

Clock = Callable[[], datetime]


def get_current_time() -> datetime:
    return datetime.now(UTC)
