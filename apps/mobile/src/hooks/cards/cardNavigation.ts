import { router } from "expo-router";

/** The editor's route parameters: `id` edits a card; without it, the other two start a new one. */
export interface EditorParams {
  id?: string;
  team?: string;
  source?: "own";
}

export function openCard(id: string): void {
  router.push({ pathname: "/robot/[id]", params: { id } });
}

export function openQrCode(id: string): void {
  router.push({ pathname: "/robot/[id]/qr", params: { id } });
}

export function openEditor(params: EditorParams = {}): void {
  router.push({ pathname: "/card-editor", params: { ...params } });
}
