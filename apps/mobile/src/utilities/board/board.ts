import { z } from "zod";

export const PHASES = ["auto", "teleop", "endgame"] as const;
export const STATION_IDS = ["red1", "red2", "red3", "blue1", "blue2", "blue3"] as const;

export type Phase = (typeof PHASES)[number];
export type StationId = (typeof STATION_IDS)[number];

export const PHASE_LABELS: Record<Phase, string> = { auto: "Auto", teleop: "Teleop", endgame: "Endgame" };

// Android's AsyncStorage cannot read a value above 2 MB. A board at both limits is about 1.6 MB.
export const MAX_STROKE_COUNT = 3000;
export const MAX_POINT_COUNT = 60_000;

/** In field inches. */
const pointSchema = z.object({ x: z.number(), y: z.number() });

const strokeSchema = z.object({
  id: z.string(),
  tool: z.enum(["pen", "arrow", "circle", "square"]),
  color: z.string(),
  /** The ends of a circle's diameter, a square's opposite corners, or the vertices of a line. */
  points: z.array(pointSchema).min(1)
});

const layerSchema = z.object({
  strokes: z.array(strokeSchema),
  /** A token that is absent stands at the field's start position. */
  positions: z.partialRecord(z.enum(STATION_IDS), pointSchema)
});

/** The team numbers that the user put at stations 1-3 of a four-team alliance. */
const lineupSchema = z.array(z.number().nullable()).optional();

export const boardSchema = z.object({
  fieldId: z.string(),
  layers: z.record(z.enum(PHASES), layerSchema),
  lineups: z.object({ red: lineupSchema, blue: lineupSchema })
});

export type Board = z.infer<typeof boardSchema>;
export type Layer = z.infer<typeof layerSchema>;
export type Stroke = z.infer<typeof strokeSchema>;
export type StrokeTool = Stroke["tool"];
export type Tool = StrokeTool | "eraser";

export const BLANK_LAYER: Layer = { strokes: [], positions: {} };

export function createBoard(fieldId: string): Board {
  return { fieldId, layers: { auto: BLANK_LAYER, teleop: BLANK_LAYER, endgame: BLANK_LAYER }, lineups: {} };
}

export function isLayerBlank({ strokes, positions }: Layer): boolean {
  return strokes.length === 0 && Object.keys(positions).length === 0;
}

export function listUsedPhases(board: Board): Phase[] {
  return PHASES.filter((phase) => !isLayerBlank(board.layers[phase]));
}

export function isBoardBlank(board: Board): boolean {
  return listUsedPhases(board).length === 0 && !board.lineups.red && !board.lineups.blue;
}

export function hasCapacityFor(board: Board, stroke: Stroke): boolean {
  let strokeCount = 1;
  let pointCount = stroke.points.length;
  for (const { strokes } of Object.values(board.layers)) {
    strokeCount += strokes.length;
    for (const { points } of strokes) pointCount += points.length;
  }
  return strokeCount <= MAX_STROKE_COUNT && pointCount <= MAX_POINT_COUNT;
}
