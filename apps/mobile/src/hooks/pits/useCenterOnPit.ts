import { useEffect, useEffectEvent } from "react";

import type { Viewport } from "@/hooks/viewport/useViewport";
import type { MapPit } from "@/utilities/pits/mapGeometry";
import { FULL_PAN_ZOOM, getFitScale } from "@/utilities/viewport/viewport";

import type { TeamSelection } from "./usePitFinder";

/** In points. At this size the pit's neighbors are visible and legible too. */
const CENTERED_PIT_SIZE = 72;

/** Centers `pit` for each new `selection`, and again if the pit moves or the view is resized. It never zooms out. */
export function useCenterOnPit(
  viewport: Viewport,
  selection: TeamSelection | undefined,
  pit: MapPit | undefined
): void {
  const centerPit = useEffectEvent(() => {
    if (!pit) return;
    const legibleZoom = CENTERED_PIT_SIZE / Math.max(pit.width, pit.height) / getFitScale(viewport.layout);
    const zoom = Math.max(legibleZoom, FULL_PAN_ZOOM, viewport.camera.get().zoom);
    viewport.moveCamera({ x: pit.x, y: pit.y, zoom });
  });

  useEffect(() => {
    if (viewport.isMeasured) centerPit();
  }, [viewport.isMeasured, viewport.layout, selection, pit?.x, pit?.y]);
}
