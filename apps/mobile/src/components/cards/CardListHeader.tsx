import ListFilter from "lucide-react-native/icons/list-filter";
import Search from "lucide-react-native/icons/search";
import SearchX from "lucide-react-native/icons/search-x";
import { type ReactNode, useState } from "react";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/common/AppText";
import { IconButton } from "@/components/common/IconButton";
import { SearchField } from "@/components/common/SearchField";
import type { CardListState } from "@/hooks/cards/useCardList";
import { type Coverage, useCoverage } from "@/hooks/cards/useCoverage";
import { SPACING } from "@/theme/tokens";
import { countSelections } from "@/utilities/cards/cardRows";
import { formatCount, joinDetails } from "@/utilities/text";

import { CardFilterSheet } from "./CardFilterSheet";
import { MissingTeams } from "./MissingTeams";
import { MyCardInvitation } from "./MyCardInvitation";
import { MyCardPanel } from "./MyCardPanel";

interface CardListHeaderProps {
  list: CardListState;
  onCardPress: (id: string) => void;
}

function formatHeading({ isFiltered, listedCards }: CardListState, coverage: Coverage | undefined): string {
  if (isFiltered) return `${formatCount(listedCards.length, "card")} found`;
  if (coverage) return `${coverage.collectedCount} of ${coverage.teamCount} collected`;
  return joinDetails(["Collected", listedCards.length > 0 && String(listedCards.length)]);
}

export function CardListHeader({ list, onCardPress }: CardListHeaderProps): ReactNode {
  const { ownCard, filter, setFilter } = list;
  const coverage = useCoverage();
  const [isSearching, setIsSearching] = useState(false);
  const [isFilterOpen, setIsFilterOpen] = useState(false);
  // Results take the room of My card, so that they stay above the keyboard.
  const isOverview = !isSearching && !list.isFiltered;
  const hasNothingToFind = isOverview && list.allCards.length === 0;
  const selectionCount = countSelections(filter);

  function toggleSearch(): void {
    setIsSearching(!isSearching);
    setFilter({ ...filter, query: "" });
  }

  return (
    <View style={styles.header}>
      {isOverview && (ownCard ? <MyCardPanel card={ownCard} onPress={onCardPress} /> : <MyCardInvitation />)}
      {isSearching && (
        <SearchField
          autoFocus
          label="Search teams, robots and notes"
          value={filter.query}
          onChangeText={(query) => setFilter({ ...filter, query })}
        />
      )}
      <View style={styles.headingRow}>
        <AppText variant="overline" color="textSecondary" role="heading" style={styles.heading}>
          {formatHeading(list, coverage)}
        </AppText>
        <IconButton
          icon={isSearching ? SearchX : Search}
          label={isSearching ? "Close search" : "Search cards"}
          variant="plain"
          disabled={hasNothingToFind}
          onPress={toggleSearch}
        />
        <IconButton
          icon={ListFilter}
          label={selectionCount > 0 ? `Filter cards, ${selectionCount} on` : "Filter cards"}
          variant="plain"
          badgeCount={selectionCount}
          disabled={hasNothingToFind}
          onPress={() => setIsFilterOpen(true)}
        />
      </View>
      {isOverview && coverage && coverage.missingTeams.length > 0 && <MissingTeams {...coverage} />}
      <CardFilterSheet list={list} isOpen={isFilterOpen} onClose={() => setIsFilterOpen(false)} />
    </View>
  );
}

const styles = StyleSheet.create({
  header: { paddingBottom: SPACING.xs },
  headingRow: {
    flexDirection: "row",
    alignItems: "center",
    paddingTop: SPACING.sm,
    paddingRight: SPACING.xs
  },
  heading: { flex: 1 }
});
