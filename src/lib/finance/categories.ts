import { billsOf } from "@/lib/bills/terms"
import { UserFacingError } from "@/lib/errors"
import { hueNames } from "@/lib/hues"
import { put, remove, update, type Action } from "@/lib/records/changes"
import type { Records } from "@/lib/records/collections"
import type { Category, Transaction } from "@/lib/records/schemas/finance"
import type { Table } from "@/lib/records/table"
import { cached, perPage } from "@/lib/records/views"

import type { Ledger } from "./ledger"
import { moveLimits } from "./limits"
import { distinctName } from "./names"

export type CategoryLook = Pick<Category, "name" | "icon" | "hue">

export const UNCATEGORISED: CategoryLook = { name: "Uncategorised", icon: "none", hue: "slate" }

export function categoriesOfType(categories: Table<Category>, type: Category["type"]): Category[] {
  return categories.all().filter(category => category.type === type)
}

const pageUses = perPage((entries: readonly Transaction[]) => {
  const uses = new Map<string | null, number>()
  for (let index = 0; index < entries.length; index++) {
    const { categoryId } = entries[index]
    uses.set(categoryId, (uses.get(categoryId) ?? 0) + 1)
  }
  return uses
})

/** How many entries each category has, by its id. */
export const categoryUses = cached((transactions: Table<Transaction>) => {
  const uses = new Map<string | null, number>()
  for (const page of pageUses(transactions))
    page.forEach((count, id) => uses.set(id, (uses.get(id) ?? 0) + count))
  return uses
})

/** The categories that a new entry can take, most used first. */
export function offeredCategories(
  { categories, transactions }: Pick<Ledger, "categories" | "transactions">,
  type: Category["type"]
): Category[] {
  const uses = categoryUses(transactions)
  return categoriesOfType(categories, type)
    .filter(category => !category.hidden)
    .sort((a, b) => (uses.get(b.id) ?? 0) - (uses.get(a.id) ?? 0))
}

/** A category yet to be named. Each new one takes the next hue. */
export function blankCategory(
  categories: Table<Category>,
  id: string,
  type: Category["type"]
): Category {
  const hue = hueNames[categories.size % hueNames.length]
  return { id, name: "", type, builtIn: false, icon: "tag", hue, hidden: false }
}

/** Adds the category, or gives the one with its id this name, icon and hue. */
export function saveCategory(category: Category): Action {
  return ({ categories }) => {
    const kept = categories.get(category.id) ?? category
    const name = distinctName(category, categoriesOfType(categories, kept.type))
    return [put("categories", { ...kept, name, icon: category.icon, hue: category.hue })]
  }
}

export function setCategoryHidden(id: string, hidden: boolean): Action {
  return records => update(records, "categories", id, { hidden })
}

export function isCategoryInUse(
  { transactions, budgets, reminders }: Records,
  id: string
): boolean {
  return (
    categoryUses(transactions).has(id) ||
    budgets.all().some(limit => limit.categoryId === id) ||
    billsOf(reminders).some(({ bill }) => bill.categoryId === id)
  )
}

/** Deletes one of the owner's categories. Its entries, bills and budgets go to the heir. */
export function deleteCategory(id: string, heirId?: string): Action {
  return records => {
    const { categories, transactions, budgets, reminders } = records
    const category = categories.get(id)
    if (!category) return []
    if (category.builtIn) throw new UserFacingError("A built-in category can only be hidden.")
    if (!isCategoryInUse(records, id)) return [remove("categories", id)]
    const heir = categories.get(heirId)
    if (heir?.type !== category.type || heir.id === id)
      throw new UserFacingError(`Choose another ${category.type} category for its entries.`)
    return [
      ...transactions
        .all()
        .filter(entry => entry.categoryId === id)
        .map(entry => put("transactions", { ...entry, categoryId: heir.id })),
      ...billsOf(reminders)
        .filter(({ bill }) => bill.categoryId === id)
        .map(each => put("reminders", { ...each, bill: { ...each.bill, categoryId: heir.id } })),
      ...moveLimits(budgets, id, heir.id),
      remove("categories", id),
    ]
  }
}
