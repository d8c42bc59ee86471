import { useEffect } from "react";
import { AccessibilityInfo, AppState } from "react-native";

import { useServices } from "@/services/services";
import { refreshTimeFormatter, useDeviceStore } from "@/stores/deviceStore";
import { MINUTE_MS } from "@/utilities/time/duration";

function setIsReducedMotion(isReducedMotion: boolean): void {
  useDeviceStore.setState({ isReducedMotion });
}

export function useDeviceListeners(): void {
  const { network } = useServices();

  useEffect(() => network.subscribe((hasNetwork) => useDeviceStore.setState({ hasNetwork })), [network]);

  useEffect(() => {
    // iOS is "inactive" under a permission prompt or the notification shade, with the app still visible.
    useDeviceStore.setState({ isForeground: AppState.currentState !== "background" });
    const subscription = AppState.addEventListener("change", (state) => {
      useDeviceStore.setState({ isForeground: state !== "background" });
      refreshTimeFormatter();
    });
    return () => subscription.remove();
  }, []);

  useEffect(() => {
    // React Native has no event for a change of time zone.
    const timer = setInterval(refreshTimeFormatter, MINUTE_MS);
    return () => clearInterval(timer);
  }, []);

  useEffect(() => {
    void AccessibilityInfo.isReduceMotionEnabled().then(setIsReducedMotion);
    const subscription = AccessibilityInfo.addEventListener("reduceMotionChanged", setIsReducedMotion);
    return () => subscription.remove();
  }, []);
}
