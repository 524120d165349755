import fc from "fast-check"
import Papa from "papaparse"
import { expect, it } from "vitest"

import { countryOf } from "@/lib/money/country"
import { ignoreProgress } from "@/lib/progress"
import { writeCsv } from "@/lib/reports/csv"
import { buildStatement } from "@/lib/reports/statement"

import { bank, entry, ownCategory } from "../../../test/support/finance"
import { openTestStore, putAll } from "../../../test/support/records"
import { rankCategories, toSlices } from "./analysis"
import { accountBalances } from "./balances"
import { monthBudget } from "./budgets"
import { deleteCategory } from "./categories"
import { withDayHeadings } from "./dayList"
import { setLimit } from "./limits"
import { entriesInMonth, monthByCategory, sixMonths } from "./month"
import { deleteTransaction, saveTransaction } from "./transactions"

const OPENING = { cash: 0n, bank: -123_450n }
const FEBRUARY = { from: "2027-02-01", to: "2027-02-28" }

const anyId = fc.nat(15).map(String)
const anyEntry = fc
  .record({
    id: anyId,
    type: fc.constantFrom("expense", "income", "transfer"),
    amountMinor: fc.integer({ min: 1, max: 1e12 }),
    decimals: fc.constantFrom(0, 2, 3),
    categoryId: fc.constantFrom("food", "pets", null),
    accountId: fc.constantFrom("cash", "bank"),
    date: fc.constantFrom("2026-09-30", "2027-01-31", "2027-02-01", "2027-02-28", "2027-03-01"),
    // Long notes spread a few entries over several pages.
    note: fc.constantFrom("", "x".repeat(25_000)),
  })
  .map(each => ({
    ...each,
    categoryId:
      { expense: each.categoryId, income: each.categoryId && "salary" }[each.type] ?? null,
    toAccountId: each.type !== "transfer" ? null : each.accountId === "cash" ? "bank" : "cash",
  }))
const anyEdit = fc.oneof(
  { weight: 6, arbitrary: fc.record({ saved: anyEntry }) },
  fc.record({ deleted: anyId }),
  fc.record({ undone: anyEntry }),
  fc.constant({ mergesPets: true })
)

const sum = entries =>
  entries.reduce(
    (total, each) => total + BigInt(each.amountMinor) * 10n ** BigInt(3 - each.decimals),
    0n
  )
const having = (entries, fields) =>
  entries.filter(each => Object.keys(fields).every(name => each[name] === fields[name]))
const within = (entries, month) => entries.filter(each => each.date.startsWith(month))
const balance = (entries, id) =>
  OPENING[id] +
  sum(having(entries, { accountId: id, type: "income" })) -
  sum(having(entries, { accountId: id, type: "expense" })) -
  sum(having(entries, { accountId: id, type: "transfer" })) +
  sum(having(entries, { toAccountId: id }))

function totals(entries) {
  const [income, expense] = ["income", "expense"].map(type => sum(having(entries, { type })))
  return { income, expense, balance: income - expense }
}

async function expectAgreement(records, all) {
  const february = within(all, "2027-02")
  const spentOn = categoryId => sum(having(february, { type: "expense", categoryId }))

  expect(accountBalances(records).map(each => each.balance)).toEqual([
    balance(all, "cash"),
    balance(all, "bank"),
  ])
  expect(sixMonths(records.transactions, "2027-03")).toEqual(
    ["2026-10", "2026-11", "2026-12", "2027-01", "2027-02", "2027-03"].map(month => ({
      month,
      ...totals(within(all, month)),
    }))
  )
  expect(monthBudget(records, "2027-02").limited[0].spent).toBe(spentOn("food"))

  const listed = withDayHeadings(entriesInMonth(records.transactions, "2027-02"))
  expect(listed.filter(each => each.type !== "day").map(each => each.date)).toEqual(
    february
      .map(each => each.date)
      .sort()
      .reverse()
  )

  const byCategory = monthByCategory(records.transactions, "2027-02", "expense")
  const slices = toSlices(rankCategories(byCategory, records.categories))
  expect(slices.reduce((total, slice) => total + slice.amount, 0n)).toBe(totals(february).expense)
  for (const { amount, parts } of slices) expect(amount).toBe(spentOn(parts[0].categoryId))

  const statement = buildStatement(records, FEBRUARY, countryOf("KW"))
  expect(statement.totals).toEqual(totals(february))
  expect(statement.accounts).toMatchObject(
    ["cash", "bank"].map(id => ({
      opening: balance(
        all.filter(each => each.date < FEBRUARY.from),
        id
      ),
      closing: balance(
        all.filter(each => each.date <= FEBRUARY.to),
        id
      ),
    }))
  )
  let csv = ""
  await writeCsv(statement, async bytes => void (csv += Buffer.from(bytes)), ignoreProgress)
  const exported = Papa.parse(csv.trim(), { header: true }).data.map(row => ({
    type: row.Type.toLowerCase(),
    amountMinor: row.Amount.replace(/\D/g, ""),
    decimals: 3,
  }))
  expect([totals(exported), sum(exported)]).toEqual([totals(february), sum(february)])
}

it("agrees with a naive BigInt model after every edit, with sums past 2^53", async () => {
  await fc.assert(
    fc.asyncProperty(fc.array(anyEdit, { minLength: 10, maxLength: 30 }), async edits => {
      const { store, reopen } = await openTestStore()
      let model = Array.from({ length: 10 }, () =>
        entry({ amountMinor: 1e12 - 1, decimals: 0, date: "2027-02-14" })
      )
      await store.commit(putAll("accounts", [{ ...bank, openingBalance: -12_345 }]))
      await store.commit(putAll("transactions", model))
      await store.commit(setLimit("2027-01", "food", { amountMinor: 500, decimals: 0 }))
      for (const { saved, deleted, undone, mergesPets } of edits) {
        await store.commit(putAll("categories", [ownCategory("Pets")]))
        if (saved) await store.commit(saveTransaction(saved))
        if (deleted) await store.commit(deleteTransaction(deleted))
        if (undone) await store.commit(saveTransaction(undone), { undo: "Saved" }).then(store.undo)
        if (mergesPets) await store.commit(deleteCategory("pets", "food"))
        model = model
          .filter(each => each.id !== (saved?.id ?? deleted))
          .map(each =>
            mergesPets && each.categoryId === "pets" ? { ...each, categoryId: "food" } : each
          )
          .concat(saved ?? [])
        await expectAgreement(store.records(), model)
      }
      await expectAgreement((await reopen()).records(), model)
    }),
    { numRuns: 15 }
  )
}, 30_000)
