import Search from "lucide-react-native/icons/search";
import X from "lucide-react-native/icons/x";
import { type ReactNode, useState } from "react";
import { TextInput, type TextInputProps, View } from "react-native";

import { createThemedStyles, useColors } from "@/theme/theme";
import { FONT, RADIUS, SPACING, TOUCH_TARGET } from "@/theme/tokens";

import { Icon } from "./Icon";
import { IconButton } from "./IconButton";

interface SearchFieldProps extends Pick<TextInputProps, "autoFocus" | "inputMode" | "onSubmitEditing"> {
  /** The placeholder, and what a screen reader says. */
  label: string;
  value: string;
  onChangeText: (text: string) => void;
}

export function SearchField({ label, ...inputProps }: SearchFieldProps): ReactNode {
  const styles = useStyles();
  const colors = useColors();
  const [isFocused, setIsFocused] = useState(false);
  return (
    <View style={[styles.field, isFocused && styles.focused]}>
      <Icon icon={Search} color="textSecondary" />
      <TextInput
        role="searchbox"
        aria-label={label}
        placeholder={label}
        placeholderTextColor={colors.textSecondary}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        maxFontSizeMultiplier={2}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        style={styles.input}
        {...inputProps}
      />
      {inputProps.value !== "" && (
        <IconButton
          icon={X}
          label="Clear search"
          variant="plain"
          onPress={() => inputProps.onChangeText("")}
        />
      )}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  field: {
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.sm,
    paddingLeft: SPACING.md,
    borderRadius: RADIUS.md,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface
  },
  focused: { borderColor: colors.accentText },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: TOUCH_TARGET.regular,
    fontFamily: FONT.regular,
    fontSize: 16,
    color: colors.text,
    // The field's border shows the focus.
    outlineStyle: "solid",
    outlineWidth: 0
  }
}));
