import { useCallback, useMemo, useState } from "react";
import { AccessibilityInfo, Keyboard } from "react-native";

import { findUnambiguousTeam, searchTeams } from "@/utilities/pits/pitSearch";
import type { PitTeam } from "@/utilities/pits/pitTeams";
import { describeTeam } from "@/utilities/pits/pitText";

import { useTeamLink } from "./useTeamLink";

export type PitView = "map" | "list";

/** A new object for every choice, so that choosing the same team again centers the map again. */
export interface TeamSelection {
  teamNumber: number;
}

export interface PitFinder {
  /** What a phone shows. Search results replace the map. */
  view: PitView;
  query: string;
  results: PitTeam[];
  selection: TeamSelection | undefined;
  selectedTeam: PitTeam | undefined;
  showView: (view: PitView) => void;
  changeQuery: (query: string) => void;
  submitQuery: () => void;
  selectTeam: (team: PitTeam) => void;
  clearSelection: () => void;
}

/** The state of the search, the view and the selection. With `hasTwoPanes`, the list and the map both show. */
export function usePitFinder(teams: PitTeam[], hasTwoPanes: boolean): PitFinder {
  const [chosenView, setChosenView] = useState<PitView>("map");
  const [query, setQuery] = useState("");
  const [selection, setSelection] = useState<TeamSelection>();
  const results = useMemo(() => searchTeams(teams, query), [teams, query]);
  const hasQuery = query.trim() !== "";

  const showView = useCallback((view: PitView) => {
    setChosenView(view);
    if (view === "map") setQuery("");
  }, []);

  const selectTeam = useCallback(
    (team: PitTeam) => {
      Keyboard.dismiss();
      setSelection({ teamNumber: team.number });
      if (team.pit && !hasTwoPanes) showView("map");
      AccessibilityInfo.announceForAccessibility(describeTeam(team));
    },
    [hasTwoPanes, showView]
  );

  useTeamLink((teamNumber) => {
    setSelection({ teamNumber });
    showView("map");
  });

  return {
    view: hasQuery ? "list" : chosenView,
    query,
    results,
    selection,
    selectedTeam: teams.find((team) => team.number === selection?.teamNumber),
    showView,
    selectTeam,
    changeQuery(newQuery) {
      setQuery(newQuery);
      setSelection(undefined);
      const team = chosenView === "map" ? findUnambiguousTeam(teams, newQuery) : undefined;
      if (team?.pit) selectTeam(team);
    },
    submitQuery() {
      if (hasQuery && results[0]) selectTeam(results[0]);
    },
    clearSelection: () => setSelection(undefined)
  };
}
