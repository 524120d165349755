import CalendarClock from "lucide-react-native/icons/calendar-clock"
import Download from "lucide-react-native/icons/download"
import Lock from "lucide-react-native/icons/lock"
import LockOpen from "lucide-react-native/icons/lock-open"
import Pencil from "lucide-react-native/icons/pencil"
import Share2 from "lucide-react-native/icons/share-2"
import Trash from "lucide-react-native/icons/trash"

import { askForNewPassword } from "@/components/locks/askForNewPassword"
import { askForText } from "@/components/sheets/askForText"
import { showMenu } from "@/components/sheets/showMenu"
import type { Detail } from "@/components/ui/DetailsTable"
import { showNotice } from "@/hooks/notices"
import { useCommit } from "@/hooks/useCommit"
import { useRecordStore } from "@/hooks/useRecords"
import { useDateFormat } from "@/hooks/useRegion"
import { useServices } from "@/hooks/useServices"
import { VIEWER_FOLDER } from "@/lib/files/outgoing"
import { formatBytes } from "@/lib/files/size"
import { discardFile } from "@/lib/files/streams"
import type { VaultDoc } from "@/lib/records/schemas/vaultDoc"
import { ringTime } from "@/lib/reminders/timing"
import { wrapKey } from "@/lib/sealing/keys"
import { TRASH_DAYS } from "@/lib/trash/mark"
import {
  deleteDocument,
  removeDocumentPassword,
  renameDocument,
  setDocumentPassword,
} from "@/lib/vault/actions"
import { upcomingReminderOf } from "@/lib/vault/expiryReminder"
import { typeLabelOf } from "@/lib/vault/kinds"
import { MIN_DOCUMENT_PASSWORD } from "@/lib/vault/limits"
import { bareKeyOf, isProtected } from "@/lib/vault/password"

import { askForDocumentKey, askToDeleteDocument } from "./documentGate"
import { lookOf } from "./documentLooks"
import { useDocumentAccess } from "./useDocumentAccess"
import { useExpiryEditor } from "./useExpiryEditor"

export function useDocumentMenu(): (doc: VaultDoc) => Promise<void> {
  const { cryptography, files } = useServices()
  const store = useRecordStore()
  const commit = useCommit()
  const format = useDateFormat()
  const access = useDocumentAccess()
  const editExpiry = useExpiryEditor()

  const rename = (doc: VaultDoc): Promise<boolean> =>
    askForText({
      title: "Rename",
      box: { label: "Name", selectTextOnFocus: true },
      initial: doc.name,
      confirmLabel: "Save",
      submit: name => store.commit(renameDocument(doc.id, name)),
    })

  const protect = (doc: VaultDoc): Promise<boolean> =>
    askForNewPassword({
      title: "Set a password",
      message: "It can’t be recovered. If you forget it, nobody can open this document again.",
      minLength: MIN_DOCUMENT_PASSWORD,
      confirmLabel: "Set password",
      async submit(password) {
        const wrapped = await wrapKey(cryptography, bareKeyOf(doc), password)
        await store.commit(setDocumentPassword(doc.id, wrapped))
        await discardFile(files, VIEWER_FOLDER)
        showNotice("Password set")
      },
    })

  async function unprotect(doc: VaultDoc): Promise<void> {
    const key = await askForDocumentKey(doc, "Remove password")
    if (key && (await commit(removeDocumentPassword(doc.id, key)))) showNotice("Password removed")
  }

  async function remove(doc: VaultDoc): Promise<void> {
    const isSure = await askToDeleteDocument(doc, {
      title: "Delete this document?",
      message: `“${doc.name}” stays in Trash for ${TRASH_DAYS} days.`,
      confirmLabel: "Delete",
    })
    if (!isSure) return
    await commit(deleteDocument(doc.id), { undo: "Moved to Trash" })
    await discardFile(files, VIEWER_FOLDER)
  }

  function expiryDetails({ id, expiresOn }: VaultDoc): Detail[] {
    if (!expiresOn) return []
    const reminder = upcomingReminderOf(store.records(), id)
    return [
      ["Expiry date", format.fullDay(expiresOn)],
      ["Reminder", reminder ? format.instant(ringTime(reminder)) : "None"],
    ]
  }

  return doc =>
    showMenu({
      title: doc.name,
      ...lookOf(doc),
      details: [
        ["Type", typeLabelOf(doc)],
        ["Size", formatBytes(doc.sizeBytes)],
        ["Added", format.instant(doc.addedAt)],
        ...expiryDetails(doc),
      ],
      items: [
        { label: "Rename", icon: Pencil, onPress: () => rename(doc) },
        {
          label: doc.expiresOn ? "Change expiry date" : "Set expiry date",
          icon: CalendarClock,
          onPress: () => editExpiry(doc),
        },
        isProtected(doc)
          ? { label: "Remove password", icon: LockOpen, onPress: () => unprotect(doc) }
          : { label: "Set password", icon: Lock, onPress: () => protect(doc) },
        { label: "Share", icon: Share2, onPress: () => access.share(doc) },
        { label: "Save to device", icon: Download, onPress: () => access.save(doc) },
        { label: "Delete", icon: Trash, isDestructive: true, onPress: () => remove(doc) },
      ],
    })
}
