import { Redirect } from "expo-router";
import type { ReactNode } from "react";

import { PitPanes } from "@/components/pits/PitPanes";
import { PitsUnavailable } from "@/components/pits/PitsUnavailable";
import { usePitData } from "@/hooks/pits/usePitData";
import { Screen } from "@/layout/Screen";
import { ScreenHeader } from "@/layout/ScreenHeader";
import { ScrollContent } from "@/layout/ScrollContent";
import { useActiveEvent } from "@/providers/ActiveEventProvider";

function EventPits(): ReactNode {
  const data = usePitData();
  if (data.map || data.teams.length > 0) return <PitPanes {...data} />;
  return (
    <>
      <ScreenHeader title="Pit map" />
      <ScrollContent>
        <PitsUnavailable missingMapReason={data.missingMapReason} />
      </ScrollContent>
    </>
  );
}

export function PitMapScreen(): ReactNode {
  const event = useActiveEvent();
  if (!event) return <Redirect href="/events" />;
  return (
    <Screen width="content">
      <EventPits key={event.cacheKey} />
    </Screen>
  );
}
