import Shield from "lucide-react-native/icons/shield";
import type { ReactNode } from "react";
import { View } from "react-native";

import { AppText } from "@/components/common/AppText";
import { Icon } from "@/components/common/Icon";
import { useLayout } from "@/layout/useLayout";
import { createThemedStyles } from "@/theme/theme";
import { RADIUS, SPACING } from "@/theme/tokens";
import { ALLIANCE_NAMES, type Assignment } from "@/utilities/schedule/matches";
import { formatList, joinDetails } from "@/utilities/text";

export function BumperBadge({ assignment }: { assignment: Assignment }): ReactNode {
  const styles = useStyles();
  const { isLargeText } = useLayout();
  const { alliance, station, partners } = assignment;
  const bumpers = `${ALLIANCE_NAMES[alliance]} bumpers`;
  return (
    <View style={[styles.column, isLargeText && styles.stackedColumn]}>
      <View
        accessible
        aria-label={station ? `${bumpers}, station ${station}` : bumpers}
        style={[styles.badge, styles[alliance]]}
      >
        <Icon icon={Shield} size="sm" color="onDeepFill" />
        <AppText variant="label" color="onDeepFill" style={styles.text}>
          {joinDetails([bumpers, station?.toString()])}
        </AppText>
      </View>
      {partners.length > 0 && (
        <AppText variant="detail" color="textSecondary">
          with {formatList(partners)}
        </AppText>
      )}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  column: { flexGrow: 1, flexBasis: 150, alignItems: "flex-end", gap: SPACING.xs },
  stackedColumn: { flexBasis: "100%", alignItems: "flex-start" },
  badge: {
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.xs,
    padding: SPACING.sm,
    borderRadius: RADIUS.md
  },
  text: { flexShrink: 1, fontSize: 14 },
  red: { backgroundColor: colors.redFill },
  blue: { backgroundColor: colors.blueFill }
}));
