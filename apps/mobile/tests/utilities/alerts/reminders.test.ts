import { formatReminderText, planReminders } from "@/utilities/alerts/reminders";
import { DEVICE_CLOCK } from "@/utilities/time/clock";

import { createMatch, createTime, NOW_MS } from "../../support/factories";

const MINUTE_MS = 60_000;
const RULE = { idPrefix: "early", teams: [101], leadMs: 10 * MINUTE_MS };

function planForEstimate(
  queueMinutes,
  { rule = RULE, scheduledTimes = {}, clock = DEVICE_CLOCK, ...match } = {}
) {
  const items = [
    createMatch(1, { estQueueTime: queueMinutes === null ? null : createTime(queueMinutes), ...match })
  ];
  return planReminders(items, [rule], scheduledTimes, clock);
}

test("a reminder is due its lead time before the queue estimate", () => {
  expect(planForEstimate(30).times).toEqual({ "early:q1": NOW_MS + 20 * MINUTE_MS });
});

test("a reminder whose time had passed before it was planned is omitted", () => {
  expect(planForEstimate(7).reminders).toEqual([]);
});

test("a pending reminder that an earlier estimate puts in the past is due at once", () => {
  const { reminders } = planForEstimate(7, { scheduledTimes: { "early:q1": NOW_MS + MINUTE_MS } });

  expect(reminders).toMatchObject([{ dueAtMs: NOW_MS, leadMs: 7 * MINUTE_MS }]);
});

test("a delivered reminder is not planned again when its estimate slips", () => {
  const scheduledTimes = { "early:q1": NOW_MS - MINUTE_MS };

  expect(planForEstimate(12, { scheduledTimes })).toEqual({
    reminders: [],
    obsoleteIds: [],
    times: scheduledTimes
  });
});

test("the pending reminder of a called match is obsolete", () => {
  const scheduledTimes = { "early:q1": NOW_MS + MINUTE_MS };

  expect(planForEstimate(30, { scheduledTimes, status: "nowQueuing" }).obsoleteIds).toEqual(["early:q1"]);
});

test("a match without an estimate has no reminder", () => {
  expect(planForEstimate(null).reminders).toEqual([]);
});

test("a rule plans at most 20 reminders, the earliest first", () => {
  const items = Array.from({ length: 30 }, (_, index) =>
    createMatch(index, { redTeams: [101], estQueueTime: createTime(20 + index) })
  );

  const { reminders } = planReminders(items, [RULE], {}, DEVICE_CLOCK);

  expect(reminders.map((reminder) => reminder.match)).toEqual(items.slice(0, 20));
});

test("a fast event clock shortens the wait on the device", () => {
  const clock = { getTimeMs: () => NOW_MS, toDeviceTime: (timeMs) => NOW_MS + (timeMs - NOW_MS) / 10 };

  expect(planForEstimate(30, { clock }).reminders[0].dueAtMs).toBe(NOW_MS + 2 * MINUTE_MS);
});

test("a reminder is worded as an estimate, with the time of its data", () => {
  const [reminder] = planForEstimate(30, { rule: { ...RULE, leadMs: 0 } }).reminders;

  expect(formatReminderText(reminder, "10:00 AM")).toEqual({
    title: "101: expected to queue about now",
    body: "Qualification 1 · red bumpers, station 1\nEstimate as of 10:00 AM"
  });
});
