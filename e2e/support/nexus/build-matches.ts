import type { NexusBreak, NexusMatch, NexusMatchStatus } from "./types";

export const MINUTE_MS = 60_000;

const CYCLE_MINUTES = 8;
const STATION_COUNT = 6;
const ALLIANCE_COUNT = 8;

const BREAKS: Record<string, { kind: NexusBreak; minutes: number }> = {
  "Practice 6": { kind: "End of day", minutes: 15 * 60 },
  "Qualification 28": { kind: "Lunch", minutes: 60 },
  "Qualification 48": { kind: "End of day", minutes: 17 * 60 },
  "Qualification 60": { kind: "Alliance selection", minutes: 75 }
};

const STATUSES_FROM_CURRENT: NexusMatchStatus[] = ["On field", "On deck", "Now queuing"];

export interface ScheduleOptions {
  /** The label of the match on the field, or null before the first call. */
  currentMatch: string | null;
  /** When `currentMatch`, or else the first match, starts. Negative when it has started. */
  minutesUntilStart: number;
}

function buildLabels(phase: string, matchCount: number): string[] {
  return Array.from({ length: matchCount }, (_, index) => `${phase} ${index + 1}`);
}

const ROUND_ROBIN_LABELS = [...buildLabels("Practice", 6), ...buildLabels("Qualification", 60)];
const PLAYOFF_LABELS = [...buildLabels("Playoff", 13), ...buildLabels("Final", 3)];

/** Takes one team from each of six columns, which shift every round, so that partners vary. */
function buildRoundRobinSides(teams: string[], matchIndex: number): string[][] {
  const rowCount = Math.ceil(teams.length / STATION_COUNT);
  const roundIndex = Math.floor(matchIndex / rowCount);
  const lineup = Array.from({ length: STATION_COUNT }, (_, stationIndex) => {
    const columnIndex = (stationIndex + roundIndex) % STATION_COUNT;
    const column = teams.filter((_team, teamIndex) => teamIndex % STATION_COUNT === columnIndex);
    return column[(matchIndex + roundIndex * columnIndex) % column.length] ?? "";
  });
  return [lineup.slice(0, 3), lineup.slice(3)];
}

function buildPlayoffSides(teams: string[], playoffIndex: number): string[][] {
  const redSeed = playoffIndex % (ALLIANCE_COUNT / 2);
  return [redSeed, ALLIANCE_COUNT - 1 - redSeed].map((seed) =>
    teams.filter((_, teamIndex) => teamIndex % ALLIANCE_COUNT === seed).slice(0, 4)
  );
}

function buildTimes(startTime: number, status: NexusMatchStatus): NexusMatch["times"] {
  const onFieldTime = startTime - 5 * MINUTE_MS;
  const onDeckTime = onFieldTime - CYCLE_MINUTES * MINUTE_MS;
  const queueTime = onDeckTime - CYCLE_MINUTES * MINUTE_MS;
  return {
    scheduledStartTime: startTime - 6 * MINUTE_MS,
    estimatedQueueTime: queueTime,
    estimatedOnDeckTime: onDeckTime,
    estimatedOnFieldTime: onFieldTime,
    estimatedStartTime: startTime,
    actualQueueTime: status === "Queuing soon" ? undefined : queueTime,
    actualOnDeckTime: status === "On deck" || status === "On field" ? onDeckTime : undefined,
    actualOnFieldTime: status === "On field" ? onFieldTime : undefined
  };
}

/** Nexus leaves played matches "On field", and calls no match beyond a break. */
function getStatus(labels: string[], index: number, currentIndex: number): NexusMatchStatus {
  if (index <= currentIndex) return "On field";
  if (currentIndex < 0 || labels.slice(currentIndex, index).some((label) => label in BREAKS)) {
    return "Queuing soon";
  }
  return STATUSES_FROM_CURRENT[index - currentIndex] ?? "Queuing soon";
}

function sumMinutes(labels: string[]): number {
  return labels.reduce((total, label) => total + CYCLE_MINUTES + (BREAKS[label]?.minutes ?? 0), 0);
}

export function buildMatches(
  teams: string[],
  { currentMatch, minutesUntilStart }: ScheduleOptions
): NexusMatch[] {
  const labels = [...ROUND_ROBIN_LABELS, ...PLAYOFF_LABELS];
  const currentIndex = currentMatch === null ? -1 : labels.indexOf(currentMatch);
  if (currentMatch !== null && currentIndex < 0) {
    throw new Error(`currentMatch "${currentMatch}" is not in the generated schedule.`);
  }
  const minutesBeforeCurrent = sumMinutes(labels.slice(0, Math.max(currentIndex, 0)));
  const firstStartTime = Date.now() + (minutesUntilStart - minutesBeforeCurrent) * MINUTE_MS;
  const firstPlayoffIndex = ROUND_ROBIN_LABELS.length;
  const arePlayoffsListed = currentIndex >= firstPlayoffIndex - 1;
  const lastDecidedIndex = currentIndex >= firstPlayoffIndex ? currentIndex + 3 : firstPlayoffIndex - 1;

  return (arePlayoffsListed ? labels : ROUND_ROBIN_LABELS).map((label, index) => {
    const status = getStatus(labels, index, currentIndex);
    if (index > lastDecidedIndex) return { label, status, times: {} };

    const [redTeams, blueTeams] =
      index < firstPlayoffIndex
        ? buildRoundRobinSides(teams, index)
        : buildPlayoffSides(teams, index - firstPlayoffIndex);
    const times = buildTimes(firstStartTime + sumMinutes(labels.slice(0, index)) * MINUTE_MS, status);
    return { label, status, redTeams, blueTeams, breakAfter: BREAKS[label]?.kind, times };
  });
}
