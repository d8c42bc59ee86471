import AsyncStorage from "@react-native-async-storage/async-storage";
import { fireEvent, screen } from "@testing-library/react-native";
import { useState } from "react";
import { StyleSheet } from "react-native";

import { SAVE_DELAY_MS } from "@/stores/boardStore";

import { createMatch, createTime, EVENT_KEY } from "./factories";
import { TABLET } from "./fakeDevice";
import { FakeTouchscreen } from "./fakeTouchscreen";
import { advanceTime, pressButton, renderApp, storeValue } from "./renderApp";

jest.mock("expo-crypto", () => ({ randomUUID: () => jest.requireActual("node:crypto").randomUUID() }));

// The mock creates a new shared value in every render. The real hook keeps one, and the gestures rely on that.
const reanimatedMock = jest.requireMock("react-native-reanimated");
const createSharedValue = reanimatedMock.useSharedValue;
reanimatedMock.useSharedValue = function useSharedValue(initialValue) {
  return useState(() => createSharedValue(initialValue))[0];
};

/** The field with its margins, at one point per inch. */
const LANDSCAPE_CANVAS = { width: 687.2, height: 325.7 };
export const PORTRAIT_CANVAS = { width: 325.7, height: 687.2 };

/** The canvas point over a field point, while the field is in landscape, unflipped and not zoomed. */
export function getCanvasPoint(x, y) {
  return { x: x + 18, y: y + 4 };
}

export const LINE = [getCanvasPoint(250, 100), getCanvasPoint(300, 100), getCanvasPoint(400, 100)];

export const getButton = (name) => screen.getByRole("button", { name });
export const getToken = (station) => getButton(new RegExp(`^${station}(,|$)`));
export const listStrokes = () => screen.queryAllByTestId(/^stroke-/, { includeHiddenElements: true });
export const listStrokePaths = () => listStrokes().map((stroke) => stroke.props.d);

/** In canvas points. */
export function getTokenCenter(station) {
  const [{ translateX }, { translateY }] = StyleSheet.flatten(getToken(station).props.style).transform;
  return { x: Math.round(translateX + 22), y: Math.round(translateY + 22) };
}

export async function selectOption(name) {
  await fireEvent.press(screen.getByRole("radio", { name }));
}

export async function measureCanvas(layout = LANDSCAPE_CANVAS) {
  await advanceTime();
  await fireEvent(screen.getByTestId("board-canvas"), "layout", { nativeEvent: { layout } });
}

export async function chooseMatch(label) {
  await pressButton(/choose a match$/);
  await pressButton(new RegExp(`^${label}(?!, choose)(,|$)`));
  await measureCanvas();
}

export async function openMenuPage(name) {
  await pressButton("More");
  await fireEvent.press(screen.getAllByRole("button", { name }).at(-1));
}

export function storeBoard(matchId, board) {
  return storeValue(`board.${EVENT_KEY}.${matchId}`, { ...board, updatedAt: createTime(0) });
}

/** Waits for the autosave, and returns the stored board. */
export async function readSavedBoard(matchId) {
  await advanceTime(SAVE_DELAY_MS);
  return JSON.parse(await AsyncStorage.getItem(`board.${EVENT_KEY}.${matchId}`))?.data;
}

/** Launches the app on the Board tab of a tablet. By default the schedule is Q12 and Q13, and Q12 is open. */
export async function renderBoard(options = {}) {
  const app = await renderApp({
    path: "/board",
    window: TABLET,
    items: [createMatch(12), createMatch(13)],
    ...options
  });
  await measureCanvas(options.canvas);
  return { ...app, touchscreen: new FakeTouchscreen(["board-fingers", "board-stylus"]) };
}

export async function relaunchBoard(app) {
  await app.relaunch("/board");
  await measureCanvas();
}
