import { Fragment, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/common/AppText";
import { useConnectionState } from "@/hooks/events/useConnection";
import { useEventTime } from "@/hooks/time/useClockTime";
import { useTimeFormatter } from "@/stores/deviceStore";
import { SPACING } from "@/theme/tokens";
import { getCountdown } from "@/utilities/schedule/countdown";
import { getCountdownText } from "@/utilities/schedule/countdownText";
import type { MatchSummary } from "@/utilities/schedule/queueSummary";
import { splitCountdown } from "@/utilities/time/duration";

export function CountdownDisplay({ summary }: { summary: MatchSummary }): ReactNode {
  const nowMs = useEventTime();
  const formatter = useTimeFormatter();
  const isLive = useConnectionState() === "live";
  const countdown = getCountdown(summary, nowMs, formatter);
  const { caption, value, spokenValue } = getCountdownText(summary, countdown, { nowMs, formatter, isLive });

  return (
    <View accessible role="timer" aria-label={`${caption} ${spokenValue}`}>
      <AppText color="textSecondary">{caption}</AppText>
      {countdown.state === "running" ? (
        <AppText variant="display" color="accentText" style={styles.digits}>
          {splitCountdown(countdown.remainingMs).map((part, index) => (
            <Fragment key={part.unit}>
              {part.value}
              <AppText variant="title" color="accentText" style={styles.unit}>
                {index === 0 ? `${part.unit} ` : part.unit}
              </AppText>
            </Fragment>
          ))}
        </AppText>
      ) : (
        <AppText variant="headline" color="accentText" style={styles.words}>
          {value}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  digits: { fontVariant: ["tabular-nums"] },
  // A nested text's line height would apply to the whole line on iOS.
  unit: { lineHeight: undefined },
  words: { paddingVertical: SPACING.xs }
});
