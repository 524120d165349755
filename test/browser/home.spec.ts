import { newTask } from "@/lib/tasks/actions"

import { expect, test } from "../support/browser"

test("a fresh install welcomes its owner until the first item", async ({ app, page }) => {
  await expect(page.getByRole("heading")).toHaveText([/March 10/, "Welcome to Pocketfold"])
  await app.pick("Restore", { name: "a.json", mimeType: "text/plain", buffer: Buffer.from("%PDF") })
  await expect(app.text("isn’t a Pocketfold backup")).toBeVisible()
  await app.tap("OK")
  await app.tap("Change")
  await app.field("Search countries or currencies").fill("INR")
  await app.tap(/^India/)
  await expect(app.text("Amounts in INR (₹)")).toBeVisible()
  await app.tap("Try “groceries 45”")
  await app.tap("Add")
  await expect(app.button(/March balance.*-₹45.00/)).toBeVisible()
  await expect(page.getByRole("heading")).toHaveText([/10 March/])
  await app.run("setClock", "2027-03-20T10:00")
  await expect(app.button("Back up now")).toBeVisible()
})

test("Home shows a few of today’s tasks, due bills and three reminders", async ({ app, page }) => {
  const due = (title, dueDate) => newTask(new Date(), { title, dueDate })
  await app.seed({
    tasks: [
      due("Late", "2027-03-01"),
      due("Later", "2027-03-20"),
      ...[..."ABCDE"].map(title => due(title, "2027-03-11")),
    ],
  })
  for (const line of [
    "water bill 30 tomorrow",
    ...[1, 2, 3, 4].map(day => `stretch on ${day} May`),
  ]) {
    await app.field("Quick add").fill(`remind me about ${line}`)
    await app.field("Quick add").press("Enter")
    await expect(app.field("Quick add")).toHaveValue("")
  }
  await app.run("setClock", "2027-03-11T10:00")
  await app.restart()
  await expect(page.getByRole("heading")).toHaveText([
    /March 11/,
    "Today",
    "Bills due",
    "Next reminders",
  ])
  await expect(app.button(/^stretch/)).toHaveCount(3)
  await expect(app.text("1 overdue")).toBeVisible()
  await app.checkbox("Late").click()
  await app.tap("1 more")
  await expect(app.checkbox("Later")).toBeVisible()
})
