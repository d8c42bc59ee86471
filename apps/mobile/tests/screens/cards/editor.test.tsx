import AsyncStorage from "@react-native-async-storage/async-storage";
import { screen } from "@testing-library/react-native";

import { createCard, fillField, pressControl, readStoredCard, storeCards } from "../../support/cards";
import { renderApp } from "../../support/renderApp";

async function openNewCard(teamNumber) {
  const app = await renderApp({ path: "/cards" });
  await pressControl("New card by hand");
  await fillField("Team number", teamNumber);
  return app;
}

async function openSavedCard(card) {
  await storeCards([card]);
  const app = await renderApp({ path: `/robot/${card.season}-${card.teamNumber}` });
  await pressControl("Edit");
  return app;
}

test("acceptance 8: My card with a weight of 250 is not saved", async () => {
  await renderApp({ path: "/cards" });
  await pressControl("Create my card");
  await fillField("Team number", "1234");
  await fillField("Weight", "250");

  await pressControl("Save card");

  expect(screen.getByText("Weight must be 0–200")).toBeOnTheScreen();
  expect(await readStoredCard("2027-1234")).toBeUndefined();
});

test("a card with only a team number is saved with unknown measurements, not zeros", async () => {
  await openNewCard("254");

  await pressControl("Save card");

  expect(await readStoredCard("2027-254")).toMatchObject({
    weightLb: null,
    drivetrain: null,
    source: "manual"
  });
});

test("a saved card is in the list after a relaunch", async () => {
  const app = await openNewCard("254");
  await fillField("Robot name", "Undertow");
  await pressControl("Swerve", "radio");
  await pressControl("Plays defense", "checkbox");
  await pressControl("Save card");

  await app.relaunch("/cards");

  expect(
    screen.getByRole("button", { name: "Team 254, Undertow, Swerve · 1 ability, By hand" })
  ).toBeOnTheScreen();
});

test.each(["112,5", " 112.5 "])("a weight typed as %j is saved as 112.5", async (text) => {
  await openNewCard("254");
  await fillField("Weight", text);

  await pressControl("Save card");

  expect((await readStoredCard("2027-254")).weightLb).toBe(112.5);
});

test("My card starts with the number of the user's team", async () => {
  await renderApp({ path: "/cards", primaryTeam: 1234 });
  await pressControl("Create my card");

  await pressControl("Save card");

  expect(screen.getByRole("button", { name: "My card, team 1234" })).toBeOnTheScreen();
});

test("My card starts from the card scanned from a teammate", async () => {
  await storeCards([createCard(1234, { robotName: "Kestrel" })]);
  await renderApp({ path: "/cards", primaryTeam: 1234 });
  await pressControl("Create my card");

  await pressControl("Save card");

  expect(await readStoredCard("2027-1234")).toMatchObject({ robotName: "Kestrel", source: "own" });
});

test("choosing 2026 offers that game's abilities", async () => {
  await openNewCard("254");
  expect(screen.queryByRole("checkbox", { name: "Climbs to level 3" })).toBeNull();

  await pressControl("2026", "radio");

  expect(screen.getByRole("checkbox", { name: "Climbs to level 3" })).toBeOnTheScreen();
});

test("an ability that was typed before is offered on the next card", async () => {
  await openNewCard("254");
  await fillField("Another ability", "Holds 5 pieces");
  await pressControl("Add ability");
  await pressControl("Save card");

  await pressControl("New card by hand");

  expect(screen.getByRole("checkbox", { name: "Holds 5 pieces" })).not.toBeChecked();
});

test("an ability that is typed but not added is saved too", async () => {
  await openNewCard("254");
  await fillField("Another ability", "Holds 5 pieces");

  await pressControl("Save card");

  expect((await readStoredCard("2027-254")).abilities).toEqual(["Holds 5 pieces"]);
});

test("an ability of 41 characters blocks the save", async () => {
  await openNewCard("254");
  await fillField("Another ability", "a".repeat(41));

  await pressControl("Save card");

  expect(screen.getByText("An ability must be at most 40 characters")).toBeOnTheScreen();
  expect(await readStoredCard("2027-254")).toBeUndefined();
});

test("a card that does not fit a QR code even without notes is refused", async () => {
  const abilities = Array.from({ length: 30 }, (_, index) => `${index} `.padEnd(40, "a"));
  const app = await openSavedCard(createCard(254, { abilities }));

  await pressControl("Save card");

  expect(screen.getByRole("alert", { name: /too big for a QR code/ })).toBeOnTheScreen();
  expect(app.getPathname()).toBe("/card-editor");
});

test("notes of 500 emoji are saved whole, and the owner is told that the QR code truncates them", async () => {
  await openNewCard("254");
  await fillField("Shared notes", "👍🏽".repeat(500));

  await pressControl("Save card");

  expect((await readStoredCard("2027-254")).notes).toBe("👍🏽".repeat(500));
  expect(screen.getByText(/holds only their beginning/)).toBeOnTheScreen();
});

test("leaving with unsaved edits asks first, and Keep editing keeps them", async () => {
  await openNewCard("254");

  await pressControl("Back");
  await pressControl("Keep editing");

  expect(screen.getByLabelText("Team number")).toHaveDisplayValue("254");
});

test("Discard leaves without saving", async () => {
  const app = await openNewCard("254");

  await pressControl("Back");
  await pressControl("Discard");

  expect(app.getPathname()).toBe("/cards");
  expect(await readStoredCard("2027-254")).toBeUndefined();
});

test("leaving without edits does not ask", async () => {
  const app = await openSavedCard(createCard(254));

  await pressControl("Back");

  expect(app.getPathname()).toBe("/robot/2027-254");
});

test("a card is deleted only after confirmation", async () => {
  const app = await openSavedCard(createCard(254));

  await pressControl("Delete card");
  expect(await readStoredCard("2027-254")).toBeDefined();
  await pressControl("Delete");

  expect(await readStoredCard("2027-254")).toBeUndefined();
  expect(app.getPathname()).toBe("/cards");
});

test("correcting the team number leaves no card under the old number", async () => {
  await openSavedCard(createCard(254, { robotName: "Undertow" }));
  await fillField("Team number", "2540");

  await pressControl("Save card");

  expect(await readStoredCard("2027-254")).toBeUndefined();
  expect((await readStoredCard("2027-2540")).robotName).toBe("Undertow");
});

test("private notes leave a scanned card marked as scanned", async () => {
  await openSavedCard(createCard(254));
  await fillField("Private notes", "Tips over");

  await pressControl("Save card");

  expect(await readStoredCard("2027-254")).toMatchObject({ privateNotes: "Tips over", source: "scanned" });
});

test("a second card for a team replaces the first only after confirmation, and keeps its private notes", async () => {
  await storeCards([createCard(254, { robotName: "Old", privateNotes: "Tips over" })]);
  await openNewCard("254");
  await fillField("Robot name", "New");

  await pressControl("Save card");
  expect((await readStoredCard("2027-254")).robotName).toBe("Old");
  await pressControl("Replace card");

  expect(await readStoredCard("2027-254")).toMatchObject({ robotName: "New", privateNotes: "Tips over" });
});

test("a card by hand cannot replace My card", async () => {
  await storeCards([createCard(1234, { source: "own" })]);
  await openNewCard("1234");

  await pressControl("Save card");

  expect(screen.getByText("1234 is already My card for 2027")).toBeOnTheScreen();
});

test("a failed write is shown, and the editor keeps the text", async () => {
  await openNewCard("254");
  AsyncStorage.setItem.mockRejectedValueOnce(new Error("ENOSPC"));

  await pressControl("Save card");

  expect(screen.getByText("Couldn't save to this device")).toBeOnTheScreen();
  expect(screen.getByLabelText("Team number")).toHaveDisplayValue("254");
});

test("when a renumbered card's old copy cannot be deleted, the user is told", async () => {
  await openSavedCard(createCard(254));
  await fillField("Team number", "255");
  AsyncStorage.removeItem.mockRejectedValueOnce(new Error("Disk error"));

  await pressControl("Save card");

  expect(screen.getByText("Card saved, but its old copy remains")).toBeOnTheScreen();
});
