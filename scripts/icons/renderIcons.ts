import { chromium } from "@playwright/test";
import path from "node:path";

import {
  CANVAS_SIZE,
  DARK_PALETTE,
  drawBackground,
  drawMark,
  LIGHT_PALETTE,
  type Palette,
} from "./iconArtwork";
import { findChromium } from "../../test/support/findChromium";

const OUTPUT_DIRECTORY = path.join(__dirname, "../../assets");
const WHITE: Palette["mark"] = ["white", "white"];

/** Android shows only the central two thirds of an adaptive icon. */
const ADAPTIVE_SCALE = 0.62;

const IMAGES = [
  { name: "icon", layers: [drawBackground(LIGHT_PALETTE), drawMark(LIGHT_PALETTE.mark, 1)] },
  { name: "icon-dark", layers: [drawBackground(DARK_PALETTE), drawMark(DARK_PALETTE.mark, 1)] },
  { name: "adaptive-background", layers: [drawBackground(LIGHT_PALETTE)], sizePx: 432 },
  { name: "adaptive-foreground", layers: [drawMark(LIGHT_PALETTE.mark, ADAPTIVE_SCALE)], sizePx: 432 },
  { name: "adaptive-monochrome", layers: [drawMark(WHITE, ADAPTIVE_SCALE)], sizePx: 432 },
  { name: "notification-icon", layers: [drawMark(WHITE, 1.38)], sizePx: 96 },
  { name: "splash-light", layers: [drawMark(LIGHT_PALETTE.mark, 1)] },
  { name: "splash-dark", layers: [drawMark(DARK_PALETTE.mark, 1)] },
];

async function renderIcons(): Promise<void> {
  const browser = await chromium.launch({ executablePath: findChromium() });
  try {
    const page = await browser.newPage();
    for (const { name, layers, sizePx = CANVAS_SIZE } of IMAGES) {
      const svg = `<svg viewBox="0 0 ${CANVAS_SIZE} ${CANVAS_SIZE}" display="block">${layers.join("")}</svg>`;
      await page.setViewportSize({ width: sizePx, height: sizePx });
      await page.setContent(`<body style="margin: 0">${svg}</body>`);
      await page.screenshot({ path: path.join(OUTPUT_DIRECTORY, `${name}.png`), omitBackground: true });
    }
  } finally {
    await browser.close();
  }
}

void renderIcons();
