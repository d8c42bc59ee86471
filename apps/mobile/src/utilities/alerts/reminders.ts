import type { ScheduleItem } from "@/api/types";
import { getMatchTeams, isCalled, isUnfinishedMatch } from "@/utilities/schedule/matches";
import { formatList } from "@/utilities/text";
import type { EventClock } from "@/utilities/time/clock";
import { DAY_MS, formatMinutes, MINUTE_MS } from "@/utilities/time/duration";

import { formatMatchBody, type NotificationText } from "./alertText";

/** Reminders for `teams`, `leadMs` before each of their queue estimates. */
export interface ReminderRule {
  /** Prefixes the id of each reminder, and so must be unique per event and kind of reminder. */
  idPrefix: string;
  teams: number[];
  leadMs: number;
}

export interface Reminder {
  id: string;
  match: ScheduleItem;
  teams: number[];
  /** Device time. */
  dueAtMs: number;
  /** The event time that is left until the queue estimate when the reminder is due. */
  leadMs: number;
}

/** The device time of each reminder that was scheduled, by id. One whose time has passed was delivered. */
type ReminderTimes = Record<string, number>;

export interface ReminderPlan {
  reminders: Reminder[];
  /** The pending reminders to cancel. */
  obsoleteIds: string[];
  /** The `scheduledTimes` of the next plan. */
  times: ReminderTimes;
}

// iOS keeps at most 64 pending notifications.
const MAX_REMINDER_COUNT_PER_RULE = 20;

/** A delivered reminder is never planned again, however its estimate moves. */
export function planReminders(
  items: ScheduleItem[],
  rules: ReminderRule[],
  scheduledTimes: ReminderTimes,
  clock: EventClock
): ReminderPlan {
  const eventNowMs = clock.getTimeMs();
  const deviceNowMs = clock.toDeviceTime(eventNowMs);

  function planReminder(match: ScheduleItem, rule: ReminderRule): Reminder[] {
    const id = `${rule.idPrefix}:${match.id}`;
    const teams = getMatchTeams(match).filter((team) => rule.teams.includes(team));
    const scheduledAtMs = scheduledTimes[id];
    const isDelivered = scheduledAtMs !== undefined && scheduledAtMs <= deviceNowMs;
    if (teams.length === 0 || match.estQueueTime === null || isDelivered) return [];

    const queueAtMs = Date.parse(match.estQueueTime);
    const remainingMs = queueAtMs - eventNowMs;
    // An estimate that moves earlier can put a pending reminder in the past. That reminder is due at once.
    if (remainingMs <= (scheduledAtMs === undefined ? rule.leadMs : 0)) return [];
    const leadMs = Math.min(rule.leadMs, remainingMs);
    return [{ id, match, teams, dueAtMs: clock.toDeviceTime(queueAtMs - leadMs), leadMs }];
  }

  const uncalledMatches = items.filter((item) => isUnfinishedMatch(item) && !isCalled(item));
  const reminders = rules.flatMap((rule) =>
    uncalledMatches.flatMap((match) => planReminder(match, rule)).slice(0, MAX_REMINDER_COUNT_PER_RULE)
  );
  const scheduled = Object.entries(scheduledTimes);
  const recentlyDelivered = scheduled.filter(
    ([, timeMs]) => timeMs <= deviceNowMs && timeMs > deviceNowMs - DAY_MS
  );
  const times = Object.fromEntries([
    ...recentlyDelivered,
    ...reminders.map(({ id, dueAtMs }) => [id, dueAtMs] as const)
  ]);
  const obsoleteIds = scheduled
    .filter(([id, timeMs]) => timeMs > deviceNowMs && !(id in times))
    .map(([id]) => id);
  return { reminders, obsoleteIds, times };
}

/** `updateTime` is the clock time of the data that the estimate comes from. */
export function formatReminderText({ match, teams, leadMs }: Reminder, updateTime: string): NotificationText {
  const estimate = leadMs < MINUTE_MS ? "about now" : `in about ${formatMinutes(leadMs)}`;
  return {
    title: `${formatList(teams)}: expected to queue ${estimate}`,
    body: `${formatMatchBody(match, teams)}\nEstimate as of ${updateTime}`
  };
}
