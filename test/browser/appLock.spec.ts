import { OTHER_PINS, TEST_PIN } from "../../dev/secrets"
import { expect, test } from "../support/browser"

const [WRONG_PIN, NEW_PIN] = OTHER_PINS
const lockScreen = app => app.heading("Pocketfold is locked")

async function lockSample(app, settings = {}) {
  await app.run("loadSample")
  await app.seed({ settings: { appLock: true, ...settings } })
}

test("app lock covers a half-filled form and its sheet after a minute away", async ({
  app,
  page,
}) => {
  await app.openFromMenu("Settings")
  await app.toggle(/^App lock/).click()
  for (const pin of [TEST_PIN, WRONG_PIN]) {
    await app.enterPin(pin)
    await app.tap("Continue")
  }
  await expect(app.text("The two PINs didn’t match")).toBeVisible()
  await app.choosePin()
  await expect(app.toggle(/^App lock/)).toBeChecked()
  expect(await app.run("isScreenPrivate")).toBe(true)

  await app.run("setPresence", "inactive")
  await expect(app.part("cover")).toBeVisible()
  await app.run("leaveFor", 30_000)
  await app.tap("Back")
  await app.tap("Expense")
  await app.field(/Amount/).fill("12")
  await app.tap("Back")
  await expect(app.heading("Discard changes?")).toBeVisible()

  await app.run("leaveFor", 61_000)
  await expect(page.getByRole("heading")).toHaveText(["Pocketfold is locked"])
  await page.keyboard.press("Escape")
  await page.keyboard.type(TEST_PIN)
  await app.tap("Keep editing")
  await expect(app.field(/Amount/)).toHaveValue("12")
})

test("no frame at launch shows content, and five wrong PINs pause the pad", async ({
  app,
  page,
}) => {
  await page.addInitScript(() =>
    new MutationObserver(() => {
      window.wasExposed ||= !!document.querySelector('[role="tab"]:not([aria-hidden="true"] *)')
    }).observe(document, { childList: true, subtree: true, attributes: true })
  )
  await lockSample(app)
  for (let tries = 1; tries <= 5; tries++) {
    await app.enterPin(WRONG_PIN)
    await expect(app.text(tries < 5 ? "Wrong PIN" : /Try again in \d+ s/)).toBeVisible()
  }
  await app.restart()
  await expect(app.text(/Try again in \d+ s/)).toBeVisible()
  await expect(app.button("1")).toBeDisabled()
  expect(await page.evaluate(() => window.wasExposed)).toBe(false)
  await app.run("moveClock", 30_000)
  await app.enterPin()
  await expect(app.button("Expense")).toBeVisible()
  expect(await page.evaluate(() => window.wasExposed)).toBe(true)
})

test("biometrics come first, open the app and never a locked note", async ({ app }) => {
  await lockSample(app, { biometric: true })
  await app.tap("Dismiss")
  await app.run("leaveFor", 1000)
  await expect(app.systemCard("Biometric prompt")).toHaveCount(0)
  await app.set("biometricResult", "throws")
  await app.tap("Use fingerprint or face")
  await expect(lockScreen(app)).toBeVisible()
  await app.set("biometricResult", "asks")
  await app.tap("Use fingerprint or face")
  await app.tap("It’s me")
  await app.tap("Notes")
  await app.tap(/^Door codes/)
  await expect(app.heading("This note is locked")).toBeVisible()
})

test("settings say why biometrics are unavailable, and changes take the PIN", async ({ app }) => {
  await app.set("phoneLock", "passcode only")
  await app.loadSample()
  await app.openFromMenu("Settings")
  await expect(app.toggle(/Add a fingerprint or face in the phone’s settings/)).toBeDisabled()
  await app.set("phoneLock", "fingerprint")
  await app.run("leaveFor", 1000)
  await app.toggle(/^Biometric/).click()
  await app.enterPin()
  await app.tap("It’s me")
  await expect(app.toggle(/^App lock/)).toBeChecked()

  await app.tap("Change PIN")
  await app.enterPin()
  await expect(app.heading("Choose a new PIN")).toBeVisible()
  await app.choosePin(NEW_PIN)
  await app.toggle(/^App lock/).click()
  await app.enterPin(NEW_PIN)
  await expect(app.toggle(/^Biometric/)).not.toBeChecked()

  await app.tap("Change PIN")
  await app.enterPin(NEW_PIN)
  await expect(app.heading("Choose a new PIN")).toBeVisible()
  await app.run("leaveFor", 61_000)
  await expect(app.heading("Choose a new PIN")).toHaveCount(0)
})

test("a forgotten PIN erases everything, once the phone confirms its owner", async ({ app }) => {
  await lockSample(app)
  await app.enterPin()
  await app.tap("Vault")
  await app.tap("Options for Passport scan.pdf")
  await app.run("leaveFor", 61_000)
  await app.tap("Forgot PIN?")
  await app.tap("Erase everything")
  await expect(app.text("Type ERASE to go ahead")).toBeVisible()
  await app.field("Type ERASE to confirm").fill("erase ")
  await app.tap("Erase everything")
  await app.tap("Dismiss")
  await expect(app.text("Nothing was changed")).toBeVisible()
  expect(await app.stored("vaultDocs")).toHaveLength(4)
  await app.tap("Erase everything")
  await app.tap("It’s me")
  await expect(app.button("Expense")).toBeVisible()
  await expect(app.page.getByText("Passport")).toHaveCount(0)
  expect(await app.stored("notes")).toEqual([])
  await expect.poll(() => app.run("listFiles")).toEqual([])
})

test("a file picked over two minutes arrives behind the lock", async ({ app, page }) => {
  await lockSample(app)
  await app.enterPin()
  await app.tap("Vault")
  const [picker] = await Promise.all([page.waitForEvent("filechooser"), app.tap("Add")])
  await app.run("leaveFor", 120_000)
  await picker.setFiles({ name: "late.txt", mimeType: "text/plain", buffer: Buffer.from("late") })
  await expect(lockScreen(app)).toBeVisible()
  await app.enterPin()
  await expect(app.button(/^late.txt/)).toBeVisible()
})

test("a tapped notification waits behind the lock, whatever is pressed", async ({ app, page }) => {
  await app.set("notificationPermission", "granted")
  await app.set("biometricResult", "is refused")
  await app.set("coldStart", true)
  await lockSample(app, { biometric: true })
  await expect.poll(() => app.run("pendingNotifications")).not.toEqual([])
  await app.run("setClock", "2027-03-11T08:00")
  const open = app.systemCard(/Take vitamin D/).getByRole("button", { name: "Open" })
  await Promise.all([page.waitForEvent("load"), open.click()])
  await expect(lockScreen(app)).toBeVisible({ timeout: 30_000 })
  await page.keyboard.press("Escape")
  await expect(page.getByRole("heading")).toHaveText(["Pocketfold is locked"])
  await app.enterPin()
  await expect(app.field("Title")).toHaveValue("Take vitamin D")
})
