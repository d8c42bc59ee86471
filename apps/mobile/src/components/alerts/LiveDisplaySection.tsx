import { openSettings } from "expo-linking";
import Ban from "lucide-react-native/icons/ban";
import Timer from "lucide-react-native/icons/timer";
import type { ReactNode } from "react";

import { Section } from "@/components/common/Section";
import { SwitchRow } from "@/components/common/SwitchRow";
import { useAlertConfig } from "@/hooks/alerts/useAlertConfig";
import { useIsPermissionDenied, useRunWithPermission } from "@/hooks/alerts/useNotificationPermission";
import { useServices } from "@/services/services";
import { useAlertStatusStore, useDeliveryStore } from "@/stores/alertDeliveryStore";
import { setAlertPref } from "@/stores/alertStore";

import { AlertNotice } from "./AlertNotice";

export function LiveDisplaySection(): ReactNode {
  const { requiresNotificationPermission } = useServices().alerts.liveDisplay;
  const isOn = useAlertConfig().prefs.liveActivity;
  const isBlocked = useAlertStatusStore((status) => status.isLiveDisplayBlocked) && isOn;
  const isRunning = useDeliveryStore((state) => state.display !== null);
  const isDenied = useIsPermissionDenied();
  const runWithPermission = useRunWithPermission();

  function setIsOn(value: boolean): void {
    const savePref = (): void => setAlertPref("liveActivity", value);
    if (requiresNotificationPermission) runWithPermission(savePref);
    else savePref();
  }

  const isWaiting = isOn && !isRunning && !isBlocked;
  return (
    <Section
      title="Lock screen"
      note={isWaiting ? "It appears when the schedule is up to date and has a match coming up." : undefined}
    >
      <SwitchRow
        icon={Timer}
        title="Live display"
        detail="The current match and your teams' queue times"
        value={isOn}
        disabled={isDenied && requiresNotificationPermission}
        onChange={setIsOn}
      />
      {isBlocked && (
        <AlertNotice
          icon={Ban}
          tone="warning"
          title="The live display couldn't start"
          message="Check that Live Activities are allowed for Queueside in your device's settings."
          action={{ label: "Open settings", onPress: () => void openSettings() }}
        />
      )}
    </Section>
  );
}
