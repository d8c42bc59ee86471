export interface NetworkMonitor {
  /** Reports the current state and then each change. Returns the function that unsubscribes. */
  subscribe: (listener: (hasNetwork: boolean) => void) => () => void;
}
