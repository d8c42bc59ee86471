import { useWindowDimensions } from "react-native";

import { SPACING } from "@/theme/tokens";

const TWO_PANE_MIN_WIDTH = 768;
const LARGE_PADDING_MIN_WIDTH = 1024;
const NARROW_MAX_WIDTH = 380;
const SHORT_MAX_HEIGHT = 500;
const LARGE_TEXT_MIN_SCALE = 1.3;

interface Layout {
  /** A tablet, or a large phone in landscape: two panes fit. */
  isWide: boolean;
  /** A small phone in portrait. */
  isNarrow: boolean;
  /** A phone in landscape. */
  isShort: boolean;
  isLargeText: boolean;
  pagePadding: number;
}

export function useLayout(): Layout {
  const { width, height, fontScale } = useWindowDimensions();
  return {
    isWide: width >= TWO_PANE_MIN_WIDTH,
    isNarrow: width < NARROW_MAX_WIDTH,
    isShort: height < SHORT_MAX_HEIGHT,
    isLargeText: fontScale >= LARGE_TEXT_MIN_SCALE,
    pagePadding: width >= LARGE_PADDING_MIN_WIDTH ? SPACING.xxl : SPACING.lg
  };
}
