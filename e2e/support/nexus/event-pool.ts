import type { ListedEvent } from "./types";

const DAY_MS = 86_400_000;

const REGIONS = (
  "Alder Amber Aspen Birch Cedar Copper Coral Falcon Granite Harbor " +
  "Heron Iron Juniper Laurel Maple Osprey Quartz Redwood Silver Willow"
).split(" ");
const LANDFORMS = "Bay Canyon Coast Falls Hills Lakes Mesa Plains Ridge Valley".split(" ");
const EVENT_KINDS = ["Regional", "District Event", "State Championship presented by the Makers Foundation"];

/**
 * Lists 600 events in progress, each with a unique name. The server caches the event list, so every key
 * that a test may use is listed from the start.
 */
export function buildEventPool(): ListedEvent[] {
  const now = Date.now();
  const names = EVENT_KINDS.flatMap((kind) =>
    LANDFORMS.flatMap((landform) => REGIONS.map((region) => `${region} ${landform} ${kind}`))
  );
  return names.map((name, index) => ({
    key: `2026test${index}`,
    name,
    start: now - DAY_MS,
    end: now + DAY_MS
  }));
}
