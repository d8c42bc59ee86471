import type { Locator, Page } from "@playwright/test";

import { expect, test } from "./support";

const getMap = (page: Page) => page.getByRole("img", { name: /^Pit map/ });
const getPit = (page: Page, teamNumber = 1234) => page.getByTestId(`pit-${teamNumber}`);

async function getBox(locator: Locator) {
  const box = await locator.boundingBox();
  if (!box) throw new Error(`${locator} has no bounding box`);
  return { ...box, center: { x: box.x + box.width / 2, y: box.y + box.height / 2 } };
}

async function getDistance(locator: Locator, point: { x: number; y: number }) {
  const { center } = await getBox(locator);
  return Math.hypot(center.x - point.x, center.y - point.y);
}

async function expectCentered(page: Page, teamNumber: number) {
  await expect
    .poll(async () => getDistance(getPit(page, teamNumber), (await getBox(getMap(page))).center))
    .toBeLessThan(1);
}

/** Waits until the map is measured and fitted, and returns the box of team 1234's pit. */
async function waitForFittedPit(page: Page) {
  await expect.poll(async () => (await getBox(getPit(page))).width).toBeGreaterThan(20);
  return getBox(getPit(page));
}

/** Moves the fingers through `getTouchPoints(progress)`, with `progress` from 0 to 1. */
async function moveFingers(page: Page, getTouchPoints: (progress: number) => { x: number; y: number }[]) {
  const session = await page.context().newCDPSession(page);
  for (let stepIndex = 0; stepIndex <= 20; stepIndex++) {
    const type = stepIndex === 0 ? "touchStart" : "touchMove";
    await session.send("Input.dispatchTouchEvent", { type, touchPoints: getTouchPoints(stepIndex / 20) });
  }
  await session.send("Input.dispatchTouchEvent", { type: "touchEnd", touchPoints: [] });
}

test("acceptance 7: searching 1234 centers the map on its pit, which has the green check", async ({
  openApp,
  page
}) => {
  await openApp();
  await page.getByRole("tab", { name: "Pit map" }).click();

  await page.getByRole("searchbox", { name: "Find a team or pit" }).pressSequentially("1234");

  await expectCentered(page, 1234);
  await expect(getPit(page).getByTestId("inspection-check")).toBeInViewport();
});

test("the map survives an offline relaunch", async ({ network, openApp, page }) => {
  await openApp({ path: "/pits" });
  await expect(getPit(page).getByTestId("inspection-check")).toBeVisible();

  await network.enableAirplaneMode();
  await page.reload();

  await expect(page.getByText(/^Offline/)).toBeVisible();
  await expect(getPit(page).getByTestId("inspection-check")).toBeVisible();
});

test("Match detail centers the map on the team's pit", async ({ openApp, page }) => {
  await openApp();
  await page.getByRole("button", { name: /^Qualification 20,/ }).click();

  await page.getByRole("button", { name: "Find 1234 on the pit map" }).click();

  await expectCentered(page, 1234);
});

test("tapping a pit centers it", async ({ openApp, page }) => {
  await openApp({ path: "/pits" });
  const { center } = await waitForFittedPit(page);

  await page.touchscreen.tap(center.x, center.y);

  await expectCentered(page, 1234);
});

test("a double tap zooms about the tapped point and selects nothing", async ({ openApp, page }) => {
  await openApp({ path: "/pits" });
  const { center, width } = await waitForFittedPit(page);

  await page.mouse.dblclick(center.x, center.y);

  await expect.poll(async () => (await getBox(getPit(page))).width / width).toBeCloseTo(2.5, 1);
  expect(await getDistance(getPit(page), center)).toBeLessThan(3);
  await expect(page.getByTestId("team-panel")).toBeHidden();
});

test("a pinch zooms about the fingers", async ({ openApp, page }) => {
  await page.emulateMedia({ reducedMotion: "reduce" });
  await openApp({ path: "/pits" });
  const { center, width } = await waitForFittedPit(page);

  // Gesture Handler ignores the first 45 points of a pinch in the browser.
  await moveFingers(page, (progress) =>
    [-1, 1].map((direction) => ({ x: center.x, y: center.y + direction * (30 + 120 * progress) }))
  );

  await expect.poll(async () => (await getBox(getPit(page))).width / width).toBeGreaterThan(2);
  expect(await getDistance(getPit(page), center)).toBeLessThan(15);
});

test("a drag pans the zoomed map", async ({ openApp, page }) => {
  await openApp({ path: "/pits?team=1234" });
  await expectCentered(page, 1234);
  const { center } = await getBox(getPit(page));

  await moveFingers(page, (progress) => [{ x: center.x - 100 * progress, y: center.y }]);

  await expect.poll(async () => center.x - (await getBox(getPit(page))).center.x).toBeGreaterThan(70);
});

test("the zoomed map is rasterized at its displayed size", async ({ openApp, page }) => {
  await openApp({ path: "/pits?team=1234" });
  await expectCentered(page, 1234);
  const svg = getMap(page).locator("svg").first();

  await expect
    .poll(async () => (await getBox(svg)).width / Number(await svg.getAttribute("width")))
    .toBeCloseTo(1);
});

test("an animated zoom is rasterized at its final size before the animation ends", async ({
  openApp,
  page
}) => {
  await page.clock.install();
  await openApp({ path: "/pits" });
  await waitForFittedPit(page);
  await page.clock.pauseAt(Date.now() + 5000);
  const svg = getMap(page).locator("svg").first();
  const getRasterWidth = async () => Number(await svg.getAttribute("width"));
  const fittedWidth = await getRasterWidth();

  await page.getByRole("button", { name: "Zoom in" }).click();
  await page.clock.runFor(250);

  await expect.poll(async () => (await getRasterWidth()) / fittedWidth).toBeCloseTo(1.7, 1);
});

test("Fit the map undoes Zoom in", async ({ openApp, page }) => {
  await openApp({ path: "/pits" });
  const { width } = await waitForFittedPit(page);
  await page.getByRole("button", { name: "Zoom in" }).click();
  await expect.poll(async () => (await getBox(getPit(page))).width / width).toBeCloseTo(1.7, 1);

  await page.getByRole("button", { name: "Fit the map" }).click();

  await expect.poll(async () => (await getBox(getPit(page))).width / width).toBeCloseTo(1, 1);
});

test("a drag within the overscan does not render the SVG again", async ({ openApp, page }) => {
  await openApp({ path: "/pits?team=1234" });
  await expectCentered(page, 1234);
  const { center } = await getBox(getPit(page));
  // With the timers stopped, the camera never counts as being at rest.
  await page.clock.install();
  await page.clock.pauseAt(Date.now() + 2000);
  const svg = getMap(page).locator("svg").first();
  const viewBox = await svg.getAttribute("viewBox");

  await moveFingers(page, (progress) => [{ x: center.x - 60 * progress, y: center.y }]);
  await page.clock.runFor(50);

  expect(await getDistance(getPit(page), center)).toBeGreaterThan(30);
  expect(await svg.getAttribute("viewBox")).toBe(viewBox);
});
