import { createDateFormat } from "@/lib/dates/format"
import { UNCATEGORISED } from "@/lib/finance/categories"
import { typeLabels } from "@/lib/finance/transactions"
import { sumOf } from "@/lib/money/amount"
import { formatMoney, formatShare } from "@/lib/money/format"
import type { ReportProgress } from "@/lib/progress"
import type { Category } from "@/lib/records/schemas/finance"
import { countOf } from "@/lib/text"

import { createEntryPages } from "./entryPages"
import { BALANCE_COLUMNS, eachBatch } from "./lines"
import { element, htmlDocument, table } from "./markup"
import type { Statement } from "./statement"

function opening({ covers, country, entries, totals }: Statement, period: string): string {
  const heading = [
    element("h1", "Statement"),
    element("h2", period),
    element("p", `Accounts: ${covers.accounts}`),
    element("p", `Categories: ${covers.categories}`),
    element(
      "p",
      `${countOf(entries.length, "entry", "entries")} in ${country.currency}, recorded in Pocketfold`
    ),
  ]
  const figures = [totals.income, totals.expense, totals.balance].map(value =>
    formatMoney(value, country)
  )
  return `<header>${heading.join("")}</header>${table("totals", ["Income", "Expense", "Net"], [figures])}`
}

function balances({ accounts, country, balanceNote }: Statement): string {
  const head = ["Account", ...BALANCE_COLUMNS.map(([, label]) => label)]
  const rows = accounts.map(account => [
    account.name,
    ...BALANCE_COLUMNS.map(([key]) => formatMoney(account[key], country)),
  ])
  const sums = BALANCE_COLUMNS.map(([key]) => sumOf(accounts, account => account[key]))
  const total = ["Total", ...sums.map(sum => formatMoney(sum, country))]
  return (
    element("h2", "Balances") + table("balances", head, rows, total) + element("p", balanceNote)
  )
}

function byCategory({ categories, totals, country }: Statement, type: Category["type"]): string {
  if (categories[type].length === 0) return ""
  const rows = categories[type].map(({ name, amount }) => [
    name,
    formatShare(amount, totals[type], country),
    formatMoney(amount, country),
  ])
  const total = ["Total", "", formatMoney(totals[type], country)]
  return (
    element("h2", `${typeLabels[type]} by category`) +
    table("categories", ["Category", "Share", "Amount"], rows, total)
  )
}

/** The page that the phone prints to PDF. */
export async function statementHtml(statement: Statement, report: ReportProgress): Promise<string> {
  const { from, to, country } = statement
  const format = createDateFormat(country.code, to)
  const period = `${format.fullDay(from)} to ${format.fullDay(to)}`
  const pages = createEntryPages()
  let day = { date: "", label: "" }
  await eachBatch(statement, report, lines => {
    for (const { date, type, note, category, account, toAccount, amount } of lines) {
      if (date !== day.date) day = { date, label: format.fullDay(date) }
      const isTransfer = type === "transfer"
      pages.add([
        day.label,
        note,
        isTransfer ? typeLabels.transfer : category || UNCATEGORISED.name,
        isTransfer ? `${account} → ${toAccount}` : account,
        formatMoney(amount, country, { plus: !isTransfer }),
      ])
    }
  })
  const parts = [
    opening(statement, period),
    balances(statement),
    byCategory(statement, "income"),
    byCategory(statement, "expense"),
    pages.finish(),
  ]
  return htmlDocument(`Statement, ${period}`, parts.join(""))
}
