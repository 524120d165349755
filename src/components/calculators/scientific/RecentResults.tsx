import type { ReactElement } from "react"

import { Button } from "@/components/ui/Button"
import { Row } from "@/components/ui/Row"
import { SectionHeading } from "@/components/ui/SectionHeading"
import { Text } from "@/components/ui/Text"
import type { EditEntry } from "@/hooks/calculators/useScientific"
import { useCommit } from "@/hooks/useCommit"
import { useRecords } from "@/hooks/useRecords"
import { useCountry } from "@/hooks/useRegion"
import { entryOf, insertNumber } from "@/lib/calculators/scientific/entry"
import {
  describeCalculation,
  formatResult,
  plainResult,
} from "@/lib/calculators/scientific/readout"
import { patchSettings } from "@/lib/records/changes"

export function RecentResults({ edit }: { edit: EditEntry }): ReactElement {
  const country = useCountry()
  const commit = useCommit()
  const recents = useRecords(({ settings }) => settings.recentResults)
  if (recents.length === 0) {
    return (
      <Text variant="caption" className="px-8 py-6 text-center">
        Your recent results will be listed here. Tap one to use it again.
      </Text>
    )
  }

  const clear = (): Promise<boolean> =>
    commit(() => [patchSettings({ recentResults: [], lastAnswer: null })], {
      undo: "Recent results cleared",
    })
  const reuse = (result: string): void =>
    edit((entry, isSolved) =>
      insertNumber(isSolved ? entryOf("") : entry, plainResult(result, country))
    )
  return (
    <>
      <SectionHeading title="Recent results">
        <Button variant="ghost" label="Clear" className="-mr-3" onPress={clear} />
      </SectionHeading>
      {recents.map(recent => (
        <Row
          key={describeCalculation(recent)}
          title={formatResult(recent.result, country)}
          detail={describeCalculation(recent)}
          onPress={() => reuse(recent.result)}
        />
      ))}
    </>
  )
}
