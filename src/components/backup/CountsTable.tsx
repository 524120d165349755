import type { ReactElement } from "react"
import { View } from "react-native"

import { classes } from "@/components/ui/classes"
import { Text } from "@/components/ui/Text"
import { useStoreState } from "@/hooks/useRecords"
import { collectionNames, type RecordLists } from "@/lib/records/collections"
import { collectionLabels } from "@/lib/records/labels"

const FIGURE = "flex-[2] text-right tabular-nums"

/** How many records the phone holds now, beside those in a backup. */
export function CountsTable({ lists }: { lists: RecordLists }): ReactElement {
  const records = useStoreState(state => state.records)
  const names = collectionNames.filter(name => lists[name].length > 0 || records?.[name].size)
  return (
    <View className="overflow-hidden rounded-xl border border-border">
      <View aria-hidden className="flex-row gap-2 bg-muted px-3 py-1.5">
        <View className="flex-[3]" />
        <Text variant="caption" className={FIGURE}>
          Now
        </Text>
        <Text variant="caption" className={FIGURE}>
          Backup
        </Text>
      </View>
      {names.map(name => {
        const now = records?.[name].size.toLocaleString("en-US")
        const restored = lists[name].length.toLocaleString("en-US")
        const isFewer = records !== null && lists[name].length < records[name].size
        return (
          <View
            key={name}
            accessible
            role="group"
            aria-label={`${collectionLabels[name]}: ${now ?? "unknown"} now, ${restored} in the backup`}
            className="flex-row gap-2 border-t border-border px-3 py-1.5"
          >
            <Text variant="caption" className="flex-[3] text-foreground">
              {collectionLabels[name]}
            </Text>
            <Text variant="caption" className={FIGURE}>
              {now ?? "?"}
            </Text>
            <Text variant="label" className={classes(FIGURE, isFewer && "text-red-ink")}>
              {restored}
            </Text>
          </View>
        )
      })}
    </View>
  )
}
