import type { ScheduleItem } from "@/api/types";
import type { Field } from "@/seasons/field";
import {
  type Alliance,
  ALLIANCE_NAMES,
  ALLIANCES,
  getAllianceTeams,
  STATION_COUNT
} from "@/utilities/schedule/matches";
import type { Point } from "@/utilities/viewport/viewport";

import type { Board, Layer, StationId } from "./board";
import { getOppositePoint } from "./fieldView";

export interface Station {
  id: StationId;
  alliance: Alliance;
  index: 0 | 1 | 2;
}

export const STATIONS: readonly Station[] = [
  { id: "red1", alliance: "red", index: 0 },
  { id: "red2", alliance: "red", index: 1 },
  { id: "red3", alliance: "red", index: 2 },
  { id: "blue1", alliance: "blue", index: 0 },
  { id: "blue2", alliance: "blue", index: 1 },
  { id: "blue3", alliance: "blue", index: 2 }
];

/** "Red 2" */
export function formatStation({ alliance, index }: Station): string {
  return `${ALLIANCE_NAMES[alliance]} ${index + 1}`;
}

/** "R2" */
export function formatShortStation({ alliance, index }: Station): string {
  return `${ALLIANCE_NAMES[alliance].charAt(0)}${index + 1}`;
}

/** Converts a point that `field` gives for blue to the half of `alliance`. */
export function getAlliancePoint(field: Field, alliance: Alliance, bluePoint: Point): Point {
  return alliance === "blue" ? bluePoint : getOppositePoint(field, bluePoint);
}

export function getTokenPosition(field: Field, positions: Layer["positions"], station: Station): Point {
  return (
    positions[station.id] ?? getAlliancePoint(field, station.alliance, field.startPositions[station.index])
  );
}

/** The teams to choose from, or none unless the alliance has a fourth team. */
export function listCandidateTeams(match: ScheduleItem | null, alliance: Alliance): number[] {
  const teams = match ? getAllianceTeams(match, alliance) : [];
  const hasFourthTeam = teams.slice(STATION_COUNT).some((team) => team !== null);
  return hasFourthTeam ? teams.filter((team) => team !== null) : [];
}

export function listFourTeamAlliances(match: ScheduleItem | null): Alliance[] {
  return ALLIANCES.filter((alliance) => listCandidateTeams(match, alliance).length > 0);
}

/** The teams at stations 1-3: the user's choice while all of it is still in the alliance, else the schedule's. */
export function getLineup(
  match: ScheduleItem | null,
  lineups: Board["lineups"],
  alliance: Alliance
): (number | null)[] {
  const candidates = listCandidateTeams(match, alliance);
  const lineup = lineups[alliance];
  if (lineup?.every((team) => team === null || candidates.includes(team))) return lineup;
  const teams = match ? getAllianceTeams(match, alliance) : [];
  return Array.from({ length: STATION_COUNT }, (_, index) => teams[index] ?? null);
}

export function getStationTeam(
  match: ScheduleItem | null,
  lineups: Board["lineups"],
  station: Station
): number | null {
  return getLineup(match, lineups, station.alliance)[station.index] ?? null;
}

/** A team that is already at another station trades stations with the one that it replaces. */
export function assignTeam(lineup: (number | null)[], stationIndex: number, team: number): (number | null)[] {
  const replacedTeam = lineup[stationIndex] ?? null;
  return lineup.map((current, index) => {
    if (index === stationIndex) return team;
    return current === team ? replacedTeam : current;
  });
}
