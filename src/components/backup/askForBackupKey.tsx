import Lock from "lucide-react-native/icons/lock"
import type { ReactElement } from "react"

import { usePasswordBox } from "@/components/locks/usePasswordBox"
import { TextAnswer } from "@/components/sheets/askForText"
import { SheetBody } from "@/components/sheets/SheetBody"
import { openSheet, type CloseSheet } from "@/hooks/sheets"
import { useServices } from "@/hooks/useServices"
import { unlockBackup } from "@/lib/backup/password"
import type { Key, SecretCheck } from "@/lib/sealing/keys"

/** Asks until the backup's password is right. */
export function askForBackupKey(check: SecretCheck): Promise<Key | undefined> {
  return openSheet<Key>(close => <BackupKeySheet check={check} close={close} />, {
    holdsSecret: true,
  })
}

interface Props {
  check: SecretCheck
  close: CloseSheet<Key>
}

function BackupKeySheet({ check, close }: Props): ReactElement {
  const { cryptography } = useServices()
  const box = usePasswordBox()
  return (
    <SheetBody
      icon={Lock}
      title="This backup has a password"
      message="Enter the one you chose when you made it."
      onClose={close}
    >
      <TextAnswer
        box={{ ...box, label: "Backup password", submitBehavior: "submit" }}
        confirmLabel="Open backup"
        submit={async password => close(await unlockBackup(cryptography, check, password))}
      />
    </SheetBody>
  )
}
