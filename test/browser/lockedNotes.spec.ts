import { OTHER_PINS } from "../../dev/secrets"
import { expect, test } from "../support/browser"
import { leakedWords } from "../support/leaks"

const [WRONG_PIN, NEW_PIN] = OTHER_PINS
const MARKER = "quetzalcoatlus"

test("a locked note opens only with the PIN", { tag: "@check-3" }, async ({ app, page }) => {
  await app.openFromMenu("New note")
  await app.field("Title").fill("Diary")
  await app.field("Note").fill(MARKER)
  await app.tap("Note options")
  await app.tap("Lock")
  await app.choosePin()
  await expect(app.text("Note locked")).toBeVisible()
  await expect(app.field("Note")).toHaveValue(MARKER)

  await app.restart()
  await app.tap("Notes")
  await app.field("Search notes").fill(MARKER)
  await expect(app.heading("No notes match")).toBeVisible()
  await app.field("Search notes").fill("diary")
  await app.tap(/^Diary.*Locked/)
  await app.enterPin(WRONG_PIN)
  await expect(app.text("Wrong PIN")).toBeVisible()
  expect(leakedWords((await page.content()) + (await app.run("dump")), [MARKER])).toEqual([])
  await app.enterPin()
  await expect(app.field("Note")).toHaveValue(MARKER)
  await app.tap("Back")
  await app.tap(/^Diary/)
  await expect(app.heading("This note is locked")).toBeVisible()
})

test("locking an open note takes its preview out of the list beneath", async ({ app, page }) => {
  await app.loadSample()
  await app.openFromMenu("Notes")
  await app.tap(/^Gift ideas/)
  const row = page.locator("button", { hasText: "pour-over kettle" })
  await expect(row).toHaveCount(1)
  await app.tap("Note options")
  await app.tap("Lock")
  await app.enterPin()
  await expect(row).toHaveCount(0)
})

test("a minute away hides an open note and keeps its edit", async ({ app, page }) => {
  await app.loadSample()
  await app.tap("Notes")
  await app.tap(/^Door codes/)
  await app.enterPin()
  await app.field("Note").fill(MARKER)
  expect(await app.run("isScreenPrivate")).toBe(true)
  await app.run("leaveFor", 61_000)
  await expect(app.heading("This note is locked")).toBeVisible()
  await expect.poll(() => app.run("isScreenPrivate")).toBe(false)
  expect(leakedWords((await page.content()) + (await app.run("dump")), [MARKER])).toEqual([])

  await app.run("loseSecureStorage")
  await app.restart()
  await app.tap("Notes")
  await app.tap("Options for Door codes")
  await app.tap("Unlock")
  await app.enterPin()
  await expect(app.text(MARKER)).toBeVisible()
})

test("the editor closes when its locked note is deleted or wiped", async ({ app }) => {
  await app.loadSample()
  await app.tap("Notes")
  await app.tap(/^Door codes/)
  await app.enterPin()
  await app.tap("Note options")
  await app.tap("Delete")
  await expect(app.heading("Delete this note?")).toBeVisible()
  await app.tap("Delete")
  await app.tap("Undo")
  await app.tap(/^Door codes.*Locked/)
  await app.tap("Forgot PIN?")
  await app.field("Type RESET to confirm").fill("reset")
  await app.tap("Reset PIN")
  await expect(app.heading("Choose a new PIN")).toBeVisible()
  await app.tap("Close")
  await expect(app.heading("Notes")).toBeVisible()
  await expect(app.button(/^Door codes/)).toHaveCount(0)
})

test("sharing and deleting take the PIN, and a reset deletes only locked notes", async ({
  app,
}) => {
  await app.loadSample()
  const unlocked = (await app.stored("notes")).filter(note => !note.locked)
  await app.tap("Notes")
  await app.tap("Options for Door codes")
  await app.tap("Share")
  await app.enterPin()
  await expect(app.systemCard("Share sheet")).toContainText("Building entrance")
  await app.tap("Dismiss")

  await app.tap("Options for Door codes")
  await app.tap("Delete")
  await expect(app.heading("Delete this note?")).toBeVisible()
  await app.tap("Delete")
  await app.tap("Forgot PIN?")
  await expect(app.text(/deletes 1 locked note.*Door codes/s)).toBeVisible()
  await app.field("Type RESET to confirm").fill("RESET")
  await app.tap("Reset PIN")
  await app.choosePin(NEW_PIN)
  await expect(app.text("New PIN set")).toBeVisible()
  expect(await app.stored("notes")).toEqual(unlocked)
})

test("a locked note offers no task, and a minute away closes its line and undo", async ({
  app,
  page,
}) => {
  await app.loadSample()
  await app.openFromMenu("Notes")
  await app.tap(/^Door codes/)
  await app.enterPin()
  await app.field("Note").fill(MARKER)
  await expect(app.button("Make this line a task")).toHaveCount(0)
  await app.tap("Read")
  await app.tap(MARKER)
  await expect(app.button("Edit this line")).toBeVisible()
  await expect(app.button("Tomorrow")).toHaveCount(0)
  await app.run("leaveFor", 61_000)
  await expect(app.heading("This note is locked")).toBeVisible()
  expect(leakedWords(await page.content(), [MARKER])).toEqual([])
  await app.enterPin()
  await expect(app.button("Undo edit")).toBeDisabled()
})
