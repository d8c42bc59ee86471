import type { ReactNode } from "react";

import { useDeviceRegistration } from "@/hooks/alerts/useDeviceRegistration";
import { useLocalAlerts, usePushAlerts } from "@/hooks/alerts/useForegroundAlerts";
import { useLiveDisplay } from "@/hooks/alerts/useLiveDisplay";
import { usePermissionSync } from "@/hooks/alerts/useNotificationPermission";
import { useNotificationTaps } from "@/hooks/alerts/useNotificationTaps";
import { useReminders } from "@/hooks/alerts/useReminders";
import { useAlertStatusStore } from "@/stores/alertDeliveryStore";

function AlertDelivery(): ReactNode {
  useDeviceRegistration();
  useLocalAlerts();
  useReminders();
  useLiveDisplay();
  return null;
}

/** Connects the user's alert settings to the server and the system. It draws nothing. */
export function AlertCoordinator(): ReactNode {
  usePermissionSync();
  usePushAlerts();
  useNotificationTaps();
  // Until the permission is known every alert counts as off, which would delete the registration.
  const isPermissionKnown = useAlertStatusStore((status) => status.permission !== null);
  return isPermissionKnown && <AlertDelivery />;
}
