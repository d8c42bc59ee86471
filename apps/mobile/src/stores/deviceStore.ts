import { create } from "zustand";

import { createTimeFormatter, type TimeFormatter } from "@/utilities/time/timeFormatter";

/** What the operating system currently reports. `useDeviceListeners` keeps it current. */
interface DeviceState {
  isForeground: boolean;
  hasNetwork: boolean;
  isReducedMotion: boolean;
  timeFormatter: TimeFormatter;
}

export const useDeviceStore = create<DeviceState>(() => ({
  isForeground: true,
  hasNetwork: true,
  isReducedMotion: false,
  timeFormatter: createTimeFormatter()
}));

export function useIsForeground(): boolean {
  return useDeviceStore((state) => state.isForeground);
}

export function useHasNetwork(): boolean {
  return useDeviceStore((state) => state.hasNetwork);
}

export function useIsReducedMotion(): boolean {
  return useDeviceStore((state) => state.isReducedMotion);
}

export function useTimeFormatter(): TimeFormatter {
  return useDeviceStore((state) => state.timeFormatter);
}

/** An Intl formatter keeps the locale and time zone of its creation, so a change needs a new one. */
export function refreshTimeFormatter(): void {
  const timeFormatter = createTimeFormatter();
  if (timeFormatter.id !== useDeviceStore.getState().timeFormatter.id) {
    useDeviceStore.setState({ timeFormatter });
  }
}
