import { readFile } from "node:fs/promises";

import type { Page } from "@playwright/test";
import jsQR from "jsqr";
import { PNG } from "pngjs";

import { createBlankCard, getCardId, type RobotCard } from "@/utilities/cards/cardSchema";

import { expect, test } from "./support";
import { buildCard, buildCardStorage, chooseCsvFile, MY_CARD, scanText } from "./support/cards";

test.use({ deviceScaleFactor: 2, contextOptions: { reducedMotion: "reduce" } });

/** Decodes the pixels of the whole screen with jsQR, which shares no code with the app's encoder. */
async function decodeScreen(page: Page) {
  await expect(page.getByRole("img", { name: /^QR code/ })).toBeVisible();
  const image = PNG.sync.read(await page.screenshot());
  const pixels = new Uint8ClampedArray(image.data);
  const code = jsQR(pixels, image.width, image.height, { inversionAttempts: "dontInvert" });
  if (!code) throw new Error("The screenshot holds no dark-on-light QR code");
  return { code, image };
}

/** Counts the pixels that are not white within `moduleCount` modules around the code. */
function countMarginPixels({ code, image }: Awaited<ReturnType<typeof decodeScreen>>, moduleCount: number) {
  const { topLeftCorner: start, bottomRightCorner: end } = code.location;
  const moduleSize = (end.x - start.x) / (17 + 4 * code.version);
  let pixelCount = 0;
  for (let y = 0; y < image.height; y += 1) {
    for (let x = 0; x < image.width; x += 1) {
      const distance = Math.max(start.x - x, x - end.x, start.y - y, y - end.y) / moduleSize;
      const isWhite = image.data.readUInt32BE(4 * (y * image.width + x)) === 0xffffffff;
      if (distance > 0.5 && distance <= moduleCount && !isWhite) pixelCount += 1;
    }
  }
  return pixelCount;
}

function buildQrScreenOptions(card: RobotCard) {
  return { path: `/robot/${getCardId(card)}/qr`, storage: buildCardStorage([card]) };
}

test("acceptance 8: My card with a weight of 250 is not saved", async ({ openApp, page }) => {
  await openApp({ path: "/cards" });
  await page.getByRole("button", { name: "Create my card" }).click();
  await page.getByRole("textbox", { name: "Team number" }).fill("1234");
  await page.getByRole("textbox", { name: "Weight" }).fill("250");

  await page.getByRole("button", { name: "Save card" }).click();

  await expect(page.getByText("Weight must be 0–200")).toBeVisible();
  await expect(page).toHaveURL(/card-editor/);
});

test("acceptance 9: with no signal, device B scans the code of device A and lists the card as scanned", async ({
  network,
  openApp,
  page
}) => {
  await network.enableAirplaneMode();
  await openApp({ path: "/cards", primaryTeam: 1234 });
  await page.getByRole("button", { name: "Create my card" }).click();
  await page.getByRole("textbox", { name: "Robot name" }).fill("Kestrel");
  await page.getByRole("checkbox", { name: "Plays defense" }).click();
  await page.getByRole("button", { name: "Save card" }).click();
  await page.getByRole("button", { name: "Show my QR code" }).click();
  const { code } = await decodeScreen(page);

  await openApp({ path: "/cards" });
  await page.getByRole("button", { name: "Scan", exact: true }).click();
  await scanText(page, code.data);
  await expect(page.getByRole("heading", { name: "Team 1234" })).toBeVisible();
  await page.getByRole("button", { name: "Back" }).click();

  await expect(page.getByRole("button", { name: "Team 1234, Kestrel, 1 ability, Scanned" })).toBeVisible();
});

test("acceptance 10: without the app, the code opens the card read-only in a browser", async ({
  openApp,
  page
}) => {
  await openApp(buildQrScreenOptions({ ...MY_CARD, privateNotes: "Loose chain" }));
  const { code } = await decodeScreen(page);

  await page.goto(code.data);

  await expect(page.getByRole("heading", { name: "1234 Kestrel" })).toBeVisible();
  await expect(page.getByText("112 lb")).toBeVisible();
  await expect(page.getByText("Loose chain")).toHaveCount(0);
  await expect(page.locator("input, textarea, button, [contenteditable]")).toHaveCount(0);
});

const QR_CARDS = {
  smallest: { ...MY_CARD, ...createBlankCard(1, MY_CARD.season) },
  typical: MY_CARD,
  largest: { ...MY_CARD, notes: "🤖".repeat(500) }
};

for (const [name, card] of Object.entries(QR_CARDS)) {
  test(`in the dark theme, the ${name} code decodes and has a four-module white margin`, async ({
    openApp,
    page
  }) => {
    await openApp({ ...buildQrScreenOptions(card), theme: "dark" });

    const result = await decodeScreen(page);

    expect(result.code.data).toContain("/card#");
    expect(countMarginPixels(result, 4)).toBe(0);
  });
}

test("a scout's export imports on the lead's device", async ({ openApp, page }) => {
  await openApp({
    path: "/cards",
    storage: buildCardStorage([buildCard(312, { robotName: "Élan", weightLb: 99.5 })])
  });
  await page.getByRole("button", { name: "Export or import cards" }).click();
  const download = page.waitForEvent("download");
  await page.getByRole("button", { name: "Export 1 card" }).click();
  const content = await readFile(await (await download).path());

  await openApp({ path: "/cards" });
  await chooseCsvFile(page, content);
  await page.getByRole("button", { name: "Import 1 card" }).click();

  await expect(page.getByRole("button", { name: "Team 312, Élan, 99.5 lb, Imported" })).toBeVisible();
  await expect(page.getByText("1 of 36 collected")).toBeVisible();
});

test("an ability can be typed, added and unchecked", async ({ openApp, page }) => {
  await openApp({ path: "/card-editor" });
  await page.getByRole("textbox", { name: "Another ability" }).pressSequentially("Holds 5");
  await page.getByRole("button", { name: "Add ability" }).click();
  const checkbox = page.getByRole("checkbox", { name: "Holds 5" });
  await expect(checkbox).toBeChecked();

  await checkbox.click();

  await expect(checkbox).not.toBeChecked();
});

test("leaving the editor with unsaved edits asks first", async ({ openApp, page }) => {
  await openApp({ path: "/cards" });
  await page.getByRole("button", { name: "New card by hand" }).click();
  await page.getByRole("textbox", { name: "Team number" }).fill("312");

  await page.getByRole("button", { name: "Back" }).click();
  await page.getByRole("button", { name: "Discard" }).click();

  await expect(page).toHaveURL(/\/cards$/);
});
