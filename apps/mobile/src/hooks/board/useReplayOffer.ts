import { useState } from "react";

import type { ScheduleItem } from "@/api/types";
import { useScheduleItems } from "@/hooks/events/useEventData";
import { useUsedBoardKeys } from "@/stores/boardStore";
import { findReplayedMatch, getBoardKey } from "@/utilities/board/boardSelection";

import type { BoardEditor } from "./useBoardEditor";

interface ReplayOffer {
  /** The match whose board to offer: set while a replay's board is blank and the original's is not. */
  original: ScheduleItem | undefined;
  dismissOffer: () => void;
}

export function useReplayOffer({ match, boardKey, canUndo, canRedo }: BoardEditor): ReplayOffer {
  const usedKeys = useUsedBoardKeys();
  const original = findReplayedMatch(match, useScheduleItems());
  const [dismissedKey, setDismissedKey] = useState<string>();
  const isUntouched = !usedKeys.has(boardKey) && !canUndo && !canRedo && dismissedKey !== boardKey;
  return {
    original: isUntouched && original && usedKeys.has(getBoardKey(original)) ? original : undefined,
    dismissOffer: () => setDismissedKey(boardKey)
  };
}
