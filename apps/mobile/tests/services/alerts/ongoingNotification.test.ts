import * as Notifications from "expo-notifications";
import { defineTask, isTaskRegisteredAsync } from "expo-task-manager";

import { createOngoingNotificationService } from "@/services/alerts/ongoingNotification";

import { createDisplayMatch, createDisplayState, createPush } from "../../support/alertFactories";
import { createTime, EVENT_KEY } from "../../support/factories";

jest.mock("expo-notifications", () =>
  jest.requireActual("../../support/expoNotificationsMock").createModuleMock()
);
jest.mock("expo-task-manager", () => ({ defineTask: jest.fn(), isTaskRegisteredAsync: jest.fn() }));

let displayed;
let scheduled;
let service;

/** Delivers an FCM data message to the background task, as expo-notifications does. */
function deliverMessage(body) {
  const [, runTask] = defineTask.mock.lastCall;
  return runTask({ data: { notification: null, data: { dataString: JSON.stringify(body) } } });
}

beforeEach(() => {
  jest.clearAllMocks();
  displayed = undefined;
  scheduled = undefined;
  Notifications.scheduleNotificationAsync.mockImplementation(async (request) => {
    if (request.trigger.date) scheduled = request;
    else displayed = request;
  });
  Notifications.cancelScheduledNotificationAsync.mockImplementation(async () => (scheduled = undefined));
  Notifications.dismissNotificationAsync.mockImplementation(async () => (displayed = undefined));
  Notifications.getPresentedNotificationsAsync.mockImplementation(async () =>
    displayed ? [{ request: displayed }] : []
  );
  service = createOngoingNotificationService();
});

test("the display is one silent ongoing notification that opens the lead team's match", async () => {
  const id = await service.start(createDisplayState());

  expect(displayed).toMatchObject({
    identifier: id,
    trigger: { channelId: "liveActivity" },
    content: { sticky: true, autoDismiss: false, sound: false, data: { eventKey: EVENT_KEY, itemId: "q20" } }
  });
});

test("acceptance 6: with the app closed, a data message shows the new match and its start", async () => {
  await deliverMessage(createDisplayState());

  const match = createDisplayMatch(18, { status: "onField", countdownTarget: createTime(9) });
  await deliverMessage(createDisplayState({ match, updatedAt: createTime(5) }));

  expect(displayed.content.body).toMatch(/^Q18 · On field · starts about 10:09/);
});

test("a message that is older than the displayed one is discarded", async () => {
  await deliverMessage(createDisplayState({ updatedAt: createTime(5) }));

  await deliverMessage(createDisplayState({ updatedAt: createTime(4) }));

  expect(displayed.content.subtitle).toMatch(/^Updated 10:05/);
});

test("an alert's message leaves the display alone", async () => {
  await deliverMessage(createPush());

  expect(displayed).toBeUndefined();
});

test("a replacement that can be dismissed is scheduled for the stale date", async () => {
  await service.start(createDisplayState());

  expect(scheduled).toMatchObject({
    identifier: displayed.identifier,
    trigger: { date: Date.parse(createTime(15)) }
  });
  expect(scheduled.content.subtitle).toMatch(/^Not updated since 10:00/);
  expect(scheduled.content.sticky).toBeUndefined();
});

test("a state that is already stale is not ongoing", async () => {
  await service.update(createDisplayState({ updatedAt: createTime(-20), staleAt: createTime(-5) }));

  expect(displayed.content.subtitle).toMatch(/^Not updated since 9:40/);
  expect(displayed.content.sticky).toBeUndefined();
});

test("an end message leaves a final notification that can be dismissed", async () => {
  const id = await service.start(createDisplayState());

  await deliverMessage(createDisplayState({ event: "end" }));

  expect(displayed.content.sticky).toBeUndefined();
  expect(scheduled).toBeUndefined();
  expect(await service.isRunning(id)).toBe(false);
});

test("an end message without a running display shows nothing", async () => {
  await deliverMessage(createDisplayState({ event: "end" }));

  expect(displayed).toBeUndefined();
});

test("dismissing removes the notification and its replacement", async () => {
  await service.start(createDisplayState());

  await service.dismiss();

  expect([displayed, scheduled]).toEqual([undefined, undefined]);
});

test("enabling push updates registers the task that was defined", async () => {
  isTaskRegisteredAsync.mockResolvedValue(false);

  await service.setPushUpdatesEnabled(true);

  expect(Notifications.registerTaskAsync).toHaveBeenCalledWith(defineTask.mock.lastCall[0]);
});

test.each([
  [true, 1],
  [false, 0]
])(
  "disabling push updates while registered is %s unregisters %i tasks",
  async (isRegistered, expectedCount) => {
    isTaskRegisteredAsync.mockResolvedValue(isRegistered);

    await service.setPushUpdatesEnabled(false);

    expect(Notifications.unregisterTaskAsync).toHaveBeenCalledTimes(expectedCount);
  }
);
