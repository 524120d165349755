import { TEST_PASSWORD } from "../../dev/secrets"
import { expect, test } from "../support/browser"

const press = (app, card, name) =>
  app.systemCard(card).getByRole("button", { name, exact: true }).click()
const pendingCount = app => expect.poll(async () => (await app.run("pendingNotifications")).length)

async function pickTime(app, time) {
  await app.tap(/^Time/)
  await app.page.getByLabel("Pick a time").fill(time)
  await app.tap("Done")
  await expect(app.page.getByLabel("Pick a time")).toHaveCount(0)
}

async function startReminder(app, title) {
  await app.openFromMenu("Reminders")
  await app.tap("New reminder")
  await app.field("Title").fill(title)
}

async function addTaskDueAt(app, time) {
  await app.openTab("Tasks")
  await app.tap("New task")
  await app.field("Title").fill("Call the bank")
  await pickTime(app, time)
  await app.tap("Remind me")
  await app.tap(/^At the due time/)
  await app.tap("Save")
  await press(app, "Permission", "Allow")
  await pendingCount(app).toBe(1)
}

for (const timezoneId of ["America/Los_Angeles", "Asia/Kolkata"]) {
  test.describe(timezoneId, () => {
    test.use({ timezoneId })
    test("a task due in 2 minutes rings offline @check-4", async ({ app, context }) => {
      await context.setOffline(true)
      await addTaskDueAt(app, "10:02")
      await expect(app.systemCard("Notification")).toHaveCount(0)
      await app.run("setClock", "2027-03-10T10:01:59")
      await expect(app.systemCard("Notification: Call the bank")).toContainText(/Due at 10:02/)
      await press(app, "Notification", "Open")
      await expect(app.heading("Edit task")).toBeVisible()
      await app.field("Title").fill("Call the bank again")
      await app.tap("Save")
      await expect
        .poll(() => app.stored("reminders"))
        .toMatchObject([{ title: "Call the bank again", status: "fired" }])
    })
  })
}

test("without permission a reminder is saved under a banner @check-5", async ({ app }) => {
  await startReminder(app, "Dentist")
  await expect(app.systemCard("Permission")).toHaveCount(0)
  await app.tap("Save")
  await press(app, "Permission", "Don’t allow")
  await expect(app.text("Notifications are off")).toBeVisible()
  expect(await app.stored("reminders")).toMatchObject([{ scheduledNotificationId: null }])

  await app.tap("Open settings")
  await press(app, "System settings", "Allow")
  await expect(app.text("Notifications are off")).toHaveCount(0)
  await pendingCount(app).toBe(1)
})

test("exact alarms are asked for, and a failing scheduler is explained", async ({ app }) => {
  await app.set("inexactAlarms", true)
  await addTaskDueAt(app, "12:00")
  await app.tap("Not now")
  await app.openFromMenu("Reminders")
  await expect(app.text("Reminders may be late")).toBeVisible()
  await app.set("failScheduling", true)
  await app.tap("Open settings")
  await press(app, "System settings", "Allow")
  await expect(app.text("Some reminders may not ring")).toBeVisible()
})

test("a task is snoozed, then ticked from a cold start", async ({ app }) => {
  await addTaskDueAt(app, "12:00")
  await app.run("setClock", "2027-03-10T12:00")
  await press(app, "Notification", "Snooze")
  await expect(app.text("Snoozed for 10 minutes")).toBeVisible()
  await pendingCount(app).toBe(1)
  await app.run("setClock", "2027-03-10T12:10")
  await app.set("coldStart", true)
  await press(app, "Notification", "Done")
  await expect(app.text("Task done")).toBeVisible({ timeout: 30_000 })
  expect(await app.stored("tasks")).toMatchObject([{ done: true }])
})

test("a daily reminder opens from a cold start, and is deleted and brought back", async ({
  app,
}) => {
  await app.set("notificationPermission", "granted")
  await startReminder(app, "Stretch")
  await pickTime(app, "09:00")
  await app.choice("Daily").click()
  await app.tap("Save")
  await expect(app.text("That time has passed")).toBeVisible()
  await app.tap(/^Date/)
  await app.tap("Tomorrow")
  await expect(app.text("That time has passed")).toHaveCount(0)
  await app.tap("Save")
  await pendingCount(app).toBe(1)

  await app.run("setClock", "2027-03-11T09:00")
  await expect(app.button(/^Stretch Tomorrow, 9:00/)).toBeVisible()
  await app.set("coldStart", true)
  await press(app, "Notification: Stretch", "Open")
  await app.tap("Delete")
  await pendingCount(app).toBe(0)
  await app.tap("Undo")
  await pendingCount(app).toBe(1)
})

test("Home shows the next three, and a reminder links to a task", async ({ app }) => {
  await app.loadSample()
  await expect(
    app.button(/^(Take vitamin|Send the invoice|Eye test|Check the card|Haircut)/)
  ).toHaveText([/vitamin/, /invoice/, /Eye test/])
  await app.tap(/^Eye test/)
  await app.tap("Task or transaction")
  await app.field("Search tasks").fill("CAR")
  await app.tap(/^Book the car service/)
  await app.tap("Save")
  await app.tap(/^Eye test/)
  await app.tap(/^Book the car service/)
  await expect(app.heading("Edit task")).toBeVisible()
})

test("an expiry reminder leads to its document, through the password", async ({ app, page }) => {
  await app.set("notificationPermission", "granted")
  await app.loadSample()
  const passport = (await app.stored("vaultDocs")).find(doc => doc.passwordHash)
  const eyeTest = (await app.stored("reminders")).find(({ title }) => title === "Eye test")
  await app.seed({
    vaultDocs: [{ ...passport, expiresOn: "2027-03-17" }],
    reminders: [
      { ...eyeTest, title: "Renew it", firstAt: "2027-03-10T11:00", linkedId: passport.id },
    ],
  })
  await app.tap(/^Renew it/)
  await app.tap("Edit reminder")
  await app.tap(/^Passport scan.pdf Expires in 7 days/)
  await expect(app.heading("Enter the password")).toBeVisible()

  await app.restart()
  await app.run("setClock", "2027-03-10T11:00")
  await press(app, "Notification: Renew it", "Open")
  await app.tap("Open document")
  await page.getByLabel("Password", { exact: true }).fill(TEST_PASSWORD)
  await expect(app.systemCard("Viewer")).toHaveCount(0)
  await app.tap("Open")
  await expect(app.systemCard("Viewer")).toContainText("Passport scan.pdf")
})
