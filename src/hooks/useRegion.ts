import { createDateFormat, type DateFormat } from "@/lib/dates/format"
import { countryOf, type Country } from "@/lib/money/country"

import { useCurrentDay } from "./useNow"
import { useStoreState } from "./useRecords"

export function useCountry(): Country {
  return useStoreState(({ records }) => countryOf(records?.settings.countryCode ?? null))
}

export function useDateFormat(): DateFormat {
  return createDateFormat(useCountry().code, useCurrentDay())
}
