"""A TCP proxy in front of PostgreSQL. Stopping it looks like a database restart to its clients alone."""

import asyncio
from contextlib import suppress

from sqlalchemy import make_url

from dev.server_runners import find_free_port


async def copy_stream(reader, writer):
    with suppress(ConnectionError):
        while chunk := await reader.read(65536):
            writer.write(chunk)
    writer.close()


class DatabaseProxy:
    def __init__(self, database_url):
        self._target = make_url(database_url)
        self._port = find_free_port()
        self._writers = []
        self.url = self._target.set(host="127.0.0.1", port=self._port).render_as_string(hide_password=False)

    async def start(self):
        self._server = await asyncio.start_server(self._forward, "127.0.0.1", self._port)

    def stop(self):
        self._server.close()
        while self._writers:
            self._writers.pop().transport.abort()

    async def _forward(self, client_reader, client_writer):
        self._writers.append(client_writer)
        reader, writer = await asyncio.open_connection(
            self._target.host or "localhost", self._target.port or 5432
        )
        await asyncio.gather(copy_stream(client_reader, writer), copy_stream(reader, client_writer))
