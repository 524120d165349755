import { calculators } from "@/lib/calculators/catalogue"
import { findEntries, transactionSearch } from "@/lib/finance/search"
import { compareText } from "@/lib/lists"
import { countryOf } from "@/lib/money/country"
import { noteSearch } from "@/lib/notes/list"
import type { RecordOf, Records } from "@/lib/records/collections"
import { createPacer } from "@/lib/scheduling"
import { documentSearch } from "@/lib/vault/list"

import { fold, holdsAll, searchTerms } from "./fold"
import { latestBy, latestMatches } from "./latest"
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
  hits: Hit[]
}

type Finder<Item> = (records: Records, query: string, limit: number) => readonly Item[]

const titleSearch = createTableSearch<Findable["Notes"]>(note => note.title)
const taskSearch = createTableSearch<Findable["Tasks"]>(task => `${task.title}\n${task.notes}`)
const reminderSearch = createTableSearch<Findable["Reminders"]>(reminder => reminder.title)

const latestNotes = latestMatches<"updatedAt", Findable["Notes"]>("updatedAt")
const latestEntries = latestMatches<"date", Findable["Transactions"]>("date")

const FINDERS: { [Name in GroupName]: Finder<Findable[Name]> } = {
  Notes({ notes }, query, limit) {
    const titlesFirst = [titleSearch, noteSearch].flatMap(search =>
      latestNotes(notes, limit, part => search.find(part, query).filter(note => !note.trash))
    )
    return [...new Set(titlesFirst)]
  },
  Tasks({ tasks }, query, limit) {
    const found = taskSearch.find(tasks, query).reverse()
    const open = found.filter(task => !task.done)
    return open.length >= limit ? open : open.concat(found.filter(task => task.done))
  },
  Reminders({ reminders }, query, limit) {
    const found = reminderSearch.find(reminders, query)
    const past = found.filter(({ status }) => status !== "scheduled")
    return found
      .filter(({ status }) => status === "scheduled")
      .sort((a, b) => compareText(a.fireAt, b.fireAt))
      .concat(latestBy(past, "fireAt", limit))
  },
  Documents({ vaultDocs }, query, limit) {
    const found = documentSearch.find(vaultDocs, query).filter(doc => !doc.trash)
    return latestBy(found, "addedAt", limit)
  },
  Transactions(records, query, limit) {
    const country = countryOf(records.settings.countryCode)
    return latestEntries(records.transactions, limit, transactions =>
      findEntries({ ...records, transactions }, { query }, country)
    )
  },
  Calculators(_records, query) {
    const terms = searchTerms(query)
    // "emi calculator" finds one and "calc" all, without "c" finding them all too.
    const telling = terms.filter(term => term.length < 4 || !"calculators".startsWith(term))
    return calculators.filter(({ name, keywords }) =>
      holdsAll(fold([name, ...keywords].join(" ")), telling)
    )
  },
}

/** The groups that have a match, each with its best `limit` results. */
export function searchEverything(records: Records, query: string, limit: number): ResultGroup[] {
  if (searchTerms(query).length === 0) return []
  return (Object.keys(FINDERS) as GroupName[]).flatMap(name => {
    const best = FINDERS[name](records, query, limit).slice(0, limit)
    return best.length > 0 ? { name, hits: best.map(item => ({ group: name, item }) as Hit) } : []
  })
}

/** Folds all text and picks out the recent records ahead of the first query, a slice at a time. */
export async function prepareSearch(records: Records): Promise<void> {
  await noteSearch.prepare(records.notes)
  await titleSearch.prepare(records.notes)
  await taskSearch.prepare(records.tasks)
  await transactionSearch.prepare(records.transactions)
  const pace = createPacer()
  for (const find of Object.values(FINDERS)) {
    await pace()
    find(records, "e", 1)
  }
}
