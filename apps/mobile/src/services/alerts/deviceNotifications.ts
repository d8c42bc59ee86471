import { getIosPushNotificationServiceEnvironmentAsync } from "expo-application";
import {
  addNotificationReceivedListener,
  addNotificationResponseReceivedListener,
  addPushTokenListener,
  cancelScheduledNotificationAsync,
  clearLastNotificationResponse,
  type DateTriggerInput,
  type DevicePushToken,
  getDevicePushTokenAsync,
  getExactAlarmPermissionsAsync,
  getLastNotificationResponse,
  getPermissionsAsync,
  type Notification,
  type NotificationResponse,
  type PermissionResponse,
  requestExactAlarmPermissionsAsync,
  requestPermissionsAsync,
  SchedulableTriggerInputTypes,
  scheduleNotificationAsync,
  setNotificationHandler
} from "expo-notifications";

import type { AlertPayload } from "@/api/devices";
import { SECOND_MS } from "@/utilities/time/duration";

import type {
  DeviceToken,
  LocalNotification,
  NotificationPermission,
  NotificationService
} from "./alertServices";
import { createAndroidChannels } from "./androidChannels";
import { alertPayloadSchema, notificationTargetSchema } from "./pushSchemas";

// iOS truncates a trigger to whole seconds, and rejects one that is then in the past.
const MIN_SCHEDULE_DELAY_MS = 2 * SECOND_MS;

async function toPermission({ granted, canAskAgain }: PermissionResponse): Promise<NotificationPermission> {
  const exactAlarm = await getExactAlarmPermissionsAsync();
  // Android reports the status "denied" before its first prompt, so only `canAskAgain` tells the two apart.
  const refusal = canAskAgain ? "undetermined" : "denied";
  return { status: granted ? "granted" : refusal, hasExactTiming: exactAlarm.granted };
}

async function toDeviceToken(token: DevicePushToken): Promise<DeviceToken> {
  const value = String(token.data);
  if (token.type !== "ios") return { value, apnsEnvironment: null };
  const environment = await getIosPushNotificationServiceEnvironmentAsync();
  // An App Store build has no provisioning profile to read, and so reports null.
  return { value, apnsEnvironment: environment === "development" ? "sandbox" : "production" };
}

async function postNotification(
  { id, type, title, body, target }: LocalNotification,
  trigger?: DateTriggerInput
): Promise<void> {
  const isUrgent = type === "calledToQueue" || type === "onField";
  await scheduleNotificationAsync({
    identifier: id,
    content: {
      title,
      body,
      data: { ...target },
      sound: true,
      interruptionLevel: isUrgent ? "timeSensitive" : "active"
    },
    trigger: { ...trigger, channelId: type }
  });
}

/** Only a push carries a complete payload; a local notification carries its target alone. */
function decodePush({ request }: Notification): AlertPayload | undefined {
  return alertPayloadSchema.safeParse(request.content.data).data;
}

export function createNotificationService(): NotificationService {
  let hasPushListener = false;

  setNotificationHandler({
    handleNotification(notification) {
      const isShown = !(hasPushListener && decodePush(notification));
      return Promise.resolve({
        shouldShowBanner: isShown,
        shouldShowList: isShown,
        shouldPlaySound: isShown,
        shouldSetBadge: false
      });
    }
  });

  return {
    async getPermission() {
      await createAndroidChannels();
      return toPermission(await getPermissionsAsync());
    },
    async requestPermission() {
      const request = { ios: { allowAlert: true, allowSound: true } };
      return toPermission(await requestPermissionsAsync(request));
    },
    async requestExactTiming() {
      await requestExactAlarmPermissionsAsync();
    },
    present: (notification) => postNotification(notification),
    schedule: (notification, deviceTimeMs) =>
      postNotification(notification, {
        type: SchedulableTriggerInputTypes.DATE,
        date: Math.max(deviceTimeMs, Date.now() + MIN_SCHEDULE_DELAY_MS)
      }),
    cancel: (id) => cancelScheduledNotificationAsync(id),
    subscribeToToken(listener) {
      const reportToken = (token: DevicePushToken): void => void toDeviceToken(token).then(listener);
      const subscription = addPushTokenListener(reportToken);
      // This rejects offline, and on Android without a Firebase project. Settings then shows that mode.
      getDevicePushTokenAsync().then(reportToken, () => undefined);
      return () => subscription.remove();
    },
    subscribeToPushes(listener) {
      const subscription = addNotificationReceivedListener((notification) => {
        const alert = decodePush(notification);
        if (alert) listener(alert);
      });
      hasPushListener = true;
      return () => {
        hasPushListener = false;
        subscription.remove();
      };
    },
    subscribeToTaps(listener) {
      function reportTap(response: NotificationResponse | null): void {
        const target = notificationTargetSchema.safeParse(response?.notification.request.content.data).data;
        clearLastNotificationResponse();
        if (target) listener(target);
      }
      const subscription = addNotificationResponseReceivedListener(reportTap);
      reportTap(getLastNotificationResponse());
      return () => subscription.remove();
    }
  };
}
