import { readFileSync } from "node:fs"

import { expect, test } from "../support/browser"

const TICKET = { name: "Ferry.txt", mimeType: "text/plain", buffer: Buffer.from("Deck 5, seat 12") }

async function savedText(app) {
  const [file] = await Promise.all([app.page.waitForEvent("download"), app.tap("Save to device")])
  return readFileSync(await file.path(), "utf8")
}

const topOf = async (app, button) => (await app.button(button).boundingBox()).y

/** A list's raised button sits directly above its ad slot, so its place shows the slot's height. */
async function expectNoAd(app, button, top) {
  await expect.poll(() => topOf(app, button)).toBe(top)
  await expect(app.page.getByText("Test banner")).toHaveCount(0)
}

test("offline, every module works and the ad slots collapse @check-12", async ({
  app,
  page,
  context,
}) => {
  test.slow()
  const overTabs = await topOf(app, "Expense")
  await app.tap("Notes")
  const atFoot = await topOf(app, "New note")
  await app.tap("Back")
  await app.set("ads", "banner")
  await app.openTab("Tasks")
  await expect(app.text("Test banner")).toBeInViewport()

  await app.set("notificationPermission", "granted")
  await app.restart()
  // A phone has its fonts and pictures with the app; a browser must have fetched them first.
  await page.waitForLoadState("networkidle")
  await context.setOffline(true)

  await test.step("notes", async () => {
    await app.tap("Notes")
    await expectNoAd(app, "New note", atFoot)
    await app.tap("New note")
    await app.field("Title").fill("Ferry times")
    await app.tap("Back")
    await expect(app.part("note-heading")).toHaveText(["Ferry times"])
    await app.tap("Back")
  })

  await test.step("tasks", async () => {
    await app.openTab("Tasks")
    await expectNoAd(app, "New task", overTabs)
    await app.tap("New task")
    await app.field("Title").fill("Ferry check-in")
    await app.tap("Save")
    await app.checkbox("Ferry check-in").click()
    await expect.poll(() => app.stored("tasks")).toMatchObject([{ done: true }])
  })

  await test.step("reminders", async () => {
    await app.openFromMenu("Reminders")
    await expectNoAd(app, "New reminder", atFoot)
    await app.tap("New reminder")
    await app.field("Title").fill("Ferry leaves")
    await app.tap("Save")
    await expect.poll(() => app.run("pendingNotifications")).toHaveLength(1)
    await app.run("setClock", "2027-03-10T12:00")
    await app.systemCard("Notification: Ferry leaves").getByRole("button", { name: "Done" }).click()
    await app.tap("Back")
  })

  await test.step("vault", async () => {
    await app.openFromMenu("Vault")
    await expectNoAd(app, "Add", atFoot)
    await app.pick("Add", TICKET)
    await app.tap("Options for Ferry.txt")
    expect(await savedText(app)).toBe("Deck 5, seat 12")
    await app.tap("Back")
  })

  await test.step("finance", async () => {
    await app.openTab("Finance")
    await expectNoAd(app, "Add", overTabs)
    await app.tap("Add")
    await app.field("Amount").fill("42.50")
    await app.field("Note").fill("Ferry fare")
    await app.tap("Save")
    await expect(app.part("expense")).toContainText("$42.50")
    await app.tap("Export")
    await app.choice("CSV").click()
    expect(await savedText(app)).toMatch(/-42\.50.*Ferry fare/)
    await app.choice("Excel").click()
    expect(await savedText(app)).toContain("xl/workbook.xml")
    await app.tap("Back")
  })

  await test.step("calculators", async () => {
    await app.openFromMenu("Calculators")
    await app.tap("Discount")
    await app.field("Price").fill("180")
    await app.field("Discount").fill("25")
    await app.tap("Calculate")
    await expect(app.part("result")).toHaveText("$135.00")
    await app.tap("Back")
    await app.tap("Back")
  })

  await test.step("search", async () => {
    await app.openTab("Home")
    await app.tap("Search")
    await app.field("Search everything").fill("ferry")
    await expect(app.button(/^Ferry/)).toHaveCount(5)
    await app.tap("Back")
  })

  await test.step("backup", async () => {
    await app.openFromMenu("Settings")
    await app.tap("Back up now")
    await app.tap(/^Without a password/)
    await app.tap("Dismiss")
    const buffer = Buffer.from(await savedText(app))
    await app.pick("Restore a backup", { name: "a.json", mimeType: "application/json", buffer })
    await expect(page.getByLabel("Documents: 1 now, 1 in the backup")).toBeVisible()
    await app.tap("Replace everything")
    await expect(app.text("Backup restored")).toBeVisible()
  })
})
