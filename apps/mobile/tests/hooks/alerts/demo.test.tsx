import { act } from "@testing-library/react-native";

import { startDemo } from "@/stores/selectionStore";

import { setAppState } from "../../support/fakeDevice";
import { renderAlertApp } from "../../support/renderAlertApp";
import { advanceTime } from "../../support/renderApp";

// The demo calls its sample team for Qualification 10 within this time of its start.
const CALL_DELAY_MS = 25_000;
const CALL_TITLE = "4990: time to queue";

async function restartDemo() {
  await act(async () => startDemo());
  await advanceTime();
  await advanceTime();
}

async function renderDemo(prefs) {
  const app = await renderAlertApp({ prefs, event: null });
  await restartDemo();
  return app;
}

test("the demo raises its call locally, without a request or a reminder", async () => {
  const app = await renderDemo({ calledToQueue: true });

  await advanceTime(CALL_DELAY_MS);

  expect(app.listTitles()).toEqual([CALL_TITLE]);
  expect(app.server.requests).toEqual([]);
});

test("a restarted demo raises the same call again", async () => {
  const app = await renderDemo({ calledToQueue: true });
  await advanceTime(CALL_DELAY_MS);

  await restartDemo();
  await advanceTime(CALL_DELAY_MS);

  expect(app.listTitles()).toEqual([CALL_TITLE, CALL_TITLE]);
});

test("in the background, the demo's reminder follows its fast clock", async () => {
  const app = await renderDemo({ calledToQueue: true });

  await setAppState("background");
  await advanceTime(CALL_DELAY_MS);

  expect(app.listTitles()).toEqual(["4990: expected to queue about now"]);
});

test("the demo's live display counts down in device time", async () => {
  const { phone } = await renderDemo({ liveActivity: true });

  const remainingMs = Date.parse(phone.lockScreen.state.content.teams[0].queueTime) - Date.now();

  expect(remainingMs).toBeGreaterThan(0);
  expect(remainingMs).toBeLessThan(CALL_DELAY_MS);
});
