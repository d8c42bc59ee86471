"""A Socket.IO client that queues what it receives."""

import asyncio
from contextlib import asynccontextmanager

import socketio

from tests.support.factories import EVENT_KEY


class SocketClient:
    def __init__(self):
        self.client = socketio.AsyncClient(reconnection=False)
        self._messages = asyncio.Queue()
        self.client.on("*", lambda name, payload: self._messages.put_nowait((name, payload)))

    async def subscribe(self, event_key):
        await self.client.call("subscribe", {"eventKey": event_key})

    async def receive(self):
        """Return the next event's name and payload."""
        return await asyncio.wait_for(self._messages.get(), timeout=20)


@asynccontextmanager
async def open_socket(url, event_key=EVENT_KEY, headers=None):
    socket = SocketClient()
    await socket.client.connect(url, headers=headers or {}, transports=["websocket"], wait_timeout=20)
    try:
        await socket.subscribe(event_key)
        yield socket
    finally:
        await socket.client.disconnect()
