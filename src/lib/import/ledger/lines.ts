import { DAY_MS } from "@/lib/dates/days"
import type { Ledger } from "@/lib/finance/ledger"
import { newId } from "@/lib/ids"
import { THOUSANDTHS_PER_MINOR } from "@/lib/money/amount"
import type { Account, Transaction } from "@/lib/records/schemas/finance"
import { startOf } from "@/lib/text"

import { oncePerText } from "../statement/tally"
import type { Direction, StatementRow } from "../statement/types"
import { scopeOf } from "./marks"
import { createNameFinder } from "./named"
import type { Movement } from "./pairing"
import type { Source } from "./source"
import { each, type Steps } from "./steps"
import { scopeOfName, type Target } from "./target"

/** Where the owner wants the rows. Rows go by their line in the file. */
export interface Placement extends Target {
  /** The owner's word on single rows, which holds however the file's signs are read. */
  directions?: Record<number, Direction>
  /** The other account of each row that is marked as a transfer. */
  transfers?: Record<number, string | null>
}

/** A row on its way into the ledger. */
export interface Line extends Movement {
  id: string
  row: StatementRow
  payee: string
  rowKey: string
  /** Set on a transfer. */
  otherAccountId: string | null
  /** Why it starts unticked. `otherSide` is the other half of a row marked as a transfer. */
  known: "imported" | "recorded" | "otherSide" | null
  /** The entry that already stands for it. */
  match: Transaction | null
  /** The other account's entry, which becomes this transfer. */
  otherHalf: Transaction | null
}

export const dayNumberOf = oncePerText(day => Date.parse(day) / DAY_MS)

export function typeOf({ otherAccountId, thousandths }: Line): Transaction["type"] {
  return otherAccountId ? "transfer" : thousandths < 0 ? "expense" : "income"
}

export function titleOf({ row }: Line): string {
  return startOf(row.note, 200) || row.category || (row.toAccount ? "Transfer" : "No description")
}

export function* placeRows(
  ledger: Ledger,
  { rows, decimals }: Source,
  { accountId: chosenId, followsFile, directions, transfers }: Placement
): Steps<{ lines: Line[]; accounts: Map<string, Account> }> {
  const accounts = new Map(ledger.accounts.all().map(account => [account.id, account]))
  const accountNamed = createNameFinder(ledger.accounts.all(), name => {
    const account = { id: newId(), name, openingBalance: 0, decimals }
    accounts.set(account.id, account)
    return account
  })
  const chosenScope = scopeOf(chosenId)
  const namedScope = oncePerText(scopeOfName)

  const lines: Line[] = []
  yield* each(rows, ({ row, payee, fingerprint }) => {
    const name = followsFile || row.toAccount ? row.account : undefined
    const accountId = name ? accountNamed(name).id : chosenId
    const otherId = row.toAccount ? accountNamed(row.toAccount).id : transfers?.[row.line]
    const sign = directions?.[row.line] === (row.amountMinor < 0 ? "in" : "out") ? -1 : 1
    lines.push({
      id: `${row.line}`,
      row,
      payee,
      rowKey: (name ? namedScope(name) : chosenScope) + fingerprint,
      accountId,
      otherAccountId: otherId && otherId !== accountId ? otherId : null,
      thousandths: sign * row.amountMinor * THOUSANDTHS_PER_MINOR[decimals],
      day: dayNumberOf(row.date),
      known: null,
      match: null,
      otherHalf: null,
    })
  })
  return { lines, accounts }
}
