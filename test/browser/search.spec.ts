import { newNote } from "@/lib/notes/actions"
import { startingAt } from "@/lib/reminders/timing"
import { newTask } from "@/lib/tasks/actions"

import { expect, test } from "../support/browser"
import { entry } from "../support/finance"

const now = new Date("2027-03-09T12:00")

test("one query finds every kind of record, grouped and highlighted", async ({ app, page }) => {
  const timing = startingAt("2027-04-01T09:00", "none")
  await app.seed({
    notes: [newNote(now, { title: "Berlin", body: `${"Größe. ".repeat(900)}Café by the lake` })],
    tasks: [newTask(now, { title: "Book the CAFE" })],
    reminders: [{ id: "meet", title: "Cafe at nine", kind: "personal", linkedId: null, ...timing }],
    transactions: Array.from({ length: 80 }, (_, visit) => entry({ note: `cafe visit ${visit}.` })),
  })
  await app.tap("Search")
  await page.keyboard.type("cafe")
  await expect(page.getByRole("heading")).toHaveText([
    "Notes",
    "Tasks",
    "Reminders",
    "Transactions",
  ])
  await expect(app.button(/^Berlin.*Café by the lake$/).getByTestId("match")).toHaveText("Café")

  await app.tap("More transactions")
  await page.mouse.move(200, 500)
  await expect(async () => {
    await page.mouse.wheel(0, 3000)
    await expect(app.button(/^cafe visit 0\./)).toBeInViewport({ timeout: 200 })
  }).toPass()
  await app.tap(/^cafe visit 0\./)
  await app.tap("Delete")
  await expect(app.button(/^cafe visit 1\./)).toBeVisible()
  await expect(app.button(/^cafe visit 0\./)).toHaveCount(0)

  await app.field("Search everything").fill("mortgage")
  await app.tap(/^EMI/)
  await expect(app.button("Calculate")).toBeVisible()
})

test("locked text stays out, and results open through their gates", async ({ app, page }) => {
  await app.loadSample()
  await app.tap("Search")
  await app.field("Search everything").fill("entrance 7391")
  await expect(app.heading("Nothing matches")).toBeVisible()
  await app.field("Search everything").fill("door codes")
  await app.tap(/^Door codes.*Locked/)
  await expect(app.heading("This note is locked")).toBeVisible()
  await app.tap("Back")
  await app.field("Search everything").fill("passport scan")
  await app.tap(/^Passport scan.*Locked/)
  await expect(page.getByLabel("Password", { exact: true })).toBeVisible()
  await expect(app.systemCard("Viewer")).toHaveCount(0)
})
