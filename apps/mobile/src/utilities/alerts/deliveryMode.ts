/** Only in "push" does the server raise the alerts. Each other value is a reason why the app does. */
export type DeliveryMode = "push" | "demo" | "offline" | "unregistered" | "serverWithoutPush" | "noToken";

/** What the server last accepted. */
export interface AcceptedRegistration {
  eventKey: string;
  isPushAvailable: boolean;
  hasToken: boolean;
}

interface DeliveryFacts {
  isDemo: boolean;
  isOffline: boolean;
  hasRegistrationFailed: boolean;
  /** Null unless it is for the active event. */
  registration: AcceptedRegistration | null;
}

export function getDeliveryMode({
  isDemo,
  isOffline,
  hasRegistrationFailed,
  registration
}: DeliveryFacts): DeliveryMode {
  if (isDemo) return "demo";
  if (isOffline) return "offline";
  if (!registration || hasRegistrationFailed) return "unregistered";
  if (!registration.isPushAvailable) return "serverWithoutPush";
  return registration.hasToken ? "push" : "noToken";
}
