import type { LucideIcon } from "lucide-react-native"
import ArrowLeftRight from "lucide-react-native/icons/arrow-left-right"
import type { ReactElement } from "react"

import { Amount } from "@/components/ui/Amount"
import { IconBadge } from "@/components/ui/Icon"
import { useRecords } from "@/hooks/useRecords"
import { UNCATEGORISED } from "@/lib/finance/categories"
import { signedAmount, type Route } from "@/lib/finance/transactions"
import type { Hue } from "@/lib/hues"
import type { StoredAmount } from "@/lib/money/amount"

import { categoryIcon } from "./categoryIcons"

const AMOUNT_LOOKS = { expense: "", income: "text-green-ink", transfer: "text-muted-foreground" }

export function useEntryLook({ type, categoryId }: Route): { icon: LucideIcon; hue: Hue } {
  const { icon, hue } = useRecords(({ categories }) => categories.get(categoryId)) ?? UNCATEGORISED
  return { icon: type === "transfer" ? ArrowLeftRight : categoryIcon(icon), hue }
}

export function EntryBadge({ entry }: { entry: Route }): ReactElement {
  return <IconBadge {...useEntryLook(entry)} />
}

export function EntryAmount({ entry }: { entry: Route & StoredAmount }): ReactElement {
  return (
    <Amount
      value={signedAmount(entry)}
      plus={entry.type !== "transfer"}
      className={AMOUNT_LOOKS[entry.type]}
    />
  )
}
