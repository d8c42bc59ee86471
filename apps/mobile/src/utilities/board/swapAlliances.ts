import { roundPoint } from "@/utilities/geometry";
import type { Point, Size } from "@/utilities/viewport/viewport";

import type { Board, Layer } from "./board";
import { getOppositePoint } from "./fieldView";
import { STATIONS } from "./stations";

function swapLayer(layer: Layer, fieldSize: Size): Layer {
  const swapPoint = (point: Point): Point => roundPoint(getOppositePoint(fieldSize, point));
  const positions: Layer["positions"] = {};
  for (const station of STATIONS) {
    const opponent = STATIONS.find((other) => other !== station && other.index === station.index);
    const opponentPosition = opponent && layer.positions[opponent.id];
    if (opponentPosition) positions[station.id] = swapPoint(opponentPosition);
  }
  const strokes = layer.strokes.map((stroke) => ({ ...stroke, points: stroke.points.map(swapPoint) }));
  return { strokes, positions };
}

/** The same plan for the other alliance: everything moves to the opposite half, and tokens change color. */
export function swapAlliances(board: Board, fieldSize: Size): Board {
  const { auto, teleop, endgame } = board.layers;
  return {
    ...board,
    layers: {
      auto: swapLayer(auto, fieldSize),
      teleop: swapLayer(teleop, fieldSize),
      endgame: swapLayer(endgame, fieldSize)
    }
  };
}
