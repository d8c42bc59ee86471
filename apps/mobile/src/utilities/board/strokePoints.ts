import simplify from "simplify-js";

import { getDistance, getSegmentDistance, roundPoint } from "@/utilities/geometry";
import type { Point } from "@/utilities/viewport/viewport";

import type { StrokeTool } from "./board";

// Lengths are in field inches.
const PEN_TOLERANCE = 0.3;
const ARROW_TOLERANCE = 0.8;
const MIN_SHAPE_SIZE = 6;
/** An arrow that strays from a straight line by less than this fraction of its length becomes straight. */
const STRAIGHT_ARROW_DEVIATION = 0.05;

function selectPoints(tool: StrokeTool, points: Point[], first: Point, last: Point): Point[] | null {
  if (tool === "pen") return simplify(points, PEN_TOLERANCE, true);
  const span = getDistance(first, last);
  if (tool !== "arrow") return span < MIN_SHAPE_SIZE ? null : [first, last];
  if (points.every((point) => getDistance(first, point) < MIN_SHAPE_SIZE)) return null;
  const isStraight = points.every(
    (point) => getSegmentDistance(point, first, last) <= span * STRAIGHT_ARROW_DEVIATION
  );
  return isStraight ? [first, last] : simplify(points, ARROW_TOLERANCE, true);
}

/** The points to store for the sampled `points`, or null for a shape that is too small to be intended. */
export function simplifyStroke(tool: StrokeTool, points: Point[]): Point[] | null {
  const first = points[0];
  const last = points.at(-1);
  if (!first || !last) return null;
  return selectPoints(tool, points, first, last)?.map(roundPoint) ?? null;
}
