import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/common/AppText";
import { SegmentedControl } from "@/components/common/SegmentedControl";
import type { BoardEditor } from "@/hooks/board/useBoardEditor";
import { SPACING } from "@/theme/tokens";
import {
  assignTeam,
  formatStation,
  getLineup,
  listCandidateTeams,
  type Station
} from "@/utilities/board/stations";

/** Renders nothing unless the station's alliance has a fourth team. */
export function StationTeamPicker({ editor, station }: { editor: BoardEditor; station: Station }): ReactNode {
  const { alliance, index } = station;
  const candidates = listCandidateTeams(editor.match, alliance);
  if (candidates.length === 0) return null;
  const lineup = getLineup(editor.match, editor.board.lineups, alliance);
  const label = `Plays at ${formatStation(station)}`;
  return (
    <View style={styles.picker}>
      <AppText variant="overline" color={`${alliance}Text`}>
        {label}
      </AppText>
      <SegmentedControl
        label={label}
        options={candidates.map((team) => ({ value: team, label: String(team) }))}
        value={lineup[index] ?? undefined}
        onChange={(team) =>
          editor.editBoard({ kind: "setLineup", alliance, lineup: assignTeam(lineup, index, team) })
        }
      />
    </View>
  );
}

const styles = StyleSheet.create({ picker: { gap: SPACING.xs } });
