import type { z } from "zod";

import type { EventFeed, FeedListener, FeedResponse } from "./eventFeed";
import { type HttpClient, sendRequest } from "./httpClient";
import type { RealtimeSocket } from "./realtimeSocket";
import {
  announcementSchema,
  eventListSchema,
  pitMapSchema,
  scheduleSchema,
  statusMessageSchema,
  teamListSchema
} from "./responseSchemas";
import type { EventList } from "./types";

export interface ServerConnection {
  httpClient: HttpClient;
  connectSocket: () => RealtimeSocket;
}

type RequestOptions = {
  signal: AbortSignal;
  headers: Record<string, string | null>;
};

const NOT_MODIFIED = 304;

/** A body that fails `schema`, such as a Wi-Fi sign-in page, rejects like any other failed request. */
async function fetchResource<Body>(
  schema: z.ZodType<Body>,
  etag: string | null,
  send: (options: RequestOptions) => Promise<{ data?: unknown; response: Response }>
): Promise<FeedResponse<Body>> {
  const { data, response } = await sendRequest((signal) =>
    send({ signal, headers: { "If-None-Match": etag } })
  );
  const dataAsOf = response.headers.get("X-Data-As-Of");
  return {
    body: response.status === NOT_MODIFIED ? undefined : schema.parse(data),
    etag: response.headers.get("ETag"),
    dataAsOfMs: dataAsOf === null ? null : Date.parse(dataAsOf)
  };
}

export function fetchEvents(httpClient: HttpClient, etag: string | null): Promise<FeedResponse<EventList>> {
  return fetchResource(eventListSchema, etag, (options) => httpClient.GET("/events", options));
}

function subscribeToEvent(socket: RealtimeSocket, eventKey: string, listener: FeedListener): () => void {
  socket.on("connect", () => {
    socket.emit("subscribe", { eventKey });
    listener.onConnect();
  });
  socket.on("status", (payload) => {
    const message = statusMessageSchema.safeParse(payload).data;
    if (message?.eventKey === eventKey) listener.onStatus(message);
  });
  socket.on("announcement", (payload) => {
    const announcement = announcementSchema.safeParse(payload).data;
    if (announcement?.eventKey === eventKey) listener.onAnnouncement(announcement);
  });
  return () => socket.disconnect();
}

export function createServerFeed({ httpClient, connectSocket }: ServerConnection, key: string): EventFeed {
  const params = { path: { key } };
  return {
    fetchSchedule: (etag) =>
      fetchResource(scheduleSchema, etag, (options) =>
        httpClient.GET("/events/{key}/schedule", { params, ...options })
      ),
    fetchTeams: (etag) =>
      fetchResource(teamListSchema, etag, (options) =>
        httpClient.GET("/events/{key}/teams", { params, ...options })
      ),
    fetchPitMap: (etag) =>
      fetchResource(pitMapSchema, etag, (options) =>
        httpClient.GET("/events/{key}/pit-map", { params, ...options })
      ),
    subscribe: (listener) => subscribeToEvent(connectSocket(), key, listener)
  };
}
