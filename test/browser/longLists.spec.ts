import { addDays } from "@/lib/dates/days"
import { newNote } from "@/lib/notes/actions"
import { newTask } from "@/lib/tasks/actions"

import { expect, test } from "../support/browser"
import { entry } from "../support/finance"

const many = make => Array.from({ length: 450 }, (_, index) => make(index))

async function scrollTo(page, row) {
  await page.mouse.move(200, 500)
  await expect(async () => {
    await page.mouse.wheel(0, 50_000)
    await expect(row).toBeInViewport({ timeout: 200 })
  }).toPass({ intervals: [0] })
}

test("the oldest of many notes is reached by scrolling", async ({ app, page }) => {
  await app.seed({
    notes: many(index => newNote(new Date(2025, 0, index), { title: `Note ${index}` })),
  })
  await app.tap("Notes")
  await scrollTo(page, app.text("Note 0"))
})

test("the last of many tasks is reached by scrolling", async ({ app, page }) => {
  await app.seed({
    tasks: many(index =>
      newTask(new Date(2025, 0, 1), {
        title: `Task ${index}`,
        dueDate: addDays("2027-04-01", index),
      })
    ),
  })
  await app.openTab("Tasks")
  await scrollTo(page, app.checkbox("Task 449"))
})

test("the oldest entry of all time is reached by scrolling", async ({ app, page }) => {
  await app.seed({
    transactions: many(index =>
      entry({ note: `Visit ${index}`, date: addDays("2025-01-01", index) })
    ),
  })
  await app.openTab("Finance")
  await app.tap("Search entries")
  await app.choice("All time").click()
  await scrollTo(page, app.text("Visit 0"))
})
