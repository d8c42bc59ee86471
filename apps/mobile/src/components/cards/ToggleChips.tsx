import Check from "lucide-react-native/icons/check";
import Plus from "lucide-react-native/icons/plus";
import type { ReactNode } from "react";
import { View } from "react-native";

import { AppText } from "@/components/common/AppText";
import { Icon } from "@/components/common/Icon";
import type { SegmentOption } from "@/components/common/SegmentedControl";
import { Touchable } from "@/components/common/Touchable";
import { createThemedStyles } from "@/theme/theme";
import { RADIUS, SPACING } from "@/theme/tokens";

interface ToggleChipsProps<Value> {
  options: readonly SegmentOption<Value>[];
  values: readonly Value[];
  onChange: (values: Value[]) => void;
}

/** A checklist that wraps like text. */
export function ToggleChips<Value>({ options, values, onChange }: ToggleChipsProps<Value>): ReactNode {
  const styles = useStyles();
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
            style={[styles.chip, isChecked && styles.checked]}
          >
            <Icon icon={isChecked ? Check : Plus} size="sm" color={isChecked ? color : "textSecondary"} />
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
  chip: {
    flexGrow: 1,
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.xs,
    maxWidth: "100%",
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.xs,
    borderRadius: RADIUS.md,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface
  },
  checked: { borderColor: colors.accentText, backgroundColor: colors.sunken },
  label: { flexShrink: 1 }
}));
