import type { ErrorBoundaryProps } from "expo-router";
import { hide as hideSplashScreen } from "expo-splash-screen";
import TriangleAlert from "lucide-react-native/icons/triangle-alert";
import { type ReactNode, useEffect } from "react";

import { EmptyState } from "@/components/common/EmptyState";
import { Screen } from "@/layout/Screen";
import { AppThemeProvider } from "@/providers/AppThemeProvider";

/** Replaces the root layout, so it brings its own theme. */
export function ErrorScreen({ retry }: ErrorBoundaryProps): ReactNode {
  useEffect(() => hideSplashScreen(), []);
  return (
    <AppThemeProvider>
      <Screen>
        <EmptyState
          icon={TriangleAlert}
          title="Something went wrong"
          message="Your teams, cards and boards are still saved on this device."
          action={{ label: "Try again", onPress: () => void retry() }}
        />
      </Screen>
    </AppThemeProvider>
  );
}
