import type { EventSummary } from "@/api/types";
import { matchesSearch } from "@/utilities/text";

/** A string is a heading. */
export type EventRow = string | EventSummary;

const GROUPS = ["In progress", "Upcoming", "Ended"] as const;

function getGroup(event: EventSummary, nowMs: number): (typeof GROUPS)[number] {
  if (nowMs < Date.parse(event.startDate)) return "Upcoming";
  return nowMs <= Date.parse(event.endDate) ? "In progress" : "Ended";
}

function compareEvents(first: EventSummary, second: EventSummary): number {
  return Date.parse(first.startDate) - Date.parse(second.startDate) || first.name.localeCompare(second.name);
}

/** The events whose name or key matches `query`, under headings, with those in progress first. */
export function buildEventRows(events: EventSummary[], query: string, nowMs: number): EventRow[] {
  const matching = events
    .filter((event) => matchesSearch(`${event.name} ${event.key}`, query))
    .sort(compareEvents);
  return GROUPS.flatMap((group) => {
    const members = matching.filter((event) => getGroup(event, nowMs) === group);
    return members.length === 0 ? [] : [group, ...members];
  });
}
