"""The Socket.IO server. Each process emits to its own clients, with one room per event."""

import asyncio
import logging
import re
from collections.abc import Awaitable, Callable
from contextlib import suppress

import socketio
from pydantic import ValidationError
from starlette.types import ASGIApp, Message, Receive, Scope, Send

from queueside.api_model import ApiModel
from queueside.database import DATABASE_ERRORS
from queueside.errors import ApiError
from queueside.schedule.change_rules import find_new_announcements, find_status_changes
from queueside.schedule.schemas import Schedule, StatusMessage, SubscribeMessage

ROOM_PREFIX = "event:"
BROADCAST_BATCH_SIZE = 350
MAX_MESSAGE_BYTES = 16 * 1024
# Engine.IO's close and pong, or a message that holds Socket.IO's connect, disconnect or event.
EXPECTED_FRAME_PATTERN = re.compile(r"[13]$|4[012]")

# Engine.IO logs a traceback for each malformed packet, which would let any client flood the log.
protocol_logger = logging.getLogger(f"{__name__}.protocol")
protocol_logger.setLevel(logging.CRITICAL)


def skip_unexpected_frames(receive: Receive) -> Receive:
    """Engine.IO raises on a frame that it cannot decode, which drops the connection without cleaning up."""

    async def receive_expected_frame() -> Message:
        while True:
            message = await receive()
            if message["type"] != "websocket.receive" or EXPECTED_FRAME_PATTERN.match(
                message.get("text") or ""
            ):
                return message

    return receive_expected_frame


class SocketServer:
    def __init__(self) -> None:
        # The lock keeps versions in order.
        self._broadcast_lock = asyncio.Lock()
        self.server = socketio.AsyncServer(
            async_mode="asgi",
            transports=["websocket"],
            # An empty list turns the Origin check off. The data is public and no cookie is involved.
            cors_allowed_origins=[],
            # A client's messages are handled in order, so it cannot accumulate tasks.
            async_handlers=False,
            max_http_buffer_size=MAX_MESSAGE_BYTES,
            logger=protocol_logger,
            engineio_logger=protocol_logger,
        )

    def wrap_app(self, http_app: ASGIApp) -> ASGIApp:
        """Return an app that serves WebSocket connections and passes everything else to `http_app`."""
        socket_app = socketio.ASGIApp(self.server, http_app)

        async def dispatch_request(scope: Scope, receive: Receive, send: Send) -> None:
            if scope["type"] == "websocket":
                await socket_app(scope, skip_unexpected_frames(receive), send)
            else:
                await http_app(scope, receive, send)

        return dispatch_request

    def accept_subscriptions(self, load_event: Callable[[str], Awaitable[object]]) -> None:
        """`load_event` starts the polling of the event key that it receives."""

        async def handle_subscribe(session_id: str, payload: object = None, *_ignored: object) -> None:
            try:
                event_key = SubscribeMessage.model_validate(payload).event_key
            except ValidationError:
                return
            for room in self.server.rooms(session_id):
                if room.startswith(ROOM_PREFIX):
                    await self.server.leave_room(session_id, room)
            await self.server.enter_room(session_id, ROOM_PREFIX + event_key)
            # The subscription stays after a failure and takes effect once a read has loaded the event.
            with suppress(ApiError, *DATABASE_ERRORS):
                await load_event(event_key)

        self.server.on("subscribe", handle_subscribe)

    def has_subscribers(self, event_key: str) -> bool:
        return bool(self._list_subscribers(event_key))

    async def broadcast_changes(self, previous: Schedule, current: Schedule) -> None:
        async with self._broadcast_lock:
            if changes := find_status_changes(previous, current):
                message = StatusMessage(event_key=current.event_key, version=current.version, changes=changes)
                await self._emit_message(current.event_key, "status", message)
            for announcement in find_new_announcements(previous, current):
                await self._emit_message(current.event_key, "announcement", announcement)

    def _list_subscribers(self, event_key: str) -> list[str]:
        """Return the Engine.IO session ids."""
        participants = self.server.manager.get_participants("/", ROOM_PREFIX + event_key)
        return [engine_id for _, engine_id in participants]

    async def _emit_message(self, event_key: str, name: str, message: ApiModel) -> None:
        """Queue the packet on Engine.IO, because `server.emit` would add a task per socket.

        Reads are served between the batches, which thousands of writes in a row would stall.
        """
        text = socketio.packet.Packet(socketio.packet.EVENT, [name, message.model_dump(mode="json")]).encode()
        for count, engine_id in enumerate(self._list_subscribers(event_key), start=1):
            await self.server.eio.send(engine_id, text)
            if count % BROADCAST_BATCH_SIZE == 0:
                await asyncio.sleep(0)
