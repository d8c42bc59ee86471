import { QueryClient, QueryClientProvider } from "@tanstack/react-query";
import { type ReactNode, useState } from "react";
import { StyleSheet } from "react-native";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { KeyboardProvider } from "react-native-keyboard-controller";

import { ToastHost } from "@/components/common/ToastHost";
import { useAppLaunch } from "@/hooks/app/useAppLaunch";
import { useDeviceListeners } from "@/hooks/app/useDeviceListeners";

import { ActiveEventProvider } from "./ActiveEventProvider";
import { AppThemeProvider } from "./AppThemeProvider";

/** Only `usePolling` and the user start a refresh, and the next poll is the retry. */
function createQueryClient(): QueryClient {
  return new QueryClient({
    defaultOptions: {
      queries: {
        networkMode: "always",
        retry: false,
        retryOnMount: false,
        staleTime: Infinity,
        gcTime: Infinity
      }
    }
  });
}

export function AppProviders({ children }: { children: ReactNode }): ReactNode {
  const [queryClient] = useState(createQueryClient);
  const isReady = useAppLaunch();
  useDeviceListeners();
  return (
    <GestureHandlerRootView style={styles.root}>
      <KeyboardProvider>
        <QueryClientProvider client={queryClient}>
          <AppThemeProvider>
            {isReady && <ActiveEventProvider>{children}</ActiveEventProvider>}
            <ToastHost />
          </AppThemeProvider>
        </QueryClientProvider>
      </KeyboardProvider>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({ root: { flex: 1 } });
