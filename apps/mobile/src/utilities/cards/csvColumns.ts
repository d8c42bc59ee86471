import type { CardContent } from "./cardSchema";

export type CardField = keyof CardContent;

interface CsvColumn {
  field: CardField;
  header: string;
  /** Further headers that an import accepts. */
  aliases: string[];
}

export const CSV_COLUMNS: CsvColumn[] = [
  { field: "teamNumber", header: "Team", aliases: ["Team number", "Team no"] },
  { field: "season", header: "Season", aliases: ["Year"] },
  { field: "robotName", header: "Robot name", aliases: ["Robot"] },
  { field: "drivetrain", header: "Drivetrain", aliases: ["Drive"] },
  { field: "widthIn", header: "Width (in)", aliases: ["Width"] },
  { field: "lengthIn", header: "Length (in)", aliases: ["Length"] },
  { field: "heightIn", header: "Height (in)", aliases: ["Height"] },
  { field: "weightLb", header: "Weight (lb)", aliases: ["Weight", "Weight (lbs)"] },
  { field: "topSpeedFtS", header: "Top speed (ft/s)", aliases: ["Top speed"] },
  { field: "abilities", header: "Abilities", aliases: [] },
  { field: "notes", header: "Notes", aliases: [] },
  { field: "privateNotes", header: "Private notes", aliases: [] }
];

function normalizeHeader(header: string): string {
  return header.toLowerCase().replace(/[^\p{L}\d]/gu, "");
}

const FIELDS_BY_HEADER = new Map(
  CSV_COLUMNS.flatMap(({ field, header, aliases }) =>
    [header, ...aliases].map((name) => [normalizeHeader(name), field] as const)
  )
);

/** Ignores case, spaces and punctuation. A header with another unit, such as "Weight (kg)", has no field. */
export function findHeaderField(header: string): CardField | undefined {
  return FIELDS_BY_HEADER.get(normalizeHeader(header));
}
