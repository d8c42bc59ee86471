import type { Field } from "./field";

/** For a season whose field is not drawn. It has the 2026 size and no game elements. */
export const GENERIC_FIELD: Field = {
  id: "generic",
  name: "Generic field",
  width: 651.2,
  height: 317.7,
  allianceShapes: [
    { role: "zone", x: 0, y: 0, width: 120, height: 317.7 },
    { role: "tape", x: 119, y: 0, width: 1, height: 317.7 }
  ],
  neutralShapes: [{ role: "tape", x: 325.1, y: 0, width: 1, height: 317.7 }],
  stationCenters: [69, 159, 249],
  startPositions: [
    { x: 60, y: 69 },
    { x: 60, y: 159 },
    { x: 60, y: 249 }
  ]
};
