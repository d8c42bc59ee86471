import type { LucideIcon } from "lucide-react-native";
import type { ReactNode } from "react";
import type { StyleProp, ViewStyle } from "react-native";

import type { ColorName } from "@/theme/colors";
import { createThemedStyles } from "@/theme/theme";
import { RADIUS, SPACING, TOUCH_TARGET } from "@/theme/tokens";

import { AppText } from "./AppText";
import { Icon } from "./Icon";
import { Touchable } from "./Touchable";

type ButtonVariant = "filled" | "outlined" | "plain" | "danger";

interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: ButtonVariant;
  /** "large" is for a screen's footer. */
  size?: "regular" | "large";
  icon?: LucideIcon;
  iconFill?: string;
  disabled?: boolean;
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
}

const LABEL_COLORS: Record<ButtonVariant, ColorName> = {
  filled: "onBrightFill",
  outlined: "text",
  plain: "accentText",
  danger: "onDeepFill"
};

export function Button({ variant = "filled", size = "regular", ...props }: ButtonProps): ReactNode {
  const styles = useStyles();
  const color = LABEL_COLORS[variant];
  return (
    <Touchable
      aria-label={props.accessibilityLabel ?? props.label}
      onPress={() => props.onPress()}
      disabled={props.disabled}
      style={[styles.button, styles[variant], styles[size], props.style]}
    >
      {props.icon && <Icon icon={props.icon} color={color} fill={props.iconFill} />}
      <AppText variant={size === "large" ? "action" : "label"} color={color} style={styles.label}>
        {props.label}
      </AppText>
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  button: {
    maxWidth: "100%",
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm
  },
  regular: { minHeight: TOUCH_TARGET.regular, borderRadius: RADIUS.md },
  large: { minHeight: TOUCH_TARGET.primary, borderRadius: RADIUS.lg },
  filled: { backgroundColor: colors.accentFill },
  outlined: { backgroundColor: colors.surface, borderWidth: 1, borderColor: colors.border },
  plain: {},
  danger: { backgroundColor: colors.dangerFill },
  label: { flexShrink: 1, textAlign: "center" }
}));
