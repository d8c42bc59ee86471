import { Redirect, router } from "expo-router";
import { type ReactNode, useState } from "react";

import { AlertInvitation } from "@/components/alerts/AlertInvitation";
import { MatchPane } from "@/components/match/MatchPane";
import { AnnouncementsButton } from "@/components/schedule/AnnouncementsButton";
import { ConnectionBanner } from "@/components/schedule/ConnectionBanner";
import { QueuePanel } from "@/components/schedule/QueuePanel";
import { ScheduleList } from "@/components/schedule/ScheduleList";
import { ScheduleUnavailable } from "@/components/schedule/ScheduleUnavailable";
import { UpdateStatus } from "@/components/schedule/UpdateStatus";
import { useScheduleItems } from "@/hooks/events/useEventData";
import { useQueueSummary } from "@/hooks/schedule/useQueueSummary";
import { Screen } from "@/layout/Screen";
import { ScreenHeader } from "@/layout/ScreenHeader";
import { ScrollContent } from "@/layout/ScrollContent";
import { TwoPanes } from "@/layout/TwoPanes";
import { useLayout } from "@/layout/useLayout";
import { useActiveEvent } from "@/providers/ActiveEventProvider";
import { findNextMatch } from "@/utilities/schedule/matches";

function openMatch(id: string): void {
  router.push({ pathname: "/match/[id]", params: { id } });
}

function SchedulePanes(): ReactNode {
  const { isWide, isShort } = useLayout();
  const items = useScheduleItems();
  const summary = useQueueSummary();
  const [selectedId, setSelectedId] = useState<string>();
  const defaultMatch = summary?.kind === "match" ? summary.match : findNextMatch(items);
  const paneMatch =
    items.find((item) => item.id === selectedId) ??
    defaultMatch ??
    items.findLast((item) => item.kind === "match");

  const panel = (
    <>
      <QueuePanel />
      <AlertInvitation />
    </>
  );

  // A phone in landscape has no height for the panel above the list, so the panel takes the second pane.
  const isPanelBeside = isWide && isShort;
  const showsDetail = isWide && !isShort;
  return (
    <TwoPanes
      primary={
        <ScheduleList
          header={!isPanelBeside && panel}
          selectedMatchId={showsDetail ? paneMatch?.id : undefined}
          onMatchPress={showsDetail ? setSelectedId : openMatch}
        />
      }
      secondary={
        <ScrollContent>{isPanelBeside ? panel : paneMatch && <MatchPane match={paneMatch} />}</ScrollContent>
      }
    />
  );
}

export function ScheduleScreen(): ReactNode {
  const event = useActiveEvent();
  const hasItems = useScheduleItems().length > 0;
  if (!event) return <Redirect href="/events" />;

  return (
    <Screen width="content">
      <ScreenHeader title={event.name} subtitle={<UpdateStatus />} actions={<AnnouncementsButton />} />
      <ConnectionBanner />
      {hasItems ? (
        <SchedulePanes key={event.cacheKey} />
      ) : (
        <ScrollContent>
          <ScheduleUnavailable />
        </ScrollContent>
      )}
    </Screen>
  );
}
