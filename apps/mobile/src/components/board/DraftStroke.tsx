import type { ReactNode } from "react";
import Animated, { useAnimatedProps, useDerivedValue } from "react-native-reanimated";
import { Path } from "react-native-svg";

import type { LiveInput } from "@/hooks/board/useBoardGestures";
import type { Tool } from "@/utilities/board/board";
import { ERASER_RADIUS } from "@/utilities/board/eraser";
import { buildStrokePath } from "@/utilities/board/strokePath";

import { FIELD_COLORS } from "./boardColors";
import { STROKE_STYLE } from "./StrokePaths";

const AnimatedPath = Animated.createAnimatedComponent(Path);

const ERASER_STYLE = { stroke: FIELD_COLORS.neutral, strokeOpacity: 0.5, strokeWidth: 2 * ERASER_RADIUS };
/** Draws nothing. An empty string is not valid path data. */
const EMPTY_PATH = "M0 0";

interface DraftStrokeProps extends LiveInput {
  tool: Tool;
  color: string;
}

/** The stroke in progress, or the eraser's trail, drawn on the UI thread. */
export function DraftStroke({ input, uncommitted, tool, color }: DraftStrokeProps): ReactNode {
  // An unchanged string notifies nothing, so a pan or a token drag does not redraw the layer.
  const pathData = useDerivedValue(() => {
    const paths = [uncommitted.get(), input.get().interaction].map((interaction) =>
      interaction?.kind === "stroke" ? buildStrokePath(tool, interaction.points) : ""
    );
    return paths.join("") || EMPTY_PATH;
  });
  const animatedProps = useAnimatedProps(() => ({ d: pathData.get() }));
  const paint = tool === "eraser" ? ERASER_STYLE : { stroke: color };
  return <AnimatedPath testID="draft-stroke" animatedProps={animatedProps} {...STROKE_STYLE} {...paint} />;
}
