import type { ReactElement } from "react"

import { Chip, ChipStrip } from "@/components/ui/Chip"
import { Text } from "@/components/ui/Text"

const EXAMPLES = [
  "groceries 45",
  "haircut tomorrow 5pm",
  "remind me to stretch every day",
  "note: gift ideas",
]

/** Lines that show a newcomer what quick add reads. Choosing one only fills the field. */
export function Examples({ onChoose }: { onChoose(text: string): void }): ReactElement {
  return (
    <ChipStrip className="-mx-4 -my-1">
      <Text variant="caption" className="px-1">
        Try
      </Text>
      {EXAMPLES.map(text => (
        <Chip
          key={text}
          label={text}
          spokenLabel={`Try “${text}”`}
          onPress={() => onChoose(text)}
        />
      ))}
    </ChipStrip>
  )
}
