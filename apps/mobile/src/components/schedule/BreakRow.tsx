import type { LucideIcon } from "lucide-react-native";
import Coffee from "lucide-react-native/icons/coffee";
import Handshake from "lucide-react-native/icons/handshake";
import Moon from "lucide-react-native/icons/moon";
import Utensils from "lucide-react-native/icons/utensils";
import { memo, type ReactNode } from "react";
import { View } from "react-native";

import type { ItemKind, ScheduleItem } from "@/api/types";
import { AppText } from "@/components/common/AppText";
import { Icon } from "@/components/common/Icon";
import { useTimeFormatter } from "@/stores/deviceStore";
import { createThemedStyles } from "@/theme/theme";
import { RADIUS, SPACING } from "@/theme/tokens";
import { formatBreakTimes } from "@/utilities/schedule/matchText";

import { StatusChip } from "./StatusChip";

const BREAK_ICONS: Partial<Record<ItemKind, LucideIcon>> = {
  lunch: Utensils,
  allianceSelection: Handshake,
  endOfDay: Moon
};

export const BreakRow = memo(function BreakRow({ item }: { item: ScheduleItem }): ReactNode {
  const styles = useStyles();
  const formatter = useTimeFormatter();
  return (
    <View accessible style={styles.row}>
      <View style={styles.title}>
        <Icon icon={BREAK_ICONS[item.kind] ?? Coffee} />
        <AppText variant="label">{item.label}</AppText>
        {item.status === "inProgress" && <StatusChip status={item.status} />}
      </View>
      <AppText variant="detail" color="textSecondary">
        {formatBreakTimes(item, formatter)}
      </AppText>
    </View>
  );
});

const useStyles = createThemedStyles((colors) => ({
  row: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "space-between",
    gap: SPACING.xs,
    padding: SPACING.md,
    borderRadius: RADIUS.md,
    borderWidth: 1,
    borderStyle: "dashed",
    borderColor: colors.border
  },
  title: { flexDirection: "row", flexWrap: "wrap", alignItems: "center", gap: SPACING.sm }
}));
