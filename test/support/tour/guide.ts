import { expect, type App } from "../browser"

type Name = string | RegExp

/** One stretch of the tour. It starts on Home. */
export interface Leg {
  name: string
  /** The routes that it passes through. */
  routes: string[]
  /** It starts from a fresh install, not from the sample data. */
  isFresh?: boolean
  walk(guide: Guide, app: App): Promise<void>
}

/** Leads the way through the app at any width, and calls `look` at each stop. */
export class Guide {
  constructor(
    private readonly app: App,
    readonly look: (stop: string) => Promise<void>
  ) {}

  private sheets = () => this.app.page.locator('[role="dialog"]')

  /** Presses each button in turn. Of several with one name, a sheet's is taken, or else the first. */
  async tap(...names: Name[]) {
    for (const name of names) {
      await this.letSheetsLeave()
      await this.app.button(name).first().waitFor()
      const inSheet = this.sheets().getByRole("button", { name, exact: true })
      await ((await inSheet.count()) > 0 ? inSheet : this.app.button(name)).first().click()
    }
  }

  /** Opens an item of the drawer, which a wide window keeps open. */
  async open(name: string) {
    const menu = this.app.page.getByRole("navigation", { name: "Menu" })
    await menu.or(this.app.button("Menu")).first().waitFor()
    if (await this.app.button("Menu").isVisible()) await this.app.tap("Menu")
    await menu.getByRole("button", { name, exact: true }).click()
  }

  async fill(fields: Record<string, string>) {
    for (const [label, text] of Object.entries(fields)) await this.app.field(label).fill(text)
  }

  /** Stops at the screen that the buttons lead to. */
  async screen(stop: string, ...way: Name[]) {
    await this.tap(...way)
    await expect(this.sheets()).toHaveCount(0)
    await this.look(stop)
  }

  /** Stops at the sheet that the buttons lead to, and leaves it open. */
  async sheet(stop: string, ...way: Name[]) {
    await this.tap(...way)
    await this.letSheetsLeave()
    await expect(this.sheets().last().getByRole("heading").first()).toBeInViewport()
    await this.look(stop)
  }

  /** Stops at a sheet, then closes it. */
  async peek(stop: string, ...way: Name[]) {
    await this.sheet(stop, ...way)
    await this.closeSheet()
  }

  /** A sheet that has been answered takes no touches while it slides away. */
  private letSheetsLeave() {
    return this.app.page.waitForFunction(() =>
      [...document.querySelectorAll('[role="dialog"]')].every(
        sheet => getComputedStyle(sheet).pointerEvents !== "none"
      )
    )
  }

  private async closeSheet() {
    const open = await this.sheets().count()
    await this.app.page.keyboard.press("Escape")
    await expect(this.sheets()).toHaveCount(open - 1)
  }
}

export const fileOf = (name: string, content: string | Buffer) => ({
  name,
  mimeType: "",
  buffer: Buffer.from(content),
})
