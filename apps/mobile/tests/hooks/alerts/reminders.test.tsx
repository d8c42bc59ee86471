import { act, screen } from "@testing-library/react-native";

import { followTeam } from "@/stores/selectionStore";

import { createMatch, createTime, NOW_MS } from "../../support/factories";
import { setAppState } from "../../support/fakeDevice";
import { MINUTE_MS, pressControl, renderAlertApp } from "../../support/renderAlertApp";
import { advanceTime } from "../../support/renderApp";

const EARLY_TITLE = "101: expected to queue in about 10 min";
const QUEUE_TITLE = "101: expected to queue about now";
const items = [createMatch(1, { estQueueTime: createTime(30) })];

/** Advances to `minutes` past 10:00 with the app closed, which also spares the test the polls. */
async function advanceInBackgroundTo(minutes) {
  await setAppState("background");
  await advanceTime(NOW_MS + minutes * MINUTE_MS - Date.now());
}

describe("the early reminder", () => {
  const renderReminderApp = (options) =>
    renderAlertApp({ items, primaryTeam: 101, reminderLeadMinutes: 10, ...options });

  test("follows an estimate that moves from 10:30 to 10:38: one at 10:28 and none at 10:20", async () => {
    const app = await renderReminderApp();
    app.server.updateItem("q1", { estQueueTime: createTime(38) });
    await advanceTime(15_000);

    await advanceInBackgroundTo(27.9);
    expect(app.listTitles()).toEqual([]);
    await advanceInBackgroundTo(28);

    expect(app.listTitles()).toEqual([EARLY_TITLE]);
  });

  test("is not repeated when the estimate slips after it was delivered", async () => {
    const app = await renderReminderApp();
    await advanceInBackgroundTo(21);
    app.server.updateItem("q1", { estQueueTime: createTime(34) });

    await app.relaunch();
    await advanceInBackgroundTo(40);

    expect(app.listTitles()).toEqual([EARLY_TITLE]);
  });

  test("is delivered with push too", async () => {
    const app = await renderReminderApp({ prefs: { calledToQueue: true } });

    await advanceInBackgroundTo(40);

    expect(app.listTitles()).toEqual([EARLY_TITLE]);
  });

  test("is canceled when the user turns it off", async () => {
    const app = await renderReminderApp();

    await pressControl(screen.getByRole("radio", { name: "Off" }));
    await advanceInBackgroundTo(40);

    expect(app.listTitles()).toEqual([]);
  });
});

describe("the reminder at the queue estimate", () => {
  const prefs = { calledToQueue: true };

  test("stands in for the call while the app is closed without push", async () => {
    const app = await renderAlertApp({ prefs, items, pushAvailable: false });

    await advanceInBackgroundTo(30);

    expect(app.listTitles()).toEqual([QUEUE_TITLE]);
  });

  test("is scheduled when a device with push goes offline", async () => {
    const app = await renderAlertApp({ prefs, items });

    await app.network.setHasNetwork(false);
    await advanceInBackgroundTo(30);

    expect(app.listTitles()).toEqual([QUEUE_TITLE]);
  });

  test("is canceled when that device is online again", async () => {
    const app = await renderAlertApp({ prefs, items });
    await app.network.setHasNetwork(false);
    await advanceTime();

    await app.network.setHasNetwork(true);
    await advanceInBackgroundTo(40);

    expect(app.listTitles()).toEqual([]);
  });

  test("is scheduled when the app is closed before the server has confirmed a new team", async () => {
    const app = await renderAlertApp({ prefs, items, followedTeams: [] });
    // iOS suspends the app with the request unanswered and its timeout stopped.
    app.server.intercept = () => new Promise(() => {});
    await act(async () => followTeam(101));

    await advanceInBackgroundTo(30);

    expect(app.listTitles()).toEqual([QUEUE_TITLE]);
  });

  test("is canceled when that confirmation arrives in the background", async () => {
    const app = await renderAlertApp({ prefs, items, followedTeams: [] });
    app.server.intercept = () => new Promise((resolve) => setTimeout(resolve, 3000));
    await act(async () => followTeam(101));

    await advanceInBackgroundTo(1);
    await advanceInBackgroundTo(40);

    expect(app.listTitles()).toEqual([]);
  });

  test("is canceled by the call itself", async () => {
    const app = await renderAlertApp({ prefs, items, pushAvailable: false });

    await app.pushStatus("q1", "nowQueuing");
    await advanceInBackgroundTo(40);

    expect(app.listTitles()).toEqual(["101: time to queue"]);
  });
});
