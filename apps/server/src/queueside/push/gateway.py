"""The interface to a push service. The operator supplies its implementation through `PUSH_GATEWAY`."""

from typing import Protocol, runtime_checkable

from queueside.devices.schemas import DeviceRegistration
from queueside.push.schemas import AlertPayload, LiveDisplayState, PushToken


class InvalidTokenError(Exception):
    """The push service has rejected the token permanently."""


@runtime_checkable
class PushGateway(Protocol):
    """Returning means accepted. `InvalidTokenError` clears the token, and other errors are retried twice.

    An implementation may also have the attribute `is_available`. While it is false, `POST /devices` tells
    the app to raise its own alerts.
    """

    async def register(self, device: DeviceRegistration) -> None: ...

    async def send(self, token: PushToken, payload: AlertPayload) -> None: ...

    async def update_live_activity(self, token: PushToken, state: LiveDisplayState) -> None: ...
