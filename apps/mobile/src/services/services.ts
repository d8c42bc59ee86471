import { createContext, use } from "react";

import type { ServerConnection } from "@/api/serverFeed";

import type { AlertServices } from "./alerts/alertServices";
import type { BoardServices } from "./board/boardServices";
import type { CardServices } from "./cards/cardServices";
import type { FileService } from "./files/fileService";
import type { NetworkMonitor } from "./network/networkMonitor";

/** Everything outside the app's own process. An entry file chooses the implementations. */
export interface Services extends ServerConnection {
  apiUrl: string;
  network: NetworkMonitor;
  files: FileService;
  alerts: AlertServices;
  cards: CardServices;
  board: BoardServices;
}

export const ServicesContext = createContext<Services | null>(null);

export function useServices(): Services {
  const services = use(ServicesContext);
  if (!services) throw new Error("useServices requires a ServicesContext provider");
  return services;
}
