import type { LucideIcon } from "lucide-react-native";
import type { ReactNode } from "react";
import { View } from "react-native";

import type { ColorName } from "@/theme/colors";
import { createThemedStyles } from "@/theme/theme";
import { RADIUS, SPACING, TOUCH_TARGET } from "@/theme/tokens";

import { AppText } from "./AppText";
import { Icon } from "./Icon";
import { Touchable } from "./Touchable";

type IconButtonVariant = "outlined" | "filled" | "plain";

interface IconButtonProps {
  icon: LucideIcon;
  /** What a screen reader says. */
  label: string;
  onPress: () => void;
  variant?: IconButtonVariant;
  shape?: "round" | "square";
  iconFill?: string;
  /** Makes the button one option of a radio group. */
  isSelected?: boolean;
  badgeCount?: number;
  disabled?: boolean;
}

const ICON_COLORS: Record<IconButtonVariant, ColorName> = {
  outlined: "text",
  filled: "onBrightFill",
  plain: "textSecondary"
};

export function IconButton({ variant = "outlined", shape = "round", ...props }: IconButtonProps): ReactNode {
  const styles = useStyles();
  const appliedVariant = props.isSelected ? "filled" : variant;
  return (
    <Touchable
      role={props.isSelected === undefined ? "button" : "radio"}
      aria-checked={props.isSelected}
      aria-label={props.label}
      onPress={() => props.onPress()}
      disabled={props.disabled}
      style={[styles.button, styles[appliedVariant], styles[shape]]}
    >
      <Icon icon={props.icon} color={ICON_COLORS[appliedVariant]} fill={props.iconFill} />
      {Boolean(props.badgeCount) && (
        <View style={styles.badge}>
          <AppText variant="caption" color="onBrightFill" maxFontSizeMultiplier={1.2}>
            {props.badgeCount}
          </AppText>
        </View>
      )}
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  button: {
    width: TOUCH_TARGET.minimum,
    height: TOUCH_TARGET.minimum,
    alignItems: "center",
    justifyContent: "center"
  },
  round: { borderRadius: RADIUS.pill },
  square: { borderRadius: RADIUS.md },
  outlined: { backgroundColor: colors.surface, borderWidth: 1, borderColor: colors.border },
  filled: { backgroundColor: colors.accentFill },
  plain: {},
  badge: {
    position: "absolute",
    top: -SPACING.xs,
    right: -SPACING.xs,
    minWidth: SPACING.xl,
    alignItems: "center",
    paddingHorizontal: SPACING.xs,
    paddingVertical: SPACING.xxs,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.accentFill
  }
}));
