import { screen, within } from "@testing-library/react-native";

import { MERGE_DELAY_MS, MIN_MERGE_COUNT } from "@/hooks/board/useMergedStrokes";
import { getContentBounds } from "@/utilities/board/fieldView";
import { buildStrokePath } from "@/utilities/board/strokePath";
import { toViewPoint } from "@/utilities/viewport/viewport";

import { createAutoBoard, createPenStrokes } from "../support/boardFactories";
import { advanceTime, pressButton } from "../support/renderApp";
import {
  getCanvasPoint,
  getTokenCenter,
  LINE,
  listStrokePaths,
  listStrokes,
  renderBoard,
  selectOption,
  storeBoard
} from "../support/renderBoard";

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

describe("the field's layer", () => {
  function countMergedStrokes() {
    const options = { includeHiddenElements: true };
    return within(screen.getByTestId("merged-strokes", options)).queryAllByTestId(/^stroke-/, options).length;
  }

  async function drawOnBoard(storedCount, drawnCount) {
    await storeBoard("q12", createAutoBoard(createPenStrokes(storedCount, 3)));
    const { touchscreen } = await renderBoard();
    for (let index = 0; index < drawnCount; index++) {
      await touchscreen.dragPointer([getCanvasPoint(250, 100 + index), getCanvasPoint(300, 100 + index)]);
    }
    return touchscreen;
  }

  test.each([5, 500])("keeps its %d strokes while others are finished in a row", async (storedCount) => {
    await drawOnBoard(storedCount, MIN_MERGE_COUNT + 1);

    expect(listStrokes()).toHaveLength(storedCount + MIN_MERGE_COUNT + 1);
    expect(countMergedStrokes()).toBe(storedCount);
  });

  test("takes the new strokes, in order, once drawing has paused", async () => {
    await drawOnBoard(5, MIN_MERGE_COUNT);
    const paths = listStrokePaths();

    await advanceTime(MERGE_DELAY_MS);

    expect(countMergedStrokes()).toBe(paths.length);
    expect(listStrokePaths()).toEqual(paths);
  });

  test("takes none while a stroke is in progress", async () => {
    const touchscreen = await drawOnBoard(5, MIN_MERGE_COUNT);

    await touchscreen.pressPointer(LINE[0]);
    await advanceTime(2 * MERGE_DELAY_MS);

    expect(countMergedStrokes()).toBe(5);
  });

  test("is not redrawn to undo a new stroke", async () => {
    await drawOnBoard(5, 2);
    await advanceTime(MERGE_DELAY_MS);

    await pressButton("Undo");

    expect([countMergedStrokes(), listStrokes().length]).toEqual([5, 6]);
  });

  test("loses a merged stroke that is undone", async () => {
    await drawOnBoard(5, MIN_MERGE_COUNT);
    await advanceTime(MERGE_DELAY_MS);

    await pressButton("Undo");

    expect(listStrokes()).toHaveLength(5 + MIN_MERGE_COUNT - 1);
  });

  test("takes a phase's strokes at once when that phase is selected", async () => {
    await drawOnBoard(5, 0);
    await selectOption("Teleop");

    await selectOption("Auto");

    expect(countMergedStrokes()).toBe(5);
  });
});

test("a countdown tick and an unchanged poll do not render the canvas", async () => {
  await renderBoard({ primaryTeam: 1201 });
  jest.clearAllMocks();

  await advanceTime(16_000);

  expect(toViewPoint).not.toHaveBeenCalled();
});
