import { Fragment, memo, type ReactNode } from "react";
import { G, Polygon, Rect } from "react-native-svg";

import type { ApiSchemas, PitMap } from "@/api/types";
import { SvgLabel } from "@/components/common/SvgLabel";
import { useColors } from "@/theme/theme";
import { FONT } from "@/theme/tokens";
import { getReadableAngle, layOutLabel, LINE_HEIGHT } from "@/utilities/pits/labelLayout";
import { getArrowPoints, getRotation, getShapeRect } from "@/utilities/pits/mapGeometry";

/** The theme has no purple. This one has a contrast of at least 3 in both schemes. */
const PURPLE = "#8b5cf6";
const AREA_INSET = 4;
const AREA_PADDING = 8;
/** A free-standing label has no outline, so it may use more than its own box. */
const LABEL_OVERFLOW = 4;

interface LabelProps {
  shape: ApiSchemas["MapLabel"];
  padding: number;
  fill: string;
}

function Label({ shape, padding, fill }: LabelProps): ReactNode {
  const { lines, fontSize } = layOutLabel(shape.label, getShapeRect(shape, padding));
  return (
    <G transform={getRotation({ ...shape, angle: getReadableAngle(shape.angle) })}>
      {lines.map((line, index) => (
        <SvgLabel
          key={index}
          text={line}
          x={shape.x}
          y={shape.y + (index - (lines.length - 1) / 2) * fontSize * LINE_HEIGHT}
          fontFamily={FONT.semibold}
          fontSize={fontSize}
          color={fill}
        />
      ))}
    </G>
  );
}

/** Everything on the map except the pits. */
export const MapFeatures = memo(function MapFeatures({ map }: { map: PitMap }): ReactNode {
  const colors = useColors();
  const arrowColors = {
    red: colors.redText,
    blue: colors.blueText,
    purple: PURPLE,
    gray: colors.textSecondary
  };
  return (
    <G>
      {map.walls.map((wall) => (
        <Rect
          key={wall.id}
          {...getShapeRect(wall)}
          transform={getRotation(wall)}
          rx={2}
          fill={colors.border}
        />
      ))}
      {map.areas.map((area) => (
        <Fragment key={area.id}>
          <Rect
            {...getShapeRect(area, AREA_INSET)}
            transform={getRotation(area)}
            rx={10}
            fill={colors.page}
            stroke={colors.textSecondary}
            strokeOpacity={0.6}
            strokeWidth={2}
            strokeDasharray="8 6"
          />
          <Label shape={area} padding={AREA_PADDING} fill={colors.textSecondary} />
        </Fragment>
      ))}
      {map.arrows.map((arrow) => (
        <Polygon
          key={arrow.id}
          points={getArrowPoints(arrow)}
          transform={getRotation(arrow)}
          fill={arrowColors[arrow.color]}
        />
      ))}
      {map.labels.map((label) => (
        <Label key={label.id} shape={label} padding={-LABEL_OVERFLOW} fill={colors.text} />
      ))}
    </G>
  );
});
