import { z } from "zod";

const MAX_TEAM_NUMBER = 99_999;
export const TEAM_NUMBER_MESSAGE = `Team number must be 1–${MAX_TEAM_NUMBER}`;

export const teamNumberSchema = z
  .int(TEAM_NUMBER_MESSAGE)
  .min(1, TEAM_NUMBER_MESSAGE)
  .max(MAX_TEAM_NUMBER, TEAM_NUMBER_MESSAGE);

/** Returns null unless `text` is a valid team number in decimal digits. */
export function parseTeamNumber(text: string): number | null {
  if (!/^\d+$/.test(text.trim())) return null;
  return teamNumberSchema.safeParse(Number(text)).data ?? null;
}
