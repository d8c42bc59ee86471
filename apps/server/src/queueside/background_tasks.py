"""Background work whose failure is logged and never reaches the caller."""

import asyncio
import logging
import time
from collections.abc import Awaitable

from queueside.database import DATABASE_ERRORS, describe_database_error

logger = logging.getLogger(__name__)

# Jobs run several times a second, so an outage would otherwise flood the log.
DATABASE_ERROR_LOG_INTERVAL_SECONDS = 10
next_log_times: dict[str, float] = {}


async def run_logging_failure(operation_name: str, operation: Awaitable[None]) -> None:
    try:
        await operation
    except DATABASE_ERRORS as error:
        if time.monotonic() >= next_log_times.get(operation_name, 0):
            next_log_times[operation_name] = time.monotonic() + DATABASE_ERROR_LOG_INTERVAL_SECONDS
            logger.warning(
                "%s failed on a database error: %s", operation_name, describe_database_error(error)
            )
    except Exception:
        logger.exception("%s failed", operation_name)


class BackgroundTasks:
    """A set of running tasks, each under a key that is unique while it runs."""

    def __init__(self, operation_name: str) -> None:
        self._operation_name = operation_name
        self._tasks: dict[str, asyncio.Task[None]] = {}

    def __len__(self) -> int:
        return len(self._tasks)

    def __contains__(self, key: str) -> bool:
        return key in self._tasks

    def get_keys(self) -> list[str]:
        return list(self._tasks)

    def start(self, key: str, operation: Awaitable[None]) -> None:
        self._tasks[key] = asyncio.create_task(self._run_operation(key, operation))

    async def wait_for_key(self, key: str, timeout_seconds: float) -> None:
        """Wait for the task of `key`, if any. It keeps running after `timeout_seconds`."""
        if task := self._tasks.get(key):
            await asyncio.wait([task], timeout=timeout_seconds)

    async def wait_for_all(self, timeout_seconds: float) -> None:
        if self._tasks:
            await asyncio.wait(self._tasks.values(), timeout=timeout_seconds)

    async def drain(self, timeout_seconds: float) -> None:
        """Wait for every task, and cancel those still running after `timeout_seconds`."""
        await self.wait_for_all(timeout_seconds)
        if tasks := list(self._tasks.values()):
            for task in tasks:
                task.cancel()
            await asyncio.wait(tasks)

    async def _run_operation(self, key: str, operation: Awaitable[None]) -> None:
        try:
            await run_logging_failure(self._operation_name, operation)
        finally:
            self._tasks.pop(key, None)
