import { memo, type ReactNode } from "react";
import { Path } from "react-native-svg";

import type { Stroke } from "@/utilities/board/board";
import { buildStrokePath, STROKE_WIDTH } from "@/utilities/board/strokePath";

export const STROKE_STYLE = {
  fill: "none",
  strokeWidth: STROKE_WIDTH,
  strokeLinecap: "round",
  strokeLinejoin: "round"
} as const;

interface StrokePathsProps {
  strokes: Stroke[];
}

const StrokePath = memo(function StrokePath({ stroke }: { stroke: Stroke }): ReactNode {
  const { tool, points, color } = stroke;
  return (
    <Path testID={`stroke-${tool}`} d={buildStrokePath(tool, points)} stroke={color} {...STROKE_STYLE} />
  );
});

/** In field coordinates. */
export const StrokePaths = memo(function StrokePaths({ strokes }: StrokePathsProps): ReactNode {
  return strokes.map((stroke) => <StrokePath key={stroke.id} stroke={stroke} />);
});
