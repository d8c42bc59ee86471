import {
  cancelScheduledNotificationAsync,
  dismissNotificationAsync,
  getPresentedNotificationsAsync,
  type NotificationContentInput,
  type NotificationTaskPayload,
  registerTaskAsync,
  SchedulableTriggerInputTypes,
  scheduleNotificationAsync,
  unregisterTaskAsync
} from "expo-notifications";
import { defineTask, isTaskRegisteredAsync } from "expo-task-manager";

import type { LiveDisplayState } from "@/api/devices";
import { formatLiveDisplayText } from "@/utilities/alerts/liveDisplayText";
import { createTimeFormatter } from "@/utilities/time/timeFormatter";

import type { LiveDisplayService } from "./alertServices";
import { LIVE_DISPLAY_CHANNEL_ID } from "./androidChannels";
import { liveDisplayStateSchema } from "./pushSchemas";

const TASK_NAME = "live-display-update";
const NOTIFICATION_ID = "live-display";

async function findDisplayedData(): Promise<Record<string, unknown> | undefined> {
  const notifications = await getPresentedNotificationsAsync();
  return notifications.find(({ request }) => request.identifier === NOTIFICATION_ID)?.request.content.data;
}

async function postContent(content: NotificationContentInput, date?: number): Promise<void> {
  const channelId = LIVE_DISPLAY_CHANNEL_ID;
  await scheduleNotificationAsync({
    identifier: NOTIFICATION_ID,
    content,
    trigger: date ? { type: SchedulableTriggerInputTypes.DATE, date, channelId } : { channelId }
  });
}

async function showState(state: LiveDisplayState): Promise<void> {
  const { eventKey, updatedAt } = state;
  const formatter = createTimeFormatter();
  const updateTime = formatter.formatTime(updatedAt);
  const match = state.content.teams[0]?.match ?? state.content.match;
  const data = { eventKey, itemId: match?.id, updatedAt, isRunning: state.event !== "end" };
  const content = { ...formatLiveDisplayText(state, formatter), data, sound: false };
  const staleContent = { ...content, subtitle: `Not updated since ${updateTime}` };
  const staleAtMs = Date.parse(state.staleAt);

  await cancelScheduledNotificationAsync(NOTIFICATION_ID);
  if (!data.isRunning) return postContent({ ...content, subtitle: `Ended ${updateTime}` });
  if (staleAtMs <= Date.now()) return postContent(staleContent);
  await postContent({ ...content, subtitle: `Updated ${updateTime}`, sticky: true, autoDismiss: false });
  // Android has no stale date, so a replacement that the user can dismiss is scheduled for that instant.
  await postContent(staleContent, staleAtMs);
}

async function endDisplay(finalState: LiveDisplayState): Promise<void> {
  if ((await findDisplayedData())?.isRunning) await showState(finalState);
}

/** Runs for every FCM message, alerts included. FCM does not keep messages in order. */
async function applyPush(payload: NotificationTaskPayload): Promise<void> {
  const json = "data" in payload ? payload.data.dataString : undefined;
  const state = json ? liveDisplayStateSchema.safeParse(JSON.parse(json)).data : undefined;
  if (!state) return;
  const displayedAt = (await findDisplayedData())?.updatedAt;
  if (typeof displayedAt === "string" && Date.parse(displayedAt) > Date.parse(state.updatedAt)) return;
  await (state.event === "end" ? endDisplay(state) : showState(state));
}

export function createOngoingNotificationService(): LiveDisplayService {
  defineTask<NotificationTaskPayload>(TASK_NAME, ({ data }) => applyPush(data));

  return {
    requiresNotificationPermission: true,
    async start(state) {
      await showState(state);
      return NOTIFICATION_ID;
    },
    isRunning: async () => Boolean((await findDisplayedData())?.isRunning),
    update: showState,
    end: endDisplay,
    async dismiss() {
      await cancelScheduledNotificationAsync(NOTIFICATION_ID);
      await dismissNotificationAsync(NOTIFICATION_ID);
    },
    async setPushUpdatesEnabled(isEnabled) {
      // Unregistering a task that is not registered rejects.
      if (isEnabled === (await isTaskRegisteredAsync(TASK_NAME))) return;
      await (isEnabled ? registerTaskAsync(TASK_NAME) : unregisterTaskAsync(TASK_NAME));
    },
    // Updates are addressed to the device's push token, so the notification has no tokens of its own.
    subscribeToUpdateToken: () => () => undefined,
    subscribeToStartToken: () => () => undefined
  };
}
