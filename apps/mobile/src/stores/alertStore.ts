import { z } from "zod";

import type { AlertPrefs } from "@/api/devices";
import { createPersistedStore } from "@/storage/createPersistedStore";
import { ALERT_TYPES, DEFAULT_PREFS } from "@/utilities/alerts/alertTypes";
import type { FollowedTeam } from "@/utilities/teams/following";

import { loadDeliveryState } from "./alertDeliveryStore";

export const REMINDER_LEAD_MINUTES = [5, 10, 15] as const;

const alertSettingsSchema = z.object({
  prefs: z.record(z.enum([...ALERT_TYPES, "liveActivity"]), z.boolean()),
  /** A mute applies to one follow of a team, so it outlives neither the demo nor an unfollow. */
  mutedFollows: z.array(z.string()),
  reminderLeadMinutes: z.literal(REMINDER_LEAD_MINUTES).nullable(),
  isInvitationDismissed: z.boolean()
});
export type AlertSettings = z.infer<typeof alertSettingsSchema>;

const store = createPersistedStore(
  "alertSettings",
  { version: 1, schema: alertSettingsSchema },
  { prefs: DEFAULT_PREFS, mutedFollows: [], reminderLeadMinutes: null, isInvitationDismissed: false }
);

export const useAlertStore = store.useStore;

export async function loadAlertData(): Promise<void> {
  await Promise.all([store.loadState(), loadDeliveryState()]);
}

export function setAlertPref(name: keyof AlertPrefs, isEnabled: boolean): void {
  store.updateState({
    prefs: { ...useAlertStore.getState().prefs, [name]: isEnabled },
    isInvitationDismissed: true
  });
}

export function setReminderLeadMinutes(reminderLeadMinutes: AlertSettings["reminderLeadMinutes"]): void {
  store.updateState({ reminderLeadMinutes });
}

export function dismissInvitation(): void {
  store.updateState({ isInvitationDismissed: true });
}

function getFollowId(team: FollowedTeam): string {
  return `${team.number}@${team.addedAt}`;
}

export function isTeamMuted(mutedFollows: string[], team: FollowedTeam): boolean {
  return mutedFollows.includes(getFollowId(team));
}

export function setTeamMuted(team: FollowedTeam, isMuted: boolean): void {
  const otherFollows = useAlertStore.getState().mutedFollows.filter((id) => id !== getFollowId(team));
  store.updateState({ mutedFollows: isMuted ? [...otherFollows, getFollowId(team)] : otherFollows });
}
