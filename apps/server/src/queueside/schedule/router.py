import re
from typing import Any

from fastapi import APIRouter, Request, Response
from starlette.types import ASGIApp, Receive, Scope, Send

from queueside.errors import document_errors
from queueside.prepared_body import NOT_MODIFIED_RESPONSE
from queueside.schedule.schemas import Schedule
from queueside.schedule.service import ScheduleService

SCHEDULE_PATH_PATTERN = re.compile(r"/events/([^/]+)/schedule")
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
        return snapshot.body.select_response(request)

    return router


def serve_cached_schedules(schedule_service: ScheduleService, http_app: ASGIApp) -> ASGIApp:
    """Answer the route above from memory where possible, and pass every other request to `http_app`.

    These reads are nearly all of the traffic, and routing them costs several times more than answering them.
    """

    async def dispatch_request(scope: Scope, receive: Receive, send: Send) -> None:
        path_match = scope.get("method") == "GET" and SCHEDULE_PATH_PATTERN.fullmatch(scope["path"])
        if path_match and (snapshot := schedule_service.read_current_snapshot(path_match[1])):
            await snapshot.body.select_response(Request(scope))(scope, receive, send)
        else:
            await http_app(scope, receive, send)

    return dispatch_request
