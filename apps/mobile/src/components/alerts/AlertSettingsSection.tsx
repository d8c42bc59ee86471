import type { ReactNode } from "react";

import { AlertTypesSection } from "./AlertTypesSection";
import { EarlyReminderSection } from "./EarlyReminderSection";
import { LiveDisplaySection } from "./LiveDisplaySection";

export function AlertSettingsSection(): ReactNode {
  return (
    <>
      <AlertTypesSection />
      <LiveDisplaySection />
      <EarlyReminderSection />
    </>
  );
}
