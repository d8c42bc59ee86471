import { defineConfig } from "@playwright/test";

import { getLaunchOptions } from "./e2e/support/chromium";

/** Returns the zone in which it is now between 10:00 and 11:00, so that day headings never vary by run. */
function getMorningTimeZone(): string {
  // The sign of an Etc/GMT zone is inverted: Etc/GMT+5 is five hours behind UTC.
  const hoursBehindUtc = ((new Date().getUTCHours() + 2) % 24) - 12;
  return `Etc/GMT${hoursBehindUtc < 0 ? "" : "+"}${hoursBehindUtc}`;
}

export default defineConfig({
  globalSetup: "./e2e/support/global-setup.ts",
  forbidOnly: Boolean(process.env.CI),
  fullyParallel: true,
  workers: 2,
  reporter: "list",
  timeout: 90_000,
  expect: { timeout: 15_000 },
  use: {
    launchOptions: getLaunchOptions(),
    actionTimeout: 15_000,
    viewport: { width: 390, height: 844 },
    isMobile: true,
    hasTouch: true,
    colorScheme: "dark",
    locale: "en-US",
    timezoneId: getMorningTimeZone(),
    screenshot: "only-on-failure"
  },
  projects: [
    { name: "e2e", testDir: "e2e", testMatch: "*.spec.ts" },
    {
      name: "screenshots",
      testDir: "e2e/screenshots",
      testMatch: "*.ts",
      timeout: 300_000,
      use: { deviceScaleFactor: 1.5, contextOptions: { reducedMotion: "reduce" } }
    }
  ]
});
