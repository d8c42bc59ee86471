import AsyncStorage from "@react-native-async-storage/async-storage";

import { loadBoardData, openBoard, readBoard, saveBoards, updateBoardHistory } from "@/stores/boardStore";
import { MAX_POINT_COUNT, MAX_STROKE_COUNT } from "@/utilities/board/board";
import { recordEdit } from "@/utilities/board/history";

import { createAutoBoard, createPenStrokes } from "../support/boardFactories";

const MEGABYTE = 1024 * 1024;
const ANDROID_DATABASE_LIMIT = 100 * MEGABYTE;
const ANDROID_VALUE_LIMIT = 2 * MEGABYTE;

async function writeBoard(key, source) {
  await openBoard(key, 2026);
  updateBoardHistory(key, (history) => recordEdit(history, { kind: "copyBoard", source }));
  await saveBoards();
}

async function getStoredSize(keys) {
  const entries = await AsyncStorage.multiGet(keys);
  return entries.reduce((size, [key, text]) => size + Buffer.byteLength(key + text), 0);
}

beforeEach(loadBoardData);

test("200 boards of 100 long strokes fit in a quarter of Android's database limit, and none is dropped", async () => {
  const board = createAutoBoard(createPenStrokes(100, 50));
  const keys = Array.from({ length: 200 }, (_, index) => `board.2026cmptx.qualification-${index}`);

  for (const key of keys) await writeBoard(key, board);
  await loadBoardData();

  expect(await AsyncStorage.getAllKeys()).toEqual(keys);
  expect(await getStoredSize(keys)).toBeLessThan(ANDROID_DATABASE_LIMIT / 4);
  expect(await readBoard(keys[0])).toMatchObject(board);
});

test("a board at both capacity limits is below the size of a value that Android can read", async () => {
  const strokes = createPenStrokes(MAX_STROKE_COUNT, MAX_POINT_COUNT / MAX_STROKE_COUNT);

  await writeBoard("board.free", createAutoBoard(strokes));

  expect(await getStoredSize(["board.free"])).toBeLessThan(ANDROID_VALUE_LIMIT);
});

test("launch reads no board", async () => {
  await writeBoard("board.free", createAutoBoard());
  AsyncStorage.multiGet.mockClear();

  await loadBoardData();

  expect(AsyncStorage.multiGet.mock.calls.flatMap(([keys]) => keys)).toEqual(["boardSettings"]);
});

test("a save writes only the board that changed", async () => {
  await writeBoard("board.first", createAutoBoard());
  AsyncStorage.setItem.mockClear();

  await writeBoard("board.second", createAutoBoard());

  expect(AsyncStorage.setItem.mock.calls.map(([key]) => key)).toEqual(["board.second"]);
});
