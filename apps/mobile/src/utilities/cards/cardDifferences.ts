import { type CardContent, isSameAbility, MEASUREMENT_FIELDS, MEASUREMENTS } from "./cardSchema";
import { DRIVETRAIN_LABELS, formatMeasurement } from "./cardText";

/** Empty text means that the value is unknown on that side. */
export interface CardDifference {
  label: string;
  before: string;
  after: string;
}

function formatDrivetrainValue({ drivetrain }: CardContent): string {
  return drivetrain === null ? "" : DRIVETRAIN_LABELS[drivetrain];
}

function formatExclusiveAbilities(card: CardContent, otherCard: CardContent): string {
  return card.abilities
    .filter((ability) => !otherCard.abilities.some((other) => isSameAbility(ability, other)))
    .join(", ");
}

/** Added and removed abilities are two differences. */
export function listDifferences(before: CardContent, after: CardContent): CardDifference[] {
  return [
    { label: "Robot name", before: before.robotName, after: after.robotName },
    { label: "Drivetrain", before: formatDrivetrainValue(before), after: formatDrivetrainValue(after) },
    ...MEASUREMENT_FIELDS.map((field) => ({
      label: MEASUREMENTS[field].label,
      before: formatMeasurement(before, field),
      after: formatMeasurement(after, field)
    })),
    { label: "Abilities", before: "", after: formatExclusiveAbilities(after, before) },
    { label: "Abilities", before: formatExclusiveAbilities(before, after), after: "" },
    { label: "Notes", before: before.notes, after: after.notes },
    { label: "Private notes", before: before.privateNotes, after: after.privateNotes }
  ].filter((difference) => difference.before !== difference.after);
}

/** "Weight: 108 lb becomes 112 lb", for a screen reader. */
export function describeDifference({ label, before, after }: CardDifference): string {
  if (before === "") return `${label}: adds ${after}`;
  return after === "" ? `${label}: removes ${before}` : `${label}: ${before} becomes ${after}`;
}
