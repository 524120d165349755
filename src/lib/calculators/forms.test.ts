import fc from "fast-check"
import { describe, expect, test } from "vitest"

import { countryOf } from "@/lib/money/country"

import { bmiSchema } from "./bmi"
import { discountSchema } from "./discount"
import { emiSchema, monthlyInstalment } from "./emi"
import { gstSchema } from "./gst"
import { numberIn } from "./inputs"
import { Exact } from "./numbers"
import { percentageSchema } from "./percentage"
import { taxSchema } from "./tax"

const US = countryOf("US")

/** The result and its facts by name, or else the errors by field. */
function shown(schema, values) {
  const { data, error } = schema.safeParse(values)
  return data
    ? { result: data.headline.shown, ...Object.fromEntries(data.facts) }
    : Object.fromEntries(error.issues.map(({ path, message }) => [path.join("."), message]))
}

describe("EMI", () => {
  test.each([
    ["100000", "12", 12, "8884.88"],
    ["1200", "0", 12, "100.00"],
    ["1200", "1e-80", 12, "100.00"],
    ["6", "1", 1, "6.01"],
  ])("%s at %s percent for %i months is %s", (principal, rate, months, instalment) => {
    expect(monthlyInstalment(principal, rate, months)).toBe(instalment)
  })

  test.each([
    ["0", "5", 12],
    ["-1", "5", 12],
    ["0x10", "5", 12],
    ["100", "NaN", 12],
    ["100", "", 12],
    ["100", "5", 0],
    ["100", "5", 1.5],
  ])("refuses %s, %s, %d", (principal, rate, months) => {
    expect(() => monthlyInstalment(principal, rate, months)).toThrow(/must be/)
  })

  test("the table repays the loan and ends at exactly zero", () => {
    const loans = fc.record({
      amount: fc.integer({ min: 1, max: 1e9 }).map(String),
      rate: fc.nat(6000).map(hundredths => String(hundredths / 100)),
      term: fc.integer({ min: 1, max: 360 }).map(String),
      unit: fc.constant("months"),
    })
    fc.assert(
      fc.property(loans, fc.constantFrom("US", "JP", "KW"), (loan, code) => {
        const { repayments } = emiSchema(countryOf(code)).parse(loan)
        const repaid = repayments.map(({ principal }) => principal)
        expect(repayments.at(-1).balance.toFixed()).toBe("0")
        expect(Exact.sum(...repaid).toFixed()).toBe(loan.amount)
        expect(Exact.min(...repaid).gte(0)).toBe(true)
        expect(repayments.length).toBeLessThanOrEqual(Number(loan.term))
      }),
      { numRuns: 40 }
    )
  })

  test("a term in years must come to whole months", () => {
    const inYears = term =>
      shown(emiSchema(US), { amount: "1800", rate: "0%", term, unit: "years" })
    expect(inYears("1,5").result).toBe("$100.00")
    expect(inYears("1.3").term).toMatch("whole months")
  })
})

test("GST is removed, and its halves add up in India", () => {
  expect(shown(gstSchema(US), { mode: "remove", amount: "118", rate: "18" })).toEqual({
    result: "$18.00",
    "Net, before GST": "$100.00",
    "Gross, with GST": "$118.00",
  })
  expect(shown(gstSchema(countryOf("IN")), { mode: "add", amount: "₹1", rate: "5" })).toMatchObject(
    {
      result: "₹0.05",
      "CGST at 2.5%": "₹0.03",
      "SGST at 2.5%": "₹0.02",
    }
  )
})

describe("tax", () => {
  const tax = (income, ...rows) =>
    shown(taxSchema(US), {
      income,
      slabs: rows.map(([from, upTo, rate]) => ({ from, upTo, rate })),
    })

  test("slabs are sorted, and read as printed tables give them", () => {
    const clean = tax("50000", ["0", "10000", "0"], ["10000", "40000", "10"], ["40000", "", "30"])
    expect(clean).toMatchObject({
      result: "$6,000.00",
      "Effective rate": "12%",
      "Marginal rate": "30%",
    })
    expect(
      tax(
        "50,000",
        ["40,001", "", "30%"],
        ["", "", ""],
        ["", "10,000", "0"],
        ["10,001", "40,000", "10"]
      )
    ).toEqual(clean)
  })

  test("a faulty table is refused, naming the rows", () => {
    expect(tax("9", ["50", "", "2"], ["0", "60", "1"])["slabs.0.from"]).toMatch(
      "Slabs 1 and 2 overlap"
    )
    expect(tax("9", ["0", "50", "1"], ["60", "", "2"])["slabs.1.from"]).toMatch(
      "1 and 2 leave a gap"
    )
    expect(tax("90", ["0", "50", "1"])["slabs.0.upTo"]).toMatch("goes past")
    expect(tax("90", ["x", "50", "1"])["slabs.0.from"]).toMatch("digits")
    expect(tax("90", ["", "", ""])["slabs.0.rate"]).toMatch("at least one")
  })

  test("the total is rounded once, and no income means no tax", () => {
    expect(tax("2", ["0", "1", "0.5"], ["1", "", "0.5"]).result).toBe("$0.01")
    expect(tax("0", ["0", "", "10"])).toMatchObject({ result: "$0.00", "Effective rate": "0%" })
  })
})

test.each([
  ["of", "15", "80.5", { result: "12.075" }],
  ["share", "2", "3", { result: "66.6667%" }],
  ["share", "1", "3000000000", { result: "0.00000003333%" }],
  ["share", "1", "0", { y: "The whole can’t be zero." }],
  ["change", "80", "60", { result: "-25%" }],
  ["change", "-50", "-25", { result: "50%" }],
  ["change", "0", "5", { x: "A change from zero has no percentage." }],
])("percentage: %s, %s and %s", (mode, x, y, expected) => {
  expect(shown(percentageSchema(US), { mode, x, y })).toMatchObject(expected)
})

describe("BMI", () => {
  const form = {
    units: "metric",
    centimetres: "200",
    kilograms: "",
    feet: "",
    inches: "",
    pounds: "",
  }
  const bmi = fields => shown(bmiSchema(US), { ...form, ...fields })

  test.each([
    ["99.84", "24.96", "Normal weight"],
    ["100", "25.0", "Overweight"],
    ["73.99", "18.498", "Underweight"],
    ["160", "40.0", "Obesity class III"],
  ])("%s kg at 2 m shows %s, %s", (kilograms, result, band) => {
    expect(bmi({ kilograms })).toEqual({
      result,
      "WHO band": band,
      "Healthy range": "74.0 to 99.9 kg",
    })
  })

  test("in feet, inches and pounds", () => {
    expect(bmi({ units: "imperial", feet: "5", inches: "9", pounds: "160" }).result).toBe("23.6")
    expect(bmi({ units: "imperial", feet: "5.9", pounds: "160" }).feet).toMatch("whole feet")
  })
})

test("a second discount applies to what the first leaves", () => {
  const after = second =>
    shown(discountSchema(countryOf("DE")), {
      price: "2.000",
      first: { kind: "percent", off: "20" },
      second,
    })
  expect(after({ kind: "percent", off: "10" })["Total discount"]).toBe("28%")
  expect(after({ kind: "amount", off: "0,50" }).result).toMatch(/^1\.599,50\s€$/)
  expect(after({ kind: "amount", off: "1601" })["second.off"]).toMatch("more than")
})

test.each([
  ["US", "8,125", "8.125"],
  ["DE", "8.125", "8.125"],
  ["DE", "1.000", "1000"],
  ["FR", "5,5 %", "5.5"],
  ["TR", "%18", "18"],
  ["EG", "١٤٫٥٪", "14.5"],
])("in %s, a rate typed as %s is %s", (code, text, rate) => {
  expect(numberIn(countryOf(code), 0, 1000)(text).toFixed()).toBe(rate)
})
