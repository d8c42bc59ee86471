import { Redirect, useLocalSearchParams } from "expo-router";
import SearchX from "lucide-react-native/icons/search-x";
import type { ReactNode } from "react";

import { EmptyState } from "@/components/common/EmptyState";
import { MatchDetail } from "@/components/match/MatchDetail";
import { OpenBoardButton } from "@/components/match/OpenBoardButton";
import { ConnectionBanner } from "@/components/schedule/ConnectionBanner";
import { ScheduleUnavailable } from "@/components/schedule/ScheduleUnavailable";
import { StatusChip } from "@/components/schedule/StatusChip";
import { useScheduleItems } from "@/hooks/events/useEventData";
import { navigateBack } from "@/layout/navigateBack";
import { Screen } from "@/layout/Screen";
import { ScreenHeader } from "@/layout/ScreenHeader";
import { ScrollContent } from "@/layout/ScrollContent";
import { useLayout } from "@/layout/useLayout";
import { useActiveEvent } from "@/providers/ActiveEventProvider";

function MatchMissing(): ReactNode {
  if (useScheduleItems().length === 0) return <ScheduleUnavailable />;
  return (
    <EmptyState
      icon={SearchX}
      title="This match isn't on the schedule"
      message="The event may have removed it, or it belongs to another event."
      action={{ label: "Go back", onPress: navigateBack }}
    />
  );
}

export function MatchScreen(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  const match = useScheduleItems().find((item) => item.id === id && item.kind === "match");
  const { isLargeText } = useLayout();
  if (!useActiveEvent()) return <Redirect href="/events" />;

  return (
    <Screen footer={match && <OpenBoardButton matchId={match.id} />}>
      <ScreenHeader
        hasBackButton
        title={(isLargeText ? match?.shortLabel : match?.label) ?? "Match"}
        actions={match && <StatusChip status={match.status} />}
      />
      <ConnectionBanner />
      <ScrollContent>{match ? <MatchDetail match={match} /> : <MatchMissing />}</ScrollContent>
    </Screen>
  );
}
