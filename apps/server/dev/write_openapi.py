"""Write the OpenAPI document: `python -m dev.write_openapi [output_path]`. It needs no database."""

import argparse
import json
from pathlib import Path

from pydantic.json_schema import models_json_schema

from queueside.app import create_api
from queueside.schedule.schemas import Announcement, StatusMessage, SubscribeMessage

DEFAULT_OUTPUT_PATH = Path(__file__).resolve().parent.parent / "openapi.json"


def main() -> None:
    parser = argparse.ArgumentParser(description=__doc__)
    parser.add_argument("output_path", nargs="?", type=Path, default=DEFAULT_OUTPUT_PATH)
    output_path = parser.parse_args().output_path
    document = create_api().openapi()
    _, schemas = models_json_schema(
        [(model, "validation") for model in (Announcement, StatusMessage, SubscribeMessage)],
        ref_template="#/components/schemas/{model}",
    )
    document["components"]["schemas"] = schemas["$defs"] | document["components"]["schemas"]
    output_path.write_text(json.dumps(document, indent=2) + "\n")


if __name__ == "__main__":
    main()
