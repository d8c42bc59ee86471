import { createHash } from "node:crypto";
import { EventEmitter } from "node:events";

import { createEvent, createSchedule, EVENT_KEY } from "./factories";

/** Answers the app's real HTTP client in process, and stands in for Socket.IO with an emitter. */
export class FakeServer {
  events = [createEvent()];
  schedule = createSchedule([]);
  teams = [];
  pitMap = null;
  /** How far `X-Data-As-Of` lags behind the current time. */
  sourceLagMs = 0;
  /** Answers a request in place of the routes below, unless it returns undefined. */
  intercept = (_request: Request): Promise<Response> | Response | undefined => undefined;
  requests: Request[] = [];
  sockets = new Set<EventEmitter>();
  subscriptions = [];

  constructor(data = {}) {
    Object.assign(this, data);
  }

  fetch = async (request: Request) => {
    this.requests.push(request);
    return (await this.intercept(request)) ?? this.routeRequest(request);
  };

  connectSocket = () => {
    const emitter = new EventEmitter();
    this.sockets.add(emitter);
    queueMicrotask(() => emitter.emit("connect"));
    return {
      on: (eventName, listener) => emitter.on(eventName, listener),
      emit: (_eventName, payload) => this.subscriptions.push(payload),
      disconnect: () => this.sockets.delete(emitter)
    };
  };

  emit(eventName, payload?) {
    for (const socket of this.sockets) socket.emit(eventName, payload);
  }

  /** Changes an item for the next poll, without a socket message. */
  updateItem(id, changes) {
    const items = this.schedule.items.map((item) => (item.id === id ? { ...item, ...changes } : item));
    this.schedule = { ...this.schedule, version: this.schedule.version + 1, items };
  }

  /** Changes a status and tells the connected sockets. Call it inside `act`. */
  pushStatus(matchId, newStatus) {
    const oldStatus = this.schedule.items.find((item) => item.id === matchId).status;
    this.updateItem(matchId, { status: newStatus });
    const { eventKey, version } = this.schedule;
    this.emit("status", { eventKey, version, changes: [{ matchId, oldStatus, newStatus }] });
  }

  rejectRequests() {
    this.intercept = () => Promise.reject(new TypeError("Network request failed"));
  }

  listRequests(pathSuffix) {
    return this.requests.filter((request) => request.url.endsWith(pathSuffix));
  }

  routeRequest(request: Request) {
    const body = {
      "/events": { events: this.events },
      [`/events/${EVENT_KEY}/schedule`]: this.schedule,
      [`/events/${EVENT_KEY}/teams`]: { teams: this.teams },
      [`/events/${EVENT_KEY}/pit-map`]: this.pitMap
    }[new URL(request.url).pathname];
    if (!body) return new Response("{}", { status: 404 });

    const text = JSON.stringify(body);
    const etag = `"${createHash("sha1").update(text).digest("hex")}"`;
    const headers = { ETag: etag, "X-Data-As-Of": new Date(Date.now() - this.sourceLagMs).toISOString() };
    return request.headers.get("If-None-Match") === etag
      ? new Response(null, { status: 304, headers })
      : new Response(text, { headers });
  }
}
