import { addTeam, EMPTY_FOLLOWING } from "@/utilities/teams/following";

import type { ListedEvent } from "./nexus/types";

/** The app's stored envelope, which is written as JSON text. */
interface StoredValue {
  version: number;
  data: unknown;
}

export interface StoredStateOptions {
  followedTeams?: number[];
  /** The user's own team, which is followed first. */
  primaryTeam?: number;
  theme?: "dark" | "light" | "system";
  /** Further stored values, by key. */
  storage?: Record<string, StoredValue>;
}

/** Builds the localStorage entries that AsyncStorage reads in the preview. */
export function buildStorageEntries(
  listing: ListedEvent | null,
  { followedTeams = [], primaryTeam, theme = "system", storage }: StoredStateOptions
): { name: string; value: string }[] {
  const teamNumbers = primaryTeam === undefined ? followedTeams : [primaryTeam, ...followedTeams];
  const { teams } = teamNumbers.reduce(
    (following, teamNumber) => addTeam(following, teamNumber, new Date()),
    EMPTY_FOLLOWING
  );
  const event = listing && {
    key: listing.key,
    name: listing.name,
    startDate: new Date(listing.start).toISOString(),
    endDate: new Date(listing.end).toISOString()
  };
  const storedValues: Record<string, StoredValue> = {
    selection: {
      version: 1,
      data: { event, following: { teams, primaryTeam: primaryTeam ?? null }, demo: null }
    },
    appearance: { version: 1, data: { themeMode: theme } },
    ...storage
  };
  return Object.entries(storedValues).map(([name, value]) => ({ name, value: JSON.stringify(value) }));
}
