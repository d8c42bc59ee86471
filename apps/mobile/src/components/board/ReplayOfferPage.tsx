import type { ReactNode } from "react";

import type { ScheduleItem } from "@/api/types";
import { AppText } from "@/components/common/AppText";
import { Button } from "@/components/common/Button";
import type { BoardEditor } from "@/hooks/board/useBoardEditor";
import { useCopyBoard } from "@/hooks/board/useCopyBoard";

interface ReplayOfferPageProps {
  editor: BoardEditor;
  original: ScheduleItem;
  onClose: () => void;
}

export function ReplayOfferPage({ editor, original, onClose }: ReplayOfferPageProps): ReactNode {
  const copyBoard = useCopyBoard(editor);
  return (
    <>
      <AppText color="textSecondary">You made a plan for {original.label}. Start from a copy of it?</AppText>
      <Button
        label={`Use the ${original.shortLabel} board`}
        onPress={() => {
          onClose();
          void copyBoard(original);
        }}
      />
      <Button label="Start blank" variant="outlined" onPress={onClose} />
    </>
  );
}
