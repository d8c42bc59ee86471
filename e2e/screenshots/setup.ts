import { expect, test } from "../support";

test("first launch", async ({ captureScreenshots, event, openApp, page }) => {
  await openApp({ event: null });
  await expect(page.getByText("In progress")).toBeVisible();
  await captureScreenshots("events");

  await page.getByRole("searchbox").fill("no such event");
  await captureScreenshots("events-no-match");

  await page.getByRole("searchbox").fill(`${event.name} ${event.key}`);
  await page.getByRole("button", { name: new RegExp(`${event.key}$`) }).click();
  await expect(page.getByRole("button", { name: "Team 1234" })).toBeVisible();
  await captureScreenshots("my-team");
});

test("events loading", async ({ captureScreenshots, network, openApp, page }) => {
  await network.stallApiRequests();
  await openApp({ event: null });
  await expect(page.getByText("Loading events")).toBeVisible();
  await captureScreenshots("events-loading");
});

test("events without a connection", async ({ captureScreenshots, network, openApp, page }) => {
  await network.failApiRequests();
  await openApp({ event: null });
  await expect(page.getByRole("button", { name: "Retry" })).toBeVisible();
  await captureScreenshots("events-error");
});

test("saved events", async ({ captureScreenshots, network, openApp, page }) => {
  await openApp({ path: "/events" });
  await expect(page.getByText("In progress")).toBeVisible();
  await network.enableAirplaneMode();
  await expect(page.getByText("showing saved events")).toBeVisible();
  await captureScreenshots("events-offline");
});

test("settings", async ({ captureScreenshots, openApp, page }) => {
  await openApp({ path: "/settings", primaryTeam: 1234, followedTeams: [10978, 1234] });
  await expect(page.getByRole("heading", { name: "Settings" })).toBeVisible();
  await captureScreenshots("settings");

  await page.getByRole("link", { name: "Nexus" }).scrollIntoViewIfNeeded();
  await captureScreenshots("settings-about");

  await page.getByRole("button", { name: "Followed teams" }).click();
  await expect(page.getByRole("heading", { name: "10978" })).toBeVisible();
  await captureScreenshots("followed-teams");
});

test("no followed team", async ({ captureScreenshots, openApp, page }) => {
  await openApp({ path: "/followed-teams" });
  await expect(page.getByText("No teams yet")).toBeVisible();
  await captureScreenshots("followed-teams-empty");

  await page.getByRole("button", { name: "Add a team" }).click();
  await page.getByLabel("Team number").fill("1");
  await captureScreenshots("followed-teams-add");
});

test("unknown link", async ({ captureScreenshots, openApp, page }) => {
  await openApp({ path: "/no-such-screen" });
  await expect(page.getByText("This link doesn't open anything")).toBeVisible();
  await captureScreenshots("not-found");
});

test("error boundary", async ({ captureScreenshots, openApp, page }) => {
  await openApp();
  await expect(page.getByText("Starts in")).toBeVisible();
  await page.evaluate(() => {
    Object.defineProperty(Intl.DateTimeFormat.prototype, "format", { value: undefined });
  });
  await page.getByRole("button", { name: /played/ }).click();
  await expect(page.getByText("Something went wrong")).toBeVisible();
  await captureScreenshots("error-boundary");
});
