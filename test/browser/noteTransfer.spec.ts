import { newNote } from "@/lib/notes/actions"

import { expect, test } from "../support/browser"
import { TAKEOUT, zipOf } from "../support/noteFiles"

const takeout = { name: "takeout.zip", mimeType: "application/zip", buffer: zipOf(TAKEOUT) }

async function openTransfer(app) {
  await app.openFromMenu("Notes")
  await app.tap("More")
  await app.page.getByRole("dialog").getByRole("button", { name: "Import and export" }).click()
}

test("a Takeout zip is imported once, with its skipped file named", async ({ app }) => {
  await openTransfer(app)
  await app.pick("Choose files", takeout)
  await expect(app.heading("3 notes added")).toBeVisible()
  await expect(app.text("1 attachment in the vault")).toBeVisible()
  await app.tap("1 file not imported")
  await expect(app.text("Broken.json")).toBeVisible()
  await expect(app.text("The JSON is damaged")).toBeVisible()
  await app.tap("Close")

  await app.pick("Choose more files", takeout)
  await expect(app.button("3 notes already here")).toBeVisible()
  expect(await app.run("listFiles")).toHaveLength(1)
  await app.tap("Back")
  await expect(app.text("Packing")).toBeVisible()
  await expect(app.text("Draft")).toBeHidden()
})

test("an import is undone whole, and a damaged zip adds nothing", async ({ app }) => {
  await openTransfer(app)
  await app.pick("Choose files", takeout)
  await app.tap("Undo")
  await expect(app.button("Save to device")).toBeDisabled()

  await app.pick("Choose files", { ...takeout, buffer: takeout.buffer.subarray(0, 900) })
  await expect(app.text("“takeout.zip” is damaged")).toBeVisible()
  for (const collection of ["notes", "folders", "vaultDocs", "attachments"])
    expect(await app.stored(collection)).toEqual([])
  await expect.poll(() => app.run("listFiles")).toEqual([])
})

test("an export leaves out locked notes, and adds nothing when imported", async ({ app, page }) => {
  const notes = [{ title: "Soup" }, { body: "Call Ana" }, { body: "c2VhbGVk", locked: true }]
  await app.seed({ notes: notes.map(note => newNote(new Date("2027-03-01"), note)) })
  await openTransfer(app)
  await expect(app.text("1 locked note is left out")).toBeVisible()
  const [download] = await Promise.all([page.waitForEvent("download"), app.tap("Save to device")])
  expect(download.suggestedFilename()).toBe("Pocketfold notes 2027-03-10.zip")

  const saved = test.info().outputPath(download.suggestedFilename())
  await download.saveAs(saved)
  await app.pick("Choose files", saved)
  await expect(app.button("2 notes already here")).toBeVisible()
  expect(await app.stored("notes")).toHaveLength(3)
})
