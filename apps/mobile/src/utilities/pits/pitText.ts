import type { ApiSchemas } from "@/api/types";
import { STATUS_LABELS } from "@/utilities/schedule/matches";
import { formatCount, joinDetails } from "@/utilities/text";

import type { Inspection, PitTeam } from "./pitTeams";

const PENDING_INSPECTION_LABELS: Partial<Record<ApiSchemas["InspectionStatus"], string>> = {
  notStarted: "Inspection not started",
  queued: "Waiting for inspection",
  inProgress: "Being inspected",
  hold: "Inspection on hold",
  reinspection: "Needs reinspection"
};

export function formatPitAddress({ pitAddress }: PitTeam): string {
  return pitAddress === null ? "No pit assigned" : `Pit ${pitAddress}`;
}

/** "Passed inspection" or "Waiting for inspection · #2 in line". Null when the event does not track it. */
export function formatInspection(inspection: Inspection): string | null {
  const { inspectionPassed, inspectionStatus, inspectionQueuePosition } = inspection;
  if (inspectionPassed === null) return null;
  if (inspectionPassed) return "Passed inspection";
  return joinDetails([
    (inspectionStatus && PENDING_INSPECTION_LABELS[inspectionStatus]) ?? "Not passed inspection",
    inspectionQueuePosition !== null && `#${inspectionQueuePosition} in line`
  ]);
}

export function isInspectionTracked(teams: PitTeam[]): boolean {
  return teams.some((team) => team.inspectionPassed !== null);
}

/** "36 teams · 31 inspected" */
export function summarizeTeams(teams: PitTeam[]): string {
  return joinDetails([
    formatCount(teams.length, "team"),
    isInspectionTracked(teams) && `${teams.filter((team) => team.inspectionPassed).length} inspected`
  ]);
}

/** A team's row as one sentence, for a screen reader. */
export function describeTeam(team: PitTeam): string {
  return [
    `Team ${team.number}`,
    team.name,
    formatPitAddress(team),
    team.color && "following",
    team.isCalled && team.nextMatch && `${team.nextMatch.label} ${STATUS_LABELS[team.nextMatch.status]}`,
    formatInspection(team)?.replace(" · #", ", number ")
  ]
    .filter(Boolean)
    .join(", ");
}
