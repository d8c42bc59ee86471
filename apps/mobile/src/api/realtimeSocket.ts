import { io } from "socket.io-client";

import { SECOND_MS } from "@/utilities/time/duration";

/** The part of a Socket.IO client that the app uses. */
export interface RealtimeSocket {
  on: (eventName: "connect" | "status" | "announcement", listener: (payload?: unknown) => void) => void;
  emit: (eventName: "subscribe", payload: { eventKey: string }) => void;
  disconnect: () => void;
}

export function connectRealtimeSocket(apiUrl: string): RealtimeSocket {
  return io(apiUrl, {
    transports: ["websocket"],
    forceNew: true,
    reconnectionDelay: SECOND_MS,
    reconnectionDelayMax: 30 * SECOND_MS
  });
}
