import type { EventClock } from "@/utilities/time/clock";

import type { Announcement, PitMap, Schedule, StatusMessage, TeamList } from "./types";

export interface FeedResponse<Body> {
  /** Undefined when the copy named by the request's ETag is still current. */
  body: Body | undefined;
  etag: string | null;
  /** When the server last heard from the queuing source, if the route reports that. */
  dataAsOfMs: number | null;
}

export interface FeedListener {
  /** Called on each connection, since messages sent before it are lost. */
  onConnect: () => void;
  onStatus: (message: StatusMessage) => void;
  onAnnouncement: (announcement: Announcement) => void;
}

/** The data of one event, from the server or from the demo. */
export interface EventFeed {
  fetchSchedule: (etag: string | null) => Promise<FeedResponse<Schedule>>;
  fetchTeams: (etag: string | null) => Promise<FeedResponse<TeamList>>;
  /** Rejects with a 404 ApiError when the event has no map. */
  fetchPitMap: (etag: string | null) => Promise<FeedResponse<PitMap>>;
  /** Returns the function that ends the subscription. */
  subscribe: (listener: FeedListener) => () => void;
}

export interface ActiveEvent {
  key: string;
  /** Identifies the event's data in memory. It equals `key`, except that each run of the demo has its own. */
  cacheKey: string;
  name: string;
  /** The year of the game that the event plays. */
  season: number;
  isDemo: boolean;
  clock: EventClock;
  feed: EventFeed;
}
