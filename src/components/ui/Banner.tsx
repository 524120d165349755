import type { LucideIcon } from "lucide-react-native"
import TriangleAlert from "lucide-react-native/icons/triangle-alert"
import type { ReactElement, ReactNode } from "react"
import { View } from "react-native"

import { HueContext, useColors } from "@/hooks/useColors"
import type { Hue } from "@/lib/hues"

import { classes } from "./classes"
import { Icon } from "./Icon"
import { Text } from "./Text"

interface Props {
  title: string
  message: string
  icon?: LucideIcon
  hue?: Hue
  className?: string
  /** Ghost buttons. */
  children?: ReactNode
}

export function Banner({
  title,
  message,
  icon = TriangleAlert,
  hue = "amber",
  className,
  children,
}: Props): ReactElement {
  const backgroundColor = useColors()[`${hue}-wash`]
  return (
    <View
      className={classes("flex-row gap-3 rounded-2xl p-3.5", className)}
      style={{ backgroundColor }}
    >
      <Icon icon={icon} color={`${hue}-ink`} />
      <View className="flex-1">
        <Text variant="label">{title}</Text>
        <Text variant="caption" className="text-foreground">
          {message}
        </Text>
        {children && (
          <View className="-mb-2.5 -ml-3 flex-row flex-wrap">
            <HueContext value={hue}>{children}</HueContext>
          </View>
        )}
      </View>
    </View>
  )
}
