import type { ReactElement, ReactNode } from "react"
import { View } from "react-native"

import { Sheet } from "@/components/sheets/Sheet"
import { useSheets } from "@/hooks/sheets"

import { Pill } from "./Pill"

/** Draws sheets and the pill above its children, which a sheet hides from screen readers. */
export function Overlays({ children }: { children: ReactNode }): ReactElement {
  const sheets = useSheets(state => state.sheets)
  const top = sheets.findLast(sheet => !sheet.isLeaving)
  return (
    <View className="flex-1">
      <View aria-hidden={top !== undefined} collapsable={false} className="flex-1">
        {children}
      </View>
      {sheets.map(sheet => (
        <Sheet key={sheet.id} sheet={sheet} isTop={sheet === top} />
      ))}
      <Pill isAtTop={top !== undefined} />
    </View>
  )
}
