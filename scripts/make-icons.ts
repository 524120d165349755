// Draws the app icon and splash image into assets/. Run with `npx tsx scripts/make-icons.ts`.
import { chromium } from "@playwright/test"

import { chromiumLaunchOptions } from "./chromium"

const BLUE = "#2f62dd"
const POCKET = "M24 47h52v14c0 11-12 17-26 21-14-4-26-10-26-21z"

// A sheet with a folded corner, tucked into a stitched pocket.
const mark = `
  <path d="M36 19h21l12 12v24H31V24a5 5 0 0 1 5-5z" fill="#ffd479"/>
  <path d="M57 19l12 12h-9a3 3 0 0 1-3-3z" fill="#ee9b2e"/>
  <path d="M38 33h12M38 39h20" stroke="#ee9b2e" stroke-width="2.4" stroke-linecap="round"/>
  <path d="${POCKET}" fill="#fff" stroke="#fff" stroke-width="4" stroke-linejoin="round"/>
  <path d="M29 52v9c0 8 10 12.500 21 16 11-3.500 21-8 21-16v-9" fill="none" stroke="${BLUE}"
    stroke-width="1.600" stroke-dasharray="3 3.200" stroke-linecap="round"/>`
const silhouette = `<path d="M36 19h19v14h14v10H31V24a5 5 0 0 1 5-5zM58 20l10 10H58z${POCKET}" fill="#fff"/>`
const inSafeZone = (shape: string): string =>
  `<g transform="translate(15 15) scale(.7)">${shape}</g>`

const images: Record<string, string> = {
  icon: `<rect width="100" height="100" fill="${BLUE}"/>${mark}`,
  "icon-foreground": inSafeZone(mark),
  "icon-monochrome": inSafeZone(silhouette),
  "icon-notification": silhouette,
  splash: `<rect width="100" height="100" rx="24" fill="${BLUE}"/>${mark}`,
}

async function drawAll(): Promise<void> {
  const browser = await chromium.launch(chromiumLaunchOptions())
  const page = await browser.newPage({ viewport: { width: 1024, height: 1024 } })
  for (const [name, shapes] of Object.entries(images)) {
    await page.setContent(
      `<body style="margin:0"><svg viewBox="0 0 100 100" style="display:block">${shapes}</svg>`
    )
    await page.screenshot({ path: `assets/${name}.png`, omitBackground: true })
  }
  await browser.close()
}

void drawAll()
