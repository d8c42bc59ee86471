import { fireEvent, screen } from "@testing-library/react-native";

import { SAVE_DELAY_MS } from "@/stores/boardStore";

import { createAutoBoard } from "../support/boardFactories";
import { createCard, storeCards } from "../support/cards";
import { createEvent, createFollowing, NOW_MS } from "../support/factories";
import { advanceTime, pressButton, storeValue } from "../support/renderApp";
import {
  chooseMatch,
  getButton,
  getToken,
  getTokenCenter,
  LINE,
  listStrokes,
  openMenuPage,
  relaunchBoard,
  renderBoard,
  selectOption,
  storeBoard
} from "../support/renderBoard";

const BYTES = Uint8Array.of(1, 2, 3);

function createBoardServices(overrides = {}) {
  return { board: { capturePng: async () => BYTES, canDecodeImage: async () => true, ...overrides } };
}

async function expectField(name) {
  await pressButton("More");
  expect(getButton(`Field, ${name}`)).toBeOnTheScreen();
}

async function chooseImage({ services }, overrides = {}) {
  const file = { name: "field.png", sizeBytes: 3, readBytes: async () => BYTES, ...overrides };
  services.files.pickFile.mockResolvedValueOnce(file);
  await openMenuPage(/^Field,/);
  await pressButton("Choose a field image");
}

const listImageKeys = ({ services }) =>
  [...services.files.contents.keys()].filter((key) => key.startsWith("field-image-"));

describe("a robot's card", () => {
  test("opens on a tap, which draws nothing", async () => {
    await storeCards([createCard(1202, { robotName: "Riptide" })]);
    const { touchscreen } = await renderBoard();

    await touchscreen.dragPointer([getTokenCenter("Red 2")]);

    expect(screen.getByText(/Riptide/)).toBeOnTheScreen();
    expect(listStrokes()).toHaveLength(0);
  });

  test("opens on VoiceOver's double tap, which sends no activate action", async () => {
    await renderBoard();

    await fireEvent(getToken("Red 2"), "accessibilityTap");

    expect(screen.getByText("No card for team 1202")).toBeOnTheScreen();
  });

  test("can be started by hand when the team has none", async () => {
    const app = await renderBoard();
    await fireEvent(getToken("Red 2"), "accessibilityAction", { nativeEvent: { actionName: "activate" } });

    await pressButton("New card by hand");

    expect(app.getPathname()).toBe("/card-editor");
    expect(screen.getByDisplayValue("1202")).toBeOnTheScreen();
  });
});

describe("the field", () => {
  test.each([
    [2026, "2026 REBUILT"],
    [2027, "Generic field"]
  ])("of a %d event is %s", async (year, name) => {
    await renderBoard({ event: createEvent({ startDate: `${year}-03-11T10:00:00Z` }) });

    await expectField(name);
  });

  test("of the demo is 2026 REBUILT", async () => {
    await storeValue("selection", {
      event: null,
      following: createFollowing([]),
      demo: { startedAtMs: NOW_MS, following: createFollowing([]) }
    });
    await renderBoard({ event: null });

    await expectField("2026 REBUILT");
  });

  test("that the user chose applies to new boards", async () => {
    await renderBoard();
    await openMenuPage(/^Field,/);
    await selectOption("2026 REBUILT");

    await chooseMatch("Qualification 13");

    await expectField("2026 REBUILT");
  });

  test("of an existing board stays when the default differs", async () => {
    await storeBoard("q12", createAutoBoard());
    await renderBoard();

    await expectField("2026 REBUILT");
  });

  test("can be the user's image, which is kept as a file and survives a relaunch", async () => {
    const app = await renderBoard({ services: createBoardServices() });
    await chooseImage(app);
    await app.touchscreen.dragPointer(LINE);
    await advanceTime(SAVE_DELAY_MS);

    await relaunchBoard(app);

    const [imageKey] = listImageKeys(app);
    expect(app.services.files.contents.get(imageKey)).toBe(BYTES);
    expect(screen.getByTestId("field-image", { includeHiddenElements: true }).props.source).toMatchObject([
      { uri: `file:///documents/${imageKey}` }
    ]);
  });

  test.each([
    ["is too large", { sizeBytes: 16 * 1024 * 1024 }, /^field.png is too large/],
    ["is not an image", {}, /^field.png can't be opened/],
    [
      "cannot be read",
      { readBytes: () => Promise.reject(new Error("read failed")) },
      /^Couldn't save the image/
    ]
  ])("refuses a file that %s, and keeps no copy", async (_name, file, message) => {
    const app = await renderBoard({ services: createBoardServices({ canDecodeImage: async () => false }) });

    await chooseImage(app, file);

    expect(screen.getByText(message)).toBeOnTheScreen();
    expect(listImageKeys(app)).toEqual([]);
  });
});

describe("sharing", () => {
  test("hands a PNG that is named after the match to the share sheet", async () => {
    const { services } = await renderBoard({ services: createBoardServices() });
    await pressButton("Share as an image");

    await pressButton("Share");

    expect(services.files.shareFile).toHaveBeenCalledWith({
      name: "q12-board.png",
      mimeType: "image/png",
      content: BYTES
    });
  });

  test("includes every phase that is in use, and no other", async () => {
    await storeBoard("q12", createAutoBoard());
    const { touchscreen } = await renderBoard();
    await selectOption("Endgame");
    await touchscreen.dragPointer(LINE);

    await pressButton("Share as an image");

    expect(screen.getByRole("img", { name: "Qualification 12: Auto and Endgame" })).toBeOnTheScreen();
  });

  test("shows a failure", async () => {
    await renderBoard({
      services: createBoardServices({ capturePng: () => Promise.reject(new Error("capture failed")) })
    });
    await pressButton("Share as an image");

    await pressButton("Share");

    expect(screen.getByText("Couldn't share the image. Try again.")).toBeOnTheScreen();
  });
});
