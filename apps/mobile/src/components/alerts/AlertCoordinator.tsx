import type { ReactNode } from "react";

export function AlertCoordinator(): ReactNode {
  return null;
}
