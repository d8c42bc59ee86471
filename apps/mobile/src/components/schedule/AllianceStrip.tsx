import type { ReactNode } from "react";
import { View } from "react-native";

import { AppText } from "@/components/common/AppText";
import { useLayout } from "@/layout/useLayout";
import { createThemedStyles } from "@/theme/theme";
import { RADIUS, SPACING } from "@/theme/tokens";
import { type Alliance, ALLIANCE_NAMES, STATION_COUNT } from "@/utilities/schedule/matches";
import { TEAMS_UNKNOWN } from "@/utilities/schedule/matchText";
import type { TeamColorMap } from "@/utilities/teams/following";

interface AllianceStripProps {
  alliance: Alliance;
  teams: (number | null)[];
  teamColors: TeamColorMap;
}

const CELL_MIN_WIDTH = 46;

export function AllianceStrip({ alliance, teams, teamColors }: AllianceStripProps): ReactNode {
  const styles = useStyles();
  const { isNarrow } = useLayout();
  const textColor = `${alliance}Text` as const;
  const cellCount = teams.length === 0 ? 0 : Math.max(teams.length, STATION_COUNT);
  return (
    <View style={[styles.strip, styles[alliance]]}>
      <AppText variant="caption" color={textColor} style={styles.initial} maxFontSizeMultiplier={1.5}>
        {ALLIANCE_NAMES[alliance].charAt(0)}
      </AppText>
      {cellCount === 0 && (
        <AppText variant="detail" color={textColor} style={styles.undecided}>
          {TEAMS_UNKNOWN}
        </AppText>
      )}
      {Array.from({ length: cellCount }, (_, index) => {
        const team = teams[index] ?? null;
        const highlight = team === null ? undefined : teamColors.get(team);
        return (
          <View key={index} style={[styles.cell, { backgroundColor: highlight }]}>
            <AppText
              variant="label"
              color={highlight ? "onBrightFill" : textColor}
              style={[styles.number, isNarrow && styles.narrowNumber]}
            >
              {team ?? "–"}
            </AppText>
          </View>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  strip: { flexDirection: "row", flexWrap: "wrap", alignItems: "center", borderRadius: RADIUS.sm },
  red: { backgroundColor: colors.redTint },
  blue: { backgroundColor: colors.blueTint },
  initial: { minWidth: SPACING.lg, paddingLeft: SPACING.xs, textAlign: "center" },
  undecided: {
    flexGrow: 1,
    minWidth: STATION_COUNT * CELL_MIN_WIDTH,
    paddingVertical: 5,
    textAlign: "center"
  },
  cell: {
    flexGrow: 1,
    minWidth: CELL_MIN_WIDTH,
    alignItems: "center",
    paddingVertical: SPACING.xs,
    borderRadius: RADIUS.sm
  },
  number: { fontSize: 14, fontVariant: ["tabular-nums"] },
  narrowNumber: { fontSize: 13 }
}));
