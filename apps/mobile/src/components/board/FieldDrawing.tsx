import { memo, type ReactNode } from "react";
import { G, Rect } from "react-native-svg";

import { SvgLabel } from "@/components/common/SvgLabel";
import { getField } from "@/seasons/fields";
import { COLORS } from "@/theme/colors";
import {
  FIELD_MARGIN,
  convertFieldToContent,
  getContentBounds,
  getFieldTransform
} from "@/utilities/board/fieldView";
import { formatShortStation, getAlliancePoint, STATIONS } from "@/utilities/board/stations";

import { FIELD_COLORS } from "./boardColors";
import { FieldShapes } from "./FieldShapes";

// Lengths are in field inches.
export const FLOOR_RADIUS = 8;
const LABEL_FONT_SIZE = 10;
/** The field's name is drawn in the neutral zone, clear of the center line and the side wall. */
const NAME_OFFSET = { x: 62, y: 52 };

interface FieldDrawingProps {
  fieldId: string;
  rotation: number;
}

/** In content coordinates. For a field with an image, the caller draws the floor and the image beneath it. */
export const FieldDrawing = memo(function FieldDrawing({ fieldId, rotation }: FieldDrawingProps): ReactNode {
  const field = getField(fieldId);
  const { width, height, imageKey } = field;
  const view = { width, height, rotation };
  return (
    <>
      {!imageKey && <Rect {...getContentBounds(view)} rx={FLOOR_RADIUS} fill={FIELD_COLORS.floor} />}
      <G transform={getFieldTransform(view)}>
        {!imageKey && (
          <>
            <FieldShapes shapes={field.neutralShapes} color={FIELD_COLORS.neutral} />
            <FieldShapes shapes={field.allianceShapes} color={FIELD_COLORS.blue} />
            <G transform={`rotate(180 ${width / 2} ${height / 2})`}>
              <FieldShapes shapes={field.allianceShapes} color={FIELD_COLORS.red} />
            </G>
          </>
        )}
        <Rect width={width} height={height} rx={3} fill="none" stroke={FIELD_COLORS.wall} strokeWidth={2} />
      </G>
      {!imageKey && (
        <SvgLabel
          {...convertFieldToContent(view, { x: width / 2 - NAME_OFFSET.x, y: height - NAME_OFFSET.y })}
          text={field.name}
          fontSize={LABEL_FONT_SIZE}
          color={FIELD_COLORS.neutral}
        />
      )}
      {STATIONS.map((station) => {
        const bluePoint = { x: -FIELD_MARGIN.end / 2, y: field.stationCenters[station.index] };
        return (
          <SvgLabel
            key={station.id}
            {...convertFieldToContent(view, getAlliancePoint(field, station.alliance, bluePoint))}
            text={formatShortStation(station)}
            fontSize={LABEL_FONT_SIZE}
            color={COLORS.dark[`${station.alliance}Text`]}
          />
        );
      })}
    </>
  );
});
