import type { PitMap } from "@/api/types";
import type { MapPit } from "@/utilities/pits/mapGeometry";

export function createPit(address, overrides: Partial<MapPit> = {}): MapPit {
  return {
    id: address,
    address,
    teamNumber: null,
    x: 50,
    y: 50,
    width: 100,
    height: 100,
    angle: 0,
    ...overrides
  };
}

/** One pit for each team that has an address, in rows of ten. */
export function createPitMap(teams, overrides: Partial<PitMap> = {}): PitMap {
  const pits = teams
    .filter((team) => team.pitAddress)
    .map((team, index) =>
      createPit(team.pitAddress, {
        teamNumber: team.number,
        x: 50 + 100 * (index % 10),
        y: 50 + 100 * Math.floor(index / 10)
      })
    );
  const height = 100 * Math.ceil(pits.length / 10);
  return { width: 1000, height, pits, areas: [], labels: [], arrows: [], walls: [], ...overrides };
}
