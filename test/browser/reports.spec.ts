import readWorkbook from "read-excel-file/node"

import { expect, test } from "../support/browser"
import { entry } from "../support/finance"

const NOTE = "<b>चाय & ₹</b> 🍵"

test.beforeEach(async ({ app }) => {
  await app.seed({ transactions: Array.from({ length: 500 }, () => entry({ note: NOTE })) })
  await app.openTab("Finance")
  await app.tap("Export")
})

test("a workbook is saved and a CSV shared, but not for an empty range", async ({ app, page }) => {
  await app.choice("Excel").click()
  const [download] = await Promise.all([page.waitForEvent("download"), app.tap("Save to device")])
  expect(download.suggestedFilename()).toBe("Statement 2027-03-01 to 2027-03-31.xlsx")
  const [, entries] = await readWorkbook(await download.path())
  expect(entries.data).toHaveLength(501)
  expect(entries.data[500]).toEqual([
    new Date("2027-03-10"),
    "Expense",
    -10,
    "USD",
    "Food",
    "Cash",
    null,
    NOTE,
  ])

  await app.choice("CSV").click()
  await app.tap("Share")
  await expect(app.systemCard("Share sheet")).toContainText("2027-03-31.csv")
  await app.tap("Dismiss")

  await app.set("disk", "fills while writing")
  await app.tap("Share")
  await expect(app.text("storage may be full")).toBeVisible()
  expect(await app.run("listFiles")).toHaveLength(2)

  await app.choice("Last month").click()
  await expect(app.text("Nothing in this range")).toBeVisible()
  await expect(app.button("Save to device")).toBeDisabled()
  await expect(app.button("Share")).toBeDisabled()
})

test("the statement shows notes as typed, under headings on every page", async ({
  app,
  context,
}) => {
  await app.tap("Save to device")
  const html = await app.systemCard("Printer").getByTitle("Statement").getAttribute("srcdoc")
  const paper = await context.newPage()
  await paper.setContent(html)
  await expect(paper.getByText(NOTE, { exact: true })).toHaveCount(500)
  const pdf = await paper.pdf({ preferCSSPageSize: true })
  const pageCount = pdf.toString("latin1").match(/\/Type \/Page\b/g).length
  await expect(paper.locator("th", { hasText: "Note" })).toHaveCount(pageCount - 1)
})
