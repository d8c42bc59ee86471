import AsyncStorage from "@react-native-async-storage/async-storage";
import { fireEvent, screen } from "@testing-library/react-native";

import { SAVE_DELAY_MS } from "@/stores/boardStore";

import { createAutoBoard } from "../support/boardFactories";
import { EVENT_KEY } from "../support/factories";
import { setAppState } from "../support/fakeDevice";
import { advanceTime, pressButton, renderApp } from "../support/renderApp";
import {
  getButton,
  getCanvasPoint,
  getTokenCenter,
  LINE,
  listStrokePaths,
  listStrokes,
  readSavedBoard,
  relaunchBoard,
  renderBoard,
  selectOption,
  storeBoard
} from "../support/renderBoard";

const BOARD_KEY = `board.${EVENT_KEY}.q12`;

test("strokes and robot positions survive a relaunch", async () => {
  const app = await renderBoard();
  await app.touchscreen.dragPointer(LINE);
  await app.touchscreen.dragPointer([getTokenCenter("Red 1"), getCanvasPoint(300, 200)]);
  await advanceTime(SAVE_DELAY_MS);

  await relaunchBoard(app);

  expect(listStrokePaths()).toEqual(["M250 100L400 100"]);
  expect(getTokenCenter("Red 1")).toEqual(getCanvasPoint(300, 200));
});

test("going to the background saves at once", async () => {
  const { touchscreen } = await renderBoard();
  await touchscreen.dragPointer(LINE);

  await setAppState("background");

  expect(await AsyncStorage.getItem(BOARD_KEY)).toContain('"tool":"pen"');
});

test("a failed write is shown, keeps the drawing, and can be retried", async () => {
  const { touchscreen } = await renderBoard();
  await touchscreen.dragPointer(LINE);
  AsyncStorage.setItem.mockRejectedValueOnce(new Error("database or disk is full"));

  expect(await readSavedBoard("q12")).toBeUndefined();
  expect(listStrokes()).toHaveLength(1);
  await pressButton(/^Not saved/);

  expect((await readSavedBoard("q12")).layers.auto.strokes).toHaveLength(1);
  expect(screen.queryByText(/^Not saved/)).toBeNull();
});

test("a cleared board stays cleared after a relaunch", async () => {
  await storeBoard("q12", createAutoBoard());
  const app = await renderBoard();
  await pressButton("Clear Auto");
  await advanceTime(SAVE_DELAY_MS);

  await relaunchBoard(app);

  expect(listStrokes()).toHaveLength(0);
});

test("boards stay when the event answers 404", async () => {
  await storeBoard("q12", createAutoBoard());
  const app = await renderBoard();
  app.server.intercept = () => new Response("{}", { status: 404 });
  await advanceTime(60_000);

  await relaunchBoard(app);

  expect(getButton("Red 1, team 1201")).toBeOnTheScreen();
  expect(listStrokes()).toHaveLength(1);
});

test("an unreadable board is backed up before a new drawing replaces it", async () => {
  await AsyncStorage.setItem(BOARD_KEY, "{truncated");
  const { touchscreen } = await renderBoard();

  await touchscreen.dragPointer(LINE);
  await advanceTime(SAVE_DELAY_MS);

  const backupKey = (await AsyncStorage.getAllKeys()).find((key) => key.startsWith("unreadable."));
  expect(await AsyncStorage.getItem(backupKey)).toBe("{truncated");
});

test("the input settings survive a relaunch", async () => {
  const app = await renderApp({ path: "/settings" });
  await selectOption("Pans");
  await selectOption("Nothing");
  await fireEvent.press(screen.getByRole("switch", { name: /^Pencil or stylus draws/ }));

  await app.relaunch("/settings");

  expect(screen.getByRole("radio", { name: "Pans" })).toBeChecked();
  expect(screen.getByRole("radio", { name: "Nothing" })).toBeChecked();
  expect(screen.getByRole("switch", { name: /^Pencil or stylus draws/ })).not.toBeChecked();
});
