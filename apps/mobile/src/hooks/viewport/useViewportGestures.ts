import {
  type PanGesture,
  type PinchGesture,
  usePanGesture,
  usePinchGesture
} from "react-native-gesture-handler";

import { useIsReducedMotion } from "@/stores/deviceStore";
import { panCamera, zoomCamera } from "@/utilities/viewport/viewport";

import type { Viewport } from "./useViewport";

/** A fling continues for the distance that its final velocity covers in this time. */
const FLING_SECONDS = 0.12;

interface ViewportGestures {
  pan: PanGesture;
  pinch: PinchGesture;
}

/** Compose the two with `useSimultaneousGestures`. */
export function useViewportGestures({ layout, camera, setCamera, moveCamera }: Viewport): ViewportGestures {
  const isReducedMotion = useIsReducedMotion();

  const pan = usePanGesture({
    testID: "viewport-pan",
    averageTouches: true,
    onUpdate: (event) => {
      setCamera(panCamera(layout, camera.get(), { x: event.changeX, y: event.changeY }));
    },
    onDeactivate: (event) => {
      if (isReducedMotion || event.canceled) return;
      const translation = { x: event.velocityX * FLING_SECONDS, y: event.velocityY * FLING_SECONDS };
      moveCamera(panCamera(layout, camera.get(), translation));
    }
  });

  const pinch = usePinchGesture({
    testID: "viewport-pinch",
    onUpdate: (event) => {
      setCamera(zoomCamera(layout, camera.get(), event.scaleChange, { x: event.focalX, y: event.focalY }));
    }
  });

  return { pan, pinch };
}
