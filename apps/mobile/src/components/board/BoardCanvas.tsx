import { type ReactNode, useMemo } from "react";
import { StyleSheet, View } from "react-native";
import { GestureDetector } from "react-native-gesture-handler";
import { G } from "react-native-svg";

import { ViewportSvg } from "@/components/viewport/ViewportSvg";
import type { BoardEditor } from "@/hooks/board/useBoardEditor";
import { useBoardGestures } from "@/hooks/board/useBoardGestures";
import type { DrawingTools } from "@/hooks/board/useDrawingTools";
import { useInteractionHandler } from "@/hooks/board/useInteractionHandler";
import { useViewport } from "@/hooks/viewport/useViewport";
import { useBoardSettings } from "@/stores/boardSettingsStore";
import { RADIUS, TOUCH_TARGET } from "@/theme/tokens";
import { getContentBounds, getFieldTransform } from "@/utilities/board/fieldView";
import { getStationTeam, getTokenPosition, type Station, STATIONS } from "@/utilities/board/stations";
import { getFitScale } from "@/utilities/viewport/viewport";

import { DraftStroke } from "./DraftStroke";
import { FieldDrawing } from "./FieldDrawing";
import { FieldImage } from "./FieldImage";
import { RobotToken } from "./RobotToken";
import { StrokePaths } from "./StrokePaths";
import { ROBOT_SIZE } from "./TokenFace";

/** In points per inch. */
const MAX_SCALE = 4;
/**
 * A change to an SVG layer redraws all of it. New strokes therefore share the upper layer with the draft,
 * and move to the field's layer only in batches of this size.
 */
const STROKE_BATCH_SIZE = 24;

interface BoardCanvasProps {
  editor: BoardEditor;
  tools: DrawingTools;
  rotation: number;
  onTokenPress: (station: Station) => void;
}

export function BoardCanvas({ editor, tools, rotation, onTokenPress }: BoardCanvasProps): ReactNode {
  const { board, field, phase, match } = editor;
  const { strokes, positions } = board.layers[phase];
  const { width, height } = field;
  const fieldView = useMemo(() => ({ width, height, rotation }), [width, height, rotation]);
  const contentBounds = useMemo(() => getContentBounds(fieldView), [fieldView]);
  const viewport = useViewport(contentBounds, MAX_SCALE);
  const { fingerMode, pencilDraws } = useBoardSettings();
  const tokenSize = Math.max(TOUCH_TARGET.minimum, Math.round(ROBOT_SIZE * getFitScale(viewport.layout)));

  const { gesture, ...liveInput } = useBoardGestures(
    {
      layout: viewport.layout,
      fieldView,
      tokens: STATIONS.map((station) => ({ station, position: getTokenPosition(field, positions, station) })),
      tokenSize,
      fingerDraws: fingerMode === "draw",
      stylusDraws: pencilDraws
    },
    viewport,
    useInteractionHandler(editor, tools, onTokenPress)
  );

  const batchedCount = strokes.length - (strokes.length % STROKE_BATCH_SIZE);
  const fieldTransform = getFieldTransform(fieldView);
  return (
    <GestureDetector gesture={gesture}>
      <View testID="board-canvas" collapsable={false} onLayout={viewport.onLayout} style={styles.canvas}>
        {viewport.isMeasured && (
          <>
            {field.imageKey && (
              <FieldImage imageKey={field.imageKey} fieldView={fieldView} viewport={viewport} />
            )}
            <ViewportSvg viewport={viewport}>
              <FieldDrawing fieldId={field.id} rotation={rotation} />
              <G transform={fieldTransform}>
                <StrokePaths strokes={strokes.slice(0, batchedCount)} />
              </G>
            </ViewportSvg>
            <ViewportSvg viewport={viewport}>
              <G transform={fieldTransform}>
                <StrokePaths strokes={strokes.slice(batchedCount)} />
                <DraftStroke {...liveInput} tool={tools.tool} color={tools.color} />
              </G>
            </ViewportSvg>
            {STATIONS.map((station) => (
              <RobotToken
                key={station.id}
                {...liveInput}
                station={station}
                team={getStationTeam(match, board.lineups, station)}
                position={getTokenPosition(field, positions, station)}
                size={tokenSize}
                fieldView={fieldView}
                viewport={viewport}
                onPress={() => onTokenPress(station)}
                onMove={(position) =>
                  editor.editBoard({ kind: "moveToken", phase, stationId: station.id, position })
                }
              />
            ))}
          </>
        )}
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({ canvas: { flex: 1, overflow: "hidden", borderRadius: RADIUS.sm } });
