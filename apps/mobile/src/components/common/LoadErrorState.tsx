import CloudAlert from "lucide-react-native/icons/cloud-alert";
import WifiOff from "lucide-react-native/icons/wifi-off";
import type { ReactNode } from "react";

import { ApiError } from "@/api/httpClient";

import { EmptyState } from "./EmptyState";

interface LoadErrorStateProps {
  /** What failed to load, such as "the schedule". */
  subject: string;
  error: unknown;
  onRetry: () => Promise<void>;
}

/** A request failed and the device has no saved copy to show. */
export function LoadErrorState({ subject, error, onRetry }: LoadErrorStateProps): ReactNode {
  const action = { label: "Retry", onPress: () => void onRetry() };
  return error instanceof ApiError ? (
    <EmptyState
      icon={CloudAlert}
      title={`Couldn't load ${subject}`}
      message="The event's feed isn't answering right now. Try again in a moment."
      action={action}
    />
  ) : (
    <EmptyState
      icon={WifiOff}
      title="No connection"
      message={`Connect once to load ${subject}. After that, a copy stays on this device.`}
      action={action}
    />
  );
}
