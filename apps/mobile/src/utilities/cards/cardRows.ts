import { matchesSearch } from "@/utilities/text";

import {
  type CardMap,
  deduplicateAbilities,
  type Drivetrain,
  isSameAbility,
  type RobotCard
} from "./cardSchema";

export interface CardFilter {
  query: string;
  /** A card must have one of these, unless there are none. */
  drivetrains: Drivetrain[];
  /** A card must have all of these. */
  abilities: string[];
}

export const EMPTY_FILTER: CardFilter = { query: "", drivetrains: [], abilities: [] };

/** A number is the heading of that season. */
export type CardRow = RobotCard | number;

const MAX_FILTER_ABILITY_COUNT = 40;

/** Sorts by team number within a season: `currentSeason` first, then the others from the latest. */
export function sortCards(cards: CardMap, currentSeason: number): RobotCard[] {
  return [...cards.values()].sort(
    (first, second) =>
      Number(second.season === currentSeason) - Number(first.season === currentSeason) ||
      second.season - first.season ||
      first.teamNumber - second.teamNumber
  );
}

export function countSelections({ drivetrains, abilities }: CardFilter): number {
  return drivetrains.length + abilities.length;
}

function getSearchText(card: RobotCard): string {
  const { teamNumber, robotName, drivetrain, abilities, notes, privateNotes } = card;
  return [teamNumber, robotName, drivetrain, ...abilities, notes, privateNotes].join(" ");
}

export function matchesFilter(card: RobotCard, { query, drivetrains, abilities }: CardFilter): boolean {
  return (
    (drivetrains.length === 0 || drivetrains.some((drivetrain) => drivetrain === card.drivetrain)) &&
    abilities.every((required) => card.abilities.some((ability) => isSameAbility(ability, required))) &&
    (query === "" || matchesSearch(getSearchText(card), query))
  );
}

/** Inserts a heading before each season other than `currentSeason`. */
export function buildCardRows(sortedCards: RobotCard[], currentSeason: number): CardRow[] {
  return sortedCards.flatMap((card, index) =>
    card.season === (sortedCards[index - 1]?.season ?? currentSeason) ? [card] : [card.season, card]
  );
}

/** The abilities that `cards` have, from the most frequent. */
export function listFilterAbilities(cards: RobotCard[]): string[] {
  const abilities = cards.flatMap((card) => card.abilities);
  const counts = new Map<string, number>();
  const getCount = (ability: string): number => counts.get(ability.toLowerCase()) ?? 0;
  for (const ability of abilities) counts.set(ability.toLowerCase(), getCount(ability) + 1);
  return deduplicateAbilities(abilities)
    .sort((first, second) => getCount(second) - getCount(first))
    .slice(0, MAX_FILTER_ABILITY_COUNT);
}
