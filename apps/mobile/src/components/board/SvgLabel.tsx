import type { ReactNode } from "react";
import { Text } from "react-native-svg";

import { FONT } from "@/theme/tokens";
import type { Point } from "@/utilities/viewport/viewport";

interface SvgLabelProps extends Point {
  text: string;
  fontSize: number;
  color: string;
  anchor?: "start" | "middle" | "end";
}

/** Half the height of Inter's capitals, as a fraction of the font size. */
const BASELINE_OFFSET = 0.36;

/** One line of text, centered vertically on `y`. */
export function SvgLabel({ text, x, y, fontSize, color, anchor = "middle" }: SvgLabelProps): ReactNode {
  return (
    <Text
      transform={`translate(${x} ${y + fontSize * BASELINE_OFFSET})`}
      fontFamily={`${FONT.bold}, sans-serif`}
      fontSize={fontSize}
      fill={color}
      textAnchor={anchor}
    >
      {text}
    </Text>
  );
}
