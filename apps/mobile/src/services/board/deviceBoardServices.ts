import { Image } from "expo-image";
import { Base64 } from "js-base64";
import { Platform } from "react-native";

import type { BoardServices } from "./boardServices";

const TRIAL_DECODE_SIZE = { maxWidth: 64, maxHeight: 64 };

export function createDeviceBoardServices(): BoardServices {
  return {
    async capturePng(svg, sizePx) {
      // iOS always draws at the view's size, so a larger `size` would only add transparent margins.
      const size = Platform.OS === "ios" ? undefined : sizePx;
      return Base64.toUint8Array(await new Promise<string>((resolve) => svg.toDataURL(resolve, size)));
    },
    canDecodeImage: (uri) =>
      Image.loadAsync({ uri }, TRIAL_DECODE_SIZE).then(
        () => true,
        () => false
      )
  };
}
