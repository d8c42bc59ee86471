import type { FlashListRef } from "@shopify/flash-list";
import SearchX from "lucide-react-native/icons/search-x";
import Users from "lucide-react-native/icons/users";
import { type ReactNode, useEffect, useRef } from "react";
import { StyleSheet } from "react-native";

import { EmptyState } from "@/components/common/EmptyState";
import { List } from "@/components/common/List";
import { ListHeading } from "@/components/common/ListHeading";
import type { PitFinder } from "@/hooks/pits/usePitFinder";
import { SPACING } from "@/theme/tokens";
import type { PitTeam } from "@/utilities/pits/pitTeams";
import { summarizeTeams } from "@/utilities/pits/pitText";

import { TeamRow } from "./TeamRow";

function NoTeams({ query }: { query: string }): ReactNode {
  return query === "" ? (
    <EmptyState
      icon={Users}
      title="No teams yet"
      message="Teams appear here as soon as the event lists them."
    />
  ) : (
    <EmptyState
      icon={SearchX}
      title={`No team matches “${query}”`}
      message="Try a team number, a pit address or the robot name on a card."
    />
  );
}

export function TeamList({ finder }: { finder: PitFinder }): ReactNode {
  const { query, results, selectedTeam, selectTeam } = finder;
  const listRef = useRef<FlashListRef<PitTeam>>(null);

  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [query]);

  return (
    <List
      ref={listRef}
      data={results}
      keyExtractor={(team) => String(team.number)}
      renderItem={({ item }) => (
        <TeamRow team={item} isSelected={item === selectedTeam} onPress={selectTeam} />
      )}
      ListHeaderComponent={results.length > 0 ? <ListHeading label={summarizeTeams(results)} /> : null}
      ListHeaderComponentStyle={styles.header}
      ListEmptyComponent={<NoTeams query={query.trim()} />}
    />
  );
}

const styles = StyleSheet.create({ header: { marginTop: -SPACING.sm, paddingBottom: SPACING.sm } });
