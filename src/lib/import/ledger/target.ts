import { cashAccount } from "@/lib/finance/builtIn"
import type { Ledger } from "@/lib/finance/ledger"
import { fold } from "@/lib/search/fold"

import { ranked } from "../statement/tally"
import { fingerprintIn, marksOf, scopeIn, scopeOf } from "./marks"
import type { Source } from "./source"

export interface Target {
  accountId: string
  /** Rows that name an account go there instead. */
  followsFile?: boolean
}

const MOST_ACCOUNTS = 30

/** The accounts that a file names. A column with very many holds the other parties' instead. */
export function accountsNamedIn({ rows, isOwn }: Source): string[] {
  const names = new Set<string>()
  for (const { row } of rows) {
    if (row.account) names.add(row.account)
    if (row.toAccount) names.add(row.toAccount)
  }
  return isOwn || names.size <= MOST_ACCOUNTS ? [...names] : []
}

/** How many of the file's rows were imported before, by scope. */
function earlierScopes({ transactions }: Ledger, { rows }: Source): Map<string, number> {
  const counts = new Map<string, number>()
  const imported = transactions.all().filter(entry => entry.importKey)
  if (imported.length === 0) return counts
  const fingerprints = new Set(rows.map(row => row.fingerprint))
  for (const entry of imported) {
    for (const mark of marksOf(entry)) {
      if (!fingerprints.has(fingerprintIn(mark))) continue
      const scope = scopeIn(mark)
      counts.set(scope, (counts.get(scope) ?? 0) + 1)
    }
  }
  return counts
}

/** Where these rows went before, or else where the file says, or where the last import went. */
export function suggestTarget(ledger: Ledger, source: Source): Target {
  const names = accountsNamedIn(source).map(fold)
  const scopes = earlierScopes(ledger, source)
  const last = ledger.transactions.all().findLast(it => it.importKey && it.type !== "transfer")
  const [{ id: accountId }] = ranked(ledger.accounts.all(), ({ id, name }) => [
    scopes.get(scopeOf(id)) ?? 0,
    names.includes(fold(name)),
    id === last?.accountId,
    id !== cashAccount(0).id,
  ])
  if (source.isOwn || names.some(name => scopes.has(scopeOfName(name))))
    return { accountId, followsFile: true }
  // An expense app names the owner's wallets. A bank's account numbers may be anyone's.
  const namesWallets = names.length > 1 && !names.some(name => /\d(?:[ -]?\d){5}/.test(name))
  return { accountId, followsFile: namesWallets && !scopes.has(scopeOf(accountId)) }
}

export function scopeOfName(name: string): string {
  return scopeOf(`named ${fold(name)}`)
}
