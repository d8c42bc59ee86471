import type { ComponentType } from "react";

/** "askable" means that the system will show its prompt; "blocked", that only Settings can grant it. */
export type CameraPermission = "granted" | "askable" | "blocked";

export interface QrCameraProps {
  isTorchOn: boolean;
  /** Called repeatedly, for as long as a code is in view. */
  onScan: (text: string) => void;
  onError: () => void;
}

export interface CardServices {
  /** The back camera's preview. It fills its parent. */
  QrCamera: ComponentType<QrCameraProps>;
  getCameraPermission: () => Promise<CameraPermission>;
  requestCameraPermission: () => Promise<CameraPermission>;
  openSettings: () => void;
  /** False restores the brightness that the user had. */
  setFullBrightness: (isEnabled: boolean) => void;
  setKeepAwake: (isEnabled: boolean) => void;
  playHaptic: (kind: "success" | "error") => void;
}
