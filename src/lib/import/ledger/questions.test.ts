import { expect, test } from "vitest"

import { createDateFormat } from "@/lib/dates/format"
import { countryOf } from "@/lib/money/country"

import { askAbout } from "./questions"
import { openStatement } from "./source"

const HEAD = "Date,Description,Amount"

test.each([
  [
    `${HEAD}\n01/01/2027,Tea,-1\n03/04/2027,Bus,-2`,
    "Does 03/04/2027 mean 3 Apr 2027 or 4 Mar 2027?",
    "4 Mar 2027",
    [{}, { date: "2027-03-04" }],
  ],
  [
    `${HEAD}\n2027-03-04,Tea,4.50`,
    "Money out or in: £4.50 for “Tea”?",
    "Money out",
    [{ amountMinor: -450 }],
  ],
  [
    `${HEAD}\n2027-03-04,,4.50`,
    "Money out or in: £4.50 on line 2?",
    "Money in",
    [{ amountMinor: 450 }],
  ],
  [
    `${HEAD}\n2027-03-04,Tea,-1.250`,
    "Does 1.250 mean 1250, or 1 and a fraction?",
    "1250",
    [{ amountMinor: -125_000 }],
  ],
  [
    `${HEAD}\n2027-03-04,Tea,-1.255`,
    "Does 1.255 mean 1255, or 1 and a fraction?",
    "1 and a fraction",
    [{ amountMinor: -1255 }],
  ],
  [
    `${HEAD},Currency\n2027-03-04,Tea,-1,EUR\n2027-03-05,Bus,-2,GBP`,
    "Which rows do you want: EUR or GBP?",
    "Only GBP",
    [{ note: "Bus" }],
  ],
  [
    `${HEAD},Currency\n2027-03-04,Tea,-1,EUR`,
    "This file is in EUR. Count its amounts as GBP?",
    "Count as GBP",
    [{ amountMinor: -100 }],
  ],
  [
    "2027-03-04,Tea,-1.50,-7.25\n2027-03-05,Bus,-2.10,-3.40",
    "Is “Column 1” (2027-03-04) the date, and “Column 3” (-1.50) the amount?",
    "Yes",
    [{ amountMinor: -150 }, {}],
  ],
  [
    `${HEAD}\n2027-03-04,Tea,-1\n2027-03-05,Bus,-2\n2027-03-06,Gym,lots`,
    "Some rows can’t be read",
    "Go on",
    [{}, {}],
  ],
])(
  "%# asks with the file's values, and the answer settles it",
  async (text, title, label, rows) => {
    const open = answers =>
      openStatement(Buffer.from(text), { decimals: 2, country: countryOf("GB"), ...answers })
    const source = await open({})
    const ask = read =>
      askAbout(source.doubts[0], read, countryOf("GB"), createDateFormat("GB", "2027-03-10"))
    const answered = await open(ask(source).options.find(option => option.label === label).answers)
    expect([ask(source).title, ask(answered).title]).toEqual([title, title])
    expect(answered.doubts).toEqual([])
    expect(answered.rows.map(({ row }) => row)).toMatchObject(rows)
  }
)

test("the sign is asked about an ordinary row", async () => {
  const text = `${HEAD}\n2027-03-01,Acme,900\n2027-03-02,Refund,5\n2027-03-04,Tea,2`
  const { examples } = await openStatement(Buffer.from(text), { decimals: 2 })
  expect(examples.signedRow.note).toBe("Tea")
})

test("choosing the columns answers no other doubt", async () => {
  const text = `${HEAD},Currency\n2027-03-04,Tea,-1.250,EUR\n2027-03-05,Bus,-2,GBP`
  const roles = ["date", "note", "amount", "currency"]
  const { doubts } = await openStatement(Buffer.from(text), { decimals: 2, roles })
  expect(doubts).toEqual(["decimalMark", "currency"])
})

test.each([
  [`${HEAD}\n2027-03-04,Tea,-$1`, "GB", "CA"],
  [`${HEAD}\n2027-03-04,Tea,-Rs.1`, "US", "IN"],
  [`${HEAD} (TRY)\n2027-03-04,Tea,-1`, "DE", "TR"],
  [`Currency:,EUR\n${HEAD}\n2027-03-04,Tea,-1`, "GB", "FR"],
])("%j is asked about in %s, but not in %s", async (text, abroad, home) => {
  const doubtsIn = async code =>
    (await openStatement(Buffer.from(text), { decimals: 2, country: countryOf(code) })).doubts
  expect([await doubtsIn(abroad), await doubtsIn(home)]).toEqual([["currency"], []])
})
