import type { Bounds, Point, Size } from "@/utilities/viewport/viewport";

/** What a shape depicts. The drawing derives its colors from the role and the alliance. */
export type ShapeRole = "zone" | "tape" | "element" | "goal" | "structure" | "gamePieces";

export type FieldShape = { role: ShapeRole } & (Bounds | { corners: Point[] });

/** One value for each of an alliance's three driver stations. */
export type PerStation<Value> = readonly [Value, Value, Value];

/** Coordinates are inches from the top left corner, with y downward and the blue wall at x = 0. */
export interface Field extends Size {
  /** Stored with each board, so it must never change. */
  id: string;
  name: string;
  /** The blue half. The red half is its rotation by 180 degrees. */
  allianceShapes: FieldShape[];
  neutralShapes: FieldShape[];
  /** The y of each blue driver station's center. */
  stationCenters: PerStation<number>;
  /** The center of each blue token on a blank board. */
  startPositions: PerStation<Point>;
  /** The document that holds the user's picture of the field, which replaces the shapes. */
  imageKey?: string;
}
