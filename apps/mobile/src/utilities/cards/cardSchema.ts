import { countGraphemes } from "unicode-segmenter/grapheme";
import { z } from "zod";

import { teamNumberSchema } from "@/utilities/teams/teamNumber";

export const DRIVETRAINS = ["swerve", "tank", "mecanum", "other"] as const;
export type Drivetrain = (typeof DRIVETRAINS)[number];

export const MEASUREMENTS = {
  widthIn: { label: "Width", unit: "in", max: 60 },
  lengthIn: { label: "Length", unit: "in", max: 60 },
  heightIn: { label: "Height", unit: "in", max: 60 },
  weightLb: { label: "Weight", unit: "lb", max: 200 },
  topSpeedFtS: { label: "Top speed", unit: "ft/s", max: 30 }
} as const;
export type MeasurementField = keyof typeof MEASUREMENTS;
export const MEASUREMENT_FIELDS = Object.keys(MEASUREMENTS) as MeasurementField[];

/** In characters as a reader counts them: an emoji is one. */
export const MAX_LENGTH = { robotName: 40, ability: 40, notes: 500, privateNotes: 2000 } as const;
const MAX_ABILITY_COUNT = 60;

const FIRST_SEASON = 1992;
const LAST_SEASON = 2099;
const SEASON_MESSAGE = `Season must be a year, ${FIRST_SEASON}–${LAST_SEASON}`;

/** The longest emoji has 15 UTF-16 code units. The bound rejects endless combining marks. */
const MAX_CODE_UNITS_PER_CHARACTER = 16;

function isWithinLength(text: string, maxLength: number): boolean {
  if (text.length <= maxLength) return true;
  return text.length <= maxLength * MAX_CODE_UNITS_PER_CHARACTER && countGraphemes(text) <= maxLength;
}

function normalizeLine(text: string): string {
  return text.replace(/\s+/g, " ").trim();
}

function normalizeParagraphs(text: string): string {
  return text.replace(/\r\n?/g, "\n").trim();
}

function createTextSchema(label: string, maxLength: number, normalize = normalizeLine): z.ZodString {
  return z
    .string()
    .overwrite(normalize)
    .refine((text) => isWithinLength(text, maxLength), `${label} must be at most ${maxLength} characters`);
}

/** Null means unknown. Three decimals keep eighths of an inch. */
function createMeasurementSchema(field: MeasurementField): z.ZodNullable<z.ZodNumber> {
  const { label, max } = MEASUREMENTS[field];
  const message = `${label} must be 0–${max}`;
  return z
    .number(message)
    .min(0, message)
    .max(max, message)
    .overwrite((value) => Number(value.toFixed(3)))
    .nullable();
}

export function isSameAbility(first: string, second: string): boolean {
  return first.toLowerCase() === second.toLowerCase();
}

/** Drops empty abilities, and repetitions in any letter case. */
export function deduplicateAbilities(abilities: readonly string[]): string[] {
  const abilitiesByKey = new Map<string, string>();
  for (const ability of abilities) {
    const key = ability.toLowerCase();
    if (key !== "" && !abilitiesByKey.has(key)) abilitiesByKey.set(key, ability);
  }
  return [...abilitiesByKey.values()];
}

export const abilitySchema = createTextSchema("An ability", MAX_LENGTH.ability);

/** The rules of a card's content. The editor, the scanner, the import and the storage all apply them. */
export const cardContentSchema = z.object({
  teamNumber: teamNumberSchema,
  season: z.int(SEASON_MESSAGE).min(FIRST_SEASON, SEASON_MESSAGE).max(LAST_SEASON, SEASON_MESSAGE),
  robotName: createTextSchema("Robot name", MAX_LENGTH.robotName),
  drivetrain: z.enum(DRIVETRAINS, "Drivetrain must be swerve, tank, mecanum or other").nullable(),
  widthIn: createMeasurementSchema("widthIn"),
  lengthIn: createMeasurementSchema("lengthIn"),
  heightIn: createMeasurementSchema("heightIn"),
  weightLb: createMeasurementSchema("weightLb"),
  topSpeedFtS: createMeasurementSchema("topSpeedFtS"),
  abilities: z
    .array(abilitySchema)
    .overwrite(deduplicateAbilities)
    .max(MAX_ABILITY_COUNT, `A card holds at most ${MAX_ABILITY_COUNT} abilities`),
  notes: createTextSchema("Notes", MAX_LENGTH.notes, normalizeParagraphs),
  privateNotes: createTextSchema("Private notes", MAX_LENGTH.privateNotes, normalizeParagraphs)
});
export type CardContent = z.infer<typeof cardContentSchema>;

export const robotCardSchema = cardContentSchema.extend({
  /** "own" marks My card, of which a season has at most one. */
  source: z.enum(["own", "scanned", "manual", "imported"]),
  updatedAt: z.iso.datetime()
});
export type RobotCard = z.infer<typeof robotCardSchema>;
export type CardSource = RobotCard["source"];

/** A card that `saveCards` has yet to date. */
export type UnsavedCard = Omit<RobotCard, "updatedAt">;

/** Cards by `getCardId`. */
export type CardMap = ReadonlyMap<string, RobotCard>;

/** A team has one card per season, so the two identify it: "2027-254". */
export function getCardId({ season, teamNumber }: Pick<CardContent, "season" | "teamNumber">): string {
  return `${season}-${teamNumber}`;
}

export function createBlankCard(teamNumber: number, season: number): CardContent {
  return {
    teamNumber,
    season,
    robotName: "",
    drivetrain: null,
    widthIn: null,
    lengthIn: null,
    heightIn: null,
    weightLb: null,
    topSpeedFtS: null,
    abilities: [],
    notes: "",
    privateNotes: ""
  };
}

export function findOwnCard(cards: CardMap, season: number): RobotCard | undefined {
  return [...cards.values()].find((card) => card.source === "own" && card.season === season);
}
