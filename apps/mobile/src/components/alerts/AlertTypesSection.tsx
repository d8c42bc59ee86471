import { openSettings } from "expo-linking";
import type { LucideIcon } from "lucide-react-native";
import BellOff from "lucide-react-native/icons/bell-off";
import Flag from "lucide-react-native/icons/flag";
import Handshake from "lucide-react-native/icons/handshake";
import Megaphone from "lucide-react-native/icons/megaphone";
import MessageSquareText from "lucide-react-native/icons/message-square-text";
import Send from "lucide-react-native/icons/send";
import Utensils from "lucide-react-native/icons/utensils";
import Vibrate from "lucide-react-native/icons/vibrate";
import type { ReactNode } from "react";

import type { AlertType } from "@/api/devices";
import { Icon } from "@/components/common/Icon";
import { ListRow } from "@/components/common/ListRow";
import { Section } from "@/components/common/Section";
import { SwitchRow } from "@/components/common/SwitchRow";
import { useAlertConfig } from "@/hooks/alerts/useAlertConfig";
import { useIsPermissionDenied, useRunWithPermission } from "@/hooks/alerts/useNotificationPermission";
import type { LocalNotification } from "@/services/alerts/alertServices";
import { useServices } from "@/services/services";
import { setAlertPref } from "@/stores/alertStore";
import { ALERT_NAMES, ALERT_TYPES, hasEnabledPref } from "@/utilities/alerts/alertTypes";
import { formatCount } from "@/utilities/text";

import { AlertNotice } from "./AlertNotice";
import { DeliveryModeNotice } from "./DeliveryModeNotice";

const ALERT_ICONS: Record<AlertType, LucideIcon> = {
  calledToQueue: Megaphone,
  onField: Flag,
  lunch: Utensils,
  allianceSelection: Handshake,
  announcements: MessageSquareText
};

const TEST_ALERT: LocalNotification = {
  id: "test",
  type: "calledToQueue",
  title: "Test alert",
  body: "This is how a call to queue sounds and feels."
};

function describeTeams(followedTeams: number[], alertedTeams: number[]): string {
  if (followedTeams.length === 0) return "Follow a team to get this alert";
  if (alertedTeams.length === 0) return "Every followed team is muted";
  return `For ${alertedTeams.length === 1 ? `team ${alertedTeams.join("")}` : formatCount(alertedTeams.length, "team")}`;
}

export function AlertTypesSection(): ReactNode {
  const { notifications } = useServices().alerts;
  const { prefs, followedTeams, alertedTeams } = useAlertConfig();
  const isDenied = useIsPermissionDenied();
  const runWithPermission = useRunWithPermission();

  // The mode comes last, so that its appearance does not move the switch that was just pressed.
  return (
    <Section title="Alerts">
      {isDenied && (
        <AlertNotice
          icon={BellOff}
          tone="warning"
          title="Notifications are turned off"
          message="Allow notifications for Queueside in your device's settings to get alerts."
          action={{ label: "Open settings", onPress: () => void openSettings() }}
        />
      )}
      {ALERT_TYPES.map((type) => (
        <SwitchRow
          key={type}
          icon={ALERT_ICONS[type]}
          title={ALERT_NAMES[type]}
          detail={
            type === "calledToQueue" || type === "onField"
              ? describeTeams(followedTeams, alertedTeams)
              : undefined
          }
          value={prefs[type]}
          disabled={isDenied}
          onChange={(isOn) => runWithPermission(() => setAlertPref(type, isOn))}
        />
      ))}
      <ListRow
        icon={Vibrate}
        title="Send a test alert"
        trailing={<Icon icon={Send} color="accentText" />}
        disabled={isDenied}
        onPress={() => runWithPermission(() => void notifications.present(TEST_ALERT))}
      />
      {hasEnabledPref(prefs) && <DeliveryModeNotice hasCallAlert={prefs.calledToQueue} />}
    </Section>
  );
}
