import { isCalled } from "./matches";
import type { MatchSummary } from "./queueSummary";
import type { TimeFormatter } from "@/utilities/time/timeFormatter";

/** A team counts down to its call, and from then on to the start. */
export type CountdownTarget = "queue" | "start";

export type Countdown = { target: CountdownTarget } & (
  | { state: "running"; remainingMs: number }
  | { state: "laterDay"; targetMs: number }
  | { state: "unknown" | "overdue" | "onField" }
);

export function getCountdown(summary: MatchSummary, nowMs: number, formatter: TimeFormatter): Countdown {
  const { match, teamNumber } = summary;
  const target = teamNumber === null || isCalled(match) ? "start" : "queue";
  const targetTime = target === "queue" ? match.estQueueTime : match.estStartTime;
  const targetMs = targetTime === null ? null : Date.parse(targetTime);

  if (targetMs === null || targetMs <= nowMs) {
    if (match.status === "onField") return { target, state: "onField" };
    return { target, state: targetMs === null ? "unknown" : "overdue" };
  }
  return isCalled(match) || formatter.isSameDay(targetMs, nowMs)
    ? { target, state: "running", remainingMs: targetMs - nowMs }
    : { target, state: "laterDay", targetMs };
}
