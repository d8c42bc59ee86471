import type { ReactNode } from "react";
import { Text } from "react-native-svg";

import { FONT } from "@/theme/tokens";
import type { Point } from "@/utilities/viewport/viewport";

interface SvgLabelProps extends Point {
  text: string;
  fontSize: number;
  color: string;
  fontFamily?: string;
  anchor?: "start" | "middle" | "end";
}

/** Half of Inter's cap height, as a fraction of the font size. The platforms disagree on `alignmentBaseline`. */
const BASELINE_OFFSET = 0.364;

/** One line of text, centered vertically on `y`. */
export function SvgLabel({
  text,
  x,
  y,
  fontSize,
  color,
  fontFamily = FONT.bold,
  anchor = "middle"
}: SvgLabelProps): ReactNode {
  return (
    <Text
      transform={`translate(${x} ${y + fontSize * BASELINE_OFFSET})`}
      fontFamily={`${fontFamily}, sans-serif`}
      fontSize={fontSize}
      fill={color}
      textAnchor={anchor}
    >
      {text}
    </Text>
  );
}
