"""A `PushGateway` that records its calls in memory and delivers nothing."""

import asyncio
import logging
from collections import Counter, defaultdict, deque
from enum import Enum, auto

from queueside.devices.schemas import DeviceRegistration
from queueside.push.gateway import InvalidTokenError
from queueside.push.schemas import AlertPayload, LiveDisplayState, PushToken

logger = logging.getLogger(__name__)


class Failure(Enum):
    REFUSAL = auto()
    TIMEOUT = auto()
    """The call never returns."""
    INVALID_TOKEN = auto()


class FakePushGateway:
    """`alerts` and `states` hold the accepted calls, and `attempt_counts` all calls, by token value."""

    def __init__(self, *, is_available: bool = True, latency_seconds: float = 0) -> None:
        self.is_available = is_available
        self.registrations: list[DeviceRegistration] = []
        self.alerts: defaultdict[str, list[AlertPayload]] = defaultdict(list)
        self.states: defaultdict[str, list[LiveDisplayState]] = defaultdict(list)
        self.attempt_counts: Counter[str] = Counter()
        self._latency_seconds = latency_seconds
        self._failures: dict[str, deque[Failure]] = {}

    def fail_next_calls(self, token_value: str, *failures: Failure) -> None:
        self._failures[token_value] = deque(failures)

    async def register(self, device: DeviceRegistration) -> None:
        self.registrations.append(device)
        logger.info("Would register an %s device for teams %s", device.platform, device.followed)

    async def send(self, token: PushToken, payload: AlertPayload) -> None:
        await self._simulate_call(token)
        self.alerts[token.value].append(payload)
        logger.info("Would send to %s: %r, %r", token.platform, payload.title, payload.body)

    async def update_live_activity(self, token: PushToken, state: LiveDisplayState) -> None:
        await self._simulate_call(token)
        self.states[token.value].append(state)
        logger.info("Would %s the live display on %s: %r", state.event, token.platform, state.content.match)

    async def _simulate_call(self, token: PushToken) -> None:
        self.attempt_counts[token.value] += 1
        await asyncio.sleep(self._latency_seconds)
        if failures := self._failures.get(token.value):
            match failures.popleft():
                case Failure.REFUSAL:
                    raise ConnectionRefusedError(f"Simulated refusal of token {token.value}")
                case Failure.TIMEOUT:
                    await asyncio.Event().wait()
                case Failure.INVALID_TOKEN:
                    raise InvalidTokenError
