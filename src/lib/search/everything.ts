import { calculators } from "@/lib/calculators/catalogue"
import { findEntries, transactionSearch } from "@/lib/finance/search"
import { compareText } from "@/lib/lists"
import { countryOf } from "@/lib/money/country"
import { noteSearch } from "@/lib/notes/list"
import type { RecordOf, Records } from "@/lib/records/collections"
import { documentSearch } from "@/lib/vault/list"

import { fold, holdsAll, searchTerms } from "./fold"
import { latestBy } from "./latest"
import { createTableSearch } from "./tableSearch"

/** What each group of results holds. */
export interface Findable {
  Notes: RecordOf<"notes">
  Tasks: RecordOf<"tasks">
  Reminders: RecordOf<"reminders">
  Documents: RecordOf<"vaultDocs">
  Transactions: RecordOf<"transactions">
  Calculators: (typeof calculators)[number]
}

export type GroupName = keyof Findable
export type Hit = { [Name in GroupName]: { group: Name; item: Findable[Name] } }[GroupName]

export interface ResultGroup {
  name: GroupName
  /** How many match, shown or not. */
  count: number
  hits: Hit[]
}

type Finder<Item> = (
  records: Records,
  query: string,
  limit: number
) => { count: number; best: readonly Item[] }

const titleSearch = createTableSearch<Findable["Notes"]>(note => (note.trash ? "" : note.title))
const taskSearch = createTableSearch<Findable["Tasks"]>(task => `${task.title}\n${task.notes}`)
const reminderSearch = createTableSearch<Findable["Reminders"]>(reminder => reminder.title)

const FINDERS: { [Name in GroupName]: Finder<Findable[Name]> } = {
  Notes({ notes }, query, limit) {
    const found = noteSearch.find(notes, query).filter(note => !note.trash)
    const tiers = [titleSearch.find(notes, query), found]
    const best = new Set(tiers.flatMap(tier => latestBy(tier, "updatedAt", limit)))
    return { count: found.length, best: [...best] }
  },
  Tasks({ tasks }, query, limit) {
    const found = taskSearch.find(tasks, query)
    const tiers = [found.filter(task => !task.done), found.filter(task => task.done)]
    return { count: found.length, best: tiers.flatMap(tier => latestBy(tier, "createdAt", limit)) }
  },
  Reminders({ reminders }, query, limit) {
    const found = reminderSearch.find(reminders, query)
    const past = found.filter(({ status }) => status !== "scheduled")
    const coming = found
      .filter(({ status }) => status === "scheduled")
      .sort((a, b) => compareText(a.fireAt, b.fireAt))
    return { count: found.length, best: coming.concat(latestBy(past, "fireAt", limit)) }
  },
  Documents({ vaultDocs }, query, limit) {
    const found = documentSearch.find(vaultDocs, query).filter(doc => !doc.trash)
    return { count: found.length, best: latestBy(found, "addedAt", limit) }
  },
  Transactions(records, query, limit) {
    const found = findEntries(records, { query }, countryOf(records.settings.countryCode))
    return { count: found.length, best: latestBy(found, "date", limit) }
  },
  Calculators(_records, query) {
    const terms = searchTerms(query)
    // "emi calculator" finds one and "calc" all, without "a" or "to" finding them all too.
    const telling = terms.filter(term => term.length < 3 || !"calculators".startsWith(term))
    const best = calculators.filter(({ name, keywords }) =>
      holdsAll(fold([name, ...keywords].join(" ")), telling)
    )
    return { count: best.length, best }
  },
}

/** The groups that have a match, each with its best `limit` results. */
export function searchEverything(records: Records, query: string, limit: number): ResultGroup[] {
  if (searchTerms(query).length === 0) return []
  return (Object.keys(FINDERS) as GroupName[]).flatMap(name => {
    const { count, best } = FINDERS[name](records, query, limit)
    const hits = best.slice(0, limit).map(item => ({ group: name, item }) as Hit)
    return count > 0 ? { name, count, hits } : []
  })
}

/** Folds all text ahead of the first query, a slice at a time. */
export async function prepareSearch(records: Records): Promise<void> {
  await noteSearch.prepare(records.notes)
  await titleSearch.prepare(records.notes)
  await taskSearch.prepare(records.tasks)
  await reminderSearch.prepare(records.reminders)
  await documentSearch.prepare(records.vaultDocs)
  await transactionSearch.prepare(records.transactions)
}
