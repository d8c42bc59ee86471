import type { ReactNode } from "react";

export function BoardSettingsSection(): ReactNode {
  return null;
}
