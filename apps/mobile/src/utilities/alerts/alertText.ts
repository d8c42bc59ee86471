import type { AlertType } from "@/api/devices";
import type { Schedule, ScheduleItem } from "@/api/types";
import { type Alliance, getAssignment, STATION_COUNT } from "@/utilities/schedule/matches";
import { formatList, joinDetails } from "@/utilities/text";

export interface NotificationText {
  title: string;
  body: string;
}

const MAX_ANNOUNCEMENT_LENGTH = 240;

function getById<Entry extends { id: string }>(entries: Entry[], id: string): Entry {
  const entry = entries.find((candidate) => candidate.id === id);
  if (!entry) throw new Error(`The schedule has no entry with id ${id}`);
  return entry;
}

function truncateAnnouncement(text: string): string {
  const codePoints = Array.from(text);
  if (codePoints.length <= MAX_ANNOUNCEMENT_LENGTH) return text;
  return `${codePoints.slice(0, MAX_ANNOUNCEMENT_LENGTH).join("")}…`;
}

/** `station` counts from 1. The fourth team of an alliance has no station of its own. */
export function formatStation(alliance: Alliance, station: number | null): string {
  return `${alliance} bumpers, ${station !== null && station <= STATION_COUNT ? `station ${station}` : "backup"}`;
}

/** "Qualification 18 · red bumpers, station 2", or one line for each of several teams. */
export function formatMatchBody(match: ScheduleItem, teams: number[]): string {
  const lines = teams.map((team) => {
    const assignment = getAssignment(match, team);
    const subject = teams.length === 1 ? match.label : String(team);
    return joinDetails([subject, assignment && formatStation(assignment.alliance, assignment.station)]);
  });
  return (teams.length === 1 ? lines : [match.label, ...lines]).join("\n");
}

export function formatAlertText(
  type: AlertType,
  itemId: string,
  teams: number[],
  schedule: Schedule
): NotificationText {
  switch (type) {
    case "lunch":
      return { title: "Lunch has started", body: "Queuing is paused until after the break." };
    case "allianceSelection":
      return { title: "Alliance selection is starting", body: "Send your team representative to the field." };
    case "announcements":
      return {
        title: "Event announcement",
        body: truncateAnnouncement(getById(schedule.announcements, itemId).text)
      };
    case "calledToQueue":
    case "onField": {
      const match = getById(schedule.items, itemId);
      const callText = match.status === "onField" ? "go to the field now" : "time to queue";
      return {
        title: `${formatList(teams)}: ${type === "onField" ? "on the field" : callText}`,
        body: formatMatchBody(match, teams)
      };
    }
  }
}
