import { parse, type ParseStepResult } from "papaparse";

import { type CardField, findHeaderField } from "./csvColumns";

export const MAX_FILE_BYTES = 5 * 1024 * 1024;
const MAX_ROW_COUNT = 5000;
const DELIMITERS = [",", ";", "\t", "|"];
const HEADER_SEARCH_ROW_COUNT = 50;

/** Why a whole file is refused, in the user's words, with the fix. */
export const FILE_PROBLEMS = {
  tooLarge: "This file is larger than 5 MB. Split it into smaller files and import each one.",
  tooManyRows: "This file has more than 5,000 rows. Split it into smaller files and import each one.",
  unreadable: "The file couldn't be opened. If it's in cloud storage, download it first.",
  notUtf8: "This file isn't UTF-8 text. In your spreadsheet, save it as “CSV UTF-8”, then import that file.",
  noHeader:
    "This file has no “Team” column. Add a header row that names the columns, as in an exported file.",
  noRows: "This file has a header row but no cards below it."
};

export interface CsvRow {
  /** As a spreadsheet numbers it: from 1, counting title and blank rows. */
  rowNumber: number;
  cells: string[];
}

export interface CsvTable {
  headers: string[];
  /** By column index. Undefined for a column that is not imported. */
  fields: (CardField | undefined)[];
  rows: CsvRow[];
}

export interface FileProblem {
  problem: string;
}

interface Header extends CsvRow {
  delimiter: string;
}

function decodeText(bytes: Uint8Array): string | undefined {
  try {
    return new TextDecoder("utf-8", { fatal: true }).decode(bytes);
  } catch {
    return undefined;
  }
}

function hasTeamColumn({ cells }: CsvRow): boolean {
  return cells.some((cell) => findHeaderField(cell) === "teamNumber");
}

function countKnownColumns({ cells }: CsvRow): number {
  return cells.filter((cell) => findHeaderField(cell) !== undefined).length;
}

/** A title row can contain any delimiter, so the header is the row and delimiter that name most columns. */
function findHeader(text: string): Header | undefined {
  const candidates = DELIMITERS.flatMap((delimiter) =>
    parse<string[]>(text, { delimiter, newline: "\n", preview: HEADER_SEARCH_ROW_COUNT }).data.map(
      (cells, index) => ({ rowNumber: index + 1, cells, delimiter })
    )
  );
  return candidates
    .filter(hasTeamColumn)
    .sort((first, second) => countKnownColumns(second) - countKnownColumns(first))[0];
}

/** Skips blank rows, and the repeated header of files pasted together. Stops at the first problem. */
function readDataRows(text: string, header: Header, fields: CsvTable["fields"]): CsvRow[] | FileProblem {
  const teamIndex = fields.indexOf("teamNumber");
  const rows: CsvRow[] = [];
  let rowNumber = 0;

  function readRow({ data: cells, errors }: ParseStepResult<string[]>): string | undefined {
    rowNumber += 1;
    if (rowNumber <= header.rowNumber || cells.every((cell) => cell.trim() === "")) return undefined;
    if (errors.length > 0) return `Row ${rowNumber} has a stray quotation mark. Remove it and try again.`;
    if (findHeaderField(cells[teamIndex] ?? "")) {
      if (cells.every((cell, index) => cell === "" || findHeaderField(cell) === fields[index]))
        return undefined;
      return `Row ${rowNumber} starts a table with different columns. Import it as a separate file.`;
    }
    rows.push({ rowNumber, cells });
    return rows.length > MAX_ROW_COUNT ? FILE_PROBLEMS.tooManyRows : undefined;
  }

  let problem: string | undefined;
  parse<string[]>(text, {
    delimiter: header.delimiter,
    newline: "\n",
    step(result, parser) {
      problem = readRow(result);
      if (problem) parser.abort();
    }
  });
  return problem ? { problem } : rows;
}

export function readCsvTable(bytes: Uint8Array): CsvTable | FileProblem {
  const text = decodeText(bytes)?.replace(/\r\n?/g, "\n");
  if (text === undefined) return { problem: FILE_PROBLEMS.notUtf8 };
  const header = findHeader(text);
  if (!header) return { problem: FILE_PROBLEMS.noHeader };

  const headers = header.cells.map((cell) => cell.trim());
  const fields = headers.map(findHeaderField);
  const repeatedHeader = headers.find((_, index) => fields[index] && fields.indexOf(fields[index]) < index);
  if (repeatedHeader) return { problem: `This file has two columns for “${repeatedHeader}”. Remove one.` };

  const rows = readDataRows(text, header, fields);
  if ("problem" in rows) return rows;
  return rows.length === 0 ? { problem: FILE_PROBLEMS.noRows } : { headers, fields, rows };
}
