import { useRef, useState } from "react";
import { PixelRatio } from "react-native";
import { useAnimatedReaction } from "react-native-reanimated";
import { scheduleOnRN } from "react-native-worklets";

import { isNearRenderedEdge } from "@/utilities/viewport/renderRegion";
import { type Camera, getFitCamera } from "@/utilities/viewport/viewport";

import type { Viewport } from "./useViewport";

const DEBOUNCE_MS = 100;

/** The camera as React state. It updates when the camera stops, or nears the edge of the rendered region. */
export function useRenderedCamera({ layout, camera }: Viewport): Camera {
  const [renderedCamera, setRenderedCamera] = useState(() => getFitCamera(layout.contentBounds));
  const requestedCamera = useRef(renderedCamera);
  const debounceTimer = useRef<ReturnType<typeof setTimeout>>(undefined);

  function requestRender(target: Camera): void {
    requestedCamera.current = target;
    setRenderedCamera(target);
  }

  function handleCameraChange(target: Camera): void {
    clearTimeout(debounceTimer.current);
    if (isNearRenderedEdge(layout, target, requestedCamera.current, PixelRatio.get())) requestRender(target);
    else debounceTimer.current = setTimeout(() => requestRender(target), DEBOUNCE_MS);
  }

  useAnimatedReaction(
    () => camera.get(),
    (current, previous) => {
      if (current !== previous) scheduleOnRN(handleCameraChange, current);
    }
  );

  return renderedCamera;
}
