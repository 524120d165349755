// Takes the README's pictures from the sample data, into docs/screenshots/.
// Run with `npm run build:web && npx tsx scripts/screenshots.ts`.
import { spawn } from "node:child_process"

import { chromium, expect, type Page } from "@playwright/test"

import { chromiumLaunchOptions } from "./chromium"

const PORT = process.env.E2E_PORT ?? "4174"
const NOW = "2027-03-24T09:41"
// A rounded outline, or a white screen would have no edge on a white page.
const FRAME = `
  html, body { background: none !important }
  .workbench { clip-path: inset(0 round 24px) }
  body::after { content: ""; position: fixed; inset: 0; border: 2px solid #8885; border-radius: 24px }`

interface Shot {
  name: string
  colorScheme: "light" | "dark"
  /** The buttons that lead there from Home. */
  way: string[]
  /** Text that shows once it is drawn. */
  sign: string
}

const SHOTS: Shot[] = [
  { name: "home", colorScheme: "light", way: [], sign: "Call the dentist" },
  { name: "notes", colorScheme: "dark", way: ["Notes"], sign: "Door codes" },
  { name: "finance", colorScheme: "light", way: ["Finance"], sign: "Coffee" },
  { name: "analysis", colorScheme: "dark", way: ["Finance", "Analysis"], sign: "Spent so far" },
  { name: "reminders", colorScheme: "light", way: ["Reminders"], sign: "Upcoming" },
]

async function launch(page: Page): Promise<void> {
  await page.goto(`http://127.0.0.1:${PORT}`)
  await page.locator("body[data-launched]").waitFor()
}

async function loadSample(page: Page): Promise<void> {
  // The server may still be starting.
  await expect(() => launch(page)).toPass({ timeout: 30_000 })
  await page.evaluate(`pocketfold.set("notificationPermission", "granted")`)
  await page.evaluate(`pocketfold.run("setClock", "${NOW}")`)
  await page.evaluate(`pocketfold.run("loadSample")`)
}

async function take(page: Page, { name, colorScheme, way, sign }: Shot): Promise<void> {
  await page.emulateMedia({ colorScheme })
  await launch(page)
  for (const button of way) await page.getByRole("button", { name: button, exact: true }).click()
  await expect(page.getByText(sign).first()).toBeInViewport()
  await page.waitForLoadState("networkidle")
  await page.screenshot({
    path: `docs/screenshots/${name}.png`,
    style: FRAME,
    omitBackground: true,
  })
}

async function takeAll(): Promise<void> {
  const browser = await chromium.launch(chromiumLaunchOptions())
  const server = spawn("sirv", ["dev/dist", "--host", "127.0.0.1", "--port", PORT, "--quiet"])
  try {
    const page = await browser.newPage({
      viewport: { width: 390, height: 844 },
      deviceScaleFactor: 1.5,
      locale: "en-US",
      timezoneId: "UTC",
      reducedMotion: "reduce",
    })
    await loadSample(page)
    for (const shot of SHOTS) await take(page, shot)
  } finally {
    server.kill()
    await browser.close()
  }
}

void takeAll()
