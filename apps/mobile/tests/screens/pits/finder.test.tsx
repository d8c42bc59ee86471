import { act, fireEvent, screen, within } from "@testing-library/react-native";
import { router } from "expo-router";

import { createTeam } from "../../support/factories";
import { createPitMap } from "../../support/pitFactories";
import { advanceTime, pressButton } from "../../support/renderApp";
import {
  getSearchField,
  queryCue,
  queryMap,
  queryPanel,
  queryRow,
  renderPits,
  searchFor,
  TEAMS
} from "../../support/renderPits";

async function showList() {
  await fireEvent.press(screen.getByRole("radio", { name: "List" }));
  await advanceTime();
}

const expectPanelText = (text) => expect(within(queryPanel()).getByText(text)).toBeOnTheScreen();

test("a partial number lists the matching teams in place of the map", async () => {
  await renderPits();

  await searchFor("10");

  expect([101, 1234, 10978].filter(queryRow)).toEqual([101, 10978]);
  expect(queryMap()).toBeNull();
});

test("the search key chooses the first result", async () => {
  await renderPits();
  await searchFor("109");

  await fireEvent(getSearchField(), "submitEditing");

  expectPanelText("Pit A3");
});

test("a search without results says so", async () => {
  await renderPits();

  await searchFor("555");

  expect(screen.getByText("No team matches “555”")).toBeOnTheScreen();
});

test("choosing a team in the list returns to the map", async () => {
  await renderPits();
  await showList();

  await pressButton(/^Team 1234,/);

  expect(queryMap()).toBeOnTheScreen();
  expectPanelText("Pit A2");
});

test("choosing a team whose pit is not on the map stays in the list", async () => {
  await renderPits({ teams: [...TEAMS, createTeam(9, { pitAddress: "Gym" })], pitMap: createPitMap(TEAMS) });
  await showList();

  await pressButton(/^Team 9,/);

  expect(queryMap()).toBeNull();
  expectPanelText("Pit Gym · Not on the map");
});

test("a row reads as one sentence with the map's cues", async () => {
  const { server } = await renderPits({ followedTeams: [101] });
  await act(async () => server.pushStatus("q1", "onDeck"));

  await showList();

  expect(queryRow(101)).toHaveAccessibleName(
    "Team 101, Pit A1, following, Qualification 1 On deck, Waiting for inspection, number 2 in line"
  );
});

test("the panel shows the next match, its status and the inspection queue position", async () => {
  await renderPits({ path: "/pits?team=101" });

  expectPanelText("Qualification 1");
  expectPanelText("Scheduled");
  expectPanelText("Waiting for inspection · #2 in line");
});

test("the panel tells an untracked inspection from a failed one", async () => {
  await renderPits({ path: "/pits?team=101", teams: [createTeam(101, { pitAddress: "A1" })] });

  expectPanelText("Inspection not tracked");
});

test("following a team in the panel fills its pit", async () => {
  await renderPits({ path: "/pits?team=1234" });

  await pressButton("Follow 1234");

  expect(queryCue(1234, "followed-fill")).toBeOnTheScreen();
});

test("Match detail opens the same team's panel twice in a row", async () => {
  await renderPits({ path: "/" });

  for (let count = 0; count < 2; count++) {
    await act(async () => router.push("/match/q1"));
    await pressButton("Find 101 on the pit map");

    expectPanelText("Pit A1");
    await pressButton("Close team details");
    expect(queryPanel()).toBeNull();
  }
});

test.each(["abc", "0", "555"])("a link to team %j opens the map without a panel", async (team) => {
  await renderPits({ path: `/pits?team=${team}` });

  expect(queryMap()).toBeOnTheScreen();
  expect(queryPanel()).toBeNull();
});
