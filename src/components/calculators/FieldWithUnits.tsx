import type { ComponentProps, ReactElement, ReactNode } from "react"
import { useWindowDimensions, View } from "react-native"

import { SlidingSwitch } from "@/components/ui/SlidingSwitch"

type Props<Unit extends string> = ComponentProps<typeof SlidingSwitch<Unit>> & {
  children: ReactNode
}

/** A field with the switch for its unit beside it, or below it when text is large. */
export function FieldWithUnits<Unit extends string>({
  children,
  ...units
}: Props<Unit>): ReactElement {
  const isBeside = useWindowDimensions().fontScale <= 1.15
  return (
    <View className={isBeside ? "flex-row gap-2" : "gap-2"}>
      <View className={isBeside ? "flex-1" : undefined}>{children}</View>
      <View className={isBeside ? "w-36 pt-[29px]" : undefined}>
        <SlidingSwitch {...units} />
      </View>
    </View>
  )
}
