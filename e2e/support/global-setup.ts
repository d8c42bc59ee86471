import { once } from "node:events";
import { createServer, type Server } from "node:http";
import type { AddressInfo } from "node:net";
import path from "node:path";

import sirv from "sirv";

import { DEV_PROJECT_DIRECTORY } from "../../scripts/paths";
import { runExpo } from "../../scripts/run-expo";
import { startApiServer } from "./api-server";
import { createNexusStandIn } from "./nexus/stand-in";
import { setServiceUrl } from "./service-urls";

/** Listens on a free loopback port, without keeping the process alive, and returns the URL. */
async function listenOnFreePort(server: Server): Promise<string> {
  await once(server.listen(0, "127.0.0.1").unref(), "listening");
  return `http://127.0.0.1:${(server.address() as AddressInfo).port}`;
}

async function findFreeUrl(): Promise<string> {
  const server = createServer();
  const url = await listenOnFreePort(server);
  await once(server.close(), "close");
  return url;
}

/** Metro's cache is keyed by file content and by each inlined variable, so an export is never stale. */
async function servePreview(apiUrl: string): Promise<string> {
  runExpo(DEV_PROJECT_DIRECTORY, ["export", "--platform", "web"], apiUrl);
  return listenOnFreePort(createServer(sirv(path.join(DEV_PROJECT_DIRECTORY, "dist"), { single: true })));
}

export default async function startServices(): Promise<() => Promise<void>> {
  const nexusUrl = await listenOnFreePort(createNexusStandIn());
  const apiUrl = await findFreeUrl();
  const apiServer = startApiServer(apiUrl, nexusUrl);
  try {
    await apiServer.waitUntilReady();
    setServiceUrl("preview", await servePreview(apiUrl));
  } catch (error) {
    // The cause of the failed start matters more than a failure to drop the database.
    await Promise.allSettled([apiServer.stop()]);
    throw error;
  }
  setServiceUrl("nexus", nexusUrl);
  setServiceUrl("api", apiUrl);
  return apiServer.stop;
}
