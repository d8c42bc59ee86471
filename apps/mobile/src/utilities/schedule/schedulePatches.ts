import type { Announcement, Schedule, StatusMessage } from "@/api/types";

export function applyStatusMessage(schedule: Schedule, message: StatusMessage): Schedule {
  if (message.version <= schedule.version) return schedule;
  const newStatuses = new Map(message.changes.map((change) => [change.matchId, change.newStatus]));
  const items = schedule.items.map((item) => {
    const status = newStatuses.get(item.id);
    return status ? { ...item, status } : item;
  });
  return { ...schedule, version: message.version, items };
}

export function addAnnouncement(schedule: Schedule, announcement: Announcement): Schedule {
  if (schedule.announcements.some(({ id }) => id === announcement.id)) return schedule;
  return { ...schedule, announcements: [...schedule.announcements, announcement] };
}
