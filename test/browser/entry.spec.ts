import { expect, test } from "../support/browser"
import { bank, entry, income, transfer } from "../support/finance"

test("a known note suggests its category and account, but not over the owner's choice", async ({
  app,
}) => {
  await app.seed({
    accounts: [bank],
    transactions: [
      entry({ note: "Dentist 0412", categoryId: "health", accountId: "bank" }),
      entry(),
    ],
  })
  await app.tap("Expense")
  await expect(app.field("Amount")).toBeFocused()
  await expect(app.button("Account: Cash")).toBeVisible()
  await app.field("Amount").fill("40")
  await app.field("Note").fill("dentist")
  await expect(app.choice("Health")).toBeChecked()
  await expect(app.button("Account: Bank")).toBeVisible()
  await app.choice("Food").click()
  await app.field("Note").fill("Dentist 77")
  await app.button("Save").dblclick()
  await expect(app.text("-$60.00")).toBeVisible()
  expect((await app.stored("transactions")).slice(2)).toMatchObject([
    { categoryId: "food", accountId: "bank", date: "2027-03-10" },
  ])
})

test.describe("just after midnight on the 1st in Auckland", () => {
  test.use({ timezoneId: "Pacific/Auckland", startsAt: "2027-04-01T00:30" })

  test("an entry dated yesterday is shown in its own month", async ({ app }) => {
    await app.openTab("Finance")
    await expect(app.button("Month: April")).toBeVisible()
    await app.tap("Add")
    await app.field("Amount").fill("5")
    await app.tap("Date: Today")
    await app.tap("Yesterday")
    await app.tap("Save")
    await expect(app.text("Saved in March")).toBeVisible()
    await expect(app.button("Uncategorised Cash -$5.00")).toBeVisible()
    expect(await app.stored("transactions")).toMatchObject([{ date: "2027-03-31" }])
    await app.tap("Month: March")
    await app.tap("This month")
    await expect(app.heading("Nothing this month")).toBeVisible()
  })
})

test("search narrows by text, amount, time and filters, and totals what matches", async ({
  app,
}) => {
  await app.seed({
    accounts: [bank],
    transactions: [
      entry({ note: "Café", amountMinor: 450 }),
      entry({ note: "Cafe", date: "2026-11-02" }),
      income(),
      transfer(),
    ],
  })
  await app.openTab("Finance")
  await app.tap("Search entries")
  await app.field("Search by note or amount").fill("cafe")
  await expect(app.part("matches")).toHaveText("1 entryExpense$4.50")
  await app.choice("All time").click()
  await expect(app.part("matches")).toHaveText("2 entriesExpense$14.50")
  await app.field("Search by note or amount").fill("10")
  await expect(app.part("matches")).toContainText("3 entries")
  await app.tap("Accounts: All accounts")
  await app.checkbox("Bank").click()
  await app.tap("Done")
  await expect(app.part("matches")).toHaveText("1 entryTransfers$10.00")
})

test("another country changes how amounts look, not what is stored @check-10", async ({ app }) => {
  const transactions = [income({ amountMinor: 12_345_600 })]
  await app.seed({ transactions })
  let current = "United States"
  for (const [country, shown] of [
    ["India", "₹1,23,456.00"],
    ["Japan", /^¥123,456$/],
    ["Kuwait", "KD 123,456.000"],
    ["United States", "$123,456.00"],
  ] as const) {
    await app.openFromMenu("Settings")
    await app.tap(new RegExp(`^${current}`))
    await app.field("Search countries or currencies").fill(country)
    await app.tap(new RegExp(`^${country} [A-Z]{3} `))
    await expect(app.heading("Settings")).toBeVisible()
    await app.tap("Back")
    await expect(app.text(shown)).toBeVisible()
    expect(await app.stored("transactions")).toEqual(transactions)
    current = country
  }
})
