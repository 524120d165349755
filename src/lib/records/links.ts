import { UserFacingError } from "@/lib/errors"
import { groupBy } from "@/lib/lists"

import type { Change, RecordChange } from "./changes"
import { mapCollections, type CollectionName, type RecordOf, type Records } from "./collections"
import { collectionLabels } from "./labels"
import type { Edits } from "./paging"
import type { Bill } from "./schemas/finance"
import type { Identified } from "./table"
import { cached } from "./views"

type Place =
  | {
      [Name in CollectionName]: { from: Name; field: keyof RecordOf<Name> & string }
    }[CollectionName]
  | { from: "reminders"; field: `bill.${keyof Bill}` }

/** The field holds the target's id, or null. Read it with `targetOf`. */
export type Link = Place & {
  to: CollectionName
  /** Deleting the target clears the field, deletes the holder too, or is refused. */
  onDelete: "clear" | "delete" | "refuse"
  /** A holder that passes this is cleared instead of deleted. */
  spares?(holder: Holder): boolean
}

export type Holder = Identified & Record<string, unknown>

// Money that is owed outlasts whatever its reminder was linked to.
const isBill = (reminder: Holder): boolean => Boolean(reminder.bill)

/** Every reference between records. A field that is listed twice points into either collection. */
export const links: readonly Link[] = [
  { from: "notes", field: "folderId", to: "folders", onDelete: "clear" },
  { from: "tasks", field: "noteId", to: "notes", onDelete: "clear" },
  { from: "attachments", field: "ownerId", to: "notes", onDelete: "delete" },
  { from: "attachments", field: "ownerId", to: "tasks", onDelete: "delete" },
  { from: "attachments", field: "ownerId", to: "transactions", onDelete: "delete" },
  { from: "attachments", field: "docId", to: "vaultDocs", onDelete: "delete" },
  { from: "tasks", field: "reminderId", to: "reminders", onDelete: "clear" },
  { from: "reminders", field: "linkedId", to: "tasks", onDelete: "delete", spares: isBill },
  { from: "reminders", field: "linkedId", to: "transactions", onDelete: "clear" },
  { from: "reminders", field: "linkedId", to: "vaultDocs", onDelete: "delete", spares: isBill },
  { from: "reminders", field: "bill.accountId", to: "accounts", onDelete: "refuse" },
  { from: "reminders", field: "bill.toAccountId", to: "accounts", onDelete: "refuse" },
  { from: "reminders", field: "bill.categoryId", to: "categories", onDelete: "clear" },
  { from: "transactions", field: "accountId", to: "accounts", onDelete: "refuse" },
  { from: "transactions", field: "toAccountId", to: "accounts", onDelete: "refuse" },
  { from: "transactions", field: "categoryId", to: "categories", onDelete: "clear" },
  { from: "budgets", field: "categoryId", to: "categories", onDelete: "delete" },
]

const pathOf = cached((link: Link) => link.field.split("."))

/** The id that a record of `link.from` points at, if any. */
export function targetOf(holder: Identified, link: Link): string | null {
  const path = pathOf(link)
  const value = (holder as Holder)[path[0]]
  return ((path.length > 1 ? (value as Holder | undefined)?.[path[1]] : value) ?? null) as
    string | null
}

export function withTarget(holder: Holder, link: Link, id: string | null): Holder {
  const [field, inner] = pathOf(link)
  return { ...holder, [field]: inner ? { ...(holder[field] as object), [inner]: id } : id }
}

const isRemoval = (change: Change): change is RecordChange =>
  change.collection !== "settings" && change.record === null

/** The changes, and after them whatever keeps their deletions from leaving a dangling reference. */
export function withLinkedChanges(records: Records, changes: Change[]): Change[] {
  if (!changes.some(isRemoval)) return changes

  const edits = mapCollections((): Edits<Holder> => new Map())
  for (const change of changes) {
    if (change.collection !== "settings") edits[change.collection].set(change.id, change.record)
  }
  const all = [...changes]
  let removals = changes
    .filter(isRemoval)
    .filter(({ collection, id }) => !edits[collection].get(id))
  while (removals.length > 0) {
    const followed = all.length
    groupBy(removals, removal => removal.collection).forEach((removed, collection) => {
      const ids = new Set<unknown>(removed.map(removal => removal.id))
      for (const link of links.filter(({ to }) => to === collection)) {
        const pointsAtRemoved = (holder: Holder): boolean => ids.has(targetOf(holder, link))
        for (const holder of matching(
          records[link.from].all(),
          edits[link.from],
          pointsAtRemoved
        )) {
          const record = released(holder, link)
          edits[link.from].set(holder.id, record)
          all.push({ collection: link.from, id: holder.id, record } as RecordChange)
        }
      }
    })
    removals = all.slice(followed).filter(isRemoval)
  }
  return all
}

/** The records that match once the edits are made. */
function matching(
  stored: readonly Holder[],
  edits: Edits<Holder>,
  matches: (holder: Holder) => boolean
): Holder[] {
  const found = stored.filter(holder => matches(holder) && !edits.has(holder.id))
  edits.forEach(holder => holder && matches(holder) && found.push(holder))
  return found
}

function released(holder: Holder, link: Link): Holder | null {
  const { from, onDelete } = link
  if (onDelete === "refuse") {
    throw new UserFacingError(`${collectionLabels[from]} still use this, so it can’t be deleted.`)
  }
  return onDelete === "delete" && !link.spares?.(holder) ? null : withTarget(holder, link, null)
}
