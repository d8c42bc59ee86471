import { noop, skipToken, useQuery, useQueryClient, type UseQueryResult } from "@tanstack/react-query";
import { useCallback, useEffect } from "react";

import { type CachedResource, type CacheEntry, fetchCacheEntry } from "@/api/cachedResource";
import { useHasNetwork, useIsForeground } from "@/stores/deviceStore";

/** Reads a resource without fetching it. The caller renders only when a field that it reads changes. */
export function useResourceEntry<Body, Selected>(
  resource: CachedResource<Body> | undefined,
  select: (entry: CacheEntry<Body>) => Selected
): UseQueryResult<Selected> {
  return useQuery({
    queryKey: [resource?.key],
    queryFn: resource ? ({ client }) => fetchCacheEntry(client, resource) : skipToken,
    enabled: false,
    select
  });
}

function selectBody<Body>(entry: CacheEntry<Body>): Body {
  return entry.body;
}

export function useResourceBody<Body>(resource: CachedResource<Body> | undefined): UseQueryResult<Body> {
  return useResourceEntry(resource, selectBody<Body>);
}

/** Returns a function that refreshes `resource`, or joins the refresh in progress. A failure goes to the query's `error`. */
export function useRefresh<Body>(resource: CachedResource<Body> | undefined): () => Promise<void> {
  const client = useQueryClient();
  return useCallback(async () => {
    if (!resource) return;
    await client
      .query({ queryKey: [resource.key], queryFn: () => fetchCacheEntry(client, resource), staleTime: 0 })
      .catch(noop);
  }, [client, resource]);
}

/** Refreshes at once and then every `intervalMs` in the foreground, and again when the network returns. */
export function usePolling<Body>(resource: CachedResource<Body> | undefined, intervalMs: number): void {
  const refreshResource = useRefresh(resource);
  const isForeground = useIsForeground();
  const hasNetwork = useHasNetwork();

  useEffect(() => {
    if (!isForeground) return;
    void refreshResource();
    const timer = setInterval(() => void refreshResource(), intervalMs);
    return () => clearInterval(timer);
  }, [refreshResource, intervalMs, isForeground, hasNetwork]);
}
