import type { ReactElement } from "react"
import { Pressable, View } from "react-native"

import { Amount } from "@/components/ui/Amount"
import { Checkbox } from "@/components/ui/Checkbox"
import { classes } from "@/components/ui/classes"
import { Text } from "@/components/ui/Text"
import type { ImportDraft } from "@/hooks/statements/useImportDraft"
import { useDateFormat } from "@/hooks/useRegion"
import { titleOf, type Line } from "@/lib/import/ledger/lines"
import { fateOf, isTicked } from "@/lib/import/ledger/plan"

interface Props {
  line: Line
  draft: ImportDraft
  onPress(line: Line): void
}

export function LineRow({ line, draft: { plan, picks, tick }, onPress }: Props): ReactElement {
  const format = useDateFormat()
  const isWanted = isTicked(line, picks)
  const faded = !isWanted && "text-muted-foreground"
  return (
    <View className="flex-row items-center border-b border-border pl-1.5">
      <Checkbox
        label={titleOf(line)}
        checked={isWanted}
        onChange={checked => tick(line, checked)}
      />
      <Pressable
        role="button"
        className="min-h-14 flex-1 justify-center py-2 pl-1.5 pr-4 active:bg-muted"
        onPress={() => onPress(line)}
      >
        <View className="flex-row items-center gap-3">
          <Text numberOfLines={1} className={classes("flex-1 font-medium", faded)}>
            {titleOf(line)}
          </Text>
          <Amount
            plus
            value={BigInt(line.thousandths)}
            className={classes(line.thousandths > 0 && "text-green-ink", faded)}
          />
        </View>
        <Text variant="caption" numberOfLines={1}>
          {format.day(line.row.date)} · {fateOf(line, plan, picks)}
        </Text>
      </Pressable>
    </View>
  )
}
