import type { BudgetProgress } from "@/lib/finance/budgets"
import type { Hue } from "@/lib/hues"

interface Look {
  hue: Hue
  words: string
  className: string
}

const LOOKS: Record<BudgetProgress["level"], Look> = {
  normal: { hue: "green", words: "Within budget", className: "text-muted-foreground" },
  near: { hue: "amber", words: "Near the limit", className: "font-medium text-amber-ink" },
  over: { hue: "red", words: "Over budget", className: "font-medium text-red-ink" },
}

export function levelLook({ level, left }: BudgetProgress): Look {
  return left === 0n ? { ...LOOKS[level], words: "Limit reached" } : LOOKS[level]
}

export function percentText({ percent }: BudgetProgress): string {
  return percent > 999 ? ">999%" : `${percent}%`
}
