"""Field types and functions that the Nexus parsers share.

A malformed field becomes None and a malformed element is skipped, so neither costs the rest of a response.
"""

import json
import logging
from collections.abc import Iterable, Iterator, Mapping
from datetime import UTC, datetime
from typing import Annotated, Any, TypeVar

from pydantic import (
    AwareDatetime,
    BaseModel,
    BeforeValidator,
    ConfigDict,
    Field,
    StringConstraints,
    TypeAdapter,
    ValidationError,
    ValidationInfo,
    ValidatorFunctionWrapHandler,
    WrapValidator,
)
from pydantic.alias_generators import to_camel

from queueside.queue_source.protocol import QueueSourceError

logger = logging.getLogger(__name__)

KeyT = TypeVar("KeyT")
ValueT = TypeVar("ValueT")


class NexusModel(BaseModel):
    model_config = ConfigDict(alias_generator=to_camel, allow_inf_nan=False)


def describe_validation_error(error: ValidationError) -> str:
    detail = error.errors()[0]
    return f"{'.'.join(map(str, detail['loc'])) or 'value'}: {detail['msg']}"


def replace_invalid_with_none(
    value: object, handler: ValidatorFunctionWrapHandler, info: ValidationInfo
) -> object:
    try:
        return handler(value)
    except ValidationError:
        logger.warning("Ignored malformed Nexus field %s: %.80r", info.field_name, value)
        return None


def replace_lone_surrogates(value: object) -> object:
    """JavaScript text that was cut inside an emoji cannot be encoded as UTF-8."""
    return value.encode(errors="replace").decode() if isinstance(value, str) else value


Lenient = Annotated[ValueT | None, WrapValidator(replace_invalid_with_none)]
Text = Annotated[str, BeforeValidator(replace_lone_surrogates)]
Identifier = Annotated[str, StringConstraints(min_length=1, max_length=100, pattern=r"^[^\x00-\x1f]+$")]
# Nexus sends epoch milliseconds. The bounds reject 0 as "unset" and keep date arithmetic from overflowing.
Timestamp = Annotated[
    AwareDatetime, Field(gt=datetime(2000, 1, 1, tzinfo=UTC), lt=datetime(2200, 1, 1, tzinfo=UTC))
]

OBJECT_ADAPTER = TypeAdapter(dict[object, object])


def decode_json(body: bytes) -> object:
    try:
        return json.loads(body)
    except (ValueError, RecursionError):
        raise QueueSourceError("The body is not JSON") from None


def parse_document(adapter: TypeAdapter[ValueT], document: object, description: str) -> ValueT:
    try:
        return adapter.validate_python(document)
    except ValidationError as error:
        raise QueueSourceError(f"Not {description}: {describe_validation_error(error)}") from None


def parse_elements(adapter: TypeAdapter[ValueT], elements: Iterable[object], name: str) -> Iterator[ValueT]:
    for element in elements:
        try:
            yield adapter.validate_python(element)
        except ValidationError as error:
            logger.warning("Skipped malformed Nexus %s: %s", name, describe_validation_error(error))


def parse_entries(
    adapter: TypeAdapter[tuple[KeyT, ValueT]], entries: Mapping[Any, object] | None, name: str
) -> dict[KeyT, ValueT]:
    return dict(parse_elements(adapter, (entries or {}).items(), name))
