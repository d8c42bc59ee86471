import QrCode from "lucide-react-native/icons/qr-code";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { Card } from "@/components/common/Card";
import { IconButton } from "@/components/common/IconButton";
import { openQrCode } from "@/hooks/cards/cardNavigation";
import { SPACING, TOUCH_TARGET } from "@/theme/tokens";
import { getCardId, type RobotCard } from "@/utilities/cards/cardSchema";
import { formatCardFacts, rankAbilities } from "@/utilities/cards/cardText";

import { CardMeasurements } from "./CardMeasurements";
import { CardTitle } from "./CardTitle";
import { ChipGroup } from "./ChipGroup";

const SHOWN_ABILITY_COUNT = 3;

export function MyCardPanel({
  card,
  onPress
}: {
  card: RobotCard;
  onPress: (id: string) => void;
}): ReactNode {
  const id = getCardId(card);
  const chipLabels = rankAbilities(card).slice(0, SHOWN_ABILITY_COUNT);
  const hiddenCount = card.abilities.length - chipLabels.length;
  const labelParts = ["My card", `team ${card.teamNumber}`, card.robotName, formatCardFacts(card)];
  return (
    <View>
      <Card
        isEmphasized
        padding="large"
        accessibilityLabel={labelParts.filter(Boolean).join(", ")}
        onPress={() => onPress(id)}
        style={styles.card}
      >
        <View style={styles.title}>
          <CardTitle card={card} caption="My card" />
        </View>
        <CardMeasurements card={card} isCompact />
        {chipLabels.length > 0 && (
          <ChipGroup labels={hiddenCount > 0 ? [...chipLabels, `+${hiddenCount}`] : chipLabels} />
        )}
      </Card>
      {/* A screen reader cannot reach a button inside another, so this one lies on top of the card. */}
      <View style={styles.qrButton}>
        <IconButton
          icon={QrCode}
          label="Show my QR code"
          variant="filled"
          shape="square"
          onPress={() => openQrCode(id)}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.md },
  title: { paddingRight: TOUCH_TARGET.minimum + SPACING.sm },
  qrButton: { position: "absolute", top: SPACING.lg, right: SPACING.lg }
});
