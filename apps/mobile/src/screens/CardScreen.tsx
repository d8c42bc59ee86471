import Pencil from "lucide-react-native/icons/pencil";
import QrCode from "lucide-react-native/icons/qr-code";
import type { ReactNode } from "react";

import { CardMissing } from "@/components/cards/CardMissing";
import { FooterButton } from "@/components/cards/FooterButton";
import { SavedCardDetails } from "@/components/cards/SavedCardDetails";
import { openEditor, openQrCode } from "@/hooks/cards/cardNavigation";
import { useRouteCard } from "@/hooks/cards/useRouteCard";
import { Screen } from "@/layout/Screen";
import { ScreenHeader } from "@/layout/ScreenHeader";
import { ScrollContent } from "@/layout/ScrollContent";
import { getCardId } from "@/utilities/cards/cardSchema";
import { formatCardHeading } from "@/utilities/cards/cardText";

export function CardScreen(): ReactNode {
  const card = useRouteCard();
  if (!card) return <CardMissing />;
  const id = getCardId(card);

  return (
    <Screen
      footer={
        <>
          <FooterButton label="Show QR code" icon={QrCode} onPress={() => openQrCode(id)} />
          <FooterButton label="Edit" icon={Pencil} variant="outlined" onPress={() => openEditor({ id })} />
        </>
      }
    >
      <ScreenHeader hasBackButton title={formatCardHeading(card)} />
      <ScrollContent>
        <SavedCardDetails card={card} />
      </ScrollContent>
    </Screen>
  );
}
