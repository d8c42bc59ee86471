from fastapi import APIRouter, Request, Response

from queueside.errors import document_errors
from queueside.events.schemas import EventList
from queueside.events.service import EventService
from queueside.prepared_body import NOT_MODIFIED_RESPONSE


def create_events_router(event_service: EventService) -> APIRouter:
    router = APIRouter(tags=["events"])

    @router.get("/events", response_model=EventList, responses=NOT_MODIFIED_RESPONSE | document_errors(503))
    async def list_events(request: Request) -> Response:
        return (await event_service.get_listing()).body.select_response(request)

    return router
