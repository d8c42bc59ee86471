import { type Board, createBoard, type Stroke } from "@/utilities/board/board";

export function createPoints(...coordinates) {
  return coordinates.map(([x, y]) => ({ x, y }));
}

export function createStroke(index = 0, overrides: Partial<Stroke> = {}): Stroke {
  return {
    id: `00000000-0000-4000-8000-${String(index).padStart(12, "0")}`,
    tool: "pen",
    color: "#adff2f",
    points: createPoints([300, 100], [350, 100]),
    ...overrides
  };
}

/** Pen strokes whose coordinates have the longest stored form. A simplified line across the field has about 20 points. */
export function createPenStrokes(strokeCount, pointCount = 20): Stroke[] {
  return Array.from({ length: strokeCount }, (_, strokeIndex) => {
    const points = Array.from({ length: pointCount }, (_, index) => ({
      x: 100.5 + ((strokeIndex * 7 + index * 11) % 500),
      y: 100.5 + ((strokeIndex * 13 + index * index) % 200)
    }));
    return createStroke(strokeIndex, { points });
  });
}

/** A 2026 board whose Auto layer has `strokes` and `positions`. */
export function createAutoBoard(strokes = [createStroke()], positions = {}): Board {
  const board = createBoard("2026");
  return { ...board, layers: { ...board.layers, auto: { strokes, positions } } };
}
