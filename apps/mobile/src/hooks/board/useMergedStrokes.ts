import { useEffect, useState } from "react";
import type { SharedValue } from "react-native-reanimated";

import type { Stroke } from "@/utilities/board/board";
import type { InputState } from "@/utilities/board/pointerInput";

/** Fewer unmerged strokes are cheap to redraw with the draft, and to undo. */
export const MIN_MERGE_COUNT = 24;
export const MERGE_DELAY_MS = 1000;

function hasPrefix(strokes: Stroke[], prefix: Stroke[]): boolean {
  return prefix.every((stroke, index) => stroke === strokes[index]);
}

/**
 * The leading `strokes` that are drawn in the field's layer. Changing them redraws all of them, so new strokes
 * are merged only once drawing has paused for MERGE_DELAY_MS, never when one is finished.
 */
export function useMergedStrokes(strokes: Stroke[], input: SharedValue<InputState>): Stroke[] {
  const [mergedStrokes, setMergedStrokes] = useState(strokes);
  const [previousCount, setPreviousCount] = useState(strokes.length);

  // The field's layer must be redrawn when it loses a stroke, and it takes any that arrive in bulk.
  if (!hasPrefix(strokes, mergedStrokes) || strokes.length > previousCount + 1) setMergedStrokes(strokes);
  if (strokes.length !== previousCount) setPreviousCount(strokes.length);

  useEffect(() => {
    if (strokes.length - mergedStrokes.length < MIN_MERGE_COUNT) return;
    const timer = setInterval(() => {
      if (!input.get().interaction) setMergedStrokes(strokes);
    }, MERGE_DELAY_MS);
    return () => clearInterval(timer);
  }, [strokes, mergedStrokes, input]);

  return mergedStrokes;
}
