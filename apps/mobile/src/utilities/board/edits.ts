import type { Alliance } from "@/utilities/schedule/matches";
import type { Point } from "@/utilities/viewport/viewport";

import {
  BLANK_LAYER,
  type Board,
  isLayerBlank,
  type Layer,
  type Phase,
  type StationId,
  type Stroke
} from "./board";

type LayerEdit = { phase: Phase } & (
  | { kind: "addStroke"; stroke: Stroke }
  | { kind: "eraseStrokes"; strokeIds: string[] }
  | { kind: "moveToken"; stationId: StationId; position: Point }
  | { kind: "clearLayer" }
);

export type BoardEdit =
  | LayerEdit
  | { kind: "copyBoard"; source: Board }
  | { kind: "setField"; fieldId: string }
  | { kind: "setLineup"; alliance: Alliance; lineup: (number | null)[] };

function applyLayerEdit(layer: Layer, edit: LayerEdit): Layer {
  switch (edit.kind) {
    case "addStroke":
      return { ...layer, strokes: [...layer.strokes, edit.stroke] };
    case "eraseStrokes": {
      const erasedIds = new Set(edit.strokeIds);
      const strokes = layer.strokes.filter((stroke) => !erasedIds.has(stroke.id));
      return strokes.length === layer.strokes.length ? layer : { ...layer, strokes };
    }
    case "moveToken":
      return { ...layer, positions: { ...layer.positions, [edit.stationId]: edit.position } };
    case "clearLayer":
      return isLayerBlank(layer) ? layer : BLANK_LAYER;
  }
}

/** Returns `board` itself when `edit` has no effect. */
export function applyEdit(board: Board, edit: BoardEdit): Board {
  switch (edit.kind) {
    case "copyBoard":
      // A lineup names the teams of its own match, so it is not copied.
      return { ...edit.source, lineups: board.lineups };
    case "setField":
      return edit.fieldId === board.fieldId ? board : { ...board, fieldId: edit.fieldId };
    case "setLineup":
      return { ...board, lineups: { ...board.lineups, [edit.alliance]: edit.lineup } };
    default: {
      const layer = applyLayerEdit(board.layers[edit.phase], edit);
      if (layer === board.layers[edit.phase]) return board;
      return { ...board, layers: { ...board.layers, [edit.phase]: layer } };
    }
  }
}
