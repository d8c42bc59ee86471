import ScanLine from "lucide-react-native/icons/scan-line";
import { type ReactNode, useState } from "react";

import { CardList } from "@/components/cards/CardList";
import { CardPane } from "@/components/cards/CardPane";
import { FooterButton } from "@/components/cards/FooterButton";
import { TransferButton } from "@/components/cards/transfer/TransferButton";
import { openCard, openEditor, openScanner } from "@/hooks/cards/cardNavigation";
import { useCardList } from "@/hooks/cards/useCardList";
import { Screen } from "@/layout/Screen";
import { ScreenHeader } from "@/layout/ScreenHeader";
import { TwoPanes } from "@/layout/TwoPanes";
import { useLayout } from "@/layout/useLayout";
import { useSelectedCard } from "@/stores/cardStore";

export function CardsScreen(): ReactNode {
  const { isWide } = useLayout();
  const list = useCardList();
  const [selectedId, setSelectedId] = useState("");
  const paneCard = useSelectedCard((cards) => cards.get(selectedId)) ?? list.listedCards[0] ?? list.ownCard;

  return (
    <Screen
      width="content"
      footer={
        <>
          <FooterButton label="Scan" icon={ScanLine} onPress={openScanner} />
          <FooterButton label="New card by hand" variant="outlined" onPress={openEditor} />
        </>
      }
    >
      <ScreenHeader title="Robot cards" actions={<TransferButton />} />
      <TwoPanes
        primary={
          <CardList
            list={list}
            selectedCard={isWide ? paneCard : undefined}
            onCardPress={isWide ? setSelectedId : openCard}
          />
        }
        secondary={<CardPane card={paneCard} />}
      />
    </Screen>
  );
}
