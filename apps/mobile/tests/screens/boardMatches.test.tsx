import { act, fireEvent, screen, waitFor, within } from "@testing-library/react-native";

import { createAutoBoard, createStroke } from "../support/boardFactories";
import { createMatch, createPlayoff, createSchedule } from "../support/factories";
import { FakeServer } from "../support/fakeServer";
import { advanceTime, pressButton, renderApp } from "../support/renderApp";
import {
  chooseMatch,
  getButton,
  getCanvasPoint,
  getToken,
  getTokenCenter,
  LINE,
  listStrokePaths,
  listStrokes,
  measureCanvas,
  openMenuPage,
  readSavedBoard,
  renderBoard,
  selectOption,
  storeBoard
} from "../support/renderBoard";

const REPLAY = createMatch(24, {
  id: "q24-replay",
  label: "Qualification 24 Replay",
  shortLabel: "Q24 R",
  status: "nowQueuing",
  replayOf: "Qualification 24"
});
const REPLAY_ITEMS = [createMatch(24, { status: "finished" }), REPLAY];

function expectOpenBoard(label) {
  expect(getButton(`${label}, choose a match`)).toBeOnTheScreen();
}

async function openTab(name) {
  await fireEvent.press(screen.getByRole("tab", { name }));
  await advanceTime();
}

async function finishMatch(server, matchId) {
  await act(async () => server.pushStatus(matchId, "finished"));
  await advanceTime();
}

test("the tab starts at the user's next match and shows its queue countdown", async () => {
  await renderBoard({ primaryTeam: 1304 });

  expectOpenBoard("Qualification 13");
  expect(screen.getByRole("timer", { name: /^Qualification 13, Queue in about 10 min/ })).toBeOnTheScreen();
});

test("the open board stays when its match finishes", async () => {
  const { server } = await renderBoard();

  await finishMatch(server, "q12");

  expectOpenBoard("Qualification 12");
});

test("a return to the tab moves on from a match that has finished", async () => {
  const { server } = await renderBoard();
  await finishMatch(server, "q12");

  await openTab("Settings");
  await openTab("Board");

  expectOpenBoard("Qualification 13");
});

test("a return to the tab keeps a played match that the user chose", async () => {
  await renderBoard({ items: [createMatch(12, { status: "finished" }), createMatch(13)] });
  await chooseMatch("Qualification 12");

  await openTab("Settings");
  await openTab("Board");

  expectOpenBoard("Qualification 12");
});

test("Match detail opens the same match's board twice in a row", async () => {
  await renderApp({ items: [createMatch(12), createMatch(13)] });
  async function openBoardFromSchedule() {
    await openTab("Schedule");
    await pressButton(/^Qualification 13, Scheduled/);
    await pressButton("Open strategy board");
  }

  await openBoardFromSchedule();
  expectOpenBoard("Qualification 13");
  await chooseMatch("Qualification 12");
  expectOpenBoard("Qualification 12");

  await openBoardFromSchedule();
  expectOpenBoard("Qualification 13");
});

test("a link to an unknown match opens the next match", async () => {
  await renderBoard({ path: "/board?matchId=q99" });

  expectOpenBoard("Qualification 12");
});

test("the picker marks the matches that have a board", async () => {
  await storeBoard("q13", createAutoBoard());
  await renderBoard();

  await pressButton(/choose a match$/);

  expect(within(getButton(/^Qualification 13,.*has a plan$/)).getByText("Plan")).toBeOnTheScreen();
  expect(within(getButton(/^Qualification 12, Scheduled/)).queryByText("Plan")).toBeNull();
});

test.each(["My teams", "With a plan"])("the picker's %s filter hides the other matches", async (filter) => {
  await storeBoard("q13", createAutoBoard());
  await renderBoard({ primaryTeam: 1301 });
  await pressButton(/choose a match$/);

  await selectOption(filter);

  expect(getButton(/^Qualification 13, Scheduled/)).toBeOnTheScreen();
  expect(screen.queryByRole("button", { name: /^Qualification 12,/ })).toBeNull();
});

test("without an event, the free board opens and takes a drawing", async () => {
  const { touchscreen } = await renderBoard({ event: null });

  await touchscreen.dragPointer(LINE);

  expectOpenBoard("Free board");
  expect(listStrokes()).toHaveLength(1);
});

test("a schedule that arrives later does not replace the free board under the user's hand", async () => {
  const server = new FakeServer({ schedule: createSchedule([createMatch(12)]) });
  server.rejectRequests();
  await renderBoard({ server });

  server.intercept = () => undefined;
  await advanceTime(16_000);

  expect(screen.getByRole("timer")).toBeOnTheScreen();
  expectOpenBoard("Free board");
});

test("the free board can be opened while the schedule loads", async () => {
  await renderApp({ path: "/board", server: new FakeServer({ intercept: () => new Promise(() => {}) }) });

  await pressButton("Open the free board");

  expectOpenBoard("Free board");
});

test("an undecided playoff match's board opens, and its robots get their teams where they stand", async () => {
  const { server, touchscreen } = await renderBoard({ items: [createPlayoff(8)] });
  await touchscreen.dragPointer([getTokenCenter("Red 2"), getCanvasPoint(300, 200)]);

  server.updateItem("m8", { redTeams: [254, 10978, 971] });
  await advanceTime(15_000);

  expect(getToken("Red 2")).toHaveAccessibleName("Red 2, team 10978");
  expect(getTokenCenter("Red 2")).toEqual(getCanvasPoint(300, 200));
});

test("in a four-team alliance, the user picks who plays", async () => {
  await renderBoard({ items: [createPlayoff(8, { redTeams: [11, 22, 33, 44] })] });
  await openMenuPage(/^Who plays/);

  await fireEvent.press(within(screen.getByLabelText("Plays at Red 2")).getByRole("radio", { name: "44" }));
  await pressButton("Close");

  expect(getToken("Red 2")).toHaveAccessibleName("Red 2, team 44");
});

test("a replay offers the original's board", async () => {
  await storeBoard("q24", createAutoBoard());
  await renderBoard({ items: REPLAY_ITEMS });

  await pressButton("Use the Q24 board");

  expectOpenBoard("Qualification 24 Replay");
  expect((await readSavedBoard("q24-replay")).layers.auto.strokes).toEqual([createStroke()]);
});

test("a replay starts blank when the offer is declined", async () => {
  await storeBoard("q24", createAutoBoard());
  await renderBoard({ items: REPLAY_ITEMS });

  await pressButton("Start blank");

  await waitFor(() => expect(screen.queryByText("This match is a replay")).toBeNull());
  expect(listStrokes()).toHaveLength(0);
});

test("a replay offers nothing when the original has no board", async () => {
  await renderBoard({ items: REPLAY_ITEMS });

  expect(screen.queryByText("This match is a replay")).toBeNull();
});

test("a copied board replaces this one, and undo brings this one back", async () => {
  await storeBoard("q13", createAutoBoard());
  const { touchscreen } = await renderBoard();
  await touchscreen.dragPointer(LINE);

  await openMenuPage("Copy from another board");
  await pressButton(/^Qualification 13,/);
  expect(listStrokePaths()).toEqual(["M300 100L350 100"]);

  await pressButton("Undo");
  expect(listStrokePaths()).toEqual(["M250 100L400 100"]);
});

test("a copy can move the plan to the other alliance", async () => {
  await storeBoard("q13", createAutoBoard([], { red1: { x: 551.2, y: 217.7 } }));
  await renderBoard();

  await openMenuPage("Copy from another board");
  await fireEvent.press(screen.getByRole("switch", { name: /^Swap red and blue/ }));
  await pressButton(/^Qualification 13,/);
  await measureCanvas();

  expect(getTokenCenter("Blue 1")).toEqual(getCanvasPoint(100, 100));
});
