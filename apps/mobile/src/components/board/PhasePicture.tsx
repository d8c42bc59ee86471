import type { ReactNode } from "react";
import { G, Image, Rect } from "react-native-svg";

import type { BoardEditor } from "@/hooks/board/useBoardEditor";
import { useServices } from "@/services/services";
import type { Phase } from "@/utilities/board/board";
import {
  convertFieldToContent,
  type FieldView,
  getContentBounds,
  getFieldTransform
} from "@/utilities/board/fieldView";
import { getStationTeam, getTokenPosition, STATIONS } from "@/utilities/board/stations";

import { FIELD_COLORS } from "./boardColors";
import { FieldDrawing, FLOOR_RADIUS } from "./FieldDrawing";
import { StrokePaths } from "./StrokePaths";
import { ROBOT_SIZE, TOKEN_FACE_SIZE, TokenFace } from "./TokenFace";

interface PhasePictureProps {
  editor: BoardEditor;
  phase: Phase;
  fieldView: FieldView;
}

/** One phase as static SVG, in content coordinates. */
export function PhasePicture({ editor, phase, fieldView }: PhasePictureProps): ReactNode {
  const { files } = useServices();
  const { board, field, match } = editor;
  const { strokes, positions } = board.layers[phase];
  const fieldTransform = getFieldTransform(fieldView);
  return (
    <>
      {field.imageKey && (
        <>
          <Rect {...getContentBounds(fieldView)} rx={FLOOR_RADIUS} fill={FIELD_COLORS.floor} />
          <G transform={fieldTransform}>
            <Image href={{ uri: files.getUri(field.imageKey) }} width={field.width} height={field.height} />
          </G>
        </>
      )}
      <FieldDrawing fieldId={field.id} rotation={fieldView.rotation} />
      <G transform={fieldTransform}>
        <StrokePaths strokes={strokes} />
      </G>
      {STATIONS.map((station) => {
        const { x, y } = convertFieldToContent(fieldView, getTokenPosition(field, positions, station));
        return (
          <G key={station.id} transform={`translate(${x} ${y}) scale(${ROBOT_SIZE / TOKEN_FACE_SIZE})`}>
            <TokenFace station={station} team={getStationTeam(match, board.lineups, station)} />
          </G>
        );
      })}
    </>
  );
}
