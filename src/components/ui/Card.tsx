import type { ReactElement, ReactNode } from "react"
import { Pressable, View } from "react-native"

import { classes } from "./classes"

interface Props {
  className?: string
  children: ReactNode
  onPress?(): void
}

export function Card({ className, children, onPress }: Props): ReactElement {
  const look = classes("overflow-hidden rounded-[18px] border border-border bg-card p-4", className)
  if (!onPress) return <View className={look}>{children}</View>
  return (
    <Pressable role="button" className={classes(look, "active:bg-muted")} onPress={() => onPress()}>
      {children}
    </Pressable>
  )
}
