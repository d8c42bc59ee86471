// The twin of the server's push/live_display_rules.py. Both run apps/server/tests/push/rule_cases.json.
import type { LiveDisplayContent, LiveDisplayMatch, LiveDisplayState, LiveDisplayTeam } from "@/api/devices";
import type { ScheduleItem } from "@/api/types";
import { ALLIANCES, findNextMatch, getAllianceTeams, isUnfinishedMatch } from "@/utilities/schedule/matches";
import { DEVICE_CLOCK, type EventClock } from "@/utilities/time/clock";
import { HOUR_MS, MINUTE_MS } from "@/utilities/time/duration";

/** "idle" is a break within the day. "ended" means that no match is unfinished, or the day is over. */
export type LiveDisplayPhase = "queuing" | "idle" | "ended";

const MAX_DISPLAYED_TEAM_COUNT = 3;
const STALE_AFTER_MS = 15 * MINUTE_MS;
// Not every event marks the end of its day, so a longer wait for the next match also counts as one.
const MAX_IDLE_DURATION_MS = 4 * HOUR_MS;
// The end-of-day break lasts until the morning's first call. Within this time of the first start it ends no
// display, so that an estimate that slips out of "queuing soon" does not end the one just started.
const DAY_START_LEAD_TIME_MS = HOUR_MS;

export function getPhase(items: ScheduleItem[], nowMs: number): LiveDisplayPhase {
  const matches = items.filter(isUnfinishedMatch);
  if (!matches[0]) return "ended";
  if (matches.some((match) => match.status !== "scheduled")) return "queuing";
  const startTime = matches[0].estStartTime;
  const isDayOver = items.some((item) => item.kind === "endOfDay" && item.status === "inProgress");
  const maxWaitMs = isDayOver ? DAY_START_LEAD_TIME_MS : MAX_IDLE_DURATION_MS;
  const hasEnded = startTime ? Date.parse(startTime) - nowMs > maxWaitMs : isDayOver;
  return hasEnded ? "ended" : "idle";
}

function toDeviceInstant(instant: string | null, clock: EventClock): string | null {
  return instant && new Date(clock.toDeviceTime(Date.parse(instant))).toISOString();
}

function summarizeMatch(match: ScheduleItem, clock: EventClock): LiveDisplayMatch {
  const { id, shortLabel, status, estStartTime } = match;
  return { id, label: shortLabel, status, countdownTarget: toDeviceInstant(estStartTime, clock) };
}

/** Lists `primaryTeam` first, then the other `followed` teams in play order. All instants are device time. */
export function buildContent(
  items: ScheduleItem[],
  followed: number[],
  primaryTeam: number | null,
  clock = DEVICE_CLOCK
): LiveDisplayContent {
  const unlistedTeams = new Set(followed);
  const teams: LiveDisplayTeam[] = [];
  for (const match of items.filter(isUnfinishedMatch)) {
    for (const alliance of ALLIANCES) {
      getAllianceTeams(match, alliance).forEach((number, index) => {
        if (number === null || !unlistedTeams.delete(number)) return;
        const queueTime = toDeviceInstant(match.estQueueTime, clock);
        const team = { number, match: summarizeMatch(match, clock), alliance, station: index + 1, queueTime };
        if (number === primaryTeam) teams.unshift(team);
        else teams.push(team);
      });
    }
  }
  const nextMatch = findNextMatch(items);
  return {
    match: nextMatch ? summarizeMatch(nextMatch, clock) : null,
    teams: teams.slice(0, MAX_DISPLAYED_TEAM_COUNT),
    moreTeamCount: Math.max(0, teams.length - MAX_DISPLAYED_TEAM_COUNT)
  };
}

export function buildState(
  event: LiveDisplayState["event"],
  eventKey: string,
  content: LiveDisplayContent,
  updatedAtMs: number
): LiveDisplayState {
  return {
    event,
    eventKey,
    content,
    updatedAt: new Date(updatedAtMs).toISOString(),
    staleAt: new Date(updatedAtMs + STALE_AFTER_MS).toISOString()
  };
}
