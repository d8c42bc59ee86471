// A spreadsheet whose list separator is the semicolon does not recognize the file's quoted cells. It also
// starts a cell after a semicolon or a line break, and strips the quotation marks at that cell's start.
// Apostrophes before the operator are matched too, so that unescaping restores them exactly.
const FORMULA_START = /(^|[;\n])(?=['"]*[=+\-@])/g;
const ESCAPED_FORMULA_START = /(^|[;\n])'(?=['"]*[=+\-@])/g;

const LIST_ITEM = / *(?:"((?:[^"]|"")*)" *(?=[;,\n]|$)|([^;,\n]+))/g;

/** Prefixes an apostrophe to what a spreadsheet would run as a formula. */
export function escapeFormulas(cell: string): string {
  return cell.replace(FORMULA_START, "$1'");
}

export function unescapeFormulas(cell: string): string {
  return cell.replace(ESCAPED_FORMULA_START, "$1");
}

/** Joins with semicolons, and quotes an item that contains a separator or a quotation mark. */
export function formatListCell(items: string[]): string {
  return items.map((item) => (/[;,"]/.test(item) ? `"${item.replaceAll('"', '""')}"` : item)).join("; ");
}

/** Splits at semicolons, commas and line breaks outside quotation marks. */
export function parseListCell(cell: string): string[] {
  return [...cell.matchAll(LIST_ITEM)].map(
    ([, quotedItem, plainItem = ""]) => quotedItem?.replaceAll('""', '"') ?? plainItem
  );
}
