import { blankCategory } from "@/lib/finance/categories"
import { Table } from "@/lib/records/table"

let made = 0

/** An expense of 10.00 on food, paid in cash on the tests' usual day, unless `fields` say otherwise. */
export const entry = (fields = {}) => ({
  id: `entry-${made++}`,
  type: "expense",
  amountMinor: 1000,
  decimals: 2,
  categoryId: "food",
  accountId: "cash",
  toAccountId: null,
  date: "2027-03-10",
  note: "",
  ...fields,
})

export const income = (fields = {}) => entry({ type: "income", categoryId: "salary", ...fields })

export const transfer = (fields = {}) =>
  entry({ type: "transfer", categoryId: null, toAccountId: "bank", ...fields })

export const bank = { id: "bank", name: "Bank", openingBalance: 0, decimals: 2 }

export const ownCategory = (name, fields = {}) => ({
  ...blankCategory(new Table(), name.toLowerCase(), "expense"),
  name,
  ...fields,
})
