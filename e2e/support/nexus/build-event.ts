import { buildMatches, MINUTE_MS, type ScheduleOptions } from "./build-matches";
import { buildInspection, buildPitAddresses, buildPitMap } from "./build-pits";
import type { NexusEventData } from "./types";

export const TEAM_NUMBERS = [
  87, 312, 468, 655, 809, 1107, 1234, 1492, 1765, 2048, 2290, 2517, 2863, 3141, 3378, 3605, 3922, 4186, 4450,
  4719, 5063, 5327, 5684, 6012, 6459, 6831, 7204, 7598, 8016, 8473, 8952, 9340, 10214, 10556, 10978, 11302
];

export type EventOptions = Partial<ScheduleOptions & NexusEventData>;

/** Builds an event around the current time. Pits, inspection and matches follow from `teams`. */
export function buildEvent({
  currentMatch = "Qualification 17",
  minutesUntilStart = 2,
  teams = TEAM_NUMBERS.map(String),
  ...overrides
}: EventOptions = {}): NexusEventData {
  const now = Date.now();
  return {
    teams,
    matches: buildMatches(teams, { currentMatch, minutesUntilStart }),
    announcements: [
      {
        id: "safety-glasses",
        announcement: "Safety glasses are required in the pits and in the queue.",
        postedTime: now - 95 * MINUTE_MS
      },
      {
        id: "practice-field",
        announcement: "The practice field is open until 4:30. Sign up for a 10-minute slot at pit admin.",
        postedTime: now - 25 * MINUTE_MS
      }
    ],
    partsRequests: [
      {
        id: "timing-belt",
        parts: "One 9 mm wide, 70-tooth HTD timing belt",
        requestedByTeam: "10978",
        postedTime: now - 40 * MINUTE_MS
      }
    ],
    pits: buildPitAddresses(teams),
    map: buildPitMap(teams),
    inspection: buildInspection(teams),
    ...overrides
  };
}
