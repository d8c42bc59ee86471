import { defineTask } from "expo-task-manager";
import { createLiveActivity } from "expo-widgets";
import { Platform } from "react-native";

import { createDeviceAlertServices } from "@/services/alerts/deviceAlertServices";

jest.mock("expo-notifications", () =>
  jest.requireActual("../../support/expoNotificationsMock").createModuleMock()
);
jest.mock("expo-task-manager", () => ({ defineTask: jest.fn() }));
jest.mock("expo-widgets", () => ({ createLiveActivity: jest.fn() }));

test("creating the services at once defines Android's background task or iOS's activity, never both", () => {
  const { platform } = createDeviceAlertServices();

  expect(platform).toBe(Platform.OS);
  expect(defineTask).toHaveBeenCalledTimes(Platform.OS === "android" ? 1 : 0);
  expect(createLiveActivity).toHaveBeenCalledTimes(Platform.OS === "ios" ? 1 : 0);
});
