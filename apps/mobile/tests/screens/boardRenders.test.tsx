import { getContentBounds } from "@/utilities/board/fieldView";
import { buildStrokePath } from "@/utilities/board/strokePath";
import { toViewPoint } from "@/utilities/viewport/viewport";

import { createAutoBoard, createPenStrokes } from "../support/boardFactories";
import { advanceTime } from "../support/renderApp";
import { getCanvasPoint, getTokenCenter, LINE, renderBoard, storeBoard } from "../support/renderBoard";

// Every render of a stroke builds its path, of a token converts its position, and of the field gets its bounds.
jest.mock("@/utilities/board/strokePath", () => {
  const actual = jest.requireActual("@/utilities/board/strokePath");
  return { ...actual, buildStrokePath: jest.fn(actual.buildStrokePath) };
});
jest.mock("@/utilities/board/fieldView", () => {
  const actual = jest.requireActual("@/utilities/board/fieldView");
  return { ...actual, getContentBounds: jest.fn(actual.getContentBounds) };
});
jest.mock("@/utilities/viewport/viewport", () => {
  const actual = jest.requireActual("@/utilities/viewport/viewport");
  return { ...actual, toViewPoint: jest.fn(actual.toViewPoint) };
});

const MOVES = Array.from({ length: 50 }, (_, index) => getCanvasPoint(250 + index, 200));

test.each(["a stroke", "a robot drag"])("%s in progress renders nothing", async (interaction) => {
  const { touchscreen } = await renderBoard();
  const finger = await touchscreen.pressPointer(
    interaction === "a stroke" ? LINE[0] : getTokenCenter("Red 1")
  );
  jest.clearAllMocks();

  await touchscreen.movePointer(finger, ...MOVES);
  await advanceTime();

  expect(toViewPoint).not.toHaveBeenCalled();
});

test.each([5, 500])(
  "finishing a stroke on a board of %d renders neither the others nor the field",
  async (strokeCount) => {
    const strokes = createPenStrokes(strokeCount, 3);
    await storeBoard("q12", createAutoBoard(strokes));
    const { touchscreen } = await renderBoard();
    jest.clearAllMocks();

    await touchscreen.dragPointer(LINE);

    const firstPoints = buildStrokePath.mock.calls.map(([_tool, points]) => Math.round(points[0].x));
    expect(new Set(firstPoints)).toEqual(new Set([250]));
    expect(getContentBounds).not.toHaveBeenCalled();
  }
);

test("a countdown tick and an unchanged poll do not render the canvas", async () => {
  await renderBoard({ primaryTeam: 1201 });
  jest.clearAllMocks();

  await advanceTime(16_000);

  expect(toViewPoint).not.toHaveBeenCalled();
});
