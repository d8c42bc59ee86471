import { create } from "zustand";

import { deviceStorage, listStoredKeys } from "@/storage/versionedStorage";
import {
  type CardMap,
  getCardId,
  type RobotCard,
  robotCardSchema,
  type UnsavedCard
} from "@/utilities/cards/cardSchema";

const KEY_PREFIX = "card.";
const CARD_FORMAT = { version: 1, schema: robotCardSchema };

const useCardStore = create<{ cards: CardMap }>(() => ({ cards: new Map() }));

export function getCards(): CardMap {
  return useCardStore.getState().cards;
}

export function useCards(): CardMap {
  return useCardStore((state) => state.cards);
}

/** Renders the caller only when the result of `selectCard` changes. */
export function useSelectedCard(
  selectCard: (cards: CardMap) => RobotCard | undefined
): RobotCard | undefined {
  return useCardStore((state) => selectCard(state.cards));
}

function publishCards(cards: (RobotCard | undefined)[], previousCards: CardMap): void {
  const newEntries = cards
    .filter((card) => card !== undefined)
    .map((card) => [getCardId(card), card] as const);
  useCardStore.setState({ cards: new Map([...previousCards, ...newEntries]) });
}

export async function loadCards(): Promise<void> {
  const keys = await listStoredKeys(KEY_PREFIX);
  publishCards(await Promise.all(keys.map((key) => deviceStorage.read(key, CARD_FORMAT))), new Map());
}

async function writeCard(card: RobotCard): Promise<RobotCard | undefined> {
  return (await deviceStorage.write(KEY_PREFIX + getCardId(card), CARD_FORMAT, card)) ? card : undefined;
}

/** Stores each card, then publishes the stored ones in one update. Returns false if a write failed. */
export async function saveCards(cards: UnsavedCard[]): Promise<boolean> {
  const updatedAt = new Date().toISOString();
  const storedCards = await Promise.all(cards.map((card) => writeCard({ ...card, updatedAt })));
  publishCards(storedCards, getCards());
  return !storedCards.includes(undefined);
}

export async function deleteCard(id: string): Promise<boolean> {
  if (!(await deviceStorage.remove(KEY_PREFIX + id))) return false;
  const cards = new Map(getCards());
  cards.delete(id);
  useCardStore.setState({ cards });
  return true;
}
