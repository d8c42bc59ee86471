import type { AlertServices } from "./alertServices";

export function createDeviceAlertServices(): AlertServices {
  return {};
}
