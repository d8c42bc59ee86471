import X from "lucide-react-native/icons/x";
import type { ReactNode } from "react";
import { StyleSheet } from "react-native";

import { AppText } from "@/components/common/AppText";
import { Button } from "@/components/common/Button";
import { Card } from "@/components/common/Card";
import { IconButton } from "@/components/common/IconButton";
import { showToast } from "@/components/common/showToast";
import { useAlertConfig } from "@/hooks/alerts/useAlertConfig";
import { useIsPermissionDenied, useRunWithPermission } from "@/hooks/alerts/useNotificationPermission";
import { useLayout } from "@/layout/useLayout";
import { dismissInvitation, setAlertPref, useAlertStore } from "@/stores/alertStore";
import { SPACING } from "@/theme/tokens";

function enableCallAlert(): void {
  setAlertPref("calledToQueue", true);
  showToast("success", "Queue alerts are on", "Settings shows whether they work with the app closed.");
}

/** Shown until the user dismisses it or changes any alert setting. */
export function AlertInvitation(): ReactNode {
  const isDismissed = useAlertStore((settings) => settings.isInvitationDismissed);
  const isDenied = useIsPermissionDenied();
  const { alertedTeams } = useAlertConfig();
  const runWithPermission = useRunWithPermission();
  const { isLargeText } = useLayout();
  if (isDismissed || isDenied || alertedTeams.length === 0) return null;

  const subject = alertedTeams.length === 1 ? alertedTeams[0] : "a followed team";
  return (
    <Card padding="none" style={[styles.card, isLargeText && styles.stackedCard]}>
      <AppText variant="detail" style={[styles.message, isLargeText && styles.stackedMessage]}>
        Get an alert when {subject} is called to queue
      </AppText>
      <Button
        label="Turn on"
        accessibilityLabel="Turn on queue alerts"
        variant="plain"
        onPress={() => runWithPermission(enableCallAlert)}
        style={styles.action}
      />
      <IconButton icon={X} variant="plain" label="Dismiss the alert suggestion" onPress={dismissInvitation} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: "row", alignItems: "center", paddingLeft: SPACING.lg, paddingRight: SPACING.xs },
  stackedCard: { flexWrap: "wrap", justifyContent: "flex-end" },
  message: { flex: 1, paddingVertical: SPACING.sm },
  stackedMessage: { minWidth: "100%" },
  action: { paddingHorizontal: SPACING.sm }
});
