import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/common/AppText";
import { SPACING } from "@/theme/tokens";
import type { CardContent } from "@/utilities/cards/cardSchema";
import { formatDrivetrain } from "@/utilities/cards/cardText";
import { joinDetails } from "@/utilities/text";

interface CardTitleProps {
  card: CardContent;
  /** Precedes the drivetrain, above the team number. */
  caption: string;
}

export function CardTitle({ card, caption }: CardTitleProps): ReactNode {
  return (
    <View style={styles.title}>
      <AppText variant="overline" color="accentText">
        {joinDetails([caption, formatDrivetrain(card)])}
      </AppText>
      <View style={styles.names}>
        <AppText variant="headline">{card.teamNumber}</AppText>
        {card.robotName !== "" && (
          <AppText variant="section" style={styles.robotName}>
            {card.robotName}
          </AppText>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  title: { gap: SPACING.xxs },
  names: { flexDirection: "row", flexWrap: "wrap", alignItems: "baseline", columnGap: SPACING.sm },
  robotName: { maxWidth: "100%" }
});
