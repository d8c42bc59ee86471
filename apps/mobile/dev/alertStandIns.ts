import type { AlertPayload, LiveDisplayState } from "@/api/devices";
import { showToast } from "@/components/common/showToast";
import type {
  AlertServices,
  DeviceToken,
  LiveDisplayService,
  LocalNotification,
  NotificationPermission,
  NotificationService,
  NotificationTarget
} from "@/services/alerts/alertServices";

/** The state of the simulated phone. Tests set and read it. */
export interface FakePhone {
  platform: AlertServices["platform"];
  permission: NotificationPermission;
  /** The user's answer to the permission prompt. */
  promptAnswer: NotificationPermission["status"];
  pushToken: string | null;
  canStartLiveDisplay: boolean;
  /** The notification whose tap launches the app. */
  launchTarget: NotificationTarget | null;
  presented: LocalNotification[];
  lockScreen: { id: string; state: LiveDisplayState } | null;
}

export interface AlertStandIns extends AlertServices {
  phone: FakePhone;
  receivePush: (alert: AlertPayload) => void;
  tapNotification: (target: NotificationTarget) => void;
  changeToken: (value: string) => void;
}

declare global {
  /** A browser test sets this before the app starts, and reads it afterwards. */
  var fakePhone: Partial<FakePhone> | undefined;
}

function createEmitter<Value>(): {
  subscribe: (listener: (value: Value) => void) => () => void;
  emit: (value: Value) => void;
} {
  const listeners = new Set<(value: Value) => void>();
  return {
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    emit: (value) => listeners.forEach((listener) => listener(value))
  };
}

/* eslint-disable @typescript-eslint/require-await -- The interfaces are asynchronous and these stand-ins are not. */
function createLiveDisplayStandIn(phone: FakePhone): LiveDisplayService {
  let startCount = 0;
  const isRunning = (): boolean => phone.lockScreen !== null && phone.lockScreen.state.event !== "end";
  async function showState(state: LiveDisplayState): Promise<void> {
    if (phone.lockScreen && isRunning()) phone.lockScreen.state = state;
  }
  function issueToken(token: string, listener: (token: string) => void): () => void {
    if (phone.platform === "ios" && phone.pushToken !== null) listener(token);
    return () => undefined;
  }

  return {
    requiresNotificationPermission: phone.platform === "android",
    async start(state) {
      if (!phone.canStartLiveDisplay) throw new Error("canStartLiveDisplay is false");
      phone.lockScreen = { id: `display-${++startCount}`, state };
      return phone.lockScreen.id;
    },
    isRunning: async (id) => isRunning() && phone.lockScreen?.id === id,
    update: showState,
    end: showState,
    async dismiss() {
      phone.lockScreen = null;
    },
    setPushUpdatesEnabled: async () => undefined,
    subscribeToUpdateToken: (id, listener) => issueToken(`${id}-token`, listener),
    subscribeToStartToken: (listener) => issueToken("start-token", listener)
  };
}

/** Shows notifications as toasts. By default it has no push token, so the app raises its own alerts. */
export function createAlertStandIns(overrides = globalThis.fakePhone ?? {}): AlertStandIns {
  const defaults: FakePhone = {
    platform: "ios",
    permission: { status: "undetermined", hasExactTiming: true },
    promptAnswer: "granted",
    pushToken: null,
    canStartLiveDisplay: true,
    launchTarget: null,
    presented: [],
    lockScreen: null
  };
  const phone = Object.assign(overrides, { ...defaults, ...overrides });
  const timers = new Map<string, ReturnType<typeof setTimeout>>();
  const tokens = createEmitter<DeviceToken>();
  const pushes = createEmitter<AlertPayload>();
  const taps = createEmitter<NotificationTarget>();

  function presentNotification(notification: LocalNotification): void {
    phone.presented.push(notification);
    showToast("info", notification.title, notification.body);
  }

  const notifications: NotificationService = {
    getPermission: async () => phone.permission,
    async requestPermission() {
      phone.permission = { ...phone.permission, status: phone.promptAnswer };
      return phone.permission;
    },
    async requestExactTiming() {
      phone.permission = { ...phone.permission, hasExactTiming: true };
    },
    present: async (notification) => presentNotification(notification),
    async schedule(notification, deviceTimeMs) {
      clearTimeout(timers.get(notification.id));
      timers.set(
        notification.id,
        setTimeout(() => presentNotification(notification), deviceTimeMs - Date.now())
      );
    },
    cancel: async (id) => clearTimeout(timers.get(id)),
    subscribeToToken(listener) {
      if (phone.pushToken !== null) listener({ value: phone.pushToken, apnsEnvironment: null });
      return tokens.subscribe(listener);
    },
    subscribeToPushes: pushes.subscribe,
    subscribeToTaps(listener) {
      if (phone.launchTarget) listener(phone.launchTarget);
      phone.launchTarget = null;
      return taps.subscribe(listener);
    }
  };

  return {
    platform: phone.platform,
    notifications,
    liveDisplay: createLiveDisplayStandIn(phone),
    phone,
    receivePush: pushes.emit,
    tapNotification: taps.emit,
    changeToken(value) {
      phone.pushToken = value;
      tokens.emit({ value, apnsEnvironment: null });
    }
  };
}
