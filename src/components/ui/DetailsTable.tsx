import type { ReactElement } from "react"
import { View } from "react-native"

import { classes } from "./classes"
import { Text } from "./Text"

export type Detail = [name: string, value: string]

export function DetailsTable({ details }: { details: readonly Detail[] }): ReactElement {
  return (
    <View className="overflow-hidden rounded-xl border border-border">
      {details.map(([name, value], index) => (
        <View key={name} className={classes("flex-row", index > 0 && "border-t border-border")}>
          <Text variant="caption" className="w-28 bg-muted px-3 py-2">
            {name}
          </Text>
          <Text variant="caption" className="flex-1 px-3 py-2 text-foreground">
            {value}
          </Text>
        </View>
      ))}
    </View>
  )
}
