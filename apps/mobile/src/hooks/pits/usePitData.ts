import { useIsFocused } from "expo-router";
import { useMemo, useState } from "react";

import { hasErrorStatus } from "@/api/httpClient";
import type { PitMap } from "@/api/types";
import { useTeamCards } from "@/hooks/cards/useTeamCard";
import { usePitMap, useScheduleItems, useTeamList } from "@/hooks/events/useEventData";
import { POLL_INTERVAL_MS } from "@/hooks/events/useEventSync";
import { usePolling } from "@/hooks/events/useResource";
import { useEventResources } from "@/providers/ActiveEventProvider";
import { useTeamColors } from "@/stores/selectionStore";
import { buildPitTeams, type PitTeam } from "@/utilities/pits/pitTeams";

/** Why there is no map to draw. */
export type MissingMapReason = "loading" | "unpublished" | "failed";

export interface PitData {
  teams: PitTeam[];
  map: PitMap | undefined;
  missingMapReason: MissingMapReason;
}

function useMissingMapReason(): MissingMapReason {
  const { data, error } = usePitMap();
  // A query without data clears its error during each poll, which would bring the loading state back.
  const [lastError, setLastError] = useState(error);
  if (error && error !== lastError) setLastError(error);
  if (data || hasErrorStatus(lastError, 404)) return "unpublished";
  return lastError ? "failed" : "loading";
}

/** While the tab is focused, this polls the teams, and the map for as long as there is none. */
export function usePitData(): PitData {
  const storedMap = usePitMap().data;
  const map = storedMap?.pits.length ? storedMap : undefined;
  const eventTeams = useTeamList().data?.teams;
  const items = useScheduleItems();
  const teamColors = useTeamColors();
  const cards = useTeamCards();
  const missingMapReason = useMissingMapReason();

  const resources = useEventResources();
  const isFocused = useIsFocused();
  usePolling(isFocused ? resources?.teams : undefined, POLL_INTERVAL_MS);
  usePolling(isFocused && !map ? resources?.pitMap : undefined, POLL_INTERVAL_MS);

  const teams = useMemo(
    () => buildPitTeams({ teams: eventTeams, pits: map?.pits ?? [], items, teamColors, cards }),
    [eventTeams, map, items, teamColors, cards]
  );
  return { teams, map, missingMapReason };
}
