import type { ScheduleItem } from "@/api/types";
import { showToast } from "@/components/common/showToast";
import { getField } from "@/seasons/fields";
import { readBoard } from "@/stores/boardStore";
import { getBoardKey, getBoardLabel } from "@/utilities/board/boardSelection";
import { swapAlliances } from "@/utilities/board/swapAlliances";

import type { BoardEditor } from "./useBoardEditor";

type CopyBoard = (sourceMatch: ScheduleItem | null, options?: { swapsAlliances: boolean }) => Promise<void>;

/** Returns a function that replaces the editor's board with another match's, as one edit that undo reverts. */
export function useCopyBoard(editor: BoardEditor): CopyBoard {
  return async (sourceMatch, options) => {
    const board = await readBoard(getBoardKey(sourceMatch));
    if (!board) return;
    const source = options?.swapsAlliances ? swapAlliances(board, getField(board.fieldId)) : board;
    editor.editBoard({ kind: "copyBoard", source });
    showToast("success", `Copied from ${getBoardLabel(sourceMatch)}`);
  };
}
