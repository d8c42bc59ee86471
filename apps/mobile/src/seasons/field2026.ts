import type { Field } from "./field";

const HUB_OPENING = [
  { x: 158.05, y: 158.85 },
  { x: 170.05, y: 138 },
  { x: 194.15, y: 138 },
  { x: 206.15, y: 158.85 },
  { x: 194.15, y: 179.7 },
  { x: 170.05, y: 179.7 }
];

/** The welded field. The AndyMark field is about 1 in smaller each way. */
export const REBUILT_FIELD: Field = {
  id: "2026",
  name: "2026 REBUILT",
  width: 651.2,
  height: 317.7,
  allianceShapes: [
    // Alliance zone and starting line
    { role: "zone", x: 0, y: 0, width: 158.6, height: 317.7 },
    { role: "tape", x: 156.6, y: 0, width: 2, height: 317.7 },
    // Trench arms and their supports
    { role: "structure", x: 180.6, y: 0, width: 3, height: 50.35 },
    { role: "structure", x: 180.6, y: 267.35, width: 3, height: 50.35 },
    { role: "structure", x: 158.6, y: 50.35, width: 47, height: 12 },
    { role: "structure", x: 158.6, y: 255.35, width: 47, height: 12 },
    // Bumps
    { role: "element", x: 159.9, y: 62.35, width: 44.4, height: 73 },
    { role: "element", x: 159.9, y: 182.35, width: 44.4, height: 73 },
    // Hub
    { role: "structure", x: 158.6, y: 135.35, width: 47, height: 47 },
    { role: "goal", corners: HUB_OPENING },
    // Depot
    { role: "element", x: 0, y: 61.9, width: 27, height: 42 },
    // Tower base and rungs
    { role: "element", x: 0, y: 150.7, width: 45.2, height: 39 },
    { role: "tape", x: 41, y: 146.7, width: 2, height: 47 },
    // Outpost, which is behind the wall
    { role: "element", x: -10, y: 275.5, width: 10, height: 32 }
  ],
  neutralShapes: [
    // Starting fuel and center line
    { role: "gamePieces", x: 289.6, y: 67.9, width: 72, height: 182 },
    { role: "tape", x: 325.1, y: 0, width: 1, height: 317.7 }
  ],
  stationCenters: [37, 109, 230],
  startPositions: [
    { x: 136, y: 99 },
    { x: 136, y: 159 },
    { x: 136, y: 219 }
  ]
};
