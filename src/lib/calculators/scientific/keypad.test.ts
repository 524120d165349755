import { expect, test } from "vitest"

import { countries, countryOf } from "@/lib/money/country"
import { settingsSchema } from "@/lib/records/schemas/settings"

import { openTestStore } from "../../../../test/support/records"
import { answerOf } from "../expression"
import { entryOf, erase, insert, insertNumber, startAfterResult } from "./entry"
import { formatResult, plainResult, readoutOf, rememberResult } from "./readout"

const read = (text, answer = null, code = "US") =>
  readoutOf(text, { angle: "rad", answer }, countryOf(code))
const answerTo = text => answerOf(read(text).term, { angle: "rad", answer: null })

test("the e key never turns into an exponent", () => {
  expect([..."2e+3"].reduce(insert, entryOf("")).text).toBe("2×e+3")
  expect(insert(entryOf("", "e+3"), "2").text).toBe("2×e+3")
})

test("the EE key never turns into the constant", () => {
  expect(read("5E−3").result).toBe("0.005")
  for (const text of ["5E", "2+E3", "5E(3)"]) expect(read(text).kind).toBe("malformed")
})

test("keys act at the cursor, and backspace takes a function whole", () => {
  expect(insert(entryOf("1", "3"), "2")).toEqual(entryOf("12", "3"))
  expect(erase(entryOf("2+asin(", "1)"))).toEqual(entryOf("2+", "1)"))
  expect(erase({ text: "12345", selection: { start: 1, end: 4 } })).toEqual(entryOf("1", "5"))
})

test("a reused result keeps its own digits and sign", () => {
  expect(insertNumber(entryOf("2"), "5").text).toBe("2(5)")
  expect(insertNumber(entryOf("", "^2"), "-5").text).toBe("(-5)^2")
  expect(["×", "7"].map(key => startAfterResult(key).text)).toEqual(["Ans×", "7"])
})

test("Ans loses nothing to the display's rounding", () => {
  expect(read("Ans×3−1", answerTo("1÷3")).result).toBe("0")
  expect(read("sin(Ans", answerTo("π")).result).toBe("0")
  expect(read("Ans").kind).toBe("refused")
})

test("numbers are read and shown in the country's form", () => {
  const { result } = read("1.000,5×2+0,25", null, "DE")
  expect(formatResult(result, countryOf("DE"))).toBe("2.001,25")
  expect(plainResult(read("2÷3e20").result, countryOf("DE"))).toBe("6,666666666666667E-21")
})

test("a result reads back as any country shows it", () => {
  for (const country of countries) {
    const shown = formatResult("-1234567.125", country)
    expect(read(shown, null, country.code).result, shown).toBe("-1234567.125")
  }
  for (const text of ["1 23", "1 2345", "0.5 100"]) expect(read(text).kind).toBe("malformed")
})

test("the last twenty results are remembered in a form that a backup accepts", async () => {
  const { store } = await openTestStore()
  const extremes = ["-1e-9998/3", "3248!", "1e900+1/3-1e900", "1e-9/7", "9".repeat(2000), "0"]
  for (const text of [...extremes, ...Array.from({ length: 20 }, (_, n) => `${n}+1`)]) {
    await store.commit(rememberResult(read(text), answerTo(text)))
    const { settings } = store.records()
    expect(settingsSchema.parse(JSON.parse(JSON.stringify(settings)))).toEqual(settings)
  }
  expect(store.records().settings.recentResults).toHaveLength(20)
})
