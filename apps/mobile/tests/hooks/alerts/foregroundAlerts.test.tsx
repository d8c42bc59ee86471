import { act } from "@testing-library/react-native";

import { createPush } from "../../support/alertFactories";
import { createAnnouncement, createMatch, EVENT_KEY } from "../../support/factories";
import { setAppState } from "../../support/fakeDevice";
import { getSwitch, MINUTE_MS, pressControl, renderAlertApp } from "../../support/renderAlertApp";
import { advanceTime } from "../../support/renderApp";

const CALL_TITLE = "101: time to queue";
const PUSH_TIMEOUT_MS = 10_000;
const prefs = { calledToQueue: true };
// Without a queue estimate there is no reminder, so every notification in these tests is an alert.
const items = [createMatch(1, { status: "queuingSoon", estQueueTime: null })];

async function loseSignal({ server, network }) {
  server.rejectRequests();
  await network.setHasNetwork(false);
}

async function regainSignal({ server, network }) {
  server.acceptRequests();
  await network.setHasNetwork(true);
  await advanceTime();
}

describe("without push", () => {
  const renderLocalApp = (options) => renderAlertApp({ prefs, items, pushAvailable: false, ...options });

  test("the open app raises a call once, and not again on the next poll", async () => {
    const app = await renderLocalApp();

    await app.pushStatus("q1", "nowQueuing");
    await advanceTime(MINUTE_MS);

    expect(app.phone.presented).toEqual([
      {
        id: `${EVENT_KEY}:q1:101:calledToQueue`,
        type: "calledToQueue",
        title: CALL_TITLE,
        body: "Qualification 1 · red bumpers, station 1",
        target: { eventKey: EVENT_KEY, itemId: "q1", type: "calledToQueue" }
      }
    ]);
  });

  test("a call that is taken back and repeated after a relaunch alerts once", async () => {
    const app = await renderLocalApp();
    await app.pushStatus("q1", "nowQueuing");
    await app.pushStatus("q1", "queuingSoon");

    await app.relaunch();
    await app.pushStatus("q1", "nowQueuing");

    expect(app.listTitles()).toEqual([CALL_TITLE]);
  });

  test("a call made while the app was in the background is raised on return", async () => {
    const app = await renderLocalApp();
    await setAppState("background");
    app.server.updateItem("q1", { status: "nowQueuing" });

    await setAppState("active");
    await advanceTime();

    expect(app.listTitles()).toEqual([CALL_TITLE]);
  });

  test("a muted team raises nothing", async () => {
    const app = await renderLocalApp({ path: "/followed-teams" });
    await pressControl(getSwitch("Alerts for 101"));

    await app.pushStatus("q1", "nowQueuing");

    expect(app.listTitles()).toEqual([]);
  });

  test("an announcement from the socket is raised", async () => {
    const app = await renderLocalApp({ prefs: { announcements: true } });

    await act(async () => app.server.emit("announcement", createAnnouncement()));
    await advanceTime();

    expect(app.phone.presented).toMatchObject([{ type: "announcements", body: "Pits close at 7 PM." }]);
  });
});

describe("with push", () => {
  test("the app leaves a call to the server", async () => {
    const app = await renderAlertApp({ prefs, items });

    await app.pushStatus("q1", "nowQueuing");

    expect(app.listTitles()).toEqual([]);
  });

  test("the open app raises a call whose push has not arrived after 10 s", async () => {
    const app = await renderAlertApp({ prefs, items });

    await app.pushStatus("q1", "nowQueuing");
    await advanceTime(PUSH_TIMEOUT_MS);

    expect(app.listTitles()).toEqual([CALL_TITLE]);
  });

  test("a call whose push arrives in time is not raised again", async () => {
    const app = await renderAlertApp({ prefs, items });
    await app.pushStatus("q1", "nowQueuing");

    await act(async () => app.alerts.receivePush(createPush()));
    await advanceTime(PUSH_TIMEOUT_MS);

    expect(app.listTitles()).toEqual([CALL_TITLE]);
  });

  test("closing the app while it awaits a push leaves the call to the server", async () => {
    const app = await renderAlertApp({ prefs, items });
    await app.pushStatus("q1", "nowQueuing");

    await setAppState("background");
    await advanceTime(PUSH_TIMEOUT_MS);

    expect(app.listTitles()).toEqual([]);
  });

  test("a pushed on-field alert is not followed by the call that it supersedes", async () => {
    const app = await renderAlertApp({ prefs: { ...prefs, onField: true }, items });
    await loseSignal(app);
    app.server.updateItem("q1", { status: "onField" });
    await advanceTime(3 * MINUTE_MS);

    await act(async () =>
      app.alerts.receivePush(createPush({ type: "onField", title: "101: on the field" }))
    );
    await regainSignal(app);

    expect(app.listTitles()).toEqual(["101: on the field"]);
  });

  test("acceptance 5: a push that is delivered twice to the open app is shown once", async () => {
    const app = await renderAlertApp({ prefs, items });

    await act(async () => [createPush(), createPush()].forEach(app.alerts.receivePush));

    expect(app.listTitles()).toEqual([CALL_TITLE]);
  });

  test("a call that was missed offline is raised on reconnection, and its late push is not shown", async () => {
    const app = await renderAlertApp({ prefs, items });
    await loseSignal(app);
    app.server.updateItem("q1", { status: "nowQueuing" });
    await advanceTime(3 * MINUTE_MS);

    await regainSignal(app);
    expect(app.listTitles()).toEqual([CALL_TITLE]);
    await act(async () => app.alerts.receivePush(createPush()));

    expect(app.listTitles()).toEqual([CALL_TITLE]);
  });

  test("a call that was pushed to the open app is not raised again on reconnection", async () => {
    const app = await renderAlertApp({ prefs, items });
    await loseSignal(app);
    app.server.updateItem("q1", { status: "nowQueuing" });
    await advanceTime(3 * MINUTE_MS);

    await act(async () => app.alerts.receivePush(createPush()));
    await regainSignal(app);

    expect(app.listTitles()).toEqual([CALL_TITLE]);
  });

  test("a call that was pushed to the closed app is not raised again, even after a launch offline", async () => {
    const app = await renderAlertApp({ prefs, items });
    await loseSignal(app);
    app.server.updateItem("q1", { status: "nowQueuing" });
    await advanceTime(3 * MINUTE_MS);

    await app.relaunch();
    await regainSignal(app);

    expect(app.listTitles()).toEqual([]);
  });
});

describe("a tap", () => {
  const target = { eventKey: EVENT_KEY, itemId: "q1", type: "calledToQueue" };

  test.each([
    ["a call opens its match", target, "/match/q1"],
    ["the live display opens its match", { eventKey: EVENT_KEY, itemId: "q1" }, "/match/q1"],
    ["an announcement opens the announcements", { ...target, type: "announcements" }, "/announcements"],
    ["lunch opens the schedule", { ...target, type: "lunch" }, "/"],
    ["another event's alert opens nothing", { ...target, eventKey: "2027other" }, "/settings"]
  ])("on %s", async (_description, tappedTarget, expectedPath) => {
    const app = await renderAlertApp({ prefs });

    await act(async () => app.alerts.tapNotification(tappedTarget));
    await advanceTime();

    expect(app.getPathname()).toBe(expectedPath);
  });

  test("that launches the app opens its match", async () => {
    const app = await renderAlertApp({ prefs, path: "/", phone: { launchTarget: target } });

    expect(app.getPathname()).toBe("/match/q1");
  });
});
