import type { Page, Response } from "@playwright/test";

import { expect, test } from "./support";
import { configurePhone, GRANTED, readPhone } from "./support/fake-phone";

const getSwitch = (page: Page, title: string) => page.getByRole("switch", { name: new RegExp(`^${title}`) });

async function toggleSwitch(page: Page, title: string, method = "POST"): Promise<Response> {
  const response = page.waitForResponse(
    (candidate) => candidate.url().includes("/devices") && candidate.request().method() === method
  );
  await getSwitch(page, title).click();
  return response;
}

test.beforeEach(async ({ page }) => {
  await configurePhone(page, { permission: GRANTED });
});

test("the server accepts a registration with every token, and then its deletion", async ({
  openApp,
  page
}) => {
  await configurePhone(page, { permission: GRANTED, pushToken: "a1b2c3" });
  await openApp({ path: "/settings", primaryTeam: 1234 });
  const completeRegistration = page.waitForResponse((response) =>
    Boolean(response.request().postData()?.includes('"liveActivityToken":"'))
  );

  await getSwitch(page, "Live display").click();
  expect((await completeRegistration).status()).toBe(200);

  expect((await toggleSwitch(page, "Live display", "DELETE")).status()).toBe(204);
});

test("without push, Settings says so and the open app raises a call once", async ({
  event,
  openApp,
  page
}) => {
  await openApp({ path: "/settings", primaryTeam: 1234 });
  await toggleSwitch(page, "Called to queue");
  await toggleSwitch(page, "On the field");
  await expect(page.getByText(/This server isn't set up to send notifications/)).toBeVisible();

  for (const status of ["Now queuing", "Queuing soon", "On deck", "On field"] as const) {
    await event.setMatchStatus("Qualification 20", status);
    await event.deliverWebhook();
  }

  await expect
    .poll(async () => (await readPhone(page))?.presented?.map(({ title }) => title))
    .toEqual(["1234: time to queue", "1234: on the field"]);
});

test("without push, the open app moves the live display to the next match", async ({
  event,
  openApp,
  page
}) => {
  const getDisplayedMatch = async () => (await readPhone(page))?.lockScreen?.state.content.match?.label;
  await openApp({ path: "/settings", primaryTeam: 1234 });
  await getSwitch(page, "Live display").click();
  await expect.poll(getDisplayedMatch).toBe("Q17");

  await event.setMatchStatus("Qualification 18", "On field");
  await event.deliverWebhook();

  await expect.poll(getDisplayedMatch).toBe("Q18");
});

test("a tap that launches the app opens the match, with the schedule behind it", async ({
  apiUrl,
  event,
  openApp,
  page,
  request
}) => {
  const response = await request.get(`${apiUrl}/events/${event.key}/schedule`);
  const { items } = (await response.json()) as { items: { id: string; label: string }[] };
  const itemId = items.find(({ label }) => label === "Qualification 20")?.id ?? "";
  await configurePhone(page, { launchTarget: { eventKey: event.key, itemId, type: "calledToQueue" } });

  await openApp({ primaryTeam: 1234 });
  await expect(page.getByRole("heading", { name: "Qualification 20" })).toBeVisible();
  await page.getByRole("button", { name: "Back" }).click();

  await expect(page.getByRole("heading", { name: event.name })).toBeVisible();
});
