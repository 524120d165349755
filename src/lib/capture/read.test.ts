import fc from "fast-check"
import { describe, expect, test } from "vitest"

import { comingDays, dayOf, instantAt } from "@/lib/dates/days"
import { builtInCategories } from "@/lib/finance/builtIn"
import { toMoney } from "@/lib/money/amount"
import { countries } from "@/lib/money/country"
import { formatMoney } from "@/lib/money/format"

import { guessCategoryId } from "./categories"
import { readCapture } from "./read"

// A Wednesday.
const now = new Date(2026, 2, 11, 10, 30)
const today = "2026-03-11"
const read = (text, context = {}) => readCapture(text, { now, countryCode: "IN", ...context })

describe("money", () => {
  test.each([
    ["chai 40", "expense", "chai", 4000],
    ["40 Chai", "expense", "Chai", 4000],
    ["chai₹40", "expense", "chai", 4000],
    ["chai ४०", "expense", "chai", 4000],
    ["Rs.500 petrol", "expense", "petrol", 50000],
    ["petrol 500/-", "expense", "petrol", 50000],
    ["1.5k shoes", "expense", "shoes", 150000],
    ["car 5.5 lakh", "expense", "car", 55000000],
    ["SPENT 200 ON FRUIT", "expense", "FRUIT", 20000],
    ["paid 500 to Ravi", "expense", "Ravi", 50000],
    ["got milk 40", "expense", "milk", 4000],
    ["2 coffees 300", "expense", "2 coffees", 30000],
    ["lunch 250 with Ravi", "expense", "lunch with Ravi", 25000],
    ["sun cream 250", "expense", "sun cream", 25000],
    ["monthly pass 500", "expense", "monthly pass", 50000],
    ["yoga class 500", "expense", "yoga class", 50000],
    ["maid salary 5000", "expense", "maid salary", 500000],
    ["+52000 salary", "income", "salary", 5200000],
    ["May salary 52,000", "income", "May salary", 5200000],
    ["got 500 from Dad", "income", "Dad", 50000],
    ["Dad paid back 750", "income", "Dad paid back", 75000],
    ["Dad lent me 200", "income", "Dad lent me", 20000],
    ["I returned 500 to Dad", "expense", "I returned to Dad", 50000],
    ["cook salary 4500", "expense", "cook salary", 450000],
  ])("%s", (text, kind, title, amountMinor) => {
    expect(read(text)).toEqual({ kind, title, amountMinor, date: today })
  })

  test.each([
    ["uber 15 yesterday", "IN", "2026-03-10"],
    ["yesterday 15 uber", "IN", "2026-03-10"],
    ["uber 15.00 friday", "IN", "2026-03-06"],
    ["uber 15 on the 31st", "IN", "2026-01-31"],
    ["uber 15 on 25 dec", "IN", "2025-12-25"],
    ["uber 15 mar 5", "IN", "2026-03-05"],
    ["uber 15 on 3/2", "IN", "2026-02-03"],
    ["uber 15 on 3/2", "US", "2026-03-02"],
    ["uber 15,00 3.2.", "DE", "2026-02-03"],
    ["uber 15,00 am 3.2.", "DE", "2026-02-03"],
    ["uber 15 gestern", "DE", "2026-03-10"],
    ["uber yday evening 15", "IN", "2026-03-10"],
    ["uber 15 rs 2 days back", "IN", "2026-03-09"],
  ])("%s in %s lies in the past", (text, countryCode, date) => {
    expect(read(text, { countryCode })).toEqual({
      kind: "expense",
      title: "uber",
      amountMinor: 1500,
      date,
    })
  })

  test.each([
    ["milk 95p", "GB", 95],
    ["5p bag", "GB", 5],
    ["coffee 3€50", "DE", 350],
    ["water 40 x 2", "IN", undefined],
    ["max out 401k", "US", undefined],
  ])("%s in %s has the amount %s", (text, countryCode, amountMinor) => {
    expect(read(text, { countryCode }).amountMinor).toBe(amountMinor)
  })

  test("reads back any amount as its country writes it", () => {
    fc.assert(
      fc.property(
        fc.constantFrom(...countries),
        fc.integer({ min: 1, max: 1e9 }),
        (country, minor) => {
          const text = `taxi ${formatMoney(toMoney(minor, country.decimals), country)}`
          expect(read(text, { countryCode: country.code }), text).toMatchObject({
            title: "taxi",
            amountMinor: minor,
          })
        }
      ),
      { numRuns: 2000 }
    )
  })

  test.each([
    ["coffee $5", /\$5 is in another currency/],
    ["coffee 5 eur", /Enter the amount in INR/],
    ["coffee 40.5555", /at most 2 decimals/],
    ["coffee 0", /more than zero/],
  ])("%s gives a reason in place of an amount", (text, reason) => {
    expect(read(text)).toEqual({
      kind: "expense",
      title: "coffee",
      date: today,
      amountProblem: expect.stringMatching(reason),
    })
  })
})

describe("tasks", () => {
  test.each(
    `read chapter 12|buy 2 apples|room 204|call 9876543210|plumber +91 98765 43210|run 5 km|5k run
    12 eggs|1/2 kg sugar|taxes 2026|pay Ravi 500|buy sun cream|call May|march 20 km|SAT prep
    movie night|walk for 30 minutes|send weekly report|meet on the 3rd floor
    month end report|seat 12a|call Tomo`.split(/\||\n */)
  )("%s stays whole", text => {
    expect(read(text)).toEqual({ kind: "task", title: text })
  })

  test.each([
    ["call the bank tomorrow 5pm", "call the bank", "2026-03-12", "17:00"],
    ["meeting at 5", "meeting", today, "17:00"],
    ["standup 9:30", "standup", "2026-03-12", "09:30"],
    ["5pm eat cake", "eat cake", today, "17:00"],
    ["pay rent 15000 tomorrow", "pay rent 15000", "2026-03-12"],
    ["rent 15000 due on the 5th", "rent 15000", "2026-04-05"],
    ["read chapter 12 tomorrow", "read chapter 12", "2026-03-12"],
    ["Submit report by Monday", "Submit report", "2026-03-16"],
    ["haircut sat", "haircut", "2026-03-14"],
    ["dentist jan 12", "dentist", "2027-01-12"],
    ["call home tomo evening", "call home", "2026-03-12", "18:00"],
    ["cab 5 am tomo", "cab", "2026-03-12", "05:00"],
    ["call home tomorrow morning 8", "call home", "2026-03-12", "08:00"],
    ["call home in the evening on friday", "call home", "2026-03-13", "18:00"],
    ["movie night tomorrow 8pm", "movie night", "2026-03-12", "20:00"],
    ["parents evening 24th March 5.30pm", "parents evening", "2026-03-24", "17:30"],
    ["send report by eod", "send report", today],
    ["send report eod friday", "send report", "2026-03-13"],
    ["send report by end of week", "send report", "2026-03-13"],
    ["pay fees by month end", "pay fees", "2026-03-31"],
    ["haircut next week thursday", "haircut", "2026-03-19"],
    ["renew pass in a fortnight", "renew pass", "2026-03-25"],
    ["pub friday half 7", "pub", "2026-03-13", "19:30"],
    ["leave at quarter to 4", "leave", today, "15:45"],
    ["leave at quarter to 1", "leave", today, "12:45"],
    ["vet thurs 5:30p", "vet", "2026-03-12", "17:30"],
    ["vet friday 10a", "vet", "2026-03-13", "10:00"],
    ["vet tomorrow 18h", "vet", "2026-03-12", "18:00"],
    ["Arzt am Montag um 14.30 Uhr", "Arzt", "2026-03-16", "14:30"],
    ["Kino heute Abend 8 Uhr", "Kino", today, "20:00"],
    ["Kino morgen Abend", "Kino", "2026-03-12", "18:00"],
    ["call home after 5pm", "call home", today, "17:00"],
    ["Arzt 20. März 10:00", "Arzt", "2026-03-20", "10:00"],
  ])("%s", (text, title, date, time = undefined) => {
    expect(read(text)).toEqual({ kind: "task", title, date, time })
  })

  test.each([8, 9, 11, 14])("next week is the chip’s day on %i March", date => {
    const now = new Date(2026, 2, date)
    expect(read("call home next week", { now }).date).toBe(comingDays(dayOf(now))[2].value)
  })
})

describe("reminders", () => {
  test.each([
    ["remind me to pay rent every month on the 1st", "pay rent", "2026-04-01 09:00 monthly"],
    ["remind me every day at 8 to take 2 pills", "take 2 pills", "2026-03-12 08:00 daily"],
    ["Gym every Wednesday 6am", "Gym", "2026-03-18 06:00 weekly"],
    ["yoga on tuesdays", "yoga", "2026-03-17 09:00 weekly"],
    ["party every year on 29 feb", "party", "2028-02-29 09:00 yearly"],
    ["remind me in 20 minutes about the oven", "the oven", "2026-03-11 10:50"],
    ["REMIND ME TO CALL DAD TONIGHT", "CALL DAD", "2026-03-11 20:00"],
    ["remind me to stretch", "stretch", "2026-03-11 11:00"],
    ["back up end of every month", "back up", "2026-03-31 09:00 monthly"],
    ["wake me up at 6", "wake me up", "2026-03-12 06:00"],
    ["Yoga jeden Dienstag 18 Uhr", "Yoga", "2026-03-17 18:00 weekly"],
  ])("%s", (text, title, ring) => {
    const [date, time, repeat] = ring.split(" ")
    expect(read(text)).toEqual({ kind: "reminder", title, date, time, repeat })
  })

  test("a repeating amount is a bill", () => {
    expect(read("netflix 649 monthly on the 15th")).toMatchObject({
      title: "netflix",
      amountMinor: 64900,
      direction: "expense",
      date: "2026-03-15",
    })
  })

  test.each(["sip 45 every month on 5th", "gym 45/month", "tv licence 45 yearly"])(
    "%s is a bill",
    text => {
      expect(read(text)).toMatchObject({ kind: "reminder", amountMinor: 4500 })
    }
  )

  test("the 31st survives a short first month", () => {
    expect(read("back up every month on the 31st", { now: new Date(2026, 3, 2) })).toMatchObject({
      date: "2026-04-30",
      repeatFrom: "2026-03-31",
    })
  })

  test("says when it can't keep a rhythm or a time", () => {
    expect(read("bins every 2 weeks").repeat).toBeUndefined()
    expect(read("gym every mon and thu").notice).toMatch(/rings once/)
    expect(read("remind me today at 9am to run").notice).toMatch(/has passed/)
  })

  test("a repeat always starts in the future", () => {
    fc.assert(
      fc.property(
        fc.date({ min: new Date(2024, 0), max: new Date(2040, 0), noInvalidDate: true }),
        fc.constantFrom("day", "week", "friday", "month", "month on the 30th", "year", "5 may"),
        fc.constantFrom("", "at 7", "at 11:59pm", "in the evening"),
        (now, rhythm, clock) => {
          const { date, time, repeat } = read(`stretch every ${rhythm} ${clock}`, { now })
          expect(repeat).toBeDefined()
          expect(instantAt(date, time) > now).toBe(true)
        }
      ),
      { numRuns: 500 }
    )
  })
})

test("a note keeps every word", () => {
  expect(read("Note: gate code 4471")).toMatchObject({ kind: "note", title: "gate code 4471" })
  expect(read("note: Trip\ntaxi 40")).toEqual({ kind: "note", title: "Trip", body: "taxi 40" })
  const paste = "word 12 ".repeat(12_500).trim()
  expect(read(paste)).toMatchObject({ kind: "note", body: paste })
})

test("the owner's choice of kind wins", () => {
  expect(read("chai 40", { kind: "task" })).toEqual({ kind: "task", title: "chai 40" })
  expect(read("room 204", { kind: "income" })).toMatchObject({ kind: "income", amountMinor: 20400 })
  expect(read("call friday", { kind: "reminder" })).toMatchObject({
    date: "2026-03-13",
    time: "09:00",
  })
})

test("a known payee tips a doubtful line, but not a plan", () => {
  const isKnownPayee = title => title === "Murugan"
  expect(read("Murugan 8").kind).toBe("task")
  expect(read("Murugan 8", { isKnownPayee }).kind).toBe("expense")
  expect(read("Murugan 8 tomorrow", { isKnownPayee }).kind).toBe("task")
})

test.each([
  ["Chai", "expense", "food"],
  ["uber to the hotel", "expense", "transport"],
  ["UBER EATS", "expense", "food"],
  ["gas bill", "expense", "bills"],
  ["tomatoes", "expense", "groceries"],
  ["March salary", "income", "salary"],
])("the first guess for %s", (title, type, id) => {
  expect(guessCategoryId(title, type)).toBe(id)
  expect(builtInCategories).toContainEqual(expect.objectContaining({ id, type }))
})

test("any text gives a well-formed answer", () => {
  const words =
    `remind me|every|month|year|on the|31st|next month|29 feb|31/2|5|40.5|1,2,3|9e9|99999999
    k|₹|$|+|at|pm|in|years|ago|sat|yesterday|paid|debited|a/c XX12|due|note:|0001-01-01`.split(
      /\||\n */
    )
  fc.assert(
    fc.property(
      fc.array(
        fc.oneof({ arbitrary: fc.constantFrom(...words), weight: 9 }, fc.string({ unit: "binary" }))
      ),
      fc.constantFrom(undefined, "expense", "task", "reminder"),
      (parts, kind) => {
        const { date = today, time = "00:00", amountMinor = 1 } = read(parts.join(" "), { kind })
        expect(`${date} ${time}`).toMatch(/^\d{4}-\d\d-\d\d \d\d:\d\d$/)
        expect(Number.isSafeInteger(amountMinor) && amountMinor > 0).toBe(true)
      }
    ),
    { numRuns: 2000, examples: [[["remind me in 9999 years every day"], undefined]] }
  )
})
