import type { Page } from "@playwright/test";

import { createBlankCard, getCardId, type RobotCard } from "@/utilities/cards/cardSchema";
import { getCurrentSeason } from "@/utilities/cards/cardSeason";

import type { StoredStateOptions } from "./stored-state";

export function buildCard(teamNumber: number, overrides: Partial<RobotCard> = {}): RobotCard {
  const content = createBlankCard(teamNumber, getCurrentSeason());
  return { ...content, source: "scanned", updatedAt: new Date().toISOString(), ...overrides };
}

export const MY_CARD = buildCard(1234, {
  source: "own",
  robotName: "Kestrel",
  drivetrain: "swerve",
  widthIn: 27,
  lengthIn: 29,
  heightIn: 21.5,
  weightLb: 112,
  topSpeedFtS: 16.5,
  abilities: [
    "Scores in auto",
    "Picks up from the floor",
    "Passes to partners",
    "Plays defense",
    "Has an endgame action",
    "Holds 5 pieces"
  ],
  notes: "Three autos, from any start. We like to begin on the left and can defend if needed."
});

/** The `storage` option of `openApp`. */
export function buildCardStorage(cards: RobotCard[]): StoredStateOptions["storage"] {
  return Object.fromEntries(cards.map((card) => [`card.${getCardId(card)}`, { version: 1, data: card }]));
}

/** Gives `text` to the scanner, through the preview's camera stand-in. */
export async function scanText(page: Page, text: string): Promise<void> {
  await page.getByLabel("Camera stand-in").fill(text);
}

/** Picks a CSV file from the Cards tab. */
export async function chooseCsvFile(page: Page, buffer: Buffer): Promise<void> {
  await page.getByRole("button", { name: "Export or import cards" }).click();
  const fileChooser = page.waitForEvent("filechooser");
  await page.getByRole("button", { name: "Choose a CSV file" }).click();
  await (await fileChooser).setFiles({ name: "pit-scouting-day-1.csv", mimeType: "text/csv", buffer });
}
