import { expect, test } from "../support/browser"
import { bank, entry } from "../support/finance"

const STATEMENT = `Account statement
Date,Description,Debit,Credit
2027-02-01,Acme payroll,,2000.00
2027-02-02,Tesco 1001,30.00,
2027-02-03,Deli,10.00,
2027-02-05,Cash machine,50.00,
2027-02-09,TESCO 2002,20.00,`

const choose = (app, text) =>
  app.pick("Choose a file", { name: "bank.csv", mimeType: "text/csv", buffer: Buffer.from(text) })

async function open(app, text) {
  await app.tap("More")
  await app.tap("Import statement")
  await choose(app, text)
}

test.beforeEach(async ({ app }) => {
  await app.seed({
    accounts: [bank],
    transactions: [entry({ accountId: "bank", date: "2027-02-01", note: "Lunch" })],
  })
  await app.openTab("Finance")
})

test("a clean file takes one tap, can be undone, and adds nothing twice", async ({ app }) => {
  await open(app, STATEMENT)
  await expect(app.part("import-summary")).toContainText("Money in$2,000.00Money out$100.00")
  await expect(app.checkbox("Deli")).not.toBeChecked()
  await expect(app.button(/^Deli/)).toContainText("Already recorded")
  expect(await app.run("listFiles")).toEqual([])
  await app.tap("Import 4 entries")
  await expect(app.part("expense")).toContainText("$110.00")
  await app.tap("Undo")
  await expect(app.part("expense")).toContainText("$10.00")

  await open(app, STATEMENT)
  await app.tap("Import 4 entries")
  await open(app, STATEMENT)
  await expect(app.part("import-summary")).toContainText("Nothing new")
  await app.tap("Done")
  await expect(app.part("expense")).toContainText("$110.00")
  expect(await app.stored("transactions")).toHaveLength(5)
})

test("rows are left out, marked as transfers and categorised by payee", async ({ app }) => {
  await open(app, STATEMENT)
  await app.checkbox("Acme payroll").click()
  await app.tap(/^Cash machine/)
  await app.tap("Mark as a transfer")
  await app.tap("Cash")
  await app.choice("2 new payees").click()
  await app.tap(/^Tesco 1001/)
  await app.tap("Groceries")
  await app.tap("Back")
  await app.tap("Keep editing")
  await app.tap("Import 3 entries")
  await expect(app.text("3 entries imported")).toBeVisible()
  expect(await app.stored("transactions")).toMatchObject([
    { note: "Lunch" },
    { categoryId: "groceries" },
    { type: "transfer", accountId: "bank", toAccountId: "cash" },
    { categoryId: "groceries" },
  ])
})

test("importing waits for each answer, and columns and rows can be corrected", async ({ app }) => {
  await open(
    app,
    "Date,Description,Amount,Code\n03/04/2027,Bakery,4.50,Treats\n03/05/2027,Sam,9.00,"
  )
  await expect(app.heading("Does 03/04/2027 mean Apr 3, 2027 or Mar 4, 2027?")).toBeVisible()
  await app.tap("Apr 3, 2027")
  await expect(app.heading("Money out or in: $4.50 for “Bakery”?")).toBeVisible()
  await expect(app.button("Import 2 entries")).toBeDisabled()

  await app.tap("Columns")
  await app.tap(/^Code/)
  await app.tap("Category")
  await app.tap("Use these columns")
  await app.tap("Money out")
  await app.tap("Day first")
  await app.tap("Mar 4, 2027")
  await app.tap(/^Sam/)
  await app.tap("Change to money in")
  await app.tap("Into Bank")
  await app.tap("Cash")
  await expect(app.button(/^Bakery/)).toContainText("Treats")
  await app.tap("Import 2 entries")
  await expect(app.text("2 entries imported")).toBeVisible()
  expect((await app.stored("transactions")).slice(1)).toMatchObject([
    { type: "expense", date: "2027-03-04", amountMinor: 450, accountId: "cash" },
    { type: "income", date: "2027-03-05", amountMinor: 900 },
  ])
})

test("a PDF gets advice, and thousands of skipped rows are listed by reason", async ({ app }) => {
  await open(app, "%PDF-1.7")
  await expect(app.text("Download the statement from your bank as CSV")).toBeVisible()
  await choose(app, STATEMENT + "\n2027-02-10,Card check,0.00,".repeat(3000))
  await app.tap("3,001 rows skipped")
  await expect(app.heading("This is a title, heading or total.")).toBeVisible()
  await expect(app.heading("The amount is zero.")).toBeVisible()
  await expect(app.text(/^Line 8$/)).toBeVisible()
  expect(await app.text(/^Line \d+$/).count()).toBeLessThan(100)
})

test("a file in another currency waits for the owner's word", async ({ app }) => {
  await open(app, "Date,Description,Amount (EUR)\n2027-02-20,Bakery,-4.50")
  await expect(app.heading("This file is in EUR. Count its amounts as USD?")).toBeVisible()
  await expect(app.button("Import 1 entry")).toBeDisabled()
  await app.tap("Count as USD")
  await app.tap("Import 1 entry")
  await expect(app.part("expense")).toContainText("$14.50")
})
