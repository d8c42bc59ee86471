import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import type { ScheduleItem } from "@/api/types";
import { AppText } from "@/components/common/AppText";
import { StatusChip } from "@/components/schedule/StatusChip";
import { useEventTime } from "@/hooks/time/useClockTime";
import { useTimeFormatter } from "@/stores/deviceStore";
import { SPACING } from "@/theme/tokens";
import { formatMatchTimes } from "@/utilities/schedule/matchText";
import { MINUTE_MS } from "@/utilities/time/duration";

export function NextMatchLine({ match }: { match: ScheduleItem | undefined }): ReactNode {
  const formatter = useTimeFormatter();
  const nowMs = useEventTime(MINUTE_MS);
  if (!match) return <AppText color="textSecondary">No upcoming match</AppText>;

  return (
    <View>
      <View style={styles.title}>
        <AppText variant="label" style={styles.label}>
          {match.label}
        </AppText>
        <StatusChip status={match.status} />
      </View>
      <AppText variant="detail" color="textSecondary">
        {formatMatchTimes(match, (instant) => formatter.formatTimeWithDay(instant, nowMs))}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  title: { flexDirection: "row", flexWrap: "wrap", alignItems: "center", columnGap: SPACING.sm },
  label: { flexGrow: 1, flexShrink: 1 }
});
