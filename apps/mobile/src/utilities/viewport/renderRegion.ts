import { type Bounds, type Camera, getScale, type ViewportLayout } from "./viewport";

/** Under the 4096 px texture limit of older Android GPUs after rounding, and under Android's 100 MB per bitmap. */
export const MAX_BITMAP_SIDE_PX = 4000;
/** What is rendered beyond the view, as a fraction of the view's length, for both sides together. */
const OVERSCAN = 0.7;

function getRegion(
  layout: ViewportLayout,
  camera: Camera,
  pixelRatio: number,
  overscanShare: number
): Bounds {
  const scale = getScale(layout, camera);
  const { viewSize, contentBounds } = layout;

  function getLength(viewLength: number): number {
    const overscanLength = Math.min(viewLength * OVERSCAN, MAX_BITMAP_SIDE_PX / pixelRatio - viewLength);
    return (viewLength + Math.max(0, overscanLength) * overscanShare) / scale;
  }

  const width = getLength(viewSize.width);
  const height = getLength(viewSize.height);
  const x = Math.max(camera.x - width / 2, contentBounds.x);
  const y = Math.max(camera.y - height / 2, contentBounds.y);
  return {
    x,
    y,
    width: Math.min(camera.x + width / 2, contentBounds.x + contentBounds.width) - x,
    height: Math.min(camera.y + height / 2, contentBounds.y + contentBounds.height) - y
  };
}

/** The part of the content to rasterize for `camera`: what is visible, with the overscan around it. */
export function getRenderRegion(layout: ViewportLayout, camera: Camera, pixelRatio: number): Bounds {
  return getRegion(layout, camera, pixelRatio, 1);
}

/** True once `camera` has used up most of the overscan of `renderedCamera`, so that an edge is about to show. */
export function isNearRenderedEdge(
  layout: ViewportLayout,
  camera: Camera,
  renderedCamera: Camera,
  pixelRatio: number
): boolean {
  const rendered = getRenderRegion(layout, renderedCamera, pixelRatio);
  const required = getRegion(layout, camera, pixelRatio, 0.25);
  const tolerance = 1 / getScale(layout, camera);
  return (
    required.x < rendered.x - tolerance ||
    required.y < rendered.y - tolerance ||
    required.x + required.width > rendered.x + rendered.width + tolerance ||
    required.y + required.height > rendered.y + rendered.height + tolerance
  );
}
