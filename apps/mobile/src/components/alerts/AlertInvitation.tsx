import type { ReactNode } from "react";

export function AlertInvitation(): ReactNode {
  return null;
}
