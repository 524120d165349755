import ShieldCheck from "lucide-react-native/icons/shield-check"
import type { ReactElement } from "react"

import { Banner } from "@/components/ui/Banner"
import { Button } from "@/components/ui/Button"
import { useCommit } from "@/hooks/useCommit"
import { useNow } from "@/hooks/useNow"
import { useRecords } from "@/hooks/useRecords"
import { isBackupDue, putOffBackup } from "@/lib/backup/status"

import { BackUpButton } from "./BackUpButton"

export function BackupPrompt(): ReactElement | null {
  const now = useNow()
  return useRecords(records => isBackupDue(records, now)) ? <DuePrompt /> : null
}

function DuePrompt(): ReactElement {
  const commit = useCommit()
  const hasBackup = useRecords(({ settings }) => settings.lastBackupAt !== null)
  return (
    <Banner
      icon={ShieldCheck}
      hue="blue"
      title={hasBackup ? "Time for a new backup" : "Keep a copy somewhere safe"}
      message={
        hasBackup
          ? "Your changes since the last one are only on this phone."
          : "Everything here is only on this phone."
      }
    >
      <BackUpButton variant="ghost" />
      <Button
        variant="ghost"
        label="Not now"
        onPress={() => commit(putOffBackup, { upkeep: true })}
      />
    </Banner>
  )
}
