import PenTool from "lucide-react-native/icons/pen-tool";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import type { ScheduleItem } from "@/api/types";
import { AppText } from "@/components/common/AppText";
import { Card } from "@/components/common/Card";
import { Chip } from "@/components/common/Chip";
import { MatchAlliances } from "@/components/schedule/MatchAlliances";
import { useTimeFormatter } from "@/stores/deviceStore";
import { useTeamColors } from "@/stores/selectionStore";
import { SPACING } from "@/theme/tokens";
import { FREE_BOARD_LABEL } from "@/utilities/board/boardSelection";
import { STATUS_LABELS } from "@/utilities/schedule/matches";
import { describeMatch } from "@/utilities/schedule/matchText";
import { hasFollowedTeam } from "@/utilities/schedule/scheduleRows";

interface BoardRowProps {
  /** Null for the free board. */
  match: ScheduleItem | null;
  hasBoard: boolean;
  isSelected?: boolean;
  onPress: () => void;
}

export function BoardRow({ match, hasBoard, isSelected, onPress }: BoardRowProps): ReactNode {
  const teamColors = useTeamColors();
  const formatter = useTimeFormatter();
  const description = match ? describeMatch(match, teamColors, formatter) : FREE_BOARD_LABEL;
  return (
    <Card
      isEmphasized={match !== null && hasFollowedTeam(match, teamColors)}
      isSelected={isSelected}
      onPress={onPress}
      accessibilityLabel={hasBoard ? `${description}, has a plan` : description}
      style={styles.row}
    >
      <View style={styles.summary}>
        <View style={styles.title}>
          <AppText variant="action">{match?.shortLabel ?? FREE_BOARD_LABEL}</AppText>
          {hasBoard && <Chip icon={PenTool} label="Plan" color="accentText" />}
        </View>
        <AppText variant="detail" color="textSecondary">
          {match ? STATUS_LABELS[match.status] : "Not tied to a match"}
        </AppText>
      </View>
      {match && <MatchAlliances match={match} teamColors={teamColors} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", flexWrap: "wrap", alignItems: "center", gap: SPACING.sm },
  summary: { flexGrow: 3, flexBasis: 120, gap: SPACING.xxs },
  title: { flexDirection: "row", flexWrap: "wrap", alignItems: "center", columnGap: SPACING.sm }
});
