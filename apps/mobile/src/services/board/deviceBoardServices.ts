import type { BoardServices } from "./boardServices";

export function createDeviceBoardServices(): BoardServices {
  return {};
}
