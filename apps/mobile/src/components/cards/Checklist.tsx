import Square from "lucide-react-native/icons/square";
import SquareCheck from "lucide-react-native/icons/square-check";
import type { ReactNode } from "react";
import { View } from "react-native";

import { AppText } from "@/components/common/AppText";
import { Icon } from "@/components/common/Icon";
import type { SegmentOption } from "@/components/common/SegmentedControl";
import { Touchable } from "@/components/common/Touchable";
import { useLayout } from "@/layout/useLayout";
import { createThemedStyles } from "@/theme/theme";
import { RADIUS, SPACING } from "@/theme/tokens";

interface ChecklistProps<Value> {
  options: readonly SegmentOption<Value>[];
  values: readonly Value[];
  onChange: (values: Value[]) => void;
}

/** Two columns, or one with large text. */
export function Checklist<Value>({ options, values, onChange }: ChecklistProps<Value>): ReactNode {
  const styles = useStyles();
  const flexBasis = useLayout().isLargeText ? "100%" : "40%";
  return (
    <View style={styles.group}>
      {options.map(({ value, label }) => {
        const isChecked = values.includes(value);
        const color = isChecked ? "accentText" : "text";
        return (
          <Touchable
            key={label}
            role="checkbox"
            aria-label={label}
            aria-checked={isChecked}
            onPress={() =>
              onChange(isChecked ? values.filter((other) => other !== value) : [...values, value])
            }
            style={[styles.option, { flexBasis }, isChecked && styles.checked]}
          >
            <Icon icon={isChecked ? SquareCheck : Square} color={isChecked ? color : "textSecondary"} />
            <AppText variant="detailStrong" color={color} style={styles.label}>
              {label}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  group: { flexDirection: "row", flexWrap: "wrap", gap: SPACING.sm },
  option: {
    flexGrow: 1,
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.sm,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
    borderRadius: RADIUS.md,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface
  },
  checked: { borderColor: colors.accentText, backgroundColor: colors.sunken },
  label: { flexShrink: 1 }
}));
