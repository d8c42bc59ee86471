import type { ReactNode } from "react";

import { AlertSettingsSection } from "@/components/alerts/AlertSettingsSection";
import { BoardSettingsSection } from "@/components/board/BoardSettingsSection";
import { AboutSection } from "@/components/settings/AboutSection";
import { AppearanceSection } from "@/components/settings/AppearanceSection";
import { EventSection } from "@/components/settings/EventSection";
import { Screen } from "@/layout/Screen";
import { ScreenHeader } from "@/layout/ScreenHeader";
import { ScrollContent } from "@/layout/ScrollContent";
import { SPACING } from "@/theme/tokens";

export function SettingsScreen(): ReactNode {
  return (
    <Screen>
      <ScreenHeader title="Settings" />
      <ScrollContent gap={SPACING.xxl}>
        <EventSection />
        <AlertSettingsSection />
        <BoardSettingsSection />
        <AppearanceSection />
        <AboutSection />
      </ScrollContent>
    </Screen>
  );
}
