import type { NamedFile } from "@/lib/services/files"

import { showNotice } from "./notices"
import { useAttempt } from "./useAttempt"
import { useServices } from "./useServices"
import { Cancelled } from "@/lib/progress"

export interface FileHandover {
  /** Says only whether the share sheet opened: the system doesn't tell if anything was sent. */
  share(file: NamedFile): Promise<boolean>
  /** Says whether the file was saved to a folder. */
  save(file: NamedFile): Promise<boolean>
}

export function useFileHandover(): FileHandover {
  const { sharing } = useServices()
  const attempt = useAttempt()
  return {
    share: file => attempt(() => sharing.shareFile(file), "Couldn’t open the share sheet."),
    save: file =>
      attempt(async () => {
        const name = await sharing.saveToDevice(file)
        if (name === null) throw new Cancelled()
        showNotice(`Saved as ${name}`)
      }, "Couldn’t save there. Check the free space, or choose another folder."),
  }
}
