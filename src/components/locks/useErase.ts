import Trash from "lucide-react-native/icons/trash"

import { askToTypeWord } from "@/components/sheets/askToTypeWord"
import { showNotice } from "@/hooks/notices"
import { useRecordStore } from "@/hooks/useRecords"
import { useServices } from "@/hooks/useServices"
import { useSingleRun } from "@/hooks/useSingleRun"
import { ERASE_WARNING, eraseEverything } from "@/lib/locks/erase"

import { useOwnerCheck } from "./useOwnerCheck"

export function useErase(): () => void {
  const services = useServices()
  const store = useRecordStore()
  const isOwner = useOwnerCheck()
  return useSingleRun(async () => {
    if (!(await isOwner("Erase everything"))) return
    await askToTypeWord({
      icon: Trash,
      hue: "red",
      title: "Erase everything?",
      message: ERASE_WARNING,
      word: "ERASE",
      confirmLabel: "Erase everything",
      holdsSecret: true,
      async run() {
        await eraseEverything(store, services)
        showNotice("Everything was erased")
      },
    })
  })
}
