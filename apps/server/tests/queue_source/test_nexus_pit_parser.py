import pytest

from queueside.queue_source.nexus_pit_parser import parse_inspections, parse_pit_map, parse_team_numbers
from queueside.queue_source.protocol import QueueSourceError

SHAPE = {"position": {"x": 747.5, "y": 195}, "size": {"x": 100, "y": 80}}


def parse_map(**collections):
    return parse_pit_map({"size": {"x": 1000, "y": 500}, **collections})


def test_pit_keeps_its_center_size_and_angle():
    [pit] = parse_map(pits={"A1": SHAPE | {"angle": -11.5, "team": "1234"}}).pits

    assert (pit.address, pit.team_number) == ("A1", 1234)
    assert (pit.x, pit.y, pit.width, pit.height, pit.angle) == (747.5, 195, 100, 80, -11.5)


def test_null_and_omitted_collections_are_empty():
    pit_map = parse_map(areas=None)

    assert pit_map.pits == pit_map.areas == pit_map.labels == pit_map.arrows == pit_map.walls == []


def test_arrow_defaults_to_single_and_blue():
    [arrow] = parse_map(arrows={"r0": SHAPE | {"color": "chartreuse"}}).arrows

    assert (arrow.type, arrow.color, arrow.angle) == ("single", "blue", 0)


def test_malformed_element_does_not_hide_the_others():
    assert [wall.id for wall in parse_map(walls={"w0": {"size": 3}, "w1": SHAPE}).walls] == ["w1"]


def test_map_without_an_area_is_rejected():
    with pytest.raises(QueueSourceError, match=r"size\.x"):
        parse_pit_map({"size": {"x": 0, "y": 500}})


def test_malformed_team_does_not_hide_the_others():
    assert parse_team_numbers(["254", "254B", None, "10978"]) == [254, 10978]


def test_inspection_keeps_its_status_and_queue_position():
    inspection = parse_inspections(
        {"200": {"inspected": False, "status": "in-progress", "queuePosition": 1}}
    )[200]

    assert (inspection.inspected, inspection.status, inspection.queue_position) == (False, "inProgress", 1)
