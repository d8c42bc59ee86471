import type { Announcement, EventSummary, Schedule, ScheduleItem, TeamAtEvent } from "@/api/types";

/** Friday, 10:00 UTC. Every test starts at this time. */
export const NOW_MS = Date.parse("2027-03-12T10:00:00Z");
export const EVENT_KEY = "2027lake";

/** The ISO instant `minutes` after NOW_MS. */
export function createTime(minutes) {
  return new Date(NOW_MS + minutes * 60_000).toISOString();
}

export function createEvent(overrides: Partial<EventSummary> = {}): EventSummary {
  return {
    key: EVENT_KEY,
    name: "Lakeshore Regional",
    startDate: createTime(-24 * 60),
    endDate: createTime(48 * 60),
    ...overrides
  };
}

/** Qualification `number`, with id `q<number>` and teams `<number>01` to `<number>06`. */
export function createMatch(number, overrides: Partial<ScheduleItem> = {}): ScheduleItem {
  return {
    id: `q${number}`,
    eventKey: EVENT_KEY,
    kind: "match",
    label: `Qualification ${number}`,
    shortLabel: `Q${number}`,
    redTeams: [1, 2, 3].map((offset) => number * 100 + offset),
    blueTeams: [4, 5, 6].map((offset) => number * 100 + offset),
    status: "scheduled",
    estQueueTime: createTime(10),
    estOnDeckTime: createTime(18),
    estOnFieldTime: createTime(25),
    estStartTime: createTime(30),
    estEndTime: null,
    scheduledStartTime: null,
    replayOf: null,
    ...overrides
  };
}

/** A playoff match whose teams and times are undecided. */
export function createPlayoff(number, overrides: Partial<ScheduleItem> = {}): ScheduleItem {
  return createMatch(number, {
    id: `m${number}`,
    label: `Playoff ${number}`,
    shortLabel: `M${number}`,
    redTeams: [],
    blueTeams: [],
    estQueueTime: null,
    estOnDeckTime: null,
    estOnFieldTime: null,
    estStartTime: null,
    ...overrides
  });
}

export function createBreak(overrides: Partial<ScheduleItem> = {}): ScheduleItem {
  return createPlayoff(0, {
    id: "lunch",
    kind: "lunch",
    label: "Lunch",
    shortLabel: "Lunch",
    estStartTime: createTime(120),
    estEndTime: createTime(180),
    ...overrides
  });
}

export function createAnnouncement(overrides: Partial<Announcement> = {}): Announcement {
  return {
    id: "announcement-1",
    eventKey: EVENT_KEY,
    kind: "announcement",
    text: "Pits close at 7 PM.",
    teamNumber: null,
    postedAt: createTime(-5),
    ...overrides
  };
}

export function createSchedule(items, overrides: Partial<Schedule> = {}): Schedule {
  return { eventKey: EVENT_KEY, version: 1, items, announcements: [], ...overrides };
}

export function createTeam(number, overrides: Partial<TeamAtEvent> = {}): TeamAtEvent {
  return {
    number,
    name: null,
    pitAddress: null,
    pitX: null,
    pitY: null,
    inspectionPassed: null,
    inspectionStatus: null,
    inspectionQueuePosition: null,
    activeQueuing: false,
    ...overrides
  };
}

export function createFollowing(teamNumbers, primaryTeam = null) {
  const teams = teamNumbers.map((number) => ({ number, color: "#adff2f", addedAt: createTime(0) }));
  return { teams, primaryTeam };
}
