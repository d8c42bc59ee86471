import BellOff from "lucide-react-native/icons/bell-off";
import { type ReactNode, useEffect, useState } from "react";

import { EmptyState } from "@/components/common/EmptyState";
import { AnnouncementCard } from "@/components/schedule/AnnouncementCard";
import { ConnectionBanner } from "@/components/schedule/ConnectionBanner";
import { ScheduleUnavailable } from "@/components/schedule/ScheduleUnavailable";
import { useSchedule } from "@/hooks/events/useEventData";
import { useAnnouncements } from "@/hooks/schedule/useAnnouncements";
import { Screen } from "@/layout/Screen";
import { ScreenHeader } from "@/layout/ScreenHeader";
import { ScrollContent } from "@/layout/ScrollContent";
import { useActiveEvent } from "@/providers/ActiveEventProvider";
import { setReadAnnouncementIds } from "@/stores/announcementStore";

function NoAnnouncements(): ReactNode {
  const event = useActiveEvent();
  const { data } = useSchedule();
  if (event && !data) return <ScheduleUnavailable />;
  return (
    <EmptyState
      icon={BellOff}
      title="Nothing posted"
      message="The event's announcements and teams' parts requests appear here."
    />
  );
}

export function AnnouncementsScreen(): ReactNode {
  const cacheKey = useActiveEvent()?.cacheKey;
  const { announcements, readIds, unreadCount } = useAnnouncements();
  // What was unread on opening keeps its "New" chip until the user leaves.
  const [initialReadIds] = useState(readIds);

  useEffect(() => {
    if (cacheKey === undefined || unreadCount === 0) return;
    const postedIds = announcements.map(({ id }) => id);
    setReadAnnouncementIds(cacheKey, postedIds);
  }, [cacheKey, announcements, unreadCount]);

  return (
    <Screen>
      <ScreenHeader hasBackButton title="Announcements" />
      <ConnectionBanner />
      <ScrollContent>
        {announcements.length === 0 && <NoAnnouncements />}
        {announcements.map((announcement) => (
          <AnnouncementCard
            key={announcement.id}
            announcement={announcement}
            isNew={!initialReadIds.includes(announcement.id)}
          />
        ))}
      </ScrollContent>
    </Screen>
  );
}
