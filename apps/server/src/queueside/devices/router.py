from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Depends, Path, Request

from queueside.devices.rate_limiter import RateLimiter
from queueside.devices.schemas import DeviceRegistration, RegistrationResult
from queueside.devices.service import DeviceService
from queueside.errors import document_errors


def create_devices_router(device_service: DeviceService, rate_limiter: RateLimiter) -> APIRouter:
    async def limit_rate(request: Request) -> None:
        rate_limiter.count_request(request.client.host if request.client else "")

    router = APIRouter(tags=["devices"], responses=document_errors(422, 503))

    @router.post(
        "/devices", dependencies=[Depends(limit_rate)], responses=document_errors(400, 404, 413, 429)
    )
    async def register_device(registration: DeviceRegistration) -> RegistrationResult:
        return await device_service.register_device(registration)

    @router.delete("/devices/{deviceId}", status_code=204)
    async def delete_device(device_id: Annotated[UUID, Path(alias="deviceId")]) -> None:
        """Succeeds also for an unknown id, so that the response reveals nothing about other devices."""
        await device_service.unregister_device(device_id)

    return router
