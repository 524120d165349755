import { monthOf } from "@/lib/dates/days"
import { sumOf, toMoney, type Money } from "@/lib/money/amount"
import type { Category } from "@/lib/records/schemas/finance"

import { categoriesOfType } from "./categories"
import type { Ledger } from "./ledger"
import { limitOf, limitsIn } from "./limits"
import { monthByCategory, monthTotals } from "./month"
import { wholeMonth } from "./periods"

const NEAR_PERCENT = 80

export interface BudgetProgress {
  limit: Money
  spent: Money
  /** Below zero once the limit is passed. */
  left: Money
  /** Rounded so that it agrees with the level: 79.99 is 79, and 100.01 is 101. */
  percent: number
  level: "normal" | "near" | "over"
}

export function progressOf(spent: Money, limit: Money): BudgetProgress {
  const isOver = spent > limit
  const percent = Math.max(Number((spent * 100n) / limit), isOver ? 101 : 0)
  const level = isOver ? "over" : percent >= NEAR_PERCENT ? "near" : "normal"
  return { limit, spent, left: limit - spent, percent, level }
}

export interface MonthBudget {
  overall: BudgetProgress | null
  /** Categories with a limit, fullest first. */
  limited: (BudgetProgress & { category: Category })[]
  /** The other categories on offer, by spending. */
  unlimited: { category: Category; spent: Money }[]
}

export function monthBudget(
  { budgets, categories, transactions }: Ledger,
  month: string
): MonthBudget {
  const limits = limitsIn(budgets, month)
  const byCategory = monthByCategory(transactions, month, "expense")
  const limited: MonthBudget["limited"] = []
  const unlimited: MonthBudget["unlimited"] = []
  for (const category of categoriesOfType(categories, "expense")) {
    const spent = byCategory.get(category.id) ?? 0n
    const budget = limits.get(category.id)
    if (budget) limited.push({ category, ...progressOf(spent, limitOf(budget)) })
    else if (!category.hidden) unlimited.push({ category, spent })
  }
  const { expense } = monthTotals(transactions, month)
  const overall = limits.get(null)
  return {
    overall: overall ? progressOf(expense, limitOf(overall)) : null,
    limited: limited.sort((a, b) => b.percent - a.percent),
    unlimited: unlimited.sort((a, b) => Number(b.spent - a.spent)),
  }
}

/** The one bar that stands for a month: its overall limit, or else its category limits together. */
export function headlineOf({
  overall,
  limited,
}: MonthBudget): (BudgetProgress & { name: string }) | null {
  if (overall) return { name: "Monthly budget", ...overall }
  if (limited.length === 0) return null
  return {
    name: limited.length === 1 ? `${limited[0].category.name} budget` : "Category budgets",
    ...progressOf(
      sumOf(limited, each => each.spent),
      sumOf(limited, each => each.limit)
    ),
  }
}

/** What can be spent on each remaining day, today included, rounded down. */
export function dailyAllowance(
  left: Money,
  month: string,
  today: string,
  decimals: number
): { perDay: Money; days: number } | null {
  if (left <= 0n || month < monthOf(today)) return null
  const dayNumber = (day: string): number => Number(day.slice(8))
  const gone = month === monthOf(today) ? dayNumber(today) - 1 : 0
  const days = dayNumber(wholeMonth(month).to) - gone
  const share = left / BigInt(days)
  return { perDay: share - (share % toMoney(1, decimals)), days }
}
