import { readFile } from "node:fs/promises";

import type { Locator, Page } from "@playwright/test";
import { PNG } from "pngjs";

import { getDistance } from "@/utilities/geometry";
import type { Point } from "@/utilities/viewport/viewport";

import { expect, getMatchRow, test } from "./support";
import { BoardInput, getCenter } from "./support/board-input";

const getStrokes = (page: Page) => page.getByTestId(/^stroke-/);
const getToken = (page: Page, station: string) =>
  page.getByRole("button", { name: new RegExp(`^${station}`) });

/** Returns the input driver, and a function that gives the page point at an offset from the field's center. */
async function attachToBoard(page: Page) {
  await expect(getToken(page, "Red 1")).toBeVisible();
  const center = await getCenter(page.getByTestId("board-canvas"));
  return {
    input: await BoardInput.attach(page),
    getPoint: (dx: number, dy: number) => ({ x: center.x + dx, y: center.y + dy })
  };
}

async function chooseMatch(page: Page, label: string) {
  await page.getByRole("button", { name: /choose a match/ }).tap();
  await page
    .getByRole("dialog")
    .getByRole("button", { name: new RegExp(`^${label},`) })
    .tap();
  await expect(page.getByRole("dialog")).toBeHidden();
}

async function expectCenter(locator: Locator, expected: Point) {
  await expect.poll(async () => getDistance(await getCenter(locator), expected)).toBeLessThan(2);
}

test("acceptance 11: Q12 keeps its arrow, and Q13 is blank with its own robots", async ({
  event,
  openApp,
  page
}) => {
  await openApp({ path: "/board?matchId=qualification-12" });
  const { input, getPoint } = await attachToBoard(page);
  await page.getByRole("radio", { name: "Arrow" }).tap();
  await input.dragFinger(getPoint(-60, 40), getPoint(60, -40));
  await expect(page.getByTestId("stroke-arrow")).toHaveCount(1);

  await chooseMatch(page, "Qualification 13");
  await expect(
    getToken(page, `Red 1, team ${event.getMatch("Qualification 13").redTeams?.[0]}`)
  ).toBeVisible();
  await expect(getStrokes(page)).toHaveCount(0);

  await chooseMatch(page, "Qualification 12");
  await expect(page.getByTestId("stroke-arrow")).toHaveCount(1);
});

test("a stroke and a moved robot survive a relaunch", async ({ openApp, page }) => {
  await openApp({ path: "/board", primaryTeam: 1234 });
  const { input, getPoint } = await attachToBoard(page);
  await input.dragFinger(getPoint(-60, 40), getPoint(60, 60));
  await input.dragFinger(await getCenter(getToken(page, "Red 1")), getPoint(0, -30));
  await expect.poll(() => page.evaluate(() => JSON.stringify(localStorage))).toContain("red1");

  await page.reload();

  await expect(getStrokes(page)).toHaveCount(1);
  await expectCenter(getToken(page, "Red 1"), getPoint(0, -30));
});

test("a stroke shows under the finger before it lifts, from the first contact point", async ({
  openApp,
  page
}) => {
  await openApp({ path: "/board" });
  const { input, getPoint } = await attachToBoard(page);

  await input.sendTouch("touchStart", [getPoint(-40, -20)]);
  await input.sendTouch("touchMove", [getPoint(40, 20)]);

  await expectCenter(page.getByTestId("draft-stroke"), getPoint(0, 0));
  await expect(getStrokes(page)).toHaveCount(0);
});

for (const cancelTime of ["before the stylus lands", "during the stroke", "after the stroke"]) {
  test(`a palm on a robot that is cancelled ${cancelTime} leaves one stroke and moves nothing`, async ({
    openApp,
    page
  }) => {
    await openApp({ path: "/board" });
    const { input, getPoint } = await attachToBoard(page);
    const tokenCenter = await getCenter(getToken(page, "Blue 2"));
    const cancelPalmAt = (time: string) => time === cancelTime && input.sendTouch("touchCancel");

    await input.sendTouch("touchStart", [tokenCenter]);
    await input.sendTouch("touchMove", [{ x: tokenCenter.x + 25, y: tokenCenter.y + 25 }]);
    await cancelPalmAt("before the stylus lands");
    await input.sendPen("mousePressed", getPoint(-60, 0));
    await input.movePen(getPoint(-60, 0), getPoint(60, 0));
    await cancelPalmAt("during the stroke");
    await input.sendPen("mouseReleased", getPoint(60, 0));
    await cancelPalmAt("after the stroke");

    await expect(getStrokes(page)).toHaveCount(1);
    await expectCenter(getStrokes(page), getPoint(0, 0));
    await expectCenter(getToken(page, "Blue 2"), tokenCenter);
  });
}

test("a palm that lands during a stylus stroke neither ends nor joins it", async ({ openApp, page }) => {
  await openApp({ path: "/board" });
  const { input, getPoint } = await attachToBoard(page);

  await input.sendPen("mousePressed", getPoint(-60, 0));
  await input.movePen(getPoint(-60, 0), getPoint(0, 0));
  await input.sendTouch("touchStart", [getPoint(40, 60)]);
  await input.sendTouch("touchMove", [getPoint(70, 80)]);
  await input.movePen(getPoint(0, 0), getPoint(60, 0));
  await input.sendPen("mouseReleased", getPoint(60, 0));
  await input.sendTouch("touchEnd");

  await expect(getStrokes(page)).toHaveCount(1);
  await expectCenter(getStrokes(page), getPoint(0, 0));
});

test("with the finger set to pan, only the stylus draws", async ({ openApp, page }) => {
  await openApp({ path: "/settings" });
  await page.getByRole("radio", { name: "Pans" }).tap();
  await page.getByRole("tab", { name: "Board" }).tap();
  const { input, getPoint } = await attachToBoard(page);

  await input.dragFinger(getPoint(-60, 50), getPoint(60, 50));
  await input.dragPen(getPoint(-60, 0), getPoint(60, 0));

  await expectCenter(getStrokes(page).last(), getPoint(0, 0));
  await expect(getStrokes(page)).toHaveCount(1);
});

test("two fingers zoom without drawing, and a stroke then lands under the finger", async ({
  openApp,
  page
}) => {
  await openApp({ path: "/board" });
  const { input, getPoint } = await attachToBoard(page);
  const getTokenGap = async () =>
    Math.abs((await getCenter(getToken(page, "Red 1"))).x - (await getCenter(getToken(page, "Red 2"))).x);
  const initialGap = await getTokenGap();

  await input.spreadFingers(getPoint(20, 10), 2.5);
  await expect.poll(getTokenGap).toBeGreaterThan(2 * initialGap);
  await input.dragFinger(getPoint(-50, 20), getPoint(10, 60));

  await expect(getStrokes(page)).toHaveCount(1);
  await expectCenter(getStrokes(page), getPoint(-20, 40));
});

test("a two-finger tap undoes the last stroke", async ({ openApp, page }) => {
  await openApp({ path: "/board" });
  const { input, getPoint } = await attachToBoard(page);
  await input.dragFinger(getPoint(-60, 0), getPoint(60, 0));
  await expect(getStrokes(page)).toHaveCount(1);
  await page.clock.setFixedTime(Date.now());

  await input.sendTouch("touchStart", [getPoint(-30, 40), getPoint(30, 40)]);
  await input.sendTouch("touchEnd");

  await expect(getStrokes(page)).toHaveCount(0);
});

test("a drawing stays with its robot when the field is flipped and the device is turned", async ({
  openApp,
  page
}) => {
  await openApp({ path: "/board" });
  const { input, getPoint } = await attachToBoard(page);
  await input.dragFinger(getPoint(10, 50), getPoint(70, 50));
  await input.dragFinger(await getCenter(getToken(page, "Red 1")), getPoint(40, 50));

  await page.getByRole("button", { name: "Flip the field" }).tap();
  await expectCenter(getStrokes(page), getPoint(-40, -50));
  await page.setViewportSize({ width: 844, height: 390 });

  await expect(async () => {
    const strokeCenter = await getCenter(getStrokes(page));
    expect(strokeCenter.x).toBeGreaterThan(300);
    expect(getDistance(strokeCenter, await getCenter(getToken(page, "Red 1")))).toBeLessThan(2);
  }).toPass();
});

test("Match detail opens the same match's board twice in a row", async ({ openApp, page }) => {
  await openApp({ primaryTeam: 1234 });
  async function openBoardFromSchedule() {
    await page.getByRole("tab", { name: "Schedule" }).tap();
    await getMatchRow(page, "Qualification 18").tap();
    await page.getByRole("button", { name: "Open strategy board" }).tap();
    await expect(page.getByRole("button", { name: "Qualification 18, choose a match" })).toBeVisible();
  }

  await openBoardFromSchedule();
  await chooseMatch(page, "Qualification 19");
  await openBoardFromSchedule();
});

test("the shared file is a PNG that contains the drawing", async ({ openApp, page }) => {
  await openApp({ path: "/board", primaryTeam: 1234 });
  const { input, getPoint } = await attachToBoard(page);
  await input.dragFinger(getPoint(0, -60), getPoint(0, 60));
  await page.getByRole("button", { name: "More" }).tap();
  await page.getByRole("button", { name: "Share as an image" }).tap();

  const downloadEvent = page.waitForEvent("download");
  await page.getByRole("button", { name: "Share", exact: true }).tap();
  const download = await downloadEvent;

  const image = PNG.sync.read(await readFile(await download.path()));
  const centerColumn = Array.from({ length: image.height }, (_, y) =>
    image.data.readUInt32BE(4 * (y * image.width + image.width / 2))
  );
  expect(download.suggestedFilename()).toBe("qualification-20-board.png");
  expect(image.width).toBe(1800);
  expect(centerColumn).toContain(0xadff2fff);
});
