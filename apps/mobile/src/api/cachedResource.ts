import type { QueryClient } from "@tanstack/react-query";
import { z } from "zod";

import type { StoredFormat, VersionedStorage } from "@/storage/versionedStorage";

import type { FeedResponse } from "./eventFeed";

/** It must leave a body that already includes its change as it is. */
type Patch<Body> = (body: Body) => Body;

export interface CacheEntry<Body> {
  body: Body;
  etag: string | null;
  /** The device's time of the last good response. */
  fetchedAtMs: number;
  dataAsOfMs: number | null;
  /** The consecutive failed requests since the last good response. It is not stored. */
  failures?: { count: number; lastError: unknown };
  /** The patches that `body` has received since the last good response. They are not stored. */
  patches?: Patch<Body>[];
}

/** A server resource that TanStack Query holds and the device stores without expiry. */
export interface CachedResource<Body> {
  /** The query key and the storage key. */
  key: string;
  format: StoredFormat<CacheEntry<Body>>;
  /** Null for the demo, which stores nothing. */
  storage: VersionedStorage | null;
  fetch: (etag: string | null) => Promise<FeedResponse<Body>>;
  /** A received body for which this returns true is ignored. */
  isOutdated?: (received: Body, cached: Body) => boolean;
}

export function createCacheFormat<Body>(bodySchema: z.ZodType<Body>): StoredFormat<CacheEntry<Body>> {
  const schema = z.object({
    body: bodySchema,
    etag: z.string().nullable(),
    fetchedAtMs: z.number(),
    dataAsOfMs: z.number().nullable()
  });
  return { version: 1, schema };
}

function getEntry<Body>(client: QueryClient, resource: CachedResource<Body>): CacheEntry<Body> | undefined {
  return client.getQueryData([resource.key]);
}

function mergeResponse<Body>(
  resource: CachedResource<Body>,
  cached: CacheEntry<Body> | undefined,
  { body: received, etag, dataAsOfMs }: FeedResponse<Body>
): CacheEntry<Body> {
  const fetchedAtMs = Date.now();
  // A slow response can predate a socket message and still be much newer than the rest of the cached body.
  const patches = cached?.patches ?? [];
  const body = received && patches.reduce<Body>((result, patchBody) => patchBody(result), received);
  if (body !== undefined && !(cached && resource.isOutdated?.(body, cached.body))) {
    return { body, etag, fetchedAtMs, dataAsOfMs };
  }
  if (!cached) throw new Error(`Received HTTP 304 for ${resource.key}, which has no cached copy`);
  return { body: cached.body, etag: cached.etag, fetchedAtMs, dataAsOfMs };
}

function recordFailure<Body>(client: QueryClient, resource: CachedResource<Body>, lastError: unknown): void {
  const cached = getEntry(client, resource);
  if (!cached) return;
  const count = (cached.failures?.count ?? 0) + 1;
  client.setQueryData([resource.key], { ...cached, failures: { count, lastError } });
}

function storeEntry<Body>(resource: CachedResource<Body>, entry: CacheEntry<Body>): void {
  void resource.storage?.write(resource.key, resource.format, {
    ...entry,
    failures: undefined,
    patches: undefined
  });
}

/** The query function: publishes the stored copy first, then revalidates it by ETag. */
export async function fetchCacheEntry<Body>(
  client: QueryClient,
  resource: CachedResource<Body>
): Promise<CacheEntry<Body>> {
  if (!getEntry(client, resource)) {
    client.setQueryData([resource.key], await resource.storage?.read(resource.key, resource.format));
  }
  const response = await resource.fetch(getEntry(client, resource)?.etag ?? null).catch((error: unknown) => {
    recordFailure(client, resource, error);
    throw error;
  });
  // The entry is read again because a socket message may have patched it during the request.
  const entry = mergeResponse(resource, getEntry(client, resource), response);
  storeEntry(resource, entry);
  return entry;
}

/** Changes the cached body and keeps its ETag, so that the next poll brings the complete new body. */
export function patchCachedBody<Body>(
  client: QueryClient,
  resource: CachedResource<Body>,
  patchBody: Patch<Body>
): void {
  const cached = getEntry(client, resource);
  if (!cached) return;
  const entry = { ...cached, body: patchBody(cached.body), patches: [...(cached.patches ?? []), patchBody] };
  client.setQueryData([resource.key], entry);
  storeEntry(resource, entry);
}
