import AlarmClock from "lucide-react-native/icons/alarm-clock";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/common/AppText";
import { Section } from "@/components/common/Section";
import { SegmentedControl, type SegmentOption } from "@/components/common/SegmentedControl";
import { useAlertConfig } from "@/hooks/alerts/useAlertConfig";
import { useIsPermissionDenied, useRunWithPermission } from "@/hooks/alerts/useNotificationPermission";
import { useServices } from "@/services/services";
import { useAlertStatusStore } from "@/stores/alertDeliveryStore";
import { type AlertSettings, REMINDER_LEAD_MINUTES, setReminderLeadMinutes } from "@/stores/alertStore";
import { SPACING } from "@/theme/tokens";

import { AlertNotice } from "./AlertNotice";

const LEAD_OPTIONS: SegmentOption<AlertSettings["reminderLeadMinutes"]>[] = [
  { value: null, label: "Off" },
  ...REMINDER_LEAD_MINUTES.map((minutes) => ({ value: minutes, label: `${minutes} min` }))
];

export function EarlyReminderSection(): ReactNode {
  const { notifications } = useServices().alerts;
  const { prefs, primaryTeam, reminderLeadMinutes } = useAlertConfig();
  const isDenied = useIsPermissionDenied();
  const isInexact = useAlertStatusStore((status) => status.permission?.hasExactTiming === false);
  const runWithPermission = useRunWithPermission();
  const leadMinutes = primaryTeam === null ? null : reminderLeadMinutes;

  return (
    <View style={styles.section}>
      <AppText variant="overline" color="textSecondary" role="heading">
        Early reminder
      </AppText>
      <SegmentedControl
        label="Early reminder"
        options={LEAD_OPTIONS}
        value={leadMinutes}
        disabled={isDenied || primaryTeam === null}
        onChange={(minutes) => {
          if (minutes === null) setReminderLeadMinutes(null);
          else runWithPermission(() => setReminderLeadMinutes(minutes));
        }}
      />
      <AppText variant="detail" color="textSecondary">
        {primaryTeam === null
          ? "Mark your own team under Followed teams to get a reminder before it queues."
          : `Before ${primaryTeam} is expected to queue. It follows the last estimate that the app saw, even with no signal.`}
      </AppText>
      {isInexact && (leadMinutes !== null || prefs.calledToQueue) && (
        <Section>
          <AlertNotice
            icon={AlarmClock}
            tone="warning"
            title="Reminders may arrive late"
            message="Android can delay them unless Queueside may set alarms and reminders."
            action={{
              label: "Allow on-time reminders",
              onPress: () => void notifications.requestExactTiming()
            }}
          />
        </Section>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ section: { gap: SPACING.sm } });
