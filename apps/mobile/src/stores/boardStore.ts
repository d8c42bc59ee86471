import { z } from "zod";
import { create } from "zustand";

import { deviceStorage, listStoredKeys } from "@/storage/versionedStorage";
import { type Board, boardSchema, createBoard, isBoardBlank } from "@/utilities/board/board";
import { BOARD_KEY_PREFIX } from "@/utilities/board/boardSelection";
import { type BoardHistory, createHistory } from "@/utilities/board/history";

import { getDefaultFieldId, loadBoardSettings } from "./boardSettingsStore";

const BOARD_FORMAT = { version: 1, schema: boardSchema.extend({ updatedAt: z.iso.datetime() }) };

/** Serializing takes longer the larger a board is, so it waits until the edit has been rendered. */
export const SAVE_DELAY_MS = 250;

interface BoardState {
  /** The keys of the boards that are not blank, whether or not they have been opened. */
  usedKeys: ReadonlySet<string>;
  /** The boards that have been opened since launch. */
  histories: Partial<Record<string, BoardHistory>>;
  hasSaveFailed: boolean;
}

const useBoardStore = create<BoardState>(() => ({
  usedKeys: new Set(),
  histories: {},
  hasSaveFailed: false
}));

const unsavedBoards = new Map<string, Board>();
let saveTimer: ReturnType<typeof setTimeout> | undefined;

function cancelSaveTimer(): void {
  clearTimeout(saveTimer);
  saveTimer = undefined;
}

/** Lists the stored boards without reading them. */
export async function loadBoardData(): Promise<void> {
  cancelSaveTimer();
  unsavedBoards.clear();
  const [keys] = await Promise.all([listStoredKeys(BOARD_KEY_PREFIX), loadBoardSettings()]);
  useBoardStore.setState({ usedKeys: new Set(keys), histories: {}, hasSaveFailed: false });
}

export function useUsedBoardKeys(): ReadonlySet<string> {
  return useBoardStore((state) => state.usedKeys);
}

/** Undefined until `openBoard(key)` has finished. */
export function useBoardHistory(key: string): BoardHistory | undefined {
  return useBoardStore((state) => state.histories[key]);
}

export function useHasSaveFailed(): boolean {
  return useBoardStore((state) => state.hasSaveFailed);
}

export function getBoardHistory(key: string): BoardHistory | undefined {
  return useBoardStore.getState().histories[key];
}

function setBoardHistory(key: string, history: BoardHistory): void {
  useBoardStore.setState(({ histories }) => ({ histories: { ...histories, [key]: history } }));
}

/** Undefined when no board is stored under `key`, or when it is unreadable. */
export async function readBoard(key: string): Promise<Board | undefined> {
  return getBoardHistory(key)?.board ?? (await deviceStorage.read(key, BOARD_FORMAT));
}

/** A blank board takes the current default field of `season`. */
export async function openBoard(key: string, season: number): Promise<void> {
  const storedBoard = await readBoard(key);
  const history = getBoardHistory(key);
  const hasEdits = history && (history.undoStack ?? history.redoStack);
  if (hasEdits) return;
  const isUsed = storedBoard && !isBoardBlank(storedBoard);
  setBoardHistory(key, createHistory(isUsed ? storedBoard : createBoard(getDefaultFieldId(season))));
}

async function saveBoard([key, board]: [string, Board]): Promise<boolean> {
  const isSaved = isBoardBlank(board)
    ? await deviceStorage.remove(key)
    : await deviceStorage.write(key, BOARD_FORMAT, { ...board, updatedAt: new Date().toISOString() });
  if (isSaved && unsavedBoards.get(key) === board) unsavedBoards.delete(key);
  return isSaved;
}

/** Writes every changed board now. A board that fails stays in memory for the next call. */
export async function saveBoards(): Promise<void> {
  cancelSaveTimer();
  const results = await Promise.all([...unsavedBoards].map(saveBoard));
  useBoardStore.setState({ hasSaveFailed: results.includes(false) });
}

function setKeyUsed(key: string, isUsed: boolean): void {
  const { usedKeys } = useBoardStore.getState();
  if (usedKeys.has(key) === isUsed) return;
  const otherKeys = [...usedKeys].filter((usedKey) => usedKey !== key);
  useBoardStore.setState({ usedKeys: new Set(isUsed ? [...otherKeys, key] : otherKeys) });
}

/** Changes the open board under `key` and schedules its save. */
export function updateBoardHistory(key: string, update: (history: BoardHistory) => BoardHistory): void {
  const previous = getBoardHistory(key);
  const history = previous && update(previous);
  if (!history || history === previous) return;
  setBoardHistory(key, history);
  setKeyUsed(key, !isBoardBlank(history.board));
  unsavedBoards.set(key, history.board);
  saveTimer ??= setTimeout(() => void saveBoards(), SAVE_DELAY_MS);
}
