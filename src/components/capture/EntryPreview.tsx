import Maximize from "lucide-react-native/icons/maximize-2"
import type { ReactElement } from "react"
import { View } from "react-native"

import { FieldError } from "@/components/form/Field"
import { askToChoose } from "@/components/sheets/askToChoose"
import { Button } from "@/components/ui/Button"
import { Chip, ChipRow } from "@/components/ui/Chip"
import { Text } from "@/components/ui/Text"
import type { Entry, Picks } from "@/lib/capture/entry"
import { captureKinds } from "@/lib/capture/kinds"
import type { CaptureKind } from "@/lib/capture/types"

import { lookOfKind } from "./kindLook"
import { AmountChip, MoneyChips } from "./MoneyChips"
import { WhenChips } from "./WhenChips"

interface Props {
  entry: Entry
  error: string | undefined
  onPick(picks: Picks): void
  onOpenForm(): void
}

/** What would be saved, as chips that change it. */
export function EntryPreview({ entry, error, onPick, onOpenForm }: Props): ReactElement {
  const { kind, title, money, amountMinor, amountProblem, notice } = entry
  const look = lookOfKind(entry)
  const problem = error ?? amountProblem

  async function chooseKind(): Promise<void> {
    const kinds = Object.keys(captureKinds) as CaptureKind[]
    const options = kinds.map(value => ({
      value,
      ...(value === kind ? look : lookOfKind({ kind: value })),
    }))
    const chosen = await askToChoose({ title: "Save as", options, current: kind })
    if (chosen) onPick({ kind: chosen })
  }

  return (
    <View className="border-t border-border px-3 pt-2">
      <ChipRow>
        <Chip selected {...look} spokenLabel={`Kind: ${look.label}`} onPress={chooseKind} />
        {money && <AmountChip amountMinor={amountMinor} onPick={onPick} />}
        {kind !== "note" && <WhenChips entry={entry} onPick={onPick} />}
        {money && <MoneyChips {...money} onPick={onPick} />}
      </ChipRow>
      {problem || notice ? (
        <View className="gap-1 pt-1.5">
          <FieldError message={problem} />
          {notice && notice !== problem ? (
            <Text variant="caption" aria-live="polite" className="font-medium text-amber-ink">
              {notice}
            </Text>
          ) : null}
        </View>
      ) : null}
      <View className="flex-row items-center">
        <Text variant="caption" numberOfLines={1} className="flex-1">
          {title ? `Saves as “${title}”` : ""}
        </Text>
        <Button
          variant="ghost"
          icon={Maximize}
          label={kind === "note" ? "Open" : "Full form"}
          className="-mr-2"
          onPress={onOpenForm}
        />
      </View>
    </View>
  )
}
