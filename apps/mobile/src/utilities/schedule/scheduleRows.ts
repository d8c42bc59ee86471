import type { ScheduleItem } from "@/api/types";
import type { TeamColorMap } from "@/utilities/teams/following";
import type { TimeFormatter } from "@/utilities/time/timeFormatter";

import { getMatchTeams } from "./matches";

export type ScheduleFilter = "all" | "followed";

export interface DayHeading {
  kind: "day";
  id: string;
  label: string;
}

export type ScheduleRow = ScheduleItem | DayHeading;

export function hasFollowedTeam(item: ScheduleItem, teamColors: TeamColorMap): boolean {
  return getMatchTeams(item).some((team) => teamColors.has(team));
}

/** The Followed filter keeps the breaks, which concern every team. */
export function filterItems(
  items: ScheduleItem[],
  filter: ScheduleFilter,
  teamColors: TeamColorMap
): ScheduleItem[] {
  return filter === "all"
    ? items
    : items.filter((item) => item.kind !== "match" || hasFollowedTeam(item, teamColors));
}

/** Inserts a heading where the day changes. A list that starts today needs none at the top. */
export function insertDayHeadings(
  items: ScheduleItem[],
  nowMs: number,
  formatter: TimeFormatter
): ScheduleRow[] {
  let currentDay: string | number = nowMs;
  return items.flatMap((item): ScheduleRow[] => {
    const time = item.estStartTime ?? item.scheduledStartTime;
    if (time === null || formatter.isSameDay(time, currentDay)) return [item];
    currentDay = time;
    return [{ kind: "day", id: `day-${item.id}`, label: formatter.formatDay(time, nowMs) }, item];
  });
}
