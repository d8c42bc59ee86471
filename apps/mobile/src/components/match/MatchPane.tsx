import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import type { ScheduleItem } from "@/api/types";
import { AppText } from "@/components/common/AppText";
import { StatusChip } from "@/components/schedule/StatusChip";
import { SPACING } from "@/theme/tokens";

import { MatchDetail } from "./MatchDetail";
import { OpenBoardButton } from "./OpenBoardButton";

/** Match detail beside the schedule, on a wide screen. */
export function MatchPane({ match }: { match: ScheduleItem }): ReactNode {
  return (
    <View style={styles.pane}>
      <View style={styles.heading}>
        <AppText variant="section" role="heading">
          {match.label}
        </AppText>
        <StatusChip status={match.status} />
      </View>
      <MatchDetail match={match} />
      <OpenBoardButton matchId={match.id} />
    </View>
  );
}

const styles = StyleSheet.create({
  pane: { gap: SPACING.sm },
  heading: { flexDirection: "row", flexWrap: "wrap", alignItems: "center", justifyContent: "space-between" }
});
