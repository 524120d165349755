import { UserFacingError } from "@/lib/errors"
import { Cancelled } from "@/lib/progress"
import type { NamedFile } from "@/lib/services/files"

import { useLocks } from "./locks/useLocks"
import { showNotice } from "./notices"
import { useAttempt, type Attempt } from "./useAttempt"
import { useServices } from "./useServices"

export interface FileHandover {
  /** Says only whether the share sheet opened: the system doesn't tell if anything was sent. */
  share(file: NamedFile): Promise<boolean>
  /** Says whether the file was saved to a folder. */
  save(file: NamedFile): Promise<boolean>
}

export function useFileHandover(): FileHandover {
  const { sharing } = useServices()
  const locks = useLocks()
  const attempt = useAttempt()
  const handOver: Attempt = (work, whenFailed) =>
    attempt(() => {
      if (locks.isOwnerPresent()) return work()
      throw new UserFacingError("You left Pocketfold before the file was ready. Try again.")
    }, whenFailed)
  return {
    share: file => handOver(() => sharing.shareFile(file), "Couldn’t open the share sheet."),
    save: file =>
      handOver(async () => {
        const name = await sharing.saveToDevice(file)
        if (name === null) throw new Cancelled()
        showNotice(`Saved as ${name}`)
      }, "Couldn’t save there. Check the free space, or choose another folder."),
  }
}
