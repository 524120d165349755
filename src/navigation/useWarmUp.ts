import BottomSheet from "@gorhom/bottom-sheet"
import { zodResolver } from "@hookform/resolvers/zod"
import type { BottomTabBarProps } from "@react-navigation/bottom-tabs"
import { useForm } from "react-hook-form"
import { Gesture, GestureDetector } from "react-native-gesture-handler"
import { KeyboardAvoidingView, KeyboardAwareScrollView } from "react-native-keyboard-controller"
import { FadeInDown } from "react-native-reanimated"

import { useIdleSteps } from "@/hooks/useIdleSteps"
import { useRecordStore } from "@/hooks/useRecords"
import { useCountry } from "@/hooks/useRegion"
import { useServices } from "@/hooks/useServices"
import { prepareReading } from "@/lib/capture/entry"
import { categoryUses } from "@/lib/finance/categories"
import { transactionFormSchema } from "@/lib/finance/transactionForm"
import { spansOf } from "@/lib/markdown/reading"
import { readRows } from "@/lib/markdown/rows"
import { countryOf } from "@/lib/money/country"
import { listNotes } from "@/lib/notes/list"
import type { Records } from "@/lib/records/collections"
import { isAllRead } from "@/lib/records/store"
import { prepareSearch } from "@/lib/search/everything"

import { pushedRoutes } from "./routes"

const MARKDOWN = "# One\n\n- [ ] **Two** and _three_\n\n> [Four](five) `six`\n\n1. Seven"

const FIRST_USES = [
  () => readRows(MARKDOWN).map(row => spansOf(row)),
  () => [useForm, zodResolver(transactionFormSchema(countryOf(null), {}))],
  () => [Gesture.Pan(), GestureDetector],
  () => [KeyboardAvoidingView, KeyboardAwareScrollView],
  () => FadeInDown,
  () => BottomSheet,
  pushedRoutes.Notes,
  pushedRoutes.NoteEditor,
  pushedRoutes.Search,
  pushedRoutes.TransactionForm,
]

/**
 * A module runs at its first use, a tab is drawn at its first opening, and records are sorted and
 * folded at the first question. Doing all that while Home stands idle keeps it out of the first taps.
 */
export function useWarmUp(tabs: BottomTabBarProps["navigation"]): void {
  const store = useRecordStore()
  const { clock } = useServices()
  const countryCode = useCountry().code

  const onceRead = (work: (records: Records) => unknown) => async () => {
    await store.whenRead()
    const state = store.state.getState()
    if (isAllRead(state)) await work(state.records)
  }

  useIdleSteps([
    () => tabs.preload("Tasks"),
    () => tabs.preload("Finance"),
    ...FIRST_USES,
    onceRead(({ notes }) => listNotes(notes, "")),
    onceRead(({ transactions }) => categoryUses(transactions)),
    onceRead(ledger => prepareReading({ ledger, now: clock.now(), countryCode })),
    onceRead(records => prepareSearch(records)),
  ])
}
