import { useEffect, type ReactElement } from "react"
import { View } from "react-native"

import { Text } from "@/components/ui/Text"
import type { AdSlotProps } from "@/lib/services/ads"

import { addChoice } from "../workbench/controls"

const behaviour = addChoice("ads", { section: "Phone", label: "Ad on the next list" }, [
  "none",
  "banner",
  "fails",
  "hangs",
])

/** Like a vendor's view, it claims its height whether or not an ad ever arrives. */
export function AdSlot({ onLoad, onFail }: AdSlotProps): ReactElement | null {
  useEffect(() => {
    if (behaviour() === "fails" || !navigator.onLine) onFail()
    else if (behaviour() === "banner") onLoad()
  }, [onLoad, onFail])
  if (behaviour() === "none") return null
  return (
    <View className="items-center justify-center bg-muted" style={{ height: 50 }}>
      <Text variant="caption">Test banner</Text>
    </View>
  )
}
