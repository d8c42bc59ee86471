import { useCallback, useMemo, useState } from "react";
import type { LayoutChangeEvent } from "react-native";
import { Easing, type SharedValue, useSharedValue, withTiming } from "react-native-reanimated";

import { useIsReducedMotion } from "@/stores/deviceStore";
import {
  type Bounds,
  type Camera,
  clampCamera,
  getFitCamera,
  resizeCamera,
  type Size,
  type ViewportLayout
} from "@/utilities/viewport/viewport";

/** Not zero, because the scale is a divisor. */
const UNMEASURED_SIZE: Size = { width: 1, height: 1 };
const CAMERA_ANIMATION = { duration: 320, easing: Easing.out(Easing.cubic) };

export interface Viewport {
  layout: ViewportLayout;
  isMeasured: boolean;
  camera: SharedValue<Camera>;
  /** The target of the last camera change if that was a `moveCamera` to another zoom, or else null. */
  zoomTarget: SharedValue<Camera | null>;
  /** Sets the camera without animation or clamping, as a gesture does. Callable on either thread. */
  setCamera: (value: Camera) => void;
  /** Animates to `target`, within the limits, or jumps there under reduced motion. Callable on either thread. */
  moveCamera: (target: Camera) => void;
  /** For the view that holds the `ViewportSvg` and receives the gestures. */
  onLayout: (event: LayoutChangeEvent) => void;
}

/**
 * A camera over `contentBounds`, which must keep its identity between renders. The camera starts fitted.
 * For different bounds, remount the caller with a `key`.
 */
export function useViewport(contentBounds: Bounds, maxScale: number): Viewport {
  const [viewSize, setViewSize] = useState(UNMEASURED_SIZE);
  const isReducedMotion = useIsReducedMotion();
  const camera = useSharedValue(getFitCamera(contentBounds));
  const zoomTarget = useSharedValue<Camera | null>(null);
  const layout = useMemo(() => ({ viewSize, contentBounds, maxScale }), [viewSize, contentBounds, maxScale]);

  const setCamera = useCallback(
    (value: Camera) => {
      "worklet";
      zoomTarget.set(null);
      camera.set(value);
    },
    [camera, zoomTarget]
  );

  const moveCamera = useCallback(
    (target: Camera) => {
      "worklet";
      const clampedTarget = clampCamera(layout, target);
      zoomTarget.set(clampedTarget.zoom === camera.get().zoom ? null : clampedTarget);
      camera.set(isReducedMotion ? clampedTarget : withTiming(clampedTarget, CAMERA_ANIMATION));
    },
    [camera, zoomTarget, layout, isReducedMotion]
  );

  function onLayout(event: LayoutChangeEvent): void {
    const { width, height } = event.nativeEvent.layout;
    // A hidden view reports a size of zero.
    if (width === 0 || height === 0) return;
    if (width === viewSize.width && height === viewSize.height) return;
    setCamera(resizeCamera(layout, camera.get(), { width, height }));
    setViewSize({ width, height });
  }

  const isMeasured = viewSize !== UNMEASURED_SIZE;
  return { layout, isMeasured, camera, zoomTarget, setCamera, moveCamera, onLayout };
}
