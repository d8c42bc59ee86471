import { buildEvent, expect, getMatchRow, test } from "./support";

const OFFLINE_BAR = /^Offline — data from \d+:\d\d/;
const APP_POLL_INTERVAL_MS = 15_000;
const DEMO_STEP_MS = 5000;

test("acceptance 1: after a fresh install, the chosen event's matches show with a recent update time", async ({
  event,
  page
}) => {
  await page.goto("/");

  await page.getByLabel("Search events").fill(event.name);
  await page.getByRole("button", { name: event.name }).click();
  await page.getByRole("button", { name: "Skip" }).click();

  await expect(getMatchRow(page, "Qualification 17")).toContainText("On field");
  await expect(getMatchRow(page, "Qualification 18")).toContainText("On deck");
  await expect(getMatchRow(page, "Qualification 19")).toContainText("Now queuing");
  await expect(page.getByText(/^Updated (\d|1[0-5]) s ago/)).toBeVisible();
});

test("acceptance 2: every match of a followed team, and no other, has a star and a border", async ({
  event,
  openApp,
  page
}) => {
  // The list renders only the rows in view, so the viewport must hold the whole schedule.
  await page.setViewportSize({ width: 390, height: 8000 });
  await openApp();

  await getMatchRow(page, "Qualification 20").click();
  await page.getByRole("button", { name: "Follow 1234" }).click();
  await page.getByRole("button", { name: "Back" }).click();
  await page.getByRole("button", { name: /^Show \d+ played/ }).click();

  const followedMatches = event.getMatchesOfTeam(1234);
  expect(followedMatches).toHaveLength(11);
  for (const { label } of followedMatches) {
    await expect(getMatchRow(page, label).getByTestId("followed-star")).toBeVisible();
    await expect(getMatchRow(page, label)).toHaveCSS("border-top-width", "2px");
  }
  await expect(page.getByTestId("followed-star")).toHaveCount(followedMatches.length);
  await expect(getMatchRow(page, "Qualification 21")).toHaveCSS("border-top-width", "1px");
});

test("acceptance 3: a call that the server finds by polling reads Now queuing within 15 s", async ({
  event,
  openApp,
  page
}) => {
  await openApp();
  const row = getMatchRow(page, "Qualification 20");
  await expect(row).toContainText("Queuing soon");

  await event.setMatchStatus("Qualification 20", "Now queuing");

  await expect(row).toContainText("Now queuing", { timeout: 15_000 });
});

test("acceptance 3: a call that arrives by webhook reads Now queuing without a poll", async ({
  event,
  openApp,
  page
}) => {
  await openApp();
  const row = getMatchRow(page, "Qualification 20");
  await expect(row).toContainText("Queuing soon");
  await event.startOutage();

  await event.setMatchStatus("Qualification 20", "Now queuing");
  await event.deliverWebhook();

  await expect(row).toContainText("Now queuing", { timeout: 10_000 });
});

test("without a socket, the app's next poll brings a call", async ({ event, network, openApp, page }) => {
  await page.clock.install();
  await network.refuseSockets();
  await openApp();
  const row = getMatchRow(page, "Qualification 20");
  await expect(row).toContainText("Queuing soon");

  await event.setMatchStatus("Qualification 20", "Now queuing");
  await event.deliverWebhook();
  await page.clock.fastForward(APP_POLL_INTERVAL_MS);

  await expect(row).toContainText("Now queuing");
});

test("acceptance 4: after a relaunch in airplane mode, the saved schedule shows with the offline bar", async ({
  network,
  openApp,
  page
}) => {
  await openApp();
  await expect(getMatchRow(page, "Qualification 17")).toBeVisible();

  await network.enableAirplaneMode();
  await page.reload();

  await expect(getMatchRow(page, "Qualification 17")).toContainText("On field");
  await expect(page.getByText(OFFLINE_BAR)).toBeVisible();
});

test("a call made during airplane mode shows once the network returns", async ({
  event,
  network,
  openApp,
  page
}) => {
  await openApp();
  await expect(getMatchRow(page, "Qualification 20")).toContainText("Queuing soon");
  await network.enableAirplaneMode();
  await page.reload();
  await expect(page.getByText(OFFLINE_BAR)).toBeVisible();

  await event.setMatchStatus("Qualification 20", "Now queuing");
  await event.deliverWebhook();
  await network.restore();

  await expect(getMatchRow(page, "Qualification 20")).toContainText("Now queuing");
  await expect(page.getByText(OFFLINE_BAR)).toBeHidden();
});

test("a new announcement raises the unread count", async ({ event, openApp, page }) => {
  await event.update({ announcements: [], partsRequests: [] });
  await openApp();
  await expect(getMatchRow(page, "Qualification 17")).toBeVisible();

  await event.update({
    announcements: [{ id: "meeting", announcement: "Drivers meet at the field.", postedTime: Date.now() }]
  });
  await event.deliverWebhook();

  await expect(page.getByRole("button", { name: "Announcements, 1 unread" })).toBeVisible();
});

test("an undecided playoff match keeps its row, without teams or times", async ({ event, openApp, page }) => {
  await event.update(buildEvent({ currentMatch: "Qualification 60" }));

  await openApp();

  await expect(getMatchRow(page, "Playoff 1")).toContainText("Teams TBD");
  await expect(getMatchRow(page, "Playoff 1")).toContainText("Time TBD");
});

test("a playoff match lists all four teams of each alliance", async ({ event, openApp, page }) => {
  await event.update(buildEvent({ currentMatch: "Playoff 3" }));
  const { redTeams = [], blueTeams = [] } = event.getMatch("Playoff 3");

  await openApp();

  expect([redTeams.length, blueTeams.length]).toEqual([4, 4]);
  await expect(getMatchRow(page, "Playoff 3")).toContainText(`R${redTeams.join("")}B${blueTeams.join("")}`);
});

test("acceptance 12: in airplane mode from the first launch, a demo match advances through the statuses", async ({
  network,
  page
}) => {
  await page.clock.install();
  await network.enableAirplaneMode();
  await page.goto("/");

  await page.getByRole("button", { name: "Demo event" }).click();

  const row = getMatchRow(page, "Qualification 10");
  await expect(row).toContainText("Queuing soon");
  for (const status of ["Now queuing", "On deck", "On field"]) {
    await expect(async () => {
      await page.clock.fastForward(DEMO_STEP_MS);
      expect(await row.textContent()).toContain(status);
    }).toPass({ intervals: [200], timeout: 30_000 });
  }
  await expect(page.getByText(OFFLINE_BAR)).toBeHidden();
});

for (const locale of ["en-US", "de-DE"]) {
  test.describe(locale, () => {
    test.use({ locale, viewport: { width: 360, height: 740 } });

    test("three five-digit teams fit one line at 360 pt, without separators", async ({
      event,
      openApp,
      page
    }) => {
      await event.updateMatch("Qualification 18", { redTeams: ["10978", "10556", "11302"] });
      await openApp();

      const row = getMatchRow(page, "Qualification 18");
      const firstTeam = await row.getByText("10978", { exact: true }).boundingBox();
      const lastTeam = await row.getByText("11302", { exact: true }).boundingBox();

      expect(lastTeam?.y).toBe(firstTeam?.y);
      await expect(row.getByText("11302", { exact: true })).toBeInViewport({ ratio: 1 });
    });
  });
}
