import { act, fireEvent, screen } from "@testing-library/react-native";
import { AccessibilityInfo } from "react-native";

import { createMatch, createSchedule, EVENT_KEY } from "../support/factories";
import { setAppState } from "../support/fakeDevice";
import { FakeServer } from "../support/fakeServer";
import { advanceTime, renderApp } from "../support/renderApp";

const POLL_MS = 15_000;
const OFFLINE_BAR = /^Offline — data from 10:00\sAM$/;

const renderSchedule = () => renderApp({ items: [createMatch(1)] });
const getRow = () => screen.getByRole("button", { name: /^Qualification 1,/ });

function waitForAbort(request) {
  return new Promise((_, reject) =>
    request.signal.addEventListener("abort", () => reject(new Error("Aborted")))
  );
}

test("acceptance 4: a relaunch in airplane mode shows the saved schedule and the offline bar", async () => {
  const app = await renderSchedule();
  app.server.rejectRequests();
  await app.services.network.setHasNetwork(false);

  await app.relaunch();

  expect(getRow()).toBeOnTheScreen();
  expect(screen.getByText(OFFLINE_BAR)).toBeOnTheScreen();
});

test("the saved schedule is on screen before any request answers", async () => {
  const app = await renderSchedule();
  app.server.intercept = waitForAbort;

  await app.relaunch();

  expect(getRow()).toBeOnTheScreen();
});

test("the offline bar appears on the third failed poll in a row", async () => {
  const { server } = await renderSchedule();
  server.rejectRequests();

  await advanceTime(2 * POLL_MS);
  expect(screen.queryByText(OFFLINE_BAR)).toBeNull();
  await advanceTime(POLL_MS);
  expect(screen.getByText(OFFLINE_BAR)).toBeOnTheScreen();
});

test("a screen reader announces the offline bar", async () => {
  const { services } = await renderSchedule();
  AccessibilityInfo.announceForAccessibility.mockClear();

  await services.network.setHasNetwork(false);

  expect(AccessibilityInfo.announceForAccessibility.mock.calls).toEqual([
    [expect.stringMatching(OFFLINE_BAR)]
  ]);
});

test("one good poll removes the offline bar", async () => {
  const { server } = await renderSchedule();
  server.rejectRequests();
  await advanceTime(3 * POLL_MS);

  server.intercept = () => undefined;
  await advanceTime(POLL_MS);

  expect(screen.queryByText(/^Offline/)).toBeNull();
});

test("a request that takes over 10 s counts as a failure", async () => {
  const { server } = await renderSchedule();
  server.intercept = waitForAbort;

  await advanceTime(3 * POLL_MS + 10_000);

  expect(screen.getByText(OFFLINE_BAR)).toBeOnTheScreen();
});

test.each([
  ["a sign-in page", "<html>Accept the venue's terms</html>"],
  ["JSON that is no schedule", '{"captive":true}'],
  ["an empty body", ""]
])("HTTP 200 with %s keeps the schedule and its true age", async (_, body) => {
  const { server } = await renderSchedule();
  server.intercept = () => new Response(body);

  await advanceTime(125_000);

  expect(getRow()).toBeOnTheScreen();
  expect(screen.getByText("Updated 2 min ago")).toBeOnTheScreen();
});

test("when the source is 10 min behind, the header gives that age and says the feed is delayed", async () => {
  await renderApp({
    server: new FakeServer({ schedule: createSchedule([createMatch(1)]), sourceLagMs: 600_000 })
  });
  await advanceTime(1000);

  expect(screen.getByText("Updated 10 min ago")).toBeOnTheScreen();
  expect(screen.getByText(/^The event's feed is delayed/)).toBeOnTheScreen();
});

test("when the server answers 404 for an ended event, the saved schedule stays", async () => {
  const app = await renderSchedule();
  app.server.schedule = null;

  await app.relaunch();

  expect(getRow()).toBeOnTheScreen();
  expect(screen.getByText(/^This event has ended/)).toBeOnTheScreen();
});

test("with no saved schedule and no connection, Retry loads the schedule", async () => {
  const server = new FakeServer({ schedule: createSchedule([createMatch(1)]) });
  server.rejectRequests();
  await renderApp({ server });

  server.intercept = () => undefined;
  await fireEvent.press(screen.getByRole("button", { name: "Retry" }));
  await advanceTime();

  expect(getRow()).toBeOnTheScreen();
});

test("a poll sends the ETag of the cached schedule", async () => {
  const { server } = await renderSchedule();

  await advanceTime(POLL_MS);

  expect(server.routeRequest(server.listRequests("/schedule").at(-1)).status).toBe(304);
});

test("a response with a lower version does not undo a socket message", async () => {
  const { server } = await renderSchedule();
  const changes = [{ matchId: "q1", oldStatus: "scheduled", newStatus: "nowQueuing" }];
  await act(async () => server.emit("status", { eventKey: EVENT_KEY, version: 9, changes }));

  server.updateItem("q1", { status: "queuingSoon" });
  await advanceTime(POLL_MS);

  expect(getRow()).toHaveTextContent(/Now queuing/);
});

test("a response that a socket message overtakes still replaces the saved schedule", async () => {
  const app = await renderApp({ items: [createMatch(1), createMatch(2)] });
  app.server.updateItem("q1", { status: "onField" });
  app.server.intercept = (request) => {
    const response = app.server.routeRequest(request);
    return new Promise((resolve) => setTimeout(() => resolve(response), 3000));
  };
  await app.relaunch();

  await act(async () => app.server.pushStatus("q2", "nowQueuing"));
  await advanceTime(3000);

  expect(getRow()).toHaveTextContent(/On field/);
  expect(screen.getByRole("button", { name: /^Qualification 2,/ })).toHaveTextContent(/Now queuing/);
});

test("a malformed socket message is ignored", async () => {
  const { server } = await renderSchedule();

  await act(async () => server.emit("status", { eventKey: EVENT_KEY, version: 9, changes: "all" }));
  await advanceTime();

  expect(getRow()).toHaveTextContent(/Scheduled/);
});

test("a reconnected socket subscribes again and fetches what it missed", async () => {
  const { server } = await renderSchedule();
  server.updateItem("q1", { status: "onDeck" });

  await act(async () => server.emit("connect"));
  await advanceTime();

  expect(server.subscriptions).toEqual([{ eventKey: EVENT_KEY }, { eventKey: EVENT_KEY }]);
  expect(getRow()).toHaveTextContent(/On deck/);
});

test("in the background the app neither polls nor holds a socket", async () => {
  const { server } = await renderSchedule();
  await setAppState("background");
  const requestCount = server.requests.length;

  await advanceTime(4 * POLL_MS);

  expect(server.requests).toHaveLength(requestCount);
  expect(server.sockets.size).toBe(0);
});

test("returning to the foreground refreshes at once", async () => {
  const { server } = await renderSchedule();
  await setAppState("background");
  server.updateItem("q1", { status: "onField" });

  await setAppState("active");
  await advanceTime();

  expect(getRow()).toHaveTextContent(/On field/);
});
