import {
  type ComposedGesture,
  useCompetingGestures,
  useExclusiveGestures,
  useSimultaneousGestures,
  useTapGesture
} from "react-native-gesture-handler";
import { scheduleOnRN } from "react-native-worklets";

import type { Viewport } from "@/hooks/viewport/useViewport";
import { useViewportGestures } from "@/hooks/viewport/useViewportGestures";
import {
  getFitCamera,
  getScale,
  type Point,
  toContentPoint,
  zoomCamera
} from "@/utilities/viewport/viewport";

const DOUBLE_TAP_ZOOM_FACTOR = 2.5;
/** A single tap waits this long for a second one. */
const DOUBLE_TAP_DELAY_MS = 220;
/** In points: how far a tap may move, and how far it may miss a pit. */
const TAP_TOLERANCE = 16;

/** `onTap` receives the point and the tolerance in map units. A double tap at the zoom limit fits the map. */
export function useMapGestures(
  viewport: Viewport,
  onTap: (point: Point, tolerance: number) => void
): ComposedGesture {
  const { layout, camera, moveCamera } = viewport;
  const { pan, pinch } = useViewportGestures(viewport);

  const doubleTap = useTapGesture({
    numberOfTaps: 2,
    maxDistance: 2 * TAP_TOLERANCE,
    maxDelay: DOUBLE_TAP_DELAY_MS,
    onActivate: ({ x, y }) => {
      const target = zoomCamera(layout, camera.get(), DOUBLE_TAP_ZOOM_FACTOR, { x, y });
      const isAtLimit = target.zoom < camera.get().zoom * 1.01;
      moveCamera(isAtLimit ? getFitCamera(layout.contentBounds) : target);
    }
  });

  const tap = useTapGesture({
    testID: "pit-map-tap",
    maxDistance: TAP_TOLERANCE,
    onActivate: ({ x, y }) => {
      const tolerance = TAP_TOLERANCE / getScale(layout, camera.get());
      scheduleOnRN(onTap, toContentPoint(layout, camera.get(), { x, y }), tolerance);
    }
  });

  return useCompetingGestures(useSimultaneousGestures(pan, pinch), useExclusiveGestures(doubleTap, tap));
}
