"""The application factory."""

from importlib.metadata import version

from fastapi import FastAPI
from starlette.types import ASGIApp

from queueside.body_limit import BodyLimitMiddleware
from queueside.card_page.router import create_card_page_router
from queueside.devices.router import create_devices_router
from queueside.errors import add_error_handlers
from queueside.events.router import create_events_router
from queueside.health.router import create_health_router
from queueside.jobs import run_background_jobs
from queueside.pits.router import create_pits_router
from queueside.push.gateway import PushGateway
from queueside.queue_source.nexus_webhook import MAX_WEBHOOK_BODY_BYTES, WEBHOOK_PATH, create_webhook_router
from queueside.queue_source.protocol import QueueSource
from queueside.schedule.router import create_schedule_router, serve_cached_schedules
from queueside.services import Services
from queueside.settings import Settings

MAX_BODY_BYTES = 16 * 1024


def create_app(settings: Settings, queue_source: QueueSource, push_gateway: PushGateway | None) -> ASGIApp:
    return create_asgi_app(Services(settings, queue_source, push_gateway))


def create_asgi_app(services: Services) -> ASGIApp:
    return serve_cached_schedules(services.schedules, services.sockets.wrap_app(create_http_api(services)))


def create_http_api(services: Services) -> FastAPI:
    api = FastAPI(
        title="Queueside",
        version=version("queueside"),
        lifespan=lambda _api: run_background_jobs(services),
        openapi_url=None,
        separate_input_output_schemas=False,
        generate_unique_id_function=lambda route: route.name,
        telemetry={"tracing": False, "metrics": False, "logs": False},
    )
    add_error_handlers(api)
    api.add_middleware(
        BodyLimitMiddleware,
        default_max_bytes=MAX_BODY_BYTES,
        max_bytes_by_path={WEBHOOK_PATH: MAX_WEBHOOK_BODY_BYTES},
    )
    api.include_router(create_schedule_router(services.schedules))
    api.include_router(create_pits_router(services.pits))
    api.include_router(create_events_router(services.events))
    api.include_router(create_devices_router(services.devices, services.registration_limiter))
    api.include_router(create_webhook_router(services.settings.nexus_webhook_token, services.snapshot_writer))
    api.include_router(create_health_router(services.sessions))
    api.include_router(create_card_page_router())
    return api
