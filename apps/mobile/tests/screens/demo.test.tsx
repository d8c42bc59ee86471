import { fireEvent, screen, within } from "@testing-library/react-native";

import { DAY_MS, MINUTE_MS } from "@/utilities/time/duration";

import { createMatch } from "../support/factories";
import { createFakeNetwork } from "../support/fakeDevice";
import { advanceTime, pressButton, renderApp } from "../support/renderApp";

const getRow = (label) => screen.getByRole("button", { name: new RegExp(`^${label},`) });
const getPanel = () => screen.getByTestId("queue-panel");

async function openTab(name) {
  await fireEvent.press(screen.getByRole("tab", { name }));
  await advanceTime();
}

async function toggleDemo() {
  await fireEvent.press(screen.getByRole("switch", { name: /Demo event/ }));
  await advanceTime();
}

async function launchDemo(options = {}) {
  const app = await renderApp({ event: null, ...options });
  await pressButton(/Demo event/);
  return app;
}

test("the demo opens on a running event, with the sample team about to queue in red", async () => {
  await launchDemo();

  expect(within(getRow("Qualification 7")).getByText("On field")).toBeOnTheScreen();
  expect(within(getRow("Qualification 8")).getByText("On deck")).toBeOnTheScreen();
  expect(within(getRow("Qualification 9")).getByText("Now queuing")).toBeOnTheScreen();
  expect(getPanel()).toHaveTextContent(/4990.*Qualification 10.*Queuing soon.*Red bumpers/);
  expect(screen.getByText(/running 4 min late/)).toBeOnTheScreen();
});

test("acceptance 12: with no network, a demo match advances through every status", async () => {
  await launchDemo({ services: { network: createFakeNetwork(false) } });
  await pressButton(/^Show \d+ played/);

  for (const [delayMs, label] of [
    [0, "Queuing soon"],
    [25_000, "Now queuing"],
    [42_000, "On deck"],
    [42_000, "On field"],
    [48_000, "Finished"]
  ]) {
    await advanceTime(delayMs);
    expect(within(getRow("Qualification 10")).getByText(label)).toBeOnTheScreen();
  }
});

test("acceptance 12: the demo sends no request and opens no socket", async () => {
  const firstLaunch = await launchDemo();
  const { server } = firstLaunch;
  server.requests.length = 0;

  await firstLaunch.relaunch();
  await advanceTime(40_000);

  expect(getPanel()).toHaveTextContent(/Now queuing/);
  expect(server.requests).toEqual([]);
  expect(server.sockets.size).toBe(0);
  expect(server.subscriptions).toEqual([]);
});

test("a relaunch resumes the demo at the time that has passed", async () => {
  const app = await launchDemo();
  jest.setSystemTime(Date.now() + 2 * MINUTE_MS);

  await app.relaunch();

  expect(getPanel()).toHaveTextContent(/Qualification 10.*On field/);
});

test("days later, the demo is a finished event", async () => {
  const app = await launchDemo();
  jest.setSystemTime(Date.now() + 5 * DAY_MS);

  await app.relaunch();

  expect(getPanel()).toHaveTextContent(/No more matches/);
});

test.each(["/", "/settings"])(
  "restarting a finished demo from %s returns to its first minute",
  async (path) => {
    const app = await launchDemo();
    jest.setSystemTime(Date.now() + 5 * DAY_MS);
    await app.relaunch(path);

    await pressButton("Restart the demo");

    expect(getPanel()).toHaveTextContent(/Qualification 10.*Queuing soon/);
  }
);

test("leaving the demo restores the real event and followed teams", async () => {
  await renderApp({ path: "/settings", items: [createMatch(1)], primaryTeam: 101, followedTeams: [105] });
  await toggleDemo();
  expect(screen.getByText("4990 (my team)")).toBeOnTheScreen();

  await toggleDemo();
  await openTab("Schedule");

  expect(getRow("Qualification 1")).toHaveAccessibleName(/following 101 and 105/);
  expect(getPanel()).toHaveTextContent(/101.*Qualification 1/);
});
