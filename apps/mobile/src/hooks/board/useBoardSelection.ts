import { useIsFocused, useLocalSearchParams, useNavigation } from "expo-router";
import { useEffect, useState } from "react";

import type { ScheduleItem } from "@/api/types";
import { useSchedule, useScheduleItems } from "@/hooks/events/useEventData";
import { useQueueSummary } from "@/hooks/schedule/useQueueSummary";
import { useActiveEvent } from "@/providers/ActiveEventProvider";
import { type BoardSelection, findDefaultMatch, isSelectionExpired } from "@/utilities/board/boardSelection";

type BoardParams = Partial<Record<"matchId", string>>;

interface BoardSelectionState {
  /** Undefined while the first schedule is loading. */
  selection: BoardSelection | undefined;
  /** Null selects the free board. */
  selectMatch: (match: ScheduleItem | null) => void;
}

/** The selection changes by itself only as the tab gains focus, so never while the user is drawing. */
export function useBoardSelection(): BoardSelectionState {
  const cacheKey = useActiveEvent()?.cacheKey;
  const isLoading = useSchedule().isPending && cacheKey !== undefined;
  const items = useScheduleItems();
  const summary = useQueueSummary();
  const isFocused = useIsFocused();
  const { matchId } = useLocalSearchParams<BoardParams>();
  const navigation = useNavigation<{ setParams: (params: BoardParams) => void }>();
  const [selection, setSelection] = useState<BoardSelection>();
  const [previous, setPrevious] = useState({ cacheKey, isFocused });
  const linkedMatch = items.find((item) => item.kind === "match" && item.id === matchId);

  if (previous.cacheKey !== cacheKey || previous.isFocused !== isFocused) {
    setPrevious({ cacheKey, isFocused });
    const isExpired = isFocused && selection && isSelectionExpired(selection, items);
    if (previous.cacheKey !== cacheKey || isExpired) setSelection(undefined);
  } else if (linkedMatch && linkedMatch !== selection?.match) {
    setSelection({ match: linkedMatch, isUserChoice: true });
  } else if (!selection && !isLoading && isFocused) {
    setSelection({ match: findDefaultMatch(items, summary), isUserChoice: false });
  }

  // The parameter is consumed, so that a second link to the same match changes it again.
  const isLinkHandled = matchId !== undefined && selection !== undefined && isFocused;
  useEffect(() => {
    if (isLinkHandled) navigation.setParams({ matchId: undefined });
  }, [isLinkHandled, navigation]);

  return { selection, selectMatch: (match) => setSelection({ match, isUserChoice: true }) };
}
