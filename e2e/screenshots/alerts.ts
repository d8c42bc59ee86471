import type { Page } from "@playwright/test";

import { expect, test } from "../support";
import { configurePhone, GRANTED } from "../support/fake-phone";

const SETTINGS = { path: "/settings", primaryTeam: 1234, followedTeams: [10978] };

async function enableSwitches(page: Page, ...titles: string[]): Promise<void> {
  for (const title of titles) await page.getByRole("switch", { name: new RegExp(`^${title}`) }).click();
}

/** Keeps the element with `text` in the middle of the screen through the capture's changes of size. */
async function centerText(page: Page, text: string | RegExp): Promise<void> {
  await page.getByText(text).evaluate((element) => {
    new ResizeObserver(() => element.scrollIntoView({ block: "center" })).observe(document.body);
  });
}

test("alerts off", async ({ captureScreenshots, openApp, page }) => {
  await openApp({ path: "/settings" });
  await centerText(page, "Send a test alert");
  await captureScreenshots("alerts-off");
});

test("alerts with push", async ({ captureScreenshots, network, openApp, page }) => {
  await configurePhone(page, { pushToken: "a1b2c3" });
  await network.stubApiResponse("/devices", { pushAvailable: true });
  await openApp(SETTINGS);
  await enableSwitches(page, "Called to queue", "Announcements", "Live display");
  await page.getByRole("radio", { name: "10 min" }).click();
  await centerText(page, "Works with the app closed");
  await captureScreenshots("alerts-push");
});

test("alerts without push", async ({ captureScreenshots, openApp, page }) => {
  await openApp(SETTINGS);
  await enableSwitches(page, "Called to queue");
  await centerText(page, /This server isn't set up/);
  await captureScreenshots("alerts-no-push");
});

test("alerts without a token", async ({ captureScreenshots, network, openApp, page }) => {
  await network.stubApiResponse("/devices", { pushAvailable: true });
  await openApp(SETTINGS);
  await enableSwitches(page, "Lunch");
  await centerText(page, /This device isn't able/);
  await captureScreenshots("alerts-no-token");
});

test("alerts not registered", async ({ captureScreenshots, network, openApp, page }) => {
  await network.failApiRequests("/devices");
  await openApp(SETTINGS);
  await enableSwitches(page, "Called to queue");
  await centerText(page, /doesn't have your alert settings/);
  await captureScreenshots("alerts-unregistered");
});

test("alerts offline", async ({ captureScreenshots, network, openApp, page }) => {
  await openApp(SETTINGS);
  await enableSwitches(page, "Called to queue");
  await network.enableAirplaneMode();
  await centerText(page, "No live alerts while offline");
  await captureScreenshots("alerts-offline");
});

test("alerts in the demo", async ({ captureScreenshots, openApp, page }) => {
  await openApp(SETTINGS);
  await enableSwitches(page, "Demo event", "Lunch");
  await centerText(page, /The demo runs on this device/);
  await captureScreenshots("alerts-demo");
});

test("alerts with the permission denied", async ({ captureScreenshots, openApp, page }) => {
  await configurePhone(page, { permission: { ...GRANTED, status: "denied" } });
  await openApp(SETTINGS);
  await centerText(page, "Open settings");
  await captureScreenshots("alerts-denied");
});

test("live display refused", async ({ captureScreenshots, openApp, page }) => {
  await configurePhone(page, { canStartLiveDisplay: false });
  await openApp(SETTINGS);
  await enableSwitches(page, "Live display");
  await centerText(page, "The live display couldn't start");
  await captureScreenshots("alerts-live-display-refused");
});

test("reminders without exact timing", async ({ captureScreenshots, openApp, page }) => {
  await configurePhone(page, { platform: "android", permission: { ...GRANTED, hasExactTiming: false } });
  await openApp(SETTINGS);
  await page.getByRole("radio", { name: "5 min", exact: true }).click();
  await centerText(page, "Reminders may arrive late");
  await captureScreenshots("alerts-inexact-reminders");
});

test("alerts of one team muted", async ({ captureScreenshots, openApp, page }) => {
  await openApp({ ...SETTINGS, path: "/followed-teams" });
  await page.getByRole("switch", { name: /^Alerts for 10978/ }).click();
  await captureScreenshots("alerts-team-muted");
});

test("alert invitation", async ({ captureScreenshots, openApp, page }) => {
  await openApp({ primaryTeam: 1234 });
  await expect(page.getByRole("button", { name: "Turn on queue alerts" })).toBeVisible();
  await captureScreenshots("alerts-invitation");
});
