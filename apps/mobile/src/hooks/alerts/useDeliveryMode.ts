import { useConnectionState } from "@/hooks/events/useConnection";
import { useActiveEvent } from "@/providers/ActiveEventProvider";
import { useAlertStatusStore, useDeliveryStore } from "@/stores/alertDeliveryStore";
import {
  type AcceptedRegistration,
  type DeliveryMode,
  getDeliveryMode
} from "@/utilities/alerts/deliveryMode";

function useAcceptedRegistration(): AcceptedRegistration | null {
  const eventKey = useActiveEvent()?.key;
  return useDeliveryStore(({ registration }) => (registration?.eventKey === eventKey ? registration : null));
}

export function useDeliveryMode(): DeliveryMode {
  return getDeliveryMode({
    isDemo: useActiveEvent()?.isDemo === true,
    isOffline: useConnectionState() === "offline",
    hasRegistrationFailed: useAlertStatusStore((status) => status.hasRegistrationFailed),
    registration: useAcceptedRegistration()
  });
}

/** True while the server pushes to this device, even if the app cannot reach the server at the moment. */
export function useHasPushRegistration(): boolean {
  const registration = useAcceptedRegistration();
  return registration !== null && registration.isPushAvailable && registration.hasToken;
}
