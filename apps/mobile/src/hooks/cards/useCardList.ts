import { useMemo, useState } from "react";

import { useCards } from "@/stores/cardStore";
import {
  buildCardRows,
  type CardFilter,
  type CardRow,
  countSelections,
  EMPTY_FILTER,
  matchesFilter,
  sortCards
} from "@/utilities/cards/cardRows";
import { findOwnCard, type RobotCard } from "@/utilities/cards/cardSchema";
import { getCurrentSeason } from "@/utilities/cards/cardSeason";

export interface CardListState {
  allCards: RobotCard[];
  /** My card of the current season. */
  ownCard: RobotCard | undefined;
  /** The cards that match the filter. Without a filter, every card except `ownCard`, which has a panel. */
  listedCards: RobotCard[];
  rows: CardRow[];
  filter: CardFilter;
  isFiltered: boolean;
  setFilter: (filter: CardFilter) => void;
}

export function useCardList(): CardListState {
  const cards = useCards();
  const season = getCurrentSeason();
  const [filter, setFilter] = useState(EMPTY_FILTER);
  const isFiltered = filter.query !== "" || countSelections(filter) > 0;

  const allCards = useMemo(() => sortCards(cards, season), [cards, season]);
  const ownCard = useMemo(() => findOwnCard(cards, season), [cards, season]);
  const listedCards = useMemo(
    () => allCards.filter((card) => (isFiltered ? matchesFilter(card, filter) : card !== ownCard)),
    [allCards, filter, isFiltered, ownCard]
  );
  const rows = useMemo(() => buildCardRows(listedCards, season), [listedCards, season]);

  return { allCards, ownCard, listedCards, rows, filter, isFiltered, setFilter };
}
