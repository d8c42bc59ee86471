import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/common/AppText";
import { Card } from "@/components/common/Card";
import { Divider } from "@/components/common/Divider";
import { SPACING } from "@/theme/tokens";
import type { CardContent } from "@/utilities/cards/cardSchema";
import { rankAbilities } from "@/utilities/cards/cardText";

import { CardMeasurements } from "./CardMeasurements";
import { CardTitle } from "./CardTitle";
import { ChipGroup } from "./ChipGroup";
import { FieldGroup } from "./FieldGroup";

/** Everything on a card, read-only. It does not scroll. */
export function CardDetails({ card }: { card: CardContent }): ReactNode {
  return (
    <View style={styles.details}>
      <Card padding="large" style={styles.card}>
        <CardTitle card={card} caption={`${card.season} robot`} />
        <CardMeasurements card={card} />
        <Divider />
        <FieldGroup title="Abilities">
          {card.abilities.length > 0 ? (
            <ChipGroup labels={rankAbilities(card)} />
          ) : (
            <AppText color="textSecondary">None listed</AppText>
          )}
        </FieldGroup>
        {card.notes !== "" && (
          <FieldGroup title="Notes">
            <AppText selectable>{card.notes}</AppText>
          </FieldGroup>
        )}
      </Card>
      {card.privateNotes !== "" && (
        <Card padding="large">
          <FieldGroup title="Private notes" note="Never in the QR code.">
            <AppText selectable>{card.privateNotes}</AppText>
          </FieldGroup>
        </Card>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  details: { gap: SPACING.md },
  card: { gap: SPACING.lg }
});
