import { showNotice } from "@/hooks/notices"
import { useCurrentDay } from "@/hooks/useNow"
import { useDateFormat } from "@/hooks/useRegion"
import { monthOf } from "@/lib/dates/days"

import { useShownMonth } from "./useShownMonth"

/** Turns Finance to the month of a new or moved entry, and says so if it might seem to be missing. */
export function useRevealSaved(): (date: string, earlierDate?: string) => void {
  const format = useDateFormat()
  const thisMonth = monthOf(useCurrentDay())
  const [shown, show] = useShownMonth()
  return (date, earlierDate) => {
    const month = monthOf(date)
    if (earlierDate?.startsWith(month)) return
    if (month !== thisMonth || month !== shown) showNotice(`Saved in ${format.month(month)}`)
    show(month)
  }
}
