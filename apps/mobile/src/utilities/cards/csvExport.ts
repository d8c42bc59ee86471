import { unparse } from "papaparse";

import { formatCardInput } from "./cardInput";
import type { CardContent } from "./cardSchema";
import { escapeFormulas, formatListCell } from "./csvCells";
import { CSV_COLUMNS } from "./csvColumns";

/** Without it, Excel reads the file in the system's legacy encoding. */
const BYTE_ORDER_MARK = "\uFEFF";

export function formatCardsCsv(cards: CardContent[], includesPrivateNotes: boolean): string {
  const columns = CSV_COLUMNS.filter(({ field }) => includesPrivateNotes || field !== "privateNotes");
  const rows = cards.map((card) => {
    const cells = { ...formatCardInput(card), abilities: formatListCell(card.abilities) };
    return columns.map(({ field }) => escapeFormulas(cells[field]));
  });
  return `${BYTE_ORDER_MARK}${unparse([columns.map(({ header }) => header), ...rows])}\r\n`;
}
