import { TEST_PASSWORD } from "../../dev/secrets"
import { expect, test } from "../support/browser"

test("a task's attachments are saved with it, and open through their gate", async ({
  app,
  page,
}) => {
  await app.loadSample()
  const before = await app.stored("attachments")
  await app.openTab("Tasks")
  await app.tap("New task")
  await app.field("Title").fill("Apply for the visa")
  await app.tap("Due date")
  await app.tap("Today")
  await app.tap("Attach")
  await app.tap(/^Passport scan/)
  await app.tap("Attach")
  await app.pick("Camera", "assets/icon.png")
  await expect(app.button(/^Open Photo 2027-03-10/)).toBeVisible()
  expect(await app.stored("attachments")).toEqual(before)
  await app.tap("Save")

  await app.tap(/^Apply for the visa.*With an attachment/)
  await app.tap(/^Open Passport scan/)
  await page.getByLabel("Password", { exact: true }).fill(TEST_PASSWORD)
  await app.tap("Open")
  await expect(app.systemCard("Viewer")).toContainText("Passport scan.pdf")
  await app.tap("Dismiss")

  await app.tap("Remove Passport scan.pdf")
  await app.tap("Back")
  await app.tap("Discard")
  await app.tap(/^Apply for the visa/)
  await expect(app.button(/^Open Passport scan/)).toBeVisible()
  await app.tap("Delete")
  await expect.poll(() => app.stored("attachments")).toEqual(before)
  expect(await app.stored("vaultDocs")).toHaveLength(5)
})

test("a task leads back to its note, unless that is in Trash", async ({ app }) => {
  await app.loadSample()
  const note = (await app.stored("notes")).find(({ locked }) => locked)
  const task = (await app.stored("tasks")).find(({ title }) => title === "Call the dentist")
  async function openTask(records) {
    await app.seed(records)
    await app.openTab("Tasks")
    await app.tap(/^Call the dentist/)
    await expect(app.heading("Edit task")).toBeVisible()
  }
  await openTask({ tasks: [{ ...task, noteId: note.id }] })
  await app.tap(`Open the note ${note.title}`)
  await expect(app.text("This note is locked")).toBeVisible()

  const trash = { deletedAt: note.updatedAt, daysKept: 0, countedOn: "2027-03-10" }
  await openTask({ notes: [{ ...note, trash }] })
  await expect(app.button(/^Open the note/)).toBeHidden()
})

test("an expiry date sets a reminder that rings ahead of it", async ({ app, page }) => {
  await app.tap("Vault")
  await app.pick("Add", { name: "Visa.pdf", mimeType: "application/pdf", buffer: Buffer.from("a") })
  await app.tap("Options for Visa.pdf")
  await app.tap("Set expiry date")
  await page.getByLabel("Pick a date").fill("2027-06-15")
  await app.tap("Done")
  await app.tap(/^A week before/)
  await app.tap("Allow")
  await expect(app.text(/^Expires .*Jun.*2027/)).toBeVisible()
  await expect
    .poll(() => app.stored("reminders"))
    .toMatchObject([{ scheduledNotificationId: expect.any(String) }])

  await app.run("setClock", "2027-06-08T09:00:01")
  await expect(app.systemCard(/Notification/)).toContainText("Visa.pdf expires on")
  await expect(app.text("Expires in 7 days")).toBeVisible()
})
