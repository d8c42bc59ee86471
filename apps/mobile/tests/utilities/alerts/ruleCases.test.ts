// The server's pytest suite runs the same cases against the Python rules.
import { buildAlerts, findDueKeys, selectKeys } from "@/utilities/alerts/alertRules";
import { ALERT_TYPES } from "@/utilities/alerts/alertTypes";
import { buildContent, buildState, getPhase } from "@/utilities/alerts/liveDisplayRules";
import { findNextMatch } from "@/utilities/schedule/matches";

import ruleCases from "../../../../server/tests/push/rule_cases.json";

// Python omits the milliseconds that `toISOString` writes.
const CASES = JSON.parse(JSON.stringify(ruleCases).replaceAll(':00Z"', ':00.000Z"'));
const NOW_MS = Date.parse(CASES.now);

function buildSchedule({ items, announcements = [] }) {
  return {
    eventKey: CASES.eventKey,
    version: 1,
    items: items.map((item) => ({ ...CASES.itemDefaults, ...item })),
    announcements: announcements.map((announcement) => ({ ...CASES.announcementDefaults, ...announcement }))
  };
}

test.each(CASES.alerts)(
  "alerts: $name",
  ({ previous, current, enabledTypes = ALERT_TYPES, alertedTeams, expected }) => {
    const schedule = buildSchedule(current);
    const dueKeys = findDueKeys(previous && buildSchedule(previous), schedule, NOW_MS);

    expect(buildAlerts(selectKeys(dueKeys, enabledTypes, alertedTeams), schedule, NOW_MS)).toMatchObject(
      expected
    );
  }
);

test.each(CASES.nextMatch)("next match: $name", ({ items, expected }) => {
  expect(findNextMatch(buildSchedule({ items }).items)?.id ?? null).toBe(expected);
});

test.each(CASES.liveDisplayPhase)("live display phase: $name", ({ items, expected }) => {
  expect(getPhase(buildSchedule({ items }).items, NOW_MS)).toBe(expected);
});

test.each(CASES.liveDisplayContent)(
  "live display content: $name",
  ({ items, followed, primaryTeam, expected }) => {
    expect(buildContent(buildSchedule({ items }).items, followed, primaryTeam)).toMatchObject(expected);
  }
);

test("the state becomes stale at the same time as the server's", () => {
  expect(buildState("update", CASES.eventKey, buildContent([], [], null), NOW_MS).staleAt).toBe(
    CASES.staleAt
  );
});
