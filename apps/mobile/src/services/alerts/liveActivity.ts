import { addPushToStartTokenListener, createLiveActivity, type LiveActivity } from "expo-widgets";

import type { LiveDisplayState } from "@/api/devices";

import type { LiveDisplayService } from "./alertServices";
import { renderLiveActivity } from "./liveActivityLayout";

/** A push names the layout that renders it, so this value is part of the push contract. */
const ACTIVITY_NAME = "QueueActivity";

type Activity = LiveActivity<LiveDisplayState>;

export function createLiveActivityService(): LiveDisplayService {
  const factory = createLiveActivity(ACTIVITY_NAME, renderLiveActivity);

  async function applyToActivities(action: (activity: Activity) => Promise<void>): Promise<void> {
    await Promise.all(factory.getInstances().map(action));
  }

  return {
    requiresNotificationPermission: false,
    async start(state) {
      // The new activity starts first, so that the old one stays if the system refuses.
      const oldActivities = factory.getInstances();
      const id = factory.start(state, undefined, new Date(state.staleAt)).getId();
      await Promise.all(oldActivities.map((activity) => activity.end("immediate")));
      return id;
    },
    isRunning(id) {
      const activities = factory.getInstances();
      return Promise.resolve(activities.length === 1 && activities[0]?.getId() === id);
    },
    update: (state) => applyToActivities((activity) => activity.update(state, new Date(state.staleAt))),
    end: (finalState) => applyToActivities((activity) => activity.end("default", finalState)),
    dismiss: () => applyToActivities((activity) => activity.end("immediate")),
    // iOS applies pushes without the app, and `dismiss` invalidates the token that they are sent to.
    setPushUpdatesEnabled: () => Promise.resolve(),
    subscribeToUpdateToken(id, listener) {
      const activity = factory.getInstances().find((instance) => instance.getId() === id);
      const subscription = activity?.addPushTokenListener(({ pushToken }) => listener(pushToken));
      // The token may have been issued before the listener was added. This rejects once the activity has ended.
      activity?.getPushToken().then(
        (token) => token && listener(token),
        () => undefined
      );
      return () => subscription?.remove();
    },
    subscribeToStartToken(listener) {
      const subscription = addPushToStartTokenListener((event) => listener(event.activityPushToStartToken));
      return () => subscription.remove();
    }
  };
}
