import type { ReactNode } from "react";

export function AlertSettingsSection(): ReactNode {
  return null;
}
