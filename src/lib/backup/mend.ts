import { cashAccount } from "@/lib/finance/builtIn"
import { groupBy } from "@/lib/lists"
import { pinLockOf } from "@/lib/locks/pin"
import {
  collectionNames,
  mapCollections,
  type CollectionName,
  type RecordLists,
  type RecordOf,
} from "@/lib/records/collections"
import { links, targetOf, withTarget, type Holder, type Link } from "@/lib/records/links"
import type { Settings } from "@/lib/records/schemas/settings"
import { isProtected, passwordLockOf } from "@/lib/vault/password"

type Rule<Item> = (record: Item, settings: Settings) => boolean

/** What a record needs, beyond its shape, to be usable. */
const RULES: { [Name in CollectionName]?: Rule<RecordOf<Name>> } = {
  notes: (note, settings) => !note.locked || pinLockOf(settings) !== null,
  vaultDocs: doc => !isProtected(doc) || passwordLockOf(doc) !== null,
  transactions: ({ type, accountId, toAccountId }) =>
    type !== "transfer" || (toAccountId !== null && toAccountId !== accountId),
}

export interface Mended {
  lists: RecordLists
  /** The collections that had to be changed. */
  faulty: CollectionName[]
  /** Those that lack records, whether dropped here or found to be missing. */
  incomplete: CollectionName[]
}

/**
 * Makes records consistent, keeping all that it can: unique ids, usable records and no dangling
 * reference. A backup is made of the result, and a file that needs any mending is refused.
 */
export function mend(given: RecordLists): Mended {
  const { settings } = given
  const faulty = new Set<CollectionName>()
  const incomplete = new Set<CollectionName>()
  const ids = mapCollections(() => new Set<unknown>())
  let drops = 0

  function drop(name: CollectionName): false {
    faulty.add(name)
    incomplete.add(name)
    drops++
    return false
  }

  const lists = mapCollections(name => {
    const rule = RULES[name] as Rule<Holder> | undefined
    const seen = ids[name]
    return (given[name] as readonly Holder[]).filter(record =>
      seen.has(record.id) || (rule && !rule(record, settings)) ? drop(name) : seen.add(record.id)
    )
  })

  let recovered = 0
  // Entries can't exist without an account, and are worth more than its lost name.
  function recoverAccount(id: string): void {
    const name = `Recovered account ${++recovered}`
    lists.accounts.push({ ...cashAccount(settings.currencyDecimals), id, name })
    ids.accounts.add(id)
  }

  function mendField(targets: Link[]): void {
    const [link] = targets
    const { from, to, onDelete } = link
    function dangles(holder: Holder): boolean {
      const id = targetOf(holder, link)
      return id !== null && !ids[to].has(id) && !targets.some(other => ids[other.to].has(id))
    }
    if (!lists[from].some(dangles)) return

    faulty.add(from)
    if (targets.length === 1) incomplete.add(to)
    lists[from] = lists[from].flatMap(holder => {
      if (!dangles(holder)) return [holder]
      if (targets.some(other => other.onDelete === "clear")) return [withTarget(holder, link, null)]
      if (to === "accounts" && onDelete === "refuse") {
        recoverAccount(String(targetOf(holder, link)))
        return [holder]
      }
      ids[from].delete(holder.id)
      drop(from)
      return []
    })
  }

  const fields = groupBy(links, link => `${link.from}.${link.field}`)
  // Dropping a record can leave others pointing at it.
  for (let settled = -1; settled !== drops;) {
    settled = drops
    fields.forEach(mendField)
  }
  return {
    lists: { ...lists, settings } as unknown as RecordLists,
    faulty: collectionNames.filter(name => faulty.has(name)),
    incomplete: collectionNames.filter(name => incomplete.has(name)),
  }
}
