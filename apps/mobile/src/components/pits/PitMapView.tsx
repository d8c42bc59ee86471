import { type ReactNode, useMemo } from "react";
import { View } from "react-native";
import { GestureDetector } from "react-native-gesture-handler";

import type { PitMap } from "@/api/types";
import { ViewportSvg } from "@/components/viewport/ViewportSvg";
import { useCenterOnPit } from "@/hooks/pits/useCenterOnPit";
import { useMapGestures } from "@/hooks/pits/useMapGestures";
import type { PitFinder } from "@/hooks/pits/usePitFinder";
import { useViewport } from "@/hooks/viewport/useViewport";
import { createThemedStyles } from "@/theme/theme";
import { RADIUS, SPACING } from "@/theme/tokens";
import { findPitAt, getMapBounds } from "@/utilities/pits/mapGeometry";
import type { PitTeam } from "@/utilities/pits/pitTeams";
import { isInspectionTracked } from "@/utilities/pits/pitText";
import type { Bounds } from "@/utilities/viewport/viewport";

import { MapDrawing } from "./MapDrawing";
import { MapLegend } from "./MapLegend";
import { SelectionPin } from "./SelectionPin";
import { ZoomButtons } from "./ZoomButtons";

/** In points per map unit. A pit is usually 100 units wide. */
const MAX_SCALE = 1.6;

interface PitMapViewProps {
  map: PitMap;
  teams: PitTeam[];
  finder: PitFinder;
}

function ZoomableMap({ map, teams, finder, bounds }: PitMapViewProps & { bounds: Bounds }): ReactNode {
  const styles = useStyles();
  const viewport = useViewport(bounds, MAX_SCALE);
  const selectedPit = finder.selectedTeam?.pit;
  useCenterOnPit(viewport, finder.selection, selectedPit);

  const gesture = useMapGestures(viewport, (point, tolerance) => {
    const pit = findPitAt(map.pits, point, tolerance);
    const team = pit && teams.findLast((candidate) => candidate.pit === pit);
    if (team) finder.selectTeam(team);
    else finder.clearSelection();
  });

  return (
    <View style={styles.column}>
      <GestureDetector gesture={gesture}>
        <View
          accessible
          role="img"
          aria-label="Pit map. The team list has the same information."
          collapsable={false}
          onLayout={viewport.onLayout}
          style={styles.map}
        >
          <ViewportSvg viewport={viewport}>
            <MapDrawing map={map} teams={teams} selectedPit={selectedPit} />
          </ViewportSvg>
          {selectedPit && <SelectionPin viewport={viewport} pit={selectedPit} />}
        </View>
      </GestureDetector>
      <View style={styles.toolbar}>
        <MapLegend hasInspection={isInspectionTracked(teams)} />
        <ZoomButtons viewport={viewport} />
      </View>
    </View>
  );
}

export function PitMapView(props: PitMapViewProps): ReactNode {
  const bounds = useMemo(() => getMapBounds(props.map), [props.map]);
  return <ZoomableMap key={Object.values(bounds).join()} bounds={bounds} {...props} />;
}

const useStyles = createThemedStyles((colors) => ({
  column: { flex: 1, gap: SPACING.sm, paddingBottom: SPACING.sm },
  map: { flex: 1, overflow: "hidden", borderRadius: RADIUS.lg, backgroundColor: colors.sunken },
  toolbar: { flexDirection: "row", alignItems: "center", gap: SPACING.xs }
}));
