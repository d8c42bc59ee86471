import Star from "lucide-react-native/icons/star";
import { memo, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import type { ScheduleItem } from "@/api/types";
import { AppText } from "@/components/common/AppText";
import { Card } from "@/components/common/Card";
import { Icon } from "@/components/common/Icon";
import { useLayout } from "@/layout/useLayout";
import { useTimeFormatter } from "@/stores/deviceStore";
import { useColors } from "@/theme/theme";
import { SPACING } from "@/theme/tokens";
import { STATION_COUNT } from "@/utilities/schedule/matches";
import { describeMatch, formatMatchTimes } from "@/utilities/schedule/matchText";
import { hasFollowedTeam } from "@/utilities/schedule/scheduleRows";
import type { TeamColorMap } from "@/utilities/teams/following";

import { MatchAlliances } from "./MatchAlliances";
import { StatusChip } from "./StatusChip";

interface MatchRowProps {
  match: ScheduleItem;
  teamColors: TeamColorMap;
  isSelected: boolean;
  onPress: (matchId: string) => void;
}

export const MatchRow = memo(function MatchRow({
  match,
  teamColors,
  isSelected,
  onPress
}: MatchRowProps): ReactNode {
  const colors = useColors();
  const formatter = useTimeFormatter();
  const { isLargeText } = useLayout();
  const isStacked = isLargeText || Math.max(match.redTeams.length, match.blueTeams.length) > STATION_COUNT;
  const isFollowed = hasFollowedTeam(match, teamColors);
  return (
    <Card
      isEmphasized={isFollowed}
      isSelected={isSelected}
      onPress={() => onPress(match.id)}
      accessibilityLabel={describeMatch(match, teamColors, formatter)}
      style={styles.row}
    >
      <View style={[styles.summary, isStacked && styles.stackedSummary]}>
        <View style={styles.title}>
          <AppText variant="action" style={styles.label}>
            {match.shortLabel}
          </AppText>
          {isFollowed && (
            <View testID="followed-star">
              <Icon icon={Star} size="sm" color="accentText" fill={colors.accentText} />
            </View>
          )}
        </View>
        <AppText variant="detail" color="textSecondary" style={styles.times}>
          {formatMatchTimes(match, formatter.formatShortTime)}
        </AppText>
        <StatusChip status={match.status} />
      </View>
      <MatchAlliances match={match} teamColors={teamColors} />
    </Card>
  );
});

const styles = StyleSheet.create({
  row: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    columnGap: SPACING.xs,
    rowGap: SPACING.sm
  },
  summary: { flexGrow: 1, flexBasis: 144, alignItems: "flex-start", gap: SPACING.xxs },
  // A fourth team or large text needs the row's whole width, so the summary goes above the alliances.
  stackedSummary: {
    flexBasis: "100%",
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "space-between"
  },
  title: { flexDirection: "row", alignItems: "center", gap: SPACING.xs },
  label: { flexShrink: 1 },
  times: { fontSize: 12, letterSpacing: -0.2 }
});
