import { createContext, use } from "react";
import type { TextStyle, ViewStyle } from "react-native";

import { COLORS, type Colors, type ColorScheme } from "./colors";

export const ColorSchemeContext = createContext<ColorScheme>("dark");

export function useColors(): Colors {
  return COLORS[use(ColorSchemeContext)];
}

/** Builds a style sheet once per color scheme, and returns the hook that selects the current one. */
export function createThemedStyles<Styles extends Record<string, ViewStyle | TextStyle>>(
  buildStyles: (colors: Colors) => Styles
): () => Styles {
  const styleSheets = { dark: buildStyles(COLORS.dark), light: buildStyles(COLORS.light) };
  return function useStyles(): Styles {
    return styleSheets[use(ColorSchemeContext)];
  };
}
