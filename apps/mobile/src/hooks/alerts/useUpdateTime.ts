import { useFreshness } from "@/hooks/events/useConnection";
import { getUpdatedAtMs } from "@/utilities/schedule/connection";
import { MINUTE_MS } from "@/utilities/time/duration";

/** The device time of the schedule's last update, rounded down to the minute so that most polls change nothing. */
export function useUpdateTime(): number | undefined {
  const freshness = useFreshness();
  return freshness && Math.floor(getUpdatedAtMs(freshness) / MINUTE_MS) * MINUTE_MS;
}
