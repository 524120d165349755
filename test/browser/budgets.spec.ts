import { expect, test } from "../support/browser"
import { entry } from "../support/finance"

const AMBER = "rgb(227, 148, 0)"
const RED = "rgb(207, 49, 64)"

test("a budget's bar is amber at 90%, and red past its limit @check-8", async ({ app, page }) => {
  const bar = page.getByRole("progressbar", { name: "Food budget" }).locator("div")
  async function spend(amount: string) {
    await app.tap("Add")
    await app.field("Amount").fill(amount)
    await app.choice("Food").click()
    await app.tap("Save")
  }

  await app.openTab("Finance")
  await app.tap("Budget")
  await app.tap("Food Set limit")
  await app.field("Limit in USD").fill("500.00")
  await app.tap("Save")
  await app.tap("Back")
  await spend("450.00")
  await expect(app.text("90% · Near the limit")).toBeVisible()
  await expect(bar).toHaveCSS("background-color", AMBER)
  await app.tap("Budget")
  await expect(app.text("$2.27 a day for 22 days")).toBeVisible()
  await app.tap("Back")
  await spend("50.01")
  await expect(app.text("101% · Over budget")).toBeVisible()
  await expect(bar).toHaveCSS("background-color", RED)

  await app.tap("Budget")
  await app.tap("Next month")
  await app.tap(/^Food \$500.00 left/)
  await app.tap("Remove limit")
  await expect(app.heading("No budget yet")).toBeVisible()
  await app.tap("Previous month")
  await expect(app.button(/^Food \$0.01 over/)).toBeVisible()
})

test("analysis gives shares and the change, and opens a category's entries", async ({
  app,
  page,
}) => {
  await app.seed({
    transactions: [
      entry({ amountMinor: 7500, note: "Dinner" }),
      entry({ amountMinor: 2500, note: "Taxi", categoryId: "transport" }),
      entry({ amountMinor: 8000, date: "2027-02-28" }),
    ],
  })
  await app.openTab("Finance")
  await app.tap("Analysis")
  await expect(app.text("$20.00 (25%) more than in February")).toBeVisible()
  await app.tap("Food 75% $75.00")
  await expect(app.part("matches")).toHaveText("1 entryExpense$75.00")
  await app.tap("Back")
  await page.getByLabel("February: income $0.00, expense $80.00").scrollIntoViewIfNeeded()
  await page.getByRole("img", { name: "Pie chart" }).click({ position: { x: 135, y: 64 } })
  await expect(app.part("matches")).toHaveText("1 entryExpense$25.00")
  await app.tap("Back")
  await app.choice("Income").click()
  await expect(app.heading("No income this month")).toBeVisible()
})
