import { Camera, type PermissionResponse } from "expo-camera";
import { notificationAsync, NotificationFeedbackType } from "expo-haptics";
import { activateKeepAwakeAsync, deactivateKeepAwake } from "expo-keep-awake";
import { openSettings } from "expo-linking";

import type { CameraPermission, CardServices } from "./cardServices";
import { createBrightnessSetter } from "./deviceBrightness";
import { DeviceQrCamera } from "./DeviceQrCamera";

const KEEP_AWAKE_TAG = "card-qr-code";
const HAPTIC_TYPES = { success: NotificationFeedbackType.Success, error: NotificationFeedbackType.Error };

function convertPermission({ granted, canAskAgain }: PermissionResponse): CameraPermission {
  if (granted) return "granted";
  return canAskAgain ? "askable" : "blocked";
}

export function createDeviceCardServices(): CardServices {
  return {
    QrCamera: DeviceQrCamera,
    getCameraPermission: () => Camera.getCameraPermissionsAsync().then(convertPermission),
    requestCameraPermission: () => Camera.requestCameraPermissionsAsync().then(convertPermission),
    openSettings: () => void openSettings().catch(console.warn),
    setFullBrightness: createBrightnessSetter(),
    setKeepAwake(isEnabled) {
      (isEnabled ? activateKeepAwakeAsync : deactivateKeepAwake)(KEEP_AWAKE_TAG).catch(console.warn);
    },
    playHaptic: (kind) => void notificationAsync(HAPTIC_TYPES[kind]).catch(console.warn)
  };
}
