import type { Records } from "@/lib/records/collections"
import type { Transaction } from "@/lib/records/schemas/finance"
import type { Task } from "@/lib/records/schemas/task"
import { createTableSearch } from "@/lib/search/tableSearch"

const taskSearch = createTableSearch<Task>(task => task.title)
const transactionSearch = createTableSearch<Transaction>(transaction => transaction.note)

export type LinkTarget = "tasks" | "transactions"

/** The ids of the open tasks or the transactions that match, latest addition first. */
export function findLinkable(
  { tasks, transactions }: Records,
  target: LinkTarget,
  query: string,
  limit: number
): { ids: string[]; more: number } {
  const matches =
    target === "tasks"
      ? taskSearch.find(tasks, query).filter(task => !task.done)
      : query.trim()
        ? transactionSearch.find(transactions, query)
        : transactions.all()
  const ids = matches.slice(-limit).map(match => match.id)
  return { ids: ids.reverse(), more: matches.length - ids.length }
}
