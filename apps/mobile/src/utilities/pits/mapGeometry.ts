import type { ApiSchemas, PitMap } from "@/api/types";
import { rotatePoint } from "@/utilities/geometry";
import type { Bounds, Point, Size } from "@/utilities/viewport/viewport";

/** `x` and `y` are the center, and `angle` is in degrees, clockwise. */
export type MapShape = ApiSchemas["MapShape"];
export type MapPit = ApiSchemas["MapPit"];

const MAP_MARGIN = 24;

/** The shape's rectangle before rotation, reduced by `inset` on every side. */
export function getShapeRect({ x, y, width, height }: MapShape, inset = 0): Bounds {
  return {
    x: x - width / 2 + inset,
    y: y - height / 2 + inset,
    width: Math.max(0, width - 2 * inset),
    height: Math.max(0, height - 2 * inset)
  };
}

/** An SVG transform about the shape's center. */
export function getRotation({ x, y, angle }: MapShape): string | undefined {
  return angle === 0 ? undefined : `rotate(${angle} ${x} ${y})`;
}

/** The size of the axis-aligned box around the rotated shape. */
export function getRotatedSize({ width, height, angle }: MapShape): Size {
  const direction = rotatePoint({ x: 1, y: 0 }, angle);
  const [cosine, sine] = [Math.abs(direction.x), Math.abs(direction.y)];
  return { width: width * cosine + height * sine, height: width * sine + height * cosine };
}

/** The side of the largest axis-aligned square that fits in the center of the rotated shape. */
export function getInscribedSquareSide(shape: MapShape): number {
  const side = Math.min(shape.width, shape.height);
  return side / getRotatedSize({ ...shape, width: 1, height: 1 }).width;
}

/** The box around everything that is drawn. The map's own size may leave empty space, or cut a shape off. */
export function getMapBounds({ pits, areas, labels, arrows, walls }: PitMap): Bounds {
  const rects = [...pits, ...areas, ...labels, ...arrows, ...walls].map((shape) =>
    getShapeRect({ ...shape, ...getRotatedSize(shape) }, -MAP_MARGIN)
  );
  const x = Math.min(...rects.map((rect) => rect.x));
  const y = Math.min(...rects.map((rect) => rect.y));
  return {
    x,
    y,
    width: Math.max(...rects.map((rect) => rect.x + rect.width)) - x,
    height: Math.max(...rects.map((rect) => rect.y + rect.height)) - y
  };
}

export function intersectsBounds(shape: MapShape, bounds: Bounds): boolean {
  const { x, y, width, height } = getShapeRect({ ...shape, ...getRotatedSize(shape) });
  return (
    x < bounds.x + bounds.width &&
    x + width > bounds.x &&
    y < bounds.y + bounds.height &&
    y + height > bounds.y
  );
}

/** Zero inside the shape. */
function getDistance(shape: MapShape, point: Point): number {
  const local = rotatePoint({ x: point.x - shape.x, y: point.y - shape.y }, -shape.angle);
  return Math.hypot(
    Math.max(0, Math.abs(local.x) - shape.width / 2),
    Math.max(0, Math.abs(local.y) - shape.height / 2)
  );
}

/** The pit at `point`, or else the nearest one within `tolerance`. */
export function findPitAt(pits: MapPit[], point: Point, tolerance: number): MapPit | undefined {
  return pits
    .filter((pit) => getDistance(pit, point) <= tolerance)
    .sort((first, second) => getDistance(first, point) - getDistance(second, point))[0];
}

/** The outline of an arrow that fills the shape and points up, or up and down, as SVG polygon points. */
export function getArrowPoints({ x, y, width, height, type }: ApiSchemas["MapArrow"]): string {
  const tip = height / 2;
  const neck = tip - Math.min(width * 0.7, height * 0.4);
  const shaft = width / 6;
  const head: Point[] = [
    { x: -shaft, y: -neck },
    { x: -width / 2, y: -neck },
    { x: 0, y: -tip },
    { x: width / 2, y: -neck },
    { x: shaft, y: -neck }
  ];
  const tail: Point[] =
    type === "double"
      ? head.map((point) => ({ x: -point.x, y: -point.y }))
      : [
          { x: shaft, y: tip },
          { x: -shaft, y: tip }
        ];
  return [...head, ...tail].map((point) => `${x + point.x},${y + point.y}`).join(" ");
}
