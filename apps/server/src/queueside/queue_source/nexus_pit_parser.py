"""Conversion of Nexus's teams, pit addresses, pit map and inspection to the neutral models."""

from typing import Annotated, Any

from pydantic import Field, PositiveFloat, TypeAdapter

from queueside.pits.schemas import (
    ArrowColor,
    ArrowType,
    InspectionStatus,
    MapArrow,
    MapLabel,
    MapPit,
    MapShape,
    PitMap,
)
from queueside.queue_source.nexus_fields import (
    OBJECT_ADAPTER,
    Identifier,
    Lenient,
    NexusModel,
    Text,
    parse_document,
    parse_elements,
    parse_entries,
)
from queueside.queue_source.protocol import SourceInspection
from queueside.schedule.schemas import TeamNumber

INSPECTION_STATUSES = {
    "not-started": InspectionStatus.NOT_STARTED,
    "queued": InspectionStatus.QUEUED,
    "in-progress": InspectionStatus.IN_PROGRESS,
    "hold": InspectionStatus.HOLD,
    "reinspection": InspectionStatus.REINSPECTION,
    "complete": InspectionStatus.COMPLETE,
}


class NexusPosition(NexusModel):
    x: float
    y: float


class NexusSize(NexusModel):
    x: PositiveFloat
    y: PositiveFloat


class NexusMapElement(NexusModel):
    position: NexusPosition
    size: NexusSize
    angle: Lenient[float] = None
    team: Lenient[TeamNumber] = None
    label: Lenient[Text] = None
    type: Lenient[ArrowType] = None
    color: Lenient[ArrowColor] = None


class NexusMap(NexusModel):
    size: NexusSize
    pits: Lenient[dict[object, object]] = None
    areas: Lenient[dict[object, object]] = None
    labels: Lenient[dict[object, object]] = None
    arrows: Lenient[dict[object, object]] = None
    walls: Lenient[dict[object, object]] = None


class NexusInspection(NexusModel):
    inspected: Lenient[bool] = None
    status: Lenient[str] = None
    queue_position: Lenient[Annotated[int, Field(ge=0, le=99_999)]] = None


ARRAY_ADAPTER = TypeAdapter(list[object])
TEAM_NUMBER_ADAPTER: TypeAdapter[int] = TypeAdapter(TeamNumber)
PIT_ADDRESS_ADAPTER = TypeAdapter(tuple[TeamNumber, Identifier])
INSPECTION_ADAPTER = TypeAdapter(tuple[TeamNumber, NexusInspection])
MAP_ADAPTER = TypeAdapter(NexusMap)
MAP_ELEMENT_ADAPTER = TypeAdapter(tuple[Identifier, NexusMapElement])


def parse_team_numbers(document: object) -> list[int]:
    elements = parse_document(ARRAY_ADAPTER, document, "a team list")
    return list(parse_elements(TEAM_NUMBER_ADAPTER, elements, "team"))


def parse_pit_addresses(document: object) -> dict[int, str]:
    entries = parse_document(OBJECT_ADAPTER, document, "a pit address list")
    return parse_entries(PIT_ADDRESS_ADAPTER, entries, "pit address")


def parse_inspections(document: object) -> dict[int, SourceInspection]:
    entries = parse_document(OBJECT_ADAPTER, document, "an inspection list")
    return {
        team_number: SourceInspection(
            inspected=bool(inspection.inspected),
            status=INSPECTION_STATUSES.get(inspection.status or ""),
            queue_position=inspection.queue_position,
        )
        for team_number, inspection in parse_entries(INSPECTION_ADAPTER, entries, "inspection").items()
    }


def parse_pit_map(document: object) -> PitMap:
    nexus_map = parse_document(MAP_ADAPTER, document, "a pit map")
    return PitMap(
        width=nexus_map.size.x,
        height=nexus_map.size.y,
        pits=[
            MapPit(**shape, address=shape["id"], team_number=pit.team)
            for shape, pit in parse_map_elements(nexus_map.pits)
        ],
        areas=[
            MapLabel(**shape, label=area.label or "") for shape, area in parse_map_elements(nexus_map.areas)
        ],
        labels=[
            MapLabel(**shape, label=text.label or "") for shape, text in parse_map_elements(nexus_map.labels)
        ],
        arrows=[
            MapArrow(**shape, type=arrow.type or ArrowType.SINGLE, color=arrow.color or ArrowColor.BLUE)
            for shape, arrow in parse_map_elements(nexus_map.arrows)
        ],
        walls=[MapShape(**shape) for shape, _ in parse_map_elements(nexus_map.walls)],
    )


def parse_map_elements(entries: dict[object, object] | None) -> list[tuple[dict[str, Any], NexusMapElement]]:
    """Return each valid element with the `MapShape` fields that it converts to."""
    return [
        (
            {
                "id": element_id,
                "x": element.position.x,
                "y": element.position.y,
                "width": element.size.x,
                "height": element.size.y,
                "angle": element.angle or 0,
            },
            element,
        )
        for element_id, element in parse_entries(MAP_ELEMENT_ADAPTER, entries, "map element").items()
    ]
