import { create, type StoreApi, type UseBoundStore } from "zustand";

import { deviceStorage, type StoredFormat } from "./versionedStorage";

export interface PersistedStore<State> {
  useStore: UseBoundStore<StoreApi<State>>;
  /** Replaces the state with the stored one, or with the defaults. It never writes. */
  loadState: () => Promise<void>;
  /** Applies `changes` at once and stores the result. */
  updateState: (changes: Partial<State>) => void;
}

export function createPersistedStore<State extends object>(
  key: string,
  format: StoredFormat<State>,
  defaultState: State
): PersistedStore<State> {
  const useStore = create<State>(() => defaultState);
  return {
    useStore,
    async loadState() {
      useStore.setState((await deviceStorage.read(key, format)) ?? defaultState, true);
    },
    updateState(changes) {
      useStore.setState(changes);
      void deviceStorage.write(key, format, useStore.getState());
    }
  };
}
