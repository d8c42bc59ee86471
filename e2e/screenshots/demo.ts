import { expect, test } from "../support";

const DEVICE_MS_PER_DEMO_MINUTE = 6000;
const STAGES = [
  { name: "start", minute: 0, panelText: "Qualification 10" },
  { name: "lunch", minute: 100, panelText: "Qualification 20" },
  { name: "alliance-selection", minute: 212, panelText: "Playoff 2" },
  { name: "end", minute: 5000, panelText: "No more matches" }
];

for (const { name, minute, panelText } of STAGES) {
  test(`demo: ${name}`, async ({ captureScreenshots, openApp, page }) => {
    const startedAtMs = Date.now();
    await page.clock.setFixedTime(startedAtMs);
    await openApp({ event: null });
    await page.getByRole("button", { name: /Demo event/ }).click();
    await expect(page.getByTestId("queue-panel")).toBeVisible();

    await page.clock.setFixedTime(startedAtMs + minute * DEVICE_MS_PER_DEMO_MINUTE);
    await page.reload();

    await expect(page.getByTestId("queue-panel")).toContainText(panelText);
    await captureScreenshots(`demo-${name}`);
  });
}
