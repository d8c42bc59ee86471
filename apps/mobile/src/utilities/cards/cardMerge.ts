import { listDifferences } from "./cardDifferences";
import { type CardContent, type CardSource, deduplicateAbilities, type UnsavedCard } from "./cardSchema";

/** Appends the lines of `addedNotes` that `notes` lacks. */
export function mergePrivateNotes(notes: string, addedNotes: string): string {
  if (notes === "") return addedNotes;
  const lines = new Set(notes.split("\n").map((line) => line.trim()));
  const newLines = addedNotes.split("\n").filter((line) => line.trim() !== "" && !lines.has(line.trim()));
  return [notes, ...newLines].join("\n");
}

/** A known value of `incoming` wins, an unknown one erases nothing, and abilities and private notes add up. */
export function mergeCards(saved: CardContent, incoming: CardContent): CardContent {
  return {
    teamNumber: saved.teamNumber,
    season: saved.season,
    robotName: incoming.robotName || saved.robotName,
    drivetrain: incoming.drivetrain ?? saved.drivetrain,
    widthIn: incoming.widthIn ?? saved.widthIn,
    lengthIn: incoming.lengthIn ?? saved.lengthIn,
    heightIn: incoming.heightIn ?? saved.heightIn,
    weightLb: incoming.weightLb ?? saved.weightLb,
    topSpeedFtS: incoming.topSpeedFtS ?? saved.topSpeedFtS,
    abilities: deduplicateAbilities([...saved.abilities, ...incoming.abilities]),
    notes: incoming.notes || saved.notes,
    privateNotes: mergePrivateNotes(saved.privateNotes, incoming.privateNotes)
  };
}

/** The source says who stated the robot's facts, so a change of private notes alone keeps the saved one. */
export function assignSource(content: CardContent, source: CardSource, saved?: UnsavedCard): UnsavedCard {
  const hasSameFacts =
    saved !== undefined &&
    listDifferences(saved, { ...content, privateNotes: saved.privateNotes }).length === 0;
  return { ...content, source: hasSameFacts ? saved.source : source };
}
