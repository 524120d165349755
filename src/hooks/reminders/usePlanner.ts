import { createContext } from "react"

import { useProvided } from "@/hooks/useProvided"
import type { Planner } from "@/lib/reminders/planner"

export const PlannerContext = createContext<Planner | null>(null)

export function usePlanner(): Planner {
  return useProvided(PlannerContext)
}
