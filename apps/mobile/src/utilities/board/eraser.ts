import simplify from "simplify-js";

import { getDistance, getSegmentDistance, interpolatePoint, rotatePoint } from "@/utilities/geometry";
import type { Point } from "@/utilities/viewport/viewport";

import type { Stroke } from "./board";

type Segment = [start: Point, end: Point];

/** In field inches. */
export const ERASER_RADIUS = 8;
const CIRCLE_SEGMENT_COUNT = 24;

/** A single point gives one segment of zero length. */
function listSegments(points: Point[]): Segment[] {
  return points.map((point, index) => [points[index - 1] ?? point, point]);
}

function getOutline({ tool, points }: Stroke): Point[] {
  const [first, last] = points;
  if (!first || !last || tool === "pen" || tool === "arrow") return points;
  if (tool === "square") return [first, { x: last.x, y: first.y }, last, { x: first.x, y: last.y }, first];
  const center = interpolatePoint(first, last, 0.5);
  const radius = { x: getDistance(first, center), y: 0 };
  return Array.from({ length: CIRCLE_SEGMENT_COUNT + 1 }, (_, index) => {
    const offset = rotatePoint(radius, (index * 360) / CIRCLE_SEGMENT_COUNT);
    return { x: center.x + offset.x, y: center.y + offset.y };
  });
}

/** True when the ends of `segment` lie on opposite sides of the line through `start` and `end`. */
function isStraddling(segment: Segment, [start, end]: Segment): boolean {
  const getSide = (point: Point): number =>
    (end.x - start.x) * (point.y - start.y) - (end.y - start.y) * (point.x - start.x);
  return getSide(segment[0]) * getSide(segment[1]) < 0;
}

function isWithinRadius(first: Segment, second: Segment): boolean {
  return (
    (isStraddling(first, second) && isStraddling(second, first)) ||
    first.some((point) => getSegmentDistance(point, ...second) <= ERASER_RADIUS) ||
    second.some((point) => getSegmentDistance(point, ...first) <= ERASER_RADIUS)
  );
}

/** The ids of the strokes whose line the eraser touched along `eraserPoints`. */
export function findErasedStrokeIds(strokes: Stroke[], eraserPoints: Point[]): string[] {
  const eraserSegments = listSegments(simplify(eraserPoints, ERASER_RADIUS / 4));
  const isTouched = (segment: Segment): boolean =>
    eraserSegments.some((eraserSegment) => isWithinRadius(segment, eraserSegment));
  return strokes.filter((stroke) => listSegments(getOutline(stroke)).some(isTouched)).map(({ id }) => id);
}
