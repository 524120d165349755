import type { LucideIcon } from "lucide-react-native"
import type { ReactElement, ReactNode } from "react"
import { View } from "react-native"

import type { Hue } from "@/lib/hues"

import { IconBadge } from "./Icon"
import { Text } from "./Text"

interface Props {
  icon: LucideIcon
  hue?: Hue
  title: string
  message: string
  /** The buttons for what to do next. */
  children?: ReactNode
}

export function EmptyState({ icon, hue, title, message, children }: Props): ReactElement {
  return (
    <View className="w-full max-w-sm items-center gap-2 self-center px-6 py-12">
      <IconBadge icon={icon} hue={hue} size={64} />
      <Text role="heading" variant="title" className="mt-2 text-center">
        {title}
      </Text>
      <Text className="text-center text-muted-foreground">{message}</Text>
      {children && <View className="mt-3 gap-2">{children}</View>}
    </View>
  )
}
