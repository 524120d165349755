import type { LucideIcon } from "lucide-react-native"
import type { ReactElement, ReactNode } from "react"
import { View } from "react-native"

import { classes } from "@/components/ui/classes"
import { Icon } from "@/components/ui/Icon"
import { Text } from "@/components/ui/Text"

/** The small print under a task or reminder, wrapping where it must. */
export function Facts({ children }: { children: ReactNode }): ReactElement {
  return <View className="flex-row flex-wrap items-center gap-x-3">{children}</View>
}

interface Props {
  icon?: LucideIcon
  text: string
  isUrgent?: boolean
}

export function Fact({ icon, text, isUrgent }: Props): ReactElement {
  return (
    <View className="max-w-full flex-row items-center gap-1">
      {icon && <Icon icon={icon} size={14} color={isUrgent ? "red-ink" : "muted-foreground"} />}
      <Text variant="caption" className={classes("shrink", isUrgent && "text-red-ink")}>
        {text}
      </Text>
    </View>
  )
}
