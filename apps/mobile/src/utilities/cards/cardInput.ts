import { getSeasonAbilities } from "@/seasons/abilities";
import { parseTeamNumber } from "@/utilities/teams/teamNumber";

import {
  type CardContent,
  isSameAbility,
  MEASUREMENT_FIELDS,
  type MeasurementField,
  MEASUREMENTS
} from "./cardSchema";

/** A card as text, from the editor's fields or a spreadsheet's cells. Empty text means unknown. */
export type CardInput = Record<Exclude<keyof CardContent, "abilities">, string> & { abilities: string[] };

const UNIT_SUFFIXES = { in: /(in|inch|inches|["”″])$/i, lb: /(lb|lbs)$/i, "ft/s": /(ft\/s|fps)$/i };

/** No valid measurement reaches 1,000, so a comma is always a decimal separator. */
const DECIMAL_PATTERN = /^(\d+([.,]\d*)?|[.,]\d+)(e[+-]?\d+)?$/i;

function parseMeasurement(text: string, field: MeasurementField): number | null {
  if (text.trim() === "") return null;
  const digits = text.trim().replace(UNIT_SUFFIXES[MEASUREMENTS[field].unit], "").normalize("NFKC").trim();
  return DECIMAL_PATTERN.test(digits) ? Number(digits.replace(",", ".")) : NaN;
}

/** Gives a typed ability the checklist's spelling, so that it appears as checked. */
function normalizeAbility(ability: string, season: number): string {
  return (
    getSeasonAbilities(season).checklist.find((label) => isSameAbility(label, ability.trim())) ?? ability
  );
}

/** Converts text to the values that `cardContentSchema` validates. An unreadable number becomes NaN. */
export function convertCardInput(input: CardInput): unknown {
  const season = Number(input.season);
  const measurements = MEASUREMENT_FIELDS.map((field) => [field, parseMeasurement(input[field], field)]);
  return {
    ...input,
    ...Object.fromEntries(measurements),
    teamNumber: parseTeamNumber(input.teamNumber) ?? NaN,
    season,
    drivetrain: input.drivetrain.trim().toLowerCase() || null,
    abilities: input.abilities.map((ability) => normalizeAbility(ability, season))
  };
}

export function formatCardInput(card: CardContent): CardInput {
  return {
    teamNumber: String(card.teamNumber),
    season: String(card.season),
    robotName: card.robotName,
    drivetrain: card.drivetrain ?? "",
    widthIn: String(card.widthIn ?? ""),
    lengthIn: String(card.lengthIn ?? ""),
    heightIn: String(card.heightIn ?? ""),
    weightLb: String(card.weightLb ?? ""),
    topSpeedFtS: String(card.topSpeedFtS ?? ""),
    abilities: card.abilities,
    notes: card.notes,
    privateNotes: card.privateNotes
  };
}
