import type { CacheEntry } from "@/api/cachedResource";
import { hasErrorStatus } from "@/api/httpClient";
import type { Schedule } from "@/api/types";
import { useClockTime } from "@/hooks/time/useClockTime";
import { useActiveEvent, useEventResources } from "@/providers/ActiveEventProvider";
import { useHasNetwork } from "@/stores/deviceStore";
import {
  type ConnectionState,
  type Freshness,
  getConnectionState,
  getUpdatedAtMs
} from "@/utilities/schedule/connection";
import { DEVICE_CLOCK } from "@/utilities/time/clock";
import { MINUTE_MS } from "@/utilities/time/duration";

import { useResourceEntry } from "./useResource";

function selectFreshness({ fetchedAtMs, dataAsOfMs }: CacheEntry<Schedule>): Freshness {
  return { fetchedAtMs, dataAsOfMs: dataAsOfMs ?? fetchedAtMs };
}

/** The age of the schedule. It changes on every poll. */
export function useFreshness(): Freshness | undefined {
  return useResourceEntry(useEventResources()?.schedule, selectFreshness).data;
}

export function useConnectionState(): ConnectionState {
  const isDemo = useActiveEvent()?.isDemo === true;
  const hasNetwork = useHasNetwork();
  const { data } = useResourceEntry(useEventResources()?.schedule, (entry) =>
    getConnectionState({
      ...selectFreshness(entry),
      hasNetwork,
      failureCount: entry.failures?.count ?? 0,
      isEventGone: hasErrorStatus(entry.failures?.lastError, 404)
    })
  );
  if (isDemo) return "live";
  return data ?? (hasNetwork ? "live" : "offline");
}

/** False for a saved schedule that no poll has confirmed in the last minute. Renders the caller every second. */
export function useIsScheduleCurrent(): boolean {
  const state = useConnectionState();
  const freshness = useFreshness();
  const nowMs = useClockTime(DEVICE_CLOCK);
  return state === "live" && freshness !== undefined && nowMs - getUpdatedAtMs(freshness) < MINUTE_MS;
}
