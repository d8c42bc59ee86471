import FlaskConical from "lucide-react-native/icons/flask-conical";
import Radio from "lucide-react-native/icons/radio";
import RadioOff from "lucide-react-native/icons/radio-off";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/common/AppText";
import { Icon } from "@/components/common/Icon";
import { useFreshness, useIsScheduleCurrent } from "@/hooks/events/useConnection";
import { useScheduleItems } from "@/hooks/events/useEventData";
import { useClockTime } from "@/hooks/time/useClockTime";
import { useActiveEvent } from "@/providers/ActiveEventProvider";
import { SPACING } from "@/theme/tokens";
import { getUpdatedAtMs } from "@/utilities/schedule/connection";
import { describeDelay } from "@/utilities/schedule/delay";
import { joinDetails } from "@/utilities/text";
import { DEVICE_CLOCK } from "@/utilities/time/clock";
import { formatAge } from "@/utilities/time/duration";

export function UpdateStatus(): ReactNode {
  const isDemo = useActiveEvent()?.isDemo;
  const freshness = useFreshness();
  const isCurrent = useIsScheduleCurrent();
  const items = useScheduleItems();
  const nowMs = useClockTime(DEVICE_CLOCK);
  if (!freshness) return null;

  const ageMs = nowMs - getUpdatedAtMs(freshness);
  const delay = isCurrent && describeDelay(items);
  const text = joinDetails([isDemo ? "Demo, sped up" : `Updated ${formatAge(ageMs)} ago`, delay]);
  const serverIcon = isCurrent ? Radio : RadioOff;
  return (
    // The label leaves out the seconds, which a screen reader would announce on each tick.
    <View
      accessible
      aria-label={isCurrent && !isDemo ? joinDetails(["Up to date", delay]) : text}
      style={styles.row}
    >
      <Icon
        icon={isDemo ? FlaskConical : serverIcon}
        size="sm"
        color={isCurrent ? "successText" : "textSecondary"}
      />
      <AppText variant="detail" color="textSecondary" style={styles.text}>
        {text}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", gap: SPACING.xs },
  text: { flexShrink: 1, fontVariant: ["tabular-nums"] }
});
