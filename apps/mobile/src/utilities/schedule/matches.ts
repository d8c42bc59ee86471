import type { ItemStatus, ScheduleItem } from "@/api/types";

export type Alliance = "red" | "blue";

export const ALLIANCES: readonly Alliance[] = ["red", "blue"];
export const ALLIANCE_NAMES: Record<Alliance, string> = { red: "Red", blue: "Blue" };
export const STATION_COUNT = 3;

export const STATUS_LABELS: Record<ItemStatus, string> = {
  scheduled: "Scheduled",
  queuingSoon: "Queuing soon",
  nowQueuing: "Now queuing",
  onDeck: "On deck",
  onField: "On field",
  inProgress: "In progress",
  finished: "Finished"
};

export interface Assignment {
  alliance: Alliance;
  /** 1-3, or null for the fourth team of an alliance. */
  station: number | null;
  partners: number[];
}

export function getAllianceTeams(match: ScheduleItem, alliance: Alliance): (number | null)[] {
  return alliance === "red" ? match.redTeams : match.blueTeams;
}

export function getMatchTeams(match: ScheduleItem): number[] {
  return [...match.redTeams, ...match.blueTeams].filter((team) => team !== null);
}

export function hasTeam(match: ScheduleItem, teamNumber: number): boolean {
  return match.redTeams.includes(teamNumber) || match.blueTeams.includes(teamNumber);
}

export function getAssignment(match: ScheduleItem, teamNumber: number): Assignment | undefined {
  const alliance = ALLIANCES.find((candidate) => getAllianceTeams(match, candidate).includes(teamNumber));
  if (!alliance) return undefined;
  const teams = getAllianceTeams(match, alliance);
  const index = teams.indexOf(teamNumber);
  return {
    alliance,
    station: index < STATION_COUNT ? index + 1 : null,
    partners: teams.filter((team): team is number => team !== null && team !== teamNumber)
  };
}

export function isUnfinishedMatch(item: ScheduleItem): boolean {
  return item.kind === "match" && item.status !== "finished";
}

/** True from the call to queue until the match is finished. */
export function isCalled({ status }: ScheduleItem): boolean {
  return status === "nowQueuing" || status === "onDeck" || status === "onField";
}

/** The match on the field, or else the earliest unfinished one. */
export function findNextMatch(items: ScheduleItem[]): ScheduleItem | undefined {
  return items.find((item) => item.status === "onField") ?? items.find(isUnfinishedMatch);
}

/** The team's unfinished matches, in play order. */
export function findUpcomingMatches(items: ScheduleItem[], teamNumber: number): ScheduleItem[] {
  return items.filter((item) => isUnfinishedMatch(item) && hasTeam(item, teamNumber));
}
