"""The `QueueSource` that calls the Nexus for FRC API."""

import asyncio
from collections.abc import Callable
from datetime import timedelta
from email.utils import parsedate_to_datetime
from typing import TypeVar
from urllib.parse import quote

import httpx

from queueside.clock import get_current_time
from queueside.events.schemas import EventSummary
from queueside.pits.schemas import PitMap
from queueside.queue_source.nexus_event_parser import parse_event_status, parse_events
from queueside.queue_source.nexus_fields import decode_json
from queueside.queue_source.nexus_pit_parser import (
    parse_inspections,
    parse_pit_addresses,
    parse_pit_map,
    parse_team_numbers,
)
from queueside.queue_source.protocol import (
    SOURCE_TIMEOUT_SECONDS,
    QueueSourceError,
    SourceEventStatus,
    SourceInspection,
)

ValueT = TypeVar("ValueT")

MAX_RETRY_AFTER_SECONDS = 3600


class NexusClient:
    def __init__(self, base_url: str, api_key: str, timeout_seconds: float = SOURCE_TIMEOUT_SECONDS) -> None:
        self._timeout_seconds = timeout_seconds
        # Without a connection limit, events that hang cannot exhaust the pool of the others.
        self._client = httpx.AsyncClient(
            base_url=base_url,
            headers={"Nexus-Api-Key": api_key},
            timeout=None,
            limits=httpx.Limits(max_connections=None, max_keepalive_connections=20),
        )

    async def aclose(self) -> None:
        await self._client.aclose()

    async def fetch_events(self) -> list[EventSummary]:
        return await self._fetch_resource("/events", parse_events) or []

    async def fetch_event_status(self, event_key: str) -> SourceEventStatus:
        path = build_event_path(event_key)
        status = await self._fetch_resource(path, parse_event_status)
        if status is None:
            raise QueueSourceError(f"GET {path}: HTTP 404")
        if status.event_key != event_key:
            raise QueueSourceError(f"GET {path}: the response is for event {status.event_key!r}")
        return status

    async def fetch_team_numbers(self, event_key: str) -> list[int]:
        return await self._fetch_resource(f"{build_event_path(event_key)}/teams", parse_team_numbers) or []

    async def fetch_pit_addresses(self, event_key: str) -> dict[int, str]:
        return await self._fetch_resource(f"{build_event_path(event_key)}/pits", parse_pit_addresses) or {}

    async def fetch_pit_map(self, event_key: str) -> PitMap | None:
        return await self._fetch_resource(f"{build_event_path(event_key)}/map", parse_pit_map)

    async def fetch_inspections(self, event_key: str) -> dict[int, SourceInspection] | None:
        return await self._fetch_resource(f"{build_event_path(event_key)}/inspection", parse_inspections)

    async def _fetch_resource(self, path: str, parse: Callable[[object], ValueT]) -> ValueT | None:
        """Return None for 404, which is how Nexus reports that a resource has no data."""
        try:
            # httpx times each read separately, so only an outer timeout stops a body that trickles.
            async with asyncio.timeout(self._timeout_seconds):
                response = await self._client.get(path)
        except TimeoutError:
            raise QueueSourceError(f"GET {path}: timeout after {self._timeout_seconds:g} s") from None
        except httpx.HTTPError as error:
            raise QueueSourceError(f"GET {path}: {error!r}") from None

        if response.status_code == 404:
            return None
        if response.status_code != 200:
            hint = " (check NEXUS_API_KEY)" if response.status_code in (401, 403) else ""
            retry_after = parse_retry_after(response.headers.get("retry-after", ""))
            raise QueueSourceError(f"GET {path}: HTTP {response.status_code}{hint}", retry_after)
        try:
            return parse(decode_json(response.content))
        except QueueSourceError as error:
            raise QueueSourceError(f"GET {path}: {error}") from None


def build_event_path(event_key: str) -> str:
    return f"/event/{quote(event_key, safe='')}"


def parse_retry_after(header: str) -> timedelta | None:
    """`header` is a number of seconds or an HTTP date."""
    try:
        if header.isdecimal():
            seconds = float(header)
        else:
            seconds = (parsedate_to_datetime(header) - get_current_time()).total_seconds()
    except (ValueError, TypeError):
        return None
    return timedelta(seconds=min(seconds, MAX_RETRY_AFTER_SECONDS))
