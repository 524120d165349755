import { TEST_PASSWORD } from "../../dev/secrets"
import { expect, test } from "../support/browser"
import { leakedWords } from "../support/leaks"

const DAY_MS = 86_400_000
const mark = (daysKept = 0) => ({
  deletedAt: new Date(Date.parse("2027-03-10T08:00") - daysKept * DAY_MS).toISOString(),
  daysKept,
  countedOn: "2027-03-10",
})

/** Puts sample notes and documents in Trash, by name, for that many days. */
async function trashSamples(app, daysByName) {
  await app.loadSample()
  const trashed = async collection =>
    (await app.stored(collection)).flatMap(record => {
      const days = daysByName[record.title ?? record.name]
      return days === undefined ? [] : { ...record, trash: mark(days) }
    })
  await app.seed({ notes: await trashed("notes"), vaultDocs: await trashed("vaultDocs") })
  await app.tap("Vault")
  await app.tap("Trash")
}

test("a document comes back from Trash with its password and reminder", async ({ app, page }) => {
  const hasReminder = async () =>
    (await app.stored("reminders")).some(({ title }) => title.startsWith("Passport scan.pdf"))
  await app.loadSample()
  await app.tap("Vault")
  await app.button("Options for Passport scan.pdf").evaluate(key => [key.click(), key.click()])
  await expect(page.getByText("Rename")).toHaveCount(1)
  await app.tap("Delete")
  await page.getByLabel("Password", { exact: true }).fill(TEST_PASSWORD)
  await page.keyboard.press("Enter")
  await expect(app.text(/^3 documents/)).toBeVisible()
  expect(await hasReminder()).toBe(false)

  await app.tap("Trash")
  await app.tap(/^Passport scan.pdf.*30 days left.*Locked/)
  await app.tap("Delete forever")
  await expect(app.button("Delete without the password")).toBeVisible()
  await page.keyboard.press("Escape")
  await app.tap("Restore Passport scan.pdf")
  await app.tap("Allow")
  await expect(app.heading("Trash is empty")).toBeVisible()
  await app.tap("Back")
  await expect(app.button(/^Passport scan.pdf.*Has a password/)).toBeVisible()
  expect(await hasReminder()).toBe(true)
})

test("a locked note stays shut in Trash, and goes only with the PIN", async ({ app }) => {
  await trashSamples(app, { "Door codes": 0 })
  await app.tap(/^Door codes.*Locked/)
  await expect(app.heading("Door codes")).toBeVisible()
  await expect(app.text("7391")).toBeHidden()
  await app.tap("Delete forever")
  await app.tap("Delete")
  await app.enterPin()
  await expect(app.heading("Trash is empty")).toBeVisible()
})

test("a locked note that is back from Trash is still shut", async ({ app, page }) => {
  await trashSamples(app, { "Door codes": 0 })
  await app.tap("Restore Door codes")
  await expect(app.heading("Trash is empty")).toBeVisible()
  await app.restart()
  await app.openFromMenu("Notes")
  await app.tap(/^Door codes.*Locked/)
  await expect(app.heading("This note is locked")).toBeVisible()
  expect(
    leakedWords((await page.content()) + (await app.run("dump")), ["Building entrance"])
  ).toEqual([])
})

test("emptying Trash takes a typed word if anything is locked, and removes files and links", async ({
  app,
}) => {
  await trashSamples(app, { "Door codes": 0, "Flat measurements": 1, "Electricity bill.pdf": 2 })
  await app.tap("Empty Trash")
  await app.field("Type DELETE to confirm").fill("DELETE")
  await app.tap("Delete")
  await expect(app.heading("Trash is empty")).toBeVisible()
  await expect.poll(() => app.run("listFiles")).toHaveLength(3)
  expect(await app.stored("attachments")).toEqual([])
})

test("a clock that jumps deletes nothing, and the day after the thirtieth does", async ({
  app,
}) => {
  await trashSamples(app, { "Electricity bill.pdf": 29, "Lemon rice": 0 })
  await app.run("leaveFor", 365 * DAY_MS)
  await expect(app.button(/^Lemon rice.*23 days left/)).toBeVisible({ timeout: 15_000 })
  await expect(app.button(/^Electricity bill.pdf.*1 day left/)).toBeVisible()
  await app.run("leaveFor", -365 * DAY_MS)
  await expect(app.button(/^Lemon rice.*30 days left/)).toBeVisible({ timeout: 15_000 })

  const kept = async () => (await app.stored("notes")).flatMap(note => note.trash?.daysKept ?? [])
  for (const days of [1, 2]) {
    expect(await app.run("listFiles")).toHaveLength(4)
    await app.run("setClock", `2027-03-1${days}T10:00`)
    await app.restart()
    await expect.poll(kept, { timeout: 15_000 }).toEqual([days])
  }
  await expect.poll(() => app.run("listFiles"), { timeout: 15_000 }).toHaveLength(3)
})
