import { useEffect, useEffectEvent, useRef } from "react";

import type { AlertPayload } from "@/api/devices";
import type { Schedule } from "@/api/types";
import { useFreshness } from "@/hooks/events/useConnection";
import { useSchedule } from "@/hooks/events/useEventData";
import { useActiveEvent, useEventClock } from "@/providers/ActiveEventProvider";
import type { NotificationService } from "@/services/alerts/alertServices";
import { useServices } from "@/services/services";
import { claimAlertKeys } from "@/stores/alertDeliveryStore";
import { buildAlerts, findDueKeys, listAlertKeys, selectKeys } from "@/utilities/alerts/alertRules";
import { listEnabledTypes } from "@/utilities/alerts/alertTypes";
import { MINUTE_MS } from "@/utilities/time/duration";

import { useAlertConfig } from "./useAlertConfig";
import { useDeliveryMode, useHasPushRegistration } from "./useDeliveryMode";
import { useForegroundStartTime } from "./useForegroundStartTime";

interface Snapshot {
  cacheKey: string;
  schedule: Schedule;
  fetchedAtMs: number;
}

/** A longer gap between two responses means that the device was offline, and may have missed a push. */
const MAX_ONLINE_GAP_MS = MINUTE_MS;

function presentAlert(notifications: NotificationService, alert: AlertPayload): void {
  const { idempotencyKey, type, title, body, eventKey, itemId } = alert;
  void notifications.present({ id: idempotencyKey, type, title, body, target: { eventKey, itemId, type } });
}

/** Presents each push that arrives in the foreground, unless the app has raised that alert already. */
export function usePushAlerts(): void {
  const { notifications } = useServices().alerts;

  useEffect(
    () =>
      notifications.subscribeToPushes((alert) => {
        if (claimAlertKeys(alert.eventKey, listAlertKeys(alert)).length > 0)
          presentAlert(notifications, alert);
      }),
    [notifications]
  );
}

/** Raises the alerts of each schedule change that the server cannot be relied on to have pushed. */
export function useLocalAlerts(): void {
  const { notifications } = useServices().alerts;
  const clock = useEventClock();
  const { prefs, alertedTeams } = useAlertConfig();
  const mode = useDeliveryMode();
  const hasPushRegistration = useHasPushRegistration();
  const foregroundStartMs = useForegroundStartTime();
  const cacheKey = useActiveEvent()?.cacheKey;
  const schedule = useSchedule().data;
  const fetchedAtMs = useFreshness()?.fetchedAtMs;
  const lastSnapshot = useRef<Snapshot>(undefined);

  const raiseAlerts = useEffectEvent((previous: Snapshot, current: Snapshot) => {
    // The app cannot tell which pushes were shown while it was closed, so it leaves that period to the server.
    if (hasPushRegistration && previous.fetchedAtMs < foregroundStartMs) return;
    if (mode === "push" && current.fetchedAtMs - previous.fetchedAtMs <= MAX_ONLINE_GAP_MS) return;

    const nowMs = clock.getTimeMs();
    const dueKeys = findDueKeys(previous.schedule, current.schedule, nowMs);
    const newKeys = claimAlertKeys(
      current.cacheKey,
      selectKeys(dueKeys, listEnabledTypes(prefs), alertedTeams)
    );
    for (const alert of buildAlerts(newKeys, current.schedule, nowMs)) presentAlert(notifications, alert);
  });

  useEffect(() => {
    if (cacheKey === undefined || !schedule || fetchedAtMs === undefined) return;
    const previous = lastSnapshot.current;
    const current = { cacheKey, schedule, fetchedAtMs };
    lastSnapshot.current = current;
    if (previous?.cacheKey === cacheKey && previous.schedule !== schedule) raiseAlerts(previous, current);
  }, [cacheKey, schedule, fetchedAtMs]);
}
