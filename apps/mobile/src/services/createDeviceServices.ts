import { createDeviceAlertServices } from "./alerts/deviceAlertServices";
import { createDeviceBoardServices } from "./board/deviceBoardServices";
import { createDeviceCardServices } from "./cards/deviceCardServices";
import { createServerConnection } from "./createServerConnection";
import { deviceFileService } from "./files/deviceFileService";
import { deviceNetworkMonitor } from "./network/deviceNetworkMonitor";
import type { Services } from "./services";

export function createDeviceServices(apiUrl: string): Services {
  return {
    apiUrl,
    ...createServerConnection(apiUrl),
    network: deviceNetworkMonitor,
    files: deviceFileService,
    alerts: createDeviceAlertServices(),
    cards: createDeviceCardServices(),
    board: createDeviceBoardServices()
  };
}
