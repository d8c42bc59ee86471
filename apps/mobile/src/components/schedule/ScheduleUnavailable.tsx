import { router } from "expo-router";
import CalendarClock from "lucide-react-native/icons/calendar-clock";
import CalendarX from "lucide-react-native/icons/calendar-x";
import type { ReactNode } from "react";

import { hasErrorStatus } from "@/api/httpClient";
import { EmptyState } from "@/components/common/EmptyState";
import { LoadErrorState } from "@/components/common/LoadErrorState";
import { LoadingState } from "@/components/common/LoadingState";
import { useSchedule } from "@/hooks/events/useEventData";
import { useRefresh } from "@/hooks/events/useResource";
import { useEventResources } from "@/providers/ActiveEventProvider";

/** What a screen shows in place of matches while there are none: loading, an error, or no schedule yet. */
export function ScheduleUnavailable(): ReactNode {
  const { data, error } = useSchedule();
  const refreshSchedule = useRefresh(useEventResources()?.schedule);

  if (data) {
    return (
      <EmptyState
        icon={CalendarClock}
        title="No schedule yet"
        message="Matches appear here as soon as the event publishes them. You can follow your teams now."
        action={{ label: "Follow teams", onPress: () => router.push("/followed-teams") }}
      />
    );
  }
  if (hasErrorStatus(error, 404)) {
    return (
      <EmptyState
        icon={CalendarX}
        title="This event is no longer listed"
        message="It has ended, or it has stopped queuing with Nexus."
        action={{ label: "Choose an event", onPress: () => router.push("/events") }}
      />
    );
  }
  if (error) return <LoadErrorState subject="the schedule" error={error} onRetry={refreshSchedule} />;
  return <LoadingState label="Loading the schedule" />;
}
