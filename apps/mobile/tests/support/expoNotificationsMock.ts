import { EventEmitter } from "node:events";

/** Emits "token", "received" and "response" to the listeners that the adapter has added. */
export const nativeEvents = new EventEmitter();

function createListenerAdder(eventName) {
  return (listener) => {
    nativeEvents.on(eventName, listener);
    return { remove: () => nativeEvents.off(eventName, listener) };
  };
}

/** The module's real enums with mock functions: `jest.mock("expo-notifications", () => createModuleMock())`. */
export function createModuleMock() {
  return {
    ...jest.requireActual("expo-notifications/build/Notifications.types"),
    ...jest.requireActual("expo-notifications/build/NotificationChannelManager.types"),
    addNotificationReceivedListener: createListenerAdder("received"),
    addNotificationResponseReceivedListener: createListenerAdder("response"),
    addPushTokenListener: createListenerAdder("token"),
    cancelScheduledNotificationAsync: jest.fn(),
    clearLastNotificationResponse: jest.fn(),
    dismissNotificationAsync: jest.fn(),
    getDevicePushTokenAsync: jest.fn(),
    getExactAlarmPermissionsAsync: jest.fn(async () => ({ granted: true })),
    getLastNotificationResponse: jest.fn(() => null),
    getPermissionsAsync: jest.fn(async () => ({ granted: true, canAskAgain: true })),
    getPresentedNotificationsAsync: jest.fn(async () => []),
    registerTaskAsync: jest.fn(),
    scheduleNotificationAsync: jest.fn(),
    setNotificationChannelAsync: jest.fn(),
    setNotificationHandler: jest.fn(),
    unregisterTaskAsync: jest.fn()
  };
}
