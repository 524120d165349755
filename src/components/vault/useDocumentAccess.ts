import { askToConfirm } from "@/components/sheets/askToConfirm"
import { withProgress } from "@/components/sheets/withProgress"
import { useLocks } from "@/hooks/locks/useLocks"
import { useAttempt } from "@/hooks/useAttempt"
import { useFileHandover } from "@/hooks/useFileHandover"
import { useServices } from "@/hooks/useServices"
import { UserFacingError } from "@/lib/errors"
import { OUTGOING_FOLDER, VIEWER_FOLDER } from "@/lib/files/outgoing"
import { MEGABYTE } from "@/lib/files/size"
import { discardFile } from "@/lib/files/streams"
import { ignoreProgress, type ReportProgress } from "@/lib/progress"
import type { VaultDoc } from "@/lib/records/schemas/vaultDoc"
import type { NamedFile } from "@/lib/services/files"
import { writePlainCopy } from "@/lib/vault/seal"

import { askForDocumentKey } from "./documentGate"

// A smaller file is ready before a progress sheet could slide in.
const PROGRESS_FROM_BYTES = 4 * MEGABYTE

/** The ways out of the vault. Each asks for the document's password, if it has one. */
export interface DocumentAccess {
  open(doc: VaultDoc): Promise<void>
  share(doc: VaultDoc): Promise<void>
  save(doc: VaultDoc): Promise<void>
}

export function useDocumentAccess(): DocumentAccess {
  const services = useServices()
  const locks = useLocks()
  const attempt = useAttempt()
  const handover = useFileHandover()

  async function withPlainCopy(
    doc: VaultDoc,
    verb: string,
    folder: string,
    handOver: (copy: NamedFile) => Promise<unknown>
  ): Promise<void> {
    await attempt(async () => {
      if (doc.trash) throw new UserFacingError("This document is in Trash. Restore it first.")
      const key = await askForDocumentKey(doc, verb)
      if (!key) return
      const { keyDrops } = locks.state.getState()
      const write = (report: ReportProgress): Promise<NamedFile> =>
        writePlainCopy(services, doc, key, report, folder)
      const copy = await (doc.sizeBytes < PROGRESS_FROM_BYTES
        ? write(ignoreProgress)
        : withProgress("Decrypting the document", write))
      // Work that resumes after time away may be in front of someone else.
      if (locks.isOwnerPresent() && locks.state.getState().keyDrops === keyDrops)
        await handOver(copy)
      else await discardFile(services.files, copy.path)
    }, "Couldn’t open the document. Try again.")
  }

  async function view(copy: NamedFile): Promise<void> {
    if (await services.viewer.view(copy)) return
    const wantsToShare = await askToConfirm({
      title: "No app here opens this file",
      message: "You can send it to another app or device instead.",
      confirmLabel: "Share",
      holdsSecret: true,
    })
    await (wantsToShare ? handover.share(copy) : discardFile(services.files, copy.path))
  }

  async function saveAndDiscard(copy: NamedFile): Promise<void> {
    await handover.save(copy)
    await discardFile(services.files, copy.path)
  }

  return {
    open: doc => withPlainCopy(doc, "Open", VIEWER_FOLDER, view),
    share: doc => withPlainCopy(doc, "Share", OUTGOING_FOLDER, handover.share),
    save: doc => withPlainCopy(doc, "Save to device", OUTGOING_FOLDER, saveAndDiscard),
  }
}
