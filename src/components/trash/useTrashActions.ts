import RotateCcw from "lucide-react-native/icons/rotate-ccw"
import Trash from "lucide-react-native/icons/trash"

import { usePin } from "@/components/locks/usePin"
import { askToConfirm } from "@/components/sheets/askToConfirm"
import { askToTypeWord } from "@/components/sheets/askToTypeWord"
import { showMenu } from "@/components/sheets/showMenu"
import { askToDeleteDocument } from "@/components/vault/documentGate"
import { showNotice } from "@/hooks/notices"
import { useCommit } from "@/hooks/useCommit"
import { useDateFormat } from "@/hooks/useRegion"
import { formatBytes } from "@/lib/files/size"
import { summariseNote } from "@/lib/notes/summary"
import { countOf } from "@/lib/text"
import { deleteForever, restoreFromTrash } from "@/lib/trash/actions"
import { isLocked, nameOf, type TrashItem } from "@/lib/trash/list"

import { lookOfItem, nouns } from "./itemLooks"

export interface TrashActions {
  restore(item: TrashItem): Promise<unknown>
  openMenu(item: TrashItem): Promise<void>
  empty(items: readonly TrashItem[]): Promise<void>
}

export function useTrashActions(): TrashActions {
  const commit = useCommit()
  const pin = usePin()
  const format = useDateFormat()

  const restore = ({ id, collection }: TrashItem): Promise<boolean> =>
    commit(restoreFromTrash(id), { undo: `${nouns[collection]} restored` })

  async function mayDelete(item: TrashItem): Promise<boolean> {
    const question = {
      title: "Delete forever?",
      message: `“${nameOf(item)}” can’t be brought back after this.`,
      confirmLabel: "Delete",
    }
    if (item.collection === "vaultDocs") return askToDeleteDocument(item.record, question)
    const isSure = await askToConfirm({ ...question, isDestructive: true })
    return isSure && (!isLocked(item) || pin.confirm("Delete this note"))
  }

  async function deleteItem(item: TrashItem): Promise<void> {
    if ((await mayDelete(item)) && (await commit(deleteForever([item.id]))))
      showNotice(`${nouns[item.collection]} deleted forever`)
  }

  async function empty(items: readonly TrashItem[]): Promise<void> {
    const locked = items.filter(isLocked).length
    const including =
      locked > 0 ? `, including ${countOf(locked, "that is", "that are")} locked` : ""
    const question = {
      title: "Empty Trash?",
      message: `This deletes ${countOf(items.length, "item")} forever${including}.`,
      confirmLabel: "Delete",
    }
    const isSure = await (locked > 0
      ? askToTypeWord({ ...question, word: "DELETE" })
      : askToConfirm({ ...question, isDestructive: true }))
    if (isSure && (await commit(deleteForever(items.map(item => item.id)))))
      showNotice("Trash emptied")
  }

  const openMenu = (item: TrashItem): Promise<void> =>
    showMenu({
      title: nameOf(item),
      message: item.collection === "notes" ? summariseNote(item.record).preview : undefined,
      ...lookOfItem(item),
      details: [
        item.collection === "notes"
          ? ["Changed", format.instant(item.record.updatedAt)]
          : ["Size", formatBytes(item.record.sizeBytes)],
        ["Deleted", format.instant(item.mark.deletedAt)],
      ],
      items: [
        { label: "Restore", icon: RotateCcw, onPress: () => restore(item) },
        {
          label: "Delete forever",
          icon: Trash,
          isDestructive: true,
          onPress: () => deleteItem(item),
        },
      ],
    })

  return { restore, openMenu, empty }
}
