"""A loopback server that speaks Nexus's wire format, for tests and benchmarks."""

import time
from collections import defaultdict
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from dataclasses import dataclass, field
from datetime import datetime, timedelta
from typing import Any

from aiohttp import web
from aiohttp.typedefs import Handler

from queueside.clock import Clock

JsonObject = dict[str, Any]

API_KEY = "stand-in-api-key"


def to_epoch_ms(instant: datetime) -> int:
    return round(instant.timestamp() * 1000)


def build_match(
    label: str, start_time: datetime, status: str = "Queuing soon", **fields: object
) -> JsonObject:
    """Return a match that queues 20 minutes before `start_time`. `fields` are in the wire format."""
    return {
        "label": label,
        "status": status,
        "times": {
            "estimatedQueueTime": to_epoch_ms(start_time - timedelta(minutes=20)),
            "estimatedOnDeckTime": to_epoch_ms(start_time - timedelta(minutes=12)),
            "estimatedOnFieldTime": to_epoch_ms(start_time - timedelta(minutes=4)),
            "estimatedStartTime": to_epoch_ms(start_time),
        },
        **fields,
    }


@dataclass
class StandInEvent:
    """`resources` maps `teams`, `pits`, `map` and `inspection` to their bodies. An absent one is a 404."""

    key: str
    end_date: datetime
    matches: list[JsonObject]
    announcements: list[JsonObject] = field(default_factory=list)
    parts_requests: list[JsonObject] = field(default_factory=list)
    resources: dict[str, object] = field(default_factory=dict)

    def get_match(self, label: str) -> JsonObject:
        return next(match for match in self.matches if match["label"] == label)

    def set_status(self, label: str, status: str) -> None:
        self.get_match(label)["status"] = status

    def build_status(self, now: datetime) -> JsonObject:
        return {
            "eventKey": self.key,
            "dataAsOfTime": to_epoch_ms(now),
            "matches": self.matches,
            "announcements": self.announcements,
            "partsRequests": self.parts_requests,
        }

    def build_summary(self) -> JsonObject:
        start_date = self.end_date - timedelta(days=3)
        return {
            "name": f"Event {self.key}",
            "start": to_epoch_ms(start_date),
            "end": to_epoch_ms(self.end_date),
        }


class NexusStandIn:
    """`overrides` replaces the response for a path, or for `*`. `request_times` is monotonic, by path."""

    def __init__(self, clock: Clock, *events: StandInEvent) -> None:
        self.base_url = ""
        self.events = {event.key: event for event in events}
        self.overrides: dict[str, Handler] = {}
        self.request_times: defaultdict[str, list[float]] = defaultdict(list)
        self._clock = clock

    def count_requests(self, path: str) -> int:
        return len(self.request_times[path])

    @asynccontextmanager
    async def serve(self) -> AsyncIterator["NexusStandIn"]:
        app = web.Application()
        app.router.add_get("/{path:.*}", self._handle_request)
        runner = web.AppRunner(app, access_log=None, shutdown_timeout=0.01, handler_cancellation=True)
        await runner.setup()
        await web.TCPSite(runner, "127.0.0.1", 0).start()
        self.base_url = f"http://127.0.0.1:{runner.addresses[0][1]}"
        try:
            yield self
        finally:
            await runner.cleanup()

    async def _handle_request(self, request: web.Request) -> web.StreamResponse:
        self.request_times[request.path].append(time.monotonic())
        if override := self.overrides.get(request.path) or self.overrides.get("*"):
            return await override(request)
        if request.headers.get("Nexus-Api-Key") != API_KEY:
            return web.json_response("Invalid API key.", status=403)
        body = self._find_body(request.url.parts[1:])
        return web.json_response("Not found.", status=404) if body is None else web.json_response(body)

    def _find_body(self, path_segments: tuple[str, ...]) -> object:
        match path_segments:
            case ("events",):
                return {key: event.build_summary() for key, event in self.events.items()} or None
            case ("event", key) if key in self.events:
                return self.events[key].build_status(self._clock())
            case ("event", key, resource_name) if key in self.events:
                return self.events[key].resources.get(resource_name)
        return None
