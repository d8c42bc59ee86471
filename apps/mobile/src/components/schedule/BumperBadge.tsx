import Shield from "lucide-react-native/icons/shield";
import type { ReactNode } from "react";
import { View } from "react-native";

import { AppText } from "@/components/common/AppText";
import { Icon } from "@/components/common/Icon";
import { createThemedStyles } from "@/theme/theme";
import { RADIUS, SPACING } from "@/theme/tokens";
import { ALLIANCE_NAMES, type Assignment } from "@/utilities/schedule/matches";
import { formatList, joinDetails } from "@/utilities/text";

export function BumperBadge({ assignment }: { assignment: Assignment }): ReactNode {
  const styles = useStyles();
  const { alliance, station, partners } = assignment;
  const bumpers = `${ALLIANCE_NAMES[alliance]} bumpers`;
  return (
    <View style={styles.column}>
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
  column: { maxWidth: "100%", gap: SPACING.xs },
  badge: {
    alignSelf: "flex-start",
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.xs,
    padding: SPACING.sm,
    borderRadius: RADIUS.md
  },
  text: { flexShrink: 1 },
  red: { backgroundColor: colors.redFill },
  blue: { backgroundColor: colors.blueFill }
}));
