// Draws the PNGs in assets/ from the SVGs in assets/source/.
import { readFileSync } from "node:fs";
import { chromium } from "@playwright/test";

import { chromiumPath } from "./chromium";

interface Picture {
  name: string;
  source: string;
  width: number;
  height?: number;
  /** The share of the width that the drawing takes. */
  scale: number;
  css?: string;
}

const BLUE = "background: linear-gradient(160deg, #3B82F6, #2563EB 45%, #1D4ED8)";

const PICTURES: Picture[] = [
  { name: "icon", source: "mark", width: 1024, scale: 0.7, css: BLUE },
  { name: "favicon", source: "mark", width: 96, scale: 0.8, css: `${BLUE}; border-radius: 22%` },
  // Android may crop an adaptive icon to a circle of 61% of its width.
  { name: "adaptive-icon", source: "mark", width: 1024, scale: 0.48 },
  { name: "monochrome-icon", source: "silhouette", width: 1024, scale: 0.48 },
  { name: "splash-icon", source: "mark", width: 512, scale: 1 },
  { name: "notification-icon", source: "silhouette", width: 96, scale: 1 },
  { name: "widget-preview", source: "widget-preview", width: 480, height: 216, scale: 1 },
];

async function main() {
  const browser = await chromium.launch({ executablePath: chromiumPath() });
  for (const { name, source, width, height = width, scale, css = "" } of PICTURES) {
    const page = await browser.newPage({ viewport: { width, height } });
    await page.setContent(`
      <style>
        div { position: fixed; inset: 0; display: grid; place-items: center; ${css} }
        svg { width: ${scale * width}px }
      </style>
      <div>${readFileSync(`assets/source/${source}.svg`, "utf8")}</div>`);
    await page.screenshot({ path: `assets/${name}.png`, omitBackground: true });
  }
  await browser.close();
}

void main();
