import { Image } from "expo-image";
import { Base64 } from "js-base64";
import { PixelRatio, Platform } from "react-native";

import type { BoardServices } from "./boardServices";

const TRIAL_DECODE_SIZE = { maxWidth: 64, maxHeight: 64 };

export function createDeviceBoardServices(): BoardServices {
  return {
    async capturePng(svg, { width, height }) {
      // `toDataURL` takes points on iOS and pixels elsewhere.
      const unitPx = Platform.OS === "ios" ? PixelRatio.get() : 1;
      const size = { width: Math.round(width / unitPx), height: Math.round(height / unitPx) };
      return Base64.toUint8Array(await new Promise<string>((resolve) => svg.toDataURL(resolve, size)));
    },
    canDecodeImage: (uri) =>
      Image.loadAsync({ uri }, TRIAL_DECODE_SIZE).then(
        () => true,
        () => false
      )
  };
}
