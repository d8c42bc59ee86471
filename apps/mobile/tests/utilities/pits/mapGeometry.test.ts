import {
  findPitAt,
  getArrowPoints,
  getMapBounds,
  getShapeRect,
  intersectsBounds
} from "@/utilities/pits/mapGeometry";

import { createPit, createPitMap } from "../../support/pitFactories";

const ARROW = { id: "arrow", x: 0, y: 0, width: 60, height: 100, angle: 0, color: "blue" } as const;

test("a pit at (747.5, 195) of size 100 x 100 spans x 697.5-797.5 and y 145-245", () => {
  const rect = getShapeRect(createPit("A1", { x: 747.5, y: 195 }));

  expect(rect).toEqual({ x: 697.5, y: 145, width: 100, height: 100 });
});

test("the bounds follow the shapes instead of the map's own size", () => {
  const map = createPitMap([], { width: 5000, height: 5000, pits: [createPit("A1", { x: 0, y: 1000 })] });

  expect(getMapBounds(map)).toEqual({ x: -74, y: 926, width: 148, height: 148 });
});

test("the bounds contain a rotated shape", () => {
  const map = createPitMap([], { pits: [createPit("A1", { width: 400, angle: -90 })] });

  expect(getMapBounds(map)).toMatchObject({ width: expect.closeTo(148), height: expect.closeTo(448) });
});

test("a pit intersects the bounds that only its rotated corner reaches", () => {
  const bounds = { x: 110, y: 0, width: 100, height: 100 };

  expect(intersectsBounds(createPit("A1"), bounds)).toBe(false);
  expect(intersectsBounds(createPit("A1", { angle: 45 }), bounds)).toBe(true);
});

test("hit testing turns a pit clockwise", () => {
  const pit = createPit("A1", { x: 0, y: 0, width: 200, height: 20, angle: 45 });

  expect(findPitAt([pit], { x: 60, y: 60 }, 0)).toBe(pit);
  expect(findPitAt([pit], { x: 60, y: -60 }, 0)).toBeUndefined();
});

test("a point between two pits finds the nearer one within the tolerance", () => {
  const pits = [createPit("A1", { x: 50 }), createPit("A2", { x: 180 })];

  expect(findPitAt(pits, { x: 120, y: 50 }, 25)?.address).toBe("A2");
});

test("a single arrow has its only tip at the top", () => {
  const points = getArrowPoints({ ...ARROW, type: "single" }).split(" ");

  expect(points.filter((point) => point.startsWith("0,"))).toEqual(["0,-50"]);
});

test("a double arrow has a tip at both ends", () => {
  const points = getArrowPoints({ ...ARROW, type: "double" }).split(" ");

  expect(points.filter((point) => point.startsWith("0,"))).toEqual(["0,-50", "0,50"]);
});
