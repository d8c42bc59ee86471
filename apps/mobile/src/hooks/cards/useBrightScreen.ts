import { useFocusEffect } from "expo-router";
import { useCallback } from "react";
import { AppState } from "react-native";

import { useServices } from "@/services/services";

/** Keeps the screen awake and at full brightness while the calling screen is in front. */
export function useBrightScreen(): void {
  const { setFullBrightness, setKeepAwake } = useServices().cards;

  useFocusEffect(
    useCallback(() => {
      setKeepAwake(true);
      setFullBrightness(true);
      // iOS ignores a change of brightness from the background, so "inactive" already restores it.
      const subscription = AppState.addEventListener("change", (state) =>
        setFullBrightness(state === "active")
      );
      return () => {
        subscription.remove();
        setFullBrightness(false);
        setKeepAwake(false);
      };
    }, [setFullBrightness, setKeepAwake])
  );
}
