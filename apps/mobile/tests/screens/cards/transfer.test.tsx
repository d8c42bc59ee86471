import AsyncStorage from "@react-native-async-storage/async-storage";
import { act, screen } from "@testing-library/react-native";

import { Card } from "@/components/common/Card";
import { saveCards } from "@/stores/cardStore";

import { createCard, createPickedFile, pressControl, readStoredCard, storeCards } from "../../support/cards";
import { renderApp } from "../../support/renderApp";

jest.mock("@/components/common/Card", () => ({
  Card: jest.fn(jest.requireActual("@/components/common/Card").Card)
}));

async function openTransferSheet(cards = []) {
  await storeCards(cards);
  const { services } = await renderApp({ path: "/cards" });
  await pressControl("Export or import cards");
  return services.files;
}

async function chooseFile(file, cards = []) {
  const files = await openTransferSheet(cards);
  files.pickFile.mockResolvedValue(file);
  await pressControl(/^Choose a CSV file/);
}

test("an export leaves private notes out by default", async () => {
  const files = await openTransferSheet([
    createCard(254, { robotName: "Undertow", privateNotes: "Tips over" })
  ]);

  await pressControl(/^Export 1 card/);

  const [{ name, content }] = files.shareFile.mock.lastCall;
  expect(name).toBe("robot-cards-2027.csv");
  expect(content).toContain("254,2027,Undertow");
  expect(content).not.toContain("Tips over");
});

test("an export includes private notes on request", async () => {
  const files = await openTransferSheet([createCard(254, { privateNotes: "Tips over" })]);

  await pressControl(/^Include private notes/, "switch");
  await pressControl(/^Export 1 card/);

  expect(files.shareFile.mock.lastCall[0].content).toContain("Tips over");
});

test("an export with private notes has its own file name, so it never overwrites one without", async () => {
  const files = await openTransferSheet([createCard(254, { privateNotes: "Tips over" })]);

  await pressControl(/^Include private notes/, "switch");
  await pressControl(/^Export 1 card/);

  expect(files.shareFile.mock.lastCall[0].name).toBe("robot-cards-2027-with-private-notes.csv");
});

test("a failed export says so", async () => {
  const files = await openTransferSheet([createCard(254)]);
  files.shareFile.mockRejectedValue(new Error("ENOSPC"));

  await pressControl(/^Export 1 card/);

  expect(screen.getByRole("alert", { name: /couldn't be shared/ })).toBeOnTheScreen();
});

test("an import does not overwrite a card that was saved during the review", async () => {
  await chooseFile(createPickedFile("Team,Weight\n254,112\n"));
  await act(() => saveCards([createCard(254, { privateNotes: "Tips over" })]));

  await pressControl("Import 1 card");

  expect(screen.getByRole("alert", { name: /changed during the review/ })).toBeOnTheScreen();
  expect((await readStoredCard("2027-254")).privateNotes).toBe("Tips over");
});

test("the preview lists what is new, changed and invalid, and saves nothing", async () => {
  const file = createPickedFile("Team,Weight\n254,112\n971,99\n1678,250\n");

  await chooseFile(file, [createCard(254, { weightLb: 108 })]);

  expect(screen.getByLabelText("Weight: 108 lb becomes 112 lb")).toBeOnTheScreen();
  expect(screen.getByRole("switch", { name: "Team 971, Row 3 · 99 lb" })).toBeChecked();
  expect(screen.getByText("Row 4")).toBeOnTheScreen();
  expect(screen.getByText("Weight must be 0–200, not “250”.")).toBeOnTheScreen();
  expect(await readStoredCard("2027-971")).toBeUndefined();
});

test("confirming the import lists the cards", async () => {
  await chooseFile(createPickedFile("Team,Weight\n971,99\n"));

  await pressControl("Import 1 card");

  expect(screen.getByRole("button", { name: "Team 971, 99 lb, Imported" })).toBeOnTheScreen();
});

test("a change that is switched off is not imported", async () => {
  await chooseFile(createPickedFile("Team,Weight\n254,112\n971,99\n"), [createCard(254, { weightLb: 108 })]);

  await pressControl(/^Team 254/, "switch");
  await pressControl("Import 1 card");

  expect((await readStoredCard("2027-254")).weightLb).toBe(108);
});

test("an import never changes My card", async () => {
  await chooseFile(createPickedFile("Team,Weight\n1234,99\n"), [createCard(1234, { source: "own" })]);

  expect(screen.getByText("1 row skipped: an import never changes My card.")).toBeOnTheScreen();
  expect(screen.getByRole("button", { name: "Nothing to import" })).toBeDisabled();
});

test("a file over 5 MB is refused without being read", async () => {
  const file = { name: "video.csv", sizeBytes: 5 * 1024 * 1024 + 1, readBytes: jest.fn() };

  await chooseFile(file);

  expect(screen.getByRole("alert", { name: /larger than 5 MB/ })).toBeOnTheScreen();
  expect(file.readBytes).not.toHaveBeenCalled();
});

test("a failed write during an import is shown", async () => {
  await chooseFile(createPickedFile("Team\n971\n"));
  AsyncStorage.setItem.mockRejectedValueOnce(new Error("ENOSPC"));

  await pressControl("Import 1 card");

  expect(screen.getByRole("alert", { name: /Some cards couldn't be saved/ })).toBeOnTheScreen();
});

test("an import of 5,000 rows renders only the rows in view", async () => {
  const teamNumbers = Array.from({ length: 5000 }, (_, index) => index + 1);
  Card.mockClear();

  await chooseFile(createPickedFile(["Team", ...teamNumbers].join("\n")));
  await pressControl("Import 5000 cards");

  expect(await readStoredCard("2027-5000")).toBeDefined();
  expect(Card.mock.calls.length).toBeLessThan(100);
});
