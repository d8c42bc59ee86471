import ScanLine from "lucide-react-native/icons/scan-line";
import { type ReactNode, useState } from "react";

import { CardList } from "@/components/cards/CardList";
import { CardPane } from "@/components/cards/CardPane";
import { FooterButton } from "@/components/cards/FooterButton";
import { TransferButton } from "@/components/cards/transfer/TransferButton";
import { Button } from "@/components/common/Button";
import { openCard, openEditor, openScanner } from "@/hooks/cards/cardNavigation";
import { useCardList } from "@/hooks/cards/useCardList";
import { Screen } from "@/layout/Screen";
import { ScreenHeader } from "@/layout/ScreenHeader";
import { TwoPanes } from "@/layout/TwoPanes";
import { useLayout } from "@/layout/useLayout";
import { useSelectedCard } from "@/stores/cardStore";

export function CardsScreen(): ReactNode {
  const { isWide, isShort } = useLayout();
  const list = useCardList();
  const [selectedId, setSelectedId] = useState("");
  const paneCard = useSelectedCard((cards) => cards.get(selectedId)) ?? list.listedCards[0] ?? list.ownCard;

  // A phone in landscape has no height to spare for a footer.
  const isFooterHidden = isWide && isShort;
  const MainButton = isFooterHidden ? Button : FooterButton;
  const mainButtons = (
    <>
      <MainButton label="Scan" icon={ScanLine} onPress={openScanner} />
      <MainButton label="New card by hand" variant="outlined" onPress={openEditor} />
    </>
  );

  return (
    <Screen width="content" footer={!isFooterHidden && mainButtons}>
      <ScreenHeader
        title="Robot cards"
        actions={
          <>
            {isFooterHidden && mainButtons}
            <TransferButton />
          </>
        }
      />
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
