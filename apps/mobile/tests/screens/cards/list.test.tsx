import { screen } from "@testing-library/react-native";

import { createCard, fillField, pressControl, readStoredCard, storeCards } from "../../support/cards";
import { createTeam } from "../../support/factories";
import { TABLET } from "../../support/fakeDevice";
import { FakeServer } from "../../support/fakeServer";
import { advanceTime, renderApp, storeValue } from "../../support/renderApp";

const CARDS = [
  createCard(971, { robotName: "Élan", drivetrain: "tank", abilities: ["Plays defense"] }),
  createCard(254, { drivetrain: "swerve", abilities: ["Plays defense", "Scores in auto"], notes: "Fast" }),
  createCard(1678, { drivetrain: "swerve", abilities: ["Scores in auto"], privateNotes: "Tips over" })
];

function listTeamNumbers() {
  const rows = screen.queryAllByRole("button", { name: /^Team \d+,/ });
  return rows
    .map((row) => Number(/\d+/.exec(row.props.accessibilityLabel)[0]))
    .sort((first, second) => first - second);
}

async function openCards(cards, options = {}) {
  await storeCards(cards);
  return renderApp({ path: "/cards", ...options });
}

test("with no event and no cards, the tab says how to start", async () => {
  await openCards([], { event: null });

  expect(screen.getByText("No cards collected yet")).toBeOnTheScreen();
  expect(screen.getByRole("button", { name: "Create my card" })).toBeOnTheScreen();
});

test.each([
  ["167", [1678]],
  ["elan", [971]],
  ["fast", [254]],
  ["tips", [1678]]
])("a search for %j finds %j", async (query, expectedTeams) => {
  await openCards(CARDS);
  await pressControl("Search cards");

  await fillField("Search teams, robots and notes", query);
  await advanceTime();

  expect(listTeamNumbers()).toEqual(expectedTeams);
});

test("the drivetrain and ability filters combine", async () => {
  await openCards(CARDS);
  await pressControl("Filter cards");

  await pressControl("Swerve", "checkbox");
  await pressControl("Plays defense", "checkbox");
  await pressControl("Show 1 card");

  expect(listTeamNumbers()).toEqual([254]);
});

test("a search without results offers all cards again", async () => {
  await openCards(CARDS);
  await pressControl("Search cards");
  await fillField("Search teams, robots and notes", "mecanum");

  await pressControl("Show all cards");

  expect(listTeamNumbers()).toEqual([254, 971, 1678]);
});

describe("at an event", () => {
  const teams = [createTeam(254), createTeam(1234), createTeam(5026, { pitAddress: "A7" })];

  test("the count includes My card, and no team from elsewhere or card from another season", async () => {
    const cards = [...CARDS, createCard(1234, { source: "own" }), createCard(5026, { season: 2026 })];

    await openCards(cards, { server: new FakeServer({ teams }) });

    expect(screen.getByText("2 of 3 collected")).toBeOnTheScreen();
  });

  test("a missing team opens the editor with its number", async () => {
    await openCards(CARDS, { server: new FakeServer({ teams }) });

    await pressControl("2 teams still missing");
    await pressControl("Team 5026, Pit A7");

    expect(screen.getByLabelText("Team number")).toHaveDisplayValue("5026");
  });
});

test("last season's cards stay in the list under their own heading, My card included", async () => {
  await openCards([createCard(1234, { season: 2026, source: "own" })]);

  expect(screen.getByRole("heading", { name: "2026 season" })).toBeOnTheScreen();
  expect(screen.getByRole("button", { name: /^Team 1234,.*My card$/ })).toBeOnTheScreen();
  expect(screen.getByRole("button", { name: "Create my card" })).toBeOnTheScreen();
});

test("a card made during the demo belongs to the current season", async () => {
  await renderApp({ event: null });
  await pressControl(/^Demo event/);
  await pressControl("Cards", "tab");
  await pressControl("New card by hand");
  await fillField("Team number", "254");

  await pressControl("Save card");

  expect(await readStoredCard("2027-254")).toBeDefined();
});

test("one unreadable card does not hide the others", async () => {
  await storeValue("card.2027-118", { teamNumber: "?" });

  await openCards(CARDS);

  expect(listTeamNumbers()).toEqual([254, 971, 1678]);
});

test("on a tablet, a card opens beside the list", async () => {
  const app = await openCards(CARDS, { window: TABLET });

  await pressControl(/^Team 1678,/);

  expect(app.getPathname()).toBe("/cards");
  expect(screen.getByText("Tips over")).toBeOnTheScreen();
});
