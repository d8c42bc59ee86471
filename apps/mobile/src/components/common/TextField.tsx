import { type ComponentRef, type ReactNode, type Ref, useState } from "react";
import { type StyleProp, TextInput, type TextInputProps, View, type ViewStyle } from "react-native";

import { createThemedStyles, useColors } from "@/theme/theme";
import { FONT, RADIUS, SPACING, TOUCH_TARGET } from "@/theme/tokens";

import { AppText } from "./AppText";
import { useScreenReaderAnnouncement } from "./useScreenReaderAnnouncement";

interface TextFieldProps extends Omit<TextInputProps, "style"> {
  label: string;
  /** Shown after the value, such as "lb". */
  unit?: string;
  hint?: string;
  error?: string;
  ref?: Ref<ComponentRef<typeof TextInput>>;
  style?: StyleProp<ViewStyle>;
}

export function TextField({ label, unit, hint, error, style, ...inputProps }: TextFieldProps): ReactNode {
  const styles = useStyles();
  const colors = useColors();
  const [isFocused, setIsFocused] = useState(false);
  useScreenReaderAnnouncement(error);
  return (
    <View style={[styles.field, style]}>
      <View style={[styles.box, isFocused && styles.focused, error !== undefined && styles.invalid]}>
        <AppText variant="caption" color="textSecondary" aria-hidden>
          {label}
        </AppText>
        <View style={styles.valueRow}>
          <TextInput
            aria-label={label}
            placeholderTextColor={colors.textSecondary}
            maxFontSizeMultiplier={2}
            {...inputProps}
            onFocus={(event) => {
              setIsFocused(true);
              inputProps.onFocus?.(event);
            }}
            onBlur={(event) => {
              setIsFocused(false);
              inputProps.onBlur?.(event);
            }}
            style={[styles.input, inputProps.multiline && styles.multiline]}
          />
          {unit && <AppText color="textSecondary">{unit}</AppText>}
        </View>
      </View>
      {(error ?? hint) && (
        <AppText
          variant="detail"
          color={error ? "dangerText" : "textSecondary"}
          role={error ? "alert" : undefined}
        >
          {error ?? hint}
        </AppText>
      )}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  field: { gap: SPACING.xs },
  box: {
    paddingHorizontal: SPACING.md,
    paddingTop: SPACING.sm,
    borderRadius: RADIUS.md,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface
  },
  focused: { borderColor: colors.accentText },
  invalid: { borderColor: colors.dangerText },
  valueRow: { flexDirection: "row", alignItems: "center", gap: SPACING.sm, marginTop: -SPACING.xs },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: TOUCH_TARGET.minimum,
    paddingHorizontal: 0,
    fontFamily: FONT.regular,
    fontSize: 17,
    color: colors.text,
    // The box's border shows the focus.
    outlineStyle: "solid",
    outlineWidth: 0
  },
  multiline: { minHeight: 2 * TOUCH_TARGET.regular, paddingVertical: SPACING.md, textAlignVertical: "top" }
}));
