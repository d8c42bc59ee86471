// Every function is a worklet, and a worklet can call only those that are declared above it.
import { getDistance, interpolatePoint, rotatePoint } from "@/utilities/geometry";
import type { Point } from "@/utilities/viewport/viewport";

import type { Tool } from "./board";

// Lengths are in field inches.
export const STROKE_WIDTH = 3.2;
const MAX_CORNER_LENGTH = 16;
const ARROWHEAD_LENGTH = 15;
const ARROWHEAD_DEGREES = 32;

function formatPoint({ x, y }: Point): string {
  "worklet";
  return `${Math.round(x * 100) / 100} ${Math.round(y * 100) / 100}`;
}

/** Where the rounding of the corner at `vertex` meets the segment to `neighbor`. */
function getCornerEnd(vertex: Point, neighbor: Point): Point {
  "worklet";
  return interpolatePoint(vertex, neighbor, Math.min(0.5, MAX_CORNER_LENGTH / getDistance(vertex, neighbor)));
}

/** Rounding each corner, unlike fitting a spline, keeps a simplified line on the course that was drawn. */
function buildSmoothPath(points: Point[], first: Point, last: Point): string {
  "worklet";
  const corners = points.map((vertex, index) => {
    const previous = points[index - 1];
    const next = points[index + 1];
    if (!previous || !next) return "";
    const [entry, exit] = [getCornerEnd(vertex, previous), getCornerEnd(vertex, next)];
    return `L${formatPoint(entry)}Q${formatPoint(vertex)} ${formatPoint(exit)}`;
  });
  return `M${formatPoint(first)}${corners.join("")}L${formatPoint(last)}`;
}

/** The head takes its direction from a head's length back, because a hand wavers as it lifts. */
function buildArrowheadPath(points: Point[], tip: Point): string {
  "worklet";
  const base = points.findLast((point) => getDistance(point, tip) >= ARROWHEAD_LENGTH) ?? points[0] ?? tip;
  const distance = getDistance(base, tip);
  if (distance === 0) return "";
  const scale = Math.min(1, ARROWHEAD_LENGTH / distance);
  const shaft = { x: (base.x - tip.x) * scale, y: (base.y - tip.y) * scale };
  const left = rotatePoint(shaft, ARROWHEAD_DEGREES);
  const right = rotatePoint(shaft, -ARROWHEAD_DEGREES);
  return `M${formatPoint(tip)}l${formatPoint(left)}M${formatPoint(tip)}l${formatPoint(right)}`;
}

/** The SVG path data of a stroke, finished or in progress. */
export function buildStrokePath(tool: Tool, points: Point[]): string {
  "worklet";
  const first = points[0];
  const last = points[points.length - 1];
  if (!first || !last) return "";
  switch (tool) {
    case "circle": {
      const radius = getDistance(first, last) / 2;
      const arc = `A${formatPoint({ x: radius, y: radius })} 0 0 1 `;
      return `M${formatPoint(first)}${arc}${formatPoint(last)}${arc}${formatPoint(first)}`;
    }
    case "square": {
      const corners = [first, { x: last.x, y: first.y }, last, { x: first.x, y: last.y }];
      return `M${corners.map(formatPoint).join("L")}Z`;
    }
    case "arrow":
      return buildSmoothPath(points, first, last) + buildArrowheadPath(points, last);
    default:
      return buildSmoothPath(points, first, last);
  }
}
