import { type CardDifference, listDifferences } from "./cardDifferences";
import { assignSource, mergeCards } from "./cardMerge";
import { type CardContent, cardContentSchema, type CardMap, getCardId, type UnsavedCard } from "./cardSchema";
import { readCardRow } from "./csvRow";
import type { CsvTable } from "./csvTable";

export interface InvalidRow {
  rowNumber: number;
  reason: string;
}

export interface PlannedCard {
  /** The card as it will be saved. */
  card: UnsavedCard;
  /** The rows that were merged into `card`. */
  rowNumbers: number[];
  /** From the saved card. Empty for a new one. */
  differences: CardDifference[];
}

export interface ImportPlan {
  newCards: PlannedCard[];
  changedCards: PlannedCard[];
  unchangedCount: number;
  invalidRows: InvalidRow[];
  /** Rows with the team and season of My card. */
  ownRowCount: number;
  ignoredHeaders: string[];
}

interface MergedRows {
  content: CardContent;
  rowNumbers: number[];
}

/** Returns the reason instead when the abilities or private notes of both exceed their limit. */
function mergeValidCards(base: CardContent, incoming: CardContent): CardContent | string {
  const result = cardContentSchema.safeParse(mergeCards(base, incoming));
  if (result.success) return result.data;
  return `Too much together with the team's card. ${result.error.issues.map(({ message }) => message).join(". ")}.`;
}

/** Works out what importing `table` would change. Rows for one team and season merge in file order. */
export function planImport(table: CsvTable, savedCards: CardMap, defaultSeason: number): ImportPlan {
  const plan: ImportPlan = {
    newCards: [],
    changedCards: [],
    unchangedCount: 0,
    invalidRows: [],
    ownRowCount: 0,
    ignoredHeaders: table.headers.filter((header, index) => header !== "" && !table.fields[index])
  };
  const mergedById = new Map<string, MergedRows>();

  function mergeRow(incoming: CardContent, rowNumber: number): void {
    const id = getCardId(incoming);
    const { content: base = savedCards.get(id), rowNumbers = [] } = mergedById.get(id) ?? {};
    const content = base ? mergeValidCards(base, incoming) : incoming;
    if (typeof content === "string") plan.invalidRows.push({ rowNumber, reason: content });
    else mergedById.set(id, { content, rowNumbers: [...rowNumbers, rowNumber] });
  }

  for (const { cells, rowNumber } of table.rows) {
    const incoming = readCardRow(cells, table, defaultSeason);
    if (typeof incoming === "string") plan.invalidRows.push({ rowNumber, reason: incoming });
    else if (savedCards.get(getCardId(incoming))?.source === "own") plan.ownRowCount += 1;
    else mergeRow(incoming, rowNumber);
  }

  for (const [id, { content, rowNumbers }] of mergedById) {
    const saved = savedCards.get(id);
    const differences = saved ? listDifferences(saved, content) : [];
    const plannedCard = { card: assignSource(content, "imported", saved), rowNumbers, differences };
    if (!saved) plan.newCards.push(plannedCard);
    else if (differences.length > 0) plan.changedCards.push(plannedCard);
    else plan.unchangedCount += 1;
  }
  return plan;
}
