// The twin of the server's push/alert_rules.py. Both run apps/server/tests/push/rule_cases.json.
import type { AlertPayload, AlertType } from "@/api/devices";
import type { ItemKind, ItemStatus, Schedule, ScheduleItem } from "@/api/types";
import { getMatchTeams } from "@/utilities/schedule/matches";
import { MINUTE_MS } from "@/utilities/time/duration";

import { formatAlertText } from "./alertText";

/** With the event, the deduplication key. `team` is null for an event-wide alert. */
export interface AlertKey {
  type: AlertType;
  itemId: string;
  team: number | null;
}

const MAX_ANNOUNCEMENT_AGE_MS = 10 * MINUTE_MS;
const MATCH_ALERT_LIFETIME_MS = 5 * MINUTE_MS;
const EVENT_ALERT_LIFETIME_MS = 30 * MINUTE_MS;

// Polls and events skip stages, so each later stage implies the earlier alert.
const MATCH_ALERT_TYPES: Partial<Record<ItemStatus, AlertType[]>> = {
  nowQueuing: ["calledToQueue"],
  onDeck: ["calledToQueue"],
  onField: ["calledToQueue", "onField"]
};
const BREAK_ALERT_TYPES: Partial<Record<ItemKind, AlertType>> = {
  lunch: "lunch",
  allianceSelection: "allianceSelection"
};

export function formatKey(eventKey: string, { type, itemId, team }: AlertKey): string {
  return [eventKey, itemId, team, type].filter((part) => part !== null).join(":");
}

/** The keys that one notification stands for. */
export function listAlertKeys({ type, itemId, teams }: AlertPayload): AlertKey[] {
  return (teams.length > 0 ? teams : [null]).map((team) => ({ type, itemId, team }));
}

function listItemKeys(item: ScheduleItem): AlertKey[] {
  const breakType = BREAK_ALERT_TYPES[item.kind];
  if (breakType && item.status === "inProgress") return [{ type: breakType, itemId: item.id, team: null }];
  return (MATCH_ALERT_TYPES[item.status] ?? []).flatMap((type) =>
    getMatchTeams(item).map((team) => ({ type, itemId: item.id, team }))
  );
}

function listActiveKeys(schedule: Schedule, nowMs: number): AlertKey[] {
  const announcementKeys = schedule.announcements
    .filter(
      ({ kind, postedAt }) =>
        kind === "announcement" && nowMs - Date.parse(postedAt) <= MAX_ANNOUNCEMENT_AGE_MS
    )
    .map(({ id }): AlertKey => ({ type: "announcements", itemId: id, team: null }));
  return [...schedule.items.flatMap(listItemKeys), ...announcementKeys];
}

/** Returns the keys that hold in `current` and did not in `previous`; none for a first snapshot. */
export function findDueKeys(previous: Schedule | null, current: Schedule, nowMs: number): AlertKey[] {
  if (!previous) return [];
  const previousKeys = new Set(
    listActiveKeys(previous, nowMs).map((key) => formatKey(current.eventKey, key))
  );
  return listActiveKeys(current, nowMs).filter((key) => !previousKeys.has(formatKey(current.eventKey, key)));
}

/** `alertedTeams` are the followed teams that are not muted. */
export function selectKeys(keys: AlertKey[], enabledTypes: AlertType[], alertedTeams: number[]): AlertKey[] {
  return keys.filter(
    ({ type, team }) => enabledTypes.includes(type) && (team === null || alertedTeams.includes(team))
  );
}

export function isSuperseded({ type, itemId, team }: AlertKey, keys: AlertKey[]): boolean {
  return (
    type === "calledToQueue" &&
    keys.some((key) => key.type === "onField" && key.itemId === itemId && key.team === team)
  );
}

/** Returns one notification per item and type. A team's `onField` key supersedes its call. */
export function buildAlerts(keys: AlertKey[], schedule: Schedule, nowMs: number): AlertPayload[] {
  const groups = new Map<string, Pick<AlertPayload, "type" | "itemId" | "teams">>();
  for (const { type, itemId, team } of keys.filter((key) => !isSuperseded(key, keys))) {
    const group = groups.get(`${itemId}:${type}`) ?? { type, itemId, teams: [] };
    if (team !== null) group.teams.push(team);
    groups.set(`${itemId}:${type}`, group);
  }
  return [...groups.values()].map(({ type, itemId, teams }) => {
    teams.sort((first, second) => first - second);
    const lifetimeMs = teams.length > 0 ? MATCH_ALERT_LIFETIME_MS : EVENT_ALERT_LIFETIME_MS;
    return {
      type,
      ...formatAlertText(type, itemId, teams, schedule),
      eventKey: schedule.eventKey,
      itemId,
      teams,
      idempotencyKey: formatKey(schedule.eventKey, { type, itemId, team: teams[0] ?? null }),
      expiresAt: new Date(nowMs + lifetimeMs).toISOString()
    };
  });
}
