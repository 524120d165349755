import type { ReactElement, ReactNode } from "react"
import { View } from "react-native"

import { classes } from "./classes"
import { Text } from "./Text"

interface Props {
  title: string
  isUrgent?: boolean
  /** A count, total or small action at the right. */
  children?: ReactNode
}

export function SectionHeading({ title, isUrgent, children }: Props): ReactElement {
  return (
    <View className="mt-3 min-h-11 flex-row items-center justify-between gap-3 border-b border-border px-4">
      <Text
        role="heading"
        variant="label"
        className={classes("shrink py-2", isUrgent && "text-red-ink")}
      >
        {title}
      </Text>
      {children}
    </View>
  )
}
