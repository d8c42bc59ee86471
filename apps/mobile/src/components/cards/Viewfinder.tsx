import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import Svg, { Path } from "react-native-svg";

import { COLORS } from "@/theme/colors";
import { RADIUS } from "@/theme/tokens";

const CORNERS_PATH =
  "M1 17V7a6 6 0 0 1 6-6h10M83 1h10a6 6 0 0 1 6 6v10M99 83v10a6 6 0 0 1-6 6H83M17 99H7a6 6 0 0 1-6-6V83";

/** Frames the camera. A picture is behind the corners, so they keep the dark theme's colors. */
export function Viewfinder({ children }: { children: ReactNode }): ReactNode {
  return (
    <View style={styles.frame}>
      {children}
      <View aria-hidden style={styles.overlay}>
        <Svg width="100%" height="100%" viewBox="-18 -18 136 136">
          <Path
            d={CORNERS_PATH}
            fill="none"
            stroke={COLORS.dark.accentFill}
            strokeWidth={1.5}
            strokeLinecap="round"
          />
        </Svg>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1, borderRadius: RADIUS.lg, backgroundColor: COLORS.dark.sunken, overflow: "hidden" },
  overlay: { position: "absolute", inset: 0, pointerEvents: "none" }
});
