import { act, screen } from "@testing-library/react-native";
import { router } from "expo-router";
import { Base64 } from "js-base64";
import { AccessibilityInfo, Linking } from "react-native";

import { encodeCardLink } from "@/utilities/cards/cardPayload";

import { createCardStandIns } from "../../../dev/cardStandIns";
import { createCard, pressControl, readStoredCard, storeCards } from "../../support/cards";
import { setAppState } from "../../support/fakeDevice";
import { advanceTime, API_URL, renderApp } from "../../support/renderApp";

const createLink = (card) => encodeCardLink(card, API_URL).url;

/** `camera` holds the props that the camera view last received. */
async function openScanner(permission = "granted") {
  const camera = {};
  const cards = {
    ...createCardStandIns(),
    QrCamera: (props) => void Object.assign(camera, props),
    getCameraPermission: jest.fn(async () => permission),
    requestCameraPermission: jest.fn(async () => permission),
    openSettings: jest.fn(),
    playHaptic: jest.fn()
  };
  const app = await renderApp({ path: "/cards", services: { cards } });
  await pressControl("Scan");
  async function scanText(text, detectionCount = 1) {
    await act(async () => Array.from({ length: detectionCount }, () => camera.onScan(text)));
    await advanceTime();
  }
  return { app, cards, camera, scanText };
}

test("acceptance 9: a scanned card opens, and is listed as scanned", async () => {
  const { app, scanText } = await openScanner();

  await scanText(createLink(createCard(254, { robotName: "Undertow", weightLb: 112 })));
  expect(app.getPathname()).toBe("/robot/2027-254");
  await pressControl("Back");

  expect(screen.getByRole("button", { name: "Team 254, Undertow, 112 lb, Scanned" })).toBeOnTheScreen();
});

test("ten detections of one code give one result", async () => {
  const { cards, scanText } = await openScanner();

  await scanText(createLink(createCard(254)), 10);

  expect(cards.playHaptic.mock.calls).toEqual([["success"]]);
});

test("a rescan shows what differs, and changes nothing before confirmation", async () => {
  await storeCards([createCard(254, { weightLb: 108, abilities: ["Plays defense"] })]);
  const { scanText } = await openScanner();

  await scanText(
    createLink(createCard(254, { weightLb: 112, abilities: ["Plays defense", "Scores in auto"] }))
  );

  expect(screen.getByLabelText("Weight: 108 lb becomes 112 lb")).toBeOnTheScreen();
  expect(screen.getByLabelText("Abilities: adds Scores in auto")).toBeOnTheScreen();
  expect((await readStoredCard("2027-254")).weightLb).toBe(108);
});

test("a confirmed rescan replaces the card and keeps its private notes", async () => {
  await storeCards([createCard(254, { weightLb: 108, privateNotes: "Tips over" })]);
  const { scanText } = await openScanner();
  await scanText(createLink(createCard(254, { weightLb: 112 })));

  await pressControl("Replace card");

  expect(await readStoredCard("2027-254")).toMatchObject({ weightLb: 112, privateNotes: "Tips over" });
});

test("a declined code that stays in view does not ask again", async () => {
  await storeCards([createCard(254, { weightLb: 108 })]);
  const { scanText } = await openScanner();
  const link = createLink(createCard(254, { weightLb: 112 }));
  await scanText(link);

  await pressControl("Keep the saved card");
  await scanText(link);

  expect(screen.queryByRole("button", { name: "Replace card" })).toBeNull();
  expect((await readStoredCard("2027-254")).weightLb).toBe(108);
});

test("a code that comes into view during a question is scanned after the answer", async () => {
  await storeCards([createCard(254, { weightLb: 108 })]);
  const { app, scanText } = await openScanner();
  const nextLink = createLink(createCard(971));
  await scanText(createLink(createCard(254, { weightLb: 112 })));
  await scanText(nextLink);

  await pressControl("Keep the saved card");
  await scanText(nextLink);

  expect(app.getPathname()).toBe("/robot/2027-971");
});

test("an identical card opens without a question", async () => {
  await storeCards([createCard(254, { privateNotes: "Tips over" })]);
  const { app, scanText } = await openScanner();

  await scanText(createLink(createCard(254)));

  expect(app.getPathname()).toBe("/robot/2027-254");
  expect(screen.getByText("You already have this card")).toBeOnTheScreen();
});

test("a team's card of another season is saved beside the first", async () => {
  await storeCards([createCard(254, { season: 2026, robotName: "Old" })]);
  const { scanText } = await openScanner();

  await scanText(createLink(createCard(254, { robotName: "New" })));

  expect((await readStoredCard("2026-254")).robotName).toBe("Old");
  expect((await readStoredCard("2027-254")).robotName).toBe("New");
});

test("a scan never changes My card", async () => {
  const myCard = createCard(1234, { source: "own", robotName: "Kestrel" });
  await storeCards([myCard]);
  const { scanText } = await openScanner();

  await scanText(createLink(createCard(1234, { robotName: "Other" })));

  expect(screen.getByText("My card wasn't changed.")).toBeOnTheScreen();
  expect(await readStoredCard("2027-1234")).toEqual(myCard);
});

test.each([
  ["https://sponsor.test/menu", /not a robot card/],
  [createLink(createCard(254)).slice(0, -6), /card is damaged/],
  [`${API_URL}/card#${Base64.encodeURI('{"v":2,"t":254,"y":2027}')}`, /newer Queueside/]
])("the code %s gets a message, is not opened and saves nothing", async (text, message) => {
  const { app, scanText } = await openScanner();

  await scanText(text);

  expect(screen.getByRole("alert", { name: message })).toBeOnTheScreen();
  expect(Linking.openURL).not.toHaveBeenCalled();
  expect(app.getPathname()).toBe("/scan");
  expect(await readStoredCard("2027-254")).toBeUndefined();
});

test("a foreign code is announced to a screen reader", async () => {
  const { scanText } = await openScanner();

  await scanText("WIFI:S:Arena;;");

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(
    expect.stringMatching(/^That's not a robot card\. /)
  );
});

test("scanning continues after a foreign code", async () => {
  const { app, scanText } = await openScanner();
  await scanText("WIFI:S:Arena;;");

  await scanText(createLink(createCard(254)));

  expect(app.getPathname()).toBe("/robot/2027-254");
});

test("the flashlight button turns the torch on", async () => {
  const { camera } = await openScanner();

  await pressControl("Turn the flashlight on");

  expect(camera.isTorchOn).toBe(true);
});

test("a blocked camera offers Settings", async () => {
  const { cards } = await openScanner("blocked");

  await pressControl("Open Settings");

  expect(cards.openSettings).toHaveBeenCalledTimes(1);
});

test("returning from Settings starts the camera without another prompt", async () => {
  const { cards, camera } = await openScanner("blocked");

  await setAppState("background");
  cards.getCameraPermission.mockResolvedValue("granted");
  await setAppState("active");

  expect(camera.onScan).toBeDefined();
  expect(cards.requestCameraPermission).toHaveBeenCalledTimes(1);
});

test("a permission that was declined once can be requested again", async () => {
  const { cards, camera } = await openScanner("askable");
  cards.requestCameraPermission.mockResolvedValue("granted");

  await pressControl("Allow the camera");

  expect(camera.onScan).toBeDefined();
});

test("a camera that fails to start says so", async () => {
  const { camera } = await openScanner();

  await act(async () => camera.onError());

  expect(screen.getByText("The camera didn't start")).toBeOnTheScreen();
});

describe("a card link", () => {
  const createPath = (card) => createLink(card).replace(API_URL, "");

  test("on a fresh install shows the card, and saves it only on request", async () => {
    await renderApp({ event: null, path: createPath(createCard(254, { robotName: "Undertow" })) });
    expect(screen.getByText("Undertow")).toBeOnTheScreen();
    expect(await readStoredCard("2027-254")).toBeUndefined();

    await pressControl("Save to my cards");

    expect(await readStoredCard("2027-254")).toMatchObject({ robotName: "Undertow", source: "scanned" });
  });

  test("asks before it replaces a card", async () => {
    await storeCards([createCard(254, { robotName: "Old" })]);
    await renderApp({ path: createPath(createCard(254, { robotName: "New" })) });

    await pressControl("Save to my cards");

    expect(screen.getByLabelText("Robot name: Old becomes New")).toBeOnTheScreen();
  });

  test("that arrives while another is shown displays its own card", async () => {
    await renderApp({ path: createPath(createCard(254, { robotName: "Undertow" })) });

    await act(async () => router.navigate(createPath(createCard(971, { robotName: "Riptide" }))));
    await advanceTime();

    expect(screen.getByText("Riptide")).toBeOnTheScreen();
  });

  test("without a fragment gets a message", async () => {
    await renderApp({ path: "/card" });

    expect(screen.getByText("This link has no card in it")).toBeOnTheScreen();
  });
});
