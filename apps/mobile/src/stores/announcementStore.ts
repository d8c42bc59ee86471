import { z } from "zod";

import { createPersistedStore } from "@/storage/createPersistedStore";

const readAnnouncementsSchema = z.object({ cacheKey: z.string().nullable(), ids: z.array(z.string()) });
const NO_IDS: string[] = [];

const store = createPersistedStore(
  "readAnnouncements",
  { version: 1, schema: readAnnouncementsSchema },
  { cacheKey: null, ids: NO_IDS }
);

export const loadReadAnnouncements = store.loadState;

export function useReadAnnouncementIds(cacheKey: string | undefined): string[] {
  return store.useStore((state) => (state.cacheKey === cacheKey ? state.ids : NO_IDS));
}

export function setReadAnnouncementIds(cacheKey: string, ids: string[]): void {
  store.updateState({ cacheKey, ids });
}
