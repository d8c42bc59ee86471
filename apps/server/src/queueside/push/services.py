"""The wiring of the services that exist only when a push gateway is configured."""

from functools import partial

from sqlalchemy.ext.asyncio import AsyncEngine

from queueside.clock import Clock
from queueside.devices.schemas import DeviceRegistration
from queueside.push.alert_dispatcher import AlertDispatcher
from queueside.push.call_queue import GatewayCallQueue
from queueside.push.delivery import DeliveryFailures
from queueside.push.gateway import PushGateway
from queueside.push.live_display_service import LiveDisplayService


class PushServices:
    def __init__(self, gateway: PushGateway, engine: AsyncEngine, clock: Clock) -> None:
        self._gateway = gateway
        self.failures = DeliveryFailures(engine)
        self.alert_dispatcher = AlertDispatcher(gateway, self.failures, engine, clock)
        self.call_queue = GatewayCallQueue(self.failures, clock)
        self.live_displays = LiveDisplayService(gateway, self.call_queue, engine, clock)

    def is_available(self) -> bool:
        return bool(getattr(self._gateway, "is_available", True))

    def register_device(self, registration: DeviceRegistration) -> None:
        call = partial(self._gateway.register, registration)
        self.call_queue.submit(f"register:{registration.device_id}", registration.push_token, call)
