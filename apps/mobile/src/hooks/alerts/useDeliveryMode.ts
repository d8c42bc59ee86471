import { useConnectionState } from "@/hooks/events/useConnection";
import { useActiveEvent } from "@/providers/ActiveEventProvider";
import { useAlertStatusStore, useDeliveryStore } from "@/stores/alertDeliveryStore";
import { useIsForeground } from "@/stores/deviceStore";
import {
  type AcceptedRegistration,
  type DeliveryMode,
  getDeliveryMode
} from "@/utilities/alerts/deliveryMode";

function useAcceptedRegistration(): AcceptedRegistration | null {
  const eventKey = useActiveEvent()?.key;
  return useDeliveryStore(({ registration }) => (registration?.eventKey === eventKey ? registration : null));
}

/** A request that is unanswered when the app closes counts as failed, since no code may run when it times out. */
function useHasRegistrationFailed(): boolean {
  const isForeground = useIsForeground();
  return useAlertStatusStore(
    (status) => status.hasRegistrationFailed || (status.isRegistrationPending && !isForeground)
  );
}

export function useDeliveryMode(): DeliveryMode {
  return getDeliveryMode({
    isDemo: useActiveEvent()?.isDemo === true,
    isOffline: useConnectionState() === "offline",
    hasRegistrationFailed: useHasRegistrationFailed(),
    registration: useAcceptedRegistration()
  });
}

/** True while the server pushes to this device, even if the app cannot reach the server at the moment. */
export function useHasPushRegistration(): boolean {
  const registration = useAcceptedRegistration();
  return registration !== null && registration.isPushAvailable && registration.hasToken;
}
