import ScanLine from "lucide-react-native/icons/scan-line";
import SearchX from "lucide-react-native/icons/search-x";
import type { ReactElement, ReactNode } from "react";

import { EmptyState } from "@/components/common/EmptyState";
import { List } from "@/components/common/List";
import { ListHeading } from "@/components/common/ListHeading";
import type { CardListState } from "@/hooks/cards/useCardList";
import { type CardRow, EMPTY_FILTER } from "@/utilities/cards/cardRows";
import { getCardId, type RobotCard } from "@/utilities/cards/cardSchema";

import { CardListHeader } from "./CardListHeader";
import { CardListRow } from "./CardListRow";

interface CardListProps {
  list: CardListState;
  /** The card that is open in the other pane. */
  selectedCard: RobotCard | undefined;
  onCardPress: (id: string) => void;
}

export function CardList({ list, selectedCard, onCardPress }: CardListProps): ReactNode {
  function renderRow(row: CardRow): ReactElement {
    if (typeof row === "number") return <ListHeading label={`${row} season`} />;
    return <CardListRow card={row} isSelected={row === selectedCard} onPress={onCardPress} />;
  }

  return (
    <List
      data={list.rows}
      renderItem={({ item }) => renderRow(item)}
      keyExtractor={(row) => (typeof row === "number" ? String(row) : getCardId(row))}
      getItemType={(row) => typeof row}
      ListHeaderComponent={<CardListHeader list={list} onCardPress={onCardPress} />}
      ListEmptyComponent={
        list.isFiltered ? (
          <EmptyState
            icon={SearchX}
            title="No card matches"
            message="Try other words, or fewer filters."
            action={{ label: "Show all cards", onPress: () => list.setFilter(EMPTY_FILTER) }}
          />
        ) : (
          <EmptyState
            icon={ScanLine}
            title="No cards collected yet"
            message="Scan another team's QR code, or fill in a card by hand."
          />
        )
      }
    />
  );
}
