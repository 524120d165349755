import { test as base, expect, type FileChooser, type Page } from "@playwright/test"

import type { Seed } from "../../dev/dataCommands"
import { TEST_PIN } from "../../dev/secrets"
import { undeclaredFields } from "./storedFields"

/** The app in a page: what a person can see and press, and the control panel's knobs. */
export class App {
  constructor(readonly page: Page) {}

  button = (name: string | RegExp) => this.page.getByRole("button", { name, exact: true })
  field = (name: string | RegExp) => this.page.getByRole("textbox", { name, exact: true })
  choice = (name: string | RegExp) => this.page.getByRole("radio", { name, exact: true })
  checkbox = (name: string | RegExp) => this.page.getByRole("checkbox", { name, exact: true })
  toggle = (name: string | RegExp) => this.page.getByRole("switch", { name })
  heading = (name: string | RegExp) => this.page.getByRole("heading", { name, exact: true })
  /** What the phone would draw: a share sheet, a viewer, a notification. */
  systemCard = (name: string | RegExp) => this.page.getByRole("region", { name })
  /** Text on the screen in front, not on those beneath it. */
  text = (text: string | RegExp) => this.page.getByText(text).and(this.inFront())
  part = (testId: string) => this.page.getByTestId(testId).and(this.inFront())

  tap = (name: string | RegExp) => this.button(name).click()
  openTab = (name: string) => this.page.getByRole("tab", { name }).click()

  async openFromMenu(name: string) {
    await this.tap("Menu")
    await this.page
      .getByRole("navigation", { name: "Menu" })
      .getByRole("button", { name, exact: true })
      .click()
  }

  async enterPin(pin = TEST_PIN) {
    await this.page.getByRole("img", { name: "0 digits entered" }).waitFor()
    for (const digit of pin) await this.tap(digit)
  }

  /** Enters a new PIN, twice. */
  async choosePin(pin = TEST_PIN) {
    for (const typed of [pin, pin]) {
      await this.enterPin(typed)
      await this.tap("Continue")
    }
  }

  /** Presses a button that opens a picker, and picks the files. */
  async pick(button: string | RegExp, files: Parameters<FileChooser["setFiles"]>[0]) {
    const [picker] = await Promise.all([this.page.waitForEvent("filechooser"), this.tap(button)])
    await picker.setFiles(files)
  }

  /** Sets a knob of the control panel. */
  set = (knob: string, value: string | boolean) =>
    this.page.evaluate(([id, to]) => window.pocketfold.set(id, to), [knob, value])

  /** Runs a command of the control panel. */
  run = (command: string, ...input: unknown[]) =>
    this.page.evaluate(([id, values]) => window.pocketfold.run(id, ...values), [command, input])

  async restart() {
    await this.page.goto("/")
    await this.page.locator("body[data-launched]").waitFor({ timeout: 60_000 })
  }

  /** Adds records and settings, then restarts. */
  async seed(records: Seed) {
    await this.run("seed", records)
    await this.restart()
  }

  async loadSample() {
    await this.run("loadSample")
    await this.restart()
  }

  /** A collection as storage holds it. */
  async stored(collection: string) {
    const dump: Record<string, string> = await this.run("dumpStorage")
    return JSON.parse(dump["head/1"]).pages[collection].flatMap(key => JSON.parse(dump[key]))
  }

  private inFront() {
    return this.page.locator(':not([aria-hidden="true"] *)').filter({ visible: true })
  }
}

/**
 * Each test gets a fresh install whose clock starts at `startsAt`. It fails on any console error it
 * didn't list in `expectedError`, on any request to another origin, and on a stored field that no
 * schema declares.
 */
export const test = base.extend<{ app: App; startsAt: string; expectedError: RegExp | null }>({
  startsAt: ["2027-03-10T10:00", { option: true }],
  expectedError: [null, { option: true }],
  app: [
    async ({ page, context, baseURL, startsAt, expectedError }, provide) => {
      const faults: string[] = []
      const report = (text: string) => expectedError?.test(text) || faults.push(text)
      context.on("console", message => message.type() === "error" && report(message.text()))
      context.on("weberror", failure => report(String(failure.error())))
      await context.route(
        url => url.origin !== baseURL,
        route => {
          faults.push(`A request left the app: ${route.request().url()}`)
          return route.abort()
        }
      )
      await page.addInitScript(wallClock => {
        const key = "pocketfold-clock-offset"
        if (window !== top || localStorage.getItem(key) !== null) return
        localStorage.setItem(key, String(new Date(wallClock).getTime() - Date.now()))
      }, startsAt)

      const app = new App(page)
      await app.restart()
      await provide(app)
      expect(faults).toEqual([])
      // A test may end with its page closed or reloading.
      expect(undeclaredFields(await app.run("dumpStorage").catch(() => ({})))).toEqual([])
    },
    { auto: true },
  ],
})

export { expect }
