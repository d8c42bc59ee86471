import { useEffect, useEffectEvent, useRef } from "react";

import type { AlertPayload } from "@/api/devices";
import type { Schedule } from "@/api/types";
import { useFreshness } from "@/hooks/events/useConnection";
import { useSchedule } from "@/hooks/events/useEventData";
import { useActiveEvent, useEventClock } from "@/providers/ActiveEventProvider";
import type { NotificationService } from "@/services/alerts/alertServices";
import { useServices } from "@/services/services";
import { claimAlertKeys } from "@/stores/alertDeliveryStore";
import { useIsForeground } from "@/stores/deviceStore";
import {
  buildAlerts,
  findDueKeys,
  isSuperseded,
  listAlertKeys,
  selectKeys
} from "@/utilities/alerts/alertRules";
import { listEnabledTypes } from "@/utilities/alerts/alertTypes";
import { MINUTE_MS, SECOND_MS } from "@/utilities/time/duration";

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
/** A venue's network can reach our server and still block APNs and FCM. */
const PUSH_TIMEOUT_MS = 10 * SECOND_MS;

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

/** Raises the alerts of each schedule change that no push has raised. */
export function useLocalAlerts(): void {
  const { notifications } = useServices().alerts;
  const clock = useEventClock();
  const { prefs, alertedTeams } = useAlertConfig();
  const mode = useDeliveryMode();
  const hasPushRegistration = useHasPushRegistration();
  const isForeground = useIsForeground();
  const foregroundStartMs = useForegroundStartTime();
  const cacheKey = useActiveEvent()?.cacheKey;
  const schedule = useSchedule().data;
  const fetchedAtMs = useFreshness()?.fetchedAtMs;
  const lastSnapshot = useRef<Snapshot>(undefined);
  const pushTimers = useRef<ReturnType<typeof setTimeout>[]>([]);

  function raiseAlerts(previous: Snapshot, current: Snapshot): void {
    const nowMs = clock.getTimeMs();
    const dueKeys = findDueKeys(previous.schedule, current.schedule, nowMs);
    const keys = selectKeys(dueKeys, listEnabledTypes(prefs), alertedTeams);
    // A push claims only its own keys, and not the call that it supersedes.
    const newKeys = claimAlertKeys(current.cacheKey, keys).filter((key) => !isSuperseded(key, keys));
    for (const alert of buildAlerts(newKeys, current.schedule, nowMs)) presentAlert(notifications, alert);
  }

  const handleChange = useEffectEvent((previous: Snapshot, current: Snapshot) => {
    // The app cannot tell which pushes were shown while it was closed, so it leaves that period to the server.
    if (hasPushRegistration && (!isForeground || previous.fetchedAtMs < foregroundStartMs)) return;

    if (mode === "push" && current.fetchedAtMs - previous.fetchedAtMs <= MAX_ONLINE_GAP_MS) {
      pushTimers.current.push(setTimeout(() => raiseAlerts(previous, current), PUSH_TIMEOUT_MS));
    } else {
      raiseAlerts(previous, current);
    }
  });

  useEffect(() => {
    const timers = pushTimers.current;
    return () => timers.splice(0).forEach(clearTimeout);
  }, [cacheKey, isForeground]);

  useEffect(() => {
    if (cacheKey === undefined || !schedule || fetchedAtMs === undefined) return;
    const previous = lastSnapshot.current;
    const current = { cacheKey, schedule, fetchedAtMs };
    lastSnapshot.current = current;
    if (previous?.cacheKey === cacheKey && previous.schedule !== schedule) handleChange(previous, current);
  }, [cacheKey, schedule, fetchedAtMs]);
}
