import type { Page } from "@playwright/test";

import { expect, test } from "./support";

const MIN_TARGET_SIZE = 44;
const CONTROL_SELECTOR = 'button, input, textarea, [tabindex="0"]';

const SCREENS = [
  { path: "/", readyText: "Queue in" },
  { path: "/match/qualification-20", readyText: "Red alliance" },
  { path: "/announcements", readyText: "Parts request" },
  { path: "/events", readyText: "In progress" },
  { path: "/my-team", readyText: "Teams at this event" },
  { path: "/followed-teams", readyText: "is my team" },
  { path: "/pits?team=1234", readyText: "Pit A2" },
  { path: "/cards", readyText: "Create my card" },
  { path: "/card-editor", readyText: "Save card" },
  { path: "/board", readyText: "Endgame" },
  { path: "/settings", readyText: "Appearance" }
];

function listControls(page: Page) {
  return page
    .locator(CONTROL_SELECTOR)
    .filter({ visible: true })
    .evaluateAll((elements) =>
      elements.map((element) => {
        const { width, height } = element.getBoundingClientRect();
        return {
          label: element.ariaLabel ?? element.textContent,
          hasRole: element.role !== null || element.matches("button, input, textarea"),
          size: Math.round(Math.min(width, height))
        };
      })
    );
}

test.use({ viewport: { width: 360, height: 740 }, reducedMotion: "reduce" });

for (const { path, readyText } of SCREENS) {
  test(`every control of ${path} has a role, a label and a 44 pt target`, async ({ openApp, page }) => {
    await openApp({ path, primaryTeam: 1234 });
    await expect(page.getByText(readyText).filter({ visible: true }).first()).toBeVisible();

    const controls = await listControls(page);

    expect(controls).not.toEqual([]);
    expect(
      controls.filter(({ label, hasRole, size }) => !label || !hasRole || size < MIN_TARGET_SIZE)
    ).toEqual([]);
  });
}

test("under reduced motion, a sheet is at its final position in its first frames", async ({
  openApp,
  page
}) => {
  await openApp({ path: "/followed-teams" });
  await page.getByRole("button", { name: "Add a team" }).click();

  const positions = await page.getByLabel("Team number").evaluate(async (field) => {
    const tops = [];
    for (let frameIndex = 0; frameIndex < 20; frameIndex++) {
      await new Promise(requestAnimationFrame);
      tops.push(field.getBoundingClientRect().top);
    }
    return tops.slice(2);
  });

  expect(new Set(positions).size).toBe(1);
});
