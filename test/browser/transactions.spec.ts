import { expect, test } from "../support/browser"
import { entry } from "../support/finance"

test("income and expenses add up on Home and in Finance", async ({ app }) => {
  await app.tap("Expense")
  await app.field("Amount").fill("12abc")
  await app.tap("Save")
  await expect(app.text("Use digits only")).toBeVisible()
  await app.field("Amount").fill("19.99")
  await app.choice("Food").click()
  await app.tap("Save")
  await expect(app.text("-$19.99")).toBeVisible()

  await app.restart()
  await app.openTab("Finance")
  await app.tap("Add")
  await app.choice("Income").click()
  await app.field("Amount").fill("100")
  await app.tap("Save")
  await expect(app.part("balance")).toContainText("$80.01")
  await app.tap(/^Food/)
  await app.tap("Delete")
  await expect(app.part("balance")).toContainText("$100.00")
  await app.tap("Previous month")
  await expect(app.heading("Nothing this month")).toBeVisible()
})

test("a receipt is linked when its entry is saved, and goes with it", async ({ app }) => {
  await app.openTab("Finance")
  await app.tap("Add")
  await app.tap("Receipt")
  await app.pick("Camera", "assets/icon.png")
  await expect(app.button(/^Open Photo/)).toBeVisible()
  expect(await app.stored("attachments")).toEqual([])
  await app.field("Amount").fill("12")
  await app.tap("Save")
  await app.tap(/With an attachment -\$12.00/)
  const [{ id }] = await app.stored("transactions")
  expect(await app.stored("attachments")).toMatchObject([{ ownerId: id }])
  await app.tap("Delete")
  await expect.poll(() => app.stored("attachments")).toEqual([])
})

test("an imported entry keeps its long note and its key, which its repeats don't take", async ({
  app,
}) => {
  const imported = { note: `Rent ${"x".repeat(1500)}`, importKey: "row" }
  await app.seed({ transactions: [entry({ ...imported, date: "2027-03-03" })] })
  await app.openTab("Finance")
  await app.tap(/^Rent/)
  await app.field("Amount").fill("12")
  await app.tap(/^Repeat:/)
  await app.tap(/^Weekly/)
  await app.tap("Save")
  await app.tap(/Mark paid$/)
  await app.tap("Paid")
  await expect(app.part("expense")).toContainText("$24.00")
  const [edited, payment] = await app.stored("transactions")
  expect(edited).toMatchObject({ ...imported, amountMinor: 1200 })
  expect(payment).not.toHaveProperty("importKey")
})

test.describe("in Germany", () => {
  test.use({ locale: "de-DE" })

  test("an amount with a comma is the same after a second save", async ({ app }) => {
    await app.tap("Expense")
    await app.field("Amount").fill("4,70")
    await app.tap("Save")
    await app.openTab("Finance")
    await app.tap(/Cash -4,70 €/)
    await expect(app.field("Amount")).toHaveValue("4,70")
    await app.tap("Save")
    await expect(app.part("expense")).toContainText("4,70 €")
    expect(await app.stored("transactions")).toMatchObject([{ amountMinor: 470 }])
  })
})
