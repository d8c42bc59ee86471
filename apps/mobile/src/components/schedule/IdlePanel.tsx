import type { LucideIcon } from "lucide-react-native";
import CalendarClock from "lucide-react-native/icons/calendar-clock";
import CircleCheck from "lucide-react-native/icons/circle-check";
import SearchX from "lucide-react-native/icons/search-x";
import Trophy from "lucide-react-native/icons/trophy";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/common/AppText";
import { Card } from "@/components/common/Card";
import { Icon } from "@/components/common/Icon";
import { SPACING } from "@/theme/tokens";
import type { IdleReason, IdleSummary } from "@/utilities/schedule/queueSummary";

const IDLE_CONTENT: Record<IdleReason, { icon: LucideIcon; title: string; message: string }> = {
  notScheduled: {
    icon: SearchX,
    title: "Not on this schedule",
    message: "Check your team number and the event in Settings."
  },
  waitingForQualifications: {
    icon: CalendarClock,
    title: "Waiting for qualifications",
    message: "Matches appear here as soon as the event publishes them."
  },
  waitingForPlayoffs: {
    icon: Trophy,
    title: "Waiting for playoffs",
    message: "The next match appears here once the bracket decides it."
  },
  noMoreMatches: {
    icon: CircleCheck,
    title: "No more matches",
    message: "That's a wrap. The played matches are listed below."
  }
};

export function IdlePanel({ summary }: { summary: IdleSummary }): ReactNode {
  const { icon, title, message } = IDLE_CONTENT[summary.reason];
  return (
    <Card testID="queue-panel" padding="large" style={styles.panel}>
      <Icon icon={icon} size="xl" color="accentText" />
      <View accessible style={styles.texts}>
        {summary.teamNumber !== null && (
          <AppText variant="overline" color="textSecondary">
            Team {summary.teamNumber}
          </AppText>
        )}
        <AppText variant="section">{title}</AppText>
        <AppText variant="detail" color="textSecondary">
          {message}
        </AppText>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  panel: { flexDirection: "row", alignItems: "center", gap: SPACING.lg },
  texts: { flex: 1, gap: SPACING.xxs }
});
