import type { BrowserContext, Route } from "@playwright/test";

import { getServiceUrl } from "./service-urls";

/** Cuts and restores the app's connection. The preview itself always loads, as an installed app does. */
export class Network {
  constructor(private readonly context: BrowserContext) {}

  /** The device reports no network, and every request and socket fails. */
  async enableAirplaneMode(): Promise<void> {
    // `route.fetch` runs outside the browser, so the offline emulation does not affect it.
    await this.context.route(`${getServiceUrl("preview")}/**`, async (route) => {
      await route.fulfill({ response: await route.fetch() });
    });
    // Chromium does not count a page served that way as local, and would block the API after `restore`.
    await this.context.grantPermissions(["local-network-access"], { origin: getServiceUrl("preview") });
    await this.context.setOffline(true);
  }

  /** The device reports a network, but HTTP requests to the API fail. */
  async failApiRequests(pathGlob = "/**"): Promise<void> {
    await this.routeApi(pathGlob, (route) => route.abort("connectionrefused"));
  }

  /** HTTP requests to the API get no answer, which holds a screen in its loading state. */
  async stallApiRequests(pathGlob = "/**"): Promise<void> {
    await this.routeApi(pathGlob, () => undefined);
  }

  /** Answers API requests with `json`, for a state that the stand-in cannot produce. */
  async stubApiResponse(pathGlob: string, json: unknown, status = 200): Promise<void> {
    await this.routeApi(pathGlob, (route) => route.fulfill({ json, status }));
  }

  /** Refuses sockets for the rest of the test, so that the app relies on polling. Call before `openApp`. */
  async refuseSockets(): Promise<void> {
    await this.context.routeWebSocket(/\/socket\.io\//, (socket) => socket.close());
  }

  async restore(): Promise<void> {
    await this.context.setOffline(false);
    await this.context.unrouteAll({ behavior: "ignoreErrors" });
  }

  private async routeApi(pathGlob: string, handleRoute: (route: Route) => unknown): Promise<void> {
    await this.context.route(`${getServiceUrl("api")}${pathGlob}`, handleRoute);
  }
}
