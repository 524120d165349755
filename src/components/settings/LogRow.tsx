import type { ReactElement } from "react"
import { View } from "react-native"

import { classes } from "@/components/ui/classes"
import { Text } from "@/components/ui/Text"
import { useDateFormat } from "@/hooks/useRegion"
import type { LogEntry } from "@/lib/services/telemetry"

export function LogRow({ entry: { at, name, frames } }: { entry: LogEntry }): ReactElement {
  const format = useDateFormat()
  return (
    <View className="gap-1 border-b border-border px-4 py-3">
      <View className="flex-row flex-wrap items-center justify-between gap-x-3">
        <Text className={classes("shrink font-medium", frames && "text-red-ink")}>{name}</Text>
        <Text variant="caption">{format.instant(at)}</Text>
      </View>
      {frames?.length ? (
        <Text variant="caption" className="text-xs leading-[18px]">
          {frames.join("\n")}
        </Text>
      ) : null}
    </View>
  )
}
