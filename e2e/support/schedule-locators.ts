import type { Locator, Page } from "@playwright/test";

/** The schedule row of the match with the source's `label`, such as "Qualification 20". */
export function getMatchRow(page: Page, label: string): Locator {
  return page.getByRole("button", { name: new RegExp(`^${label},`) });
}
