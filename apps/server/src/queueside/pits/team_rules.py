"""The join of the source's team list, pit addresses, pit map and inspections, each of which can be absent."""

from queueside.pits.schemas import InspectionStatus, MapPit, PitMap, TeamAtEvent, TeamList
from queueside.queue_source.protocol import SourceInspection
from queueside.schedule.schemas import CALLED_STATUSES, ScheduleItem


def assign_teams_to_pits(pit_map: PitMap, pit_addresses: dict[int, str]) -> PitMap:
    """Some maps name no teams, so `pit_addresses` decides wherever it names a pit of the map."""
    map_addresses = {pit.address for pit in pit_map.pits}
    teams_by_address = {address: team for team, address in pit_addresses.items()}

    def find_team(pit: MapPit) -> int | None:
        has_other_pit = pit.team_number is not None and pit_addresses.get(pit.team_number) in map_addresses
        return teams_by_address.get(pit.address, None if has_other_pit else pit.team_number)

    pits = [pit.model_copy(update={"team_number": find_team(pit)}) for pit in pit_map.pits]
    return pit_map.model_copy(update={"pits": pits})


def build_team_list(
    team_numbers: list[int],
    pit_addresses: dict[int, str],
    pit_map: PitMap | None,
    inspections: dict[int, SourceInspection] | None,
    items: list[ScheduleItem],
) -> TeamList:
    pits = assign_teams_to_pits(pit_map, pit_addresses).pits if pit_map else []
    pits_by_address = {pit.address: pit for pit in pits}
    pits_by_team = {pit.team_number: pit for pit in pits if pit.team_number}
    called_teams = collect_teams([item for item in items if item.status in CALLED_STATUSES])
    all_teams = {*team_numbers, *pit_addresses, *pits_by_team, *(inspections or {}), *collect_teams(items)}

    def build_team(number: int) -> TeamAtEvent:
        address = pit_addresses.get(number)
        pit = pits_by_address.get(address or "") or pits_by_team.get(number)
        inspection = (inspections or {}).get(number, SourceInspection(inspected=False))
        return TeamAtEvent(
            number=number,
            name=None,
            pit_address=address or (pit.address if pit else None),
            pit_x=compute_fraction(pit.x, pit_map.width) if pit and pit_map else None,
            pit_y=compute_fraction(pit.y, pit_map.height) if pit and pit_map else None,
            inspection_passed=None if inspections is None else has_passed_inspection(inspection),
            inspection_status=inspection.status,
            inspection_queue_position=inspection.queue_position,
            active_queuing=number in called_teams,
        )

    return TeamList(teams=[build_team(number) for number in sorted(all_teams)])


def collect_teams(items: list[ScheduleItem]) -> set[int]:
    return {team for item in items for team in item.red_teams + item.blue_teams if team is not None}


def compute_fraction(coordinate: float, map_length: float) -> float:
    return round(min(max(coordinate / map_length, 0), 1), 6)


def has_passed_inspection(inspection: SourceInspection) -> bool:
    if inspection.status is None:
        return inspection.inspected
    return inspection.status is InspectionStatus.COMPLETE
