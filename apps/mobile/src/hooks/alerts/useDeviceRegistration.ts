import { randomUUID } from "expo-crypto";
import { useCallback } from "react";
import { useShallow } from "zustand/react/shallow";

import { deleteDevice, type DeviceRegistration, registerDevice } from "@/api/devices";
import type { HttpClient } from "@/api/httpClient";
import { useConnectionState } from "@/hooks/events/useConnection";
import { useActiveEvent } from "@/providers/ActiveEventProvider";
import { useServices } from "@/services/services";
import { updateDeliveryState, useAlertStatusStore, useDeliveryStore } from "@/stores/alertDeliveryStore";
import { hasEnabledPref } from "@/utilities/alerts/alertTypes";
import { HOUR_MS } from "@/utilities/time/duration";

import { useAlertConfig } from "./useAlertConfig";
import { useForegroundStartTime } from "./useForegroundStartTime";
import { usePushTokens } from "./usePushTokens";
import { useSerialEffect } from "./useSerialEffect";

type Tokens = Pick<
  DeviceRegistration,
  "pushToken" | "apnsEnvironment" | "pushToStartToken" | "liveActivityToken" | "liveActivityStartedAt"
>;

/** The server replaces a Live Activity at this age, and would do so again if the app registered it. */
const SERVER_RENEWAL_AGE_MS = 7.5 * HOUR_MS;

async function sendRegistration(
  client: HttpClient,
  body: Omit<DeviceRegistration, "deviceId">
): Promise<void> {
  // The id is stored before the request, so that a registration whose response is lost can still be deleted.
  const deviceId = useDeliveryStore.getState().deviceId ?? randomUUID();
  updateDeliveryState({ deviceId });
  useAlertStatusStore.setState({ isRegistrationPending: true });
  try {
    const { pushAvailable } = await registerDevice(client, { deviceId, ...body });
    const registration = {
      eventKey: body.eventKey,
      isPushAvailable: pushAvailable,
      hasToken: body.pushToken !== null
    };
    updateDeliveryState({ registration });
    useAlertStatusStore.setState({ isRegistrationPending: false, hasRegistrationFailed: false });
  } catch (error) {
    useAlertStatusStore.setState({ isRegistrationPending: false, hasRegistrationFailed: true });
    throw error;
  }
}

async function deleteRegistration(client: HttpClient): Promise<void> {
  const { deviceId } = useDeliveryStore.getState();
  if (deviceId === null) return;
  await deleteDevice(client, deviceId);
  updateDeliveryState({ deviceId: null, registration: null });
}

function useTokens(eventKey: string | undefined, foregroundStartMs: number): Tokens {
  const isIos = useServices().alerts.platform === "ios";
  return useDeliveryStore(
    useShallow(({ pushToken, apnsEnvironment, pushToStartToken, display }) => {
      const isCurrent = display !== null && foregroundStartMs - display.startedAtMs < SERVER_RENEWAL_AGE_MS;
      const activity = isIos && isCurrent && display.cacheKey === eventKey ? display : null;
      return {
        pushToken,
        apnsEnvironment,
        pushToStartToken,
        liveActivityToken: activity?.token ?? null,
        liveActivityStartedAt: activity && new Date(activity.startedAtMs).toISOString()
      };
    })
  );
}

/** Keeps the server's registration equal to the user's choices, and deletes it when there is nothing to send. */
export function useDeviceRegistration(): void {
  const { httpClient, alerts } = useServices();
  const event = useActiveEvent();
  const { prefs, followedTeams, alertedTeams, primaryTeam } = useAlertConfig();
  const eventKey = event && !event.isDemo && hasEnabledPref(prefs) ? event.key : undefined;
  const isOffline = useConnectionState() === "offline";
  const foregroundStartMs = useForegroundStartTime();
  const tokens = useTokens(eventKey, foregroundStartMs);

  const syncRegistration = useCallback(() => {
    if (eventKey === undefined) return deleteRegistration(httpClient);
    return sendRegistration(httpClient, {
      platform: alerts.platform,
      eventKey,
      prefs,
      followed: followedTeams,
      mutedTeams: followedTeams.filter((team) => !alertedTeams.includes(team)),
      primaryTeam,
      ...tokens
    });
  }, [httpClient, alerts.platform, eventKey, prefs, followedTeams, alertedTeams, primaryTeam, tokens]);

  usePushTokens(eventKey !== undefined);
  useSerialEffect(syncRegistration, `${foregroundStartMs}:${isOffline}`);
}
