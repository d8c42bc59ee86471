import { useMemo } from "react";

import type { AlertPrefs } from "@/api/devices";
import { useServices } from "@/services/services";
import { useAlertStatusStore } from "@/stores/alertDeliveryStore";
import { type AlertSettings, isTeamMuted, useAlertStore } from "@/stores/alertStore";
import { useFollowing } from "@/stores/selectionStore";
import { DEFAULT_PREFS } from "@/utilities/alerts/alertTypes";

export interface AlertConfig {
  prefs: AlertPrefs;
  reminderLeadMinutes: AlertSettings["reminderLeadMinutes"];
  followedTeams: number[];
  /** The followed teams that are not muted. */
  alertedTeams: number[];
  primaryTeam: number | null;
}

/** The user's choices as they are in force: whatever needs the notification permission is off without it. */
export function useAlertConfig(): AlertConfig {
  const { requiresNotificationPermission } = useServices().alerts.liveDisplay;
  const isGranted = useAlertStatusStore((status) => status.permission?.status === "granted");
  const { prefs, mutedFollows, reminderLeadMinutes } = useAlertStore();
  const { teams, primaryTeam } = useFollowing();

  return useMemo(
    () => ({
      prefs: isGranted
        ? prefs
        : { ...DEFAULT_PREFS, liveActivity: prefs.liveActivity && !requiresNotificationPermission },
      reminderLeadMinutes: isGranted ? reminderLeadMinutes : null,
      followedTeams: teams.map((team) => team.number),
      alertedTeams: teams.filter((team) => !isTeamMuted(mutedFollows, team)).map((team) => team.number),
      primaryTeam
    }),
    [isGranted, prefs, requiresNotificationPermission, reminderLeadMinutes, teams, mutedFollows, primaryTeam]
  );
}
