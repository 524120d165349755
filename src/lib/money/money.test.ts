import fc from "fast-check"
import { describe, expect, it } from "vitest"

import { moneyOf, MoneySum, toMoney } from "./amount"
import { countries, countryOf } from "./country"
import { formatForInput, formatMoney } from "./format"
import { parseAmount, parseStoredAmount } from "./parse"

const anyCountry = fc.constantFrom(...countries)
const anyAmount = fc.record({
  amountMinor: fc.integer({ min: 1, max: 1e12 }),
  decimals: fc.constantFrom(0, 2, 3),
})

describe("parseAmount", () => {
  it.each([
    ["19.99", "US", 1999],
    ["0.29", "US", 29],
    ["1.1", "US", 110],
    [".5", "US", 50],
    ["5.", "US", 500],
    ["7,25", "US", 725],
    ["7,25", "DE", 725],
    ["7.25", "DE", 725],
    ["7,25", "KW", 7250],
    ["1,23,456.50", "US", 12345650],
    ["1 234,50", "IN", 123450],
    ["1’234.50", "CH", 123450],
    ["₹ 1,200", "IN", 120000],
    ["Rs.500/-", "IN", 50000],
    ["inr 40", "IN", 4000],
    ["12,50 €", "DE", 1250],
    ["$.50", "US", 50],
    ["१२०", "IN", 12000],
    ["١٢٫٥", "AE", 1250],
    ["1,234", "US", 123400],
    ["1.234", "DE", 123400],
    ["1.234", "KW", 1234],
    ["73500", "JP", 73500],
    ["100.00", "JP", 100],
    ["10000000000", "US", 1e12],
    ["12,500", "TN", 12500],
    ["Gs. 50.000", "PY", 50000],
    ["US$ 12.50", "US", 1250],
    ["NT$120", "TW", 12000],
    ["12,- €", "DE", 1200],
    ["1.234,–", "US", 123400],
    ["Fr. 12.–", "CH", 1200],
    ["12:-", "SE", 1200],
    ["Rp.15.000,-", "ID", 15000],
    ["KSh 500/=", "KE", 50000],
    ["INR.500", "IN", 50000],
    ["Rs.50", "IN", 5000],
    ["රු.50", "LK", 5000],
    ["１，２００円", "JP", 1200],
    ["￦5,000", "KR", 5000],
    ["5000원", "KR", 5000],
    ["50.000đ", "VN", 50000],
    ["100 руб.", "RU", 10000],
    ["12,50 TL", "TR", 1250],
    ["12 euros", "FR", 1200],
    ["S/. 12.50", "PE", 1250],
    ["\u061c١٢،٥٠ ر.س", "SA", 1250],
    ["\u202a₹12\u202c", "IN", 1200],
  ])("reads %s in %s as %i", (text, country, minor) => {
    expect(parseAmount(text, country)).toBe(minor)
  })

  it.each([
    ["1.234", /at most 2 decimals/],
    ["1.200", /leave out the separator/],
    ["1.2.3", /out of place/],
    ["1,2345.00", /out of place/],
    ["12 34", /out of place/],
    ["12abc", /digits only/],
    ["1e3", /digits only/],
    ["2²", /digits only/],
    ["--5", /digits only/],
    ["5-", /digits only/],
    ["50¢", /digits only/],
    ["5k$", /digits only/],
    ["12,-50", /digits only/],
    ["12\t500", /digits only/],
    ["USD.50", /digits only/],
    ["0", /more than zero/],
    ["-5", /more than zero/],
    ["-$5", /more than zero/],
    ["10000000000.01", /at most \$10,000,000,000.00/],
    [" ", /Enter an amount/],
  ])("refuses %j in the US", (text, reason) => {
    expect(() => parseAmount(text, "US")).toThrow(reason)
  })

  it.each([
    ["KD.500", "KW"],
    ["5K", "ZM"],
  ])("refuses %s in %s, where it reads two ways", (text, country) => {
    expect(() => parseAmount(text, country)).toThrow(/digits only/)
  })

  it("reads back what the formatter shows, in every country", () => {
    fc.assert(
      fc.property(fc.integer({ min: 1, max: 1e12 }), minor => {
        for (const country of countries) {
          expect(
            parseAmount(formatMoney(toMoney(minor, country.decimals), country), country.code)
          ).toBe(minor)
        }
      }),
      { numRuns: 20, examples: [[1234], [123400]] }
    )
  })

  it("keeps the stored integer when an amount is reopened and saved in any country", () => {
    fc.assert(
      fc.property(anyAmount, anyCountry, (existing, country) => {
        expect(
          parseStoredAmount(formatForInput(moneyOf(existing), country), country, { existing })
        ).toEqual(existing)
      })
    )
  })
})

describe("formatMoney", () => {
  it.each([
    [12345650, "IN", "₹1,23,456.50"],
    [123450, "DE", "1.234,50 €"],
    [10000, "JP", "¥100"],
    [10000, "KW", "KD 100.000"],
    [10000, "US", "$100.00"],
    [1250, "JP", "¥12.50"],
    [-5, "US", "-$0.05"],
    [-0, "US", "$0.00"],
  ])("shows %i hundredths in %s as %s", (minor, code, text) => {
    expect(formatMoney(toMoney(minor, 2), countryOf(code))).toBe(text)
  })
})

it("sums exactly past 2^53", () => {
  fc.assert(
    fc.property(fc.array(anyAmount), amounts => {
      const all = [...Array(12).fill({ amountMinor: 1e12 - 1, decimals: 0 }), ...amounts]
      const sum = new MoneySum()
      all.forEach(({ amountMinor, decimals }) => sum.add(amountMinor, decimals))
      expect(sum.total()).toBe(
        all.reduce(
          (total, each) => total + BigInt(each.amountMinor) * 10n ** BigInt(3 - each.decimals),
          0n
        )
      )
    })
  )
})
