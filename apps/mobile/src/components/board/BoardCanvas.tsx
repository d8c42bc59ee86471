import { type ReactNode, useMemo } from "react";
import { StyleSheet, View } from "react-native";
import { GestureDetector } from "react-native-gesture-handler";

import type { BoardEditor } from "@/hooks/board/useBoardEditor";
import { useBoardGestures } from "@/hooks/board/useBoardGestures";
import type { DrawingTools } from "@/hooks/board/useDrawingTools";
import { useInteractionHandler } from "@/hooks/board/useInteractionHandler";
import { useViewport } from "@/hooks/viewport/useViewport";
import { useBoardSettings } from "@/stores/boardSettingsStore";
import { RADIUS, TOUCH_TARGET } from "@/theme/tokens";
import { getContentBounds } from "@/utilities/board/fieldView";
import { getStationTeam, getTokenPosition, type Station, STATIONS } from "@/utilities/board/stations";
import { getFitScale } from "@/utilities/viewport/viewport";

import { FieldImage } from "./FieldImage";
import { RobotToken } from "./RobotToken";
import { StrokeLayers } from "./StrokeLayers";
import { ROBOT_SIZE } from "./TokenFace";

/** In points per inch. */
const MAX_SCALE = 4;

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

  return (
    <GestureDetector gesture={gesture}>
      <View testID="board-canvas" collapsable={false} onLayout={viewport.onLayout} style={styles.canvas}>
        {viewport.isMeasured && (
          <>
            {field.imageKey && (
              <FieldImage imageKey={field.imageKey} fieldView={fieldView} viewport={viewport} />
            )}
            <StrokeLayers
              fieldId={field.id}
              fieldView={fieldView}
              strokes={strokes}
              tools={tools}
              liveInput={liveInput}
              viewport={viewport}
            />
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
