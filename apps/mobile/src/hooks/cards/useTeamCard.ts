import { useCallback, useMemo } from "react";

import { useActiveEvent } from "@/providers/ActiveEventProvider";
import { getCards, useCards, useSelectedCard } from "@/stores/cardStore";
import { type CardMap, getCardId, type RobotCard } from "@/utilities/cards/cardSchema";
import { getCurrentSeason } from "@/utilities/cards/cardSeason";

import { openCard, openEditor } from "./cardNavigation";

/**
 * New cards belong to the current season whichever event is chosen, so that none is filed under the demo's
 * year. A card of the event's own season still takes precedence.
 */
function findTeamCard(cards: CardMap, teamNumber: number, eventSeason?: number): RobotCard | undefined {
  const currentSeason = getCurrentSeason();
  return (
    cards.get(getCardId({ teamNumber, season: eventSeason ?? currentSeason })) ??
    cards.get(getCardId({ teamNumber, season: currentSeason }))
  );
}

/** The card to show for a team at the active event. */
export function useTeamCard(teamNumber: number): RobotCard | undefined {
  const eventSeason = useActiveEvent()?.season;
  return useSelectedCard((cards) => findTeamCard(cards, teamNumber, eventSeason));
}

/** What `useTeamCard` returns, for every team that has a card, by team number. */
export function useTeamCards(): ReadonlyMap<number, RobotCard> {
  const eventSeason = useActiveEvent()?.season;
  const cards = useCards();
  return useMemo(() => {
    const teamCards = [...cards.values()].filter(
      (card) => findTeamCard(cards, card.teamNumber, eventSeason) === card
    );
    return new Map(teamCards.map((card) => [card.teamNumber, card]));
  }, [cards, eventSeason]);
}

/** Returns a function that opens a team's card, or the editor for a new one with its number filled in. */
export function useOpenTeamCard(): (teamNumber: number) => void {
  const eventSeason = useActiveEvent()?.season;
  return useCallback(
    (teamNumber) => {
      const card = findTeamCard(getCards(), teamNumber, eventSeason);
      if (card) openCard(getCardId(card));
      else openEditor({ team: String(teamNumber) });
    },
    [eventSeason]
  );
}
