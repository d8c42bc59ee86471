import { memo, type ReactNode } from "react";
import { Rect } from "react-native-svg";

import { SvgLabel } from "@/components/common/SvgLabel";
import { useTeamColors } from "@/stores/selectionStore";
import { COLORS } from "@/theme/colors";
import { formatShortStation, type Station } from "@/utilities/board/stations";

/** The side of the square, centered on the origin, that a face fills. */
export const TOKEN_FACE_SIZE = 44;
/** In field inches: a robot with bumpers. */
export const ROBOT_SIZE = 36;

interface TokenFaceProps {
  station: Station;
  team: number | null;
}

/** A followed team has a bold border in its color. */
export const TokenFace = memo(function TokenFace({ station, team }: TokenFaceProps): ReactNode {
  const teamColors = useTeamColors();
  const highlight = team === null ? undefined : teamColors.get(team);
  const borderWidth = highlight ? 3 : 1;
  const side = TOKEN_FACE_SIZE - borderWidth;
  const color = COLORS.dark.onDeepFill;
  return (
    <>
      <Rect
        transform={`translate(${-side / 2} ${-side / 2})`}
        width={side}
        height={side}
        rx={8}
        fill={COLORS.dark[`${station.alliance}Fill`]}
        stroke={highlight ?? COLORS.dark[`${station.alliance}Text`]}
        strokeWidth={borderWidth}
      />
      {team === null ? (
        <SvgLabel text={formatShortStation(station)} x={0} y={0} fontSize={16} color={color} />
      ) : (
        <>
          <SvgLabel text={formatShortStation(station)} x={0} y={-8.5} fontSize={10} color={color} />
          <SvgLabel text={String(team)} x={0} y={6} fontSize={team > 9999 ? 11 : 13} color={color} />
        </>
      )}
    </>
  );
});
