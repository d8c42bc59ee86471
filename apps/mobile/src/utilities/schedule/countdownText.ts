import { describeCountdown, formatCountdown } from "@/utilities/time/duration";
import type { TimeFormatter } from "@/utilities/time/timeFormatter";

import type { Countdown } from "./countdown";
import { TIME_UNKNOWN } from "./matchText";
import { type MatchSummary, mustQueue } from "./queueSummary";

export interface CountdownText {
  caption: string;
  value: string;
  /** `value` for a screen reader. It changes at most once a minute. */
  spokenValue: string;
}

interface TextContext {
  nowMs: number;
  formatter: TimeFormatter;
  /** False when the schedule may be out of date. The text then says that the time is an estimate. */
  isLive: boolean;
}

function getAction(summary: MatchSummary, countdown: Countdown, isLive: boolean): string {
  if (!isLive) return `Expected to ${countdown.target}`;
  if (countdown.target === "queue") return "Queue";
  return mustQueue(summary) ? "Queue now · starts" : "Starts";
}

export function getCountdownText(
  summary: MatchSummary,
  countdown: Countdown,
  context: TextContext
): CountdownText {
  const { nowMs, formatter, isLive } = context;
  const action = getAction(summary, countdown, isLive);
  const createText = (caption: string, value: string): CountdownText => ({
    caption,
    value,
    spokenValue: value
  });

  switch (countdown.state) {
    case "running":
      return {
        caption: `${action} in`,
        value: formatCountdown(countdown.remainingMs),
        spokenValue: describeCountdown(countdown.remainingMs)
      };
    case "laterDay": {
      const day = formatter.formatDay(countdown.targetMs, nowMs).replace("Tomorrow", "tomorrow");
      return createText(`${action} ${day} at`, formatter.formatTime(countdown.targetMs));
    }
    case "overdue":
      return createText(action, "Any moment");
    case "unknown":
      return createText(action, TIME_UNKNOWN);
    case "onField":
      return createText(isLive ? "Right now" : "At the last update", "On the field");
  }
}
