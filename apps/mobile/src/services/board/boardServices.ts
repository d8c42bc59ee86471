import type Svg from "react-native-svg";

import type { Size } from "@/utilities/viewport/viewport";

export interface BoardServices {
  /** Renders a mounted `svg` at `sizePx`, or on iOS at its size on the screen. */
  capturePng: (svg: Svg, sizePx: Size) => Promise<Uint8Array>;
  canDecodeImage: (uri: string) => Promise<boolean>;
}
