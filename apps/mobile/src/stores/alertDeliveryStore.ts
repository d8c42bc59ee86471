import { z } from "zod";
import { create } from "zustand";

import type { NotificationPermission } from "@/services/alerts/alertServices";
import { createPersistedStore } from "@/storage/createPersistedStore";
import { type AlertKey, formatKey } from "@/utilities/alerts/alertRules";

const MAX_RAISED_KEY_COUNT = 500;

// Tokens are stored so that a launch does not replace a working registration with one that has none.
const deliveryStateSchema = z.object({
  /** Set from the first attempt to register until the server confirms the deletion. */
  deviceId: z.string().nullable(),
  registration: z
    .object({ eventKey: z.string(), isPushAvailable: z.boolean(), hasToken: z.boolean() })
    .nullable(),
  pushToken: z.string().nullable(),
  apnsEnvironment: z.enum(["sandbox", "production"]).nullable(),
  pushToStartToken: z.string().nullable(),
  /** The live display that the app started. */
  display: z
    .object({ id: z.string(), cacheKey: z.string(), startedAtMs: z.number(), token: z.string().nullable() })
    .nullable(),
  raisedKeys: z.array(z.string()),
  reminderTimes: z.record(z.string(), z.number())
});

const store = createPersistedStore(
  "alertDelivery",
  { version: 1, schema: deliveryStateSchema },
  {
    deviceId: null,
    registration: null,
    pushToken: null,
    apnsEnvironment: null,
    pushToStartToken: null,
    display: null,
    raisedKeys: [],
    reminderTimes: {}
  }
);

export const useDeliveryStore = store.useStore;
export const updateDeliveryState = store.updateState;

/** What holds for this launch only. */
interface AlertStatus {
  /** Null until the system has answered. */
  permission: NotificationPermission | null;
  isRegistrationPending: boolean;
  hasRegistrationFailed: boolean;
  isLiveDisplayBlocked: boolean;
}

export const useAlertStatusStore = create<AlertStatus>(() => ({
  permission: null,
  isRegistrationPending: false,
  hasRegistrationFailed: false,
  isLiveDisplayBlocked: false
}));

export function loadDeliveryState(): Promise<void> {
  useAlertStatusStore.setState(useAlertStatusStore.getInitialState());
  return store.loadState();
}

/** Records `keys` as raised, and returns those that had not been raised before. */
export function claimAlertKeys(cacheKey: string, keys: AlertKey[]): AlertKey[] {
  const { raisedKeys } = useDeliveryStore.getState();
  const newKeys = keys.filter((key) => !raisedKeys.includes(formatKey(cacheKey, key)));
  if (newKeys.length > 0) {
    const allKeys = [...raisedKeys, ...newKeys.map((key) => formatKey(cacheKey, key))];
    store.updateState({ raisedKeys: allKeys.slice(-MAX_RAISED_KEY_COUNT) });
  }
  return newKeys;
}
