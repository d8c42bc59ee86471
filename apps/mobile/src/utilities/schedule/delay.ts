import type { ScheduleItem } from "@/api/types";
import { formatMinutes, HOUR_MS, MINUTE_MS } from "@/utilities/time/duration";

import { findNextMatch } from "./matches";

const ON_TIME_TOLERANCE_MS = 2 * MINUTE_MS;
// The source has published start times that were a day wrong.
const MAX_PLAUSIBLE_DELAY_MS = 6 * HOUR_MS;

/** Compares the next match with its published start. Returns undefined while no match is under way. */
export function describeDelay(items: ScheduleItem[]): string | undefined {
  const match = findNextMatch(items);
  if (!match?.estStartTime || !match.scheduledStartTime || match.status === "scheduled") return undefined;

  const delayMs = Date.parse(match.estStartTime) - Date.parse(match.scheduledStartTime);
  if (Math.abs(delayMs) > MAX_PLAUSIBLE_DELAY_MS) return undefined;
  if (Math.abs(delayMs) < ON_TIME_TOLERANCE_MS) return "running on time";
  return `running ${formatMinutes(Math.abs(delayMs))} ${delayMs > 0 ? "late" : "early"}`;
}
