import { useQueryClient } from "@tanstack/react-query";
import { useEffect } from "react";

import { type CachedResource, patchCachedBody } from "@/api/cachedResource";
import { useActiveEvent, useEventResources } from "@/providers/ActiveEventProvider";
import { useHasNetwork, useIsForeground } from "@/stores/deviceStore";
import { addAnnouncement, applyStatusMessage } from "@/utilities/schedule/schedulePatches";
import { MINUTE_MS, SECOND_MS } from "@/utilities/time/duration";

import { usePolling, useRefresh, useResourceBody } from "./useResource";

export const POLL_INTERVAL_MS = 15 * SECOND_MS;
const PIT_DATA_POLL_INTERVAL_MS = 5 * MINUTE_MS;

/** Polls more often until the device has a copy, since the signal may not last. The demo's clock runs fast. */
function usePitDataPolling<Body>(resource: CachedResource<Body> | undefined): void {
  const hasCopy = useResourceBody(resource).data !== undefined;
  const serverIntervalMs = hasCopy ? PIT_DATA_POLL_INTERVAL_MS : MINUTE_MS;
  usePolling(resource, useActiveEvent()?.isDemo ? POLL_INTERVAL_MS : serverIntervalMs);
}

function useScheduleSubscription(): void {
  const client = useQueryClient();
  const feed = useActiveEvent()?.feed;
  const resource = useEventResources()?.schedule;
  const refreshSchedule = useRefresh(resource);
  const isForeground = useIsForeground();
  // A change of network subscribes again, which skips the rest of the socket's backoff.
  const hasNetwork = useHasNetwork();

  useEffect(() => {
    if (!feed || !resource || !isForeground) return;
    return feed.subscribe({
      onConnect: () => void refreshSchedule(),
      onStatus: (message) => patchCachedBody(client, resource, (body) => applyStatusMessage(body, message)),
      onAnnouncement: (announcement) =>
        patchCachedBody(client, resource, (body) => addAnnouncement(body, announcement))
    });
  }, [client, feed, resource, refreshSchedule, isForeground, hasNetwork]);
}

/** Keeps the active event's data current on every screen. The root navigator calls it once. */
export function useEventSync(): void {
  const resources = useEventResources();
  usePolling(resources?.schedule, POLL_INTERVAL_MS);
  usePitDataPolling(resources?.teams);
  usePitDataPolling(resources?.pitMap);
  useScheduleSubscription();
}
