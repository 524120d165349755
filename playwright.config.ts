import { defineConfig } from "@playwright/test"

import { chromiumLaunchOptions } from "./scripts/chromium"

const port = process.env.E2E_PORT ?? "4173"
const baseURL = `http://127.0.0.1:${port}`

export default defineConfig({
  testDir: "test/browser",
  testMatch: "**/*.spec.ts",
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  reporter: "list",
  timeout: 90_000,
  expect: { timeout: 10_000 },
  use: {
    baseURL,
    viewport: { width: 390, height: 844 },
    locale: "en-US",
    timezoneId: "America/New_York",
    actionTimeout: 15_000,
    contextOptions: { reducedMotion: "reduce" },
    launchOptions: chromiumLaunchOptions(),
    screenshot: "only-on-failure",
  },
  webServer: {
    command: `sirv dev/dist --host 127.0.0.1 --port ${port} --etag --quiet`,
    url: baseURL,
  },
})
