import Camera from "lucide-react-native/icons/camera";
import CameraOff from "lucide-react-native/icons/camera-off";
import type { ReactNode } from "react";

import { EmptyState } from "@/components/common/EmptyState";
import { ScrollContent } from "@/layout/ScrollContent";

const STATES = {
  askable: {
    icon: Camera,
    title: "Scanning needs the camera",
    message: "Queueside uses it only to read QR codes. No picture is saved or sent.",
    actionLabel: "Allow the camera"
  },
  blocked: {
    icon: CameraOff,
    title: "Camera access is off",
    message: "Turn it on in Settings to scan cards. No picture is saved or sent.",
    actionLabel: "Open Settings"
  },
  failed: {
    icon: CameraOff,
    title: "The camera didn't start",
    message: "Another app may be using it. Close that app, then try again.",
    actionLabel: "Try again"
  }
};

interface CameraUnavailableProps {
  cause: keyof typeof STATES;
  onAction: () => void;
}

export function CameraUnavailable({ cause, onAction }: CameraUnavailableProps): ReactNode {
  const { actionLabel, ...texts } = STATES[cause];
  return (
    <ScrollContent>
      <EmptyState {...texts} action={{ label: actionLabel, onPress: onAction }} />
    </ScrollContent>
  );
}
