"""The application factory."""

from typing import Any
from uuid import UUID

from fastapi import FastAPI

from queueside.card_page.router import create_card_page_router
from queueside.devices.schemas import DeviceRegistration, RegistrationResult
from queueside.errors import ErrorBody
from queueside.events.schemas import EventList
from queueside.pits.schemas import PitMap, TeamList
from queueside.schedule.schemas import Schedule


def create_api() -> FastAPI:
    api = FastAPI(title="Queueside", separate_input_output_schemas=False)
    errors: dict[int | str, dict[str, Any]] = {code: {"model": ErrorBody} for code in (404, 422, 503)}
    cached: dict[int | str, dict[str, Any]] = {304: {"description": "Not Modified"}, **errors}

    @api.get("/events", responses=cached)
    async def list_events() -> EventList:
        raise NotImplementedError

    @api.get("/events/{key}/schedule", responses=cached)
    async def get_schedule(key: str) -> Schedule:
        raise NotImplementedError

    @api.get("/events/{key}/teams", responses=cached)
    async def list_teams(key: str) -> TeamList:
        raise NotImplementedError

    @api.get("/events/{key}/pit-map", responses=cached)
    async def get_pit_map(key: str) -> PitMap:
        raise NotImplementedError

    @api.post("/devices", responses=errors)
    async def register_device(registration: DeviceRegistration) -> RegistrationResult:
        raise NotImplementedError

    @api.delete("/devices/{deviceId}", status_code=204, responses=errors)
    async def delete_device(deviceId: UUID) -> None:  # noqa: N803
        raise NotImplementedError

    api.include_router(create_card_page_router())
    return api
