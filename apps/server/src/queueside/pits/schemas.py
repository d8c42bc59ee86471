"""The team list and the pit map as clients receive them."""

from enum import StrEnum

from queueside.api_model import ApiModel


class InspectionStatus(StrEnum):
    NOT_STARTED = "notStarted"
    QUEUED = "queued"
    IN_PROGRESS = "inProgress"
    HOLD = "hold"
    REINSPECTION = "reinspection"
    COMPLETE = "complete"


class TeamAtEvent(ApiModel):
    """A team with its pit and inspection state.

    `pitX` and `pitY` are the pit's center as a fraction (0-1) of the map's width and height.
    `inspectionPassed` is null when the event does not track inspection.
    """

    number: int
    name: str | None
    pit_address: str | None
    pit_x: float | None
    pit_y: float | None
    inspection_passed: bool | None
    inspection_status: InspectionStatus | None
    inspection_queue_position: int | None
    active_queuing: bool


class TeamList(ApiModel):
    teams: list[TeamAtEvent]


class MapShape(ApiModel):
    """A rectangle centered on (`x`, `y`) and rotated `angle` degrees clockwise about that center.

    The origin is the map's top left corner. Ten units are about one foot.
    """

    id: str
    x: float
    y: float
    width: float
    height: float
    angle: float


class MapPit(MapShape):
    address: str
    team_number: int | None


class MapLabel(MapShape):
    """A named area or a free-standing text. `label` may contain newlines."""

    label: str


class ArrowType(StrEnum):
    SINGLE = "single"
    DOUBLE = "double"


class ArrowColor(StrEnum):
    RED = "red"
    BLUE = "blue"
    PURPLE = "purple"
    GRAY = "gray"


class MapArrow(MapShape):
    """An arrow. A `single` arrow points up when `angle` is 0."""

    type: ArrowType
    color: ArrowColor


class PitMap(ApiModel):
    width: float
    height: float
    pits: list[MapPit]
    areas: list[MapLabel]
    labels: list[MapLabel]
    arrows: list[MapArrow]
    walls: list[MapShape]
