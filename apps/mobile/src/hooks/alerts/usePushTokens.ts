import { useEffect } from "react";

import { useServices } from "@/services/services";
import { updateDeliveryState, useDeliveryStore } from "@/stores/alertDeliveryStore";
import { useHasNetwork } from "@/stores/deviceStore";

import { useForegroundStartTime } from "./useForegroundStartTime";

function setUpdateToken(displayId: string, token: string): void {
  const { display } = useDeliveryStore.getState();
  if (display?.id === displayId) updateDeliveryState({ display: { ...display, token } });
}

/** Keeps the stored tokens current. It requests none until `isEnabled`, since that contacts Apple or Google. */
export function usePushTokens(isEnabled: boolean): void {
  const { notifications, liveDisplay } = useServices().alerts;
  const displayId = useDeliveryStore((state) => state.display?.id);
  // A request that failed offline, or with Live Activities turned off, has to be made again.
  const hasNetwork = useHasNetwork();
  const foregroundStartMs = useForegroundStartTime();

  useEffect(() => {
    if (!isEnabled) return;
    const subscriptions = [
      notifications.subscribeToToken(({ value, apnsEnvironment }) =>
        updateDeliveryState({ pushToken: value, apnsEnvironment })
      ),
      liveDisplay.subscribeToStartToken((pushToStartToken) => updateDeliveryState({ pushToStartToken }))
    ];
    return () => subscriptions.forEach((unsubscribe) => unsubscribe());
  }, [notifications, liveDisplay, isEnabled, hasNetwork, foregroundStartMs]);

  useEffect(() => {
    if (!isEnabled || displayId === undefined) return;
    return liveDisplay.subscribeToUpdateToken(displayId, (token) => setUpdateToken(displayId, token));
  }, [liveDisplay, isEnabled, displayId]);
}
