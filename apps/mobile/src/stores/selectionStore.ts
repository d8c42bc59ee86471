import { useMemo } from "react";
import { z } from "zod";

import { eventSummarySchema } from "@/api/responseSchemas";
import type { EventSummary } from "@/api/types";
import { showToast } from "@/components/common/showToast";
import { DEMO_TEAM_NUMBER } from "@/demo/demoEvent";
import { createPersistedStore } from "@/storage/createPersistedStore";
import {
  addTeam,
  EMPTY_FOLLOWING,
  type Following,
  followingSchema,
  isFollowed,
  MAX_FOLLOWED_TEAM_COUNT,
  recolorTeam,
  removeTeam,
  type TeamColorMap
} from "@/utilities/teams/following";

const selectionSchema = z.object({
  event: eventSummarySchema.nullable(),
  following: followingSchema,
  /** While set, the demo hides `event` and `following` without changing them. */
  demo: z.object({ startedAtMs: z.number(), following: followingSchema }).nullable()
});
type Selection = z.infer<typeof selectionSchema>;

const store = createPersistedStore(
  "selection",
  { version: 1, schema: selectionSchema },
  { event: null, following: EMPTY_FOLLOWING, demo: null }
);

export const useSelectionStore = store.useStore;
export const loadSelection = store.loadState;

function selectFollowing(selection: Selection): Following {
  return selection.demo?.following ?? selection.following;
}

export function getFollowing(): Following {
  return selectFollowing(useSelectionStore.getState());
}

function setFollowing(following: Following): void {
  const { demo } = useSelectionStore.getState();
  store.updateState(demo ? { demo: { ...demo, following } } : { following });
}

export function useFollowing(): Following {
  return useSelectionStore(selectFollowing);
}

export function useTeamColors(): TeamColorMap {
  const { teams } = useFollowing();
  return useMemo(() => new Map(teams.map((team) => [team.number, team.color])), [teams]);
}

export function selectEvent(event: EventSummary): void {
  store.updateState({ event, demo: null });
}

/** Starts the demo, or restarts it if it is running. */
export function startDemo(): void {
  const now = new Date();
  const following = { ...addTeam(EMPTY_FOLLOWING, DEMO_TEAM_NUMBER, now), primaryTeam: DEMO_TEAM_NUMBER };
  store.updateState({ demo: { startedAtMs: now.getTime(), following } });
}

export function stopDemo(): void {
  store.updateState({ demo: null });
}

/** Returns false, and tells the user, when MAX_FOLLOWED_TEAM_COUNT other teams are followed. */
export function followTeam(teamNumber: number): boolean {
  const following = addTeam(getFollowing(), teamNumber, new Date());
  if (following.teams.length > MAX_FOLLOWED_TEAM_COUNT) {
    showToast("error", `You can follow up to ${MAX_FOLLOWED_TEAM_COUNT} teams`, "Remove one to add another.");
    return false;
  }
  setFollowing(following);
  return true;
}

export function unfollowTeam(teamNumber: number): void {
  setFollowing(removeTeam(getFollowing(), teamNumber));
}

export function toggleFollowedTeam(teamNumber: number): void {
  if (isFollowed(getFollowing(), teamNumber)) unfollowTeam(teamNumber);
  else followTeam(teamNumber);
}

export function setTeamColor(teamNumber: number, color: string): void {
  setFollowing(recolorTeam(getFollowing(), teamNumber, color));
}

export function setPrimaryTeam(primaryTeam: number | null): void {
  if (primaryTeam === null || followTeam(primaryTeam)) setFollowing({ ...getFollowing(), primaryTeam });
}
