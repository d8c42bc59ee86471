import type { ReactNode } from "react";
import { type StyleProp, View, type ViewStyle } from "react-native";

import { createThemedStyles } from "@/theme/theme";
import { RADIUS, SPACING } from "@/theme/tokens";

import { Touchable } from "./Touchable";

const PADDING = { regular: SPACING.md, large: SPACING.lg };

interface CardProps {
  children: ReactNode;
  padding?: keyof typeof PADDING | "none";
  /** Draws the bold accent border. */
  isEmphasized?: boolean;
  /** Marks the card whose detail is open in the other pane. */
  isSelected?: boolean;
  /** Makes the whole card one button. */
  onPress?: () => void;
  accessibilityLabel?: string;
  testID?: string;
  style?: StyleProp<ViewStyle>;
}

export function Card({ padding = "regular", onPress, ...props }: CardProps): ReactNode {
  const styles = useStyles();
  // The padding gives way to the bold border, so that emphasis does not move the content.
  const borderWidth = props.isEmphasized ? 2 : 1;
  const style = [
    styles.card,
    props.isEmphasized && styles.emphasized,
    props.isSelected && styles.selected,
    { borderWidth },
    padding !== "none" && { padding: PADDING[padding] - borderWidth },
    props.style
  ];
  const sharedProps = { style, testID: props.testID, "aria-label": props.accessibilityLabel };
  return onPress ? (
    <Touchable {...sharedProps} aria-selected={props.isSelected} onPress={() => onPress()}>
      {props.children}
    </Touchable>
  ) : (
    <View {...sharedProps} accessible={props.accessibilityLabel !== undefined}>
      {props.children}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: { borderRadius: RADIUS.lg, borderColor: colors.border, backgroundColor: colors.surface },
  emphasized: { borderColor: colors.accentText },
  selected: { backgroundColor: colors.sunken, borderColor: colors.text }
}));
