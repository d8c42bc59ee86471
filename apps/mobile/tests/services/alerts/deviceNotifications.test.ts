import { getIosPushNotificationServiceEnvironmentAsync } from "expo-application";
import * as Notifications from "expo-notifications";
import { Platform } from "react-native";

import { createNotificationService } from "@/services/alerts/deviceNotifications";

import { createPush } from "../../support/alertFactories";
import { nativeEvents } from "../../support/expoNotificationsMock";
import { NOW_MS } from "../../support/factories";

jest.mock("expo-notifications", () =>
  jest.requireActual("../../support/expoNotificationsMock").createModuleMock()
);
jest.mock("expo-application", () => ({ getIosPushNotificationServiceEnvironmentAsync: jest.fn() }));

const TARGET = { eventKey: "2027lake", itemId: "q1", type: "calledToQueue" };
const CALL = { id: "call", type: "calledToQueue", title: "Title", body: "Body", target: TARGET };

const createNotification = (data) => ({ request: { content: { data } } });
const getRequest = () => Notifications.scheduleNotificationAsync.mock.lastCall[0];
const getBehavior = (data) =>
  Notifications.setNotificationHandler.mock.lastCall[0].handleNotification(createNotification(data));

async function collectTokens() {
  const listener = jest.fn();
  createNotificationService().subscribeToToken(listener);
  await jest.advanceTimersByTimeAsync(0);
  return listener;
}

beforeEach(() => {
  jest.clearAllMocks();
  nativeEvents.removeAllListeners();
});

test.each([
  [{ granted: true, canAskAgain: true }, "granted"],
  [{ granted: false, canAskAgain: true, status: "denied" }, "undetermined"],
  [{ granted: false, canAskAgain: false, status: "denied" }, "denied"]
])("the system's permission %j is %s", async (response, expectedStatus) => {
  Notifications.getPermissionsAsync.mockResolvedValueOnce(response);

  expect((await createNotificationService().getPermission()).status).toBe(expectedStatus);
});

test("Android alone has a channel per alert type and one for the live display, before any prompt", async () => {
  await createNotificationService().getPermission();

  const channelIds = Notifications.setNotificationChannelAsync.mock.calls.map(([id]) => id);
  const androidIds = [
    "calledToQueue",
    "onField",
    "lunch",
    "allianceSelection",
    "announcements",
    "liveActivity"
  ];
  expect(channelIds).toEqual(Platform.OS === "android" ? androidIds : []);
});

test("a call is presented at once on its channel, as time sensitive", async () => {
  await createNotificationService().present(CALL);

  expect(getRequest()).toEqual({
    identifier: "call",
    content: { title: "Title", body: "Body", data: TARGET, sound: true, interruptionLevel: "timeSensitive" },
    trigger: { channelId: "calledToQueue" }
  });
});

test("a reminder has a date trigger on its channel", async () => {
  await createNotificationService().schedule(CALL, NOW_MS + 60_000);

  expect(getRequest().trigger).toEqual({ type: "date", date: NOW_MS + 60_000, channelId: "calledToQueue" });
});

test("a reminder that is due now is scheduled late enough for iOS to accept it", async () => {
  await createNotificationService().schedule(CALL, NOW_MS);

  expect(getRequest().trigger.date).toBe(NOW_MS + 2000);
});

test.each([
  ["development", "sandbox"],
  [null, "production"]
])("an iOS token of environment %s belongs to APNs %s", async (environment, apnsEnvironment) => {
  Notifications.getDevicePushTokenAsync.mockResolvedValue({ type: "ios", data: "abc" });
  getIosPushNotificationServiceEnvironmentAsync.mockResolvedValue(environment);

  expect(await collectTokens()).toHaveBeenCalledWith({ value: "abc", apnsEnvironment });
});

test("a token that arrives after a failed request is reported", async () => {
  Notifications.getDevicePushTokenAsync.mockRejectedValue(new Error("E_REGISTRATION_FAILED"));
  const listener = await collectTokens();

  nativeEvents.emit("token", { type: "android", data: "abc" });
  await jest.advanceTimersByTimeAsync(0);

  expect(listener.mock.calls).toEqual([[{ value: "abc", apnsEnvironment: null }]]);
});

test("a push in the foreground goes to the listener in place of the system", async () => {
  const listener = jest.fn();
  createNotificationService().subscribeToPushes(listener);

  nativeEvents.emit("received", createNotification(createPush()));

  expect(listener).toHaveBeenCalledWith(createPush());
  expect(await getBehavior(createPush())).toMatchObject({ shouldShowBanner: false, shouldPlaySound: false });
});

test("the system shows a push that arrives before there is a listener", async () => {
  createNotificationService();

  expect(await getBehavior(createPush())).toMatchObject({ shouldShowBanner: true, shouldPlaySound: true });
});

test("a local notification is shown, and is not mistaken for a push", async () => {
  const listener = jest.fn();
  createNotificationService().subscribeToPushes(listener);

  nativeEvents.emit("received", createNotification(TARGET));

  expect(listener).not.toHaveBeenCalled();
  expect(await getBehavior(TARGET)).toMatchObject({ shouldShowBanner: true, shouldPlaySound: true });
});

test("the tap that launched the app is reported and then cleared", () => {
  Notifications.getLastNotificationResponse.mockReturnValueOnce({
    notification: createNotification(createPush())
  });
  const listener = jest.fn();

  createNotificationService().subscribeToTaps(listener);

  expect(listener).toHaveBeenCalledWith(TARGET);
  expect(Notifications.clearLastNotificationResponse).toHaveBeenCalled();
});

test("a tap on a notification without a target is ignored", () => {
  const listener = jest.fn();
  createNotificationService().subscribeToTaps(listener);

  nativeEvents.emit("response", { notification: createNotification({}) });

  expect(listener).not.toHaveBeenCalled();
});
