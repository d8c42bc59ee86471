import type { ScheduleItem, TeamAtEvent } from "@/api/types";
import { getMatchTeams, isCalled, isUnfinishedMatch } from "@/utilities/schedule/matches";
import type { TeamColorMap } from "@/utilities/teams/following";

import type { MapPit } from "./mapGeometry";

export type Inspection = Pick<
  TeamAtEvent,
  "inspectionPassed" | "inspectionStatus" | "inspectionQueuePosition"
>;
type ListedTeam = Pick<TeamAtEvent, "number" | "name" | "pitAddress"> & Inspection;

/** Everything that the map, the list and the panel show about a team. */
export interface PitTeam extends ListedTeam {
  pit: MapPit | undefined;
  /** Set when the team is followed. */
  color: string | undefined;
  nextMatch: ScheduleItem | undefined;
  isCalled: boolean;
}

interface PitTeamSources {
  /** Undefined until the team list has loaded. The map's teams are used instead. */
  teams: TeamAtEvent[] | undefined;
  pits: MapPit[];
  items: ScheduleItem[];
  teamColors: TeamColorMap;
  cards: ReadonlyMap<number, { robotName: string }>;
}

const NO_INSPECTION: Inspection = {
  inspectionPassed: null,
  inspectionStatus: null,
  inspectionQueuePosition: null
};

function indexNextMatches(items: ScheduleItem[]): Map<number, ScheduleItem> {
  // The last entry for a team wins, so the order is reversed.
  const matches = items.filter(isUnfinishedMatch).reverse();
  return new Map(matches.flatMap((match) => getMatchTeams(match).map((team) => [team, match] as const)));
}

/** The team list is refreshed more often than the map, so its addresses take precedence over the map's teams. */
function indexPits(teams: ListedTeam[], pits: MapPit[]): Map<number, MapPit> {
  const listedAddresses = new Set(teams.map((team) => team.pitAddress));
  const pitsByAddress = new Map(pits.map((pit) => [pit.address, pit]));
  const pitsByTeam = new Map<number, MapPit>();
  for (const pit of pits) {
    if (pit.teamNumber !== null && !listedAddresses.has(pit.address)) pitsByTeam.set(pit.teamNumber, pit);
  }
  for (const team of teams) {
    const pit = pitsByAddress.get(team.pitAddress ?? "");
    if (pit) pitsByTeam.set(team.number, pit);
  }
  return pitsByTeam;
}

function listMapTeams(pits: MapPit[]): ListedTeam[] {
  const numbers = new Set(pits.map((pit) => pit.teamNumber).filter((number) => number !== null));
  return [...numbers].map((number) => ({ number, name: null, pitAddress: null, ...NO_INSPECTION }));
}

/** In order of team number. */
export function buildPitTeams({ teams, pits, items, teamColors, cards }: PitTeamSources): PitTeam[] {
  const listedTeams = teams ?? listMapTeams(pits);
  const pitsByTeam = indexPits(listedTeams, pits);
  const nextMatches = indexNextMatches(items);
  return listedTeams
    .map((team): PitTeam => {
      const pit = pitsByTeam.get(team.number);
      const nextMatch = nextMatches.get(team.number);
      return {
        ...team,
        name: team.name ?? (cards.get(team.number)?.robotName || null),
        pitAddress: team.pitAddress ?? pit?.address ?? null,
        pit,
        color: teamColors.get(team.number),
        nextMatch,
        isCalled: nextMatch !== undefined && isCalled(nextMatch)
      };
    })
    .sort((first, second) => first.number - second.number);
}
