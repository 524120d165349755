import { expect, test } from "../support/browser"

async function startTask(app, title) {
  await app.openTab("Tasks")
  await app.tap("New task")
  await app.field("Title").fill(title)
}

test("a task is added once, shown on Home, ticked and undone", async ({ app }) => {
  await startTask(app, "Call the bank")
  await app.tap("Due date")
  await app.tap("Today")
  await app.button("Save").evaluate(save => [save.click(), save.click()])
  await app.openTab("Home")
  await app.checkbox("Call the bank").click()
  await expect(app.checkbox("Call the bank")).toHaveCount(0)
  await app.tap("Undo")
  await expect(app.checkbox("Call the bank")).not.toBeChecked()
  expect(await app.stored("tasks")).toMatchObject([{ dueDate: "2027-03-10", done: false }])
})

test("a task due today turns overdue at midnight by itself", async ({ app }) => {
  await startTask(app, "Water the plants")
  await app.tap("Due date")
  await app.tap("Today")
  await app.tap("Save")
  await expect(app.heading("Today")).toBeVisible()
  await app.run("setClock", "2027-03-10T23:59:59")
  await expect(app.heading("Overdue")).toBeVisible()
})

test("a half-filled form survives a resize, a failed save and Back", async ({ app, page }) => {
  await startTask(app, " ")
  await app.tap("Save")
  await expect(app.text("Give the task a title.")).toBeVisible()
  await app.field("Title").fill("Half done")
  await page.setViewportSize({ width: 844, height: 390 })
  await page.setViewportSize({ width: 390, height: 844 })
  await app.set("failWrites", true)
  await app.tap("Save")
  await expect(app.text("Couldn’t save")).toBeVisible()
  await page.keyboard.press("Escape")
  await app.tap("Keep editing")
  await expect(app.field("Title")).toHaveValue("Half done")
})

test("a task is edited and deleted from its form", async ({ app, page }) => {
  await startTask(app, "Draft")
  await app.tap("Save")
  await app.tap(/^Draft/)
  await app.tap("Due date")
  await page.getByLabel("Pick a date").fill("2027-04-02")
  await app.tap("Done")
  await app.tap("Save")
  await expect(app.heading("Upcoming")).toBeVisible()
  await app.tap(/^Draft.*Apr 2/)
  await app.tap("Delete")
  await expect(app.heading("No tasks yet")).toBeVisible()
})

test("the add row stays open for the next task, and keeps one it couldn’t save", async ({
  app,
  page,
}) => {
  await app.openTab("Tasks")
  const row = app.field("Add a task")
  await row.fill("Buy stamps")
  await row.press("Enter")
  await expect(app.checkbox("Buy stamps")).toBeVisible()
  await app.choice("Tomorrow").click()
  await page.keyboard.type("Post it\n")
  await expect(app.checkbox("Post it")).toBeVisible()
  await app.set("failWrites", true)
  await page.keyboard.type("Rest\n")
  await expect(app.text("Couldn’t save")).toBeVisible()
  await expect(row).toHaveValue("Rest")
  expect(await app.stored("tasks")).toMatchObject([{ dueDate: null }, { dueDate: "2027-03-11" }])
})

test("a missed weekly task is moved to today, and ticking it brings the next", async ({ app }) => {
  await startTask(app, "Put the bins out")
  await app.choice("Weekly").click()
  await app.tap("Save")
  await expect(app.heading("Today")).toBeVisible()
  await app.run("setClock", "2027-04-02T10:00")
  await app.tap("Move to today")
  await expect(app.heading("Today")).toBeVisible()
  await app.checkbox("Put the bins out").click()
  await expect(app.button(/^Put the bins out Wed, Apr 7 Weekly/)).toBeVisible()
  await expect(app.button("Done 1")).toBeVisible()
})
