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
