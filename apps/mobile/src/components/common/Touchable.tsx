import type { ReactNode } from "react";
import { Pressable, type PressableProps, type StyleProp, StyleSheet, type ViewStyle } from "react-native";

import { OPACITY, TOUCH_TARGET } from "@/theme/tokens";

interface TouchableProps extends Omit<PressableProps, "style"> {
  style?: StyleProp<ViewStyle>;
}

/** The base of every control: a role, a minimum target size, and pressed and disabled states. */
export function Touchable({ role = "button", style, ...props }: TouchableProps): ReactNode {
  return (
    <Pressable
      role={role}
      style={({ pressed }) => [
        styles.target,
        style,
        pressed && styles.pressed,
        props.disabled && styles.disabled
      ]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  target: { minWidth: TOUCH_TARGET.minimum, minHeight: TOUCH_TARGET.minimum },
  pressed: { opacity: OPACITY.pressed },
  disabled: { opacity: OPACITY.disabled }
});
