import FolderIcon from "lucide-react-native/icons/folder"
import { useState, type ReactElement } from "react"

import { HuePicker } from "@/components/form/HuePicker"
import { TextAnswer } from "@/components/sheets/askForText"
import { SheetBody } from "@/components/sheets/SheetBody"
import type { CloseSheet } from "@/hooks/sheets"
import { useRecordStore } from "@/hooks/useRecords"
import { saveFolder } from "@/lib/folders/actions"
import type { Folder } from "@/lib/records/schemas/note"

interface Props {
  title: string
  folder: Folder
  /** Given the folder's id once it is saved. */
  close: CloseSheet<string>
}

export function FolderForm({ title, folder, close }: Props): ReactElement {
  const store = useRecordStore()
  const [hue, setHue] = useState(folder.hue)
  return (
    <SheetBody title={title} icon={FolderIcon} hue={hue} onClose={close}>
      <HuePicker value={hue} onChange={setHue} />
      <TextAnswer
        box={{ label: "Folder name", enterKeyHint: "done" }}
        initial={folder.name}
        confirmLabel="Save"
        submit={name => store.commit(saveFolder({ ...folder, name, hue }))}
        onAccepted={() => close(folder.id)}
      />
    </SheetBody>
  )
}
