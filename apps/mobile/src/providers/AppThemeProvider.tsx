import { DarkTheme, DefaultTheme, type Theme, ThemeProvider } from "expo-router";
import { StatusBar } from "expo-status-bar";
import { setBackgroundColorAsync } from "expo-system-ui";
import { type ReactNode, useEffect } from "react";
import { useColorScheme } from "react-native";

import { useThemeMode } from "@/stores/appearanceStore";
import { COLORS, type Colors, type ColorScheme } from "@/theme/colors";
import { ColorSchemeContext } from "@/theme/theme";

function createNavigationTheme(base: Theme, { page, border }: Colors): Theme {
  return { ...base, colors: { ...base.colors, background: page, card: page, border } };
}

const NAVIGATION_THEMES: Record<ColorScheme, Theme> = {
  dark: createNavigationTheme(DarkTheme, COLORS.dark),
  light: createNavigationTheme(DefaultTheme, COLORS.light)
};

export function AppThemeProvider({ children }: { children: ReactNode }): ReactNode {
  const themeMode = useThemeMode();
  const systemScheme = useColorScheme() === "light" ? "light" : "dark";
  const scheme = themeMode === "system" ? systemScheme : themeMode;

  // The root view shows behind the screens while the device rotates.
  useEffect(() => {
    void setBackgroundColorAsync(COLORS[scheme].page);
  }, [scheme]);

  return (
    <ColorSchemeContext value={scheme}>
      <StatusBar style={scheme === "dark" ? "light" : "dark"} />
      <ThemeProvider value={NAVIGATION_THEMES[scheme]}>{children}</ThemeProvider>
    </ColorSchemeContext>
  );
}
