import { screen } from "@testing-library/react-native";

import { storeValue } from "../support/renderApp";
import {
  getCanvasPoint,
  getTokenCenter,
  LINE,
  listStrokePaths,
  listStrokes,
  renderBoard
} from "../support/renderBoard";

const LINE_PATH = "M250 100L400 100";
const PALM = getCanvasPoint(420, 250);
const [LEFT_FINGER, RIGHT_FINGER] = [getCanvasPoint(300, 200), getCanvasPoint(350, 200)];

function storeSettings(overrides) {
  const defaults = {
    fingerMode: "draw",
    pencilDraws: true,
    twoFingerTap: "undo",
    fieldIdBySeason: {},
    imageFieldId: null
  };
  return storeValue("boardSettings", { ...defaults, ...overrides });
}

const offsetPoint = ({ x, y }, dx, dy) => ({ x: x + dx, y: y + dy });
const getTokenGap = () => getTokenCenter("Blue 2").y - getTokenCenter("Blue 1").y;

/** Zooms to 2 about the canvas's center. */
async function zoomIn(touchscreen) {
  const center = getCanvasPoint(325.6, 158.85);
  const left = await touchscreen.pressPointer(offsetPoint(center, -20, 0));
  const right = await touchscreen.pressPointer(offsetPoint(center, 20, 0));
  await touchscreen.movePointer(left, offsetPoint(center, -40, 0));
  await touchscreen.movePointer(right, offsetPoint(center, 40, 0));
  await touchscreen.liftPointer(left);
  await touchscreen.liftPointer(right);
}

describe.each(["draw", "pan"])("with the finger set to %s", (fingerMode) => {
  beforeEach(() => storeSettings({ fingerMode }));

  test.each(["the floor", "a robot"])(
    "a palm lands on %s, the stylus draws and the palm is cancelled: one stroke, and nothing moves",
    async (surface) => {
      const { touchscreen } = await renderBoard();
      await zoomIn(touchscreen);
      const tokenCenter = getTokenCenter("Red 2");
      const palm = await touchscreen.pressPointer(surface === "a robot" ? tokenCenter : PALM);
      await touchscreen.movePointer(palm, offsetPoint(palm, 30, 20));

      const stylus = await touchscreen.pressStylus(LINE[0]);
      await touchscreen.movePointer(stylus, LINE[1]);
      await touchscreen.movePointer(palm, offsetPoint(palm, 30, 20));
      await touchscreen.cancelPointer(palm);
      await touchscreen.movePointer(stylus, LINE[2]);
      await touchscreen.liftPointer(stylus);

      expect(listStrokePaths()).toEqual(["M287.8 129.4L362.8 129.4"]);
      expect(getTokenCenter("Red 2")).toEqual(tokenCenter);
    }
  );

  test("a palm that lands during a stylus stroke and stays after it does nothing", async () => {
    const { touchscreen } = await renderBoard();
    const stylus = await touchscreen.pressStylus(LINE[0]);
    const palm = await touchscreen.pressPointer(PALM);
    await touchscreen.movePointer(stylus, LINE[2]);
    await touchscreen.liftPointer(stylus);

    await touchscreen.movePointer(palm, offsetPoint(PALM, 40, 0));
    await touchscreen.liftPointer(palm);

    expect(listStrokePaths()).toEqual([LINE_PATH]);
  });

  test("a palm that lands during one stylus stroke does not affect the next", async () => {
    const { touchscreen } = await renderBoard();
    const stylus = await touchscreen.pressStylus(LINE[0]);
    await touchscreen.movePointer(stylus, LINE[2]);
    await touchscreen.pressPointer(PALM);
    await touchscreen.liftPointer(stylus);

    await touchscreen.dragStylus(LINE);

    expect(listStrokePaths()).toEqual([LINE_PATH, LINE_PATH]);
  });

  test("a resting palm allows one stylus stroke after another", async () => {
    const { touchscreen } = await renderBoard();
    const palm = await touchscreen.pressPointer(PALM);

    await touchscreen.dragStylus(LINE);
    await touchscreen.dragStylus(LINE);
    await touchscreen.liftPointer(palm);

    expect(listStrokePaths()).toEqual([LINE_PATH, LINE_PATH]);
  });

  test("two fingers zoom and draw nothing", async () => {
    const { touchscreen } = await renderBoard();
    const initialGap = getTokenGap();

    await zoomIn(touchscreen);

    expect(getTokenGap()).toBe(2 * initialGap);
    expect(listStrokes()).toHaveLength(0);
  });
});

test("a finger draws again after the stylus", async () => {
  const { touchscreen } = await renderBoard();

  await touchscreen.dragStylus(LINE);
  await touchscreen.dragPointer(LINE);

  expect(listStrokePaths()).toEqual([LINE_PATH, LINE_PATH]);
});

test("a cancelled finger stroke is discarded", async () => {
  const { touchscreen } = await renderBoard();
  const finger = await touchscreen.pressPointer(LINE[0]);
  await touchscreen.movePointer(finger, LINE[2]);

  await touchscreen.cancelPointer(finger);

  expect(listStrokes()).toHaveLength(0);
});

test.each([
  ["a finger set to pan", { fingerMode: "pan" }, "dragPointer"],
  ["a stylus set not to draw", { pencilDraws: false }, "dragStylus"]
])("%s moves the zoomed field and draws nothing", async (_name, settings, dragMethod) => {
  await storeSettings(settings);
  const { touchscreen } = await renderBoard();
  await zoomIn(touchscreen);
  const tokenCenter = getTokenCenter("Red 2");

  await touchscreen[dragMethod](LINE);

  expect(getTokenCenter("Red 2")).toEqual(offsetPoint(tokenCenter, 150, 0));
  expect(listStrokes()).toHaveLength(0);
});

test.each([
  ["undo", 0, "Pen"],
  ["eraser", 1, "Eraser"],
  ["none", 1, "Pen"]
])(
  "a two-finger tap set to %s leaves %d strokes and the %s selected",
  async (twoFingerTap, strokeCount, tool) => {
    await storeSettings({ twoFingerTap });
    const { touchscreen } = await renderBoard();
    await touchscreen.dragPointer(LINE);

    await touchscreen.tapTwoFingers(LEFT_FINGER, RIGHT_FINGER);

    expect(listStrokes()).toHaveLength(strokeCount);
    expect(screen.getByRole("radio", { name: tool })).toBeChecked();
  }
);

test("two resting fingers are not a tap", async () => {
  const { touchscreen } = await renderBoard();
  await touchscreen.dragPointer(LINE);

  await touchscreen.tapTwoFingers(LEFT_FINGER, RIGHT_FINGER, 1000);

  expect(listStrokes()).toHaveLength(1);
});

test("a stray finger during a stroke does not undo the previous stroke", async () => {
  const { touchscreen } = await renderBoard();
  await touchscreen.dragPointer(LINE);
  const finger = await touchscreen.pressPointer(LEFT_FINGER);
  await touchscreen.movePointer(finger, RIGHT_FINGER);

  await touchscreen.dragPointer([PALM]);
  await touchscreen.liftPointer(finger);

  expect(listStrokes()).toHaveLength(1);
});
