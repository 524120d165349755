import { newNote } from "@/lib/notes/actions"
import { justTrashed } from "@/lib/trash/mark"

import { expect, test } from "../support/browser"

const noteOn = (day, fields) => newNote(new Date(`2027-03-${day}T12:00Z`), fields)
const twoNotes = [
  noteOn("01", { title: "Older", body: "Café au lait" }),
  noteOn("05", { title: "Newer" }),
]

async function swipeLeft(app, text) {
  const { y } = await app.text(text).first().boundingBox()
  await app.page.mouse.move(300, y + 10)
  await app.page.mouse.down()
  await app.page.mouse.move(80, y + 10, { steps: 10 })
  await app.page.mouse.up()
}

test("a first note is written and listed", { tag: "@check-1" }, async ({ app }) => {
  await app.tap("Notes")
  await expect(app.heading("No notes yet")).toBeVisible()
  await app.tap("Write your first note")
  await app.field("Title").fill("Groceries")
  await app.field("Note").pressSequentially("Milk and eggs")
  await app.tap("Back")
  await expect(app.button(/^Groceries.*Milk and eggs/)).toBeVisible()
  await app.restart()
  await app.tap("Notes")
  await expect(app.button(/^Groceries.*Milk and eggs/)).toBeVisible()
})

test("pinning the older note puts it first", { tag: "@check-2" }, async ({ app }) => {
  await app.seed({ notes: twoNotes })
  await app.tap("Notes")
  await swipeLeft(app, "Older")
  await app.tap("Pin")
  const topOf = async text => (await app.text(text).boundingBox()).y
  await expect.poll(async () => (await topOf("Older")) < (await topOf("Newer"))).toBe(true)
})

test("looking at a note or leaving a blank one changes nothing", async ({ app }) => {
  await app.seed({ notes: twoNotes })
  await app.tap("Notes")
  await app.tap(/^Older/)
  await app.tap("Back")
  await app.tap("New note")
  await app.tap("Back")
  await app.tap("New note")
  await app.field("Note").fill("x")
  await expect(app.text("Saved")).toBeVisible()
  await app.field("Note").fill("")
  await app.tap("Back")
  await expect(app.heading("Notes")).toBeVisible()
  expect(await app.stored("notes")).toEqual(twoNotes)
})

test("switching app saves the draft at once", async ({ app }) => {
  await app.openFromMenu("New note")
  await app.field("Note").fill("Half a thought")
  await app.run("leaveFor", 1000)
  expect(await app.stored("notes")).toMatchObject([{ body: "Half a thought" }])
})

test("a paste past the limit is refused whole", async ({ app }) => {
  await app.openFromMenu("New note")
  const full = "a ".repeat(49_999) + "b😀"
  await app.field("Note").fill(full)
  await app.page.keyboard.insertText("😀")
  await expect(app.text("A note holds up to 100,000 characters")).toBeVisible()
  expect((await app.field("Note").inputValue()) === full).toBe(true)
})

test("a failed save is shown and the text is kept", async ({ app }) => {
  await app.openFromMenu("New note")
  await app.set("failWrites", true)
  await app.field("Note").fill("Keep me")
  await expect(app.text("Not saved")).toBeVisible()
  await app.tap("Back")
  await app.tap("Keep editing")
  await app.set("failWrites", false)
  await app.tap("Back")
  await expect.poll(() => app.stored("notes")).toMatchObject([{ body: "Keep me" }])
})

test("a note is found, shared, deleted and brought back", async ({ app }) => {
  await app.seed({ notes: twoNotes })
  await app.tap("Notes")
  await app.field("Search notes").fill("CAFE")
  await expect(app.part("note-heading")).toHaveText(["Older"])
  await app.tap("Options for Older")
  await app.tap("Share")
  await expect(app.systemCard("Share sheet")).toContainText("Café au lait")
  await app.tap("Dismiss")
  await app.tap(/^Older/)
  await app.tap("Note options")
  await app.tap("Delete")
  await expect(app.heading("Delete this note?")).toBeVisible()
  await app.tap("Delete")
  await expect(app.heading("No notes match")).toBeVisible()
  await app.tap("Undo")
  await expect(app.part("note-heading")).toHaveText(["Older"])
})

test("a row swiped open doesn't stay open for other notes", async ({ app, page }) => {
  await app.seed({
    notes: Array.from({ length: 300 }, (_, index) => noteOn("01", { title: `Note ${index}` })),
  })
  await app.tap("Notes")
  await swipeLeft(app, /^Note \d+$/)
  await expect(app.button("Pin")).toBeVisible()
  await page.mouse.wheel(0, 9000)
  await expect(app.button("Pin")).toHaveCount(0)
  const lefts = () =>
    app.part("note-heading").evaluateAll(rows => rows.map(row => row.getBoundingClientRect().left))
  await expect.poll(async () => Math.min(...(await lefts()))).toBeGreaterThan(0)
})

test("a note with only an attachment is kept, and goes to Trash when deleted", async ({ app }) => {
  await app.loadSample()
  const { name } = (await app.stored("vaultDocs")).find(doc => !doc.trash)
  await app.openFromMenu("Notes")
  await app.tap("New note")
  await app.tap("Note options")
  await app.tap("Attach")
  await app.text(name).click()
  await expect(app.page.getByRole("group", { name: "Attachments" })).toContainText(name)
  await app.tap("Back")
  await app.tap("Options for Untitled")
  await app.tap("Delete")
  await expect(app.heading("Delete this note?")).toBeVisible()
  await app.tap("Delete")
  await app.tap("More")
  await app.tap("Trash")
  await expect(app.text("Untitled")).toBeVisible()
})

test("Undo closes a note that it sends back to Trash", async ({ app }) => {
  await app.seed({ notes: [{ ...twoNotes[0], trash: justTrashed(new Date("2027-03-09")) }] })
  await app.tap("Notes")
  await app.tap("More")
  await app.tap("Trash")
  await app.tap(/^Restore/)
  await app.tap("Back")
  await app.tap(/^Older/)
  await expect(app.field("Note")).toBeVisible()
  await app.tap("Undo")
  await expect(app.heading("No notes yet")).toBeVisible()
})

test("a double tap on New note opens one editor", async ({ app }) => {
  await app.tap("Notes")
  await app.button("New note").evaluate(button => [button.click(), button.click()])
  await expect(app.field("Note")).toBeVisible()
  await app.tap("Back")
  await expect(app.heading("No notes yet")).toBeVisible()
})

test("a task's link returns to the editor that already has its note open", async ({ app }) => {
  await app.set("notificationPermission", "granted")
  await app.loadSample()
  const task = (await app.stored("tasks")).find(({ reminderId, done }) => reminderId && !done)
  const { fireAt } = (await app.stored("reminders")).find(({ id }) => id === task.reminderId)
  await app.seed({ notes: twoNotes, tasks: [{ ...task, noteId: twoNotes[0].id }] })
  await app.openFromMenu("Notes")
  await app.field("Search notes").fill("Older")
  await app.tap(/^Older/)
  await app.field("Note").fill("Typed first")
  await app.run("setClock", fireAt)
  await app.systemCard(`Notification: ${task.title}`).getByRole("button", { name: "Open" }).click()
  await app.tap("Open the note Older")
  await app.button("Undo edit").press("Enter")
  await expect(app.field("Note")).toHaveValue("Café au lait")
})
