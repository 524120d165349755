import Download from "lucide-react-native/icons/download"
import Share2 from "lucide-react-native/icons/share-2"
import ShieldCheck from "lucide-react-native/icons/shield-check"
import type { ReactElement } from "react"

import { SheetBody } from "@/components/sheets/SheetBody"
import { withSpinner } from "@/components/sheets/withProgress"
import { Button } from "@/components/ui/Button"
import { DetailsTable } from "@/components/ui/DetailsTable"
import { RaisedButton } from "@/components/ui/RaisedButton"
import { useCommit } from "@/hooks/useCommit"
import { useFileHandover } from "@/hooks/useFileHandover"
import { useRecordStore } from "@/hooks/useRecords"
import { useSingleRun } from "@/hooks/useSingleRun"
import type { MadeBackup } from "@/lib/backup/make"
import { noteBackup } from "@/lib/backup/status"
import { formatBytes } from "@/lib/files/size"

import { GapsBanner } from "./GapsBanner"

interface Props {
  backup: MadeBackup
  onClose(): void
}

/** A share sheet never tells whether anything was sent, so the owner is asked. */
export function HandoverSheet({ backup, onClose }: Props): ReactElement {
  const store = useRecordStore()
  const commit = useCommit()
  const handover = useFileHandover()

  async function finish(): Promise<void> {
    if (await commit(noteBackup(store, backup), { upkeep: true })) onClose()
  }
  const share = useSingleRun(() => handover.share(backup.file))
  const save = useSingleRun(async () => {
    if (await withSpinner("Saving the backup", () => handover.save(backup.file))) await finish()
  })

  return (
    <SheetBody
      icon={ShieldCheck}
      title="Your backup is ready"
      message="It counts once it’s sent or saved. Keep it somewhere other than this phone."
      onClose={onClose}
    >
      <GapsBanner gaps={backup.gaps} />
      <DetailsTable
        details={[
          ["File", backup.file.name],
          ["Size", formatBytes(backup.size)],
          ["Password", backup.isSealed ? "Needed to open it" : "None"],
        ]}
      />
      <RaisedButton label="I’ve sent it" onPress={finish} />
      <Button icon={Download} label="Save to device" onPress={save} />
      <Button icon={Share2} label="Share again" onPress={share} />
    </SheetBody>
  )
}
