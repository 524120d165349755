import { zipSync } from "fflate"
import { describe, expect, test } from "vitest"

import { UserFacingError } from "@/lib/errors"
import { Cancelled, createProgress } from "@/lib/progress"

import { readStatement } from "./statement"
import { MAX_STATEMENT_BYTES, MAX_STATEMENT_ROWS } from "./statement/limits"

const read = (text, options = {}) =>
  readStatement(Buffer.from(text.replace(/\n +/g, "\n")), { decimals: 2, ...options })
const amountsOf = ({ rows }) => rows.map(row => row.amountMinor)
const datesOf = ({ rows }) => rows.map(row => row.date)
const reasonsOf = ({ skipped }) => skipped.map(({ line, reason }) => `${line}: ${reason}`)

const LAYOUTS = {
  "signed amounts": `Date,Description,Amount
    2026-03-02,Bakery,-4.50
    2026-03-13,Acme,"1,200.00"
    2026-03-14,Books,-30`,
  "debit and credit columns between titles and totals": `Account:,0042,Printed,01/04/2026
    Value Dt,Txn Date,Narration,Ref No.,Withdrawal Amt.,Deposit Amt.,Balance
    03/03/26,02/03/26,Bakery,11,4.50,-,95.50
    14/03/26,13/03/26,Acme,12,0.00,1200.00,1295.50
    15/03/26,14/03/26,Books,13,30.00,,1265.50
    ,,Total,,34.50,1200.00,`,
  "a summary table first": `Due date,Total
    03/31/2026,34.50
    Posted Date,Payee,Amount
    03/02/2026,Bakery,($4.50)
    03/13/2026,Acme,"$1,200.00"
    03/14/2026,Books,($30.00)`,
  "a flag column": `Datum;Omschrijving;Af Bij;Bedrag (EUR)
    20260302;Bakery;Af;4,50
    20260313;Acme;Bij;1.200
    20260314;Books;Af;30`,
  "flags beside the amounts": `Date|Details|Amount
    2 Mar 2026|Bakery|Rs.4.50 Dr
    13 Mar 2026|Acme|Rs.1,200.00 Cr
    14 Mar 2026|Books|Rs.30.00 Dr`,
  "only credits marked": `Date,Details,Amount,
    02-Mar-26,Bakery,4.50,
    13-Mar-26,Acme,1200.00,CR
    14-Mar-26,Books,30.00,`,
  "a card that names its purchases": `Date,Merchant,Type,Amount
    3/2/2026,Bakery,Purchase,4.50
    3/13/2026,Acme,Payment,-1200.00
    3/14/2026,Books,Purchase,30.00`,
  "foreign amounts": `Date,Payee,Original amount,Original currency,Rate,Amount in EUR
    2026-03-02,Bakery,-5.00,USD,0.9,-4.50
    2026-03-13,Acme,1200.00,EUR,1.0,1200.00
    2026-03-14,Books,-30.00,EUR,1.0,-30.00`,
  "a fee that the balance shows": `Date,Description,Amount,Fee,Balance
    2026-03-02 09:15:00,Bakery,-4.50,0.00,95.50
    2026-03-13 23:59:00,Acme,1200.00,0.00,1295.50
    2026-03-14 00:01:00,Books,-29.00,1.00,1265.50`,
  "flags in a column that is headed as one side": `Date,Details,Credit
    2026:03:02,Bakery,4.50Dr
    2026:03:13,Acme,1200.00Cr
    2026:03:14,Books,30.00Dr`,
  "dated balances and turnovers": `Data,Aprašymas,Ref,Suma,D/K
    2026-03-01,Likutis pradžiai,,100.00,K
    2026-03-02,Bakery,,4.50,D
    2026-03-13,Acme,,1200.00,K
    2026-03-14,Books,,30.00,D
    2026-03-31,Apyvarta,,34.50,D
    2026-03-31,,Endsaldo,1265.50,K`,
  "dated totals, and amounts added in floating point": `Date,Details,Amount (after fees)
    2026-03-02,Bakery,-4.500000000000001
    2026-03-13,Acme,1200.0
    2026-03-14,Books,-29.999999999999996
    2026-03-31,Total debits,-34.5
    2026-03-31,Total available bal.,1265.5`,
  "a yes or no under Pending": `Date,Label,Member name,Amount,Pending
    2026-03-02,Bakery,Al,-4.50,false
    2026-03-13,Acme,Bo,1200.00,false
    2026-03-14,Books,Al,-30.00,false
    2026-03-15,Taxi,Bo,-9.00,true`,
  "a row with neither booking date nor balance": `Bakery;2026-03-02;2026-03-03;-4,50;95,50
    Acme;2026-03-13;2026-03-13;1200,00;1295,50
    Books;2026-03-14;2026-03-16;-30,00;1265,50
    Taxi;2026-03-15;-;-9,00;-`,
  "an empty amount column beside fees": `Date,Details,Amount,Balance,Fees,Target amount
    2026-03-02,Bakery,-4.50,10.00,0,
    2026-03-13,Acme,1200.00,9.00,1.00,
    2026-03-14,Books,-30.00,70.00,0,`,
  "a currency that is that of purchases abroad": `Date,Details,Currency,Foreign,Amount,Balance
    2026-03-02,Bakery,USD,5.00,-4.50,95.50
    2026-03-13,Acme,EUR,,1200.00,1295.50
    2026-03-14,Books,EUR,30.00,-30.00,1265.50`,
  "an unnamed balance with gaps": `2026-03-02,Bakery,-4.50,95.50
    2026-03-13,Acme,1200.00,1250.25
    2026-03-14,Books,-30.00,1100.75`,
  "no header": `2026-03-02,101,Bakery,4.50,,95.50
    2026-03-13,0,Acme,,1200.00,1295.50
    2026-03-14,102,Books,30.00,,1265.50`,
  "headings in an unknown language": `Tarehe\tMaelezo\tSalio\tKiasi
    02.03.2026\tBakery\t95.50\t-4.50
    13.03.2026\tAcme\t1'295.50\t1'200.00
    14.03.2026\tBooks\t1'265.50\t-30.00`,
  "Japanese headings": `取引日,摘要,お預入れ,お引出し
    2026年3月2日,Bakery,,4.5
    2026年3月13日,Acme,1200,
    2026年3月14日,Books,,30`,
}

const SAVINGS = [
  text => text,
  text => `\ufeff${text.replaceAll("\n", "\r\n")}\r\n`,
  text => text.replaceAll("\n", "\r"),
  text => text.replaceAll("\n", "\n\n"),
  text => `My statement\n\n${text.toUpperCase()}\nEnd of statement`,
]

test.each(Object.entries(LAYOUTS))("reads %s, however it is saved", async (_, text) => {
  for (const save of SAVINGS) {
    const { rows, questions } = await read(save(text))
    expect(rows.map(row => [row.date, row.amountMinor, row.note.toLowerCase()])).toEqual([
      ["2026-03-02", -450, "bakery"],
      ["2026-03-13", 120000, "acme"],
      ["2026-03-14", -3000, "books"],
    ])
    expect(questions).toEqual([])
  }
})

describe("questions", () => {
  const earlyDays = "Date,Note,Amount\n01/02/2026,Tea,-2\n03/02/2026,Tea,-2"

  test("dates that read both ways are asked about, unless a title settles them", async () => {
    expect((await read(earlyDays)).questions).toEqual(["dateOrder"])
    const answered = await read(earlyDays, { dateOrder: "mdy" })
    const titled = await read(`Printed on 03/28/2026\n${earlyDays}`)
    for (const statement of [answered, titled]) {
      expect(datesOf(statement)).toEqual(["2026-01-02", "2026-03-02"])
      expect(statement).toMatchObject({ questions: [], dateOrder: "mdy" })
    }
  })

  test("mixed date orders are asked about", async () => {
    const statement = await read("Date,Amount\n13/02/2026,-2\n02/14/2026,-2")
    expect(statement.questions).toContain("dateOrder")
  })

  test("a short year comes first where the days would scatter", async () => {
    const statement = await read("Date,Amount\n26-03-02,-2\n26-03-21,-2")
    expect([datesOf(statement), statement.questions]).toEqual([["2026-03-02", "2026-03-21"], []])
  })

  test.each([
    ["unsigned amounts", "2026-03-02,Tea,2,\n2026-03-03,Bus,3,", [-200, -300]],
    [
      "a card whose balance is what is owed",
      "2026-03-02,Tea,2,12\n2026-03-03,Bus,3,15\n2026-03-04,Payment,-15,0",
      [-200, -300, 1500],
    ],
  ])("the sign of %s is asked about", async (_, body, spending) => {
    const text = `Date,Note,Amount,Balance\n${body}`
    expect((await read(text)).questions).toEqual(["sign"])
    const answered = await read(text, { positiveIs: "out" })
    expect([amountsOf(answered), answered.questions]).toEqual([spending, []])
    expect(amountsOf(await read(text, { positiveIs: "in" }))).toEqual(spending.map(it => -it))
  })

  test("a balance directs all unsigned amounts but the first", async () => {
    const statement = await read(`Date,Note,Amount,Balance
      2026-03-02,Tea,2,98\n2026-03-03,Gift,50,148\n2026-03-04,Bus,3,145\n2026-03-05,Bus,4,141`)
    expect([amountsOf(statement), statement.questions]).toEqual([
      [-200, 5000, -300, -400],
      ["sign"],
    ])
  })

  test("unnamed money columns are asked about, and take corrected roles", async () => {
    const text = "2026-03-02,Tea,,2.50\n2026-03-03,Gift,50.00,"
    const { questions, columns } = await read(text)
    expect(questions).toEqual(["columns"])
    expect(columns[1]).toEqual({ heading: "", samples: ["Tea", "Gift"], role: "note" })
    const answered = await read(text, { roles: ["date", "note", "moneyIn", "moneyOut"] })
    expect([amountsOf(answered), answered.questions]).toEqual([[-250, 5000], []])
  })

  test.each([
    ["mixed currencies", "Date,Amount,Currency\n2026-03-02,-2,EUR\n2026-03-03,-300,JPY"],
    [
      "a balance for each currency",
      "Date,Currency,Amount,Balance\n2026-03-02,EUR,-2,8\n2026-03-03,EUR,-3,5\n2026-03-04,USD,-1,9\n2026-03-05,USD,-4,5",
    ],
    [
      "amounts split by their comma",
      "Date,Note,Amount\n2026-03-02,Tea,-2,50\n2026-03-03,Bus,-3,10",
    ],
    ["a second table", "Date,Debit\n2026-03-02,2\n2026-03-03,3\nDate,Credit\n2026-03-04,50"],
    ["a point that may group thousands", "Date,Amount\n2026-03-02,-1.250"],
  ])("columns are asked about for %s", async (_, text) => {
    expect((await read(text)).questions).toContain("columns")
  })
})

describe("rows", () => {
  test("each skipped row has its line and reason, and equal rows both count", async () => {
    const statement = await read(`Date,Description,Amount,Status
      2026-03-01,Opening balance,100.00,
      2026-03-02,"Tea\nfor two",-2.00,Completed

      2026-03-02,"Tea\nfor two",-2.00,Completed
      2026-03-03,Shoes,-60.00,Declined
      Pending,Taxi,-9.00,
      2026-02-30,Bus,-3.00,Completed
      2026-03-04,Check,0.00,Completed
      2026-03-05,Lunch,about 8,Completed
      2026-03-06,Moon,-99999999999.00,Completed`)
    expect(statement.rows.map(row => row.line)).toEqual([3, 6])
    expect(reasonsOf(statement)).toEqual([
      "2: This is a balance, not a transaction.",
      "8: This is pending, or didn’t go through.",
      "9: This is pending, or didn’t go through.",
      "10: The date can’t be read.",
      "11: The amount is zero.",
      "12: The amount can’t be read.",
      "13: The amount is too large.",
    ])
  })

  test("stray quotes and separators swallow no row and move no amount", async () => {
    const statement = await read(`Date,Description,Amount
      2026-03-01,"Joe's" diner,-1.00
      2026-03-02,"The "Best" shop",-2.00
      2026-03-03,"Unclosed,-3.00
      2026-03-04,Smith, Jones,-4.00
      2026-03-05, "Tea, milk", "-5.00"

      ,and sugar,
      2026-03-06,Rent,-1,200.00`)
    expect(statement.rows.map(row => [row.note, row.amountMinor])).toEqual([
      [`"Joe's" diner`, -100],
      ['The "Best" shop', -200],
      ['"Unclosed', -300],
      ["Smith, Jones", -400],
      ["Tea, milk and sugar", -500],
    ])
    expect(reasonsOf(statement)).toEqual(["9: This row has more cells than the others."])
  })

  test.each(["Total", "New Balance", "Balance transfer"])("%s is a payment", async note => {
    expect(amountsOf(await read(`Date,Note,Amount\n2026-03-01,${note},-5`))).toEqual([-500])
  })

  test("a debit of the unusual sign is a reversal", async () => {
    const text = "Date,Debit,Credit\n2026-03-01,5,\n2026-03-02,6,\n2026-03-03,-5,"
    expect(amountsOf(await read(text))).toEqual([-500, -600, 500])
  })

  test("the note names the other party, beside the file's category and account", async () => {
    const { rows } = await read(`Date,Wallet,Category group,Category,Payer,Payee,Memo,Amount
      2026-03-01,Bank,Daily,Food,Me,Bakery,Rolls,-2
      2026-03-02,Bank,Monthly,Work,Acme,Me,,90`)
    expect(rows).toMatchObject([
      { note: "Bakery · Rolls", category: "Food", account: "Bank" },
      { note: "Acme", category: "Work", account: "Bank" },
    ])
  })

  test("nothing is rounded: the file says how many decimals it needs", async () => {
    const text = "Date,Amount\n2026-03-01,-500.00\n2026-03-02,-12.75"
    const whole = await read(text, { decimals: 0 })
    expect([amountsOf(whole), whole.decimalsNeeded]).toEqual([[-500], 2])
    expect(reasonsOf(whole)).toEqual(["3: The amount has too many decimals."])
    expect(amountsOf(await read(text, { decimals: 2 }))).toEqual([-50000, -1275])
  })

  test("three digits after a lone mark follow the currency", async () => {
    expect(amountsOf(await read("Datum;Betrag\n2026-03-01;-1.250"))).toEqual([-125000])
    expect(amountsOf(await read("Date,Amount\n2026-03-01,-1.250", { decimals: 3 }))).toEqual([
      -1250,
    ])
    expect((await read("Date,Amount (KWD)\n2026-03-01,-1.255")).decimalsNeeded).toBe(3)
  })
})

test.each([
  ["a PDF", Buffer.from("%PDF-1.7"), /PDF.*as CSV/],
  ["an XLS file", Uint8Array.of(0xd0, 0xcf, 0x11, 0xe0), /Excel.*save it as CSV/],
  ["an XLSX file", zipSync({ "xl/workbook.xml": new Uint8Array(1) }), /save it as CSV/],
  ["a web page named XLS", Buffer.from("<html><table>"), /save it as CSV/],
  ["an OFX file", Buffer.from("OFXHEADER:100"), /as CSV/],
  ["an empty file", new Uint8Array(0), /empty/],
  ["prose", Buffer.from("Dear diary, nothing happened."), /No transactions/],
  ["a bare header", Buffer.from("Date,Amount\n"), /no transactions/],
  ["dates without years", Buffer.from("Date,Amount\n12/29,-5"), /line 2.*a year/],
  ["too many bytes", new Uint8Array(MAX_STATEMENT_BYTES + 1), /at most 30 MB/],
  ["too many rows", Buffer.from("a\n".repeat(MAX_STATEMENT_ROWS + 2)), /200,000 rows/],
])("%s gets a message that says what to do", async (_, bytes, message) => {
  const error = await readStatement(bytes, { decimals: 2 }).catch(thrown => thrown)
  expect(error).toBeInstanceOf(UserFacingError)
  expect(error.message).toMatch(message)
})

test("a long file reports its progress and can be cancelled", async () => {
  const text = `Date,Note,Amount\n${'2026-03-01,"Tea\nand cake",-2.00\n'.repeat(3000)}`
  const percents = []
  const { rows } = await read(
    text,
    createProgress(percent => percents.push(percent))
  )
  expect([rows.length, rows.at(-1).line]).toEqual([3000, 6000])
  expect(percents).toEqual(percents.toSorted((a, b) => a - b))
  expect([percents[0], percents.at(-1)]).toEqual([0, 100])

  const progress = createProgress(percent => percent > 50 && progress.cancel())
  await expect(read(text, progress)).rejects.toBeInstanceOf(Cancelled)
})
