import { restoreSystemBrightnessAsync, setBrightnessAsync } from "expo-brightness";
import { Platform } from "react-native";

import { createBrightnessSetter } from "@/services/cards/deviceBrightness";

jest.mock("expo-brightness", () => ({
  getBrightnessAsync: jest.fn(async () => 0.4),
  setBrightnessAsync: jest.fn(async () => {}),
  restoreSystemBrightnessAsync: jest.fn(async () => {})
}));

async function applyChanges(platform, changes) {
  jest.clearAllMocks();
  jest.replaceProperty(Platform, "OS", platform);
  changes.forEach(createBrightnessSetter());
  await jest.runAllTimersAsync();
}

test("on iOS, leaving before the raise has finished still ends at the user's brightness", async () => {
  await applyChanges("ios", [true, false]);

  expect(setBrightnessAsync.mock.calls).toEqual([[1], [0.4]]);
});

test("on Android, restoring hands the brightness back to the system", async () => {
  await applyChanges("android", [true, false]);

  expect(setBrightnessAsync.mock.calls).toEqual([[1]]);
  expect(restoreSystemBrightnessAsync).toHaveBeenCalledTimes(1);
});

test("a second restore leaves the brightness alone", async () => {
  await applyChanges("ios", [true, false, false]);

  expect(setBrightnessAsync).toHaveBeenCalledTimes(2);
});
