import { z } from "zod";

import { createPersistedStore } from "@/storage/createPersistedStore";

const appearanceSchema = z.object({ themeMode: z.enum(["dark", "light", "system"]) });
type Appearance = z.infer<typeof appearanceSchema>;
export type ThemeMode = Appearance["themeMode"];

const store = createPersistedStore<Appearance>(
  "appearance",
  { version: 1, schema: appearanceSchema },
  { themeMode: "dark" }
);

export const loadAppearance = store.loadState;

export function useThemeMode(): ThemeMode {
  return store.useStore((state) => state.themeMode);
}

export function setThemeMode(themeMode: ThemeMode): void {
  store.updateState({ themeMode });
}
