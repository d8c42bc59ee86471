import { test as base, expect } from "@playwright/test";

import { Network } from "./network";
import { SourceEvent } from "./nexus/source-event";
import { captureVariants } from "./screenshots";
import { getServiceUrl } from "./service-urls";
import { buildStorageEntries, type StoredStateOptions } from "./stored-state";

interface OpenAppOptions extends StoredStateOptions {
  path?: string;
  /** The selected event: the test's `event` by default, and none when null. */
  event?: SourceEvent | null;
}

interface Fixtures {
  apiUrl: string;
  createEvent: () => Promise<SourceEvent>;
  event: SourceEvent;
  network: Network;
  /** Replaces the app's storage and launches the app. `page.reload()` relaunches it with its storage. */
  openApp: (options?: OpenAppOptions) => Promise<void>;
  captureScreenshots: (name: string) => Promise<void>;
  browserGuard: undefined;
}

function isForeignUrl(url: string): boolean {
  const ownHosts = [getServiceUrl("api"), getServiceUrl("preview")].map((ownUrl) => new URL(ownUrl).host);
  return /^(http|ws)/.test(url) && !ownHosts.includes(new URL(url).host);
}

export const test = base.extend<Fixtures>({
  baseURL: async ({}, provide) => {
    await provide(getServiceUrl("preview"));
  },

  apiUrl: async ({}, provide) => {
    await provide(getServiceUrl("api"));
  },

  createEvent: async ({ request }, provide) => {
    const events: SourceEvent[] = [];
    await provide(async () => {
      const event = await SourceEvent.reserve(request);
      events.push(event);
      return event;
    });
    await Promise.all(events.map((event) => event.release()));
  },

  event: async ({ createEvent }, provide) => {
    await provide(await createEvent());
  },

  network: async ({ context }, provide) => {
    const network = new Network(context);
    await provide(network);
    await network.restore();
  },

  openApp: async ({ context, event: testEvent, page }, provide) => {
    await provide(async ({ path = "/", event = testEvent, ...storedState } = {}) => {
      const localStorage = buildStorageEntries(event?.listing ?? null, storedState);
      await context.setStorageState({
        cookies: [],
        origins: [{ origin: getServiceUrl("preview"), localStorage }]
      });
      await page.goto(path);
    });
  },

  captureScreenshots: async ({ page }, provide) => {
    await provide((name) => captureVariants(page, name));
  },

  browserGuard: [
    async ({ context, page }, provide) => {
      const pageErrors: Error[] = [];
      const requestedUrls: string[] = [];
      context.on("weberror", (webError) => pageErrors.push(webError.error()));
      context.on("request", (request) => requestedUrls.push(request.url()));
      page.on("websocket", (socket) => requestedUrls.push(socket.url()));
      await provide(undefined);
      expect(pageErrors, "uncaught errors in the page").toEqual([]);
      expect(requestedUrls.filter(isForeignUrl), "requests to other hosts").toEqual([]);
    },
    { auto: true }
  ]
});
