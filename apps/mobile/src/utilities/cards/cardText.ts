import { getSeasonAbilities } from "@/seasons/abilities";
import { formatCount, joinDetails } from "@/utilities/text";

import type { DecodeProblem } from "./cardPayload";
import {
  type CardContent,
  type CardSource,
  type Drivetrain,
  DRIVETRAINS,
  type MeasurementField,
  MEASUREMENTS,
  type RobotCard
} from "./cardSchema";

export const DRIVETRAIN_LABELS: Record<Drivetrain, string> = {
  swerve: "Swerve",
  tank: "Tank",
  mecanum: "Mecanum",
  other: "Other"
};

export const DRIVETRAIN_OPTIONS = DRIVETRAINS.map((value) => ({ value, label: DRIVETRAIN_LABELS[value] }));

export const SOURCE_LABELS: Record<CardSource, string> = {
  own: "My card",
  scanned: "Scanned",
  manual: "By hand",
  imported: "Imported"
};

export const DECODE_PROBLEM_TEXTS: Record<DecodeProblem, { title: string; message: string }> = {
  foreign: { title: "That's not a robot card", message: "Ask the team to show their card in Queueside." },
  missing: { title: "This link has no card in it", message: "Scan the team's QR code again." },
  damaged: { title: "This card is damaged", message: "Ask the team to show their QR code again." },
  newerVersion: { title: "This card is from a newer Queueside", message: "Update the app, then try again." }
};

export const TRUNCATED_NOTES_MESSAGE =
  "The notes are too long for the QR code, so it holds only their beginning.";

export function formatCardHeading({ source, teamNumber }: RobotCard): string {
  return source === "own" ? SOURCE_LABELS.own : `Team ${teamNumber}`;
}

/** The drivetrain where no "Drivetrain" label is beside it. Empty when it is unknown. */
export function formatDrivetrain({ drivetrain }: CardContent): string {
  if (drivetrain === null) return "";
  return drivetrain === "other" ? "Other drivetrain" : DRIVETRAIN_LABELS[drivetrain];
}

/** "112.5 lb". Empty when the value is unknown. */
export function formatMeasurement(card: CardContent, field: MeasurementField): string {
  const value = card[field];
  return value === null ? "" : `${value} ${MEASUREMENTS[field].unit}`;
}

/** The card's abilities, with the season's highlights first. */
export function rankAbilities({ abilities, season }: CardContent): string[] {
  const { highlights } = getSeasonAbilities(season);
  return [...new Set([...highlights.filter((ability) => abilities.includes(ability)), ...abilities])];
}

/** "Swerve, climbs to level 3". Without either fact it is the robot's name, which may be empty. */
export function summarizeCard(card: CardContent): string {
  const drivetrain = formatDrivetrain(card);
  const [ability] = rankAbilities(card);
  if (ability === undefined) return drivetrain || card.robotName;
  if (drivetrain === "") return ability;
  // An acronym, such as "L3", keeps its case.
  return `${drivetrain}, ${ability.replace(/^[A-Z](?=[a-z])/, (initial) => initial.toLowerCase())}`;
}

/** "Swerve · 108 lb · 5 abilities" */
export function formatCardFacts(card: CardContent): string {
  const abilityCount = card.abilities.length;
  return joinDetails([
    formatDrivetrain(card),
    formatMeasurement(card, "weightLb"),
    abilityCount > 0 && formatCount(abilityCount, "ability", "abilities")
  ]);
}
