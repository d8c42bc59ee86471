"""The route that receives Nexus's live event status webhook."""

import logging
import secrets
from typing import Annotated

from fastapi import APIRouter, Header, Request, Response
from pydantic import SecretStr

from queueside.database import DATABASE_ERRORS, describe_database_error
from queueside.errors import ApiError, document_errors
from queueside.queue_source.nexus_event_parser import parse_event_status
from queueside.queue_source.nexus_fields import decode_json
from queueside.queue_source.protocol import QueueSourceError
from queueside.schedule.snapshot_writer import SnapshotWriter

logger = logging.getLogger(__name__)

WEBHOOK_PATH = "/webhooks/nexus"
MAX_WEBHOOK_BODY_BYTES = 1024 * 1024


def create_webhook_router(expected_token: SecretStr | None, snapshot_writer: SnapshotWriter) -> APIRouter:
    router = APIRouter(tags=["webhooks"])

    @router.post(WEBHOOK_PATH, response_class=Response, responses=document_errors(401, 404, 413, 422))
    async def receive_nexus_webhook(request: Request, nexus_token: Annotated[str, Header()] = "") -> None:
        """The body is a Nexus event status, or empty when Nexus verifies the registration."""
        if expected_token is None:
            raise ApiError(404, "not_found", "The webhook is not enabled.")
        if not secrets.compare_digest(nexus_token.encode(), expected_token.get_secret_value().encode()):
            raise ApiError(401, "invalid_token", "The Nexus-Token header is missing or wrong.")
        body = await request.body()
        if body.strip() in (b"", b"{}"):
            return
        try:
            await snapshot_writer.apply_status(parse_event_status(decode_json(body)))
        except QueueSourceError as error:
            logger.warning("Rejected a webhook delivery: %s", error)
            raise ApiError(422, "invalid_request", str(error)) from None
        except DATABASE_ERRORS as error:
            # Nexus never retries and disables a webhook that keeps failing. The next poll has the same data.
            logger.warning("Dropped a webhook delivery: %s", describe_database_error(error))

    return router
