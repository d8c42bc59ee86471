import { useMemo } from "react";

import type { Announcement } from "@/api/types";
import { useSchedule } from "@/hooks/events/useEventData";
import { useActiveEvent } from "@/providers/ActiveEventProvider";
import { useReadAnnouncementIds } from "@/stores/announcementStore";

interface Announcements {
  /** Newest first. */
  announcements: Announcement[];
  readIds: string[];
  unreadCount: number;
}

export function useAnnouncements(): Announcements {
  const posted = useSchedule().data?.announcements;
  const readIds = useReadAnnouncementIds(useActiveEvent()?.cacheKey);
  const announcements = useMemo(
    () =>
      [...(posted ?? [])].sort((first, second) => Date.parse(second.postedAt) - Date.parse(first.postedAt)),
    [posted]
  );
  return {
    announcements,
    readIds,
    unreadCount: announcements.filter(({ id }) => !readIds.includes(id)).length
  };
}
