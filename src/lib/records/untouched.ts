import { collectionNames, type Records } from "./collections"

/** Whether the records hold nothing of the owner's. Settings don't count. */
export function isUntouched(records: Records): boolean {
  const { accounts, categories } = records
  return (
    collectionNames.every(
      name => name === "accounts" || name === "categories" || records[name].size === 0
    ) &&
    accounts.size <= 1 &&
    accounts.all().every(account => account.openingBalance === 0) &&
    categories.all().every(category => category.builtIn)
  )
}
