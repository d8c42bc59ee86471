import { usePreventRemove } from "expo-router";
import { useState } from "react";

export interface LeaveGuard {
  isAsking: boolean;
  confirmLeaving: () => void;
  cancelLeaving: () => void;
  /** Runs `navigate` without asking. */
  leaveScreen: (navigate: () => void) => void;
}

/** Holds every way out of the screen, gestures and Android's Back included, while `hasUnsavedEdits`. */
export function useLeaveGuard(hasUnsavedEdits: boolean): LeaveGuard {
  const [isLeaving, setIsLeaving] = useState(false);
  const [blockedNavigation, setBlockedNavigation] = useState<{ repeat: () => void } | null>(null);
  const disablePrevention = usePreventRemove(hasUnsavedEdits && !isLeaving, setBlockedNavigation);

  function leaveScreen(navigate: () => void): void {
    setBlockedNavigation(null);
    setIsLeaving(true);
    disablePrevention();
    navigate();
  }

  return {
    isAsking: blockedNavigation !== null,
    confirmLeaving: () => leaveScreen(() => blockedNavigation?.repeat()),
    cancelLeaving: () => setBlockedNavigation(null),
    leaveScreen
  };
}
