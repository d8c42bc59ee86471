import { screen, within } from "@testing-library/react-native";

import { createCard, storeCards } from "../../support/cards";
import { pressButton } from "../../support/renderApp";
import { queryRow, renderPits, searchFor } from "../../support/renderPits";

test("the robot name on a card finds its team", async () => {
  await storeCards([createCard(1234, { robotName: "Kestrel" })]);
  await renderPits();

  await searchFor("kest");

  expect(within(queryRow(1234)).getByText("Pit A2 · Kestrel")).toBeOnTheScreen();
});

test("Robot card opens the team's card", async () => {
  await storeCards([createCard(1234)]);
  const { getPathname } = await renderPits({ path: "/pits?team=1234" });

  await pressButton("Robot card");

  expect(getPathname()).toBe("/robot/2027-1234");
});

test("Robot card opens the editor for a team without a card", async () => {
  await renderPits({ path: "/pits?team=1234" });

  await pressButton("Robot card");

  expect(screen.getByDisplayValue("1234")).toBeOnTheScreen();
});
