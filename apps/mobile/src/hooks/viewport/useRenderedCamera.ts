import { useRef, useState } from "react";
import { PixelRatio } from "react-native";
import { useAnimatedReaction } from "react-native-reanimated";
import { scheduleOnRN } from "react-native-worklets";
import { shallow as isShallowEqual } from "zustand/shallow";

import { isNearRenderedEdge } from "@/utilities/viewport/renderRegion";
import { type Camera, getFitCamera } from "@/utilities/viewport/viewport";

import type { Viewport } from "./useViewport";

const DEBOUNCE_MS = 100;

/**
 * The camera to rasterize for, as React state. It updates when the camera stops or nears the edge of the
 * rendered region. During a zoom animation it becomes the target as soon as the target's region covers the
 * view, so that the content is sharp on arrival.
 */
export function useRenderedCamera({ layout, camera, zoomTarget }: Viewport): Camera {
  const [renderedCamera, setRenderedCamera] = useState(() => getFitCamera(layout.contentBounds));
  const requestedCamera = useRef(renderedCamera);
  const debounceTimer = useRef<ReturnType<typeof setTimeout>>(undefined);

  function requestRender(value: Camera): void {
    requestedCamera.current = value;
    setRenderedCamera(value);
  }

  function handleCameraChange(current: Camera, target: Camera | null): void {
    clearTimeout(debounceTimer.current);
    const requested = requestedCamera.current;
    const pixelRatio = PixelRatio.get();
    if (target && !isNearRenderedEdge(layout, current, target, pixelRatio)) {
      if (!isShallowEqual(target, requested)) requestRender(target);
    } else if (isNearRenderedEdge(layout, current, requested, pixelRatio)) {
      requestRender(current);
    } else {
      debounceTimer.current = setTimeout(() => requestRender(current), DEBOUNCE_MS);
    }
  }

  useAnimatedReaction(
    () => camera.get(),
    (current, previous) => {
      if (current !== previous) scheduleOnRN(handleCameraChange, current, zoomTarget.get());
    }
  );

  return renderedCamera;
}
