import { memo, type ReactNode } from "react";
import { Circle, G, Path, Rect } from "react-native-svg";

import { SvgLabel } from "@/components/common/SvgLabel";
import { useColors } from "@/theme/theme";
import { FONT } from "@/theme/tokens";
import { getRotation, getShapeRect, getInscribedSquareSide, type MapPit } from "@/utilities/pits/mapGeometry";

// Lengths are percentages of the pit's shorter side.
const MAX_FONT_SIZE = 31;
const MAX_TEXT_WIDTH = 80;
const BADGE_RADIUS = 12;
const BADGE_OFFSET = 28;
const STAR_PATH = "M0-12 3.5-4.3 11.9-3.4 5.7 2.3 7.4 10.6 0 6.4-7.4 10.6-5.7 2.3-11.9-3.4-3.5-4.3Z";
const CHECK_PATH = "M-5.5 0.5-1.5 4.5 5.5-4";
/** The advance of a bold Inter digit, as a fraction of the font size. */
const DIGIT_WIDTH = 0.65;

interface PitMarkerProps {
  pit: MapPit;
  teamNumber?: number;
  color?: string;
  isCalled?: boolean;
  hasPassedInspection?: boolean;
}

/** The outline turns with the pit. The number and the badges stay upright. */
export const PitMarker = memo(function PitMarker({
  pit,
  teamNumber,
  color,
  isCalled,
  hasPassedInspection
}: PitMarkerProps): ReactNode {
  const colors = useColors();
  const unit = Math.min(pit.width, pit.height) / 100;
  const isAssigned = teamNumber !== undefined;
  const text = String(teamNumber ?? pit.address);
  const fontSize = Math.min(MAX_FONT_SIZE, MAX_TEXT_WIDTH / (text.length * DIGIT_WIDTH));
  const badgeOffset = (getInscribedSquareSide(pit) * BADGE_OFFSET) / 100;
  const getBadgeTransform = (direction: -1 | 1): string =>
    `translate(${pit.x + direction * badgeOffset} ${pit.y - badgeOffset}) scale(${unit})`;

  return (
    <G testID={`pit-${text}`}>
      <Rect
        testID={isCalled ? "called-outline" : undefined}
        {...getShapeRect(pit, (isCalled ? 4.5 : 3) * unit)}
        transform={getRotation(pit)}
        rx={10 * unit}
        fill={isAssigned ? colors.surface : "none"}
        stroke={isCalled ? colors.warningBorder : colors.border}
        strokeWidth={(isCalled ? 5 : 2) * unit}
      />
      {color && (
        <>
          {/* The gap keeps the outline distinct from a yellow or orange fill. */}
          <Rect
            testID="followed-fill"
            {...getShapeRect(pit, (isCalled ? 9 : 3) * unit)}
            transform={getRotation(pit)}
            rx={(isCalled ? 6 : 10) * unit}
            fill={color}
          />
          <Path
            testID="followed-star"
            d={STAR_PATH}
            transform={getBadgeTransform(-1)}
            fill={colors.onBrightFill}
          />
        </>
      )}
      <SvgLabel
        text={text}
        x={pit.x}
        y={pit.y + (isAssigned ? 4 * unit : 0)}
        fontFamily={isAssigned ? FONT.bold : FONT.regular}
        fontSize={fontSize * unit * (isAssigned ? 1 : 0.8)}
        color={color ? colors.onBrightFill : isAssigned ? colors.text : colors.textSecondary}
      />
      {hasPassedInspection && (
        <G testID="inspection-check" transform={getBadgeTransform(1)}>
          <Circle r={BADGE_RADIUS} fill={colors.successFill} />
          <Path
            d={CHECK_PATH}
            fill="none"
            stroke={colors.onDeepFill}
            strokeWidth={3.2}
            strokeLinecap="round"
            strokeLinejoin="round"
          />
        </G>
      )}
    </G>
  );
});
