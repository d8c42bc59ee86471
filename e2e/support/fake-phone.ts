import type { Page } from "@playwright/test";

import type { FakePhone } from "../../apps/mobile/dev/alertStandIns";

export const GRANTED = { status: "granted", hasExactTiming: true } as const;

/** Sets the state of the preview's notification stand-in for every later launch. Call before `openApp`. */
export async function configurePhone(page: Page, phone: Partial<FakePhone>): Promise<void> {
  await page.addInitScript((state) => {
    globalThis.fakePhone = state;
  }, phone);
}

export function readPhone(page: Page): Promise<Partial<FakePhone> | undefined> {
  return page.evaluate(() => globalThis.fakePhone);
}
