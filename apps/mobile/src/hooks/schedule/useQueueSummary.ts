import { useMemo } from "react";

import { useScheduleItems } from "@/hooks/events/useEventData";
import { useFollowing } from "@/stores/selectionStore";
import { type QueueSummary, summarizeQueue } from "@/utilities/schedule/queueSummary";

/** Null while there is no schedule. */
export function useQueueSummary(): QueueSummary | null {
  const items = useScheduleItems();
  const following = useFollowing();
  return useMemo(() => (items.length === 0 ? null : summarizeQueue(items, following)), [items, following]);
}
