import type { TeamAtEvent } from "@/api/types";
import { useTeamList } from "@/hooks/events/useEventData";

import { useTeamCards } from "./useTeamCard";

export interface Coverage {
  teamCount: number;
  /** My card counts, and cards of teams at other events do not. */
  collectedCount: number;
  missingTeams: TeamAtEvent[];
}

/** How many of the event's teams have a card. Undefined without a team list. */
export function useCoverage(): Coverage | undefined {
  const teams = useTeamList().data?.teams ?? [];
  const teamCards = useTeamCards();
  if (teams.length === 0) return undefined;
  const missingTeams = teams
    .filter((team) => !teamCards.has(team.number))
    .sort((first, second) => first.number - second.number);
  return { teamCount: teams.length, collectedCount: teams.length - missingTeams.length, missingTeams };
}
