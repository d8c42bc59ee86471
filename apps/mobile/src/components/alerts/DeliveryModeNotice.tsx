import type { LucideIcon } from "lucide-react-native";
import BellRing from "lucide-react-native/icons/bell-ring";
import FlaskConical from "lucide-react-native/icons/flask-conical";
import Smartphone from "lucide-react-native/icons/smartphone";
import WifiOff from "lucide-react-native/icons/wifi-off";
import type { ReactNode } from "react";

import { useDeliveryMode } from "@/hooks/alerts/useDeliveryMode";
import type { DeliveryMode } from "@/utilities/alerts/deliveryMode";

import { AlertNotice } from "./AlertNotice";

const LOCAL_TITLE = "Works only while the app is open";

const MODE_TEXTS: Record<DeliveryMode, { icon: LucideIcon; title: string; reason: string }> = {
  push: {
    icon: BellRing,
    title: "Works with the app closed",
    reason: "Alerts and lock screen updates arrive whenever you have a signal."
  },
  demo: {
    icon: FlaskConical,
    title: LOCAL_TITLE,
    reason: "The demo runs on this device, and your real event sends nothing meanwhile."
  },
  offline: {
    icon: WifiOff,
    title: "No live alerts while offline",
    reason: "They resume when the connection returns."
  },
  unregistered: {
    icon: Smartphone,
    title: LOCAL_TITLE,
    reason: "The server doesn't have your alert settings yet. The app keeps trying."
  },
  serverWithoutPush: {
    icon: Smartphone,
    title: LOCAL_TITLE,
    reason: "This server isn't set up to send notifications."
  },
  noToken: {
    icon: Smartphone,
    title: LOCAL_TITLE,
    reason: "This device isn't able to receive notifications from the server."
  }
};

export function DeliveryModeNotice({ hasCallAlert }: { hasCallAlert: boolean }): ReactNode {
  const mode = useDeliveryMode();
  const { icon, title, reason } = MODE_TEXTS[mode];
  const hasReminders = hasCallAlert && mode !== "push";
  return (
    <AlertNotice
      icon={icon}
      tone={mode === "push" ? "success" : "warning"}
      title={title}
      message={hasReminders ? `${reason} You still get reminders at the estimated queue times.` : reason}
    />
  );
}
