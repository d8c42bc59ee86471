import type { ReactNode } from "react";

import { LoadErrorState } from "@/components/common/LoadErrorState";
import { LoadingState } from "@/components/common/LoadingState";
import { useTeamList } from "@/hooks/events/useEventData";
import { useRefresh } from "@/hooks/events/useResource";
import type { MissingMapReason } from "@/hooks/pits/usePitData";
import { useEventResources } from "@/providers/ActiveEventProvider";

import { MissingMapState } from "./MissingMap";

/** What the tab shows while it has neither a map nor a team. */
export function PitsUnavailable({ missingMapReason }: { missingMapReason: MissingMapReason }): ReactNode {
  const { data, error } = useTeamList();
  const resources = useEventResources();
  const refreshTeams = useRefresh(resources?.teams);
  const refreshMap = useRefresh(resources?.pitMap);

  async function refreshPitData(): Promise<void> {
    await Promise.all([refreshTeams(), refreshMap()]);
  }

  if (data) return <MissingMapState reason={missingMapReason} />;
  if (error) return <LoadErrorState subject="the pit map" error={error} onRetry={refreshPitData} />;
  return <LoadingState label="Loading the pit map" />;
}
