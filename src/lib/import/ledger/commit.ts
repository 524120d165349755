import { UserFacingError } from "@/lib/errors"
import { newId } from "@/lib/ids"
import { put, type Action, type Change } from "@/lib/records/changes"
import type { Category, Transaction } from "@/lib/records/schemas/finance"

import { typeOf, type Line, type Placement } from "./lines"
import { withMark, type Origin } from "./marks"
import { categoryOf, isTicked, planImport, type Picks } from "./plan"
import type { Source } from "./source"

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

/**
 * Adds the ticked rows with the accounts and categories they need, and marks the entries that stand
 * for the others. It matches against the records as they are when it runs.
 */
export function importStatement(source: Source, placement: Placement, picks: Picks = {}): Action {
  return records => {
    const plan = planImport(records, source, placement)
    const changes: Change[] = []
    const accountIds = new Set<string>()
    const categories = new Set<Category>()
    for (const line of plan.lines) {
      if (isTicked(line, picks)) {
        const category = categoryOf(line, plan, picks)
        changes.push(put("transactions", entryFor(line, source, category)))
        accountIds.add(line.accountId)
        if (line.otherAccountId) accountIds.add(line.otherAccountId)
        if (category) categories.add(category)
      }
    }

    // Both sides of one transfer may be in the file.
    const marked = new Map<Transaction, Transaction>()
    for (const line of plan.lines) {
      const { match } = line
      if (match && line.known === "recorded" && !isTicked(line, picks))
        marked.set(match, withMark(marked.get(match) ?? match, markFor(line, source)))
    }
    marked.forEach(entry => changes.push(put("transactions", entry)))

    for (const id of accountIds) {
      const account = plan.accounts.get(id)
      if (!account) throw new UserFacingError("That account no longer exists. Choose another.")
      if (!records.accounts.get(id)) changes.push(put("accounts", account))
    }
    for (const category of categories)
      if (!records.categories.get(category.id)) changes.push(put("categories", category))
    return changes
  }
}
