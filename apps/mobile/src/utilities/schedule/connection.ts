import { MINUTE_MS } from "@/utilities/time/duration";

/** "delayed": our server answers, but it has not heard from the queuing source. "ended": it answers 404. */
export type ConnectionState = "live" | "delayed" | "offline" | "ended";

export interface Freshness {
  fetchedAtMs: number;
  dataAsOfMs: number;
}

interface ConnectionFacts extends Freshness {
  hasNetwork: boolean;
  failureCount: number;
  isEventGone: boolean;
}

const OFFLINE_FAILURE_COUNT = 3;
const MAX_SOURCE_LAG_MS = MINUTE_MS;

function isSourceDelayed({ fetchedAtMs, dataAsOfMs }: Freshness): boolean {
  return fetchedAtMs - dataAsOfMs > MAX_SOURCE_LAG_MS;
}

export function getConnectionState(facts: ConnectionFacts): ConnectionState {
  if (!facts.hasNetwork) return "offline";
  if (facts.isEventGone) return "ended";
  if (facts.failureCount >= OFFLINE_FAILURE_COUNT) return "offline";
  return isSourceDelayed(facts) ? "delayed" : "live";
}

/** The last good fetch, or the source data's time when the server's copy was already old. */
export function getUpdatedAtMs(freshness: Freshness): number {
  return isSourceDelayed(freshness) ? freshness.dataAsOfMs : freshness.fetchedAtMs;
}
