import type { ReactNode } from "react";
import { Text } from "react-native-svg";

import type { Point } from "@/utilities/viewport/viewport";

/** Half of Inter's cap height, as a fraction of the font size. The platforms disagree on `alignmentBaseline`. */
const BASELINE_OFFSET = 0.364;

interface MapTextProps extends Point {
  text: string;
  fontFamily: string;
  fontSize: number;
  fill: string;
}

/** One line, centered on `x` and `y`. */
export function MapText({ text, x, y, ...props }: MapTextProps): ReactNode {
  const baseline = { x, y: y + props.fontSize * BASELINE_OFFSET };
  return (
    <Text {...props} {...baseline} textAnchor="middle">
      {text}
    </Text>
  );
}
