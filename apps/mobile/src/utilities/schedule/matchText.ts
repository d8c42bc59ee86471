import type { ScheduleItem } from "@/api/types";
import type { TeamColorMap } from "@/utilities/teams/following";
import { formatList, joinDetails } from "@/utilities/text";
import type { TimeFormatter } from "@/utilities/time/timeFormatter";

import {
  type Alliance,
  ALLIANCE_NAMES,
  ALLIANCES,
  getAllianceTeams,
  getMatchTeams,
  STATUS_LABELS
} from "./matches";

export const TIME_UNKNOWN = "Time TBD";
export const TEAMS_UNKNOWN = "Teams TBD";

/** "Queue 2:31 · Start 3:02" */
export function formatMatchTimes(match: ScheduleItem, formatTime: TimeFormatter["formatTime"]): string {
  const times = joinDetails([
    match.estQueueTime && `Queue ${formatTime(match.estQueueTime)}`,
    match.estStartTime && `Start ${formatTime(match.estStartTime)}`
  ]);
  return times || TIME_UNKNOWN;
}

/** "12:05 · queuing resumes 1:00". A break that ends on a later day names that day. */
export function formatBreakTimes(
  { estStartTime, estEndTime }: ScheduleItem,
  formatter: TimeFormatter
): string {
  const resumeTime =
    estEndTime &&
    (estStartTime && !formatter.isSameDay(estStartTime, estEndTime)
      ? formatter.formatTimeWithDay(estEndTime, Date.parse(estStartTime))
      : formatter.formatShortTime(estEndTime));
  const times = joinDetails([
    estStartTime && formatter.formatShortTime(estStartTime),
    resumeTime && `queuing resumes ${resumeTime}`
  ]);
  return times || TIME_UNKNOWN;
}

function describeAlliance(match: ScheduleItem, alliance: Alliance): string {
  const teams = getAllianceTeams(match, alliance).map((team) => team ?? "an empty station");
  return `${ALLIANCE_NAMES[alliance]} ${formatList(teams) || "to be decided"}`;
}

/** A match row as one sentence, for a screen reader. */
export function describeMatch(
  match: ScheduleItem,
  teamColors: TeamColorMap,
  formatter: TimeFormatter
): string {
  const followedTeams = getMatchTeams(match).filter((team) => teamColors.has(team));
  return [
    match.label,
    STATUS_LABELS[match.status],
    followedTeams.length > 0 && `following ${formatList(followedTeams)}`,
    ...ALLIANCES.map((alliance) => describeAlliance(match, alliance)),
    formatMatchTimes(match, formatter.formatTime).replace(" · ", ", ")
  ]
    .filter(Boolean)
    .join(", ");
}
