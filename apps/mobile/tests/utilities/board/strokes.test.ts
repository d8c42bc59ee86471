import { findErasedStrokeIds } from "@/utilities/board/eraser";
import { buildStrokePath } from "@/utilities/board/strokePath";
import { simplifyStroke } from "@/utilities/board/strokePoints";
import { getSegmentDistance } from "@/utilities/geometry";

import { createPoints, createStroke } from "../../support/boardFactories";

/** 600 samples of an S-curve from one wall to the other. */
const CURVE = Array.from({ length: 600 }, (_, x) => ({ x, y: 150 + 80 * Math.sin(x / 95) }));

describe("simplifyStroke", () => {
  test("stores a line across the field in few points that stay within half an inch of it", () => {
    const points = simplifyStroke("pen", CURVE);

    const getError = (sample) =>
      Math.min(...points.slice(1).map((point, index) => getSegmentDistance(sample, points[index], point)));
    expect(points.length).toBeLessThan(40);
    expect(Math.max(...CURVE.map(getError))).toBeLessThan(0.5);
  });

  test("straightens an arrow that only wavers", () => {
    const points = createPoints([0, 0], [50, 3], [120, -4], [200, 0]);

    expect(simplifyStroke("arrow", points)).toEqual(createPoints([0, 0], [200, 0]));
  });

  test.each([
    ["a bend", createPoints([0, 0], [100, 60], [200, 0])],
    ["a return to its start", createPoints([0, 0], [100, 60], [0, 1])]
  ])("keeps an arrow with %s", (_name, points) => {
    expect(simplifyStroke("arrow", points)).toEqual(points);
  });

  test.each(["arrow", "circle", "square"])("drops a tap with the %s tool", (tool) => {
    expect(simplifyStroke(tool, createPoints([10, 10], [11, 12]))).toBeNull();
  });

  test("keeps a tap with the pen as a dot", () => {
    expect(simplifyStroke("pen", createPoints([10.04, 10.06]))).toEqual(createPoints([10, 10.1]));
  });
});

describe("buildStrokePath", () => {
  test("rounds a corner without leaving the legs", () => {
    expect(buildStrokePath("pen", createPoints([0, 0], [100, 0], [100, 100]))).toBe(
      "M0 0L84 0Q100 0 100 16L100 100"
    );
  });

  test("aims an arrowhead along the shaft when the hand wavers at the tip", () => {
    const path = buildStrokePath("arrow", createPoints([0, 0], [100, 2], [100, 0]));

    expect(path).toContain("M100 0l-12.72 -7.95M100 0l-12.72 7.95");
  });

  test.each(["pen", "arrow", "circle", "square"])(
    "gives finite %s coordinates for repeated points",
    (tool) => {
      expect(buildStrokePath(tool, createPoints([5, 5], [5, 5], [5, 5]))).not.toMatch(/NaN|Infinity/);
    }
  );
});

describe("findErasedStrokeIds", () => {
  const isErased = (tool, points, eraserPoints) =>
    findErasedStrokeIds([createStroke(0, { tool, points })], eraserPoints).length === 1;
  const DIAGONAL = createPoints([0, 0], [100, 100]);

  test("finds a line that a fast swipe crosses between two samples", () => {
    expect(isErased("pen", DIAGONAL, createPoints([100, 0], [0, 100]))).toBe(true);
  });

  test("finds a dot under a tap", () => {
    expect(isErased("pen", createPoints([50, 50]), createPoints([54, 54]))).toBe(true);
  });

  test("does not find a line that the swipe only runs beside", () => {
    expect(isErased("pen", DIAGONAL, createPoints([20, 0], [120, 100]))).toBe(false);
  });

  test.each([
    ["circle", [50, -20]],
    ["square", [50, 0]]
  ])("finds a %s on its outline and not inside it", (tool, outlinePoint) => {
    expect(isErased(tool, DIAGONAL, createPoints(outlinePoint))).toBe(true);
    expect(isErased(tool, DIAGONAL, createPoints([50, 50]))).toBe(false);
  });
});
