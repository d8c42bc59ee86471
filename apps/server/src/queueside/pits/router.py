from fastapi import APIRouter, Request, Response

from queueside.errors import document_errors
from queueside.pits.schemas import PitMap, TeamList
from queueside.pits.service import PitService
from queueside.prepared_body import NOT_MODIFIED_RESPONSE


def create_pits_router(pit_service: PitService) -> APIRouter:
    router = APIRouter(tags=["pits"], responses=NOT_MODIFIED_RESPONSE | document_errors(404, 422, 503))

    @router.get("/events/{key}/teams", response_model=TeamList)
    async def list_teams(key: str, request: Request) -> Response:
        return (await pit_service.get_teams_body(key)).select_response(request)

    @router.get("/events/{key}/pit-map", response_model=PitMap)
    async def get_pit_map(key: str, request: Request) -> Response:
        return (await pit_service.get_map_body(key)).select_response(request)

    return router
