import { createServerConnection } from "@/services/createServerConnection";
import { deviceNetworkMonitor } from "@/services/network/deviceNetworkMonitor";
import type { Services } from "@/services/services";

import { createAlertStandIns } from "./alertStandIns";
import { createBoardStandIns } from "./boardStandIns";
import { browserFileService } from "./browserFileService";
import { createCardStandIns } from "./cardStandIns";

/** The real server, with stand-ins for what only a phone has. */
export function createBrowserServices(apiUrl: string): Services {
  return {
    apiUrl,
    ...createServerConnection(apiUrl),
    network: deviceNetworkMonitor,
    files: browserFileService,
    alerts: createAlertStandIns(),
    cards: createCardStandIns(),
    board: createBoardStandIns()
  };
}
