import QrCode from "lucide-react-native/icons/qr-code";
import type { ReactNode } from "react";

import { CardMissing } from "@/components/cards/CardMissing";
import { QrCodeDisplay } from "@/components/cards/QrCodeDisplay";
import { EmptyState } from "@/components/common/EmptyState";
import { openEditor } from "@/hooks/cards/cardNavigation";
import { useRouteCard } from "@/hooks/cards/useRouteCard";
import { Screen } from "@/layout/Screen";
import { ScreenHeader } from "@/layout/ScreenHeader";
import { ScrollContent } from "@/layout/ScrollContent";
import { useServices } from "@/services/services";
import { encodeCardLink } from "@/utilities/cards/cardPayload";
import { getCardId } from "@/utilities/cards/cardSchema";
import { formatCardHeading } from "@/utilities/cards/cardText";

export function CardQrScreen(): ReactNode {
  const { apiUrl } = useServices();
  const card = useRouteCard();
  if (!card) return <CardMissing />;
  const link = encodeCardLink(card, apiUrl);

  return (
    <Screen>
      <ScreenHeader hasBackButton title={formatCardHeading(card)} />
      <ScrollContent>
        {link ? (
          <QrCodeDisplay card={card} link={link} />
        ) : (
          <EmptyState
            icon={QrCode}
            title="This card is too big for a QR code"
            message="Remove a few abilities to share it."
            action={{ label: "Edit card", onPress: () => openEditor({ id: getCardId(card) }) }}
          />
        )}
      </ScrollContent>
    </Screen>
  );
}
