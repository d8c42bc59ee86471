import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { SearchField } from "@/components/common/SearchField";
import { SegmentedControl, type SegmentOption } from "@/components/common/SegmentedControl";
import { ConnectionBanner } from "@/components/schedule/ConnectionBanner";
import type { PitData } from "@/hooks/pits/usePitData";
import { type PitView, usePitFinder } from "@/hooks/pits/usePitFinder";
import { ScreenHeader } from "@/layout/ScreenHeader";
import { useLayout } from "@/layout/useLayout";
import { SPACING } from "@/theme/tokens";

import { MissingMapBanner, MissingMapState } from "./MissingMap";
import { PitMapView } from "./PitMapView";
import { TeamList } from "./TeamList";
import { TeamPanel } from "./TeamPanel";

const VIEW_OPTIONS: SegmentOption<PitView>[] = [
  { value: "map", label: "Map" },
  { value: "list", label: "List" }
];

/** A hidden layer stays mounted and laid out, so that the map keeps its zoom and the list its scroll offset. */
function Layer({ isVisible, children }: { isVisible: boolean; children: ReactNode }): ReactNode {
  return (
    <View
      aria-hidden={!isVisible}
      collapsable={false}
      style={[StyleSheet.absoluteFill, !isVisible && styles.hidden]}
    >
      {children}
    </View>
  );
}

/** The list beside the map on a tablet and in landscape, and otherwise one of the two. */
export function PitPanes({ teams, map, missingMapReason }: PitData): ReactNode {
  const { isWide, isShort, pagePadding } = useLayout();
  const hasTwoPanes = isWide || isShort;
  const finder = usePitFinder(teams, hasTwoPanes);
  const { selectedTeam } = finder;
  const mapView = map && <PitMapView map={map} teams={teams} finder={finder} />;
  const hasViewSwitch = !hasTwoPanes && map !== undefined;
  const isListVisible = isShort ? !selectedTeam : !hasViewSwitch || finder.view === "list";

  return (
    <View style={[styles.panes, { gap: pagePadding }]}>
      <View style={[styles.column, hasTwoPanes && styles.sidebar, isShort && styles.shortColumn]}>
        {!isShort && (
          <ScreenHeader
            title="Pit map"
            actions={
              hasViewSwitch && (
                <SegmentedControl
                  label="View"
                  options={VIEW_OPTIONS}
                  value={finder.view}
                  onChange={finder.showView}
                />
              )
            }
          />
        )}
        {!hasTwoPanes && <ConnectionBanner />}
        {!hasTwoPanes && !map && <MissingMapBanner reason={missingMapReason} />}
        <SearchField
          label="Find a team or pit"
          value={finder.query}
          onChangeText={finder.changeQuery}
          onSubmitEditing={finder.submitQuery}
        />
        <View style={[styles.body, isShort && styles.shortBody]}>
          <View style={styles.fill}>
            {hasViewSwitch && <Layer isVisible={!isListVisible}>{mapView}</Layer>}
            <Layer isVisible={isListVisible}>
              <TeamList finder={finder} />
            </Layer>
          </View>
          {selectedTeam && (
            <TeamPanel team={selectedTeam} hasMap={map !== undefined} onClose={finder.clearSelection} />
          )}
        </View>
      </View>
      {hasTwoPanes && (
        <View style={[styles.column, styles.mapPane, isShort && styles.shortColumn]}>
          <ConnectionBanner />
          {mapView ?? <MissingMapState reason={missingMapReason} />}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  body: { flex: 1, gap: SPACING.xs },
  // In landscape the panel replaces the list, directly below the search field.
  shortBody: { flexDirection: "column-reverse", gap: 0 },
  panes: { flex: 1, flexDirection: "row" },
  column: { flex: 1, gap: SPACING.md },
  shortColumn: { gap: SPACING.sm },
  sidebar: { minWidth: 310, maxWidth: 380 },
  mapPane: { flex: 2 },
  hidden: { opacity: 0, pointerEvents: "none" }
});
