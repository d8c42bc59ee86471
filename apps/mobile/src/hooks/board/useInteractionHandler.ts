import { randomUUID } from "expo-crypto";

import { showToast } from "@/components/common/showToast";
import { useBoardSettings } from "@/stores/boardSettingsStore";
import { hasCapacityFor } from "@/utilities/board/board";
import { findErasedStrokeIds } from "@/utilities/board/eraser";
import { type Interaction, isTwoFingerTap } from "@/utilities/board/interaction";
import type { Station } from "@/utilities/board/stations";
import { simplifyStroke } from "@/utilities/board/strokePoints";
import { roundPoint } from "@/utilities/geometry";
import type { Point } from "@/utilities/viewport/viewport";

import type { BoardEditor } from "./useBoardEditor";
import type { DrawingTools } from "./useDrawingTools";

/** Returns the function that turns a finished interaction into an edit or a command. */
export function useInteractionHandler(
  editor: BoardEditor,
  tools: DrawingTools,
  onTokenPress: (station: Station) => void
): (interaction: Interaction, endMs: number) => void {
  const twoFingerTap = useBoardSettings((settings) => settings.twoFingerTap);
  const { board, phase, editBoard } = editor;
  const { tool, color } = tools;

  function applyTool(sampledPoints: Point[]): void {
    if (tool === "eraser") {
      const strokeIds = findErasedStrokeIds(board.layers[phase].strokes, sampledPoints);
      editBoard({ kind: "eraseStrokes", phase, strokeIds });
      return;
    }
    const points = simplifyStroke(tool, sampledPoints);
    if (!points) return;
    const stroke = { id: randomUUID(), tool, color, points };
    if (hasCapacityFor(board, stroke)) editBoard({ kind: "addStroke", phase, stroke });
    else showToast("error", "This board is full", "Erase something to draw more.");
  }

  return (interaction, endMs) => {
    if (interaction.kind === "stroke") {
      applyTool(interaction.points);
    } else if (interaction.kind === "tokenDrag") {
      const { station, position, hasMoved } = interaction;
      if (hasMoved)
        editBoard({ kind: "moveToken", phase, stationId: station.id, position: roundPoint(position) });
      else onTokenPress(station);
    } else if (isTwoFingerTap(interaction, endMs)) {
      if (twoFingerTap === "undo") editor.undoLastEdit();
      if (twoFingerTap === "eraser") tools.toggleEraser();
    }
  };
}
