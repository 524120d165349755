import which from "which"

const candidates = [
  "chromium",
  "chromium-browser",
  "google-chrome",
  "chrome",
  "/Applications/Google Chrome.app/Contents/MacOS/Google Chrome",
]

/** How tests and scripts start the installed browser, with its own networking off. */
export function chromiumLaunchOptions(): { executablePath: string; args: string[] } {
  const executablePath =
    process.env.CHROMIUM_PATH ??
    candidates.map(name => which.sync(name, { nothrow: true })).find(path => path !== null)
  if (!executablePath) throw new Error("Install Chromium or Chrome, or set CHROMIUM_PATH to it.")
  return {
    executablePath,
    args: [
      "--disable-background-networking",
      "--disable-component-update",
      "--disable-sync",
      "--disable-quic",
      "--no-first-run",
    ],
  }
}
