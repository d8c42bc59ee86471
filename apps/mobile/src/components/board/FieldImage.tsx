import { Image } from "expo-image";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import Animated, { useAnimatedStyle } from "react-native-reanimated";

import type { Viewport } from "@/hooks/viewport/useViewport";
import { useServices } from "@/services/services";
import type { FieldView } from "@/utilities/board/fieldView";
import { getFitScale, getScale } from "@/utilities/viewport/viewport";

import { FIELD_COLORS } from "./boardColors";
import { FLOOR_RADIUS } from "./FieldDrawing";

interface FieldImageProps {
  imageKey: string;
  fieldView: FieldView;
  viewport: Viewport;
}

/** The user's picture of the field. It follows the camera beneath the SVG layers. */
export function FieldImage({ imageKey, fieldView, viewport }: FieldImageProps): ReactNode {
  const { files } = useServices();
  const { layout, camera } = viewport;
  const fitScale = getFitScale(layout);
  const floorSize = {
    width: layout.contentBounds.width * fitScale,
    height: layout.contentBounds.height * fitScale,
    borderRadius: FLOOR_RADIUS * fitScale
  };
  const imageFrame = {
    width: fieldView.width * fitScale,
    height: fieldView.height * fitScale,
    transform: [{ rotate: `${fieldView.rotation}deg` }]
  };

  const cameraStyle = useAnimatedStyle(() => {
    const { x, y, zoom } = camera.get();
    const scale = getScale(layout, camera.get());
    return { transform: [{ translateX: -x * scale }, { translateY: -y * scale }, { scale: zoom }] };
  });

  return (
    <Animated.View aria-hidden style={[StyleSheet.absoluteFill, styles.centered, cameraStyle]}>
      <View style={[styles.centered, styles.floor, floorSize]}>
        <Image
          testID="field-image"
          source={{ uri: files.getUri(imageKey) }}
          contentFit="contain"
          style={imageFrame}
        />
      </View>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  centered: { alignItems: "center", justifyContent: "center", pointerEvents: "none" },
  floor: { backgroundColor: FIELD_COLORS.floor }
});
