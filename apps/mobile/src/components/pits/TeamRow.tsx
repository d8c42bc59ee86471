import Star from "lucide-react-native/icons/star";
import { memo, type ReactNode } from "react";
import { View } from "react-native";

import { AppText } from "@/components/common/AppText";
import { Card } from "@/components/common/Card";
import { Icon } from "@/components/common/Icon";
import { StatusChip } from "@/components/schedule/StatusChip";
import { createThemedStyles, useColors } from "@/theme/theme";
import { RADIUS, SPACING } from "@/theme/tokens";
import type { PitTeam } from "@/utilities/pits/pitTeams";
import { describeTeam, formatPitAddress } from "@/utilities/pits/pitText";
import { joinDetails } from "@/utilities/text";

import { InspectionLine } from "./InspectionLine";

interface TeamRowProps {
  team: PitTeam;
  isSelected: boolean;
  onPress: (team: PitTeam) => void;
}

export const TeamRow = memo(function TeamRow({ team, isSelected, onPress }: TeamRowProps): ReactNode {
  const styles = useStyles();
  const colors = useColors();
  return (
    <Card
      padding="none"
      isSelected={isSelected}
      onPress={() => onPress(team)}
      accessibilityLabel={describeTeam(team)}
    >
      <View style={styles.row}>
        <View style={[styles.outline, team.isCalled && styles.calledOutline]}>
          <View style={[styles.tile, { backgroundColor: team.color ?? colors.sunken }]}>
            {team.color && <Icon icon={Star} size="sm" color="onBrightFill" fill={colors.onBrightFill} />}
            <AppText
              variant="action"
              color={team.color ? "onBrightFill" : "text"}
              maxFontSizeMultiplier={1.5}
            >
              {team.number}
            </AppText>
          </View>
        </View>
        <View style={styles.details}>
          <View style={styles.title}>
            <AppText
              variant="label"
              color={team.pitAddress ? "text" : "textSecondary"}
              style={styles.address}
            >
              {joinDetails([formatPitAddress(team), team.name])}
            </AppText>
            {team.isCalled && team.nextMatch && <StatusChip status={team.nextMatch.status} />}
          </View>
          {team.inspectionPassed !== null && <InspectionLine inspection={team} />}
        </View>
      </View>
    </Card>
  );
});

const useStyles = createThemedStyles((colors) => ({
  row: { flexDirection: "row", alignItems: "center", gap: SPACING.sm, padding: SPACING.sm },
  outline: { padding: 1, borderWidth: 2, borderRadius: RADIUS.md, borderColor: "transparent" },
  calledOutline: { borderColor: colors.warningBorder },
  tile: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: SPACING.xxs,
    minWidth: 80,
    minHeight: 40,
    paddingHorizontal: SPACING.xs,
    borderRadius: RADIUS.sm
  },
  details: { flex: 1, gap: SPACING.xxs },
  title: { flexDirection: "row", flexWrap: "wrap", alignItems: "center", columnGap: SPACING.sm },
  address: { flexGrow: 1, flexShrink: 1 }
}));
