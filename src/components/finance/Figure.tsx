import type { ComponentProps, ReactElement, ReactNode } from "react"
import { View } from "react-native"

import { Amount } from "@/components/ui/Amount"
import { Text } from "@/components/ui/Text"

interface Props extends ComponentProps<typeof Amount> {
  label: string
  testID?: string
}

/** An amount under its caption. */
export function Figure({ label, testID, ...amount }: Props): ReactElement {
  return (
    <View accessible testID={testID} className="max-w-full shrink grow">
      <Text variant="caption">{label}</Text>
      <Amount {...amount} />
    </View>
  )
}

/** Figures side by side, or one under another when they are long. */
export function FigureRow({ children }: { children: ReactNode }): ReactElement {
  return <View className="flex-row flex-wrap gap-x-4 gap-y-2">{children}</View>
}
