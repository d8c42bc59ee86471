import { router } from "expo-router";

export interface EditorParams {
  /** The card to edit. Without it, the editor starts a new one. */
  id?: string;
  /** A new card's team number. */
  team?: string;
  /** Saves the card as My card. */
  source?: "own";
  focus?: "privateNotes";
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

export function openScanner(): void {
  router.push("/scan");
}

export function returnToCards(): void {
  router.dismissTo("/cards");
}
