import type { Page } from "@playwright/test";

import { buildEvent, expect, test } from "../support";

const TEAM = 1234;

async function waitForText(page: Page, text: string | RegExp) {
  await expect(page.getByText(text).first()).toBeVisible();
}

const PANEL_STATES = [
  { name: "schedule", currentMatch: "Qualification 17", text: "Queue in" },
  { name: "schedule-called", currentMatch: "Qualification 18", text: /Queue now/ },
  {
    name: "schedule-on-field",
    currentMatch: "Qualification 20",
    minutesUntilStart: -1,
    text: "On the field"
  },
  { name: "schedule-lunch", currentMatch: "Qualification 28", minutesUntilStart: -6, text: "In progress" },
  { name: "schedule-tomorrow", currentMatch: "Qualification 46", text: /Queue tomorrow/ },
  { name: "schedule-waiting", currentMatch: "Qualification 60", text: "Waiting for playoffs" },
  { name: "schedule-playoffs", currentMatch: "Playoff 3", text: "M3" }
];

for (const { name, text, ...eventOptions } of PANEL_STATES) {
  test(name, async ({ captureScreenshots, event, openApp, page }) => {
    await event.update(buildEvent(eventOptions));
    await openApp({ primaryTeam: TEAM, followedTeams: [TEAM, 10978] });
    await waitForText(page, text);
    await captureScreenshots(name);
  });
}

test("schedule with no followed team", async ({ captureScreenshots, openApp, page }) => {
  await openApp();
  await page.getByRole("radio", { name: "Followed" }).click();
  await captureScreenshots("schedule-followed-empty");
});

test("schedule with a long event name", async ({ captureScreenshots, event, openApp, page }) => {
  event.listing.name = "Lakeshore State Championship presented by the Makers Foundation, Aurora Division";
  await event.updateMatch("Qualification 18", { redTeams: ["10978", "10214", "11302"] });
  await openApp({ primaryTeam: 10978 });
  await waitForText(page, "Starts in");
  await captureScreenshots("schedule-long-name");
});

test("schedule offline", async ({ captureScreenshots, network, openApp, page }) => {
  await openApp({ primaryTeam: TEAM });
  await waitForText(page, "Queue in");
  await network.enableAirplaneMode();
  await waitForText(page, /^Offline/);
  await captureScreenshots("schedule-offline");
});

test("schedule loading", async ({ captureScreenshots, network, openApp, page }) => {
  await network.stallApiRequests();
  await openApp();
  await waitForText(page, /^Loading/);
  await captureScreenshots("schedule-loading");
});

test("schedule error", async ({ captureScreenshots, network, openApp, page }) => {
  await network.stubApiResponse("/events/*/schedule", {}, 503);
  await openApp();
  await waitForText(page, "Retry");
  await captureScreenshots("schedule-error");
});

test("schedule empty", async ({ captureScreenshots, event, openApp, page }) => {
  await event.update({ matches: [], announcements: [], partsRequests: [] });
  await openApp();
  await waitForText(page, "No schedule yet");
  await captureScreenshots("schedule-empty");
  await page.getByRole("button", { name: "Announcements" }).click();
  await waitForText(page, "Nothing posted");
  await captureScreenshots("announcements-empty");
});

test("announcements", async ({ captureScreenshots, openApp, page }) => {
  await openApp({ path: "/announcements" });
  await waitForText(page, /^Parts request/);
  await captureScreenshots("announcements");
});

for (const [name, currentMatch, label] of [
  ["match", "Qualification 19", "Qualification 20"],
  ["match-four-teams", "Playoff 3", "Playoff 4"],
  ["match-undecided", "Qualification 60", "Playoff 1"]
] as const) {
  test(name, async ({ captureScreenshots, event, openApp, page }) => {
    await event.update(buildEvent({ currentMatch }));
    await openApp({ primaryTeam: TEAM });
    await page.getByRole("button", { name: `${label},` }).click();
    await waitForText(page, "Open strategy board");
    await captureScreenshots(name);
  });
}

test("match missing", async ({ captureScreenshots, openApp, page }) => {
  await openApp({ path: "/match/qualification-999" });
  await waitForText(page, /isn't on the schedule/);
  await captureScreenshots("match-missing");
});
