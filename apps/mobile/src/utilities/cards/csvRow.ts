import type { z } from "zod";

import { type CardInput, convertCardInput } from "./cardInput";
import { type CardContent, cardContentSchema } from "./cardSchema";
import { parseListCell, unescapeFormulas } from "./csvCells";
import type { CardField } from "./csvColumns";
import type { CsvTable } from "./csvTable";

const UNKNOWN_MARKER = /^(n\/?a|#n\/a|nan|null|none|unknown|tbd|[?\-–—]+)$/i;
const ZERO_DECIMALS = /[.,]0{1,2}$/;
const GROUPED_THOUSANDS = /^(\d{1,2})[,.'’\s](\d{3})$/;
const MAX_QUOTED_LENGTH = 40;
/** Excel's limit, and more than any valid value. */
const MAX_CELL_LENGTH = 32_767;

/** A number format can turn team 10978 into "10,978" or "10978.00", and other tools write "frc10978". */
function normalizeInteger(text: string): string {
  return text
    .normalize("NFKC")
    .replace(/^(frc\s*|')/i, "")
    .replace(ZERO_DECIMALS, "")
    .replace(GROUPED_THOUSANDS, "$1$2");
}

function readInput(cells: string[], { fields }: CsvTable, defaultSeason: number): CardInput {
  const readText = (field: CardField): string => unescapeFormulas(cells[fields.indexOf(field)]?.trim() ?? "");
  const readValue = (field: CardField): string => readText(field).replace(UNKNOWN_MARKER, "");
  return {
    teamNumber: normalizeInteger(readValue("teamNumber")),
    season: normalizeInteger(readValue("season")) || String(defaultSeason),
    robotName: readText("robotName"),
    drivetrain: readValue("drivetrain"),
    widthIn: readValue("widthIn"),
    lengthIn: readValue("lengthIn"),
    heightIn: readValue("heightIn"),
    weightLb: readValue("weightLb"),
    topSpeedFtS: readValue("topSpeedFtS"),
    abilities: parseListCell(readText("abilities")),
    notes: readText("notes"),
    privateNotes: readText("privateNotes")
  };
}

function describeIssue({ message, path }: z.core.$ZodIssue, input: CardInput): string {
  const value = input[path[0] as CardField];
  if (value === "") return `${message}, but the cell is empty.`;
  const isQuotable = typeof value === "string" && value.length <= MAX_QUOTED_LENGTH;
  return isQuotable ? `${message}, not “${value}”.` : `${message}.`;
}

/** Returns the row's card, or the reason for which the row is invalid. */
export function readCardRow(cells: string[], table: CsvTable, defaultSeason: number): CardContent | string {
  if (cells.slice(table.headers.length).some((cell) => cell.trim() !== "")) {
    return "This row has more cells than the header. Put quotation marks around text that has a separator.";
  }
  if (cells.some((cell) => cell.length > MAX_CELL_LENGTH)) return "A cell in this row has far too much text.";
  const input = readInput(cells, table, defaultSeason);
  const result = cardContentSchema.safeParse(convertCardInput(input));
  if (result.success) return result.data;
  return [...new Set(result.error.issues.map((issue) => describeIssue(issue, input)))].join(" ");
}
