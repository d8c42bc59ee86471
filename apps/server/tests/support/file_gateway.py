"""A gateway for server processes. It appends a line to `ALERT_LOG_PATH` before and after each send."""

import asyncio
import os
from pathlib import Path

from dev.fake_push_gateway import FakePushGateway


def append_line(line):
    with Path(os.environ["ALERT_LOG_PATH"]).open("a") as log_file:
        log_file.write(f"{line}\n")


class FileGateway(FakePushGateway):
    async def send(self, token, payload):
        append_line(f"started {payload.item_id}")
        await asyncio.sleep(float(os.environ["SEND_LATENCY_SECONDS"]))
        append_line(f"sent {payload.item_id}")
