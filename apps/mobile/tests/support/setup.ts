import "@shopify/flash-list/jestSetup";

import AsyncStorage from "@react-native-async-storage/async-storage";

import { NOW_MS } from "./factories";

jest.mock("@react-native-async-storage/async-storage", () =>
  jest.requireActual("@react-native-async-storage/async-storage/jest/async-storage-mock")
);
jest.mock("react-native-keyboard-controller", () =>
  jest.requireActual("react-native-keyboard-controller/jest")
);

beforeEach(async () => {
  jest.useFakeTimers({ now: NOW_MS });
  await AsyncStorage.clear();
});
