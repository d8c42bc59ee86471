import { clampValue, rotatePoint } from "@/utilities/geometry";
import type { Alliance } from "@/utilities/schedule/matches";
import type { Bounds, Point, Size } from "@/utilities/viewport/viewport";

/**
 * Relates the two coordinate systems. Boards are stored in field coordinates. The viewport's content
 * coordinates are the field's, moved so that its center is the origin and then rotated.
 */
export interface FieldView extends Size {
  /** Clockwise, in degrees: 0, 90, 180 or 270. */
  rotation: number;
}

/** In inches. The ends hold the station labels. */
export const FIELD_MARGIN = { end: 18, side: 4 };

interface RotationOptions {
  isPortrait: boolean;
  isFlipped: boolean;
  ownAlliance: Alliance;
}

/** Unless it is flipped, a portrait field has `ownAlliance` at the bottom and a landscape one has blue on the left. */
export function getRotation({ isPortrait, isFlipped, ownAlliance }: RotationOptions): number {
  const portraitRotation = ownAlliance === "red" ? 90 : 270;
  return ((isPortrait ? portraitRotation : 0) + (isFlipped ? 180 : 0)) % 360;
}

export function getContentBounds(view: FieldView): Bounds {
  const length = view.width + 2 * FIELD_MARGIN.end;
  const breadth = view.height + 2 * FIELD_MARGIN.side;
  const [width, height] = view.rotation % 180 === 0 ? [length, breadth] : [breadth, length];
  return { x: -width / 2, y: -height / 2, width, height };
}

/** The SVG equivalent of `convertFieldToContent`. */
export function getFieldTransform(view: FieldView): string {
  return `rotate(${view.rotation}) translate(${-view.width / 2} ${-view.height / 2})`;
}

export function convertFieldToContent(view: FieldView, point: Point): Point {
  "worklet";
  return rotatePoint({ x: point.x - view.width / 2, y: point.y - view.height / 2 }, view.rotation);
}

export function convertContentToField(view: FieldView, point: Point): Point {
  "worklet";
  const { x, y } = rotatePoint(point, -view.rotation);
  return { x: x + view.width / 2, y: y + view.height / 2 };
}

/** The nearest point that is at least `inset` inches inside the field's walls. */
export function clampToField({ width, height }: Size, point: Point, inset: number): Point {
  "worklet";
  return {
    x: clampValue(point.x, inset, width - inset),
    y: clampValue(point.y, inset, height - inset)
  };
}

/** The same spot on the other alliance's half. */
export function getOppositePoint({ width, height }: Size, point: Point): Point {
  return { x: width - point.x, y: height - point.y };
}
