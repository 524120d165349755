import { UserFacingError } from "@/lib/errors"
import type { Ledger } from "@/lib/finance/ledger"
import { newId } from "@/lib/ids"
import { ignoreProgress, type ReportProgress } from "@/lib/progress"
import { put, type AsyncAction, type Change } from "@/lib/records/changes"
import type { Category, Transaction } from "@/lib/records/schemas/finance"

import { typeOf, type Line, type Placement } from "./lines"
import { withMark, type Origin } from "./marks"
import { categoryOf, isTicked, planSteps, type Picks } from "./plan"
import type { Source } from "./source"
import { each, inSlices, type Steps } from "./steps"

function markFor(line: Line, { isOwn }: Source): string {
  const origin: Origin = isOwn ? "=" : line.thousandths < 0 ? "-" : "+"
  return origin + line.rowKey
}

function entryFor(line: Line, source: Source, category: Category | undefined): Transaction {
  const { row, otherAccountId, otherHalf } = line
  const isArriving = otherAccountId !== null && line.thousandths > 0
  const accountId = isArriving ? otherAccountId : line.accountId
  const toAccountId = isArriving ? line.accountId : otherAccountId
  const type = typeOf(line)
  const importKey = markFor(line, source)
  if (otherHalf)
    return { ...withMark(otherHalf, importKey), type, categoryId: null, accountId, toAccountId }
  return {
    id: newId(),
    type,
    amountMinor: Math.abs(row.amountMinor),
    decimals: source.decimals,
    categoryId: category?.id ?? null,
    accountId,
    toAccountId,
    date: row.date,
    note: row.note,
    importKey,
  }
}

function* changesFor(
  ledger: Ledger,
  source: Source,
  placement: Placement,
  picks: Picks
): Steps<Change[]> {
  const plan = yield* planSteps(ledger, source, placement)
  yield 0.5
  const changes: Change[] = []
  const accountIds = new Set<string>()
  const categories = new Set<Category>()
  // Both sides of one transfer may be in the file.
  const marked = new Map<Transaction, Transaction>()
  yield* each(plan.lines, line => {
    const { match } = line
    if (isTicked(line, picks)) {
      const category = categoryOf(line, plan, picks)
      changes.push(put("transactions", entryFor(line, source, category)))
      accountIds.add(line.accountId)
      if (line.otherAccountId) accountIds.add(line.otherAccountId)
      if (category) categories.add(category)
    } else if (match && line.known === "recorded")
      marked.set(match, withMark(marked.get(match) ?? match, markFor(line, source)))
  })
  yield* each([...marked.values()], entry => changes.push(put("transactions", entry)))

  for (const id of accountIds) {
    const account = plan.accounts.get(id)
    if (!account) throw new UserFacingError("That account no longer exists. Choose another.")
    if (!ledger.accounts.get(id)) changes.push(put("accounts", account))
  }
  for (const category of categories)
    if (!ledger.categories.get(category.id)) changes.push(put("categories", category))
  yield 0.8
  return changes
}

/**
 * Adds the ticked rows with the accounts and categories they need, and marks the entries that stand
 * for the others. It matches against the records as they are when it runs.
 */
export function importStatement(
  source: Source,
  placement: Placement,
  picks: Picks = {},
  report: ReportProgress = ignoreProgress
): AsyncAction {
  return records => inSlices(changesFor(records, source, placement, picks), report)
}
