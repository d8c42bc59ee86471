from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Path

from queueside.devices.schemas import DeviceRegistration, RegistrationResult
from queueside.errors import document_errors


def create_devices_router() -> APIRouter:
    router = APIRouter(tags=["devices"], responses=document_errors(422, 503))

    @router.post("/devices", responses=document_errors(400, 404, 413, 429))
    async def register_device(registration: DeviceRegistration) -> RegistrationResult:
        return RegistrationResult(push_available=False)

    @router.delete("/devices/{deviceId}", status_code=204)
    async def delete_device(device_id: Annotated[UUID, Path(alias="deviceId")]) -> None:
        return None

    return router
