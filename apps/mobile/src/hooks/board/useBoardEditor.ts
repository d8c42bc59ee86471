import { useEffect, useState } from "react";

import type { ScheduleItem } from "@/api/types";
import { useActiveEvent } from "@/providers/ActiveEventProvider";
import type { Field } from "@/seasons/field";
import { getField } from "@/seasons/fields";
import { getDefaultFieldId } from "@/stores/boardSettingsStore";
import { getBoardHistory, openBoard, updateBoardHistory, useBoardHistory } from "@/stores/boardStore";
import { type Board, createBoard, type Phase } from "@/utilities/board/board";
import { getBoardKey } from "@/utilities/board/boardSelection";
import type { BoardEdit } from "@/utilities/board/edits";
import { recordEdit, redoEdit, undoEdit } from "@/utilities/board/history";
import { getCurrentSeason } from "@/utilities/cards/cardSeason";

export interface BoardEditor {
  /** Null for the free board. */
  match: ScheduleItem | null;
  boardKey: string;
  season: number;
  /** Until this is true, `board` is blank and edits are ignored. */
  isOpen: boolean;
  board: Board;
  field: Field;
  phase: Phase;
  canUndo: boolean;
  canRedo: boolean;
  selectPhase: (phase: Phase) => void;
  editBoard: (edit: BoardEdit) => void;
  undoLastEdit: () => void;
  redoLastEdit: () => void;
}

export function useBoardEditor(match: ScheduleItem | null): BoardEditor {
  const boardKey = getBoardKey(match);
  const season = useActiveEvent()?.season ?? getCurrentSeason();
  const history = useBoardHistory(boardKey);
  const [phaseChoice, setPhaseChoice] = useState<{ boardKey: string; phase: Phase }>();
  const board = history?.board ?? createBoard(getDefaultFieldId(season));

  useEffect(() => {
    void openBoard(boardKey, season);
  }, [boardKey, season]);

  /** Undo and redo pass the phase of their edit, so that the change is always in view. */
  function selectPhase(phase: Phase | undefined): void {
    if (phase) setPhaseChoice({ boardKey, phase });
  }

  return {
    match,
    boardKey,
    season,
    isOpen: history !== undefined,
    board,
    field: getField(board.fieldId),
    phase: phaseChoice?.boardKey === boardKey ? phaseChoice.phase : "auto",
    canUndo: Boolean(history?.undoStack),
    canRedo: Boolean(history?.redoStack),
    selectPhase,
    editBoard: (edit) => updateBoardHistory(boardKey, (current) => recordEdit(current, edit)),
    undoLastEdit() {
      selectPhase(getBoardHistory(boardKey)?.undoStack?.phase);
      updateBoardHistory(boardKey, undoEdit);
    },
    redoLastEdit() {
      selectPhase(getBoardHistory(boardKey)?.redoStack?.phase);
      updateBoardHistory(boardKey, redoEdit);
    }
  };
}
