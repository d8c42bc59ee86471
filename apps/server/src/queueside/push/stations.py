"""Where each team of a match stands."""

from typing import NamedTuple

from queueside.push.schemas import Alliance
from queueside.schedule.schemas import ScheduleItem


class Station(NamedTuple):
    alliance: Alliance
    number: int


def get_stations(match: ScheduleItem) -> dict[int, Station]:
    """Map each team number in `match` to its station, red before blue."""
    alliances: dict[Alliance, list[int | None]] = {"red": match.red_teams, "blue": match.blue_teams}
    return {
        team: Station(alliance, number)
        for alliance, teams in alliances.items()
        for number, team in enumerate(teams, start=1)
        if team is not None
    }
