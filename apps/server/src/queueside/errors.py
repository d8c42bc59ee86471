"""The application's error type, and the error body that every route shares."""

import logging
from http import HTTPStatus
from typing import Any

from fastapi import FastAPI, Request, Response
from fastapi.exceptions import RequestValidationError
from fastapi.responses import JSONResponse
from starlette.exceptions import HTTPException

from queueside.api_model import ApiModel
from queueside.database import DATABASE_ERRORS, describe_database_error

logger = logging.getLogger(__name__)

MAX_REPORTED_FIELD_COUNT = 5


class ErrorBody(ApiModel):
    """`code` is stable and meant for programs. `message` is meant for developers."""

    code: str
    message: str


class ApiError(HTTPException):
    def __init__(
        self, status_code: int, code: str, message: str, headers: dict[str, str] | None = None
    ) -> None:
        super().__init__(status_code, message, headers)
        self.code = code


class SourceUnavailableError(ApiError):
    def __init__(self) -> None:
        super().__init__(503, "source_unavailable", "The queuing source failed and no copy is stored.")


def document_errors(*status_codes: int) -> dict[int | str, dict[str, Any]]:
    return {status_code: {"model": ErrorBody} for status_code in status_codes}


def build_error_response(error: HTTPException) -> Response:
    code = error.code if isinstance(error, ApiError) else HTTPStatus(error.status_code).name.lower()
    body = ErrorBody(code=code, message=error.detail)
    return JSONResponse(body.model_dump(), error.status_code, error.headers)


def add_error_handlers(api: FastAPI) -> None:
    @api.exception_handler(HTTPException)
    async def handle_http_error(_request: Request, error: HTTPException) -> Response:
        return build_error_response(error)

    @api.exception_handler(RequestValidationError)
    async def handle_validation_error(_request: Request, error: RequestValidationError) -> Response:
        # FastAPI answers 400 to the other decoding errors, such as nesting beyond the interpreter's limit.
        if error.errors()[0]["type"] == "json_invalid":
            return build_error_response(HTTPException(400, "The request body is not valid JSON."))
        # The input values are left out: they can hold tokens.
        message = "; ".join(
            f"{'.'.join(map(str, detail['loc']))}: {detail['msg']}"
            for detail in error.errors()[:MAX_REPORTED_FIELD_COUNT]
        )
        return build_error_response(ApiError(422, "invalid_request", message))

    @api.exception_handler(Exception)
    async def handle_unexpected_error(_request: Request, _error: Exception) -> Response:
        return build_error_response(HTTPException(500))

    async def handle_database_error(_request: Request, error: Exception) -> Response:
        logger.warning("Request failed on a database error: %s", describe_database_error(error))
        return build_error_response(ApiError(503, "database_unavailable", "The database is unavailable."))

    for error_type in DATABASE_ERRORS:
        api.add_exception_handler(error_type, handle_database_error)
