import { router } from "expo-router";
import { useEffect } from "react";

import { useActiveEvent } from "@/providers/ActiveEventProvider";
import type { NotificationTarget } from "@/services/alerts/alertServices";
import { useServices } from "@/services/services";

function openTarget({ type, itemId }: NotificationTarget): void {
  if (type === "announcements") router.navigate("/announcements");
  else if (type === "lunch" || type === "allianceSelection") router.dismissTo("/");
  else router.navigate({ pathname: "/match/[id]", params: { id: itemId } });
}

export function useNotificationTaps(): void {
  const { notifications } = useServices().alerts;
  const eventKey = useActiveEvent()?.key;

  useEffect(
    () =>
      notifications.subscribeToTaps((target) => {
        // Item ids repeat across events, so another event's notification would open the wrong match.
        if (target.eventKey === eventKey) openTarget(target);
      }),
    [notifications, eventKey]
  );
}
