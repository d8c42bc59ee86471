import type { ReactNode } from "react";
import { Text, type TextProps } from "react-native";

import type { ColorName } from "@/theme/colors";
import { useColors } from "@/theme/theme";
import { type TextVariant, TYPOGRAPHY } from "@/theme/tokens";

interface AppTextProps extends TextProps {
  variant?: TextVariant;
  color?: ColorName;
}

/** Text that is already large grows less with the system's text size. */
const MAX_FONT_SCALE: Partial<Record<TextVariant, number>> = { display: 1.2, headline: 1.3, title: 1.5 };

export function AppText({ variant = "body", color = "text", style, ...props }: AppTextProps): ReactNode {
  const colors = useColors();
  return (
    <Text
      maxFontSizeMultiplier={MAX_FONT_SCALE[variant] ?? 2}
      style={[TYPOGRAPHY[variant], { color: colors[color] }, style]}
      {...props}
    />
  );
}
