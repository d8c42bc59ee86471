// Renders the app's icons into apps/mobile/assets/images. Run `npx tsx scripts/draw-icons.ts` after a change.
import path from "node:path";

import { chromium } from "@playwright/test";

import { getLaunchOptions } from "../e2e/support/chromium";
import { MOBILE_DIRECTORY } from "./paths";

const SLATE = "#0f172a";
const LIME = "#adff2f";

interface Icon {
  fileName: string;
  sizePx: number;
  /** The width of the chevrons as a fraction of the image's. */
  scale: number;
  color: string;
  background: string;
}

const ICONS: Icon[] = [
  { fileName: "icon.png", sizePx: 1024, scale: 0.58, color: LIME, background: SLATE },
  // Android's launchers mask everything outside a central circle of 61% of the image.
  { fileName: "adaptive-icon.png", sizePx: 1024, scale: 0.38, color: LIME, background: "none" },
  { fileName: "splash-icon.png", sizePx: 1024, scale: 0.7, color: LIME, background: "none" },
  { fileName: "notification-icon.png", sizePx: 96, scale: 0.84, color: "#ffffff", background: "none" }
];

function drawIcon({ scale, color, background }: Icon): string {
  return `
    <svg viewBox="-50 -50 100 100" style="position: fixed; inset: 0; background: ${background}">
      <path d="M-39 -34 L-6 0 L-39 34 M10 -34 L43 0 L10 34" transform="scale(${scale})" fill="none"
        stroke="${color}" stroke-width="18" stroke-linecap="round" stroke-linejoin="round" />
    </svg>`;
}

async function writeIcons(): Promise<void> {
  const browser = await chromium.launch(getLaunchOptions());
  const page = await browser.newPage();
  for (const icon of ICONS) {
    await page.setViewportSize({ width: icon.sizePx, height: icon.sizePx });
    await page.setContent(drawIcon(icon));
    await page.screenshot({
      path: path.join(MOBILE_DIRECTORY, "assets/images", icon.fileName),
      omitBackground: true
    });
  }
  await browser.close();
}

void writeIcons();
