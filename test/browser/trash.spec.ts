import { TEST_PASSWORD } from "../../dev/secrets"
import { expect, test } from "../support/browser"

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
  await app.tap("Options for Passport scan.pdf")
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

test("a clock that jumps deletes nothing, and the thirtieth day does", async ({ app }) => {
  await trashSamples(app, { "Electricity bill.pdf": 29, "Lemon rice": 0 })
  await app.run("leaveFor", 365 * DAY_MS)
  await expect(app.button(/^Lemon rice.*29 days left/)).toBeVisible({ timeout: 15_000 })
  await expect(app.button(/^Electricity bill.pdf.*1 day left/)).toBeVisible()
  await app.run("leaveFor", -365 * DAY_MS)
  await expect(app.button(/^Lemon rice.*30 days left/)).toBeVisible({ timeout: 15_000 })

  await app.run("setClock", "2027-03-11T10:00")
  await app.restart()
  await expect.poll(() => app.run("listFiles"), { timeout: 15_000 }).toHaveLength(3)
  expect((await app.stored("notes")).filter(note => note.trash)).toMatchObject([
    { title: "Lemon rice", trash: { daysKept: 1 } },
  ])
})
