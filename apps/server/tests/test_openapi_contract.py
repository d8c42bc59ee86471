"""Schemathesis sends generated requests, valid and invalid, to a running server."""

import asyncio
import sys

from dev.databases import SERVER_DIRECTORY
from dev.server_runners import run_server_task
from tests.support.factories import EVENT_KEY

CHECKS = "not_a_server_error,status_code_conformance,content_type_conformance,response_schema_conformance"

# Half of the generated event keys are the known one, so that the success paths run too.
CONFIGURATION = f"""
[dictionaries.event-keys]
values = ["{EVENT_KEY}"]

[parameters]
"path.key" = {{ dictionary = "event-keys", probability = 0.5 }}
"body.eventKey" = {{ dictionary = "event-keys", probability = 0.5 }}
"""


async def test_generated_requests_get_only_documented_responses(server, event, gateway, tmp_path):
    event.resources["map"] = {"size": {"x": 100, "y": 100}}
    (tmp_path / "schemathesis.toml").write_text(CONFIGURATION)

    async with run_server_task(server.app) as url:
        process = await asyncio.create_subprocess_exec(
            *(
                sys.executable,
                "-m",
                "schemathesis.cli",
                "run",
                SERVER_DIRECTORY / "openapi.json",
                "--url",
                url,
            ),
            *("--checks", CHECKS, "--phases", "coverage,fuzzing", "--max-examples", "30", "--seed", "2027"),
            *("--suppress-health-check", "all", "--generation-database", "none"),
            cwd=tmp_path,
        )

        assert await process.wait() == 0
    assert gateway.registrations
