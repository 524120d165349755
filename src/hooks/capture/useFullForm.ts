import { useIsFocused, useNavigation } from "@react-navigation/native"
import { useEffect, useEffectEvent, useRef } from "react"
import { Keyboard } from "react-native"

import { useRecordStore } from "@/hooks/useRecords"
import type { Entry } from "@/lib/capture/entry"
import { captureKinds } from "@/lib/capture/kinds"

interface FullForm {
  open(entry: Entry): void
  openNote(id: string): void
}

/** Hands an entry to its module's form. `onSaved` runs on return, unless that form was abandoned. */
export function useFullForm(onSaved: () => void): FullForm {
  const navigation = useNavigation()
  const store = useRecordStore()
  const isFocused = useIsFocused()
  const wasSaved = useRef<() => boolean>(null)

  const onReturn = useEffectEvent(() => {
    if (wasSaved.current?.()) onSaved()
    wasSaved.current = null
  })
  useEffect(() => {
    if (isFocused) onReturn()
  }, [isFocused])

  return {
    open({ kind, title, money, amountMinor, date, time, repeat, repeatFrom }) {
      const count = (): number => store.records()[captureKinds[kind].collection].size
      const countBefore = count()
      wasSaved.current = () => count() > countBefore
      const plan = { title, date, time, repeat, repeatFrom }
      const terms = money && { ...money, amountMinor }
      if (kind === "task") navigation.navigate("TaskForm", { draft: plan })
      else if (kind === "reminder")
        navigation.navigate("ReminderForm", { draft: { ...plan, bill: terms } })
      else navigation.navigate("TransactionForm", { draft: { ...terms, date, note: title } })
    },
    openNote(id) {
      Keyboard.dismiss()
      navigation.navigate("NoteEditor", { id })
    },
  }
}
