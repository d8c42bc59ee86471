import { Platform } from "react-native";

import type { AlertServices } from "./alertServices";
import { createNotificationService } from "./deviceNotifications";
import { createLiveActivityService } from "./liveActivity";
import { createOngoingNotificationService } from "./ongoingNotification";

/** Call it at module scope of the entry file: Android also starts the app without a UI, to run a task. */
export function createDeviceAlertServices(): AlertServices {
  const notifications = createNotificationService();
  return Platform.OS === "ios"
    ? { platform: "ios", notifications, liveDisplay: createLiveActivityService() }
    : { platform: "android", notifications, liveDisplay: createOngoingNotificationService() };
}
