import type { ReactElement, ReactNode } from "react"
import { ActivityIndicator } from "react-native"

import { useColors } from "@/hooks/useColors"
import { useStoreState } from "@/hooks/useRecords"
import { isAllRead } from "@/lib/records/store"

export function Opening(): ReactElement {
  const colors = useColors()
  return (
    <ActivityIndicator aria-label="Opening" color={colors["muted-foreground"]} className="flex-1" />
  )
}

interface Props {
  children: ReactNode
  fallback?: ReactNode
}

/** Home shows before every record is read. This holds back what needs them all. */
export function WhenRead({ children, fallback }: Props): ReactNode {
  return useStoreState(isAllRead) ? children : fallback
}
