import { act } from "@testing-library/react-native";
import { AppState, Dimensions } from "react-native";

export const PHONE = { width: 390, height: 844, scale: 3, fontScale: 1 };
export const TABLET = { width: 1180, height: 820, scale: 2, fontScale: 1 };

export function setWindow(window) {
  Dimensions.set({ window, screen: window });
}

export function createFakeNetwork(hasNetwork = true) {
  const listeners = new Set<(hasNetwork: boolean) => void>();
  return {
    subscribe(listener) {
      listeners.add(listener);
      listener(hasNetwork);
      return () => listeners.delete(listener);
    },
    async setHasNetwork(value) {
      hasNetwork = value;
      await act(async () => listeners.forEach((listener) => listener(value)));
    }
  };
}

/** `pickFile` and `shareFile` are Jest mocks. */
export function createFakeFiles() {
  const contents = new Map();
  return {
    contents,
    documents: {
      getItem: async (key) => contents.get(key) ?? null,
      setItem: async (key, text) => void contents.set(key, text),
      removeItem: async (key) => void contents.delete(key)
    },
    writeBytes: async (key, bytes) => void contents.set(key, bytes),
    getUri: (key) => `file:///documents/${key}`,
    pickFile: jest.fn(async () => null),
    shareFile: jest.fn(async (_file) => {})
  };
}

const appStateListeners = new Set<(state: string) => void>();

export function installFakeAppState() {
  AppState.currentState = "active";
  AppState.addEventListener = (_type, listener) => {
    appStateListeners.add(listener);
    return { remove: () => appStateListeners.delete(listener) };
  };
}

export async function setAppState(state) {
  AppState.currentState = state;
  await act(async () => [...appStateListeners].forEach((listener) => listener(state)));
}
