import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/common/AppText";
import { SPACING } from "@/theme/tokens";
import { type CardContent, MEASUREMENTS } from "@/utilities/cards/cardSchema";

interface MeasurementProps {
  label: string;
  unit: string;
  value: number | string | null;
}

function Measurement({ label, unit, value }: MeasurementProps): ReactNode {
  const description = value === null ? "unknown" : `${value} ${unit}`;
  return (
    <View accessible aria-label={`${label} ${description}`} style={styles.cell}>
      <View style={styles.value}>
        <AppText variant="section" color={value === null ? "textSecondary" : "text"}>
          {value ?? "—"}
        </AppText>
        {value !== null && (
          <AppText variant="detail" color="textSecondary">
            {unit}
          </AppText>
        )}
      </View>
      <AppText variant="detail" color="textSecondary">
        {label}
      </AppText>
    </View>
  );
}

/** `isCompact` gives one row: the frame as width × length, the weight and the top speed. */
export function CardMeasurements({ card, isCompact }: { card: CardContent; isCompact?: boolean }): ReactNode {
  const { widthIn, lengthIn } = card;
  const frameSize = widthIn === null && lengthIn === null ? null : `${widthIn ?? "?"}×${lengthIn ?? "?"}`;
  return (
    <View style={styles.grid}>
      {isCompact ? (
        <Measurement label="Frame" unit="in" value={frameSize} />
      ) : (
        <>
          <Measurement {...MEASUREMENTS.widthIn} value={widthIn} />
          <Measurement {...MEASUREMENTS.lengthIn} value={lengthIn} />
          <Measurement {...MEASUREMENTS.heightIn} value={card.heightIn} />
        </>
      )}
      <Measurement {...MEASUREMENTS.weightLb} value={card.weightLb} />
      <Measurement {...MEASUREMENTS.topSpeedFtS} value={card.topSpeedFtS} />
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: "row", flexWrap: "wrap", rowGap: SPACING.md },
  cell: { minWidth: "30%", marginRight: "3%" },
  value: { flexDirection: "row", alignItems: "baseline", gap: SPACING.xs }
});
