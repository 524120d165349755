import FileText from "lucide-react-native/icons/file-text"
import Lock from "lucide-react-native/icons/lock"

import { askForNewPassword } from "@/components/locks/askForNewPassword"
import { usePin } from "@/components/locks/usePin"
import { askToChoose } from "@/components/sheets/askToChoose"
import { withProgress } from "@/components/sheets/withProgress"
import { useLocks } from "@/hooks/locks/useLocks"
import { openSheet } from "@/hooks/sheets"
import { useAttempt } from "@/hooks/useAttempt"
import { useFileHandover } from "@/hooks/useFileHandover"
import { useRecordStore } from "@/hooks/useRecords"
import { useServices } from "@/hooks/useServices"
import { useSingleRun } from "@/hooks/useSingleRun"
import type { BackupSecret } from "@/lib/backup/format"
import { makeBackup } from "@/lib/backup/make"
import { MIN_BACKUP_PASSWORD, needsPassword } from "@/lib/backup/password"
import { Cancelled } from "@/lib/progress"
import { stretchNewSecret } from "@/lib/sealing/keys"
import type { Cryptography } from "@/lib/services/crypto"

import { HandoverSheet } from "./HandoverSheet"

const PROTECTIONS = [
  { value: "sealed", label: "With a password", detail: "Only you can open it", icon: Lock },
  { value: "plain", label: "Without a password", detail: "Anyone can read it", icon: FileText },
] as const

async function chooseSecret(
  cryptography: Cryptography,
  isRequired: boolean
): Promise<BackupSecret | null> {
  if (!isRequired) {
    const protection = await askToChoose({ title: "Make a backup", options: PROTECTIONS })
    if (!protection) throw new Cancelled()
    if (protection === "plain") return null
  }
  let secret: BackupSecret | null = null
  const reason = isRequired ? "You use a PIN or a password, so the backup is encrypted. " : ""
  const isChosen = await askForNewPassword({
    title: "Choose a backup password",
    message: `${reason}You’ll need this password to restore it, and it can’t be recovered.`,
    minLength: MIN_BACKUP_PASSWORD,
    confirmLabel: "Back up",
    submit: async password => (secret = await stretchNewSecret(cryptography, password)),
  })
  if (!isChosen) throw new Cancelled()
  return secret
}

/** Runs a backup, from the PIN to the share sheet. */
export function useBackUp(): () => void {
  const services = useServices()
  const store = useRecordStore()
  const locks = useLocks()
  const attempt = useAttempt()
  const handover = useFileHandover()
  const pin = usePin()

  async function backUp(): Promise<void> {
    if (!(await pin.confirm("Back up"))) return
    const secret = await chooseSecret(services.cryptography, needsPassword(store.records()))
    const backup = await withProgress("Backing up", report =>
      makeBackup(store, services, secret, report)
    )
    services.telemetry.track("backup.made")
    void openSheet(close => <HandoverSheet backup={backup} onClose={close} />)
    if (locks.isOwnerPresent()) await handover.share(backup.file)
  }

  return useSingleRun(() =>
    attempt(backUp, "Couldn’t make a backup that checks out. Your data is untouched. Try again.")
  )
}
