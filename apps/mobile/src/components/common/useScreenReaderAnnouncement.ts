import { useIsFocused } from "expo-router";
import { useEffect } from "react";
import { AccessibilityInfo } from "react-native";

/** VoiceOver and TalkBack do not speak a view that appears with `role="alert"`. */
export function useScreenReaderAnnouncement(message: string | undefined): void {
  // The other tabs stay mounted, and would repeat the message.
  const isFocused = useIsFocused();
  useEffect(() => {
    if (isFocused && message) AccessibilityInfo.announceForAccessibility(message);
  }, [isFocused, message]);
}
