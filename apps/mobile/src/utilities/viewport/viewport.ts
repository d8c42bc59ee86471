// Every function is a worklet, and a worklet can call only those that are declared above it.
import { clampValue } from "@/utilities/geometry";

export interface Point {
  x: number;
  y: number;
}

export interface Size {
  width: number;
  height: number;
}

/** `x` and `y` are the top left corner. */
export type Bounds = Point & Size;

export interface ViewportLayout {
  /** In points. */
  viewSize: Size;
  /** In content units. */
  contentBounds: Bounds;
  /** The upper zoom limit, in points per content unit. At least MIN_ZOOM_LIMIT is always allowed. */
  maxScale: number;
}

/** The content point at the view's center, and the magnification. At a `zoom` of 1 the content fits. */
export type Camera = Record<"x" | "y" | "zoom", number>;

/** From this zoom, every content point can be centered. The pan range shrinks to zero at a zoom of 1. */
export const FULL_PAN_ZOOM = 1.5;
const MIN_ZOOM_LIMIT = 3;

export function getFitScale({ viewSize, contentBounds }: ViewportLayout): number {
  "worklet";
  return Math.min(viewSize.width / contentBounds.width, viewSize.height / contentBounds.height);
}

/** In points per content unit. */
export function getScale(layout: ViewportLayout, camera: Camera): number {
  "worklet";
  return getFitScale(layout) * camera.zoom;
}

export function getFitCamera({ x, y, width, height }: Bounds): Camera {
  "worklet";
  return { x: x + width / 2, y: y + height / 2, zoom: 1 };
}

function clampZoom(layout: ViewportLayout, zoom: number): number {
  "worklet";
  return clampValue(zoom, 1, Math.max(MIN_ZOOM_LIMIT, layout.maxScale / getFitScale(layout)));
}

export function clampCamera(layout: ViewportLayout, camera: Camera): Camera {
  "worklet";
  const zoom = clampZoom(layout, camera.zoom);
  const center = getFitCamera(layout.contentBounds);
  const panFraction = Math.min(1, (zoom - 1) / (FULL_PAN_ZOOM - 1));
  const rangeX = (panFraction * layout.contentBounds.width) / 2;
  const rangeY = (panFraction * layout.contentBounds.height) / 2;
  return {
    x: clampValue(camera.x, center.x - rangeX, center.x + rangeX),
    y: clampValue(camera.y, center.y - rangeY, center.y + rangeY),
    zoom
  };
}

export function toContentPoint(layout: ViewportLayout, camera: Camera, viewPoint: Point): Point {
  "worklet";
  const scale = getScale(layout, camera);
  return {
    x: camera.x + (viewPoint.x - layout.viewSize.width / 2) / scale,
    y: camera.y + (viewPoint.y - layout.viewSize.height / 2) / scale
  };
}

export function toViewPoint(layout: ViewportLayout, camera: Camera, contentPoint: Point): Point {
  "worklet";
  const scale = getScale(layout, camera);
  return {
    x: layout.viewSize.width / 2 + (contentPoint.x - camera.x) * scale,
    y: layout.viewSize.height / 2 + (contentPoint.y - camera.y) * scale
  };
}

/** A fitted camera stays fitted in the new `viewSize`. A zoomed one keeps its center and its scale. */
export function resizeCamera(layout: ViewportLayout, camera: Camera, viewSize: Size): Camera {
  "worklet";
  const newLayout = { ...layout, viewSize };
  const zoom = camera.zoom === 1 ? 1 : getScale(layout, camera) / getFitScale(newLayout);
  return clampCamera(newLayout, { ...camera, zoom });
}

/** Moves the content by `translation`, in points. */
export function panCamera(layout: ViewportLayout, camera: Camera, translation: Point): Camera {
  "worklet";
  const scale = getScale(layout, camera);
  return clampCamera(layout, {
    x: camera.x - translation.x / scale,
    y: camera.y - translation.y / scale,
    zoom: camera.zoom
  });
}

/** Multiplies the zoom by `factor` and keeps the content under `focalPoint`, a view point, in place. */
export function zoomCamera(
  layout: ViewportLayout,
  camera: Camera,
  factor: number,
  focalPoint: Point
): Camera {
  "worklet";
  const zoom = clampZoom(layout, camera.zoom * factor);
  const anchor = toContentPoint(layout, camera, focalPoint);
  return clampCamera(layout, {
    x: anchor.x + ((camera.x - anchor.x) * camera.zoom) / zoom,
    y: anchor.y + ((camera.y - anchor.y) * camera.zoom) / zoom,
    zoom
  });
}
