import Plus from "lucide-react-native/icons/plus";
import type { ReactNode } from "react";
import { StyleSheet } from "react-native";

import { AppText } from "@/components/common/AppText";
import { Button } from "@/components/common/Button";
import { Card } from "@/components/common/Card";
import { openEditor } from "@/hooks/cards/cardNavigation";
import { getCards } from "@/stores/cardStore";
import { getFollowing } from "@/stores/selectionStore";
import { SPACING } from "@/theme/tokens";
import { getCardId } from "@/utilities/cards/cardSchema";
import { getCurrentSeason } from "@/utilities/cards/cardSeason";

/** Starts from the user's team, and from its card if a teammate's code has been scanned. */
function createMyCard(): void {
  const teamNumber = getFollowing().primaryTeam;
  if (teamNumber === null) {
    openEditor({ source: "own" });
    return;
  }
  const id = getCardId({ teamNumber, season: getCurrentSeason() });
  openEditor(getCards().has(id) ? { source: "own", id } : { source: "own", team: String(teamNumber) });
}

export function MyCardInvitation(): ReactNode {
  return (
    <Card padding="large" style={styles.card}>
      <AppText variant="overline" color="accentText" role="heading">
        My card
      </AppText>
      <AppText variant="section">Tell partners what your robot does</AppText>
      <AppText color="textSecondary">They scan your QR code in the queue, even with no signal.</AppText>
      <Button
        label="Create my card"
        icon={Plus}
        variant="outlined"
        onPress={createMyCard}
        style={styles.button}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.xs },
  button: { marginTop: SPACING.sm }
});
