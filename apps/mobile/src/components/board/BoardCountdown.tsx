import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/common/AppText";
import { useCountdown } from "@/hooks/schedule/useCountdown";
import { type MatchSummary, mustQueue } from "@/utilities/schedule/queueSummary";
import { joinDetails } from "@/utilities/text";

/** The text never wraps, because a taller header would move the field under a stroke in progress. */
const SINGLE_LINE = { numberOfLines: 1, adjustsFontSizeToFit: true, maxFontSizeMultiplier: 1.3 };

interface BoardCountdownProps {
  summary: MatchSummary;
  openMatchId: string | undefined;
}

/** Counts down to the user's next match, whichever board is open. */
export function BoardCountdown({ summary, openMatchId }: BoardCountdownProps): ReactNode {
  const text = useCountdown(summary);
  const subject =
    summary.match.id === openMatchId ? summary.teamNumber?.toString() : summary.match.shortLabel;

  return (
    <View accessible role="timer" aria-label={`${summary.match.label}, ${text.caption} ${text.spokenValue}`}>
      <AppText variant="detail" color={mustQueue(summary) ? "warningText" : "textSecondary"} {...SINGLE_LINE}>
        {joinDetails([subject, text.caption])}
      </AppText>
      <AppText variant="action" color="accentText" style={styles.digits} {...SINGLE_LINE}>
        {text.value}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({ digits: { fontVariant: ["tabular-nums"] } });
