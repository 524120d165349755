import type { ReactElement, ReactNode } from "react"
import { Pressable, View } from "react-native"

import { classes } from "./classes"
import { Text } from "./Text"

interface Props {
  /** Text, or runs of it. */
  title: string | ReactElement
  detail?: string | ReactElement
  /** How many lines the title and the detail may each take. */
  lines?: number
  leading?: ReactNode
  /** Shown at the right, as part of what is pressed. */
  trailing?: ReactNode
  /** A control of its own at the right, such as a menu button or a switch. */
  control?: ReactNode
  className?: string
  onPress?(): void
}

/** A list row above a hairline. */
export function Row({
  title,
  detail,
  lines = 1,
  leading,
  trailing,
  control,
  className,
  onPress,
}: Props): ReactElement {
  const layout = classes(
    "min-h-14 flex-1 flex-row items-center gap-3 px-4 py-2",
    !!control && "pr-1"
  )
  const content = (
    <>
      {leading}
      <View className="flex-1">
        <Text numberOfLines={lines} className="font-medium">
          {title}
        </Text>
        {detail ? (
          <Text variant="caption" numberOfLines={lines}>
            {detail}
          </Text>
        ) : null}
      </View>
      {trailing}
    </>
  )
  return (
    <View
      className={classes(
        "flex-row items-center border-b border-border",
        !!control && "pr-2",
        className
      )}
    >
      {onPress ? (
        <Pressable
          role="button"
          className={classes(layout, "active:bg-muted")}
          onPress={() => onPress()}
        >
          {content}
        </Pressable>
      ) : (
        <View className={layout}>{content}</View>
      )}
      {control}
    </View>
  )
}
