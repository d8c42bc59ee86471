import asyncio

import pytest

from tests.support.factories import EVENT_KEY, STATUS_PATH, respond_with

TEAMS_PATH = f"/events/{EVENT_KEY}/teams"
MAP_PATH = f"/events/{EVENT_KEY}/pit-map"
RESOURCE_NAMES = ("teams", "pits", "map", "inspection")


def build_pit(x, y, **fields):
    return {"position": {"x": x, "y": y}, "size": {"x": 100, "y": 100}, **fields}


@pytest.fixture(autouse=True)
def _add_resources(event):
    pits = {"A1": build_pit(747.5, 195, team="1234"), "A2": build_pit(250, 400)}
    event.resources = {
        "teams": ["1234", "254"],
        "pits": {"1234": "A1", "254": "A2"},
        "map": {"size": {"x": 1000, "y": 500}, "pits": pits},
        "inspection": {"1234": {"inspected": True, "status": "complete"}},
    }


async def get_teams(server):
    return {team["number"]: team for team in (await server.get_json(TEAMS_PATH))["teams"]}


async def get_pit_teams(server):
    return {pit["address"]: pit["teamNumber"] for pit in (await server.get_json(MAP_PATH))["pits"]}


async def test_acceptance_7_team_has_its_pit_center_and_inspection(server):
    """Server side of acceptance 7."""
    assert (await get_teams(server))[1234] == {
        "number": 1234,
        "name": None,
        "pitAddress": "A1",
        "pitX": 0.7475,
        "pitY": 0.39,
        "inspectionPassed": True,
        "inspectionStatus": "complete",
        "inspectionQueuePosition": None,
        "activeQueuing": False,
    }


@pytest.mark.parametrize("name", RESOURCE_NAMES)
async def test_team_is_listed_when_any_one_resource_is_its_only_mention(server, event, name):
    event.matches.clear()
    event.resources = {name: event.resources[name]}

    assert 1234 in await get_teams(server)


async def test_scheduled_teams_are_listed_without_any_resource(server, event):
    event.resources.clear()

    assert len(await get_teams(server)) == 59


async def test_address_is_listed_without_a_map(server, event):
    del event.resources["map"]

    team = (await get_teams(server))[254]

    assert (team["pitAddress"], team["pitX"]) == ("A2", None)


async def test_map_supplies_the_address_without_an_address_list(server, event):
    del event.resources["pits"]

    assert (await get_teams(server))[1234]["pitAddress"] == "A1"


async def test_address_list_assigns_teams_to_unnamed_pits(server):
    assert await get_pit_teams(server) == {"A1": 1234, "A2": 254}


async def test_team_that_moved_is_on_the_map_once(server, event):
    event.resources["pits"] = {"1234": "A2"}

    assert await get_pit_teams(server) == {"A1": None, "A2": 1234}


async def test_team_that_the_next_response_lacks_disappears(server, event, clock):
    await get_teams(server)
    event.resources |= {"teams": ["1234"], "pits": {"1234": "A1"}}
    clock.advance(minutes=5)

    assert 254 not in await get_teams(server)
    assert (await get_pit_teams(server))["A2"] is None


@pytest.mark.parametrize(
    ("inspections", "expected"),
    [
        (None, None),
        ({"254": {"inspected": True}}, False),
        ({"1234": {"inspected": True}}, True),
        ({"1234": {"inspected": False, "status": "queued"}}, False),
        ({"1234": {"inspected": True, "status": "reinspection"}}, False),
    ],
    ids=["not tracked", "not listed", "passed without status", "queued", "reinspection"],
)
async def test_inspection_passed_needs_a_complete_inspection(server, event, inspections, expected):
    event.resources["inspection"] = inspections

    assert (await get_teams(server))[1234]["inspectionPassed"] is expected


async def test_only_teams_of_called_matches_are_queuing(server):
    queuing_teams = [number for number, team in (await get_teams(server)).items() if team["activeQueuing"]]

    assert {number // 100 for number in queuing_teams} == {32, 33, 34}


async def test_active_queuing_follows_the_schedule_within_the_cache_period(server, event):
    await get_teams(server)
    event.set_status("Qualification 35", "Now queuing")

    await server.poll()

    assert (await get_teams(server))[1234]["activeQueuing"] is True


async def test_event_without_a_map_is_404(server, event):
    del event.resources["map"]

    response = await server.client.get(MAP_PATH)

    assert (response.status_code, response.json()["code"]) == (404, "pit_map_not_found")


@pytest.mark.parametrize("path", [TEAMS_PATH, MAP_PATH])
async def test_refetched_but_unchanged_resource_is_304(server, clock, path):
    etag = (await server.client.get(path)).headers["ETag"]
    clock.advance(minutes=5)

    assert (await server.client.get(path, headers={"If-None-Match": etag})).status_code == 304


async def test_source_gets_one_request_per_resource_however_many_phones_ask(server, nexus):
    await asyncio.gather(*(server.get_json(path) for path in [TEAMS_PATH, MAP_PATH] * 15))

    assert [nexus.count_requests(f"{STATUS_PATH}/{name}") for name in RESOURCE_NAMES] == [1, 1, 1, 1]


@pytest.mark.parametrize("path", [TEAMS_PATH, MAP_PATH])
async def test_last_good_copy_is_served_while_the_source_fails(server, nexus, clock, path):
    expected = await server.get_json(path)
    nexus.overrides["*"] = respond_with(500)
    clock.advance(minutes=10)

    assert await server.get_json(path) == expected


@pytest.mark.parametrize("failing_path", [STATUS_PATH, f"{STATUS_PATH}/inspection"])
async def test_one_failing_resource_does_not_hide_the_pits(server, nexus, failing_path):
    nexus.overrides[failing_path] = respond_with(500)

    assert (await get_teams(server))[1234]["pitAddress"] == "A1"


@pytest.mark.parametrize("path", [TEAMS_PATH, MAP_PATH])
async def test_failure_without_a_copy_is_503_and_not_an_empty_result(server, nexus, path):
    await server.get_json("/events")
    nexus.overrides["*"] = respond_with(500)

    assert (await server.client.get(path)).status_code == 503


async def test_teams_are_503_until_the_addresses_have_loaded(server, nexus):
    nexus.overrides[f"{STATUS_PATH}/pits"] = respond_with(500)

    assert (await server.client.get(TEAMS_PATH)).status_code == 503


async def test_teams_of_an_ended_event_are_404_and_not_a_list_without_pits(server, nexus, clock):
    await get_teams(server)
    nexus.overrides["*"] = respond_with(404)
    clock.advance(minutes=5)

    response = await server.client.get(TEAMS_PATH)

    assert (response.status_code, response.json()["code"]) == (404, "event_not_found")


async def test_map_does_not_depend_on_the_inspection_request(server, nexus):
    await server.get_json(MAP_PATH)

    assert nexus.count_requests(f"{STATUS_PATH}/inspection") == 0
