import path from "node:path";

import type { Page } from "@playwright/test";

import { ROOT_DIRECTORY } from "../../scripts/paths";

const OUTPUT_DIRECTORY = path.join(ROOT_DIRECTORY, "screenshots");

const SMALL_PHONE = { width: 360, height: 740 };
const PHONE = { width: 390, height: 844 };
const VIEWPORTS = [SMALL_PHONE, PHONE, { width: 844, height: 390 }, { width: 1180, height: 820 }];

// React Native's onLayout reaches the next render a few frames after a resize, and lists measure twice.
const SETTLE_FRAME_COUNT = 12;

interface Variant {
  name: string;
  viewport: { width: number; height: number };
  colorScheme: "dark" | "light";
  style?: string;
}

const STANDARD_VARIANTS: Variant[] = VIEWPORTS.flatMap((viewport) =>
  (["dark", "light"] as const).map((colorScheme) => ({
    name: `${viewport.width}x${viewport.height}-${colorScheme}`,
    viewport,
    colorScheme
  }))
);

const ACCESSIBILITY_VARIANTS: Variant[] = [
  {
    name: "large-text",
    viewport: PHONE,
    colorScheme: "dark",
    style: "* { text-size-adjust: 200% !important }"
  },
  { name: "grayscale", viewport: PHONE, colorScheme: "dark", style: "html { filter: grayscale(1) }" }
];

function selectVariants(pattern = process.env.SCREENSHOT_VARIANTS): Variant[] {
  if (!pattern) return STANDARD_VARIANTS;
  const variants = [...STANDARD_VARIANTS, ...ACCESSIBILITY_VARIANTS].filter(({ name }) =>
    new RegExp(pattern).test(name)
  );
  if (variants.length === 0) throw new Error(`SCREENSHOT_VARIANTS "${pattern}" matches no variant.`);
  return variants;
}

async function waitForLayout(page: Page): Promise<void> {
  await page.evaluate(async (frameCount) => {
    await document.fonts.ready;
    for (let frameIndex = 0; frameIndex < frameCount; frameIndex += 1) {
      await new Promise(requestAnimationFrame);
    }
  }, SETTLE_FRAME_COUNT);
}

/** Saves the page's current state as `screenshots/<name>/<variant>.png`, then restores the page. */
export async function captureVariants(page: Page, name: string): Promise<void> {
  const originalViewport = page.viewportSize() ?? PHONE;
  for (const variant of selectVariants()) {
    await page.setViewportSize(variant.viewport);
    await page.emulateMedia({ colorScheme: variant.colorScheme });
    const styleTag = variant.style ? await page.addStyleTag({ content: variant.style }) : null;
    await waitForLayout(page);
    await page.screenshot({ path: path.join(OUTPUT_DIRECTORY, name, `${variant.name}.png`) });
    await styleTag?.evaluate((element) => element.parentNode?.removeChild(element));
  }
  await page.setViewportSize(originalViewport);
  await page.emulateMedia({ colorScheme: "dark" });
  await waitForLayout(page);
}
