import { useEffect, useState } from "react";

import { useDeviceStore } from "@/stores/deviceStore";

/** The device time at which the app last came to the foreground. Leaving it does not change the value. */
export function useForegroundStartTime(): number {
  const [startTimeMs, setStartTimeMs] = useState(Date.now);

  useEffect(
    () =>
      useDeviceStore.subscribe((current, previous) => {
        if (current.isForeground && !previous.isForeground) setStartTimeMs(Date.now());
      }),
    []
  );

  return startTimeMs;
}
