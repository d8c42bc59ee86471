import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import type { ScheduleItem } from "@/api/types";
import { AppText } from "@/components/common/AppText";
import { Card } from "@/components/common/Card";
import { Divider } from "@/components/common/Divider";
import { useEventTime } from "@/hooks/time/useClockTime";
import { useLayout } from "@/layout/useLayout";
import { useTimeFormatter } from "@/stores/deviceStore";
import { useColors } from "@/theme/theme";
import { SPACING } from "@/theme/tokens";
import { getAssignment, isCalled, STATUS_LABELS } from "@/utilities/schedule/matches";
import { type MatchSummary, mustQueue } from "@/utilities/schedule/queueSummary";
import { joinDetails } from "@/utilities/text";
import { MINUTE_MS } from "@/utilities/time/duration";

import { BumperBadge } from "./BumperBadge";
import { CountdownDisplay } from "./CountdownDisplay";
import { StatusChip } from "./StatusChip";

export function MatchPanel({ summary }: { summary: MatchSummary }): ReactNode {
  const colors = useColors();
  const { isNarrow, isLargeText } = useLayout();
  const formatter = useTimeFormatter();
  const nowMs = useEventTime(MINUTE_MS);
  const { match, laterMatch, teamNumber } = summary;
  const assignment = teamNumber === null ? undefined : getAssignment(match, teamNumber);

  function describeLaterMatch(item: ScheduleItem): string {
    const alliance = teamNumber === null ? undefined : getAssignment(item, teamNumber)?.alliance;
    const queueTime = item.estQueueTime && `queue ${formatter.formatTimeWithDay(item.estQueueTime, nowMs)}`;
    return joinDetails([
      alliance ? `Then ${item.shortLabel}, ${alliance}` : `Then ${item.shortLabel}`,
      isCalled(item) ? STATUS_LABELS[item.status].toLowerCase() : queueTime
    ]);
  }

  return (
    <Card
      testID="queue-panel"
      padding="large"
      isEmphasized={mustQueue(summary)}
      style={[styles.panel, mustQueue(summary) && { borderColor: colors.warningBorder }]}
    >
      <View style={styles.row}>
        <AppText variant="overline" color="textSecondary" role="heading">
          {joinDetails([teamNumber?.toString(), isNarrow || isLargeText ? match.shortLabel : match.label])}
        </AppText>
        <StatusChip status={match.status} />
      </View>
      <View style={[styles.row, styles.mainRow]}>
        <CountdownDisplay summary={summary} />
        {assignment && <BumperBadge assignment={assignment} />}
      </View>
      <Divider />
      <View style={[styles.row, styles.footerRow]}>
        <AppText variant="detail" color="textSecondary">
          {match.estStartTime
            ? `Start ${formatter.formatTimeWithDay(match.estStartTime, nowMs)}`
            : "No start time yet"}
        </AppText>
        {laterMatch && (
          <AppText
            variant="detail"
            color={teamNumber !== null && isCalled(laterMatch) ? "warningText" : "textSecondary"}
          >
            {describeLaterMatch(laterMatch)}
          </AppText>
        )}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  panel: { gap: SPACING.sm },
  row: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "space-between",
    gap: SPACING.xs
  },
  footerRow: { columnGap: SPACING.md },
  mainRow: { alignItems: "flex-end" }
});
