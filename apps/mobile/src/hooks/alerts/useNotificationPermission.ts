import { useEffect } from "react";

import type { NotificationPermission } from "@/services/alerts/alertServices";
import { useServices } from "@/services/services";
import { useAlertStatusStore } from "@/stores/alertDeliveryStore";

import { useForegroundStartTime } from "./useForegroundStartTime";

function setPermission(permission: NotificationPermission): void {
  useAlertStatusStore.setState({ permission });
}

/** Reads the permission on each return to the app, since the user changes it in the system's settings. */
export function usePermissionSync(): void {
  const { notifications } = useServices().alerts;
  const foregroundStartMs = useForegroundStartTime();

  useEffect(() => {
    void notifications.getPermission().then(setPermission);
  }, [notifications, foregroundStartMs]);
}

export function useIsPermissionDenied(): boolean {
  return useAlertStatusStore((status) => status.permission?.status === "denied");
}

/** Returns a function that asks for the permission if necessary, and runs `action` only with it. */
export function useRunWithPermission(): (action: () => void) => void {
  const { notifications } = useServices().alerts;
  const isGranted = useAlertStatusStore((status) => status.permission?.status === "granted");

  async function requestAndRun(action: () => void): Promise<void> {
    const permission = await notifications.requestPermission();
    setPermission(permission);
    if (permission.status === "granted") action();
  }

  return (action) => (isGranted ? action() : void requestAndRun(action));
}
