import { type ReactNode, useState } from "react";

import type { ScheduleItem } from "@/api/types";
import { Sheet } from "@/components/common/Sheet";
import type { BoardEditor } from "@/hooks/board/useBoardEditor";
import { formatStation, type Station } from "@/utilities/board/stations";

import { BoardMenu } from "./BoardMenu";
import { CopyBoardPage } from "./CopyBoardPage";
import { FieldPage } from "./FieldPage";
import { LineupPage } from "./LineupPage";
import { MatchPickerPage } from "./MatchPickerPage";
import { ReplayOfferPage } from "./ReplayOfferPage";
import { SharePage } from "./SharePage";
import { TokenPage } from "./TokenPage";

const PAGE_TITLES = {
  menu: "Board",
  matches: "Choose a match",
  copy: "Copy from another board",
  field: "Field",
  lineup: "Who plays",
  share: "Share as an image"
};

export type SheetPage =
  | { kind: keyof typeof PAGE_TITLES }
  | { kind: "token"; station: Station }
  | { kind: "replay"; original: ScheduleItem };

interface BoardSheetProps {
  page: SheetPage | null;
  editor: BoardEditor;
  isFlipped: boolean;
  onOpenPage: (page: SheetPage) => void;
  onSelectMatch: (match: ScheduleItem | null) => void;
  onClose: () => void;
}

function getTitle(page: SheetPage): string {
  if (page.kind === "token") return formatStation(page.station);
  return page.kind === "replay" ? "This match is a replay" : PAGE_TITLES[page.kind];
}

function PageContent({ page, editor, onClose, ...props }: BoardSheetProps & { page: SheetPage }): ReactNode {
  switch (page.kind) {
    case "menu":
      return <BoardMenu editor={editor} onOpenPage={props.onOpenPage} />;
    case "matches":
      return (
        <MatchPickerPage boardKey={editor.boardKey} onSelectMatch={props.onSelectMatch} onClose={onClose} />
      );
    case "copy":
      return <CopyBoardPage editor={editor} onClose={onClose} />;
    case "field":
      return <FieldPage editor={editor} onClose={onClose} />;
    case "lineup":
      return <LineupPage editor={editor} />;
    case "share":
      return <SharePage editor={editor} isFlipped={props.isFlipped} />;
    case "token":
      return <TokenPage editor={editor} station={page.station} onClose={onClose} />;
    case "replay":
      return <ReplayOfferPage editor={editor} original={page.original} onClose={onClose} />;
  }
}

/** One sheet for every page, because iOS cannot open a sheet while another is closing. */
export function BoardSheet(props: BoardSheetProps): ReactNode {
  // The last page stays rendered while the sheet slides away.
  const [lastPage, setLastPage] = useState<SheetPage>({ kind: "menu" });
  const page = props.page ?? lastPage;
  if (getTitle(page) !== getTitle(lastPage)) setLastPage(page);

  return (
    <Sheet
      isOpen={props.page !== null}
      title={getTitle(page)}
      onClose={props.onClose}
      hasOwnScroll={page.kind === "matches"}
    >
      <PageContent {...props} page={page} />
    </Sheet>
  );
}
