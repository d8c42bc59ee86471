from typing import Literal

from fastapi import APIRouter
from sqlalchemy import select

from queueside.api_model import ApiModel
from queueside.database import SessionFactory
from queueside.errors import document_errors


class HealthStatus(ApiModel):
    status: Literal["ok"]


def create_health_router(sessions: SessionFactory) -> APIRouter:
    router = APIRouter(tags=["health"])

    @router.get("/health/live")
    async def check_liveness() -> HealthStatus:
        return HealthStatus(status="ok")

    @router.get("/health/ready", responses=document_errors(503))
    async def check_readiness() -> HealthStatus:
        async with sessions() as session:
            await session.execute(select(1))
        return HealthStatus(status="ok")

    return router
