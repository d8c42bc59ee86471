import type { ScheduleItem } from "@/api/types";
import { type Alliance, findNextMatch, getAssignment } from "@/utilities/schedule/matches";
import type { QueueSummary } from "@/utilities/schedule/queueSummary";
import type { Following } from "@/utilities/teams/following";

export const BOARD_KEY_PREFIX = "board.";
export const FREE_BOARD_LABEL = "Free board";

export interface BoardSelection {
  /** The match as it was when it was selected. Null is the free board. */
  match: ScheduleItem | null;
  isUserChoice: boolean;
}

/** The storage key of a match's board, or of the free board, which belongs to no event. */
export function getBoardKey(match: ScheduleItem | null): string {
  return match ? `${BOARD_KEY_PREFIX}${match.eventKey}.${match.id}` : `${BOARD_KEY_PREFIX}free`;
}

export function getBoardLabel(match: ScheduleItem | null): string {
  return match?.label ?? FREE_BOARD_LABEL;
}

/** The user's next match, else the event's. A match that is on the field is past planning, if another follows. */
export function findDefaultMatch(items: ScheduleItem[], summary: QueueSummary | null): ScheduleItem | null {
  if (summary?.kind !== "match") return findNextMatch(items) ?? null;
  return summary.match.status === "onField" ? (summary.laterMatch ?? summary.match) : summary.match;
}

/** The schedule's current copy of the selected match. A match that left the schedule stays as it was. */
export function getSelectedMatch({ match }: BoardSelection, items: ScheduleItem[]): ScheduleItem | null {
  return items.find((item) => item.id === match?.id) ?? match;
}

/** Whether a return to the tab opens the default match instead of `selection`. */
export function isSelectionExpired(selection: BoardSelection, items: ScheduleItem[]): boolean {
  if (!selection.match) return !selection.isUserChoice;
  return selection.match.status !== "finished" && getSelectedMatch(selection, items)?.status === "finished";
}

export function findReplayedMatch(
  match: ScheduleItem | null,
  items: ScheduleItem[]
): ScheduleItem | undefined {
  return items.find((item) => item.label === match?.replayOf);
}

/** The alliance of the user's team, else of a followed team, else blue. */
export function getOwnAlliance(match: ScheduleItem | null, following: Following): Alliance {
  const teams = [following.primaryTeam, ...following.teams.map((team) => team.number)];
  const assignments = teams.map((team) => match && team !== null && getAssignment(match, team));
  return assignments.find((assignment) => !!assignment)?.alliance ?? "blue";
}
