import { router } from "expo-router";
import ListOrdered from "lucide-react-native/icons/list-ordered";
import { type ReactElement, type ReactNode, useState } from "react";

import type { ScheduleItem } from "@/api/types";
import { EmptyState } from "@/components/common/EmptyState";
import { List } from "@/components/common/List";
import { SegmentedControl, type SegmentOption } from "@/components/common/SegmentedControl";
import { useScheduleItems } from "@/hooks/events/useEventData";
import { ScrollContent } from "@/layout/ScrollContent";
import { useActiveEvent } from "@/providers/ActiveEventProvider";
import { useUsedBoardKeys } from "@/stores/boardStore";
import { useTeamColors } from "@/stores/selectionStore";
import { getBoardKey } from "@/utilities/board/boardSelection";
import { hasFollowedTeam } from "@/utilities/schedule/scheduleRows";

import { BoardRow } from "./BoardRow";

type MatchFilter = "all" | "followed" | "planned";

const FILTER_OPTIONS: SegmentOption<MatchFilter>[] = [
  { value: "all", label: "All" },
  { value: "followed", label: "My teams" },
  { value: "planned", label: "With a plan" }
];

const EMPTY_MESSAGES: Record<MatchFilter, string> = {
  all: "Matches appear here once your event has a schedule. Until then, use the free board.",
  followed: "Follow a team to see its matches here.",
  planned: "Matches appear here once you draw on their boards."
};

interface MatchPickerPageProps {
  boardKey: string;
  onSelectMatch: (match: ScheduleItem | null) => void;
  onClose: () => void;
}

export function MatchPickerPage({ boardKey, onSelectMatch, onClose }: MatchPickerPageProps): ReactNode {
  const usedKeys = useUsedBoardKeys();
  const hasEvent = useActiveEvent() !== null;
  const teamColors = useTeamColors();
  const allMatches = useScheduleItems().filter((item) => item.kind === "match");
  const [filter, setFilter] = useState<MatchFilter>("all");
  const matches = allMatches.filter((match) => {
    if (filter === "followed") return hasFollowedTeam(match, teamColors);
    return filter === "all" || usedKeys.has(getBoardKey(match));
  });
  const selectedIndex = matches.findIndex((match) => getBoardKey(match) === boardKey);
  const firstUnfinishedIndex = matches.findIndex((match) => match.status !== "finished");

  function openEventPicker(): void {
    onClose();
    router.push("/events");
  }

  function renderRow(match: ScheduleItem | null): ReactElement {
    return (
      <BoardRow
        match={match}
        hasBoard={usedKeys.has(getBoardKey(match))}
        isSelected={getBoardKey(match) === boardKey}
        onPress={() => {
          onSelectMatch(match);
          onClose();
        }}
      />
    );
  }

  return (
    <>
      {allMatches.length > 0 && (
        <SegmentedControl label="Matches" options={FILTER_OPTIONS} value={filter} onChange={setFilter} />
      )}
      {matches.length === 0 ? (
        <ScrollContent>
          <EmptyState
            icon={ListOrdered}
            title="No matches yet"
            message={EMPTY_MESSAGES[filter]}
            action={hasEvent ? undefined : { label: "Choose an event", onPress: openEventPicker }}
          />
          {renderRow(null)}
        </ScrollContent>
      ) : (
        <List
          key={filter}
          data={matches}
          renderItem={({ item }) => renderRow(item)}
          keyExtractor={(match) => match.id}
          initialScrollIndex={Math.max(0, selectedIndex >= 0 ? selectedIndex : firstUnfinishedIndex)}
        />
      )}
      {matches.length > 0 && renderRow(null)}
    </>
  );
}
