import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/common/AppText";
import { SegmentedControl, type SegmentOption } from "@/components/common/SegmentedControl";
import { setThemeMode, type ThemeMode, useThemeMode } from "@/stores/appearanceStore";
import { SPACING } from "@/theme/tokens";

const THEME_OPTIONS: SegmentOption<ThemeMode>[] = [
  { value: "dark", label: "Dark" },
  { value: "light", label: "Light" },
  { value: "system", label: "System" }
];

export function AppearanceSection(): ReactNode {
  return (
    <View style={styles.section}>
      <AppText variant="overline" color="textSecondary" role="heading">
        Appearance
      </AppText>
      <SegmentedControl
        label="Appearance"
        options={THEME_OPTIONS}
        value={useThemeMode()}
        onChange={setThemeMode}
      />
    </View>
  );
}

const styles = StyleSheet.create({ section: { gap: SPACING.sm } });
