import type { AlertPrefs, AlertType } from "@/api/devices";

export const ALERT_TYPES = [
  "calledToQueue",
  "onField",
  "lunch",
  "allianceSelection",
  "announcements"
] as const satisfies AlertType[];

/** The name of each type's switch in Settings, and of its Android channel. */
export const ALERT_NAMES: Record<AlertType, string> = {
  calledToQueue: "Called to queue",
  onField: "On the field",
  lunch: "Lunch",
  allianceSelection: "Alliance selection",
  announcements: "Announcements"
};

export const DEFAULT_PREFS: AlertPrefs = {
  calledToQueue: false,
  onField: false,
  lunch: false,
  allianceSelection: false,
  announcements: false,
  liveActivity: false
};

export function listEnabledTypes(prefs: AlertPrefs): AlertType[] {
  return ALERT_TYPES.filter((type) => prefs[type]);
}

export function hasEnabledPref(prefs: AlertPrefs): boolean {
  return Object.values(prefs).some(Boolean);
}
