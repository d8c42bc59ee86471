import type { CardServices } from "./cardServices";

export function createDeviceCardServices(): CardServices {
  return {};
}
