import { screen } from "@testing-library/react-native";

import { createCardStandIns } from "../../../dev/cardStandIns";
import { createCard, pressControl, storeCards } from "../../support/cards";
import { setAppState } from "../../support/fakeDevice";
import { renderApp } from "../../support/renderApp";

async function openQrCode(overrides = {}) {
  const cards = { ...createCardStandIns(), setFullBrightness: jest.fn(), setKeepAwake: jest.fn() };
  await storeCards([createCard(1234, { source: "own", ...overrides })]);
  await renderApp({ path: "/cards", services: { cards } });
  await pressControl("Show my QR code");
  return cards;
}

test("the QR screen is bright and stays awake", async () => {
  const { setFullBrightness, setKeepAwake } = await openQrCode();

  expect(screen.getByRole("img", { name: "QR code of team 1234's robot card" })).toBeOnTheScreen();
  expect(setFullBrightness).toHaveBeenLastCalledWith(true);
  expect(setKeepAwake).toHaveBeenLastCalledWith(true);
});

test("leaving restores the brightness and lets the screen sleep", async () => {
  const { setFullBrightness, setKeepAwake } = await openQrCode();

  await pressControl("Back");

  expect(setFullBrightness).toHaveBeenLastCalledWith(false);
  expect(setKeepAwake).toHaveBeenLastCalledWith(false);
});

test.each(["inactive", "background"])("the brightness is restored while the app is %s", async (state) => {
  const { setFullBrightness } = await openQrCode();

  await setAppState(state);
  await setAppState("active");

  expect(setFullBrightness.mock.calls).toEqual([[true], [false], [true]]);
});

test("the owner is told when the notes are truncated", async () => {
  await openQrCode({ notes: "🤖".repeat(500) });

  expect(screen.getByRole("alert", { name: /holds only their beginning/ })).toBeOnTheScreen();
});

test("a card that an import made too big explains why it has no code", async () => {
  await openQrCode({ abilities: Array.from({ length: 30 }, (_, index) => `${index} `.padEnd(40, "a")) });

  expect(screen.getByText("This card is too big for a QR code")).toBeOnTheScreen();
});
