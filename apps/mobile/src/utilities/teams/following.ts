import { z } from "zod";

import { TEAM_COLORS } from "@/theme/colors";

import { teamNumberSchema } from "./teamNumber";

export const MAX_FOLLOWED_TEAM_COUNT = 100;

export const followingSchema = z.object({
  teams: z.array(z.object({ number: teamNumberSchema, color: z.string(), addedAt: z.iso.datetime() })),
  /** The user's own team, which is always one of `teams`. */
  primaryTeam: teamNumberSchema.nullable()
});

export type Following = z.infer<typeof followingSchema>;
export type FollowedTeam = Following["teams"][number];
/** The highlight color of each followed team, by team number. */
export type TeamColorMap = ReadonlyMap<number, string>;

export const EMPTY_FOLLOWING: Following = { teams: [], primaryTeam: null };

function selectLeastUsedColor(teams: FollowedTeam[]): string {
  const countTeams = (color: string): number => teams.filter((team) => team.color === color).length;
  return TEAM_COLORS.map((preset): string => preset.value).reduce((leastUsed, color) =>
    countTeams(color) < countTeams(leastUsed) ? color : leastUsed
  );
}

export function isFollowed(following: Following, teamNumber: number): boolean {
  return following.teams.some((team) => team.number === teamNumber);
}

export function addTeam(following: Following, teamNumber: number, addedAt: Date): Following {
  if (isFollowed(following, teamNumber)) return following;
  const team = {
    number: teamNumber,
    color: selectLeastUsedColor(following.teams),
    addedAt: addedAt.toISOString()
  };
  return { ...following, teams: [...following.teams, team] };
}

export function removeTeam(following: Following, teamNumber: number): Following {
  return {
    teams: following.teams.filter((team) => team.number !== teamNumber),
    primaryTeam: following.primaryTeam === teamNumber ? null : following.primaryTeam
  };
}

export function recolorTeam(following: Following, teamNumber: number, color: string): Following {
  return {
    ...following,
    teams: following.teams.map((team) => (team.number === teamNumber ? { ...team, color } : team))
  };
}
