import { create } from "zustand"

import { useCurrentDay } from "@/hooks/useNow"
import { monthOf } from "@/lib/dates/days"

// Null follows the calendar, so the screens move on when a new month begins.
const useChosenMonth = create<string | null>(() => null)

/** The month that Finance, Budget and Analysis all show. */
export function useShownMonth(): [month: string, show: (month: string) => void] {
  const thisMonth = monthOf(useCurrentDay())
  const month = useChosenMonth() ?? thisMonth
  return [month, chosen => choose(chosen === thisMonth ? null : chosen)]
}

export function showThisMonth(): void {
  choose(null)
}

function choose(month: string | null): void {
  useChosenMonth.setState(month, true)
}
