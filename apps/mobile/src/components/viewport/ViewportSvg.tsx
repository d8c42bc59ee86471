import { createContext, type ReactNode, useMemo } from "react";
import { PixelRatio, StyleSheet, View } from "react-native";
import Animated, { useAnimatedStyle } from "react-native-reanimated";
import Svg from "react-native-svg";

import { useRenderedCamera } from "@/hooks/viewport/useRenderedCamera";
import type { Viewport } from "@/hooks/viewport/useViewport";
import { getRenderRegion } from "@/utilities/viewport/renderRegion";
import { type Bounds, getScale, toViewPoint } from "@/utilities/viewport/viewport";

/** The rasterized part of the content. A child with many elements can leave out those beyond it. */
export const RenderRegionContext = createContext<Bounds | null>(null);

interface ViewportSvgProps {
  viewport: Viewport;
  /** SVG elements in content units. Whatever lies outside the content's bounds is clipped. */
  children: ReactNode;
}

/**
 * A zoomable SVG layer. Its parent takes `viewport.onLayout`, the gestures and `overflow: "hidden"`.
 *
 * react-native-svg rasterizes on the CPU into a bitmap of its view's size. An animated group would therefore
 * redraw every element in each frame, and a scaled view would blur. Instead the UI thread moves the existing
 * bitmap, and the visible region is rasterized again, at the screen's resolution, for `useRenderedCamera`.
 * Any change to a child redraws the whole layer, so put elements that animate in a layer of their own.
 */
export function ViewportSvg({ viewport, children }: ViewportSvgProps): ReactNode {
  const { layout, camera } = viewport;
  const renderedCamera = useRenderedCamera(viewport);
  const renderedScale = getScale(layout, renderedCamera);
  const region = useMemo(
    () => getRenderRegion(layout, renderedCamera, PixelRatio.get()),
    [layout, renderedCamera]
  );
  // Svg truncates its size to whole points.
  const width = Math.ceil(region.width * renderedScale);
  const height = Math.ceil(region.height * renderedScale);

  const contentToView = useAnimatedStyle(() => {
    const origin = toViewPoint(layout, camera.get(), { x: 0, y: 0 });
    const scale = getScale(layout, camera.get());
    return { transform: [{ translateX: origin.x }, { translateY: origin.y }, { scale }] };
  });
  // This transform and the viewBox change in the same commit, so a new bitmap never appears displaced.
  const bitmapToContent = {
    transform: [{ translateX: region.x }, { translateY: region.y }, { scale: 1 / renderedScale }]
  };

  return (
    <Animated.View aria-hidden style={[styles.layer, layout.viewSize, contentToView]}>
      <View style={[styles.layer, bitmapToContent]}>
        <Svg
          width={width}
          height={height}
          viewBox={[region.x, region.y, width / renderedScale, height / renderedScale].join(" ")}
        >
          <RenderRegionContext value={region}>{children}</RenderRegionContext>
        </Svg>
      </View>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  layer: { position: "absolute", top: 0, left: 0, transformOrigin: "0 0", pointerEvents: "none" }
});
