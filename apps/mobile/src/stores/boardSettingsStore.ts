import { z } from "zod";

import { getSeasonFieldId } from "@/seasons/fields";
import { createPersistedStore } from "@/storage/createPersistedStore";

const boardSettingsSchema = z.object({
  fingerMode: z.enum(["draw", "pan"]),
  pencilDraws: z.boolean(),
  twoFingerTap: z.enum(["undo", "eraser", "none"]),
  /** The field of each season's new boards, where the user has chosen one. */
  fieldIdBySeason: z.record(z.string(), z.string()),
  /** The field image that the user added last. */
  imageFieldId: z.string().nullable()
});
export type BoardSettings = z.infer<typeof boardSettingsSchema>;

const store = createPersistedStore<BoardSettings>(
  "boardSettings",
  { version: 1, schema: boardSettingsSchema },
  { fingerMode: "draw", pencilDraws: true, twoFingerTap: "undo", fieldIdBySeason: {}, imageFieldId: null }
);

export const useBoardSettings = store.useStore;
export const loadBoardSettings = store.loadState;
export const updateBoardSettings = store.updateState;

export function getDefaultFieldId(season: number): string {
  return useBoardSettings.getState().fieldIdBySeason[season] ?? getSeasonFieldId(season);
}

export function setDefaultFieldId(season: number, fieldId: string): void {
  store.updateState({
    fieldIdBySeason: { ...useBoardSettings.getState().fieldIdBySeason, [season]: fieldId }
  });
}
