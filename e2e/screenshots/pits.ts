import { expect, test } from "../support";

const PIT_TAB = { path: "/pits", followedTeams: [1234, 10978, 87] };

test("pit map, search and list", async ({ captureScreenshots, openApp, page }) => {
  const searchField = page.getByRole("searchbox", { name: "Find a team or pit" });
  await openApp(PIT_TAB);
  await expect(page.getByTestId("pit-1234")).toBeVisible();
  await captureScreenshots("pits-map");

  await searchField.fill("1234");
  await expect(page.getByTestId("team-panel")).toBeVisible();
  await captureScreenshots("pits-selected");

  await searchField.fill("10");
  await captureScreenshots("pits-search");

  await searchField.fill("99999");
  await captureScreenshots("pits-search-empty");

  await searchField.fill("");
  await page.getByRole("radio", { name: "List" }).click();
  await captureScreenshots("pits-list");
});

test("pit map offline", async ({ captureScreenshots, network, openApp, page }) => {
  await openApp({ ...PIT_TAB, path: "/pits?team=11302" });
  await expect(page.getByTestId("selection-pin")).toBeVisible();
  await network.enableAirplaneMode();
  await expect(page.getByText(/^Offline/)).toBeVisible();
  await captureScreenshots("pits-offline");
});

test("no pit map", async ({ captureScreenshots, event, openApp, page }) => {
  await event.update({ map: null });
  await openApp(PIT_TAB);
  await expect(page.getByText("This event has no pit map yet")).toBeVisible();
  await page.getByRole("button", { name: /^Team 87,/ }).click();
  await captureScreenshots("pits-no-map");
});

test("no pit map and no teams", async ({ captureScreenshots, event, openApp, page }) => {
  await event.update({ matches: [], teams: [], map: null, pits: null, inspection: null });
  await openApp(PIT_TAB);
  await expect(page.getByText("This event has no pit map yet")).toBeVisible();
  await captureScreenshots("pits-empty");
});

test("pit map loading", async ({ captureScreenshots, network, openApp, page }) => {
  await network.stallApiRequests();
  await openApp(PIT_TAB);
  await expect(page.getByRole("progressbar", { name: "Loading the pit map" })).toBeVisible();
  await captureScreenshots("pits-loading");
});

test("pit map error", async ({ captureScreenshots, network, openApp, page }) => {
  await network.failApiRequests();
  await openApp(PIT_TAB);
  await expect(page.getByRole("button", { name: "Retry" })).toBeVisible();
  await captureScreenshots("pits-error");
});
