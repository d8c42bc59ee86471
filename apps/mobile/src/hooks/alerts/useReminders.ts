import { useCallback, useMemo } from "react";

import { useScheduleItems } from "@/hooks/events/useEventData";
import { useActiveEvent, useEventClock } from "@/providers/ActiveEventProvider";
import { useServices } from "@/services/services";
import { updateDeliveryState, useDeliveryStore } from "@/stores/alertDeliveryStore";
import { useIsForeground, useTimeFormatter } from "@/stores/deviceStore";
import { formatReminderText, planReminders, type ReminderRule } from "@/utilities/alerts/reminders";
import { MINUTE_MS } from "@/utilities/time/duration";

import { useAlertConfig } from "./useAlertConfig";
import { useDeliveryMode } from "./useDeliveryMode";
import { useSerialEffect } from "./useSerialEffect";
import { useUpdateTime } from "./useUpdateTime";

function useReminderRules(): ReminderRule[] {
  const cacheKey = useActiveEvent()?.cacheKey;
  const { prefs, alertedTeams, primaryTeam, reminderLeadMinutes } = useAlertConfig();
  const mode = useDeliveryMode();
  const isForeground = useIsForeground();
  // The demo's estimates are exact, so in the foreground each reminder would coincide with its call.
  const hasQueueReminders = prefs.calledToQueue && (mode === "demo" ? !isForeground : mode !== "push");

  return useMemo(() => {
    const rules: ReminderRule[] = [];
    if (hasQueueReminders)
      rules.push({ idPrefix: `${cacheKey}:queueReminder`, teams: alertedTeams, leadMs: 0 });
    if (primaryTeam !== null && reminderLeadMinutes !== null) {
      rules.push({
        idPrefix: `${cacheKey}:earlyReminder`,
        teams: [primaryTeam],
        leadMs: reminderLeadMinutes * MINUTE_MS
      });
    }
    return rules;
  }, [cacheKey, hasQueueReminders, alertedTeams, primaryTeam, reminderLeadMinutes]);
}

/** Keeps the system's scheduled notifications in step with the queue estimates. */
export function useReminders(): void {
  const { notifications } = useServices().alerts;
  const clock = useEventClock();
  const items = useScheduleItems();
  const updatedAtMs = useUpdateTime();
  const formatter = useTimeFormatter();
  const rules = useReminderRules();

  const syncReminders = useCallback(async () => {
    const { reminderTimes } = useDeliveryStore.getState();
    const plan = planReminders(items, rules, reminderTimes, clock);
    for (const id of plan.obsoleteIds) await notifications.cancel(id);
    if (plan.reminders.length + plan.obsoleteIds.length > 0)
      updateDeliveryState({ reminderTimes: plan.times });
    if (updatedAtMs === undefined) return;
    for (const reminder of plan.reminders) {
      const text = formatReminderText(reminder, formatter.formatTime(updatedAtMs));
      const target = { eventKey: reminder.match.eventKey, itemId: reminder.match.id };
      await notifications.schedule(
        { id: reminder.id, type: "calledToQueue", ...text, target },
        reminder.dueAtMs
      );
    }
  }, [notifications, clock, items, updatedAtMs, formatter, rules]);

  useSerialEffect(syncReminders);
}
