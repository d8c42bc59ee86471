import type { AlertPayload, AlertType, DeviceRegistration, LiveDisplayState } from "@/api/devices";
import type { NotificationText } from "@/utilities/alerts/alertText";

type Unsubscribe = () => void;

export interface NotificationPermission {
  /** "denied" means that only the system's settings can grant it. */
  status: "granted" | "undetermined" | "denied";
  /** False while Android may delay scheduled notifications. */
  hasExactTiming: boolean;
}

/** What a tap on a notification opens. */
export interface NotificationTarget {
  eventKey: string;
  itemId: string;
  type?: AlertType;
}

export interface LocalNotification extends NotificationText {
  /** A notification replaces an earlier one with the same id. */
  id: string;
  type: AlertType;
  target?: NotificationTarget;
}

export interface DeviceToken {
  value: string;
  apnsEnvironment: "sandbox" | "production" | null;
}

export interface NotificationService {
  getPermission: () => Promise<NotificationPermission>;
  requestPermission: () => Promise<NotificationPermission>;
  requestExactTiming: () => Promise<void>;
  present: (notification: LocalNotification) => Promise<void>;
  schedule: (notification: LocalNotification, deviceTimeMs: number) => Promise<void>;
  cancel: (id: string) => Promise<void>;
  /** Requests the token from APNs or FCM. A device that cannot get one never calls `listener`. */
  subscribeToToken: (listener: (token: DeviceToken) => void) => Unsubscribe;
  /** A push that arrives in the foreground goes to `listener`, and the system does not show it. */
  subscribeToPushes: (listener: (alert: AlertPayload) => void) => Unsubscribe;
  /** Also reports the tap that launched the app. */
  subscribeToTaps: (listener: (target: NotificationTarget) => void) => Unsubscribe;
}

/** A Live Activity on iOS, and an ongoing notification on Android. */
export interface LiveDisplayService {
  requiresNotificationPermission: boolean;
  /** Replaces any running display and returns the new one's id. Rejects when the system forbids it. */
  start: (state: LiveDisplayState) => Promise<string>;
  /** False also when the server has started a second display beside `id`. */
  isRunning: (id: string) => Promise<boolean>;
  update: (state: LiveDisplayState) => Promise<void>;
  /** Stops a running display, and leaves `finalState` on the lock screen. */
  end: (finalState: LiveDisplayState) => Promise<void>;
  /** Removes the display at once. */
  dismiss: () => Promise<void>;
  setPushUpdatesEnabled: (isEnabled: boolean) => Promise<void>;
  subscribeToUpdateToken: (id: string, listener: (token: string) => void) => Unsubscribe;
  subscribeToStartToken: (listener: (token: string) => void) => Unsubscribe;
}

export interface AlertServices {
  platform: DeviceRegistration["platform"];
  notifications: NotificationService;
  liveDisplay: LiveDisplayService;
}
