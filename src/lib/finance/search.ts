import { UserFacingError } from "@/lib/errors"
import { groupBy, joinLists } from "@/lib/lists"
import { MAX_DECIMALS, moneyOf, THOUSANDTHS_PER_MINOR } from "@/lib/money/amount"
import type { Country } from "@/lib/money/country"
import { parseStoredAmount } from "@/lib/money/parse"
import type { Transaction } from "@/lib/records/schemas/finance"
import { cached } from "@/lib/records/views"
import { fold, holdsAll, searchTerms } from "@/lib/search/fold"
import { createTableSearch } from "@/lib/search/tableSearch"

import { touchesAccount } from "./accounts"
import type { Ledger } from "./ledger"
import { entriesInMonth } from "./month"

/** A list that is empty or missing lets everything through. */
export interface EntryFilter {
  types?: readonly Transaction["type"][]
  accountIds?: readonly string[]
  /** Null picks income and expenses without a category. No category picks a transfer. */
  categoryIds?: readonly (string | null)[]
}

type Entries = readonly Transaction[]
type EntryTest = (entry: Transaction) => boolean

const positionsByCategory = cached((entries: Entries) =>
  groupBy(entries.keys(), at => entries[at].categoryId)
)

export const transactionSearch = createTableSearch<Transaction>(
  entry => entry.note,
  positionsByCategory
)

export function filterEntries(
  entries: Entries,
  { types, accountIds, categoryIds }: EntryFilter
): Entries {
  let kept = entries
  if (categoryIds?.length)
    kept = kept.filter(entry => entry.type !== "transfer" && categoryIds.includes(entry.categoryId))
  if (types?.length) kept = kept.filter(entry => types.includes(entry.type))
  if (accountIds?.length)
    kept = kept.filter(entry => accountIds.some(id => touchesAccount(entry, id)))
  return kept
}

// Entries made under another country may have more decimals than this one's currency.
const ANY_DECIMALS = { signed: true, existing: { amountMinor: 0, decimals: MAX_DECIMALS } }
const WHOLE_UNIT = THOUSANDTHS_PER_MINOR[0]
const ZERO_FRACTION = /[.,]00?\D*$/

/** "12.50" finds that amount, and "12" anything from 12.00 to 12.99. */
function amountTest(query: string, country: Country): EntryTest | null {
  if (!/\p{Nd}/u.test(query)) return null
  try {
    const lowest = Math.abs(Number(moneyOf(parseStoredAmount(query, country, ANY_DECIMALS))))
    const span = lowest % WHOLE_UNIT > 0 || ZERO_FRACTION.test(query) ? 1 : WHOLE_UNIT
    return ({ amountMinor, decimals }) => {
      const above = amountMinor * THOUSANDTHS_PER_MINOR[decimals] - lowest
      return above >= 0 && above < span
    }
  } catch (error) {
    if (error instanceof UserFacingError) return null
    throw error
  }
}

function matching({ transactions, categories }: Ledger, query: string, country: Country): Entries {
  const terms = searchTerms(query)
  const named = categories.all().filter(({ name }) => holdsAll(fold(name), terms))
  const hasAmount = amountTest(query, country)
  if (named.length === 0 && !hasAmount) return transactionSearch.find(transactions, query)
  return transactionSearch.find(transactions, query, entries => {
    const positions = joinLists(named.map(({ id }) => positionsByCategory(entries).get(id) ?? []))
    for (let at = 0; hasAmount && at < entries.length; at++)
      if (hasAmount(entries[at])) positions.push(at)
    return positions
  })
}

/** Entries whose note, amount or category name fits the query, in one month or, without one, ever. */
export function findEntries(
  ledger: Ledger,
  { query = "", month, ...filter }: EntryFilter & { query?: string; month?: string },
  country: Country
): Entries {
  const { transactions } = ledger
  if (query.trim() === "")
    return filterEntries(month ? entriesInMonth(transactions, month) : transactions.all(), filter)
  const found = matching(ledger, query, country)
  return filterEntries(month ? found.filter(({ date }) => date.startsWith(month)) : found, filter)
}
