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
  return (
    <Screen width={isWide ? "content" : "form"}>
      <ScreenHeader title="Settings" />
      <ScrollContent>
        <View style={styles.columns}>
          <View style={styles.column}>
            <EventSection />
            {!isWide && <AlertSettingsSection />}
            <BoardSettingsSection />
            <AppearanceSection />
            <AboutSection />
          </View>
          {isWide && (
            <View style={styles.column}>
              <AlertSettingsSection />
            </View>
          )}
        </View>
      </ScrollContent>
    </Screen>
  );
}

const styles = StyleSheet.create({
  columns: { flexDirection: "row", gap: SPACING.xxl },
  column: { flex: 1, gap: SPACING.xxl }
});
