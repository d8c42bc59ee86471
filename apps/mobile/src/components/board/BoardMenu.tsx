import Copy from "lucide-react-native/icons/copy";
import LandPlot from "lucide-react-native/icons/land-plot";
import Share from "lucide-react-native/icons/share";
import Users from "lucide-react-native/icons/users";
import type { ReactNode } from "react";

import { ListRow } from "@/components/common/ListRow";
import { Section } from "@/components/common/Section";
import type { BoardEditor } from "@/hooks/board/useBoardEditor";
import { listFourTeamAlliances } from "@/utilities/board/stations";

import type { SheetPage } from "./BoardSheet";

interface BoardMenuProps {
  editor: BoardEditor;
  onOpenPage: (page: SheetPage) => void;
}

export function BoardMenu({ editor, onOpenPage }: BoardMenuProps): ReactNode {
  return (
    <Section>
      <ListRow icon={Share} title="Share as an image" onPress={() => onOpenPage({ kind: "share" })} />
      <ListRow icon={Copy} title="Copy from another board" onPress={() => onOpenPage({ kind: "copy" })} />
      {listFourTeamAlliances(editor.match).length > 0 && (
        <ListRow
          icon={Users}
          title="Who plays"
          detail="Pick three of an alliance's four teams"
          onPress={() => onOpenPage({ kind: "lineup" })}
        />
      )}
      <ListRow
        icon={LandPlot}
        title="Field"
        detail={editor.field.name}
        onPress={() => onOpenPage({ kind: "field" })}
      />
    </Section>
  );
}
