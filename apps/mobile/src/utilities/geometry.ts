// Every function is a worklet, and a worklet can call only those that are declared above it.
import type { Point } from "@/utilities/viewport/viewport";

export function clampValue(value: number, min: number, max: number): number {
  "worklet";
  return Math.min(Math.max(value, min), max);
}

export function getDistance(first: Point, second: Point): number {
  "worklet";
  return Math.hypot(second.x - first.x, second.y - first.y);
}

/** The point at `fraction` of the way from `start` to `end`. */
export function interpolatePoint(start: Point, end: Point, fraction: number): Point {
  "worklet";
  return { x: start.x + (end.x - start.x) * fraction, y: start.y + (end.y - start.y) * fraction };
}

/** Rounds to a tenth of an inch. */
export function roundPoint({ x, y }: Point): Point {
  "worklet";
  // Adding 0 turns -0 into 0, which is what JSON would restore.
  return { x: Math.round(x * 10) / 10 + 0, y: Math.round(y * 10) / 10 + 0 };
}

export function getSegmentDistance(point: Point, start: Point, end: Point): number {
  "worklet";
  const squaredLength = (end.x - start.x) ** 2 + (end.y - start.y) ** 2;
  const projection = (point.x - start.x) * (end.x - start.x) + (point.y - start.y) * (end.y - start.y);
  const fraction = squaredLength === 0 ? 0 : clampValue(projection / squaredLength, 0, 1);
  return getDistance(point, interpolatePoint(start, end, fraction));
}

/** Rotates about the origin. With y downward, a positive angle is clockwise. */
export function rotatePoint({ x, y }: Point, degrees: number): Point {
  "worklet";
  const cosine = Math.cos((degrees * Math.PI) / 180);
  const sine = Math.sin((degrees * Math.PI) / 180);
  return { x: x * cosine - y * sine, y: x * sine + y * cosine };
}
