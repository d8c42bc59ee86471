import { addNetworkStateListener, getNetworkStateAsync, type NetworkState } from "expo-network";

import type { NetworkMonitor } from "./networkMonitor";

export const deviceNetworkMonitor: NetworkMonitor = {
  subscribe(listener) {
    const reportState = (state: NetworkState): void => listener(state.isConnected !== false);
    void getNetworkStateAsync().then(reportState);
    const subscription = addNetworkStateListener(reportState);
    return () => subscription.remove();
  }
};
