import { expect, test } from "../support/browser"

test("erasing takes the PIN and a typed word, and leaves nothing", async ({ app }) => {
  await app.loadSample()
  await app.openFromMenu("Settings")
  await expect(app.text(/^Pocketfold version \d/)).toBeVisible()
  await app.tap("Erase everything")
  await app.enterPin()
  await app.field("Type ERASE to confirm").press("Enter")
  await expect(app.text("Type ERASE to go ahead.")).toBeVisible()
  await app.field("Type ERASE to confirm").fill("ERASE")
  await app.tap("Erase everything")
  await expect(app.text("Everything was erased")).toBeVisible()
  expect(await app.run("listFiles")).toEqual([])
  expect(await app.stored("notes")).toEqual([])
})

test.describe("the usage log", () => {
  test.use({ expectedError: /quetzalcoatlus/ })

  test("takes uncaught errors without their text, until the owner opts out", async ({ app }) => {
    await app.page.evaluate(() => void Promise.reject(new RangeError("quetzalcoatlus")))
    await app.openFromMenu("Settings")
    await app.tap("View the log")
    await expect(app.text("RangeError")).toBeVisible()
    await app.tap("Share the log")
    await expect(app.systemCard("Share sheet")).toContainText(/screen\.Settings.*RangeError/s)
    expect(await app.run("dump")).not.toContain("quetzalcoatlus")
    await app.tap("Dismiss")
    await app.tap("Clear the log")
    await expect(app.heading("The log is empty")).toBeVisible()

    await app.tap("Back")
    await app.toggle("Analytics").click()
    await expect(app.button("View the log")).toBeHidden()
    await app.restart()
    await app.openFromMenu("Settings")
    expect(await app.run("dump")).not.toContain("screen.")
  })
})

test("a banner shows on lists and nowhere else", async ({ app }) => {
  const banner = app.page.getByText("Test banner")
  await app.set("ads", "banner")
  await app.loadSample()
  await expect(banner).toHaveCount(0)
  await app.openFromMenu("Notes")
  await expect(app.text("Test banner")).toBeInViewport()
  await app.tap("New note")
  await expect(banner).toHaveCount(0)

  await app.seed({ settings: { appLock: true } })
  await app.enterPin()
  await app.openTab("Tasks")
  await expect(app.text("Test banner")).toBeInViewport()
  await app.run("leaveAWhile")
  await expect(app.heading("Pocketfold is locked")).toBeVisible()
  await expect(banner).toHaveCount(0)
})

test("an ad that is absent, fails or hangs takes no room", async ({ app }) => {
  await app.loadSample()
  const heights = []
  for (const behaviour of ["banner", "none", "fails", "hangs"]) {
    await app.set("ads", behaviour)
    await app.openTab("Home")
    await app.openTab("Tasks")
    await expect(app.text("Test banner")).toHaveCount(behaviour === "banner" ? 1 : 0)
    heights.push((await app.button("New task").boundingBox()).y)
  }
  expect(heights.map(y => y - heights[0])).toEqual([0, 50, 50, 50])
  await expect(app.page.getByText("Test banner")).toHaveCount(0)
})
