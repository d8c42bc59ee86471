import {
  AndroidImportance,
  AndroidNotificationVisibility,
  setNotificationChannelAsync
} from "expo-notifications";
import { Platform } from "react-native";

import { ALERT_NAMES, ALERT_TYPES } from "@/utilities/alerts/alertTypes";

export const LIVE_DISPLAY_CHANNEL_ID = "liveActivity";

// A phone in a loud arena is felt rather than heard, so a call differs from every other vibration.
const CALL_VIBRATION_PATTERN_MS = [0, 700, 250, 700, 250, 700];

/** Each alert type is the id of its channel. Android ignores later changes to a channel's behavior. */
export async function createAndroidChannels(): Promise<void> {
  if (Platform.OS !== "android") return;
  const lockscreenVisibility = AndroidNotificationVisibility.PUBLIC;
  await Promise.all([
    ...ALERT_TYPES.map((type) =>
      setNotificationChannelAsync(type, {
        name: ALERT_NAMES[type],
        importance: AndroidImportance.HIGH,
        lockscreenVisibility,
        enableVibrate: true,
        ...(type === "calledToQueue" && { vibrationPattern: CALL_VIBRATION_PATTERN_MS })
      })
    ),
    // Some phones hide a low-importance notification on the lock screen, so this one is only made silent.
    setNotificationChannelAsync(LIVE_DISPLAY_CHANNEL_ID, {
      name: "Lock screen display",
      importance: AndroidImportance.DEFAULT,
      lockscreenVisibility,
      sound: null,
      enableVibrate: false,
      showBadge: false
    })
  ]);
}
