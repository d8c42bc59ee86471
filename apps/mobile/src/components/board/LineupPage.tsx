import type { ReactNode } from "react";

import type { BoardEditor } from "@/hooks/board/useBoardEditor";
import { STATIONS } from "@/utilities/board/stations";

import { StationTeamPicker } from "./StationTeamPicker";

export function LineupPage({ editor }: { editor: BoardEditor }): ReactNode {
  return STATIONS.map((station) => <StationTeamPicker key={station.id} editor={editor} station={station} />);
}
