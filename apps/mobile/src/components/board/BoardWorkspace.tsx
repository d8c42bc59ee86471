import TriangleAlert from "lucide-react-native/icons/triangle-alert";
import { type ReactNode, useState } from "react";
import { StyleSheet, View } from "react-native";

import type { ScheduleItem } from "@/api/types";
import { Banner } from "@/components/common/Banner";
import { Touchable } from "@/components/common/Touchable";
import { useBoardEditor } from "@/hooks/board/useBoardEditor";
import { useBoardLayout } from "@/hooks/board/useBoardLayout";
import { useDrawingTools } from "@/hooks/board/useDrawingTools";
import { useReplayOffer } from "@/hooks/board/useReplayOffer";
import { useScheduleItems } from "@/hooks/events/useEventData";
import { saveBoards, useHasSaveFailed } from "@/stores/boardStore";
import { useFollowing } from "@/stores/selectionStore";
import { SPACING } from "@/theme/tokens";
import { type BoardSelection, getOwnAlliance, getSelectedMatch } from "@/utilities/board/boardSelection";
import { getRotation } from "@/utilities/board/fieldView";

import { BoardCanvas } from "./BoardCanvas";
import { BoardHeader } from "./BoardHeader";
import { BoardSheet, type SheetPage } from "./BoardSheet";
import { BoardToolbar } from "./BoardToolbar";

interface BoardWorkspaceProps {
  selection: BoardSelection;
  onSelectMatch: (match: ScheduleItem | null) => void;
}

export function BoardWorkspace({ selection, onSelectMatch }: BoardWorkspaceProps): ReactNode {
  const editor = useBoardEditor(getSelectedMatch(selection, useScheduleItems()));
  const tools = useDrawingTools();
  const { isPortrait, toolbar, canvasMargins } = useBoardLayout();
  const hasSaveFailed = useHasSaveFailed();
  const replayOffer = useReplayOffer(editor);
  const [isFlipped, setIsFlipped] = useState(false);
  const [page, setPage] = useState<SheetPage | null>(null);
  // The match as selected, so that the field does not turn around when a playoff's teams are decided.
  const ownAlliance = getOwnAlliance(selection.match, useFollowing());
  const rotation = getRotation({ isPortrait, isFlipped, ownAlliance });
  // Another board, or content bounds of another shape, start with a fitted camera.
  const canvasKey = [editor.boardKey, isPortrait, editor.field.width, editor.field.height].join();

  return (
    <View style={styles.workspace}>
      <BoardHeader editor={editor} onFlip={() => setIsFlipped(!isFlipped)} onOpenPage={setPage} />
      <View style={[styles.body, toolbar !== "row" && styles.sideBySide]}>
        <View style={[styles.fill, canvasMargins]}>
          {editor.isOpen && (
            <BoardCanvas
              key={canvasKey}
              editor={editor}
              tools={tools}
              rotation={rotation}
              onTokenPress={(station) => setPage({ kind: "token", station })}
            />
          )}
        </View>
        <BoardToolbar editor={editor} tools={tools} />
      </View>
      {hasSaveFailed && (
        <Touchable onPress={() => void saveBoards()}>
          <Banner
            icon={TriangleAlert}
            message="Not saved. Free up some storage, then tap here to try again."
          />
        </Touchable>
      )}
      <BoardSheet
        page={page ?? (replayOffer.original ? { kind: "replay", original: replayOffer.original } : null)}
        editor={editor}
        isFlipped={isFlipped}
        onOpenPage={setPage}
        onSelectMatch={onSelectMatch}
        onClose={() => (page ? setPage(null) : replayOffer.dismissOffer())}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  workspace: { flex: 1, gap: SPACING.sm, paddingBottom: SPACING.sm },
  body: { flex: 1, gap: SPACING.sm },
  sideBySide: { flexDirection: "row" },
  fill: { flex: 1 }
});
