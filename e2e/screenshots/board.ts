import path from "node:path";

import type { Page } from "@playwright/test";
import { PNG } from "pngjs";

import { createBoard } from "@/utilities/board/board";

import { ROOT_DIRECTORY } from "../../scripts/paths";
import { buildEvent, expect, test } from "../support";
import { BoardInput, getCenter } from "../support/board-input";

function createStroke(tool: string, color: string, coordinates: number[][]) {
  return { id: coordinates.join(), tool, color, points: coordinates.map(([x, y]) => ({ x, y })) };
}

function createPlan() {
  const board = createBoard("2026");
  // prettier-ignore
  const route = [[515, 40], [490, 29], [462, 24], [430, 24], [400, 30], [373, 42], [352, 60], [340, 84], [336, 112]];
  // prettier-ignore
  const loop = [[120, 215], [100, 232], [84, 255], [62, 276], [38, 288], [16, 291]];
  const auto = {
    strokes: [
      createStroke("arrow", "#adff2f", route),
      createStroke("arrow", "#ffffff", [
        [520, 252],
        [380, 232]
      ]),
      createStroke("circle", "#fbbf24", [
        [535, 110],
        [590, 110]
      ]),
      createStroke("square", "#f87171", [
        [225, 20],
        [275, 90]
      ]),
      createStroke("pen", "#60a5fa", loop)
    ],
    positions: { red2: { x: 535, y: 55 }, red1: { x: 540, y: 255 }, red3: { x: 515, y: 159 } }
  };
  const endgame = { strokes: [], positions: { red1: { x: 590, y: 147 } } };
  const layers = { ...board.layers, auto, endgame };
  return { version: 1, data: { ...board, layers, updatedAt: new Date().toISOString() } };
}

const getButton = (page: Page, name: string | RegExp) => page.getByRole("button", { name });

async function openMenuPage(page: Page, name: string | RegExp) {
  await getButton(page, "More").tap();
  await page.getByRole("dialog").getByRole("button", { name }).tap();
}

async function closeSheet(page: Page) {
  await getButton(page, "Close").tap();
  await expect(page.getByRole("dialog")).toBeHidden();
}

test("board with a plan", async ({ captureScreenshots, event, openApp, page }) => {
  const card = {
    teamNumber: 1234,
    season: new Date().getFullYear(),
    robotName: "Riptide",
    drivetrain: "swerve",
    widthIn: 27,
    lengthIn: 27.5,
    heightIn: 22,
    weightLb: 112.5,
    topSpeedFtS: 16,
    abilities: ["Scores in auto", "Picks up from the floor", "Plays defense"],
    notes: "Prefers to start on the left.",
    privateNotes: "",
    source: "own",
    updatedAt: new Date().toISOString()
  };
  const storage = {
    [`board.${event.key}.qualification-20`]: createPlan(),
    [`board.${event.key}.qualification-21`]: createPlan(),
    [`card.${card.season}-1234`]: { version: 1, data: card }
  };
  await openApp({ path: "/board", primaryTeam: 1234, storage });
  await expect(page.getByTestId("stroke-circle")).toBeVisible();
  await captureScreenshots("board");

  await getButton(page, /team 1234/).tap();
  await expect(page.getByText("Riptide")).toBeVisible();
  await captureScreenshots("board-robot-card");
  await closeSheet(page);

  await getButton(page, /choose a match/).tap();
  await captureScreenshots("board-match-picker");
  await closeSheet(page);

  await openMenuPage(page, "Share as an image");
  await captureScreenshots("board-share");
  await closeSheet(page);

  await openMenuPage(page, "Copy from another board");
  await captureScreenshots("board-copy");
  await closeSheet(page);

  const input = await BoardInput.attach(page);
  await input.spreadFingers(await getCenter(page.getByTestId("stroke-circle")), 2.2);
  await getButton(page, /^Color/).tap();
  await captureScreenshots("board-zoomed");
});

for (const theme of ["dark", "light"] as const) {
  test(`board on a ${theme} tablet in portrait`, async ({ event, openApp, page }) => {
    await page.setViewportSize({ width: 820, height: 1180 });
    const storage = { [`board.${event.key}.qualification-20`]: createPlan() };
    await openApp({ path: "/board", primaryTeam: 1234, storage, theme });
    await expect(page.getByTestId("stroke-circle")).toBeVisible();
    await page.screenshot({
      path: path.join(ROOT_DIRECTORY, "screenshots", "board", `820x1180-${theme}.png`)
    });
  });
}

test("board of a four-team alliance", async ({ captureScreenshots, event, openApp, page }) => {
  await event.update(buildEvent({ currentMatch: "Playoff 3" }));
  await openApp({ path: "/board?matchId=playoff-4" });
  await getButton(page, /^Red 1, team/).tap();
  await expect(page.getByText(/^No card for team/)).toBeVisible();
  await captureScreenshots("board-no-card");
  await closeSheet(page);

  await getButton(page, "More").tap();
  await captureScreenshots("board-menu");
  await getButton(page, "Who plays").tap();
  await captureScreenshots("board-lineup");
});

test("free board without an event", async ({ captureScreenshots, openApp, page }) => {
  await openApp({ path: "/board", event: null });
  await expect(getButton(page, "Red 1")).toBeVisible();
  await captureScreenshots("board-free");

  await getButton(page, /choose a match/).tap();
  await captureScreenshots("board-match-picker-empty");
  await closeSheet(page);

  await openMenuPage(page, "Copy from another board");
  await captureScreenshots("board-copy-empty");
});

test("board with a field image", async ({ captureScreenshots, openApp, page }) => {
  async function chooseFile(name: string, buffer: Buffer) {
    const chooserEvent = page.waitForEvent("filechooser");
    await getButton(page, "Choose a field image").tap();
    await (await chooserEvent).setFiles({ name, mimeType: "image/png", buffer });
  }
  const image = new PNG({ width: 410, height: 200 });
  for (let index = 0; index < image.width * image.height; index++) {
    const x = index % image.width;
    image.data.set([x > 320 ? 150 : 85, 88, x < 90 ? 160 : 95, 255], 4 * index);
  }
  await openApp({ path: "/board", primaryTeam: 1234 });
  await openMenuPage(page, /^Field/);

  await chooseFile("notes.png", Buffer.from("not an image"));
  await expect(page.getByText(/can't be opened/)).toBeVisible();
  await captureScreenshots("board-field-error");

  await chooseFile("field.png", PNG.sync.write(image));
  await expect(page.getByRole("dialog")).toBeHidden();
  await captureScreenshots("board-field-image");
});

test("board of a replay", async ({ captureScreenshots, event, openApp, page }) => {
  await event.updateMatch("Qualification 25", {
    label: "Qualification 12 Replay",
    replayOf: "Qualification 12"
  });
  const storage = { [`board.${event.key}.qualification-12`]: createPlan() };
  await openApp({ path: "/board?matchId=qualification-12-replay", storage });
  await expect(page.getByText("This match is a replay")).toBeVisible();
  await captureScreenshots("board-replay");
});

test("board that failed to save", async ({ captureScreenshots, openApp, page }) => {
  await openApp({ path: "/board", primaryTeam: 1234 });
  const tokenCenter = await getCenter(getButton(page, /^Red 1/));
  await page.evaluate(() => {
    Storage.prototype.setItem = () => {
      throw new DOMException("The storage is full.", "QuotaExceededError");
    };
  });
  await (
    await BoardInput.attach(page)
  ).dragFinger(tokenCenter, await getCenter(page.getByTestId("board-canvas")));
  await expect(page.getByText(/^Not saved/)).toBeVisible();
  await expect(page.getByText("Couldn't save to this device")).not.toBeInViewport();
  await captureScreenshots("board-save-failed");
});

test("board while the schedule loads", async ({ captureScreenshots, network, openApp, page }) => {
  await network.stallApiRequests("/events/*/schedule");
  await openApp({ path: "/board" });
  await expect(page.getByText("Loading matches")).toBeVisible();
  await captureScreenshots("board-loading");
});

test("board settings", async ({ captureScreenshots, openApp, page }) => {
  await openApp({ path: "/settings" });
  await page.getByText("Two fingers always pan and zoom").scrollIntoViewIfNeeded();
  await captureScreenshots("board-settings");
});
