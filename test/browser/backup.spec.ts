import { readFileSync } from "node:fs"

import { DAY_MS } from "@/lib/dates/days"
import { newNote } from "@/lib/notes/actions"

import { BACKUP_PASSWORD } from "../../dev/secrets"
import { expect, test, type App } from "../support/browser"

const notes = [newNote(new Date(), { title: "Kept" })]
const asFile = content => ({
  name: "backup.json",
  mimeType: "application/json",
  buffer: Buffer.from(content),
})

async function download(app: App, start: () => Promise<void>) {
  const [file] = await Promise.all([app.page.waitForEvent("download"), start()])
  return readFileSync(await file.path(), "utf8")
}

async function makePlainBackup(app: App) {
  await app.tap("Back up now")
  await app.tap(/^Without a password/)
  await app.systemCard("Share sheet").getByRole("button").click()
}

async function makeSealedBackup(app: App) {
  await app.openFromMenu("Settings")
  await app.tap("Back up now")
  await app.enterPin()
  await app.field("Password").fill(BACKUP_PASSWORD)
  await app.field("Repeat the password").fill(BACKUP_PASSWORD)
  await app.tap("Back up")
}

async function savePlainBackup(app: App) {
  await app.seed({ notes })
  await app.openFromMenu("Settings")
  await makePlainBackup(app)
  const text = await download(app, () => app.tap("Save to device"))
  await expect(app.text("Last backup: Today")).toBeVisible()
  return text
}

test("everything returns after a reinstall @check-11", async ({ app }) => {
  test.slow()
  const kept = () => Promise.all(["notes", "tasks", "transactions"].map(name => app.stored(name)))
  const pending = async () => (await app.run("pendingNotifications")).map(({ id }) => id).sort()
  await app.set("notificationPermission", "granted")
  await app.loadSample()
  await makeSealedBackup(app)
  const shareSheet = app.systemCard("Share sheet")
  const text = await download(app, () => shareSheet.getByRole("link").click())
  await shareSheet.getByRole("button").click()
  await app.tap("I’ve sent it")
  await expect(app.text("Nothing has changed since")).toBeVisible()
  const [records, alarms, docs] = [await kept(), await pending(), await app.stored("vaultDocs")]
  expect(alarms.length).toBeGreaterThan(0)

  await app.run("uninstall")
  await app.restart()
  await expect.poll(pending).toEqual([])
  await app.set("notificationPermission", "not asked")
  await app.openFromMenu("Settings")
  await app.pick("Restore a backup", asFile(text))
  await app.field("Backup password").fill("not the one")
  await app.tap("Open backup")
  await expect(app.text("Wrong password for this backup")).toBeVisible()
  await app.field("Backup password").fill(BACKUP_PASSWORD)
  await app.tap("Open backup")
  await expect(app.page.getByLabel(`Documents: 0 now, ${docs.length} in the backup`)).toBeVisible()
  await app.tap("Replace everything")
  await app.tap("Allow")
  await expect(app.button("Forgot PIN?")).toBeVisible()
  await app.tap("Done")
  expect(await kept()).toEqual(records)
  await expect.poll(pending).toEqual(alarms)

  await app.openFromMenu("Vault")
  await app.tap(/^Bike warranty/)
  const address = await app
    .systemCard(/Viewer/)
    .locator("[href]")
    .getAttribute("href")
  expect(await app.page.evaluate(async url => (await fetch(url)).text(), address)).toContain(
    "SAMPLE-0042"
  )
})

for (const [when, returnsAtOnce] of [
  ["behind the lock", true],
  ["in the background", false],
]) {
  test(`a backup that ends ${when} opens no share sheet`, async ({ app, page }) => {
    await app.loadSample()
    await app.seed({ settings: { appLock: true } })
    await app.enterPin()
    await page.evaluate(
      returns =>
        new MutationObserver((_, observer) => {
          if (!document.querySelector('[aria-label="Backing up"]')) return
          observer.disconnect()
          window.pocketfold.run("setPresence", "background")
          window.pocketfold.run("moveClock", 61_000)
          if (returns) window.pocketfold.run("setPresence", "active")
        }).observe(document.body, { childList: true, subtree: true }),
      returnsAtOnce
    )
    await makeSealedBackup(app)
    await expect(page.getByText("Your backup is ready")).toBeAttached()
    await app.run("setPresence", "active")
    await expect(app.heading("Pocketfold is locked")).toBeVisible()
    await app.enterPin()
    await expect(app.button("Save to device")).toBeVisible()
    await expect(app.systemCard("Share sheet")).toHaveCount(0)
  })
}

test("a bad file or a cancelled restore changes nothing", async ({ app }) => {
  const text = await savePlainBackup(app)
  const state = async () => [await app.run("dumpStorage"), await app.run("listFiles")]
  const before = await state()
  for (const [content, message] of [
    ["%PDF-1.7", "isn’t a Pocketfold backup"],
    [text.replace('"Kept"', '"Kelp"'), "notes are damaged"],
    [text.slice(0, 900), "cut off"],
    [text.replace('"version":1', '"version":99'), "newer version"],
    [text.replace('"title":', '"title"'), "isn’t valid JSON"],
  ]) {
    await app.pick("Restore a backup", asFile(content))
    await expect(app.text(message)).toBeVisible()
    await app.tap("OK")
  }
  await app.pick("Restore a backup", asFile(text))
  await expect(app.text("It was made on Mar 10, 2027")).toBeVisible()
  await app.tap("Cancel")
  expect(await state()).toEqual(before)
})

test("unreadable data can be restored over, or erased, by the phone's owner", async ({ app }) => {
  const text = await savePlainBackup(app)
  async function damage() {
    await app.run("writeStorage", { "head/1": "damaged", "head/2": "damaged" })
    await app.restart()
  }
  await damage()
  await app.set("biometricResult", "is refused")
  await app.tap("Restore a backup")
  await expect(app.text("didn’t confirm that it’s you")).toBeVisible()
  await app.set("biometricResult", "succeeds")
  await app.pick("Restore a backup", asFile(text))
  await app.tap("Replace everything")
  await expect(app.text("Backup restored")).toBeVisible()
  expect(await app.stored("notes")).toEqual(notes)

  await damage()
  await app.tap("Erase everything")
  await app.field("Type ERASE to confirm").fill("erase")
  await app.tap("Erase everything")
  await expect(app.button("Menu")).toBeVisible()
  expect(await app.stored("notes")).toEqual([])
})

test("Home prompts after a week, until it is put off or a backup is made", async ({ app }) => {
  const prompt = app.text("Keep a copy somewhere safe")
  await app.seed({ notes })
  await expect(prompt).toBeHidden()
  await app.run("moveClock", 7 * DAY_MS)
  await app.tap("Not now")
  await expect(prompt).toBeHidden()
  await app.run("moveClock", 30 * DAY_MS)
  await makePlainBackup(app)
  await app.tap("I’ve sent it")
  await expect(app.button("Menu")).toBeVisible()
  await expect(app.button("Back up now")).toBeHidden()
})

test("a backup says what it lacks, and counts only once it has left", async ({ app }) => {
  await app.seed({ notes })
  const key = Object.keys(await app.run("dumpStorage")).find(each => each.startsWith("page/notes/"))
  await app.run("writeStorage", { [key]: "not JSON" })
  await app.restart()
  await app.set("cancelSaving", true)
  await app.openFromMenu("Settings")
  await makePlainBackup(app)
  await expect(app.text("Some notes")).toBeVisible()
  await app.tap("Save to device")
  await app.tap("Close")
  await expect(app.text("No backup yet")).toBeVisible()
})
