import Scissors from "lucide-react-native/icons/scissors";
import type { ReactNode } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";

import { AppText } from "@/components/common/AppText";
import { Banner } from "@/components/common/Banner";
import { useBrightScreen } from "@/hooks/cards/useBrightScreen";
import { useLayout } from "@/layout/useLayout";
import { MAX_WIDTH, SPACING } from "@/theme/tokens";
import type { CardLink } from "@/utilities/cards/cardPayload";
import type { CardContent } from "@/utilities/cards/cardSchema";
import { TRUNCATED_NOTES_MESSAGE } from "@/utilities/cards/cardText";

import { CardQrCode } from "./CardQrCode";
import { CardTitle } from "./CardTitle";

/** What the header and the safe area take from the height of a phone in landscape. */
const RESERVED_HEIGHT = 104;

export function QrCodeDisplay({ card, link }: { card: CardContent; link: CardLink }): ReactNode {
  const { width, height } = useWindowDimensions();
  const { pagePadding, isShort } = useLayout();
  const size = Math.min(width - 2 * pagePadding, height - RESERVED_HEIGHT, MAX_WIDTH.sheet);
  useBrightScreen();

  return (
    <View style={[styles.display, isShort && styles.row]}>
      <CardQrCode url={link.url} size={size} label={`QR code of team ${card.teamNumber}'s robot card`} />
      <View style={[styles.texts, isShort ? styles.textsBeside : { width: size }]}>
        <CardTitle card={card} caption={`${card.season} robot`} />
        <AppText color="textSecondary">
          Queueside scans this even with no signal. Any other camera opens the card on the web.
        </AppText>
        {link.areNotesTruncated && <Banner icon={Scissors} message={TRUNCATED_NOTES_MESSAGE} />}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  display: { flexGrow: 1, alignItems: "center", justifyContent: "center", gap: SPACING.xl },
  row: { flexDirection: "row" },
  texts: { gap: SPACING.sm },
  textsBeside: { flex: 1 }
});
