import type { Board, Phase } from "./board";
import { applyEdit, type BoardEdit } from "./edits";

/** One entry of a linked stack, so that a push costs the same at any depth. */
interface HistoryEntry {
  board: Board;
  /** The phase that the edit changed, if it changed only one. */
  phase: Phase | undefined;
  next: HistoryEntry | null;
}

export interface BoardHistory {
  board: Board;
  undoStack: HistoryEntry | null;
  redoStack: HistoryEntry | null;
}

export function createHistory(board: Board): BoardHistory {
  return { board, undoStack: null, redoStack: null };
}

export function recordEdit(history: BoardHistory, edit: BoardEdit): BoardHistory {
  const board = applyEdit(history.board, edit);
  if (board === history.board) return history;
  const phase = "phase" in edit ? edit.phase : undefined;
  return { board, undoStack: { board: history.board, phase, next: history.undoStack }, redoStack: null };
}

export function undoEdit(history: BoardHistory): BoardHistory {
  if (!history.undoStack) return history;
  const { board, phase, next } = history.undoStack;
  return { board, undoStack: next, redoStack: { board: history.board, phase, next: history.redoStack } };
}

export function redoEdit(history: BoardHistory): BoardHistory {
  if (!history.redoStack) return history;
  const { board, phase, next } = history.redoStack;
  return { board, undoStack: { board: history.board, phase, next: history.undoStack }, redoStack: next };
}
