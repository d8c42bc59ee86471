import { memo, type ReactNode, use } from "react";
import { Rect } from "react-native-svg";

import type { PitMap } from "@/api/types";
import { RenderRegionContext } from "@/components/viewport/ViewportSvg";
import { useColors } from "@/theme/theme";
import { getRotation, getShapeRect, intersectsBounds, type MapPit } from "@/utilities/pits/mapGeometry";
import type { PitTeam } from "@/utilities/pits/pitTeams";

import { MapFeatures } from "./MapFeatures";
import { PitMarker } from "./PitMarker";

interface MapDrawingProps {
  map: PitMap;
  teams: PitTeam[];
  selectedPit: MapPit | undefined;
}

export const MapDrawing = memo(function MapDrawing({ map, teams, selectedPit }: MapDrawingProps): ReactNode {
  const colors = useColors();
  const region = use(RenderRegionContext);
  const visiblePits = map.pits.filter((pit) => !region || intersectsBounds(pit, region));
  const teamsByPit = new Map(teams.map((team) => [team.pit, team]));
  return (
    <>
      <MapFeatures map={map} />
      {visiblePits.map((pit) => {
        const team = teamsByPit.get(pit);
        return (
          <PitMarker
            key={pit.id}
            pit={pit}
            teamNumber={team?.number}
            color={team?.color}
            isCalled={team?.isCalled}
            hasPassedInspection={team?.inspectionPassed === true}
          />
        );
      })}
      {selectedPit && (
        <Rect
          {...getShapeRect(selectedPit, -2)}
          transform={getRotation(selectedPit)}
          rx={15}
          fill="none"
          stroke={colors.text}
          strokeWidth={6}
        />
      )}
    </>
  );
});
