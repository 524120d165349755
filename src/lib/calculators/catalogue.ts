/** The calculators, in the grid's order. This file imports nothing, so search can list them cheaply. */
export const calculators = [
  {
    id: "emi",
    name: "EMI",
    keywords: ["loan", "mortgage", "instalment", "installment", "interest"],
  },
  { id: "gst", name: "GST", keywords: ["VAT", "sales tax", "CGST", "SGST"] },
  { id: "tax", name: "Tax", keywords: ["income", "slabs", "brackets"] },
  { id: "percentage", name: "Percentage", keywords: ["share", "change", "increase", "decrease"] },
  { id: "age", name: "Age", keywords: ["birthday", "date of birth", "days between"] },
  { id: "bmi", name: "BMI", keywords: ["body mass index", "weight", "height"] },
  { id: "scientific", name: "Scientific", keywords: ["maths", "square root", "trigonometry"] },
  { id: "salaryDate", name: "Salary date", keywords: ["pay day", "payday", "wages"] },
  { id: "discount", name: "Discount", keywords: ["sale", "price", "coupon", "offer"] },
] as const

export type CalculatorId = (typeof calculators)[number]["id"]

export function calculatorName(id: CalculatorId): string {
  return calculators.find(calculator => calculator.id === id)?.name ?? id
}
