import { useEffect, useRef, useState } from "react";

import type { CameraPermission } from "@/services/cards/cardServices";
import { useServices } from "@/services/services";
import { useIsForeground } from "@/stores/deviceStore";

interface CameraAccess {
  /** Undefined until the system has answered. */
  permission: CameraPermission | undefined;
  requestPermission: () => void;
}

/** Prompts once when the scanner opens, and checks again after each return from Settings. */
export function useCameraPermission(): CameraAccess {
  const { getCameraPermission, requestCameraPermission } = useServices().cards;
  const isForeground = useIsForeground();
  const [permission, setPermission] = useState<CameraPermission>();
  const hasPrompted = useRef(false);

  useEffect(() => {
    if (!isForeground) return;
    // Android's prompt sends the app to the background, so prompting on every return would loop.
    const readPermission = hasPrompted.current ? getCameraPermission : requestCameraPermission;
    hasPrompted.current = true;
    void readPermission().then(setPermission);
  }, [isForeground, getCameraPermission, requestCameraPermission]);

  return { permission, requestPermission: () => void requestCameraPermission().then(setPermission) };
}
