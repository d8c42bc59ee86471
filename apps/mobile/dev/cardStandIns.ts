import { Platform } from "react-native";

import type { CameraPermission, CardServices } from "@/services/cards/cardServices";

import { QrCameraStandIn } from "./QrCameraStandIn";

/** In the preview, this localStorage key selects another state of the camera permission. */
const PERMISSION_KEY = "standIn.cameraPermission";

function getCameraPermission(): Promise<CameraPermission> {
  const storedPermission = Platform.OS === "web" ? localStorage.getItem(PERMISSION_KEY) : null;
  return Promise.resolve((storedPermission ?? "granted") as CameraPermission);
}

function ignoreCall(): void {
  // A browser has no brightness, haptics or app settings to control.
}

export function createCardStandIns(): CardServices {
  return {
    QrCamera: QrCameraStandIn,
    getCameraPermission,
    requestCameraPermission: getCameraPermission,
    openSettings: ignoreCall,
    setFullBrightness: ignoreCall,
    setKeepAwake: ignoreCall,
    playHaptic: ignoreCall
  };
}
