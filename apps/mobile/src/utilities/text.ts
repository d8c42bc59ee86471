type OptionalText = string | null | undefined | false;

/** Joins the present parts with a middle dot: "Pit A7 · Q18". */
export function joinDetails(parts: OptionalText[]): string {
  return parts.filter(Boolean).join(" · ");
}

/** "254", "254 and 971" or "254, 971 and 1678". Hermes has no Intl.ListFormat. */
export function formatList(items: readonly (string | number)[]): string {
  if (items.length < 2) return items.join("");
  return `${items.slice(0, -1).join(", ")} and ${items.slice(-1).join("")}`;
}

/** "1 team" or "3 teams" */
export function formatCount(count: number, singular: string, plural = `${singular}s`): string {
  return `${count} ${count === 1 ? singular : plural}`;
}

const COMBINING_MARKS = /[\u0300-\u036f]/g;

function normalizeForSearch(text: string): string {
  return text.normalize("NFD").replace(COMBINING_MARKS, "").toLowerCase();
}

/** True when `text` contains every word of `query`, ignoring case and accents. */
export function matchesSearch(text: string, query: string): boolean {
  const normalizedText = normalizeForSearch(text);
  return normalizeForSearch(query)
    .split(/\s+/)
    .every((word) => normalizedText.includes(word));
}
