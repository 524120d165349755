import { newNote } from "@/lib/notes/actions"

import { expect, test } from "../support/browser"

const work = { id: "work", name: "Work", hue: "teal" }
const notes = [
  newNote(new Date("2027-03-01"), { title: "Agenda", folderId: work.id }),
  newNote(new Date("2027-03-02"), { title: "Soup" }),
]

test.beforeEach(({ app }) => app.seed({ folders: [work], notes }))

test("a folder opens from the drawer and takes new notes", async ({ app }) => {
  await app.openFromMenu("Work, 1 note")
  await expect(app.part("note-heading")).toHaveText(["Agenda"])
  await app.tap("New note")
  await app.field("Title").fill("Minutes")
  await app.tap("Back")
  await expect(app.part("note-heading")).toHaveCount(2)
  await app.choice("All").click()
  await expect(app.part("note-heading")).toHaveCount(3)
})

test("a note moves to a new folder, and the move is undone", async ({ app }) => {
  await app.openFromMenu("Notes")
  await app.tap("Options for Soup")
  await app.tap("Move to a folder")
  await app.tap("New folder")
  await app.field("Folder name").fill("work")
  await app.tap("Save")
  await expect(app.text("You already have “Work”")).toBeVisible()
  await app.field("Folder name").fill("Recipes")
  await app.tap("Save")
  await app.choice("Recipes").click()
  await expect(app.part("note-heading")).toHaveText(["Soup"])
  await app.tap("Undo")
  await expect(app.heading("This folder is empty")).toBeVisible()
})

test("a folder is edited, and deleting it keeps its notes", async ({ app }) => {
  await app.openFromMenu("Work, 1 note")
  await app.tap("More")
  await app.tap("Edit folder")
  await app.choice("pink").click()
  await app.field("Folder name").fill("Office")
  await app.tap("Save")
  await app.tap("More")
  await app.tap("Delete folder")
  await app.tap("Delete")
  await expect(app.part("note-heading")).toHaveCount(2)
  expect(await app.stored("notes")).toMatchObject([{ folderId: null }, { folderId: null }])
  await app.tap("Undo")
  await expect.poll(() => app.stored("notes")).toEqual(notes)
  expect(await app.stored("folders")).toEqual([{ ...work, name: "Office", hue: "pink" }])
})
