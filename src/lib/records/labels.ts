import type { CollectionName } from "./collections"

/** What the owner calls each collection. */
export const collectionLabels: Record<CollectionName, string> = {
  notes: "Notes",
  folders: "Folders",
  tasks: "Tasks",
  reminders: "Reminders",
  vaultDocs: "Documents",
  attachments: "Attachments",
  accounts: "Accounts",
  categories: "Categories",
  transactions: "Transactions",
  budgets: "Budgets",
}

/** "notes, tasks and documents" */
export function listCollections(names: readonly CollectionName[]): string {
  const list = names.map(name => collectionLabels[name].toLowerCase()).join(", ")
  return list.replace(/, ([^,]+)$/, " and $1")
}
