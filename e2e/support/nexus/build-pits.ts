import type { NexusInspection, NexusMap, NexusShape } from "./types";

const COLUMN_NAMES = "ABCDEF";
const PIT_SIZE = 100;
const AISLE_WIDTH = 50;
const MARGIN = 40;
const FIRST_ROW_TOP = 200;
const MAP_WIDTH = 2 * MARGIN + COLUMN_NAMES.length * PIT_SIZE + 3 * AISLE_WIDTH;

const UNFINISHED_INSPECTIONS: NexusInspection[] = [
  { inspected: false, status: "not-started" },
  { inspected: false, status: "queued", queuePosition: 1 },
  { inspected: false, status: "in-progress" },
  { inspected: false, status: "hold" },
  { inspected: true, status: "reinspection", queuePosition: 2 }
];

function buildShape(left: number, top: number, width: number, height: number): NexusShape {
  return { position: { x: left + width / 2, y: top + height / 2 }, size: { x: width, y: height } };
}

function buildPit(teamIndex: number): { address: string; shape: NexusShape } {
  const columnIndex = teamIndex % COLUMN_NAMES.length;
  const rowIndex = Math.floor(teamIndex / COLUMN_NAMES.length);
  const left = MARGIN + columnIndex * PIT_SIZE + Math.ceil(columnIndex / 2) * AISLE_WIDTH;
  return {
    address: `${COLUMN_NAMES.charAt(columnIndex)}${rowIndex + 1}`,
    shape: buildShape(left, FIRST_ROW_TOP + rowIndex * PIT_SIZE, PIT_SIZE, PIT_SIZE)
  };
}

export function buildPitAddresses(teams: string[]): Record<string, string> {
  return Object.fromEntries(teams.map((team, index) => [team, buildPit(index).address]));
}

export function buildPitMap(teams: string[]): NexusMap {
  const pitsBottom = FIRST_ROW_TOP + Math.ceil(teams.length / COLUMN_NAMES.length) * PIT_SIZE;
  const pitEntries = teams.map((team, index) => {
    const { address, shape } = buildPit(index);
    return [address, { ...shape, team }] as const;
  });
  return {
    size: { x: MAP_WIDTH, y: pitsBottom + 200 },
    pits: {
      ...Object.fromEntries(pitEntries),
      Z1: { ...buildShape(MARGIN + 20, pitsBottom + 50, PIT_SIZE, PIT_SIZE), angle: 20 }
    },
    areas: {
      admin: { ...buildShape(MARGIN, MARGIN, 240, 110), label: "Pit admin" },
      inspection: { ...buildShape(310, MARGIN, 240, 110), label: "Inspection" }
    },
    labels: { field: { ...buildShape(580, 65, 140, 60), label: "To the\nfield" } },
    arrows: { field: { ...buildShape(735, 50, 46, 90), type: "single", color: "blue" } },
    walls: { south: buildShape(260, pitsBottom + 150, MAP_WIDTH - 300, 12) }
  };
}

/** The last five teams have the five unfinished statuses; all others have passed. */
export function buildInspection(teams: string[]): Record<string, NexusInspection> {
  const passedCount = teams.length - UNFINISHED_INSPECTIONS.length;
  return Object.fromEntries(
    teams.map((team, index) => [
      team,
      UNFINISHED_INSPECTIONS[index - passedCount] ?? { inspected: true, status: "complete" }
    ])
  );
}
