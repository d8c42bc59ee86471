import AsyncStorage from "@react-native-async-storage/async-storage";
import { fireEvent, screen } from "@testing-library/react-native";

import { createBlankCard, getCardId, type RobotCard } from "@/utilities/cards/cardSchema";

import { createTime } from "./factories";
import { advanceTime, storeValue } from "./renderApp";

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

export async function readStoredCard(id) {
  return JSON.parse(await AsyncStorage.getItem(`card.${id}`))?.data;
}

/** Presses a control and waits for the storage, navigation and sheet animation that follow. */
export async function pressControl(name, role = "button") {
  await fireEvent.press(screen.getByRole(role, { name }));
  await advanceTime();
  await advanceTime(300);
}

export function fillField(label, text) {
  return fireEvent.changeText(screen.getByLabelText(label), text);
}

/** The file that the document picker returns. */
export function createPickedFile(content) {
  const bytes = typeof content === "string" ? new TextEncoder().encode(content) : content;
  return { name: "scout.csv", sizeBytes: bytes.length, readBytes: async () => bytes };
}
