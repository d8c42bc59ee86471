import type { FlashListRef, ListRenderItemInfo } from "@shopify/flash-list";
import { router, useScrollToTop } from "expo-router";
import CircleCheck from "lucide-react-native/icons/circle-check";
import Star from "lucide-react-native/icons/star";
import { type ReactElement, type ReactNode, useRef, useState } from "react";
import { StyleSheet, View } from "react-native";

import { EmptyState } from "@/components/common/EmptyState";
import { List } from "@/components/common/List";
import { ListHeading } from "@/components/common/ListHeading";
import { usePullToRefresh } from "@/hooks/app/usePullToRefresh";
import { useRefresh } from "@/hooks/events/useResource";
import { useScheduleRows } from "@/hooks/schedule/useScheduleRows";
import { useActiveEvent, useEventResources } from "@/providers/ActiveEventProvider";
import { startDemo, useTeamColors } from "@/stores/selectionStore";
import { SPACING } from "@/theme/tokens";
import type { ScheduleFilter, ScheduleRow } from "@/utilities/schedule/scheduleRows";

import { BreakRow } from "./BreakRow";
import { MatchRow } from "./MatchRow";
import { ScheduleControls } from "./ScheduleControls";

interface ScheduleListProps {
  /** Scrolls with the list, above the filter. */
  header: ReactNode;
  selectedMatchId: string | undefined;
  onMatchPress: (matchId: string) => void;
}

function EmptyList({ filter }: { filter: ScheduleFilter }): ReactNode {
  const isDemo = useActiveEvent()?.isDemo;
  return filter === "followed" ? (
    <EmptyState
      icon={Star}
      title="No matches ahead for your teams"
      message="Follow a team to see its matches here."
      action={{ label: "Follow teams", onPress: () => router.push("/followed-teams") }}
    />
  ) : (
    <EmptyState
      icon={CircleCheck}
      title="All caught up"
      message="Every published match has been played."
      action={isDemo ? { label: "Restart the demo", onPress: startDemo } : undefined}
    />
  );
}

export function ScheduleList({ header, selectedMatchId, onMatchPress }: ScheduleListProps): ReactNode {
  const [filter, setFilter] = useState<ScheduleFilter>("all");
  const [showsPlayed, setShowsPlayed] = useState(false);
  const { rows, playedCount } = useScheduleRows(filter, showsPlayed);
  const teamColors = useTeamColors();
  const pullToRefresh = usePullToRefresh(useRefresh(useEventResources()?.schedule));
  const listRef = useRef<FlashListRef<ScheduleRow>>(null);
  useScrollToTop(listRef);

  function renderRow({ item: row }: ListRenderItemInfo<ScheduleRow>): ReactElement {
    if (row.kind === "day") return <ListHeading label={row.label} />;
    if (row.kind !== "match") return <BreakRow item={row} />;
    return (
      <MatchRow
        match={row}
        teamColors={teamColors}
        isSelected={row.id === selectedMatchId}
        onPress={onMatchPress}
      />
    );
  }

  return (
    <List
      ref={listRef}
      testID="schedule-list"
      data={rows}
      renderItem={renderRow}
      keyExtractor={(row) => row.id}
      getItemType={(row) => row.kind}
      ListHeaderComponent={
        <View style={styles.header}>
          {header}
          <ScheduleControls
            filter={filter}
            onFilterChange={setFilter}
            playedCount={playedCount}
            showsPlayed={showsPlayed}
            onShowsPlayedChange={setShowsPlayed}
          />
        </View>
      }
      ListEmptyComponent={<EmptyList filter={filter} />}
      {...pullToRefresh}
    />
  );
}

const styles = StyleSheet.create({
  header: { gap: SPACING.sm, paddingBottom: SPACING.sm }
});
