import { createHttpClient } from "@/api/httpClient";
import { connectRealtimeSocket } from "@/api/realtimeSocket";
import type { ServerConnection } from "@/api/serverFeed";

export function createServerConnection(apiUrl: string): ServerConnection {
  return { httpClient: createHttpClient(apiUrl), connectSocket: () => connectRealtimeSocket(apiUrl) };
}
