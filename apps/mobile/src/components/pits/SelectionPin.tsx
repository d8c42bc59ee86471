import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import Animated, { useAnimatedStyle } from "react-native-reanimated";
import Svg, { Circle, Path } from "react-native-svg";

import type { Viewport } from "@/hooks/viewport/useViewport";
import { useColors } from "@/theme/theme";
import { getRotatedSize, type MapPit } from "@/utilities/pits/mapGeometry";
import { toViewPoint } from "@/utilities/viewport/viewport";

const PIN_SIZE = { width: 20, height: 25 };
/** From the pit's center to the pin's tip, as a fraction of the pit's height. */
const PIN_OFFSET = 0.32;
const PIN_PATH = "M12 29C6 22 2 17 2 11.5a10 10 0 0 1 20 0C22 17 18 22 12 29Z";

/** Points at the top of `pit`. Its size is constant, so that it can be found at any zoom. */
export function SelectionPin({ viewport, pit }: { viewport: Viewport; pit: MapPit }): ReactNode {
  const colors = useColors();
  const { layout, camera } = viewport;
  const anchor = { x: pit.x, y: pit.y - getRotatedSize(pit).height * PIN_OFFSET };
  const position = useAnimatedStyle(() => {
    const { x, y } = toViewPoint(layout, camera.get(), anchor);
    return { transform: [{ translateX: x }, { translateY: y }] };
  });
  return (
    <Animated.View testID="selection-pin" aria-hidden style={[styles.pin, position]}>
      <Svg {...PIN_SIZE} viewBox="0 0 24 30">
        <Path d={PIN_PATH} fill={colors.text} stroke={colors.sunken} strokeWidth={2} />
        <Circle cx={12} cy={11.5} r={3.5} fill={colors.sunken} />
      </Svg>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  pin: { position: "absolute", left: -PIN_SIZE.width / 2, top: -PIN_SIZE.height, pointerEvents: "none" }
});
