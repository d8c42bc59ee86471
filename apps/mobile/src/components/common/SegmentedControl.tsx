import type { ReactNode } from "react";
import { type StyleProp, View, type ViewStyle } from "react-native";

import { createThemedStyles } from "@/theme/theme";
import { RADIUS, SPACING } from "@/theme/tokens";

import { AppText } from "./AppText";
import { Touchable } from "./Touchable";

export interface SegmentOption<Value> {
  value: Value;
  label: string;
}

interface SegmentedControlProps<Value> {
  /** What a screen reader calls the group. */
  label: string;
  options: readonly SegmentOption<Value>[];
  value: Value | undefined;
  onChange: (value: Value) => void;
  disabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function SegmentedControl<Value>(props: SegmentedControlProps<Value>): ReactNode {
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label={props.label} style={[styles.group, props.style]}>
      {props.options.map((option) => {
        const isSelected = option.value === props.value;
        return (
          <Touchable
            key={option.label}
            role="radio"
            aria-checked={isSelected}
            disabled={props.disabled}
            onPress={() => props.onChange(option.value)}
            style={styles.target}
          >
            <View style={[styles.segment, isSelected && styles.selected]}>
              <AppText
                variant="label"
                color={isSelected ? "onBrightFill" : "text"}
                maxFontSizeMultiplier={1.5}
              >
                {option.label}
              </AppText>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  group: {
    flexDirection: "row",
    flexWrap: "wrap",
    borderRadius: RADIUS.md,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface
  },
  target: { flexGrow: 1, padding: SPACING.xs },
  segment: {
    flexGrow: 1,
    alignItems: "center",
    justifyContent: "center",
    paddingHorizontal: SPACING.sm,
    borderRadius: RADIUS.sm
  },
  selected: { backgroundColor: colors.accentFill }
}));
