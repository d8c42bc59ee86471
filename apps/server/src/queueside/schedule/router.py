from typing import Any

from fastapi import APIRouter, Request, Response

from queueside.errors import document_errors
from queueside.prepared_body import NOT_MODIFIED_RESPONSE
from queueside.schedule.schemas import Schedule
from queueside.schedule.service import ScheduleService

DATA_AGE_HEADERS: dict[str, Any] = {
    "headers": {
        "X-Data-As-Of": {
            "description": "The instant of the last good source response.",
            "schema": {"type": "string", "format": "date-time"},
        }
    }
}


def create_schedule_router(schedule_service: ScheduleService) -> APIRouter:
    router = APIRouter(tags=["schedule"])

    @router.get(
        "/events/{key}/schedule",
        response_model=Schedule,
        responses={
            200: DATA_AGE_HEADERS,
            304: NOT_MODIFIED_RESPONSE[304] | DATA_AGE_HEADERS,
            **document_errors(404, 422, 503),
        },
    )
    async def get_schedule(key: str, request: Request) -> Response:
        snapshot = await schedule_service.get_snapshot(key)
        return snapshot.body.build_response(request, snapshot.headers)

    return router
