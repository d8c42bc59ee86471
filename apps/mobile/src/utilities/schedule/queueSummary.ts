import type { ScheduleItem } from "@/api/types";
import type { Following } from "@/utilities/teams/following";

import { findNextMatch, findUpcomingMatches, getMatchTeams, hasTeam, isUnfinishedMatch } from "./matches";

export type IdleReason = "notScheduled" | "waitingForQualifications" | "waitingForPlayoffs" | "noMoreMatches";

/** `teamNumber` is null when the summary is about the event as a whole. */
export interface MatchSummary {
  kind: "match";
  teamNumber: number | null;
  match: ScheduleItem;
  laterMatch: ScheduleItem | undefined;
}

export interface IdleSummary {
  kind: "idle";
  teamNumber: number | null;
  reason: IdleReason;
}

export type QueueSummary = MatchSummary | IdleSummary;

/** True while the summary's team is called and is not yet on deck. */
export function mustQueue({ teamNumber, match }: MatchSummary): boolean {
  return teamNumber !== null && match.status === "nowQueuing";
}

const isQualification = (item: ScheduleItem): boolean => item.label.startsWith("Qualification");
const isPlayoff = (item: ScheduleItem): boolean =>
  item.kind === "match" && /^(Playoff|Final)/.test(item.label);
const isUndecided = (match: ScheduleItem): boolean =>
  [match.redTeams, match.blueTeams].some((teams) => teams.every((team) => team === null));

function getIdleReason(items: ScheduleItem[], teamNumber: number | null): IdleReason {
  const includesTeam = (item: ScheduleItem): boolean => teamNumber === null || hasTeam(item, teamNumber);
  const playoffs = items.filter(isPlayoff);
  if (playoffs.length === 0 && !items.some(isQualification)) return "waitingForQualifications";
  if (!items.some(includesTeam)) return "notScheduled";
  if (playoffs.length === 0) return "waitingForPlayoffs";

  // An undecided match can still go to the team, unless the bracket has started without it.
  const hasBracketStarted = playoffs.some((match) => match.status === "finished");
  const isCandidate = !hasBracketStarted || playoffs.some(includesTeam);
  return isCandidate && playoffs.filter(isUnfinishedMatch).some(isUndecided)
    ? "waitingForPlayoffs"
    : "noMoreMatches";
}

function findNextFollowedTeam(items: ScheduleItem[], following: Following): number | undefined {
  const followedNumbers = new Set(following.teams.map((team) => team.number));
  const unfinished = items.filter(isUnfinishedMatch);
  const queuing = unfinished.filter((match) => match.status !== "onField");
  return [...queuing, ...unfinished].flatMap(getMatchTeams).find((team) => followedNumbers.has(team));
}

/** The user's own team, else the followed team that queues next, else the event's next match. */
export function summarizeQueue(items: ScheduleItem[], following: Following): QueueSummary {
  const teamNumber = following.primaryTeam ?? findNextFollowedTeam(items, following) ?? null;
  const [match, laterMatch] =
    teamNumber === null ? listEventMatches(items) : findUpcomingMatches(items, teamNumber);
  return match
    ? { kind: "match", teamNumber, match, laterMatch }
    : { kind: "idle", teamNumber, reason: getIdleReason(items, teamNumber) };
}

function listEventMatches(items: ScheduleItem[]): ScheduleItem[] {
  const nextMatch = findNextMatch(items);
  return nextMatch ? items.slice(items.indexOf(nextMatch)).filter(isUnfinishedMatch) : [];
}
