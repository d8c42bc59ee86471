import { Platform } from "react-native";

import type { AlertServices } from "./alertServices";
import { createNotificationService } from "./deviceNotifications";
import type * as LiveActivityModule from "./liveActivity";
import { createOngoingNotificationService } from "./ongoingNotification";

/** Call it at module scope of the entry file: Android also starts the app without a UI, to run a task. */
export function createDeviceAlertServices(): AlertServices {
  const notifications = createNotificationService();
  if (Platform.OS === "ios") {
    // eslint-disable-next-line @typescript-eslint/no-require-imports -- An import would load SwiftUI's views on Android.
    const { createLiveActivityService } = require("./liveActivity") as typeof LiveActivityModule;
    return { platform: "ios", notifications, liveDisplay: createLiveActivityService() };
  }
  return { platform: "android", notifications, liveDisplay: createOngoingNotificationService() };
}
