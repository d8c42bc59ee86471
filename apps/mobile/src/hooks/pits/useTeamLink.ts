import { useLocalSearchParams, useNavigation } from "expo-router";
import { useEffect, useEffectEvent } from "react";

import { parseTeamNumber } from "@/utilities/teams/teamNumber";

/** Handles `/pits?team=<number>`, and removes the parameter so that the same link works again. */
export function useTeamLink(onTeamLink: (teamNumber: number) => void): void {
  const { team } = useLocalSearchParams();
  // In the commit that opens the tab, `router.setParams` does not reach this route yet.
  const navigation = useNavigation<{ setParams: (params: { team: undefined }) => void }>();
  const handleTeamLink = useEffectEvent(onTeamLink);

  useEffect(() => {
    if (team === undefined) return;
    const teamNumber = parseTeamNumber(String(team));
    if (teamNumber !== null) handleTeamLink(teamNumber);
    navigation.setParams({ team: undefined });
  }, [team, navigation]);
}
