import { deviceStorage, type VersionedStorage } from "@/storage/versionedStorage";

import { type CachedResource, createCacheFormat } from "./cachedResource";
import type { ActiveEvent } from "./eventFeed";
import type { HttpClient } from "./httpClient";
import { eventListSchema, pitMapSchema, scheduleSchema, teamListSchema } from "./responseSchemas";
import { fetchEvents } from "./serverFeed";
import type { EventList, PitMap, Schedule, TeamList } from "./types";

const EVENT_LIST_FORMAT = createCacheFormat(eventListSchema);
const SCHEDULE_FORMAT = createCacheFormat(scheduleSchema);
const TEAM_LIST_FORMAT = createCacheFormat(teamListSchema);
const PIT_MAP_FORMAT = createCacheFormat(pitMapSchema);

export interface EventResources {
  schedule: CachedResource<Schedule>;
  teams: CachedResource<TeamList>;
  pitMap: CachedResource<PitMap>;
}

export function createEventListResource(httpClient: HttpClient): CachedResource<EventList> {
  return {
    key: "events",
    format: EVENT_LIST_FORMAT,
    storage: deviceStorage,
    fetch: (etag) => fetchEvents(httpClient, etag)
  };
}

export function createEventResources(event: ActiveEvent, fileStorage: VersionedStorage): EventResources {
  const { cacheKey, feed, isDemo } = event;
  return {
    schedule: {
      key: `schedule.${cacheKey}`,
      format: SCHEDULE_FORMAT,
      storage: isDemo ? null : deviceStorage,
      fetch: feed.fetchSchedule,
      isOutdated: (received, cached) => received.version < cached.version
    },
    teams: {
      key: `teams.${cacheKey}`,
      format: TEAM_LIST_FORMAT,
      storage: isDemo ? null : deviceStorage,
      fetch: feed.fetchTeams
    },
    pitMap: {
      key: `pitMap.${cacheKey}`,
      format: PIT_MAP_FORMAT,
      storage: isDemo ? null : fileStorage,
      fetch: feed.fetchPitMap
    }
  };
}
