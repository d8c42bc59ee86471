import { fireEvent, screen, within } from "@testing-library/react-native";

import { FakeServer } from "../../support/fakeServer";
import { createPitMap } from "../../support/pitFactories";
import { advanceTime, renderApp } from "../../support/renderApp";
import { queryCue, queryMap, queryMarker, queryRow, renderPits, TEAMS } from "../../support/renderPits";

const NO_MAP_TEXT = "This event has no pit map yet";

function createServer(intercept) {
  return new FakeServer({ teams: TEAMS, pitMap: createPitMap(TEAMS), intercept });
}

test("after an offline relaunch the map shows, although its tab was never opened", async () => {
  const { server, services, relaunch } = await renderPits({ path: "/" });
  server.rejectRequests();
  await services.network.setHasNetwork(false);

  await relaunch("/pits");

  expect(queryCue(1234, "inspection-check")).toBeOnTheScreen();
  expect(screen.getByText(/^Offline — data from/)).toBeOnTheScreen();
});

test("the stored map and teams stay when the server answers 404", async () => {
  const { server, relaunch } = await renderPits();
  server.intercept = () => new Response("{}", { status: 404 });

  await relaunch("/pits");

  expect(queryCue(1234, "inspection-check")).toBeOnTheScreen();
});

test("without a map, the screen says so and lists the addresses", async () => {
  await renderPits({ pitMap: null });

  expect(screen.getByText(NO_MAP_TEXT)).toBeOnTheScreen();
  expect(within(queryRow(1234)).getByText("Pit A2")).toBeOnTheScreen();
  expect(screen.queryByRole("radio", { name: "Map" })).toBeNull();
});

test("a map without pits counts as no map", async () => {
  await renderPits({ pitMap: createPitMap([]) });

  expect(screen.getByText(NO_MAP_TEXT)).toBeOnTheScreen();
});

test("the no-map message stays during a slow poll", async () => {
  const { server } = await renderPits({ pitMap: null });

  server.intercept = () => new Promise(() => {});
  await advanceTime(16_000);

  expect(screen.getByText(NO_MAP_TEXT)).toBeOnTheScreen();
});

test("a newly published map appears within 15 s", async () => {
  const { server } = await renderPits({ pitMap: null });

  server.pitMap = createPitMap(TEAMS);
  await advanceTime(15_000);

  expect(queryMap()).toBeOnTheScreen();
});

test("a failed map request is not reported as an event without a map", async () => {
  const server = createServer(({ url }) =>
    url.endsWith("/pit-map") ? new Response("{}", { status: 503 }) : undefined
  );

  await renderApp({ path: "/pits", server });

  expect(screen.getByText("Couldn't load the pit map yet")).toBeOnTheScreen();
});

test("the map shows its own teams when the team list fails to load", async () => {
  const server = createServer(({ url }) =>
    url.endsWith("/teams") ? new Response("{}", { status: 503 }) : undefined
  );

  await renderApp({ path: "/pits", server });

  expect(queryMarker(1234)).toBeOnTheScreen();
});

test("the tab shows a loading state until the first response", async () => {
  await renderApp({ path: "/pits", server: createServer(() => new Promise(() => {})) });

  expect(screen.getByRole("progressbar", { name: "Loading the pit map" })).toBeOnTheScreen();
});

test("Retry loads the map after a failed first load", async () => {
  const server = createServer(() => Promise.reject(new TypeError("Network request failed")));
  await renderApp({ path: "/pits", server });

  server.intercept = () => undefined;
  await fireEvent.press(screen.getByRole("button", { name: "Retry" }));
  await advanceTime();

  expect(queryMap()).toBeOnTheScreen();
});

test("a loaded map is not polled with the teams", async () => {
  const { server } = await renderPits();
  server.requests = [];

  await advanceTime(30_000);

  expect(server.listRequests("/teams")).toHaveLength(2);
  expect(server.listRequests("/pit-map")).toHaveLength(0);
});

test("the 15 s team poll stops when another tab is opened", async () => {
  const { server } = await renderPits();
  await fireEvent.press(screen.getByRole("tab", { name: "Schedule" }));
  await advanceTime();
  server.requests = [];

  await advanceTime(30_000);

  expect(server.listRequests("/teams")).toHaveLength(0);
});
