import { getRenderRegion, isNearRenderedEdge, MAX_BITMAP_SIDE_PX } from "@/utilities/viewport/renderRegion";
import {
  FULL_PAN_ZOOM,
  getFitCamera,
  getScale,
  panCamera,
  resizeCamera,
  toContentPoint,
  toViewPoint,
  zoomCamera
} from "@/utilities/viewport/viewport";

const LAYOUT = {
  viewSize: { width: 400, height: 600 },
  contentBounds: { x: 100, y: 100, width: 2000, height: 1000 },
  maxScale: 2
};
const FIT_CAMERA = getFitCamera(LAYOUT.contentBounds);
const ZOOMED_CAMERA = { ...FIT_CAMERA, zoom: 5 };
const VIEW_CENTER = { x: 200, y: 300 };

test("the fitted content spans the view's limiting side and is centered on the other", () => {
  expect(toViewPoint(LAYOUT, FIT_CAMERA, { x: 100, y: 100 })).toEqual({ x: 0, y: 200 });
  expect(toViewPoint(LAYOUT, FIT_CAMERA, { x: 2100, y: 1100 })).toEqual({ x: 400, y: 400 });
});

test("toContentPoint is the inverse of toViewPoint", () => {
  const viewPoint = toViewPoint(LAYOUT, ZOOMED_CAMERA, { x: 321, y: 654 });

  expect(toContentPoint(LAYOUT, ZOOMED_CAMERA, viewPoint)).toEqual({ x: 321, y: 654 });
});

test.each([1.01, 1.5, 4, 100])("zooming by %s keeps the content under the focal point", (factor) => {
  const focalPoint = { x: 10, y: 390 };
  const { x, y } = toContentPoint(LAYOUT, FIT_CAMERA, focalPoint);

  const camera = zoomCamera(LAYOUT, FIT_CAMERA, factor, focalPoint);

  expect(toContentPoint(LAYOUT, camera, focalPoint)).toEqual({ x: expect.closeTo(x), y: expect.closeTo(y) });
});

test("zooming in stops at maxScale", () => {
  expect(getScale(LAYOUT, zoomCamera(LAYOUT, FIT_CAMERA, 100, VIEW_CENTER))).toBe(2);
});

test("zooming out stops at the fitted camera", () => {
  expect(zoomCamera(LAYOUT, { x: 150, y: 900, zoom: 5 }, 0.01, { x: 0, y: 0 })).toEqual(FIT_CAMERA);
});

test("panning moves the content with the finger", () => {
  const camera = panCamera(LAYOUT, ZOOMED_CAMERA, { x: 30, y: -40 });

  expect(toViewPoint(LAYOUT, camera, ZOOMED_CAMERA)).toEqual({ x: 230, y: 260 });
});

test("fitted content does not pan", () => {
  expect(panCamera(LAYOUT, FIT_CAMERA, { x: 300, y: 300 })).toEqual(FIT_CAMERA);
});

test("panning stops when the content's corner reaches the view's center", () => {
  const camera = panCamera(LAYOUT, { ...FIT_CAMERA, zoom: FULL_PAN_ZOOM }, { x: 9000, y: 9000 });

  expect(toViewPoint(LAYOUT, camera, LAYOUT.contentBounds)).toEqual(VIEW_CENTER);
});

test("a fitted camera stays fitted when the view is resized", () => {
  expect(resizeCamera(LAYOUT, FIT_CAMERA, { width: 200, height: 600 })).toEqual(FIT_CAMERA);
});

test("a zoomed camera keeps its scale when the view is resized", () => {
  const viewSize = { width: 800, height: 600 };

  const camera = resizeCamera(LAYOUT, ZOOMED_CAMERA, viewSize);

  expect(getScale({ ...LAYOUT, viewSize }, camera)).toBe(getScale(LAYOUT, ZOOMED_CAMERA));
});

test("the bitmap of a large tablet does not exceed MAX_BITMAP_SIDE_PX", () => {
  const layout = { ...LAYOUT, viewSize: { width: 1480, height: 920 } };

  const { width } = getRenderRegion(layout, ZOOMED_CAMERA, 2);

  expect(width * getScale(layout, ZOOMED_CAMERA) * 2).toBeCloseTo(MAX_BITMAP_SIDE_PX);
});

test("fitted content is rendered without overscan", () => {
  expect(getRenderRegion(LAYOUT, FIT_CAMERA, 3)).toEqual(LAYOUT.contentBounds);
});

test("a pan within the overscan needs no new bitmap", () => {
  const camera = panCamera(LAYOUT, ZOOMED_CAMERA, { x: 60, y: 0 });

  expect(isNearRenderedEdge(LAYOUT, camera, ZOOMED_CAMERA, 3)).toBe(false);
});

test("a pan needs a new bitmap before the overscan is used up", () => {
  const camera = panCamera(LAYOUT, ZOOMED_CAMERA, { x: 120, y: 0 });

  expect(isNearRenderedEdge(LAYOUT, camera, ZOOMED_CAMERA, 3)).toBe(true);
});
