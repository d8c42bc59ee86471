import Copy from "lucide-react-native/icons/copy";
import { type ReactNode, useState } from "react";

import { EmptyState } from "@/components/common/EmptyState";
import { Section } from "@/components/common/Section";
import { SwitchRow } from "@/components/common/SwitchRow";
import type { BoardEditor } from "@/hooks/board/useBoardEditor";
import { useCopyBoard } from "@/hooks/board/useCopyBoard";
import { useScheduleItems } from "@/hooks/events/useEventData";
import { useUsedBoardKeys } from "@/stores/boardStore";
import { getBoardKey } from "@/utilities/board/boardSelection";

import { BoardRow } from "./BoardRow";

export function CopyBoardPage({ editor, onClose }: { editor: BoardEditor; onClose: () => void }): ReactNode {
  const usedKeys = useUsedBoardKeys();
  const copyBoard = useCopyBoard(editor);
  const [swapsAlliances, setSwapsAlliances] = useState(false);
  const sourceMatches = [...useScheduleItems(), null].filter((match) => {
    const key = getBoardKey(match);
    return key !== editor.boardKey && usedKeys.has(key);
  });

  if (sourceMatches.length === 0) {
    return (
      <EmptyState
        icon={Copy}
        title="Nothing to copy yet"
        message="Draw on another board, and you can start from it here."
      />
    );
  }
  return (
    <>
      <Section note="The copy replaces this board. Undo brings it back.">
        <SwitchRow
          title="Swap red and blue"
          detail="Moves the plan to the other alliance's side"
          value={swapsAlliances}
          onChange={setSwapsAlliances}
        />
      </Section>
      {sourceMatches.map((match) => (
        <BoardRow
          key={getBoardKey(match)}
          match={match}
          hasBoard
          onPress={() => {
            onClose();
            void copyBoard(match, { swapsAlliances });
          }}
        />
      ))}
    </>
  );
}
