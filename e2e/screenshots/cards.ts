import type { Page } from "@playwright/test";

import { getSeasonAbilities } from "@/seasons/abilities";
import { encodeCardLink } from "@/utilities/cards/cardPayload";
import { getCardId, type RobotCard } from "@/utilities/cards/cardSchema";

import { expect, test } from "../support";
import { buildCard, buildCardStorage, chooseCsvFile, MY_CARD, scanText } from "../support/cards";

const { abilities } = MY_CARD;

const RIVAL_CARD = buildCard(312, {
  robotName: "Halcyon",
  drivetrain: "swerve",
  widthIn: 26,
  lengthIn: 26,
  weightLb: 108,
  abilities: abilities.slice(0, 4),
  notes: "Two-piece auto from the center.",
  privateNotes: "Tips under defense. Ask about the intake before picking."
});
const OLD_CARD = buildCard(1234, {
  source: "own",
  season: 2026,
  robotName: "Ember",
  drivetrain: "tank",
  abilities: getSeasonAbilities(2026).checklist.slice(7, 12)
});
const storage = buildCardStorage([
  MY_CARD,
  RIVAL_CARD,
  OLD_CARD,
  buildCard(2048, { source: "manual", robotName: "Ironwood", drivetrain: "tank", weightLb: 114 }),
  buildCard(5063, { source: "imported" }),
  buildCard(10978, {
    robotName: "The Extraordinarily Long-Named Machine",
    drivetrain: "mecanum",
    weightLb: 99.5,
    abilities
  })
]);

function pressButton(page: Page, name: string | RegExp) {
  return page.getByRole("button", { name }).click();
}

function waitForText(page: Page, text: string | RegExp) {
  return expect(page.getByText(text).filter({ visible: true }).first()).toBeVisible();
}

function buildLink(card: RobotCard, baseUrl = "") {
  return encodeCardLink(card, baseUrl)?.url ?? "";
}

const STATIC_SCREENS = [
  { name: "cards", path: "/cards", text: "5 of 36 collected" },
  { name: "card", path: `/robot/${getCardId(RIVAL_CARD)}`, text: "Private notes" },
  { name: "card-without-details", path: `/robot/${MY_CARD.season}-5063`, text: "None listed" },
  { name: "card-missing", path: "/robot/2020-1", text: "isn't on this device" },
  { name: "card-qr", path: `/robot/${getCardId(MY_CARD)}/qr`, text: "Kestrel" },
  { name: "card-editor", path: `/card-editor?id=${getCardId(MY_CARD)}`, text: "Size and speed" },
  { name: "card-link", path: buildLink({ ...MY_CARD, teamNumber: 11302 }), text: "Shared card" },
  { name: "card-link-damaged", path: "/card#eyJ2Ijox", text: "damaged" }
];

for (const { name, path, text } of STATIC_SCREENS) {
  test(name, async ({ captureScreenshots, openApp, page }) => {
    await openApp({ path, storage });
    await waitForText(page, text);
    await captureScreenshots(name);
  });
}

test("no cards", async ({ captureScreenshots, openApp, page }) => {
  await openApp({ path: "/cards", event: null });
  await waitForText(page, "No cards collected yet");
  await captureScreenshots("cards-empty");
});

test("scouting", async ({ captureScreenshots, openApp, page }) => {
  await openApp({ path: "/cards", storage });
  await pressButton(page, /still missing/);
  await captureScreenshots("cards-missing-teams");
  await pressButton(page, "Close");
  await pressButton(page, "Filter cards");
  await page.getByRole("checkbox", { name: "Plays defense" }).click();
  await captureScreenshots("cards-filter");
  await pressButton(page, /^Show \d+ cards/);
  await pressButton(page, "Search cards");
  await captureScreenshots("cards-search");
  await page.getByRole("searchbox").fill("turret");
  await captureScreenshots("cards-search-empty");
});

test("editor states", async ({ captureScreenshots, openApp, page }) => {
  await openApp({ path: "/cards", storage });
  await pressButton(page, "New card by hand");
  await page.getByRole("textbox", { name: "Weight" }).fill("250");
  await pressButton(page, "Save card");
  await waitForText(page, "Weight must be");
  await captureScreenshots("card-editor-errors");
  await pressButton(page, "Back");
  await captureScreenshots("card-editor-discard");
  await openApp({ path: `/card-editor?id=${getCardId(OLD_CARD)}`, storage });
  await page.getByRole("textbox", { name: "Another ability" }).fill("Holds 40 fuel");
  await captureScreenshots("card-editor-abilities");
  await pressButton(page, "Delete card");
  await captureScreenshots("card-editor-delete");
});

test("truncated notes", async ({ captureScreenshots, openApp, page }) => {
  const card = { ...MY_CARD, notes: "🤖".repeat(500) };
  await openApp({ path: `/robot/${getCardId(card)}/qr`, storage: buildCardStorage([card]) });
  await waitForText(page, "too long for the QR code");
  await captureScreenshots("card-qr-truncated");
});

test("scanner", async ({ apiUrl, captureScreenshots, openApp, page }) => {
  await openApp({ path: "/scan", storage });
  await waitForText(page, "Point at the QR code");
  await captureScreenshots("card-scanner");
  await scanText(page, "WIFI:S:Arena;;");
  await captureScreenshots("card-scanner-foreign");
  const changes = {
    weightLb: 112.5,
    heightIn: 22,
    abilities: abilities.slice(1),
    notes: "Three-piece auto."
  };
  await scanText(page, buildLink({ ...RIVAL_CARD, ...changes }, apiUrl));
  await captureScreenshots("card-scanner-replace");
  for (const permission of ["askable", "blocked"]) {
    await page.evaluate((value) => localStorage.setItem("standIn.cameraPermission", value), permission);
    await page.reload();
    await waitForText(page, "No picture is saved");
    await captureScreenshots(`card-scanner-${permission}`);
  }
});

test("export and import", async ({ captureScreenshots, openApp, page }) => {
  await openApp({ path: "/cards", storage });
  await pressButton(page, "Export or import cards");
  await captureScreenshots("cards-transfer");
  await page.reload();
  await chooseCsvFile(page, Buffer.from("Team,Robot name\n87,Élan", "latin1"));
  await waitForText(page, "CSV UTF-8");
  await captureScreenshots("cards-import-refused");
  await page.reload();
  const rows = [
    "Team;Robot name;Weight;Abilities;Scout",
    "312;;111,5;Holds 3;A",
    "87;Élan;99;;B",
    "468;Vesper;250;;B",
    "1234;;90;;C",
    "10214;Tailwind;;Plays defense;C"
  ];
  await chooseCsvFile(page, Buffer.from(rows.join("\r\n")));
  await waitForText(page, "Changed cards");
  await captureScreenshots("cards-import-review");
});

test.describe(() => {
  // The large-text and grayscale variants add a style element, which the page's policy forbids.
  test.use({ bypassCSP: true });

  test("web page", async ({ apiUrl, captureScreenshots, page }) => {
    await page.goto(buildLink(MY_CARD, apiUrl));
    await waitForText(page, "Kestrel");
    await captureScreenshots("card-page");
    await page.goto(`${apiUrl}/card#eyJ2Ijox`);
    await waitForText(page, "damaged");
    await captureScreenshots("card-page-damaged");
  });
});
