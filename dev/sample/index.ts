import type { RecordStore } from "@/lib/records/store"
import type { Services } from "@/lib/services"

import { addSampleFinance } from "./finance"
import { addSampleLockedNote, addSampleNotes } from "./notes"
import { addSamplePlans } from "./planning"
import { addSampleDocuments, addSampleLinks } from "./vault"

/** Adds one module's sample records, dated around today, to a fresh install. */
export type AddSample = (store: RecordStore, services: Services) => Promise<void>

export const addSampleData: AddSample = async (store, services) => {
  for (const add of [
    addSampleNotes,
    addSamplePlans,
    addSampleFinance,
    addSampleLockedNote,
    addSampleDocuments,
    addSampleLinks,
  ])
    await add(store, services)
}
