import { Fragment, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/common/AppText";
import { useCountdown } from "@/hooks/schedule/useCountdown";
import { useLayout } from "@/layout/useLayout";
import { SPACING } from "@/theme/tokens";
import { type MatchSummary, mustQueue } from "@/utilities/schedule/queueSummary";
import { splitCountdown } from "@/utilities/time/duration";

export function CountdownDisplay({ summary }: { summary: MatchSummary }): ReactNode {
  const { isNarrow } = useLayout();
  const { countdown, caption, value, spokenValue } = useCountdown(summary);

  return (
    <View accessible role="timer" aria-label={`${caption} ${spokenValue}`}>
      <AppText variant="detailStrong" color={mustQueue(summary) ? "warningText" : "textSecondary"}>
        {caption}
      </AppText>
      {countdown.state === "running" ? (
        <AppText
          variant="display"
          color="accentText"
          style={[styles.digits, isNarrow && styles.narrowDigits]}
        >
          {splitCountdown(countdown.remainingMs).map((part, index) => (
            <Fragment key={part.unit}>
              {part.value}
              <AppText variant="section" color="accentText" maxFontSizeMultiplier={1.2} style={styles.unit}>
                {index === 0 ? `${part.unit} ` : part.unit}
              </AppText>
            </Fragment>
          ))}
        </AppText>
      ) : (
        <AppText variant="title" color="accentText" style={[styles.words, isNarrow && styles.narrowWords]}>
          {value}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  digits: { fontVariant: ["tabular-nums"] },
  // A nested text's line height would apply to the whole line on iOS.
  unit: { lineHeight: undefined, letterSpacing: 1 },
  words: { paddingVertical: SPACING.md },
  narrowDigits: { fontSize: 42 },
  narrowWords: { fontSize: 22 }
});
