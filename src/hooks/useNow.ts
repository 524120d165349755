import { createContext } from "react"

import { useProvided } from "./useProvided"

export const NowContext = createContext<Date | null>(null)
export const TodayContext = createContext<string | null>(null)

/** The time, renewed each minute. Event handlers ask the clock service instead. */
export function useNow(): Date {
  return useProvided(NowContext)
}

export function useCurrentDay(): string {
  return useProvided(TodayContext)
}
