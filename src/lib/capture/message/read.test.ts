import { expect, test } from "vitest"

import { readCapture } from "../read"

const now = new Date(2026, 2, 11, 10, 30)
const read = (text, context = {}) => readCapture(text, { now, countryCode: "IN", ...context })

test.each([
  [
    "Rs.450.00 debited from A/c XX4821 on 09-03-26 to VPA teastall@okmoss. UPI Ref 604412345678. Never share your OTP.",
    "IN|expense|45000|teastall@okmoss",
  ],
  [
    "Avl Bal INR 9,120.55 after INR 1,299 was spent on card 4821 at Lotus Books on 09-Mar-26",
    "IN|expense|129900|Lotus Books",
  ],
  [
    "Moss Bank Acct XX482 debited for Rs 75.00 on 09Mar26; K.R. Stores credited. UPI:604412345678.",
    "IN|expense|7500|K.R. Stores",
  ],
  [
    "A/C X4821 debited by 120.0 on date 09Mar26 trf to Asha Rao Refno 604412345678. OTP is confidential.",
    "IN|expense|12000|Asha Rao",
  ],
  [
    "Spent\nCard no. 4821 INR 560\n2026-03-09:21:04:11\nGreen Grocer\nAvl Lmt INR 40000",
    "IN|expense|56000|Green Grocer",
  ],
  [
    "Ac XX4821 debited with Rs.25.00,09-03-2026 UPI/P2M/604412345678/Metro Rail",
    "IN|expense|2500|Metro Rail",
  ],
  [
    "Card xx4821 used at Fern Cafe for INR 310.00 on 09/03/26. Limit Rs 50000 Due Rs 900",
    "IN|expense|31000|Fern Cafe",
  ],
  [
    "Your a/c 07***-006 is credited with INR 1,52,000.00 on 09/03/2026 by Kite Labs. Bal INR 2,00,000",
    "IN|income|15200000|Kite Labs",
  ],
  [
    "Txn of Rs 99 at Reel Plus is reversed to your card XX4821 on 9 March",
    "IN|income|9900|Reel Plus",
  ],
  [
    "Moss: You made a $23.45 transaction with CORNER DELI on 03/09/2026 at 1:05 PM ET.",
    "US|expense|2345|CORNER DELI",
  ],
  ["Sam Reed sent you £20.00 on 9 Mar", "GB|income|2000|Sam Reed"],
  [
    "QX71 Confirmed. Ksh1,500.00 sent to AMANI SHOP 0712000000 on 9/3/26. New balance is Ksh310.00. Transaction cost, Ksh23.00.",
    "KE|expense|150000|AMANI SHOP",
  ],
  [
    "Acct:**821\nAmt:N700.00CR\nDesc:Bola Foods\n09-MAR-26\nBal:N952.28",
    "NG|income|70000|Bola Foods",
  ],
])("%s", (text, expected) => {
  const [countryCode, kind, amount, title] = expected.split("|")
  expect(read(text, { countryCode })).toEqual({
    kind,
    title,
    amountMinor: Number(amount),
    date: "2026-03-09",
  })
})

test.each([
  ["771204 is the OTP for Rs 2,499 spent at Lotus Books on card XX4821. Do not share it.", /code/],
  ["Use 771204 to verify your Rs 50 purchase at Lotus Books", /code/],
  ["Your bill of Rs 1,240 is due on 15 Mar. Last payment of Rs 900 received.", /still to come/],
  ["Thanks for your payment of INR 3,000.00 towards your Moss Credit Card", /transfer/],
  ["Txn of Rs 600 on card XX4821 was declined for insufficient funds", /go through/],
  ["Your payment of Rs 600 failed. Any money debited will be refunded.", /go through/],
  ["Your account is not debited with Rs 845 for Autopay", /go through/],
  ["Rs 649 will be debited from your a/c XX4821 on 14-03-26 for Reel Plus", /still to come/],
  ["Asha Rao has requested Rs 300 from you. Once approved it is debited.", /request/],
  ["Get a loan of up to Rs 5 lakh credited to your account today. T&C apply.", /offer/],
  ["Payment of Rs 8,000 received on your Moss Credit Card XX4821", /transfer/],
])("%s is no transaction", (text, reason) => {
  const { kind, amountMinor, notice } = read(text)
  expect({ kind, amountMinor }).toEqual({ kind: "task" })
  expect(notice).toMatch(reason)
})

test.each([
  [
    "US",
    "A purchase over $1.00 was made: $37.42 at Lotus with your card ending in 0098",
    "expense",
    3742,
  ],
  ["US", "A chrg or hold for $14.99 was placed on your card (3321) at Lotus.", "expense", 1499],
  ["US", "Check 1042 for $120.00 to Lotus has cleared from your account x2231", "expense", 12000],
  ["US", "We received your transfer of $500.00 from Lotus into Savings x4410", "income", 50000],
  ["GB", "£45.00 has left your account ending 3302 to Lotus. Balance £310.22", "expense", 4500],
  ["DE", "Kartenzahlung über 42,17 EUR bei Lotus. Kontostand: 1.204,55 EUR", "expense", 4217],
  ["DE", "Ihre Karte *4412 wurde mit 59,90 EUR bei Lotus belastet.", "expense", 5990],
  ["DE", "Du hast 15,00 € von Lotus erhalten", "income", 1500],
])("in %s, %s", (countryCode, text, kind, amountMinor) => {
  expect(read(text, { countryCode })).toMatchObject({ kind, amountMinor, title: "Lotus" })
})

test.each([
  ["GB", "Your bill of £28.50 is ready. We'll take it by Direct Debit on or after 18 March."],
  ["DE", "Ihre TAN für die Überweisung über 300,00 EUR lautet 481516"],
  ["DE", "Ihre Zahlung über 79,00 € bei Lotus wurde abgelehnt."],
  ["DE", "Der Betrag von 49,99 € wird am 15.03. von Ihrem Konto abgebucht."],
  ["DE", "Ihr Kontostand beträgt 1.530,22 EUR"],
])("in %s, %s moves no money", (countryCode, text) => {
  expect(read(text, { countryCode })).toMatchObject({ kind: "task", title: text })
})

test("a balance is never the amount, even when the owner insists", () => {
  const text = "The available balance in your a/c XX4821 is Rs 9,120.55"
  expect(read(text).kind).toBe("task")
  expect(read(text, { kind: "expense" }).amountMinor).toBeUndefined()
})

test("a bill becomes a task for its due date", () => {
  const text = "Your card bill of Rs 4,200 is due on 20-03-26. Ignore if already paid."
  expect(read(text)).toMatchObject({ kind: "task", title: text, date: "2026-03-20" })
})

test("a foreign amount is not replaced by the limit beside it", () => {
  expect(read("USD 12.00 spent on card XX4821 at Cloudline. Avl Limit: INR 38,000")).toEqual({
    kind: "expense",
    title: "Cloudline",
    date: "2026-03-11",
    amountProblem: "USD 12.00 is in another currency. Enter the amount in INR.",
  })
})
