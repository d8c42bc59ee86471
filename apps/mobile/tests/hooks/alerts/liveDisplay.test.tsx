import { act, screen } from "@testing-library/react-native";

import { selectEvent } from "@/stores/selectionStore";

import { createBreak, createEvent, createMatch, createTime } from "../../support/factories";
import { setAppState } from "../../support/fakeDevice";
import { getSwitch, MINUTE_MS, pressControl, renderAlertApp } from "../../support/renderAlertApp";
import { advanceTime } from "../../support/renderApp";

const prefs = { liveActivity: true };
const items = [
  createMatch(1, { status: "onField" }),
  createMatch(2, { status: "onDeck", estStartTime: createTime(8) })
];
const TOMORROW = createTime(23 * 60);

async function reopenAfter(minutes) {
  await setAppState("background");
  await advanceTime(minutes * MINUTE_MS);
  await setAppState("active");
  await advanceTime();
  await advanceTime();
}

test("turning it on shows the match and the followed team, with a stale date", async () => {
  const { phone } = await renderAlertApp({ items, followedTeams: [205] });

  await pressControl(getSwitch("Live display"));

  expect(phone.lockScreen.state).toMatchObject({
    content: {
      match: { label: "Q1", status: "onField" },
      teams: [{ number: 205, alliance: "blue", station: 2, queueTime: createTime(10) }]
    },
    staleAt: createTime(15)
  });
});

test("acceptance 6: the activity's tokens are registered, so that the server can update it", async () => {
  const { server, phone } = await renderAlertApp({ prefs, items });

  expect(server.getRegistration()).toMatchObject({
    liveActivityToken: `${phone.lockScreen.id}-token`,
    pushToStartToken: "start-token",
    liveActivityStartedAt: expect.stringMatching(/^2027-03-12T10:00:00/)
  });
});

test("without push, the open app shows the new match and its countdown target", async () => {
  const app = await renderAlertApp({ prefs, items, pushAvailable: false });

  await app.pushStatus("q1", "finished");
  await app.pushStatus("q2", "onField");

  expect(app.phone.lockScreen.state.content.match).toMatchObject({
    label: "Q2",
    countdownTarget: createTime(8)
  });
});

test("polls without a change move the stale date once a minute", async () => {
  const { alerts, phone } = await renderAlertApp({ prefs, items });
  const update = jest.spyOn(alerts.liveDisplay, "update");

  for (let pollIndex = 0; pollIndex < 8; pollIndex += 1) await advanceTime(15_000);

  expect(update).toHaveBeenCalledTimes(2);
  expect(phone.lockScreen.state.staleAt).toBe(createTime(17));
});

test("a saved schedule does not replace what the server has pushed since", async () => {
  const app = await renderAlertApp({ prefs, items });
  await setAppState("background");
  await advanceTime(10 * MINUTE_MS);
  const pushedState = { ...app.phone.lockScreen.state, updatedAt: createTime(10) };
  app.phone.lockScreen.state = pushedState;

  app.server.rejectRequests();
  await app.relaunch();

  expect(app.phone.lockScreen.state).toBe(pushedState);
});

test("a relaunch keeps a recent activity", async () => {
  const app = await renderAlertApp({ prefs, items });

  await app.relaunch();

  expect(app.phone.lockScreen.id).toBe("display-1");
});

test("an activity older than 2 h is replaced on return, and its new token is registered", async () => {
  const { server } = await renderAlertApp({ prefs, items });

  await reopenAfter(125);

  expect(server.getRegistration().liveActivityToken).toBe("display-2-token");
});

test("an activity that the server has renewed is not registered again, which would start a second one", async () => {
  const { server, phone } = await renderAlertApp({ prefs, items });
  phone.lockScreen.id = "started-by-server";
  server.intercept = (request) => (request.method === "GET" ? Response.error() : undefined);

  await reopenAfter(8 * 60);

  expect(server.getRegistration()).toMatchObject({ liveActivityToken: null, liveActivityStartedAt: null });
});

test("turning it off removes it", async () => {
  const { phone } = await renderAlertApp({ prefs, items });

  await pressControl(getSwitch("Live display"));

  expect(phone.lockScreen).toBeNull();
});

test("changing the event removes the old event's display", async () => {
  const { phone } = await renderAlertApp({ prefs, items });

  await act(async () => selectEvent(createEvent({ key: "2027other" })));
  await advanceTime();

  expect(phone.lockScreen).toBeNull();
});

describe("at the end of the day", () => {
  async function finishDay() {
    const endOfDay = createBreak({ id: "end", kind: "endOfDay" });
    const app = await renderAlertApp({
      prefs,
      items: [items[0], endOfDay, createMatch(2, { estStartTime: TOMORROW })]
    });
    await app.pushStatus("q1", "finished");
    await app.pushStatus("end", "inProgress");
    return app;
  }

  test("it ends with tomorrow's time", async () => {
    const { phone } = await finishDay();

    expect(phone.lockScreen.state).toMatchObject({
      event: "end",
      content: { match: { countdownTarget: TOMORROW } }
    });
  });

  test("its token is withdrawn, so that the server can start a new one", async () => {
    const { server } = await finishDay();

    expect(server.getRegistration()).toMatchObject({ liveActivityToken: null, liveActivityStartedAt: null });
  });

  test("it starts again when a match is queuing soon", async () => {
    const app = await finishDay();

    await app.pushStatus("q2", "queuingSoon");

    expect(app.phone.lockScreen).toMatchObject({ id: "display-2", state: { event: "update" } });
  });
});

test("Settings says so when the system refuses to start it, until it is allowed", async () => {
  const { phone } = await renderAlertApp({ prefs, items, phone: { canStartLiveDisplay: false } });
  expect(screen.getByText("The live display couldn't start")).toBeOnTheScreen();

  phone.canStartLiveDisplay = true;
  await reopenAfter(1);

  expect(screen.queryByText("The live display couldn't start")).toBeNull();
});
