import { memo, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/common/AppText";
import { Card } from "@/components/common/Card";
import { SPACING } from "@/theme/tokens";
import { getCardId, type RobotCard } from "@/utilities/cards/cardSchema";
import { formatCardFacts, SOURCE_LABELS } from "@/utilities/cards/cardText";

import { SourceLabel } from "./SourceLabel";

interface CardListRowProps {
  card: RobotCard;
  isSelected: boolean;
  onPress: (id: string) => void;
}

export const CardListRow = memo(function CardListRow({
  card,
  isSelected,
  onPress
}: CardListRowProps): ReactNode {
  const facts = formatCardFacts(card) || "No details yet";
  const labelParts = [`Team ${card.teamNumber}`, card.robotName, facts, SOURCE_LABELS[card.source]];
  return (
    <Card
      isSelected={isSelected}
      accessibilityLabel={labelParts.filter(Boolean).join(", ")}
      onPress={() => onPress(getCardId(card))}
      style={styles.row}
    >
      <AppText variant="section" style={styles.teamNumber}>
        {card.teamNumber}
      </AppText>
      <View style={styles.texts}>
        <View style={styles.firstLine}>
          <AppText variant="label" color={card.robotName ? "text" : "textSecondary"} style={styles.name}>
            {card.robotName || "Unnamed robot"}
          </AppText>
          <SourceLabel source={card.source} />
        </View>
        <AppText variant="detail" color="textSecondary">
          {facts}
        </AppText>
      </View>
    </Card>
  );
});

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", gap: SPACING.md },
  teamNumber: { minWidth: 60 },
  texts: { flex: 1, gap: SPACING.xxs },
  firstLine: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "flex-start",
    columnGap: SPACING.sm
  },
  name: { flexGrow: 1, flexBasis: "55%" }
});
