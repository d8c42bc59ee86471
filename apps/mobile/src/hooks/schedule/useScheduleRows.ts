import { startOfHour } from "date-fns/startOfHour";
import { useMemo } from "react";

import { useScheduleItems } from "@/hooks/events/useEventData";
import { useEventTime } from "@/hooks/time/useClockTime";
import { useTimeFormatter } from "@/stores/deviceStore";
import { useTeamColors } from "@/stores/selectionStore";
import {
  filterItems,
  insertDayHeadings,
  type ScheduleFilter,
  type ScheduleRow
} from "@/utilities/schedule/scheduleRows";
import { MINUTE_MS } from "@/utilities/time/duration";

interface ScheduleRows {
  rows: ScheduleRow[];
  playedCount: number;
}

export function useScheduleRows(filter: ScheduleFilter, showsPlayed: boolean): ScheduleRows {
  const items = useScheduleItems();
  const teamColors = useTeamColors();
  const formatter = useTimeFormatter();
  // The headings depend on the date alone.
  const hourMs = startOfHour(useEventTime(MINUTE_MS)).getTime();

  return useMemo(() => {
    const filteredItems = filterItems(items, filter, teamColors);
    const visibleItems = showsPlayed
      ? filteredItems
      : filteredItems.filter((item) => item.status !== "finished");
    const hasMatchRows = visibleItems.some((item) => item.kind === "match");
    return {
      rows: filter === "followed" && !hasMatchRows ? [] : insertDayHeadings(visibleItems, hourMs, formatter),
      playedCount: filteredItems.filter((item) => item.kind === "match" && item.status === "finished").length
    };
  }, [items, filter, showsPlayed, teamColors, hourMs, formatter]);
}
