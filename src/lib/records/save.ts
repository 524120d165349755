import { inBatches } from "@/lib/lists"
import { KEYS_PER_CALL, type KeyValueStorage } from "@/lib/services/storage"

import type { Applied } from "./changes"
import { mapCollections } from "./collections"
import { PAGE_PREFIX, type Layout } from "./head"
import { storedPageKeys } from "./load"
import { PAGES_PER_WRITE, planSave, withRewrites, type Entry, type SavePlan } from "./savePlan"

const noKeys = mapCollections(() => [])
const emptyLayout: Layout = { keys: noKeys, damaged: noKeys, months: {} }

/** Stores each change whole or not at all. Await one call before making the next. */
export interface PageWriter {
  save(applied: Applied, settingsChanged: boolean): Promise<void>
  /** Stores records that were applied to empty tables, in place of every stored page. */
  replace(applied: Applied): Promise<void>
  /** Removes the pages that no head lists. It never rejects, and keeps what fails for later. */
  sweep(): Promise<void>
  isInDoubt(): boolean
}

export function createPageWriter(
  storage: KeyValueStorage,
  layout: Layout = emptyLayout,
  deadKeys: readonly string[] = []
): PageWriter {
  // The keys of a failed write that couldn't be read back. It may have landed all the same, so
  // the next save writes them again, and until then nothing is removed.
  const inDoubt = new Set<string>()

  async function writeAndConfirm(entries: Entry[], dead: readonly string[]): Promise<void> {
    const emptied = secretsFirst(dead).slice(0, KEYS_PER_CALL - entries.length)
    try {
      await storage.setMany(Object.fromEntries([...entries, ...emptied.map(key => [key, "[]"])]))
    } catch (error) {
      const keys = entries.map(([key]) => key)
      const stored = await storage.getMany(keys).catch(() => null)
      if (!stored) for (const key of [...keys, ...emptied]) inDoubt.add(key)
      if (entries.some(([key, text]) => stored?.[key] !== text)) throw error
    }
    inDoubt.clear()
  }

  async function write({ next, staged, switching, newKeys, retiredKeys }: SavePlan): Promise<void> {
    const dead = [...new Set([...retiredKeys, ...deadKeys])]
    try {
      for (const batch of inBatches(staged, PAGES_PER_WRITE))
        await storage.setMany(Object.fromEntries(batch))
      // No call both writes and removes, so old pages are emptied by the write that retires them.
      await writeAndConfirm(switching, dead)
    } catch (error) {
      deadKeys = [...deadKeys, ...newKeys]
      throw error
    }
    layout = next
    deadKeys = dead
  }

  return {
    isInDoubt: () => inDoubt.size > 0,
    save(applied, settingsChanged) {
      if (inDoubt.size === 0) return write(planSave(layout, applied, settingsChanged))
      return write(planSave(layout, withRewrites(layout, applied, inDoubt), true))
    },
    async replace(applied) {
      const retiredKeys = await storedPageKeys(storage)
      await write({ ...planSave(emptyLayout, applied, true), retiredKeys })
    },
    async sweep() {
      if (inDoubt.size > 0) return
      const left: string[] = []
      for (const batch of inBatches(deadKeys, KEYS_PER_CALL))
        await storage.removeMany(batch).catch(() => left.push(...batch))
      deadKeys = left
    },
  }
}

// Plain notes, and the keys of documents that have no password.
const HOLDS_SECRETS = new RegExp(`^${PAGE_PREFIX}(notes|vaultDocs)/`)

function secretsFirst(keys: readonly string[]): string[] {
  return [...new Set([...keys.filter(key => HOLDS_SECRETS.test(key)), ...keys])]
}
