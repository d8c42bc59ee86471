import { createServer, type IncomingMessage, type Server } from "node:http";
import { json } from "node:stream/consumers";

import { buildEventPool } from "./event-pool";
import type { NexusEndpoint, NexusResponse, NexusResponses } from "./types";

export const NEXUS_API_KEY = "e2e-api-key";
export const NEXUS_WEBHOOK_TOKEN = "e2e-webhook-token";

export const NOT_FOUND: NexusResponse = { statusCode: 404, body: "Not found." };

/** Nexus stamps an event status with the time of the response. */
export function stampEventStatus(eventKey: string, body: unknown): unknown {
  return typeof body === "object" ? { eventKey, dataAsOfTime: Date.now(), ...body } : body;
}

/**
 * Serves Nexus's routes. Tests run in other processes and control it through `/control`: POST reserves
 * an event, and PUT and DELETE on `/control/{key}` set and remove that event's responses.
 */
export function createNexusStandIn(): Server {
  const unreservedEvents = buildEventPool();
  const eventList = Object.fromEntries(unreservedEvents.map(({ key, ...details }) => [key, details]));
  const responsesByKey = new Map<string, NexusResponses>();

  async function handleControl(request: IncomingMessage, eventKey: string): Promise<NexusResponse> {
    if (request.method === "POST") return { statusCode: 200, body: unreservedEvents.shift() ?? null };
    if (request.method === "PUT") responsesByKey.set(eventKey, (await json(request)) as NexusResponses);
    if (request.method === "DELETE") responsesByKey.delete(eventKey);
    return { statusCode: 200, body: null };
  }

  async function handleRequest(request: IncomingMessage): Promise<NexusResponse> {
    const [, resource, eventKey = "", endpoint = "status"] = (request.url ?? "").split("/");
    if (resource === "control") return handleControl(request, eventKey);
    if (request.headers["nexus-api-key"] !== NEXUS_API_KEY) return { statusCode: 403, body: "Wrong key." };
    if (resource === "events") return { statusCode: 200, body: eventList };

    const response = responsesByKey.get(eventKey)?.[endpoint as NexusEndpoint] ?? NOT_FOUND;
    return endpoint === "status"
      ? { ...response, body: stampEventStatus(eventKey, response.body) }
      : response;
  }

  // The default keep-alive timeout equals the poll interval, which would reset connections in use.
  return createServer({ keepAliveTimeout: 0 }, (request, response) => {
    void handleRequest(request).then(({ statusCode, body }) => {
      response.writeHead(statusCode, { "Content-Type": "application/json" }).end(JSON.stringify(body));
    });
  });
}
