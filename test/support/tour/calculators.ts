import type { Leg } from "./guide"

const INPUTS = {
  EMI: { "Loan amount": "2500000", "Yearly interest rate": "8.5", Term: "240" },
  GST: { "Amount before GST": "1200", "GST rate": "18" },
  Tax: { "Taxable income": "1850000", "Slab 1 rate": "20" },
  Percentage: { Percent: "15", Of: "240" },
  "Salary date": { "Pay day of the month": "28" },
  Discount: { Price: "180", Discount: "25" },
  Scientific: { Expression: "2^10/3" },
}

export const calculatorLegs: Leg[] = [
  {
    name: "calculators",
    routes: ["Calculators", "Calculator"],
    isFresh: true,
    async walk(guide, app) {
      await guide.open("Calculators")
      await guide.screen("Calculators")
      for (const [name, fields] of Object.entries(INPUTS)) {
        await guide.tap(name)
        await guide.fill(fields)
        await guide.screen(name, "Calculate")
        if (name === "EMI") await guide.peek("Year of the loan", "Year 1 of 20")
        await guide.tap("Back")
      }
      await guide.screen("BMI, refused", "BMI", "Calculate")
      await app.choice("Metric").click()
      await guide.fill({ Height: "172", Weight: "68" })
      await guide.screen("BMI", "Calculate")
      await guide.tap("Back", "Age", "Date of birth")
      await app.page.getByLabel("Pick a date").fill("1990-06-15")
      await guide.screen("Age", "Done", "Calculate")
    },
  },
]
