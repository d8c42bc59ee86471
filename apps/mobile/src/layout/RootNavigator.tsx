import { Stack } from "expo-router";
import type { ReactNode } from "react";

import { AlertCoordinator } from "@/components/alerts/AlertCoordinator";
import { useEventSync } from "@/hooks/events/useEventSync";
import { useIsReducedMotion } from "@/stores/deviceStore";

export function RootNavigator(): ReactNode {
  const isReducedMotion = useIsReducedMotion();
  useEventSync();
  return (
    <>
      <Stack screenOptions={{ headerShown: false, animation: isReducedMotion ? "none" : "default" }} />
      <AlertCoordinator />
    </>
  );
}
