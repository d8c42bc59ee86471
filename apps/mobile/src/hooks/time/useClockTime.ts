import { useEffect, useState } from "react";

import { useEventClock } from "@/providers/ActiveEventProvider";
import { useIsForeground } from "@/stores/deviceStore";
import type { EventClock } from "@/utilities/time/clock";
import { SECOND_MS } from "@/utilities/time/duration";

/** Renders the caller every `intervalMs`, so call it in the smallest component that shows the time. */
export function useClockTime(clock: EventClock, intervalMs = SECOND_MS): number {
  const isForeground = useIsForeground();
  const [timeMs, setTimeMs] = useState(clock.getTimeMs);

  useEffect(() => {
    if (!isForeground) return;
    const updateTime = (): void => setTimeMs(clock.getTimeMs());
    updateTime();
    const timer = setInterval(updateTime, intervalMs);
    return () => clearInterval(timer);
  }, [clock, intervalMs, isForeground]);

  return timeMs;
}

/** The time to compare with the schedule's instants. */
export function useEventTime(intervalMs?: number): number {
  return useClockTime(useEventClock(), intervalMs);
}
