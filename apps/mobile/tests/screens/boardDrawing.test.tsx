import { fireEvent, screen } from "@testing-library/react-native";

import { MAX_POINT_COUNT } from "@/utilities/board/board";

import { createAutoBoard, createPenStrokes, createStroke } from "../support/boardFactories";
import { PHONE } from "../support/fakeDevice";
import { pressButton } from "../support/renderApp";
import {
  chooseMatch,
  getButton,
  getCanvasPoint,
  getToken,
  getTokenCenter,
  LINE,
  listStrokePaths,
  listStrokes,
  readSavedBoard,
  renderBoard,
  selectOption,
  storeBoard,
  PORTRAIT_CANVAS
} from "../support/renderBoard";

const CROSSING_LINE = [getCanvasPoint(320, 50), getCanvasPoint(320, 150)];
const MIDFIELD = getCanvasPoint(300, 200);

test("acceptance 11: Q12 keeps its arrow, and Q13 is blank with its own robots", async () => {
  const { touchscreen } = await renderBoard();
  await selectOption("Arrow");
  await touchscreen.dragPointer(LINE);

  await chooseMatch("Qualification 13");
  expect(listStrokes()).toHaveLength(0);
  expect(getButton("Red 1, team 1301")).toBeOnTheScreen();

  await chooseMatch("Qualification 12");
  expect(listStrokes().map((stroke) => stroke.props.testID)).toEqual(["stroke-arrow"]);
  expect(getButton("Red 1, team 1201")).toBeOnTheScreen();
});

test.each(["Pen", "Arrow", "Circle", "Square"])(
  "a %s stroke starts at the first contact point and takes the chosen color",
  async (tool) => {
    const { touchscreen } = await renderBoard();
    await selectOption(tool);
    await selectOption("Amber");

    await touchscreen.dragPointer(LINE);

    expect((await readSavedBoard("q12")).layers.auto.strokes).toEqual([
      {
        id: expect.any(String),
        tool: tool.toLowerCase(),
        color: "#fbbf24",
        points: [
          { x: 250, y: 100 },
          { x: 400, y: 100 }
        ]
      }
    ]);
  }
);

test("on a phone, the colors open from one button and close on a choice", async () => {
  await renderBoard({ window: PHONE, canvas: PORTRAIT_CANVAS });

  await pressButton("Color, Lime");
  await selectOption("White");

  expect(getButton("Color, White")).toBeOnTheScreen();
});

test("the eraser removes only the strokes that it crosses", async () => {
  const { touchscreen } = await renderBoard();
  await touchscreen.dragPointer(LINE);
  await touchscreen.dragPointer([getCanvasPoint(250, 250), getCanvasPoint(400, 250)]);

  await selectOption("Eraser");
  await touchscreen.dragPointer(CROSSING_LINE);

  expect(listStrokePaths()).toEqual(["M250 250L400 250"]);
});

test.each(["Pen", "Eraser"])(
  "a robot is dragged while the %s is selected, and nothing is drawn",
  async (tool) => {
    const { touchscreen } = await renderBoard();
    await selectOption(tool);

    await touchscreen.dragPointer([getTokenCenter("Red 2"), MIDFIELD]);

    expect(getTokenCenter("Red 2")).toEqual(MIDFIELD);
    expect(listStrokes()).toHaveLength(0);
  }
);

test("a robot cannot be dragged off the field", async () => {
  const { touchscreen } = await renderBoard();

  await touchscreen.dragPointer([getTokenCenter("Blue 1"), { x: -200, y: -200 }]);

  expect(getTokenCenter("Blue 1")).toEqual(getCanvasPoint(17, 17));
});

test("a screen reader action moves a robot in the screen's direction on a flipped field", async () => {
  await renderBoard();
  await pressButton("Flip the field");
  const { x, y } = getTokenCenter("Blue 1");

  await fireEvent(getToken("Blue 1"), "accessibilityAction", { nativeEvent: { actionName: "moveLeft" } });

  expect(getTokenCenter("Blue 1")).toEqual({ x: x - 24, y });
  expect(getToken("Blue 1")).toHaveAccessibilityValue({ text: /^7 feet from the blue wall/ });
});

test("undo reverts a robot move, and redo repeats it", async () => {
  const { touchscreen } = await renderBoard();
  const start = getTokenCenter("Red 2");
  await touchscreen.dragPointer([start, MIDFIELD]);

  await pressButton("Undo");
  expect(getTokenCenter("Red 2")).toEqual(start);

  await pressButton("Redo");
  expect(getTokenCenter("Red 2")).toEqual(MIDFIELD);
});

test("clear empties the phase, and one undo restores its strokes and robots", async () => {
  await storeBoard("q12", createAutoBoard([createStroke()], { red1: { x: 300, y: 200 } }));
  await renderBoard();

  await pressButton("Clear Auto");
  expect(listStrokes()).toHaveLength(0);
  expect(getTokenCenter("Red 1")).not.toEqual(MIDFIELD);

  await pressButton("Undo");
  expect(listStrokes()).toHaveLength(1);
  expect(getTokenCenter("Red 1")).toEqual(MIDFIELD);
});

test("each phase has its own strokes and robot positions", async () => {
  await storeBoard("q12", createAutoBoard([createStroke()], { red1: { x: 300, y: 200 } }));
  await renderBoard();

  await selectOption("Teleop");

  expect(listStrokes()).toHaveLength(0);
  expect(getTokenCenter("Red 1")).not.toEqual(MIDFIELD);
});

test("undo shows the phase that it changes", async () => {
  const { touchscreen } = await renderBoard();
  await touchscreen.dragPointer(LINE);
  await selectOption("Endgame");

  await pressButton("Undo");

  expect(screen.getByRole("radio", { name: "Auto" })).toBeChecked();
});

test("a stroke on a flipped field is stored in field coordinates", async () => {
  const { touchscreen } = await renderBoard();
  await pressButton("Flip the field");

  await touchscreen.dragPointer(LINE);

  expect(listStrokePaths()).toEqual(["M401.2 217.7L251.2 217.7"]);
});

test.each([
  [1201, "Red 2", "Blue 2"],
  [1204, "Blue 2", "Red 2"]
])(
  "on a phone in portrait, team %d has its own alliance at the bottom",
  async (primaryTeam, own, opponent) => {
    await renderBoard({ window: PHONE, canvas: PORTRAIT_CANVAS, primaryTeam });

    expect(getTokenCenter(own).y).toBeGreaterThan(getTokenCenter(opponent).y + 300);
  }
);

test("a full board refuses a stroke and says so", async () => {
  await storeBoard("q12", createAutoBoard(createPenStrokes(2, MAX_POINT_COUNT / 2)));
  const { touchscreen } = await renderBoard();

  await touchscreen.dragPointer(LINE);

  expect(listStrokes()).toHaveLength(2);
  expect(screen.getByText("This board is full")).toBeOnTheScreen();
});
