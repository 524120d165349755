import { expect, test } from "../support/browser"

test.use({ permissions: ["clipboard-read", "clipboard-write"] })

async function open(app, name) {
  await app.openFromMenu("Calculators")
  await app.tap(name)
}

async function fill(app, fields) {
  for (const [label, text] of Object.entries(fields)) await app.field(label).fill(text)
}

async function calculate(app, fields = {}) {
  await fill(app, fields)
  await app.tap("Calculate")
}

async function expectResult(app, shown, copied) {
  await expect(app.part("result")).toHaveText(shown)
  await app.tap("Copy result")
  await expect.poll(() => app.page.evaluate(() => navigator.clipboard.readText())).toBe(copied)
}

test("EMI gives the instalment and a table that ends at zero @check-9", async ({ app, page }) => {
  await open(app, "EMI")
  await calculate(app)
  await expect(app.text("Enter an amount.")).toBeVisible()
  await calculate(app, { "Loan amount": "100000", "Yearly interest rate": "12", Term: "12" })
  await expectResult(app, "$8,884.88", "8884.88")
  await expect(page.getByRole("cell").last()).toHaveText("0.00")

  await app.choice("Years").click()
  await expect(app.part("result")).toBeHidden()
  await calculate(app)
  await app.tap("Year 1 of 12")
  await app.tap(/^Year 12 /)
  await expect(page.getByRole("row").last()).toHaveText(/^144.*\.\d\d0\.00$/)
})

test.describe("in India", () => {
  test.use({ locale: "en-IN" })

  test("GST is removed and split into halves", async ({ app }) => {
    await open(app, "GST")
    await app.choice("Remove GST").click()
    await app.choice("18%").click()
    await calculate(app, { "Amount with GST": "1,18,000" })
    await expectResult(app, "₹18,000.00", "18000.00")
    await expect(app.part("result-card")).toContainText(
      "Net, before GST₹1,00,000.00CGST at 9%₹9,000.00"
    )
  })
})

test("tax slabs are checked, sorted and remembered", async ({ app }) => {
  await open(app, "Tax")
  await fill(app, { "Taxable income": "50000", "Slab 1 from": "10000", "Slab 1 rate": "20" })
  await app.tap("Add a slab")
  await calculate(app, { "Slab 2 up to": "12000", "Slab 2 rate": "5" })
  await expect(app.text("Slabs 1 and 2 overlap")).toBeVisible()
  await app.tap("Back")
  await app.tap("Keep editing")
  await calculate(app, { "Slab 2 up to": "10000" })
  await expectResult(app, "$8,500.00", "8500.00")

  await app.field("Slab 1 rate").fill("25")
  await app.tap("Back")
  await expect(app.heading("Calculators")).toBeVisible()
  await app.restart()
  await open(app, "Tax")
  await expect(app.field("Slab 2 rate")).toHaveValue("25")
  await app.tap("Remove slab 1")
  await calculate(app, { "Taxable income": "50000" })
  await expect(app.part("result")).toHaveText("$10,000.00")
})

test("percentage answers its three questions", async ({ app }) => {
  await open(app, "Percentage")
  await calculate(app, { Percent: "20", Of: "80" })
  await expectResult(app, "16", "16")
  await app.choice("Share").click()
  await calculate(app)
  await expectResult(app, "25%", "25%")
  await app.choice("Change").click()
  await app.tap("Change the sign: To")
  await calculate(app)
  await expectResult(app, "-500%", "-500%")
})

test("age counts whole months first", async ({ app, page }) => {
  await open(app, "Age")
  await calculate(app)
  await expect(app.text("Choose a date.")).toBeVisible()
  await app.tap("Date of birth")
  await page.getByLabel("Pick a date").fill("2000-02-29")
  await app.tap("Done")
  await calculate(app)
  await expectResult(app, "27 years, 0 months, 10 days", "27 years, 0 months, 10 days")
})

test("BMI agrees with its band in either unit", async ({ app }) => {
  await open(app, "BMI")
  await calculate(app, { Height: "200", Weight: "99.84" })
  await expectResult(app, "24.96", "24.96")
  await expect(app.text("Normal weight")).toBeVisible()
  await app.choice("Imperial").click()
  await calculate(app, { Height: "5", Inches: "9", Weight: "180" })
  await expectResult(app, "26.6", "26.6")
})

test("a salary date moves off a weekend", async ({ app }) => {
  await open(app, "Salary date")
  await calculate(app, { "Pay day of the month": "1" })
  await expectResult(app, "Thursday, April 1", "Apr 1, 2027")
  await expect(app.part("pay-dates")).toContainText("Apr 30, 2027Friday")
  await app.choice("Monday after").click()
  await calculate(app)
  await expect(app.part("pay-dates")).toContainText("May 3, 2027Monday")
})

test.describe("in Germany", () => {
  test.use({ locale: "de-DE" })

  test("a discount takes a second one on top", async ({ app }) => {
    await open(app, "Discount")
    await app.choice("Amount").last().click()
    await calculate(app, { Price: "2.000", Discount: "12,5", "Second discount": "4,70" })
    await expectResult(app, "1.745,30 €", "1745,30")
    await expect(app.part("result-card")).toContainText("You save254,70 €")
  })
})

test("the scientific keypad previews, carries on from Ans and remembers", async ({ app }) => {
  await open(app, "Scientific")
  for (const key of ["Sine", "3", "1", "Backspace", "0"]) await app.tap(key)
  await expect(app.part("result")).toHaveText("0.5")
  for (const key of ["Calculate", "Times", "8", "Calculate", "Calculate"]) await app.tap(key)
  await expect(app.field("Expression")).toHaveValue("Ans×8")
  await expectResult(app, "4", "4")

  await calculate(app, { Expression: "tan(270)" })
  await expect(app.page.getByRole("alert")).toHaveText("The tangent of that angle is undefined.")
  await app.choice("Rad").click()
  await calculate(app, { Expression: "cos(pi)" })
  await expect(app.button("-1 cos(pi) in radians")).toBeVisible()

  await app.restart()
  await open(app, "Scientific")
  await expect(app.choice("Rad")).toBeChecked()
  for (const key of ["Ans", "Plus", "0.5 sin(30) in degrees"]) await app.tap(key)
  await expect(app.part("result")).toHaveText("-0.5")
})

test("a key types at the cursor of the expression", async ({ app }) => {
  await open(app, "Scientific")
  await app.field("Expression").pressSequentially("12+34")
  await app.field("Expression").press("ArrowLeft")
  for (const key of ["Times", "2"]) await app.tap(key)
  await expect(app.field("Expression")).toHaveValue("12+3×24")
  await app.field("Expression").press("Enter")
  await expect(app.button("84 12+3×24")).toBeVisible()
  await app.field("Expression").press("Home")
  await app.tap("1")
  await expect(app.part("result")).toHaveText("184")
})
