import { addMonths } from "@/lib/dates/days"
import { UserFacingError } from "@/lib/errors"
import { newId } from "@/lib/ids"
import {
  MAX_AMOUNT_MINOR,
  sumOf,
  toMinor,
  toMoney,
  type Money,
  type StoredAmount,
} from "@/lib/money/amount"
import { put, remove, type Action, type Change } from "@/lib/records/changes"
import type { Budget } from "@/lib/records/schemas/finance"
import type { Table } from "@/lib/records/table"

export function limitOf({ limitMinor, decimals }: Budget): Money {
  return toMoney(limitMinor, decimals)
}

/** The limits that hold in a month, its own or inherited, by category id. Null is the overall one. */
export function limitsIn(budgets: Table<Budget>, month: string): Map<string | null, Budget> {
  const latest = new Map<string | null, Budget>()
  for (const budget of budgets.all()) {
    if (budget.month <= month && budget.month >= (latest.get(budget.categoryId)?.month ?? ""))
      latest.set(budget.categoryId, budget)
  }
  return new Map([...latest].filter(([, budget]) => budget.limitMinor > 0))
}

function idFor(budgets: Table<Budget>, month: string, categoryId: string | null): string {
  const own = budgets.all().find(each => each.month === month && each.categoryId === categoryId)
  return own?.id ?? newId()
}

function putLimit(
  budgets: Table<Budget>,
  month: string,
  categoryId: string | null,
  { amountMinor, decimals }: StoredAmount
): Change {
  const id = idFor(budgets, month, categoryId)
  return put("budgets", { id, month, categoryId, limitMinor: amountMinor, decimals })
}

/** Sets a limit from `month` on. */
export function setLimit(month: string, categoryId: string | null, amount: StoredAmount): Action {
  return ({ budgets, categories }) => {
    if (categoryId && categories.get(categoryId)?.type !== "expense")
      throw new UserFacingError("Choose an expense category.")
    return [putLimit(budgets, month, categoryId, amount)]
  }
}

/** Ends a limit from `month` on. Earlier months keep theirs. */
export function removeLimit(month: string, categoryId: string | null): Action {
  return ({ budgets }) => [
    limitsIn(budgets, addMonths(month, -1)).has(categoryId)
      ? putLimit(budgets, month, categoryId, { amountMinor: 0, decimals: 0 })
      : remove("budgets", idFor(budgets, month, categoryId)),
  ]
}

/** Hands one category's limits to another, which in every month then has the sum of both. */
export function moveLimits(budgets: Table<Budget>, fromId: string, toId: string): Change[] {
  const both = budgets
    .all()
    .filter(({ categoryId }) => categoryId === fromId || categoryId === toId)
  const merged = [...new Set(both.map(budget => budget.month))].map(month => {
    const limits = limitsIn(budgets, month)
    const parts = [fromId, toId].flatMap(id => limits.get(id) ?? [])
    const decimals = Math.max(0, ...parts.map(part => part.decimals))
    const amountMinor = toMinor(sumOf(parts, limitOf), decimals)
    if (amountMinor > MAX_AMOUNT_MINOR)
      throw new UserFacingError("Together their budgets are too large. Choose another category.")
    return putLimit(budgets, month, toId, { amountMinor, decimals })
  })
  const moved = both.filter(budget => budget.categoryId === fromId)
  return [...merged, ...moved.map(budget => remove("budgets", budget.id))]
}
