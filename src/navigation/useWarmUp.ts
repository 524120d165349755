import BottomSheet from "@gorhom/bottom-sheet"
import { zodResolver } from "@hookform/resolvers/zod"
import type { BottomTabBarProps } from "@react-navigation/bottom-tabs"
import { useForm } from "react-hook-form"
import { Gesture, GestureDetector } from "react-native-gesture-handler"
import { KeyboardAvoidingView, KeyboardAwareScrollView } from "react-native-keyboard-controller"

import { useIdleSteps } from "@/hooks/useIdleSteps"
import { transactionFormSchema } from "@/lib/finance/transactionForm"
import { spansOf } from "@/lib/markdown/reading"
import { readRows } from "@/lib/markdown/rows"
import { countryOf } from "@/lib/money/country"

import { pushedRoutes } from "./routes"

const MARKDOWN = "# One\n\n- [ ] **Two** and _three_\n\n> [Four](five) `six`\n\n1. Seven"

const FIRST_USES = [
  () => readRows(MARKDOWN).map(row => spansOf(row)),
  () => [useForm, zodResolver(transactionFormSchema(countryOf(null), {}))],
  () => [Gesture.Pan(), GestureDetector],
  () => [KeyboardAvoidingView, KeyboardAwareScrollView],
  () => BottomSheet,
  pushedRoutes.Notes,
  pushedRoutes.NoteEditor,
  pushedRoutes.Search,
  pushedRoutes.TransactionForm,
]

/**
 * A module runs at its first use, and a tab is drawn at its first opening. Doing both while Home
 * stands idle keeps that work out of the first taps.
 */
export function useWarmUp(tabs: BottomTabBarProps["navigation"]): void {
  useIdleSteps([() => tabs.preload("Tasks"), () => tabs.preload("Finance"), ...FIRST_USES])
}
