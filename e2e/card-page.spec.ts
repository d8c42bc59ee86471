import { type ColorName, COLORS } from "@/theme/colors";
import { type CardContent, createBlankCard, MEASUREMENT_FIELDS } from "@/utilities/cards/cardSchema";
import { DECODE_PROBLEM_TEXTS, formatDrivetrain, formatMeasurement } from "@/utilities/cards/cardText";
import { joinDetails } from "@/utilities/text";

import payloadCases from "../apps/mobile/tests/utilities/cards/payloadCases.json";
import { expect, test } from "./support";

const PAGE_COLOR_NAMES: ColorName[] = [
  "page",
  "surface",
  "sunken",
  "border",
  "text",
  "textSecondary",
  "accentFill",
  "accentText",
  "onBrightFill"
];

function encodePayload(payload: unknown) {
  return Buffer.from(JSON.stringify(payload)).toString("base64url");
}

const FRAGMENT = encodePayload({ v: 1, t: 254, y: 2027 });

for (const { name, payload, card: fields } of payloadCases.filter(({ card }) => card)) {
  test(`the page shows the same card as the app for ${name}`, async ({ apiUrl, page }) => {
    const card = { ...createBlankCard(0, 0), ...fields } as CardContent;

    await page.goto(`${apiUrl}/card#${encodePayload(payload)}`);

    await expect(page.getByRole("heading", { level: 1 })).toHaveText(`${card.teamNumber} ${card.robotName}`);
    await expect(page.locator("#caption")).toHaveText(
      joinDetails([`${card.season} robot`, formatDrivetrain(card)])
    );
    await expect(page.getByRole("definition")).toHaveText(
      MEASUREMENT_FIELDS.map((field) => formatMeasurement(card, field) || "—"),
      { useInnerText: true }
    );
    await expect(page.getByRole("listitem")).toHaveText(card.abilities);
    await expect(page.locator("#notes")).toHaveText(card.notes);
  });
}

for (const { name, payload, fragment, problem } of payloadCases.filter(({ problem }) => problem)) {
  test(`the page reports the same problem as the app for ${name}`, async ({ apiUrl, page }) => {
    await page.goto(`${apiUrl}/card#${fragment ?? encodePayload(payload)}`);

    const { title } = DECODE_PROBLEM_TEXTS[problem as keyof typeof DECODE_PROBLEM_TEXTS];
    await expect(page.getByRole("heading")).toHaveText(title);
    await expect(page.getByRole("link")).toHaveCount(0);
  });
}

test("Open in Queueside hands the same fragment to the app", async ({ apiUrl, page }) => {
  await page.goto(`${apiUrl}/card#${FRAGMENT}`);

  await expect(page.getByRole("link", { name: "Open in Queueside" })).toHaveAttribute(
    "href",
    `queueside://card#${FRAGMENT}`
  );
});

test("the page makes one request, without the card", async ({ apiUrl, page }) => {
  const requestedUrls: string[] = [];
  page.on("request", (request) => requestedUrls.push(request.url()));

  await page.goto(`${apiUrl}/card#${FRAGMENT}`);

  await expect(page.getByRole("heading", { name: "254" })).toBeVisible();
  expect(requestedUrls).toEqual([`${apiUrl}/card`]);
});

test("a second card in the same tab replaces the first", async ({ apiUrl, page }) => {
  await page.goto(`${apiUrl}/card#${FRAGMENT}`);

  await page.goto(`${apiUrl}/card#${encodePayload({ v: 1, t: 971, y: 2027 })}`);

  await expect(page.getByRole("heading", { level: 1 })).toHaveText("971");
});

for (const colorScheme of ["dark", "light"] as const) {
  test(`the page has the app's ${colorScheme} palette`, async ({ apiUrl, page }) => {
    await page.emulateMedia({ colorScheme });

    await page.goto(`${apiUrl}/card#${FRAGMENT}`);

    for (const name of PAGE_COLOR_NAMES) {
      await expect(page.locator("html")).toHaveCSS(`--${name}`, COLORS[colorScheme][name]);
    }
  });
}
