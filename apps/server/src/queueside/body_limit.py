"""Request body size limits.

FastAPI's `max_body_size` answers in plain text, whereas every error of this API has the same JSON body.
"""

from starlette.datastructures import Headers
from starlette.types import ASGIApp, Message, Receive, Scope, Send

from queueside.errors import ApiError


class BodyLimitMiddleware:
    """Answer 413 as soon as a route reads a body that is declared, or turns out, to exceed its limit."""

    def __init__(self, app: ASGIApp, default_max_bytes: int, max_bytes_by_path: dict[str, int]) -> None:
        self._app = app
        self._default_max_bytes = default_max_bytes
        self._max_bytes_by_path = max_bytes_by_path

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        if scope.get("method") == "POST":
            max_bytes = self._max_bytes_by_path.get(scope["path"], self._default_max_bytes)
            declared_bytes = int(Headers(scope=scope).get("content-length", 0))
            receive = limit_receive(receive, declared_bytes, max_bytes)
        await self._app(scope, receive, send)


def limit_receive(receive: Receive, declared_bytes: int, max_bytes: int) -> Receive:
    received_bytes = 0

    async def receive_within_limit() -> Message:
        nonlocal received_bytes
        if declared_bytes <= max_bytes:
            message = await receive()
            received_bytes += len(message.get("body", b""))
            if received_bytes <= max_bytes:
                return message
        raise ApiError(413, "body_too_large", f"The request body exceeds {max_bytes} bytes.")

    return receive_within_limit
