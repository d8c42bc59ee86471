import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import type { ScheduleItem } from "@/api/types";
import { SPACING } from "@/theme/tokens";
import { ALLIANCES, getAllianceTeams } from "@/utilities/schedule/matches";
import type { TeamColorMap } from "@/utilities/teams/following";

import { AllianceStrip } from "./AllianceStrip";

interface MatchAlliancesProps {
  match: ScheduleItem;
  teamColors: TeamColorMap;
}

export function MatchAlliances({ match, teamColors }: MatchAlliancesProps): ReactNode {
  return (
    <View style={styles.alliances}>
      {ALLIANCES.map((alliance) => (
        <AllianceStrip
          key={alliance}
          alliance={alliance}
          teams={getAllianceTeams(match, alliance)}
          teamColors={teamColors}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({ alliances: { flexGrow: 3, maxWidth: "100%", gap: SPACING.xs } });
