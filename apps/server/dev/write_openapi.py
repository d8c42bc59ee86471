"""Write the OpenAPI document: `python -m dev.write_openapi [output_path]`. It needs no database."""

import argparse
import json
from pathlib import Path
from typing import Any
from unittest.mock import create_autospec

from pydantic.json_schema import models_json_schema

from dev.databases import DEFAULT_SERVER_URL, SERVER_DIRECTORY
from queueside.app import create_http_api
from queueside.push.schemas import AlertPayload, LiveDisplayState
from queueside.queue_source.protocol import QueueSource
from queueside.schedule.schemas import StatusMessage, SubscribeMessage
from queueside.services import Services
from queueside.settings import Settings

# Socket.IO and push payloads, which no route mentions.
MESSAGE_MODELS = (SubscribeMessage, StatusMessage, AlertPayload, LiveDisplayState)


def build_openapi_document() -> dict[str, Any]:
    services = Services(Settings(database_url=DEFAULT_SERVER_URL), create_autospec(QueueSource), None)
    document = create_http_api(services).openapi()
    _, message_schemas = models_json_schema(
        [(model, "validation") for model in MESSAGE_MODELS], ref_template="#/components/schemas/{model}"
    )
    schemas = message_schemas["$defs"] | document["components"]["schemas"]
    document["components"]["schemas"] = dict(sorted(schemas.items()))
    return document


def main() -> None:
    parser = argparse.ArgumentParser(description=__doc__)
    parser.add_argument("output_path", nargs="?", type=Path, default=SERVER_DIRECTORY / "openapi.json")
    parser.parse_args().output_path.write_text(json.dumps(build_openapi_document(), indent=2) + "\n")


if __name__ == "__main__":
    main()
