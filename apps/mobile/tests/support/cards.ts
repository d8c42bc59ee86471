import { createBlankCard, getCardId, type RobotCard } from "@/utilities/cards/cardSchema";

import { createTime } from "./factories";
import { storeValue } from "./renderApp";

/** A scanned card of the 2027 season that has nothing but its team number. */
export function createCard(teamNumber, overrides: Partial<RobotCard> = {}): RobotCard {
  return {
    ...createBlankCard(teamNumber, 2027),
    source: "scanned",
    updatedAt: createTime(-60),
    ...overrides
  };
}

/** Call it before `renderApp`. */
export function storeCards(cards) {
  return Promise.all(cards.map((card) => storeValue(`card.${getCardId(card)}`, card)));
}
