"""A loopback TCP proxy that counts bytes and can be stopped, for benchmarks and fault tests."""

import asyncio
from contextlib import suppress

from dev.server_runners import find_free_port


class TcpProxy:
    def __init__(self, target_host: str, target_port: int) -> None:
        self.port = find_free_port()
        self.byte_count = 0
        self._target = (target_host, target_port)
        self._client_writers: list[asyncio.StreamWriter] = []

    async def start(self) -> None:
        self._server = await asyncio.start_server(self._forward, "127.0.0.1", self.port)

    def stop(self) -> None:
        """Reset every connection and refuse new ones, as a target that restarts would."""
        self._server.close()
        while self._client_writers:
            self._client_writers.pop().transport.abort()

    async def _forward(
        self, client_reader: asyncio.StreamReader, client_writer: asyncio.StreamWriter
    ) -> None:
        self._client_writers.append(client_writer)
        reader, writer = await asyncio.open_connection(*self._target)
        await asyncio.gather(self._copy(client_reader, writer), self._copy(reader, client_writer))

    async def _copy(self, reader: asyncio.StreamReader, writer: asyncio.StreamWriter) -> None:
        with suppress(ConnectionError):
            while (chunk := await reader.read(65536)) and not writer.is_closing():
                self.byte_count += len(chunk)
                writer.write(chunk)
        writer.close()
