import Maximize from "lucide-react-native/icons/maximize";
import Minus from "lucide-react-native/icons/minus";
import Plus from "lucide-react-native/icons/plus";
import type { ReactNode } from "react";

import { IconButton } from "@/components/common/IconButton";
import type { Viewport } from "@/hooks/viewport/useViewport";
import { getFitCamera } from "@/utilities/viewport/viewport";

const ZOOM_FACTOR = 1.7;

export function ZoomButtons({ viewport }: { viewport: Viewport }): ReactNode {
  const { layout, camera, moveCamera } = viewport;

  function multiplyZoom(factor: number): void {
    const current = camera.get();
    moveCamera({ ...current, zoom: current.zoom * factor });
  }

  return (
    <>
      <IconButton
        icon={Minus}
        label="Zoom out"
        shape="square"
        onPress={() => multiplyZoom(1 / ZOOM_FACTOR)}
      />
      <IconButton icon={Plus} label="Zoom in" shape="square" onPress={() => multiplyZoom(ZOOM_FACTOR)} />
      <IconButton
        icon={Maximize}
        label="Fit the map"
        shape="square"
        onPress={() => moveCamera(getFitCamera(layout.contentBounds))}
      />
    </>
  );
}
