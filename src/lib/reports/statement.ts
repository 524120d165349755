import { rankCategories, type CategoryAmount } from "@/lib/finance/analysis"
import { balanceAfter, flowsOf } from "@/lib/finance/balances"
import { UNCATEGORISED } from "@/lib/finance/categories"
import type { Ledger } from "@/lib/finance/ledger"
import type { Period } from "@/lib/finance/periods"
import { filterEntries, type EntryFilter } from "@/lib/finance/search"
import { totalsByCategory, totalsOf, type Totals } from "@/lib/finance/totals"
import { byDay } from "@/lib/finance/dayList"
import { joinLists } from "@/lib/lists"
import type { Money } from "@/lib/money/amount"
import type { Country } from "@/lib/money/country"
import type { Category, Transaction } from "@/lib/records/schemas/finance"

export type ReportScope = Period & Omit<EntryFilter, "types">

export interface AccountMovement {
  name: string
  opening: Money
  moneyIn: Money
  moneyOut: Money
  closing: Money
}

/** Everything that a report says, whatever its format. */
export interface Statement extends Period {
  ledger: Ledger
  country: Country
  /** What was picked, in words. */
  covers: { accounts: string; categories: string }
  /** Says how the balances relate to the entries. */
  balanceNote: string
  totals: Totals
  categories: Record<Category["type"], CategoryAmount[]>
  accounts: AccountMovement[]
  /** Oldest first. */
  entries: readonly Transaction[]
}

export function entriesInScope(
  { transactions }: Ledger,
  scope: ReportScope
): readonly Transaction[] {
  const { from, to } = scope
  return filterEntries(
    transactions.all().filter(({ date }) => date >= from && date <= to),
    scope
  )
}

// A balance is the account's real one, so it ignores the choice of categories.
function movementsOf(ledger: Ledger, { from, to, accountIds }: ReportScope): AccountMovement[] {
  const before = flowsOf(ledger.transactions.all().filter(({ date }) => date < from))
  const during = flowsOf(entriesInScope(ledger, { from, to }))
  return ledger.accounts
    .all()
    .filter(({ id }) => !accountIds?.length || accountIds.includes(id))
    .map(account => {
      const opening = balanceAfter(account, before)
      const moneyIn = during.moneyIn.get(account.id) ?? 0n
      const moneyOut = during.moneyOut.get(account.id) ?? 0n
      return {
        name: account.name,
        opening,
        moneyIn,
        moneyOut,
        closing: opening + moneyIn - moneyOut,
      }
    })
}

export function buildStatement(ledger: Ledger, scope: ReportScope, country: Country): Statement {
  const { from, to, accountIds = [], categoryIds = [] } = scope
  const entries = joinLists(byDay(entriesInScope(ledger, scope)))
  const accounts = movementsOf(ledger, scope)
  const picked = categoryIds.map(id => (ledger.categories.get(id) ?? UNCATEGORISED).name)
  const ranked = (type: Category["type"]): CategoryAmount[] =>
    rankCategories(totalsByCategory(entries, type), ledger.categories)
  return {
    from,
    to,
    ledger,
    country,
    covers: {
      accounts: accountIds.length > 0 ? accounts.map(({ name }) => name).join(", ") : "All",
      categories: picked.join(", ") || "All",
    },
    balanceNote:
      picked.length > 0
        ? "Balances count every entry, including transfers and the categories left out here."
        : "Money in and out includes transfers, which count as neither income nor expense.",
    totals: totalsOf(entries),
    categories: { income: ranked("income"), expense: ranked("expense") },
    accounts,
    entries,
  }
}
