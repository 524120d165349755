import { newNote } from "@/lib/notes/actions"

import { expect, test } from "../support/browser"

const note = newNote(new Date(), { title: "Kept" })

test("a failed read at launch explains itself and changes nothing", async ({ app }) => {
  await app.seed({ notes: [note] })
  await app.set("failReads", true)
  await app.restart()
  await expect(app.heading("Your data didn’t open")).toBeVisible()
  await app.set("failReads", false)
  await app.tap("Retry")
  await app.tap("Notes")
  await expect(app.text("Kept")).toBeVisible()
})

test("a damaged page is reported and left as it is", async ({ app }) => {
  await app.seed({ notes: [note] })
  const key = Object.keys(await app.run("dumpStorage")).find(each => each.startsWith("page/notes/"))
  await app.run("writeStorage", { [key]: "not JSON" })
  await app.restart()
  await expect(app.text("Part of your notes is damaged")).toBeVisible()
  await app.openFromMenu("New note")
  await app.field("Note").fill("Another")
  await expect(app.text("Saved")).toBeVisible()
  expect((await app.run("dumpStorage"))[key]).toBe("not JSON")
})

test.describe("with more than launch reads at once", () => {
  // Runs in the page: reads of notes wait for `finishReading`.
  function holdNotesBack() {
    const released = new Promise(resolve => (window.finishReading = resolve))
    const { get } = IDBObjectStore.prototype
    IDBObjectStore.prototype.get = function (key) {
      const request = get.call(this, key)
      if (!String(key).startsWith("page/notes/")) return request
      const listen = request.addEventListener.bind(request)
      request.addEventListener = (type, listener) => listen(type, () => released.then(listener))
      return request
    }
  }
  const finishReading = page => page.evaluate(() => window.finishReading())

  test.beforeEach(async ({ app, page }) => {
    const long = () =>
      newNote(new Date("2020-01-01"), { title: "Long", body: "word ".repeat(8000) })
    await app.run("loadSample")
    await app.seed({ notes: [note, ...Array.from({ length: 20 }, long)] })
    const balance = await app.button(/March.* balance/).textContent()
    await page.addInitScript(holdNotesBack)
    await app.restart()
    await expect(app.button(/March.* balance/)).toHaveText(balance)
  })

  test("Home shows first, and a tick and another screen wait for the rest", async ({
    app,
    page,
  }) => {
    await app.checkbox("Call the dentist").click()
    await app.tap("Notes")
    await expect(page.getByRole("progressbar", { name: "Opening" })).toBeVisible()
    await finishReading(page)
    await expect(app.text("Task done")).toBeVisible()
    await app.field(/Search/).fill("kept")
    await expect(app.button(/^Kept/)).toBeVisible()
  })

  test("quick add takes text at once, and reads it with the whole ledger", async ({
    app,
    page,
  }) => {
    await app.field("Quick add").fill("tea 2.50")
    await finishReading(page)
    await expect(app.part("quick-add")).toContainText("$2.50")
    await expect(app.field("Quick add")).toBeFocused()
  })

  test("a sheet that needs the rest waits for it", async ({ app, page }) => {
    await app
      .button(/Mark paid/)
      .first()
      .click()
    await finishReading(page)
    await app.tap("Paid")
    await expect(app.text("Marked paid")).toBeVisible()
    await app.tap("Notes")
    await expect(app.field(/Search/)).toBeVisible()
  })

  test("the menu waits to count the notes", async ({ app, page }) => {
    await app.tap("Menu")
    await finishReading(page)
    await app
      .button(/, [1-9] notes?$/)
      .first()
      .click()
    await expect(app.field(/Search/)).toBeVisible()
  })

  test("a read that fails after Home has shown is explained", async ({ app, page }) => {
    await app.set("failReads", true)
    await finishReading(page)
    await expect(app.heading("Your data didn’t open")).toBeVisible()
    await app.set("failReads", false)
    await app.tap("Retry")
    await expect(app.field("Quick add")).toBeVisible()
  })
})

test.describe("a screen that crashes", () => {
  test.use({ expectedError: /TypeError/ })

  test("offers a way back and records the error", async ({ app }) => {
    await app.seed({ notes: [{ ...note, title: 7 }] })
    await app.tap("Notes")
    await app.tap("Go back")
    await expect(app.button("Expense")).toBeVisible()
    expect((await app.run("readTelemetry")).errors).toEqual([expect.stringContaining("TypeError")])
  })
})

test("in a wide window the panel loads sample data beside the phone", async ({ app, page }) => {
  await page.setViewportSize({ width: 1400, height: 900 })
  await app.tap("Load sample data")
  await expect(app.checkbox("Call the dentist")).toBeVisible({ timeout: 30_000 })
  await page.getByLabel("Full width").check()
  await expect(page.getByRole("navigation", { name: "Menu" })).toBeVisible()
})
