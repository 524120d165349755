import fc from "fast-check"
import { expect, test } from "vitest"

import { minorOf, readAmount } from "./amounts"
import { readDate } from "./dates"

const LOCALES =
  "en-US en-GB en-IN de-DE fr-FR es-ES pt-BR it-IT nl-NL sv-SE pl-PL tr-TR ru-RU id-ID ja-JP ko-KR"
const locale = fc.constantFrom(...LOCALES.split(" "))

test("amounts read back as any region writes them", () => {
  const currency = fc.constantFrom("USD", "EUR", "INR", "BRL", "PLN", "SEK", "CHF")
  const currencySign = fc.constantFrom("standard", "accounting")
  fc.assert(
    fc.property(
      fc.integer(),
      locale,
      fc.record({ currency, currencySign }),
      (minor, tag, style) => {
        const cell = (minor / 100).toLocaleString(tag, { style: "currency", ...style })
        expect(minorOf(readAmount(cell, "."), 2)).toBe(minor)
      }
    )
  )
})

test.each([
  ["8,10-", -810],
  ["100,-", 10000],
  ["Rs. 500/-", 50000],
  ["$.23", 23],
  ["-29.999999999999996", -3000],
  ["-4.5E-01", -45],
  ["7.2e+04", 7200000],
])("%s is %i", (cell, minor) => {
  expect(minorOf(readAmount(cell, "."), 2)).toBe(minor)
})

test.each(["12 apples", "1.2.3", "5%", "2026-03-02", "10:30", "NaN"])("%s is no amount", cell => {
  expect(readAmount(cell, ".")).toBeUndefined()
})

test("dates read back as any region spells them", () => {
  const day = fc.date({
    min: new Date("1990-01-01"),
    max: new Date("2060-01-01"),
    noInvalidDate: true,
  })
  fc.assert(
    fc.property(day, locale, fc.constantFrom("medium", "long"), (date, tag, dateStyle) => {
      const cell = date.toLocaleDateString(tag, { dateStyle, timeZone: "UTC" })
      expect(readDate(cell)?.dmy, cell).toBe(date.toISOString().slice(0, 10))
    }),
    { numRuns: 1000 }
  )
})

test.each([
  "2026-03-14T23:30:00.000-08:00",
  "Sat, 14 Mar 2026 23:30:00 GMT",
  "Sat Mar 14 23:30:00 GMT+05:30 2026",
  "March 14th, 2026 at 11:30 PM",
  "20260314233000",
  "14032026",
  "14/03/2569",
  "115/03/14",
  "46095",
])("%s is 14 March 2026", cell => {
  expect(readDate(cell, true)?.dmy).toBe("2026-03-14")
})
