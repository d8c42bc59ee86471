import { useCallback } from "react";

import type { LiveDisplayState } from "@/api/devices";
import { useSchedule } from "@/hooks/events/useEventData";
import { useActiveEvent } from "@/providers/ActiveEventProvider";
import type { LiveDisplayService } from "@/services/alerts/alertServices";
import { useServices } from "@/services/services";
import { updateDeliveryState, useAlertStatusStore, useDeliveryStore } from "@/stores/alertDeliveryStore";
import { useDeviceStore } from "@/stores/deviceStore";
import { buildContent, buildState, getPhase } from "@/utilities/alerts/liveDisplayRules";
import { HOUR_MS, MINUTE_MS } from "@/utilities/time/duration";

import { useAlertConfig } from "./useAlertConfig";
import { useHasPushRegistration } from "./useDeliveryMode";
import { useForegroundStartTime } from "./useForegroundStartTime";
import { useSerialEffect } from "./useSerialEffect";
import { useUpdateTime } from "./useUpdateTime";

/** iOS ends a Live Activity after 8 h, so an older one is replaced while the app is able to. */
const RENEWAL_AGE_MS = 2 * HOUR_MS;
/** Older data may predate what the server has pushed, and must not replace that. */
const MAX_OVERWRITE_AGE_MS = 2 * MINUTE_MS;

function forgetDisplay(): void {
  if (useDeliveryStore.getState().display) updateDeliveryState({ display: null });
}

async function startDisplay(
  service: LiveDisplayService,
  state: LiveDisplayState,
  cacheKey: string
): Promise<void> {
  // iOS starts an activity in the foreground only.
  if (!useDeviceStore.getState().isForeground) return;
  const id = await service.start(state).catch(() => null);
  useAlertStatusStore.setState({ isLiveDisplayBlocked: id === null });
  if (id !== null) updateDeliveryState({ display: { id, cacheKey, startedAtMs: Date.now(), token: null } });
}

async function showState(
  service: LiveDisplayService,
  state: LiveDisplayState,
  cacheKey: string,
  hasPushRegistration: boolean
): Promise<void> {
  const nowMs = Date.now();
  const canOverwrite = !hasPushRegistration || nowMs - Date.parse(state.updatedAt) <= MAX_OVERWRITE_AGE_MS;
  if (state.event === "end") {
    if (!canOverwrite) return;
    await service.end(state);
    forgetDisplay();
    return;
  }

  const { display } = useDeliveryStore.getState();
  const isRunning = display !== null && (await service.isRunning(display.id));
  const needsStart = !isRunning || (canOverwrite && nowMs - display.startedAtMs > RENEWAL_AGE_MS);
  if (needsStart && Date.parse(state.staleAt) > nowMs) await startDisplay(service, state, cacheKey);
  else if (isRunning && canOverwrite) await service.update(state);
}

/** Starts, updates and ends the lock screen display from the app's own copy of the schedule. */
export function useLiveDisplay(): void {
  const { liveDisplay } = useServices().alerts;
  const activeEvent = useActiveEvent();
  const { prefs, followedTeams, primaryTeam } = useAlertConfig();
  const event = prefs.liveActivity ? activeEvent : null;
  const items = useSchedule().data?.items;
  const updatedAtMs = useUpdateTime();
  const hasPushRegistration = useHasPushRegistration();

  const syncDisplay = useCallback(async () => {
    await liveDisplay.setPushUpdatesEnabled(event !== null && !event.isDemo);
    const { display } = useDeliveryStore.getState();
    if (!event || (display && display.cacheKey !== event.cacheKey)) {
      await liveDisplay.dismiss();
      forgetDisplay();
    }
    if (!event || !items || updatedAtMs === undefined) return;

    const isEnded = getPhase(items, event.clock.getTimeMs()) === "ended";
    const content = buildContent(items, followedTeams, primaryTeam, event.clock);
    const state = buildState(isEnded ? "end" : "update", event.key, content, updatedAtMs);
    await showState(liveDisplay, state, event.cacheKey, hasPushRegistration);
  }, [liveDisplay, event, items, updatedAtMs, followedTeams, primaryTeam, hasPushRegistration]);

  useSerialEffect(syncDisplay, useForegroundStartTime());
}
