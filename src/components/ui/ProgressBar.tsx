import type { ReactElement } from "react"
import { View } from "react-native"

import { useHue } from "@/hooks/useColors"
import { useMarkColor } from "@/hooks/useMarkColor"
import type { Hue } from "@/lib/hues"

import { classes } from "./classes"

interface Props {
  label: string
  percent: number
  hue?: Hue
  className?: string
}

export function ProgressBar({ label, percent, hue, className }: Props): ReactElement {
  const backgroundColor = useMarkColor()(useHue(hue))
  const filled = Math.max(0, Math.min(100, Math.round(percent)))
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={filled}
      className={classes("h-2 overflow-hidden rounded-full bg-border", className)}
    >
      <View className="h-full rounded-full" style={{ width: `${filled}%`, backgroundColor }} />
    </View>
  )
}
