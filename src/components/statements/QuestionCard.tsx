import type { ReactElement } from "react"
import { View } from "react-native"

import { Button } from "@/components/ui/Button"
import { Text } from "@/components/ui/Text"
import { useCountry, useDateFormat } from "@/hooks/useRegion"
import { askAbout, NOTHING_READ, type Answers } from "@/lib/import/ledger/questions"
import type { Source } from "@/lib/import/ledger/source"
import { countOf } from "@/lib/text"

import { askForColumns } from "./askForColumns"

interface Props {
  source: Source
  onAnswer(answers: Answers): void
}

/** The first thing that the file can't settle. */
export function QuestionCard({ source, onAnswer }: Props): ReactElement | null {
  const country = useCountry()
  const format = useDateFormat()
  const [doubt] = source.doubts
  const isEmpty = source.rows.length === 0
  if (!doubt && !isEmpty) return null
  const { title, message, options } = isEmpty
    ? NOTHING_READ
    : askAbout(doubt, source, country, format)
  return (
    <View aria-live="polite" className="gap-1 rounded-[18px] bg-amber-wash p-4">
      {!isEmpty && (
        <Text variant="label" className="text-amber-ink">
          {countOf(source.doubts.length, "question")} before importing
        </Text>
      )}
      <Text role="heading" variant="strong">
        {title}
      </Text>
      <Text variant="caption" className="text-foreground">
        {message}
      </Text>
      <View className="mt-2 flex-row flex-wrap gap-2">
        {options.map(({ label, answers }) => (
          <Button
            key={label}
            label={label}
            className="max-w-full grow bg-card"
            onPress={() => onAnswer(answers)}
          />
        ))}
        {(isEmpty || doubt === "roles" || doubt === "unreadable") && (
          <Button
            label="Change columns"
            className="max-w-full grow bg-card"
            onPress={() => askForColumns(source.columns, onAnswer)}
          />
        )}
      </View>
    </View>
  )
}
