import { screen, within } from "@testing-library/react-native";

import { createMatch, createPlayoff, createTime } from "../support/factories";
import { PHONE, setAppState } from "../support/fakeDevice";
import { advanceTime, renderApp } from "../support/renderApp";

const getPanel = () => screen.getByTestId("queue-panel");
const renderPanel = (matchOverrides) =>
  renderApp({ items: [createMatch(1, matchOverrides)], primaryTeam: 102 });

test("counts down to the team's call each second", async () => {
  await renderPanel({ estQueueTime: createTime(2.5) });

  await advanceTime(6000);

  expect(getPanel()).toHaveTextContent(/Queue in2m 24s/);
});

test("the countdown's screen reader label does not change each second", async () => {
  await renderPanel({ estQueueTime: createTime(10) });

  await advanceTime(6000);

  expect(screen.getByRole("timer")).toHaveAccessibleName("Queue in about 10 min");
});

test("after the call, counts down to the start", async () => {
  await renderPanel({ status: "nowQueuing" });

  expect(getPanel()).toHaveTextContent(/Queue now · starts in30m 0s/);
});

test("names the bumper color, the station and the partners", async () => {
  await renderPanel({});

  expect(within(getPanel()).getByText("Red bumpers · 2")).toBeOnTheScreen();
  expect(within(getPanel()).getByText("with 101 and 103")).toBeOnTheScreen();
});

test("at 200% text size the title has the short label, which fits one line", async () => {
  await renderApp({ items: [createMatch(1)], primaryTeam: 102, window: { ...PHONE, fontScale: 2 } });

  expect(within(getPanel()).getByText("102 · Q1")).toBeOnTheScreen();
});

test("names the team's match after this one", async () => {
  const later = createMatch(31, { blueTeams: [102, 5, 6], estQueueTime: createTime(90) });
  await renderApp({ items: [createMatch(1), later], primaryTeam: 102 });

  expect(getPanel()).toHaveTextContent(/Then Q31, blue · queue 11:30\sAM/);
});

test("a team on the field sees that its next match is already called", async () => {
  const later = createMatch(3, { blueTeams: [102, 5, 6], status: "nowQueuing" });
  await renderApp({ items: [createMatch(1, { status: "onField" }), later], primaryTeam: 102 });

  expect(getPanel()).toHaveTextContent(/Then Q3, blue · now queuing/);
});

test.each([
  ["a passed queue estimate", { estQueueTime: createTime(-3) }, /QueueAny moment/],
  ["a missing estimate", { estQueueTime: null }, /Time TBD/],
  ["a started match", { status: "onField", estStartTime: createTime(-1) }, /On the field/],
  ["a call tomorrow", { estQueueTime: createTime(23 * 60) }, /Queue tomorrow at9:00\sAM/]
])("shows words in place of the countdown for %s", async (_, overrides, expectedText) => {
  await renderPanel(overrides);

  expect(getPanel()).toHaveTextContent(expectedText);
});

test("offline, the countdown is worded as an estimate", async () => {
  const { services } = await renderPanel({});

  await services.network.setHasNetwork(false);

  expect(getPanel()).toHaveTextContent(/Expected to queue in/);
});

test("a schedule saved 10 min ago is worded as an estimate before any poll has failed", async () => {
  const { server } = await renderPanel({ estQueueTime: createTime(20) });
  await setAppState("background");
  await advanceTime(600_000);
  server.intercept = () => new Promise(() => {});

  await setAppState("active");

  expect(getPanel()).toHaveTextContent(/Expected to queue in/);
});

test("after its last qualification, the team is waiting for playoffs", async () => {
  await renderApp({ items: [createMatch(1, { status: "finished" }), createPlayoff(1)], primaryTeam: 102 });

  expect(getPanel()).toHaveTextContent(/Waiting for playoffs/);
});
