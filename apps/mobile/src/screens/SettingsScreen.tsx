import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { AlertSettingsSection } from "@/components/alerts/AlertSettingsSection";
import { BoardSettingsSection } from "@/components/board/BoardSettingsSection";
import { AboutSection } from "@/components/settings/AboutSection";
import { AppearanceSection } from "@/components/settings/AppearanceSection";
import { EventSection } from "@/components/settings/EventSection";
import { Screen } from "@/layout/Screen";
import { ScreenHeader } from "@/layout/ScreenHeader";
import { ScrollContent } from "@/layout/ScrollContent";
import { useLayout } from "@/layout/useLayout";
import { SPACING } from "@/theme/tokens";

export function SettingsScreen(): ReactNode {
  const { isWide } = useLayout();
  const columnStyle = [styles.sections, isWide && styles.column];
  return (
    <Screen width={isWide ? "content" : "form"}>
      <ScreenHeader title="Settings" />
      <ScrollContent>
        <View style={[styles.sections, isWide && styles.columns]}>
          <View style={columnStyle}>
            <EventSection />
            <AlertSettingsSection />
          </View>
          <View style={columnStyle}>
            <BoardSettingsSection />
            <AppearanceSection />
            <AboutSection />
          </View>
        </View>
      </ScrollContent>
    </Screen>
  );
}

const styles = StyleSheet.create({
  sections: { gap: SPACING.xxl },
  columns: { flexDirection: "row" },
  column: { flex: 1 }
});
