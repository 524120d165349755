import { expect, test } from "../support/browser"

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
