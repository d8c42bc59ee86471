import type { ReactNode } from "react";
import { type FillProps, Polygon, Rect, type StrokeProps } from "react-native-svg";

import type { FieldShape, ShapeRole } from "@/seasons/field";

import { FIELD_COLORS } from "./boardColors";

function getPaint(role: ShapeRole, color: string): FillProps & StrokeProps {
  switch (role) {
    case "zone":
      return { fill: color, fillOpacity: 0.11 };
    case "tape":
      return { fill: color };
    case "element":
      return { fill: color, fillOpacity: 0.25, stroke: color, strokeWidth: 1.2 };
    case "goal":
      return { fill: FIELD_COLORS.floor, stroke: color, strokeWidth: 1.6 };
    case "structure":
      return { fill: FIELD_COLORS.structure };
    case "gamePieces":
      return { fill: FIELD_COLORS.gamePieces, fillOpacity: 0.13 };
  }
}

export function FieldShapes({ shapes, color }: { shapes: FieldShape[]; color: string }): ReactNode {
  return shapes.map(({ role, ...shape }, index) =>
    "corners" in shape ? (
      <Polygon key={index} points={shape.corners.flatMap(({ x, y }) => [x, y])} {...getPaint(role, color)} />
    ) : (
      <Rect key={index} {...shape} {...getPaint(role, color)} />
    )
  );
}
