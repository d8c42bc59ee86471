import { fireEvent, screen } from "@testing-library/react-native";

import { createEvent, createMatch, createSchedule, createTeam, createTime } from "../support/factories";
import { FakeServer } from "../support/fakeServer";
import { pressButton, renderApp } from "../support/renderApp";

const upcomingEvent = createEvent({
  key: "2027qcmo",
  name: "Festival de Montréal",
  startDate: createTime(10_000),
  endDate: createTime(13_000)
});

function createServer() {
  return new FakeServer({
    events: [upcomingEvent, createEvent()],
    schedule: createSchedule([createMatch(1)]),
    teams: [createTeam(101), createTeam(104)]
  });
}

test("events in progress come before upcoming ones", async () => {
  await renderApp({ event: null, server: createServer() });

  const names = screen.getAllByText(/Lakeshore|Festival/).map((text) => text.props.children);

  expect(names).toEqual(["Lakeshore Regional", "Festival de Montréal"]);
});

test("search ignores case and accents", async () => {
  await renderApp({ event: null, server: createServer() });

  await fireEvent.changeText(screen.getByLabelText("Search events"), "MONTREAL");

  expect(screen.getByText("Festival de Montréal")).toBeOnTheScreen();
  expect(screen.queryByText("Lakeshore Regional")).toBeNull();
});

test("offline, the saved events show with a notice", async () => {
  const app = await renderApp({ event: null, server: createServer() });
  app.server.rejectRequests();

  await app.relaunch();

  expect(screen.getByText("No connection — showing saved events")).toBeOnTheScreen();
  expect(screen.getByText("Lakeshore Regional")).toBeOnTheScreen();
});

test("offline with nothing saved, Retry loads the events", async () => {
  const server = createServer();
  server.rejectRequests();
  await renderApp({ event: null, server });

  server.intercept = () => undefined;
  await pressButton("Retry");

  expect(screen.getByText("Lakeshore Regional")).toBeOnTheScreen();
});

test("the team chosen after the first event leads the schedule", async () => {
  await renderApp({ event: null, server: createServer() });

  await pressButton(/Lakeshore Regional/);
  await pressButton("Team 104");

  expect(screen.getByText("104 · Qualification 1")).toBeOnTheScreen();
});

test("a later change of event does not ask for the team again", async () => {
  const app = await renderApp({ event: upcomingEvent, server: createServer(), path: "/events" });

  await pressButton(/Lakeshore Regional/);

  expect(app.getPathname()).toBe("/");
  expect(screen.getByRole("heading", { name: "Lakeshore Regional" })).toBeOnTheScreen();
});

test("the chosen event survives a relaunch", async () => {
  const app = await renderApp({ event: null, server: createServer() });
  await pressButton(/Lakeshore Regional/);

  await app.relaunch();

  expect(screen.getByRole("heading", { name: "Lakeshore Regional" })).toBeOnTheScreen();
});
