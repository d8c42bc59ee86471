import IdCard from "lucide-react-native/icons/id-card";
import Pencil from "lucide-react-native/icons/pencil";
import QrCode from "lucide-react-native/icons/qr-code";
import type { ReactNode } from "react";

import { Button } from "@/components/common/Button";
import { EmptyState } from "@/components/common/EmptyState";
import { openEditor, openQrCode } from "@/hooks/cards/cardNavigation";
import { ScrollContent } from "@/layout/ScrollContent";
import { getCardId, type RobotCard } from "@/utilities/cards/cardSchema";

import { ButtonRow } from "./ButtonRow";
import { SavedCardDetails } from "./SavedCardDetails";

/** The card beside the list, on a wide screen. */
export function CardPane({ card }: { card: RobotCard | undefined }): ReactNode {
  if (!card) {
    return (
      <ScrollContent>
        <EmptyState icon={IdCard} title="No card to show" message="The card that you pick appears here." />
      </ScrollContent>
    );
  }
  const id = getCardId(card);
  return (
    <ScrollContent key={id}>
      <SavedCardDetails card={card} />
      <ButtonRow>
        <Button label="Show QR code" icon={QrCode} variant="outlined" onPress={() => openQrCode(id)} />
        <Button label="Edit" icon={Pencil} variant="outlined" onPress={() => openEditor({ id })} />
      </ButtonRow>
    </ScrollContent>
  );
}
