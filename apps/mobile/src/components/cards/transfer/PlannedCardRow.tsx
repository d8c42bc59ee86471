import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { Card } from "@/components/common/Card";
import { SwitchRow } from "@/components/common/SwitchRow";
import { SPACING } from "@/theme/tokens";
import { getCurrentSeason } from "@/utilities/cards/cardSeason";
import { formatCardFacts } from "@/utilities/cards/cardText";
import type { PlannedCard } from "@/utilities/cards/importPlan";
import { formatList, joinDetails } from "@/utilities/text";

import { DifferenceList } from "../DifferenceList";

interface PlannedCardRowProps {
  plannedCard: PlannedCard;
  isIncluded: boolean;
  onToggle: () => void;
}

const MAX_LISTED_ROW_COUNT = 4;

function formatRowNumbers(rowNumbers: number[]): string {
  if (rowNumbers.length > MAX_LISTED_ROW_COUNT) return `${rowNumbers.length} rows merged`;
  return rowNumbers.length > 1 ? `Rows ${formatList(rowNumbers)} merged` : `Row ${formatList(rowNumbers)}`;
}

export function PlannedCardRow({ plannedCard, isIncluded, onToggle }: PlannedCardRowProps): ReactNode {
  const { card, rowNumbers, differences } = plannedCard;
  return (
    <Card padding="none" style={styles.card}>
      <SwitchRow
        title={joinDetails([`Team ${card.teamNumber}`, card.robotName])}
        detail={joinDetails([
          formatRowNumbers(rowNumbers),
          card.season !== getCurrentSeason() && `${card.season} season`,
          differences.length === 0 && formatCardFacts(card)
        ])}
        value={isIncluded}
        onChange={onToggle}
      />
      {differences.length > 0 && (
        <View style={styles.differences}>
          <DifferenceList differences={differences} />
        </View>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingHorizontal: SPACING.lg },
  differences: { paddingBottom: SPACING.lg }
});
