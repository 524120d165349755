import { Cancelled, stageOf, type ReportProgress } from "@/lib/progress"
import { put, type Action } from "@/lib/records/changes"
import type { Records } from "@/lib/records/collections"
import type { Attachment } from "@/lib/records/schemas/attachment"
import type { RecordStore } from "@/lib/records/store"
import type { NamedFile } from "@/lib/services/files"
import { countOf } from "@/lib/text"
import { commitWithDocuments } from "@/lib/vault/add"
import type { VaultServices } from "@/lib/vault/seal"

import { attachFiles } from "./attach"
import { findNotes, type Findings } from "./find"
import { planImport, type Plan } from "./plan"
import { withSources } from "./sources"

/** What an import added, and what it left out. */
export interface NoteImport extends Omit<Plan, "links">, Omit<Findings, "notes"> {
  attachments: Attachment[]
}

function addAll({
  folders,
  notes,
  attachments,
}: Pick<NoteImport, "folders" | "notes" | "attachments">): Action {
  const arriving = new Set(notes.map(note => note.id))
  return records => [
    ...folders.map(folder => put("folders", folder)),
    ...notes.map(note => put("notes", note)),
    // Trash may have emptied itself while the files were read.
    ...attachments
      .filter(({ ownerId }) => arriving.has(ownerId) || records.notes.get(ownerId))
      .map(attachment => put("attachments", attachment)),
  ]
}

/** Adds the notes in the picked files, with their folders and attachments, in one commit. */
export function importNotes(
  store: RecordStore,
  services: VaultServices,
  picked: readonly NamedFile[],
  report: ReportProgress
): Promise<NoteImport> {
  const { generation } = store.state.getState()
  const { countryCode } = store.records().settings
  return withSources(services.files, picked, countryCode, async sources => {
    const { notes: found, ...leftOut } = await findNotes(sources, stageOf(report, 0, 0.5))
    const records = store.records()
    const now = services.clock.now()
    const { links, ...plan } = await planImport(found, records, now, stageOf(report, 0.5, 0.6))
    if (store.state.getState().generation !== generation) throw new Cancelled()

    let attachments: Attachment[] = []
    const added = plan.notes.length > 0 ? countOf(plan.notes.length, "note") : "Attachments"
    await commitWithDocuments(
      store,
      services,
      async seal => {
        const vault = { services, records, seal }
        attachments = await attachFiles(vault, sources, links, stageOf(report, 0.6, 0.95))
        await report(0.95)
        return addAll({ ...plan, attachments })
      },
      { undo: `${added} imported` }
    )
    return { ...plan, ...leftOut, attachments }
  })
}

export function wasUndone({ notes, attachments }: NoteImport, records: Records): boolean {
  if (notes.length > 0) return !records.notes.get(notes[0].id)
  return attachments.length > 0 && !records.attachments.get(attachments[0].id)
}
