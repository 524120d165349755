import { useAddDocuments } from "@/components/vault/useAddDocuments"
import { openSheet } from "@/hooks/sheets"
import type { VaultDoc } from "@/lib/records/schemas/vaultDoc"

import { AttachSheet, type AttachChoice } from "./AttachSheet"

/** Asks for a document of the vault, or for new ones, which are added to it first. */
export function useChooseDocuments(): (attachedIds: readonly string[]) => Promise<VaultDoc[]> {
  const add = useAddDocuments({ isQuiet: true })
  return async attachedIds => {
    const choice = await openSheet<AttachChoice>(close => (
      <AttachSheet attachedIds={attachedIds} close={close} />
    ))
    if (!choice) return []
    return typeof choice === "string" ? add[choice]() : [choice]
  }
}
