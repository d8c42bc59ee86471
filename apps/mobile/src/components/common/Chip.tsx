import type { LucideIcon } from "lucide-react-native";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import type { ColorName } from "@/theme/colors";
import { useColors } from "@/theme/theme";
import { RADIUS, SPACING } from "@/theme/tokens";

import { AppText } from "./AppText";
import { Icon } from "./Icon";

export interface ChipProps {
  label: string;
  icon?: LucideIcon;
  color?: ColorName;
  /** Without `fill`, the chip is outlined in `color`. */
  fill?: ColorName;
}

export function Chip({ label, icon, color = "text", fill }: ChipProps): ReactNode {
  const colors = useColors();
  return (
    <View
      style={[styles.chip, { borderColor: colors[fill ?? color], backgroundColor: fill && colors[fill] }]}
    >
      {icon && <Icon icon={icon} size="sm" color={color} />}
      <AppText variant="caption" color={color} style={styles.label}>
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  chip: {
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.xs,
    maxWidth: "100%",
    paddingHorizontal: SPACING.sm,
    paddingVertical: SPACING.xs,
    borderRadius: RADIUS.lg,
    borderWidth: 1
  },
  label: { flexShrink: 1 }
});
