import Check from "lucide-react-native/icons/check";
import ChevronsRight from "lucide-react-native/icons/chevrons-right";
import Flag from "lucide-react-native/icons/flag";
import Megaphone from "lucide-react-native/icons/megaphone";
import Play from "lucide-react-native/icons/play";
import type { ReactNode } from "react";
import { View } from "react-native";

import type { ItemStatus, ScheduleItem } from "@/api/types";
import { AppText } from "@/components/common/AppText";
import { Card } from "@/components/common/Card";
import { Icon } from "@/components/common/Icon";
import { useTimeFormatter } from "@/stores/deviceStore";
import { createThemedStyles } from "@/theme/theme";
import { RADIUS, SPACING } from "@/theme/tokens";
import { TIME_UNKNOWN } from "@/utilities/schedule/matchText";

const STEPS = [
  { label: "Called", icon: Megaphone, timeKey: "estQueueTime" },
  { label: "On deck", icon: ChevronsRight, timeKey: "estOnDeckTime" },
  { label: "On field", icon: Flag, timeKey: "estOnFieldTime" },
  { label: "Start", icon: Play, timeKey: "estStartTime" }
] as const;

const CURRENT_STEP_INDEX: Record<ItemStatus, number> = {
  scheduled: -1,
  queuingSoon: -1,
  nowQueuing: 0,
  onDeck: 1,
  onField: 2,
  inProgress: 3,
  finished: STEPS.length
};

export function MatchTimeline({ match }: { match: ScheduleItem }): ReactNode {
  const styles = useStyles();
  const { formatShortTime } = useTimeFormatter();
  const currentIndex = CURRENT_STEP_INDEX[match.status];

  return (
    <Card padding="none" style={styles.timeline}>
      {STEPS.map((step, index) => {
        const time = match[step.timeKey];
        const isReached = index <= currentIndex;
        const timeText = time ? `${isReached ? "" : "about "}${formatShortTime(time)}` : TIME_UNKNOWN;
        return (
          <View
            key={step.label}
            accessible
            aria-label={`${step.label}, ${isReached ? "reached" : "not yet"}, ${timeText}`}
            style={styles.step}
          >
            <View style={styles.track}>
              <View style={[styles.line, isReached && styles.reached, index === 0 && styles.hidden]} />
              <View style={[styles.marker, isReached && styles.reached]}>
                <Icon
                  icon={index < currentIndex ? Check : step.icon}
                  color={isReached ? "onBrightFill" : "text"}
                />
              </View>
              <View
                style={[
                  styles.line,
                  index < currentIndex && styles.reached,
                  index === STEPS.length - 1 && styles.hidden
                ]}
              />
            </View>
            <AppText variant="detailStrong" style={styles.text} maxFontSizeMultiplier={1.5}>
              {step.label}
            </AppText>
            <AppText variant="detail" color="textSecondary" style={styles.text} maxFontSizeMultiplier={1.5}>
              {timeText}
            </AppText>
          </View>
        );
      })}
    </Card>
  );
}

const useStyles = createThemedStyles((colors) => ({
  timeline: { flexDirection: "row", paddingHorizontal: SPACING.xs, paddingVertical: SPACING.lg },
  step: { flex: 1, gap: SPACING.xxs },
  track: { flexDirection: "row", alignItems: "center", marginBottom: SPACING.xs },
  line: { flex: 1, height: 2, backgroundColor: colors.border },
  marker: { padding: SPACING.sm, borderRadius: RADIUS.pill, backgroundColor: colors.sunken },
  reached: { backgroundColor: colors.accentFill },
  hidden: { opacity: 0 },
  text: { textAlign: "center" }
}));
