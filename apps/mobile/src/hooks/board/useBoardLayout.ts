import { useWindowDimensions } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { useLayout } from "@/layout/useLayout";

/** Android's back gesture starts within about this many points of a side of the screen. */
const BACK_GESTURE_WIDTH = 32;

export interface BoardLayout {
  isPortrait: boolean;
  isTablet: boolean;
  /** "column" and "columns" stand beside the field, and "row" lies below it. */
  toolbar: "column" | "columns" | "row";
  /** Keeps the canvas out of the back gesture's reach, on the sides where the toolbar does not. */
  canvasMargins: { marginLeft: number; marginRight: number };
}

export function useBoardLayout(): BoardLayout {
  const { width, height } = useWindowDimensions();
  const { isWide, isShort, pagePadding } = useLayout();
  const insets = useSafeAreaInsets();
  const isPortrait = height > width;
  const isTablet = isWide && !isShort;
  const landscapeToolbar = isTablet ? "row" : "columns";
  const toolbar = isPortrait ? "column" : landscapeToolbar;
  const getMargin = (inset: number): number => Math.max(0, BACK_GESTURE_WIDTH - pagePadding - inset);
  return {
    isPortrait,
    isTablet,
    toolbar,
    canvasMargins: {
      marginLeft: getMargin(insets.left),
      marginRight: toolbar === "row" ? getMargin(insets.right) : 0
    }
  };
}
