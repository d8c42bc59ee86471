import type { LucideIcon } from "lucide-react-native";
import CircleCheck from "lucide-react-native/icons/circle-check";
import Square from "lucide-react-native/icons/square";
import Star from "lucide-react-native/icons/star";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/common/AppText";
import { Icon } from "@/components/common/Icon";
import type { ColorName } from "@/theme/colors";
import { useColors } from "@/theme/theme";
import { SPACING } from "@/theme/tokens";

interface LegendEntryProps {
  label: string;
  icon: LucideIcon;
  color: ColorName;
  fill?: string;
}

function LegendEntry({ label, ...iconProps }: LegendEntryProps): ReactNode {
  return (
    <View style={styles.entry}>
      <Icon size="sm" {...iconProps} />
      <AppText variant="detail" color="textSecondary" maxFontSizeMultiplier={1.3}>
        {label}
      </AppText>
    </View>
  );
}

export function MapLegend({ hasInspection }: { hasInspection: boolean }): ReactNode {
  const colors = useColors();
  return (
    <View style={styles.legend}>
      <LegendEntry label="Followed" icon={Star} color="accentText" fill={colors.accentFill} />
      {hasInspection && <LegendEntry label="Inspected" icon={CircleCheck} color="successText" />}
      <LegendEntry label="Called to queue" icon={Square} color="warningBorder" />
    </View>
  );
}

const styles = StyleSheet.create({
  legend: { flex: 1, flexDirection: "row", flexWrap: "wrap", columnGap: SPACING.md, rowGap: SPACING.xxs },
  entry: { flexDirection: "row", alignItems: "center", gap: SPACING.xs }
});
