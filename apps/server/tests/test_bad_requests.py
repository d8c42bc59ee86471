import json

import pytest

from dev.server_runners import WEBHOOK_TOKEN
from tests.support.factories import build_registration

HEADERS = {"Content-Type": "application/json", "Nexus-Token": WEBHOOK_TOKEN}


@pytest.mark.parametrize(("byte_count", "expected_status"), [(16 * 1024, 200), (16 * 1024 + 1, 413)])
async def test_registration_body_is_limited_to_16_kb(server, byte_count, expected_status):
    body = json.dumps(build_registration()).ljust(byte_count)

    assert (
        await server.client.post("/devices", content=body, headers=HEADERS)
    ).status_code == expected_status


@pytest.mark.parametrize(("path", "max_kilobytes"), [("/devices", 16), ("/webhooks/nexus", 1024)])
async def test_chunked_body_is_refused_as_soon_as_it_exceeds_the_limit(server, path, max_kilobytes):
    chunk_count = 0

    async def generate_endless_body():
        nonlocal chunk_count
        while True:
            chunk_count += 1
            yield b" " * 1024

    response = await server.client.post(path, content=generate_endless_body(), headers=HEADERS)

    assert (response.status_code, response.json()["code"], chunk_count) == (
        413,
        "body_too_large",
        max_kilobytes + 1,
    )


@pytest.mark.parametrize(
    ("method", "path", "body", "expected_status"),
    [
        ("GET", "/unknown", None, 404),
        ("GET", "/devices", None, 405),
        ("POST", "/devices", b"{", 400),
        ("POST", "/devices", b"\xff", 400),
        ("POST", "/devices", b"[" * 10_000, 400),
        ("POST", "/devices", json.dumps(build_registration(eventKey="\ud83c")), 422),
        ("DELETE", "/devices/1", None, 422),
    ],
    ids=["path", "method", "truncated", "encoding", "nested", "surrogate", "device id"],
)
async def test_every_error_has_the_same_body_format(server, method, path, body, expected_status):
    response = await server.client.request(method, path, content=body, headers=HEADERS)

    assert (response.status_code, set(response.json())) == (expected_status, {"code", "message"})


@pytest.mark.parametrize("started_at", ["0001-01-01T00:00:00+14:00", "9999-12-31T23:59:59-12:00"])
async def test_extreme_activity_start_is_accepted(server, started_at):
    result = await server.register(liveActivityToken="activity", liveActivityStartedAt=started_at)

    assert result == {"pushAvailable": True}
